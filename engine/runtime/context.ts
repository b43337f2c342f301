import pLimit from 'p-limit';
import type { PoolConfig } from 'pg';
import type { Logger } from 'pino';
import { openDatabase } from '../../db/client';
import { createLog } from '../../server/log';
import { Lease } from '../fleet/lease';
import type { TerminalHost } from '../mt5/protocol';
import type { EngineSettings } from '../settings';
import { Background } from './background';
import { Keyring } from './keyring';
import { createMetrics } from './metrics';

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

/** What the accounts of one engine share. */
export function createContext(settings: EngineSettings, terminals: TerminalHost) {
  const log = createLog('engine', settings.logLevel).child({ engineId: settings.id });
  return {
    settings,
    terminals,
    log,
    db: openEngineDatabase(settings.databaseUrl, log, { max: 7 }),
    /** Shares of that pool, so that neither imports nor a wave of logins can keep a breach from being stored. */
    lanes: { records: pLimit(3), history: pLimit(2), accounts: pLimit(2) },
    /** For the history's own reads, which can be long and hold no lock. */
    historyDb: openEngineDatabase(settings.databaseUrl, log, {
      min: 0,
      max: 2,
      statement_timeout: 25_000,
      query_timeout: 30_000,
    }),
    keyring: new Keyring(settings.credentialKeys),
    lease: new Lease(settings.id),
    background: new Background(),
    metrics: createMetrics(),
  };
}

export type EngineContext = ReturnType<typeof createContext>;
