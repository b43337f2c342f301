import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { migrateDatabase } from '../../db/migrate';
import { SettingsError } from '../../server/settings';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/holdline_dev';

const NO_SUCH_DATABASE = '3D000';

async function run(url: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates the database if the server lacks it, and migrates it. */
export async function prepareDatabase(url: string): Promise<void> {
  const { host, port, database = '' } = new Client(url);
  try {
    await run(url, 'select').catch((error) => {
      if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
      const maintenanceUrl = url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, '$1/postgres');
      return run(maintenanceUrl, `create database ${escapeIdentifier(database)}`);
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SettingsError(
      `Cannot use PostgreSQL at ${host}:${port}/${database} (${message || code}).\n` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:5432/holdline_dev ' +
        'for a user who may create databases.',
    );
  }
  await migrateDatabase(url);
}
