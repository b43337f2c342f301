import { Pool } from 'pg';
import { eventually, startStack } from '../support';

/** A stack in which each test can have engines of its own, by reserving them for its trader. */
export async function startFleet(options) {
  const stack = await startStack(options);
  const pool = new Pool({ connectionString: stack.databaseUrl, max: 2 });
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
    stop: () => pool.end().then(stack.stop),
  };
}

export const statusOf = async (engine, path) => (await fetch(engine.url.replace('ws', 'http') + path)).status;

/** How many events of each code an account has. */
export async function eventCounts(account) {
  const counts = {};
  for (const { code } of await account.events()) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}
