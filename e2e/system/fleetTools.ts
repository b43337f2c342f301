import { Pool } from 'pg';
import { startDatabaseProxy } from '../../test/databaseProxy';
import { eventually, startStack } from '../support';

/** A stack in which each test can have engines of its own, by reserving them for its trader. */
export async function startFleet(options) {
  const stack = await startStack(options);
  const pool = new Pool({ connectionString: stack.databaseUrl, max: 2 });
  const proxies = [];
  const query = async (text, ...values) => (await pool.query(text, values)).rows;
  const ownerOf = async ({ id }) =>
    (await query('select engine_id from accounts where id = $1', id))[0].engine_id;

  return {
    ...stack,
    query,
    ownerOf,
    addEngineFor: (trader, env) => stack.addEngine({ ENGINE_RESERVED_FOR: trader.user.id, ...env }),
    async protectedBy(engine, account) {
      await eventually(async () => (await ownerOf(account)) === engine.env.ENGINE_ID, 45_000);
      return account.until(({ protection }) => protection === 'protected');
    },
    async addDatabaseProxy() {
      proxies.push(await startDatabaseProxy(stack.databaseUrl));
      return proxies.at(-1);
    },
    /** Makes every query of `table` wait until `work` is done. */
    async whileLocking(table, work) {
      const client = await pool.connect();
      await client.query(`begin; lock table ${table}`);
      await work().finally(() => client.release(true));
    },
    async stop() {
      await pool.end();
      await stack.stop();
      await Promise.all(proxies.map((proxy) => proxy.close()));
    },
  };
}

export const statusOf = async (engine, path) => (await fetch(engine.url.replace('ws', 'http') + path)).status;

/** How many events of each code an account has. */
export async function eventCounts(account) {
  const counts = {};
  for (const { code } of await account.events()) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

export const hasEvents = (account, counts) =>
  eventually(async () => expect(await eventCounts(account)).toMatchObject(counts), 45_000);
