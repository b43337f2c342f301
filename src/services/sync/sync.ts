import type { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Stores } from '../../stores';
import type { Resources } from '../resources';
import type { Session } from '../session';
import type { Realtime } from '../types';
import { createInbox } from './inbox';
import { createReader } from './reader';
import { openSocket, type Socket } from './socket';
import { createSubscriptions } from './subscriptions';

interface SyncParts {
  realtime: Realtime;
  stores: Stores;
  resources: Resources;
  queryClient: QueryClient;
  session: Session;
}

/** Keeps the stores level with the server for as long as someone is signed in. */
export function createSync({ realtime, stores, resources, queryClient, session }: SyncParts) {
  let socket: Socket | null = null;
  const reader = createReader(stores, resources, queryClient);
  const inbox = createInbox(stores, resources, reader);
  const subscriptions = createSubscriptions((message) => socket?.send(message));

  function connectAs(token: string | null) {
    socket?.close();
    socket = null;
    reader.stop();
    inbox.clear();
    if (!token) return;
    void reader.readAccounts();
    socket = openSocket(realtime, token, {
      onOpen() {
        stores.connection.setState({ socket: 'open' });
        subscriptions.repeat();
        void reader.readEverything();
      },
      onMessage: inbox.receive,
      onDown() {
        stores.connection.setState({ socket: 'down' });
        stores.accounts.getState().endStreams();
        // A refused handshake does not say why. A read does, and signs out if the token has lapsed.
        const { hasNetwork, readFailure } = stores.connection.getState();
        if (hasNetwork && !readFailure) void reader.readAccounts();
      },
      onSignedOut: session.end,
    });
  }

  function wake() {
    socket?.wake();
    if (stores.connection.getState().readFailure) void reader.readAccounts();
  }

  function start(): () => void {
    subscriptions.followAccounts(stores.accounts.getState().ids ?? []);
    connectAs(stores.session.getState().token);
    const appState = AppState.addEventListener('change', (state) => state === 'active' && wake());
    const unsubscribes = [
      stores.session.subscribe(({ token }, before) => token !== before.token && connectAs(token)),
      stores.accounts.subscribe(
        ({ ids }, before) => ids !== before.ids && subscriptions.followAccounts(ids ?? []),
      ),
    ];
    return () => {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      appState.remove();
      connectAs(null);
    };
  }

  return {
    start,
    listen: inbox.listen,
    watchQuotes: subscriptions.watchQuotes,
    readAccounts: reader.readAccounts,

    refresh(): Promise<unknown> {
      socket?.wake();
      return reader.readEverything();
    },

    setNetwork(hasNetwork: boolean) {
      if (hasNetwork === stores.connection.getState().hasNetwork) return;
      stores.connection.setState({ hasNetwork });
      if (hasNetwork) wake();
      else socket?.drop();
    },
  };
}
