import { Expo } from 'expo-server-sdk';
import type { PoolConfig } from 'pg';
import { openDatabase } from '../db/client';
import { migrateDatabase } from '../db/migrate';
import { createLog } from '../server/log';
import { serveMetrics } from '../server/metrics';
import { pushJobs } from './alerts/push';
import { watchdog } from './alerts/watchdog';
import { buildApp } from './app';
import { createRateLimits } from './auth/rateLimits';
import type { ApiContext } from './context';
import { Engines } from './engines/engines';
import { epochRelay } from './engines/epochRelay';
import { housekeeping } from './housekeeping';
import { runningJobs } from './jobs';
import { mailJobs } from './mail/jobs';
import { smtpMailer } from './mail/mailer';
import { createApiMetrics } from './metrics';
import { listeningForNotices } from './notices';
import { repeat } from './repeat';
import type { ApiSettings } from './settings';
import { SocketHub } from './socket/hub';

const poolOf = (max: number, deadlineMs: number): PoolConfig => ({
  max,
  // PostgreSQL gives up first, or a query that we had abandoned would go on loading it.
  statement_timeout: deadlineMs,
  query_timeout: deadlineMs + 1_000,
  // An API that froze holding an account's row would keep every engine from claiming it.
  idle_in_transaction_session_timeout: deadlineMs,
});

const POOL = poolOf(8, 10_000);
/** Each of the two job runners keeps one. A flatten that cannot be checked soon had better be refused. */
const URGENT_POOL = poolOf(4, 4_000);

/** How long a stop waits for requests. A connect that it cuts short still finishes on its engine. */
const DRAIN_MS = 5_000;

function createContext(settings: ApiSettings): ApiContext {
  const log = createLog('api', settings.logLevel);
  const openPool = (pool: PoolConfig) =>
    openDatabase(
      settings.databaseUrl,
      (error) => log.warn({ err: error }, 'Lost a database connection'),
      pool,
    );
  const db = openPool(POOL);
  const urgentDb = openPool(URGENT_POOL);
  const engines = new Engines(settings.engineSecret, log);
  const services = { settings, log, db, urgentDb, engines, metrics: createApiMetrics() };
  return { ...services, limits: createRateLimits(db, settings), sockets: new SocketHub(services) };
}

export async function startApi(settings: ApiSettings): Promise<{ url: string; stop(): Promise<void> }> {
  await migrateDatabase(settings.databaseUrl);
  const context = createContext(settings);
  const { db, urgentDb, log, engines, sockets, metrics } = context;

  const metricsServer =
    settings.metricsPort === undefined
      ? null
      : await serveMetrics(metrics.registry, settings.metricsHost, settings.metricsPort);
  if (metricsServer) log.info({ metricsUrl: metricsServer.url }, 'Serving metrics');
  const app = await buildApp(context);
  const url = await app.listen({ host: settings.host, port: settings.port });

  const stopping = new AbortController();
  const chores = [
    listeningForNotices(settings.databaseUrl, sockets),
    ...sockets.chores(),
    watchdog(context),
    epochRelay(context),
    housekeeping(db),
    // Apart, so that a mail server that hangs holds up no push.
    runningJobs('mail', mailJobs(urgentDb, smtpMailer(settings)), context),
    runningJobs('push', pushJobs(urgentDb, new Expo({ accessToken: settings.expoAccessToken })), context),
  ].map((chore) => repeat(chore, log, stopping.signal));

  return {
    url,
    async stop() {
      stopping.abort();
      sockets.closeAll();
      const cutShort = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
      await Promise.all([app.close(), metricsServer?.close(), ...chores]);
      clearTimeout(cutShort);
      engines.close();
      await Promise.all([db.$client.end(), urgentDb.$client.end()]);
    },
  };
}
