import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient, type PoolConfig } from 'pg';

const NAMING = { casing: 'snake_case' } as const;

export function openDatabase(url: string, onError: (error: Error) => void, options: PoolConfig = {}) {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 5_000,
    keepAlive: true,
    ...options,
  });
  // A connection that drops with no listener, idle or in use, would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onError));
  const db = drizzle(pool, NAMING);
  db.transaction = transactionsOn(pool);
  return db;
}

/**
 * Given a pool, Drizzle never returns a connection whose `begin` failed, and returns one that timed out as if
 * it were sound, so an outage would leave the pool useless. Here it gets one connection, which we return.
 */
function transactionsOn(pool: Pool): NodePgDatabase['transaction'] {
  const sessions = new WeakMap<PoolClient, NodePgDatabase>();
  return async (work, config) => {
    const client = await pool.connect();
    const session = sessions.get(client) ?? drizzle(client, NAMING);
    sessions.set(client, session);
    let workError: unknown;
    try {
      const result = await session.transaction(async (tx) => {
        try {
          return await work(tx);
        } catch (error) {
          workError = error;
          throw error;
        }
      }, config);
      client.release();
      return result;
    } catch (error) {
      const rolledBack = error === workError;
      client.release(!rolledBack);
      throw workError ?? error;
    }
  };
}

export type Database = ReturnType<typeof openDatabase>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;
