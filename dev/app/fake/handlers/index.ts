import type { Routes } from '../routing';
import type { World } from '../world';
import { accountRoutes } from './accounts';
import { authRoutes } from './auth';
import { chartRoutes } from './chart';
import { commandRoutes } from './commands';
import { eventRoutes } from './events';
import { planRoutes } from './plans';
import { rulesRoutes } from './rules';
import { symbolRoutes } from './symbols';
import { tradeRoutes } from './trades';

export const createRoutes = (world: World): Routes => ({
  ...authRoutes(world),
  ...accountRoutes(world),
  ...commandRoutes(world),
  ...rulesRoutes(world),
  ...planRoutes(world),
  ...eventRoutes(world),
  ...symbolRoutes(),
  ...chartRoutes(world),
  ...tradeRoutes(),
});
