import type { QueryClient } from '@tanstack/react-query';
import type { SignedIn } from '../../domain/auth';
import { resetStores, type Stores } from '../stores';
import { createOfflineCache } from './offlineCache';
import type { TokenStorage } from './types';

/** Picks up where the last launch left off, so that the first render already has something to show. */
export function openSession(tokenStorage: TokenStorage, stores: Stores, queryClient: QueryClient) {
  const cache = createOfflineCache(stores, queryClient);

  function begin({ token, user }: SignedIn) {
    tokenStorage.write(token);
    stores.session.setState({ token, user });
    cache.save();
  }

  function end() {
    resetStores(stores);
    queryClient.clear();
    cache.clear();
    tokenStorage.clear();
  }

  // A phone's keychain outlives an uninstall, so a token counts only with its cached user.
  const token = tokenStorage.read();
  const user = token ? cache.restore() : null;
  if (user) stores.session.setState({ token, user });
  else end();

  return { begin, end, keepCached: cache.keepSaving };
}

export type Session = ReturnType<typeof openSession>;
