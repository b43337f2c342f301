import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { migrateDatabase } from '../db/migrate';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/holdline_dev';

function urlOf(database: string) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${database}`;
  return url.toString();
}

async function administer(statement: string) {
  const client = new Client({ connectionString: urlOf('postgres') });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A new, migrated database on the server that `DATABASE_URL` names. */
export async function createTestDatabase() {
  const name = `holdline_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  await migrateDatabase(urlOf(name));
  return { url: urlOf(name), drop: () => administer(`drop database ${name} with (force)`) };
}
