import { Client } from 'pg';

/** Every row of every table as text, by table, the job queue's included. */
export async function dumpDatabase(url) {
  const client = new Client(url);
  await client.connect();
  try {
    const { rows: tables } = await client.query(`
      select format('%I.%I', schemaname, tablename)::regclass as name from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema')`);
    const dump = {};
    for (const { name } of tables) {
      const { rows } = await client.query(`select string_agg(t::text, ' ') as text from ${name} t`);
      dump[name] = rows[0].text ?? '';
    }
    return dump;
  } finally {
    await client.end();
  }
}
