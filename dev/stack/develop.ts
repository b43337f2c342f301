import { z } from 'zod';
import { commonSettings, portSetting, readSettings, SettingsError } from '../../server/settings';
import { seedTestLogin, TEST_LOGIN } from '../seed';
import { DEFAULT_DATABASE_URL, prepareDatabase } from './database';
import { requireFreePort } from './ports';
import type { Service } from './service';
import { startServers } from './stack';

export const USUAL_APP_PORT = 8081;
const RESTART_AFTER_MS = 1_000;
const PARENT_CHECK_MS = 200;

const variables = z.object({
  DATABASE_URL: commonSettings.DATABASE_URL.default(DEFAULT_DATABASE_URL),
  /** Not HOST, which some shells set to the machine's name. */
  API_HOST: z.string().default('127.0.0.1'),
  PORT: portSetting.default(4000),
  SIM_PORT: portSetting.default(4001),
});

interface AppServer {
  port: number;
  /** Resolves once it answers. */
  start(apiUrl: string): Promise<unknown>;
}

/** npm passes a signal on to its shell, which may die of it and tell us nothing. */
function whenNpmIsGone(react: () => void): void {
  const parent = process.ppid;
  if (!process.env.npm_lifecycle_event) return;
  setInterval(() => process.ppid !== parent && react(), PARENT_CHECK_MS);
}

async function run(app: AppServer | undefined, isStopping: () => boolean) {
  const { DATABASE_URL, API_HOST, PORT, SIM_PORT } = readSettings(variables, process.env);
  await prepareDatabase(DATABASE_URL);
  await Promise.all([requireFreePort('PORT', PORT), requireFreePort('SIM_PORT', SIM_PORT)]);

  function restart(service: Service): void {
    setTimeout(() => {
      if (isStopping()) return;
      console.warn(`The ${service.name} stopped. Starting it again.`);
      service.start().catch(() => restart(service));
    }, RESTART_AFTER_MS);
  }
  const appPort = app?.port ?? USUAL_APP_PORT;
  return startServers({
    databaseUrl: DATABASE_URL,
    env: {
      HOST: API_HOST,
      PORT: String(PORT),
      SIM_PORT: String(SIM_PORT),
      SIM_DATABASE_URL: DATABASE_URL,
      CORS_ORIGINS: `http://localhost:${appPort},http://127.0.0.1:${appPort}`,
    },
    onOutput: ({ name }, line) => console.log(`[${name}] ${line}`),
    onCrash: restart,
    printMail: console.log,
  });
}

/** Runs Holdline on its stand-ins until it is told to stop. */
export async function develop(app?: AppServer): Promise<void> {
  let stopping = false;
  const starting = run(app, () => stopping).catch((error) => {
    if (!stopping) console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
  });
  async function stop(): Promise<void> {
    if (stopping) return;
    stopping = true;
    await (await starting).stop();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGBREAK']) process.on(signal, stop);
  whenNpmIsGone(stop);

  const { api, broker, mail } = await starting;
  const report = (problem: string) => (error: unknown) => stopping || console.error(problem, error);
  await Promise.all([
    app?.start(api.url).catch(report('The Expo bundler could not be reached:')),
    seedTestLogin(api.url, broker.url, mail.url).catch(
      report("The test login's accounts could not be set up:"),
    ),
  ]);
  if (stopping) return;
  const addresses = {
    ...(app && { App: `http://localhost:${app.port} (blank while the first visit builds it)` }),
    'Test login': `${TEST_LOGIN.email} / ${TEST_LOGIN.password}`,
    'Simulated broker': broker.url,
    'Mail inbox': mail.url,
    API: `${api.url}/api`,
  };
  const rows = Object.entries(addresses).map(([name, address]) => `  ${name.padEnd(18)}${address}`);
  console.log(['', 'Holdline is running. Ctrl-C stops it.', '', ...rows, ''].join('\n'));
}
