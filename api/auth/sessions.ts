import { randomBytes } from 'node:crypto';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { sessions } from '../../db/schema/access';
import { users } from '../../db/schema/users';
import type { SignedIn, User } from '../../domain/auth';
import { DAY_MS } from '../../domain/duration';
import { notifyUser } from '../notices';
import { fastHash } from './secrets';

export type UserRow = typeof users.$inferSelect;

/** From a token's last use. It is long, because a phone whose token expires gets no more alerts. */
const LIFETIME_MS = 90 * DAY_MS;

export const sessionIsValid = gt(sessions.expiresAt, sql`now()`);

/** 256 bits in base64url, which is also a valid WebSocket subprotocol name. */
export const looksLikeToken = (text: string): boolean => /^[\w-]{43}$/.test(text);

export const toUser = ({ passwordHash, createdAt, ...user }: UserRow): User => ({
  ...user,
  hasPassword: passwordHash !== null,
  createdAt: createdAt.toISOString(),
});

export async function startSession(db: Queryable, user: UserRow): Promise<SignedIn> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(Date.now() + LIFETIME_MS);
  await db.insert(sessions).values({ userId: user.id, tokenHash: fastHash(token), expiresAt });
  return { token, user: toUser(user) };
}

/** Finds a token's session, and extends it at most once a day. */
export async function resumeSession(db: Queryable, token: string) {
  const [session] = await db
    .select({ id: sessions.id, expiresAt: sessions.expiresAt, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, fastHash(token)), sessionIsValid));
  if (!session) return null;

  const expiresAt = new Date(Date.now() + LIFETIME_MS);
  if (expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.id));
  }
  return session;
}

/** Ends all of a user's sessions, or those that `which` picks, with their sockets and phones. */
export async function endSessions(db: Queryable, userId: string, which?: SQL): Promise<void> {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), which));
  await notifyUser(db, userId, { type: 'signed_out' });
}

export async function validAmong(db: Queryable, sessionIds: string[]): Promise<Set<string>> {
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(sql`${sessions.id} = any(${sql.param(sessionIds)})`, sessionIsValid));
  return new Set(rows.map(({ id }) => id));
}
