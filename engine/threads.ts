import { once } from 'node:events';
import { MessageChannel, parentPort, Worker, workerData, type MessagePort } from 'node:worker_threads';
import { migrateDatabase } from '../db/migrate';
import { logStrayRejections } from '../server/log';
import { raisePriority } from '../server/priority';
import type { Environment } from '../server/settings';
import type { TerminalHost } from './mt5/protocol';
import { readEngineSettings, type EngineSettings } from './settings';
import { startEngine } from './start';
import { serveStorage } from './storage/server';

/**
 * An engine has two threads, which run the same entry file. The main one stores records and imports history.
 * The guards have a worker to themselves, so that neither that work nor its garbage delays a close.
 */

/** Collecting young objects stops the thread for longer the more there are: about 3 ms at Node's default size. */
const GUARDS_YOUNG_HEAP_MB = 6;

interface GuardsData {
  env: Environment;
  storagePort: MessagePort;
}

export async function startThreads(entryFile: string, env: Environment) {
  const settings = readEngineSettings(env);
  await migrateDatabase(settings.databaseUrl);
  const { port1, port2: storagePort } = new MessageChannel();
  serveStorage(port1, settings);

  // With no listener, an error that ends the worker ends the process, as any uncaught one does.
  const guards = new Worker(entryFile, {
    workerData: { env: { ...env }, storagePort } satisfies GuardsData,
    transferList: [storagePort],
    resourceLimits: { maxYoungGenerationSizeMb: GUARDS_YOUNG_HEAP_MB },
  });
  const [url] = (await once(guards, 'message')) as [string];
  return {
    url,
    async stop(): Promise<void> {
      guards.postMessage('stop');
      await once(guards, 'message');
    },
  };
}

export async function runGuardsThread(
  terminalsOf: (env: Environment, settings: EngineSettings) => TerminalHost,
): Promise<void> {
  const mainThread = parentPort!;
  const { env, storagePort } = workerData as GuardsData;
  const settings = readEngineSettings(env);
  raisePriority();
  const engine = await startEngine(settings, terminalsOf(env, settings), storagePort);
  logStrayRejections();
  mainThread.postMessage(engine.url);
  await once(mainThread, 'message');
  await engine.stop();
  mainThread.postMessage('stopped');
}
