import type { PoolConfig } from 'pg';
import type { Logger } from 'pino';
import { openDatabase } from '../db/client';

/** No wait on PostgreSQL is open-ended, and no lock of a frozen engine outlasts its lease. */
export const openEngineDatabase = (url: string, log: Logger, pool: PoolConfig) =>
  openDatabase(url, (error) => log.warn({ err: error }, 'Lost a connection to PostgreSQL'), {
    min: 1,
    idleTimeoutMillis: 1_000,
    statement_timeout: 4_000,
    query_timeout: 5_000,
    idle_in_transaction_session_timeout: 5_000,
    ...pool,
  });
