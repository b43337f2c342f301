import type { MessagePort } from 'node:worker_threads';
import type { Listener } from '../server/listen';
import { serveMetrics } from '../server/metrics';
import { Fleet } from './fleet/fleet';
import type { TerminalHost } from './mt5/protocol';
import { serveEngine } from './rpc/server';
import { Connections } from './runtime/connections';
import { createContext } from './runtime/context';
import { FreezeWatch } from './runtime/freezeWatch';
import { resealCredentials } from './runtime/keyring';
import { addGauges } from './runtime/metrics';
import { keepRehearsing } from './runtime/rehearsal';
import { Roster } from './runtime/roster';
import { createEngineService } from './runtime/service';
import type { EngineSettings } from './settings';

/** Resolves once the engine is in the fleet and has taken back the accounts that were its own. */
export async function startEngine(
  settings: EngineSettings,
  terminals: TerminalHost,
  storageThread: MessagePort,
) {
  const context = createContext(settings, terminals, storageThread);
  const { log } = context;
  const roster = new Roster(context);
  const connections = new Connections(context, roster);
  const fleet = new Fleet(context, roster, connections);
  const stopRehearsing = keepRehearsing(context.background);
  const freezes = new FreezeWatch();
  const service = createEngineService(roster, connections, fleet, freezes);

  const router = await serveEngine(settings, service, () => fleet.isReady, log);
  let metrics: Listener | undefined;
  if (settings.metricsPort !== undefined) {
    addGauges(context, roster);
    metrics = await serveMetrics(context.metrics.registry, settings.host, settings.metricsPort);
  }
  const url = settings.url ?? router.url;
  await fleet.join(url);
  await resealCredentials(context.db, context.keyring, log);
  log.info({ url, metricsUrl: metrics?.url }, 'The engine is running');

  return {
    url,
    metricsUrl: metrics?.url,
    async stop(): Promise<void> {
      await fleet.leave();
      freezes.stop();
      stopRehearsing();
      await Promise.all([router.close(), metrics?.close()]);
      await Promise.all([context.db.$client.end(), context.storage.close()]);
      log.info('The engine has stopped');
    },
  };
}
