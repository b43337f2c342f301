import { createHash } from 'node:crypto';
import type { Environment } from '../../server/settings';
import { SERVER_NAME } from '../broker/core/records';
import { startMailInbox } from '../mail';
import { startPushService } from '../push';
import { Service, type ServiceHooks } from './service';

/** The same on every start, so that stored broker passwords stay readable. They guard simulated accounts only. */
const devSecret = (purpose: string) => createHash('sha256').update(purpose).digest('base64url');

const DEV_SETTINGS: Environment = {
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  ENGINE_SECRET: devSecret('engine'),
  CREDENTIAL_KEYS: `dev:${devSecret('credentials')}`,
  ENGINE_PORT: '0',
  ENGINE_CAPACITY: '1100',
  MT5_SERVERS: SERVER_NAME,
  HOST: '127.0.0.1',
  PORT: '0',
  IP_RATE_LIMIT: '0',
  CONNECT_RATE_LIMIT: '0',
  MAX_ACCOUNTS_PER_USER: '1100',
  MAX_SOCKETS_PER_USER: '1000',
  MAIL_FROM: 'Holdline <alerts@holdline.test>',
  SIM_PORT: '0',
  SIM_LINK_PORT: '0',
};

export interface StackOptions extends ServiceHooks {
  databaseUrl: string;
  /** Settings for every process, over the dev ones. */
  env?: Environment;
  /** An entry point that hands the engine other terminals. */
  engineEntry?: string;
  /** An entry point that adds to the simulated broker. */
  brokerEntry?: string;
  printMail?(text: string): void;
}

/** The real API and engine with stand-ins for the broker, mail and push, each server in its own process. */
export async function startServers(options: StackOptions) {
  const { databaseUrl, env, engineEntry, brokerEntry, printMail, ...hooks } = options;
  const [mail, push] = await Promise.all([startMailInbox({ print: printMail }), startPushService()]);
  const settings = {
    ...DEV_SETTINGS,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.smtpUrl,
    EXPO_BASE_URL: push.url,
    ...env,
  };
  const broker = new Service('broker', brokerEntry ?? 'dev/processes/broker.ts', { ...settings }, hooks);
  const product: Service[] = [];
  let engines = 0;

  function add(name: string, entry: string, own: Environment): Promise<Service> {
    const service = new Service(name, entry, { ...broker.env, ...own }, hooks);
    product.push(service);
    return service.start();
  }
  const addEngine = (own?: Environment) =>
    add('engine', engineEntry ?? 'dev/processes/engine.ts', { ENGINE_ID: `dev-${++engines}`, ...own });
  const addApi = (own?: Environment) => add('api', 'dev/processes/api.ts', { PORT: '0', ...own });

  async function stop(): Promise<void> {
    // The broker goes last, or the engine would report its feed lost.
    await Promise.all(product.map((service) => service.stop()));
    await Promise.all([broker.stop(), mail.stop(), push.stop()]);
  }

  try {
    // The API starts last, so that accounts can be connected as soon as it answers.
    await broker.start();
    const engine = await addEngine();
    const api = await addApi({ PORT: broker.env.PORT });
    return { broker, engine, api, mail, push, addEngine, addApi, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
