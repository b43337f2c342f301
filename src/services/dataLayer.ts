import { QueryCache, QueryClient } from '@tanstack/react-query';
import { createStores } from '../stores';
import { isOutage } from './apiError';
import { createHttp } from './http';
import { createResources } from './resources';
import { openSession } from './session';
import { createSync } from './sync/sync';
import type { Services } from './types';

/** Joins what an entry point hands in to the stores, the resource services and the live connection. */
export function createDataLayer({ api, realtime, tokenStorage, entitlement }: Services) {
  const stores = createStores();
  const queryClient = new QueryClient({
    // A read fails at once rather than waiting for the network; the sync reads again when it is back.
    defaultOptions: { queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false } },
    queryCache: new QueryCache({
      onError(error) {
        if (isOutage(error)) void sync.readAccounts();
      },
    }),
  });
  const session = openSession(tokenStorage, stores, queryClient);
  const http = createHttp(api, stores, session);
  const resources = createResources(http, stores, session, queryClient);
  const sync = createSync({ realtime, stores, resources, queryClient, session });

  function start(): () => void {
    const stops = [session.keepCached(), sync.start()];
    return () => {
      stops.forEach((stop) => stop());
      queryClient.clear();
    };
  }

  return { stores, queryClient, sync, start, services: { ...resources, http, entitlement } };
}

export type DataLayer = ReturnType<typeof createDataLayer>;
