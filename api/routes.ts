import { commandRoutes } from './accounts/commands';
import { accountRoutes } from './accounts/routes';
import { requireToken } from './auth/gate';
import { authRoutes } from './auth/routes';
import { candleRoutes } from './candles';
import type { Routes } from './context';
import { drawingRoutes } from './drawings';
import { eventRoutes } from './events';
import { readBodiesAsJson } from './http/bodies';
import { ApiError } from './http/errors';
import { meRoutes } from './me';
import { planRoutes } from './plans';
import { ruleRoutes } from './rules';
import { serverRoutes } from './servers';
import { socketRoutes } from './socket/routes';
import { statusRoutes } from './status';
import { symbolRoutes } from './symbols';
import { tradeRoutes } from './trades';

const RESOURCES = [
  statusRoutes,
  authRoutes,
  meRoutes,
  serverRoutes,
  accountRoutes,
  commandRoutes,
  ruleRoutes,
  symbolRoutes,
  planRoutes,
  eventRoutes,
  tradeRoutes,
  candleRoutes,
  drawingRoutes,
  socketRoutes,
];

export const apiRoutes: Routes = async (app, context) => {
  requireToken(app, context);
  readBodiesAsJson(app);
  app.addHook('onSend', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  for (const routes of RESOURCES) await app.register(routes, { ...context, prefix: '/api' });

  // Or the web app would answer for them.
  app.all('/api/*', { config: { public: true }, schema: { hide: true } }, () => {
    throw new ApiError('not_found');
  });
};
