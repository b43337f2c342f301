import type { MessagePort } from 'node:worker_threads';
import pLimit from 'p-limit';
import { createLog } from '../../server/log';
import { openEngineDatabase } from '../database';
import { Lease } from '../fleet/lease';
import type { TerminalHost } from '../mt5/protocol';
import type { EngineSettings } from '../settings';
import { connectToStorage } from '../storage/client';
import { Background } from './background';
import { Keyring } from './keyring';
import { createMetrics } from './metrics';

/** What the accounts of one engine share. */
export function createContext(settings: EngineSettings, terminals: TerminalHost, storageThread: MessagePort) {
  const log = createLog('engine', settings.logLevel).child({ engineId: settings.id });
  return {
    settings,
    terminals,
    log,
    storage: connectToStorage(storageThread),
    /** For starting and stopping accounts. */
    db: openEngineDatabase(settings.databaseUrl, log, { max: 2 }),
    /** Work waits here for as long as it takes, where a pool would time it out. */
    lanes: { records: pLimit(3), accounts: pLimit(2) },
    keyring: new Keyring(settings.credentialKeys),
    lease: new Lease(settings.id),
    background: new Background(),
    metrics: createMetrics(),
  };
}

export type EngineContext = ReturnType<typeof createContext>;
