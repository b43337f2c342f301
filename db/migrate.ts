import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { Client } from 'pg';

export class DatabaseUnreachable extends Error {
  constructor({ host, port, database }: Client, { message, code }: NodeJS.ErrnoException) {
    super(`Cannot use PostgreSQL at ${host}:${port}/${database} (${message || code}). Check DATABASE_URL.`);
  }
}

/** Brings the schema up to date. Processes that start together take turns on an advisory lock. */
export async function migrateDatabase(url: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5_000 });
  await client.connect().catch((error) => Promise.reject(new DatabaseUnreachable(client, error)));
  try {
    await client.query(`select pg_advisory_lock(hashtext('holdline migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: path.resolve('db', 'migrations') });
    await runMigrations({ connectionString: url, logger: new Logger(() => () => undefined) });
  } finally {
    await client.end();
  }
}
