import path from 'node:path';
import { z } from 'zod';
import {
  commonSettings,
  listSetting,
  portSetting,
  readSettings,
  wholeSetting,
  type Environment,
} from '../server/settings';

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  "must list the proxies' addresses or ranges, such as 10.0.0.0/8 or loopback",
);

const origin = z
  .url({ protocol: /^https?$/, error: 'must list origins such as https://app.example.com' })
  .transform((url) => new URL(url).origin);

const variables = z.object({
  ...commonSettings,
  HOST: z.string().default('127.0.0.1'),
  PORT: portSetting.default(4000),
  WEB_DIR: z.string().default('dist/web'),
  CORS_ORIGINS: listSetting.pipe(z.array(origin)).default([]),
  TRUST_PROXY: listSetting.pipe(z.array(proxyAddress)).default([]),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' }),
  MAIL_FROM: z.string().includes('@', 'must look like Holdline <alerts@example.com>'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  IP_RATE_LIMIT: wholeSetting(0, 1_000_000).default(30),
  CONNECT_RATE_LIMIT: wholeSetting(0, 1_000_000).default(60),
  MAX_ACCOUNTS_PER_USER: wholeSetting(1, 10_000).default(50),
  MAX_SOCKETS_PER_USER: wholeSetting(1, 10_000).default(20),
  API_METRICS_HOST: z.string().default('127.0.0.1'),
  API_METRICS_PORT: portSetting.optional(),
});

export function readApiSettings(environment: Environment) {
  const env = readSettings(variables, environment);
  return {
    databaseUrl: env.DATABASE_URL,
    logLevel: env.LOG_LEVEL,
    engineSecret: env.ENGINE_SECRET,
    host: env.HOST,
    port: env.PORT,
    webDir: path.resolve(env.WEB_DIR),
    corsOrigins: env.CORS_ORIGINS,
    trustedProxies: env.TRUST_PROXY,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    expoAccessToken: env.EXPO_ACCESS_TOKEN,
    ipAttemptsPerMinute: env.IP_RATE_LIMIT,
    connectsPerHour: env.CONNECT_RATE_LIMIT,
    maxAccountsPerUser: env.MAX_ACCOUNTS_PER_USER,
    maxSocketsPerUser: env.MAX_SOCKETS_PER_USER,
    metricsHost: env.API_METRICS_HOST,
    metricsPort: env.API_METRICS_PORT,
  };
}

export type ApiSettings = ReturnType<typeof readApiSettings>;
