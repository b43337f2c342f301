import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import type { Database } from '../db/client';
import type { RateLimits } from './auth/rateLimits';
import type { Engines } from './engines/engines';
import type { ApiMetrics } from './metrics';
import type { ApiSettings } from './settings';
import type { SocketHub } from './socket/hub';

export interface ApiContext {
  settings: ApiSettings;
  log: Logger;
  db: Database;
  /** Connections kept for flattens and alerts, which no flood of other requests can use up. */
  urgentDb: Database;
  engines: Engines;
  limits: RateLimits;
  sockets: SocketHub;
  metrics: ApiMetrics;
}

/** One resource's routes, under `/api`. Each needs a token unless its `config` says `public`. */
export type Routes = FastifyPluginAsyncZod<ApiContext>;
