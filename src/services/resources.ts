import type { QueryClient } from '@tanstack/react-query';
import type { Stores } from '../stores';
import { createAccountService } from './accountService';
import { createSignInService } from './signInService';
import { createEventService } from './eventService';
import type { Http } from './http';
import { createPlanService } from './planService';
import { createRulesService } from './rulesService';
import type { Session } from './session';
import { createSymbolService } from './symbolService';
import { createUserService } from './userService';

/** One service for each resource of the API. Each puts what the server confirms into the stores. */
export const createResources = (http: Http, stores: Stores, session: Session, queryClient: QueryClient) => ({
  auth: createSignInService(http, stores, session),
  user: createUserService(http, stores, session),
  accounts: createAccountService(http, stores),
  rules: createRulesService(http, stores),
  plans: createPlanService(http, stores),
  events: createEventService(http, queryClient),
  symbols: createSymbolService(http),
});

export type Resources = ReturnType<typeof createResources>;
