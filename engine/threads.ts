import { MessageChannel, parentPort, Worker, workerData, type MessagePort } from 'node:worker_threads';
import { migrateDatabase } from '../db/migrate';
import { logStrayRejections } from '../server/log';
import { raisePriority } from '../server/priority';
import type { TerminalHost } from './mt5/protocol';
import type { EngineSettings } from './settings';
import { startEngine } from './start';
import { failAcrossThreads, joinThreads } from './storage/calls';
import { serveStorage } from './storage/server';

/**
 * An engine has two threads, which run the same entry file. The main one stores records and imports history.
 * The guards have a worker to themselves, so that neither that work nor its garbage delays a close.
 */

/** Collecting young objects stops the thread for longer the more there are: about 3 ms at Node's default size. */
const GUARDS_YOUNG_HEAP_MB = 6;

interface GuardsData<Settings> {
  settings: Settings;
  storagePort: MessagePort;
}

interface GuardsCalls {
  /** Answers the engine's address. */
  start(): Promise<string>;
  stop(): Promise<void>;
}

/** The guards' thread gets a copy of `settings`, with whatever the entry file has added for its terminals. */
export async function startThreads(entryFile: string, settings: EngineSettings) {
  await migrateDatabase(settings.databaseUrl);
  const { port1, port2: storagePort } = new MessageChannel();
  serveStorage(port1, settings);

  // With no listener, an error that ends the worker ends the process, as any uncaught one does.
  const worker = new Worker(entryFile, {
    workerData: { settings, storagePort } satisfies GuardsData<EngineSettings>,
    transferList: [storagePort],
    resourceLimits: { maxYoungGenerationSizeMb: GUARDS_YOUNG_HEAP_MB },
  });
  const guards = joinThreads<GuardsCalls, object>(worker, {});
  return { url: await guards.start(), stop: () => guards.stop() };
}

export function runGuardsThread<Settings extends EngineSettings>(
  terminalsOf: (settings: Settings) => TerminalHost,
): void {
  const { settings, storagePort } = workerData as GuardsData<Settings>;
  logStrayRejections();
  raisePriority();
  let engine: Awaited<ReturnType<typeof startEngine>>;
  joinThreads<object, GuardsCalls>(parentPort!, {
    async start() {
      engine = await startEngine(settings, terminalsOf(settings), storagePort).catch(failAcrossThreads);
      return engine.url;
    },
    stop: () => engine.stop().catch(failAcrossThreads),
  });
}
