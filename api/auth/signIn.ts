import { and, eq, ne, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { sessions } from '../../db/schema/access';
import { users } from '../../db/schema/users';
import type { changePasswordSchema, SignedIn, signUpSchema } from '../../domain/auth';
import type { ApiContext } from '../context';
import { ApiError } from '../http/errors';
import { notifyUser } from '../notices';
import { redeemCode } from './codes';
import { matchesHash, slowHash } from './secrets';
import { endSessions, startSession, type UserRow } from './sessions';

/** Checking a password takes a while, in which the address's true owner may have replaced it. */
const stillHasPassword = ({ id, passwordHash }: UserRow) =>
  and(eq(users.id, id), sql`${users.passwordHash} is not distinct from ${passwordHash}`);

export async function signUp(
  { db, limits }: ApiContext,
  { email, password, language }: z.output<typeof signUpSchema>,
): Promise<SignedIn> {
  await limits.signUpsByEmail.count(email);
  const passwordHash = await slowHash(password);
  return db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ email, passwordHash, language })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new ApiError('email_taken');
    return startSession(tx, user);
  });
}

export async function signInWithPassword(
  { db, limits }: ApiContext,
  email: string,
  password: string,
): Promise<SignedIn> {
  await limits.passwordsByEmail.count(email);
  const [known] = await db.select().from(users).where(eq(users.email, email));
  if (!(await matchesHash(known?.passwordHash, password)) || !known) throw new ApiError('wrong_credentials');
  await limits.passwordsByEmail.clear(email);

  return db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(stillHasPassword(known)).for('share');
    if (!user) throw new ApiError('wrong_credentials');
    return startSession(tx, user);
  });
}

/** Signs in, or up, whoever reads the address's mail, and sets `newPassword` if given. Null for a wrong code. */
export async function signInWithCode(
  context: ApiContext,
  email: string,
  code: string,
  newPassword?: string,
): Promise<SignedIn | null> {
  const redeemed = await redeemCode(context, email, code);
  if (!redeemed) return null;
  const passwordHash = newPassword === undefined ? null : await slowHash(newPassword);

  return context.db.transaction(async (tx) => {
    await tx.insert(users).values({ email, language: redeemed.language }).onConflictDoNothing();
    const [user] = await tx.select().from(users).where(eq(users.email, email)).for('no key update');
    if (!user) return null;
    if (user.emailConfirmed && passwordHash === null) return startSession(tx, user);

    // Someone else may have registered an unconfirmed address, so their password and tokens end here.
    const changes = { emailConfirmed: true, passwordHash };
    await tx.update(users).set(changes).where(eq(users.id, user.id));
    await endSessions(tx, user.id);
    return startSession(tx, { ...user, ...changes });
  });
}

/** Signs every other device out. */
export async function changePassword(
  { db, limits }: ApiContext,
  { user, sessionId }: { user: UserRow; sessionId: string },
  { currentPassword, password }: z.output<typeof changePasswordSchema>,
): Promise<void> {
  const wrongPassword = () =>
    new ApiError('invalid_input', {
      fields: { currentPassword: currentPassword === undefined ? 'required' : 'wrong_password' },
    });

  await limits.passwordsBySession.count(sessionId);
  if (user.passwordHash !== null && !(await matchesHash(user.passwordHash, currentPassword ?? ''))) {
    throw wrongPassword();
  }
  await limits.passwordsBySession.clear(sessionId);

  const passwordHash = await slowHash(password);
  await db.transaction(async (tx) => {
    const { rowCount } = await tx.update(users).set({ passwordHash }).where(stillHasPassword(user));
    if (rowCount === 0) throw wrongPassword();
    await endSessions(tx, user.id, ne(sessions.id, sessionId));
    await notifyUser(tx, user.id, { type: 'user_changed' });
  });
}
