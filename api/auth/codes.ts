import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { queueJob, type JobPayloads } from '../../db/jobs';
import { oneTimeCodes } from '../../db/schema/access';
import { users } from '../../db/schema/users';
import type { Language } from '../../domain/auth';
import type { ApiContext } from '../context';
import { codeLetter } from '../mail/letters';
import type { Mailer } from '../mail/mailer';
import { matchesHash, slowHash } from './secrets';

const CODE_MINUTES = 10;
const MOST_TRIES = 5;

/** About ten minutes of retries. After that, nobody is waiting for the code. */
const MOST_DELIVERY_ATTEMPTS = 7;

/** Does the same work for a known address as for an unknown one, whose code signs it up. */
export async function requestCode({ db, limits }: ApiContext, email: string, language?: Language) {
  await limits.codesByEmail.count(email);
  await queueJob(
    db,
    'send_code',
    { email, language },
    { key: `code:${email}`, maxAttempts: MOST_DELIVERY_ATTEMPTS },
  );
}

/** The code is made here, in the job, so that it is never stored. A new one replaces the last. */
export async function sendCode(db: Queryable, mailer: Mailer, request: JobPayloads['send_code']) {
  const { email } = request;
  const [user] = await db.select({ language: users.language }).from(users).where(eq(users.email, email));
  const language = request.language ?? user?.language ?? 'en';

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: await slowHash(code),
    language,
    tries: 0,
    expiresAt: sql`now() + make_interval(mins => ${CODE_MINUTES})`,
  };
  await db
    .insert(oneTimeCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: oneTimeCodes.email, set: fresh });
  await mailer.send(email, codeLetter(code, CODE_MINUTES, language));
}

/** Uses a right code up, and gives the language in which it was sent. */
export async function redeemCode(
  { db, limits }: ApiContext,
  email: string,
  code: string,
): Promise<{ language: Language } | null> {
  await limits.guessesByEmail.count(email);

  // The try is counted before the check, so that guesses sent together get no more than their share.
  const ofAddress = eq(oneTimeCodes.email, email);
  const [stored] = await db
    .update(oneTimeCodes)
    .set({ tries: sql`${oneTimeCodes.tries} + 1` })
    .where(and(ofAddress, lt(oneTimeCodes.tries, MOST_TRIES), gt(oneTimeCodes.expiresAt, sql`now()`)))
    .returning();
  if (!(await matchesHash(stored?.codeHash, code)) || !stored) return null;

  const [used] = await db
    .delete(oneTimeCodes)
    .where(and(ofAddress, eq(oneTimeCodes.codeHash, stored.codeHash)))
    .returning({ language: oneTimeCodes.language });
  if (!used) return null;
  await Promise.all(
    [limits.codesByEmail, limits.guessesByEmail, limits.passwordsByEmail].map((limit) => limit.clear(email)),
  );
  return used;
}
