import { hostname } from 'node:os';
import { z } from 'zod';
import {
  commonSettings,
  HOW_TO_MAKE_A_SECRET,
  listSetting,
  looksRandom,
  portSetting,
  readSettings,
  wholeSetting,
  type Environment,
} from '../server/settings';

const KEY_FORMAT = `each must be id:key, with a key of 32 random bytes in base64; ${HOW_TO_MAKE_A_SECRET}`;
const EVERY_ADDRESS = ['0.0.0.0', '::'];
/** The bridge's pace for an account with no positions. Any slower, it could not keep its symbols measured. */
const FLAT_POLL_MS = 40;

const credentialKey = z
  .string()
  .regex(/^[\w.-]+:[\w+/-]{43}=?$/, KEY_FORMAT)
  .transform((text) => {
    const [id = '', key = ''] = text.split(':');
    return { id, key: Buffer.from(key, 'base64') };
  })
  .refine(({ key }) => looksRandom(key), KEY_FORMAT)
  // A Buffer would reach the guards' thread as plain bytes anyway.
  .transform(({ id, key }) => ({ id, key: Uint8Array.from(key) }));

const variables = z
  .object({
    ...commonSettings,
    ENGINE_ID: z.string().max(100).default(hostname),
    ENGINE_HOST: z.string().default('127.0.0.1'),
    ENGINE_PORT: portSetting.default(4100),
    ENGINE_URL: z.url({ protocol: /^wss?$/, error: 'must look like ws://10.0.0.5:4100' }).optional(),
    ENGINE_CAPACITY: wholeSetting(1, 10_000).default(15),
    ENGINE_RESERVED_FOR: z.guid("must be a user's id").optional(),
    ENGINE_METRICS_PORT: portSetting.optional(),
    CREDENTIAL_KEYS: listSetting
      .pipe(z.tuple([credentialKey], credentialKey))
      .refine((keys) => new Set(keys.map(({ id }) => id)).size === keys.length, 'each key needs its own id'),
    MT5_SERVERS: listSetting.refine((names) => names.length > 0, 'must name at least one server'),
    MT5_SENDERS: wholeSetting(1, 8).default(2),
    MT5_POLL_MS: wholeSetting(1, FLAT_POLL_MS).default(2),
  })
  .refine((env) => env.ENGINE_URL !== undefined || !EVERY_ADDRESS.includes(env.ENGINE_HOST), {
    path: ['ENGINE_URL'],
    error: 'must be set when ENGINE_HOST is every address, or no API could find this engine',
  });

export function readEngineSettings(environment: Environment) {
  const env = readSettings(variables, environment);
  return {
    databaseUrl: env.DATABASE_URL,
    logLevel: env.LOG_LEVEL,
    secret: env.ENGINE_SECRET,
    id: env.ENGINE_ID,
    host: env.ENGINE_HOST,
    port: env.ENGINE_PORT,
    url: env.ENGINE_URL,
    capacity: env.ENGINE_CAPACITY,
    reservedForUserId: env.ENGINE_RESERVED_FOR ?? null,
    metricsPort: env.ENGINE_METRICS_PORT,
    credentialKeys: env.CREDENTIAL_KEYS,
    servers: env.MT5_SERVERS,
    senders: env.MT5_SENDERS,
    pollMs: env.MT5_POLL_MS,
  };
}

export type EngineSettings = ReturnType<typeof readEngineSettings>;
