import { randomInt, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { accounts, credentials } from '../db/schema/accounts';
import { users } from '../db/schema/users';

/** Rows as an API would have made them, for tests of the engine alone. */

export async function addUser(db) {
  const [user] = await db
    .insert(users)
    .values({ email: `${randomUUID()}@example.com` })
    .returning();
  return user.id;
}

export async function addAccount(db, { credential, ...columns } = {}) {
  const [account] = await db
    .insert(accounts)
    .values({
      userId: columns.userId ?? (await addUser(db)),
      label: 'Challenge',
      server: 'Holdline-Sim',
      login: String(randomInt(1e6, 1e9)),
      kind: 'challenge',
      status: 'connected',
      ...columns,
    })
    .returning();
  if (credential) await db.insert(credentials).values({ accountId: account.id, ...credential });
  return account;
}

export const accountRow = async (db, id) => (await db.select().from(accounts).where(eq(accounts.id, id)))[0];
