import type { QueryClient } from '@tanstack/react-query';
import type { Stores } from '../../stores';
import { readFailureOf } from '../apiError';
import type { Resources } from '../resources';
import { createBackoff } from './backoff';

/** Reads the state over HTTP. The account list doubles as the test of whether the API is answering. */
export function createReader(stores: Stores, { accounts, user }: Resources, queryClient: QueryClient) {
  const backoff = createBackoff(readAccounts);
  let latestRead = 0;

  async function readAccounts(): Promise<void> {
    if (!stores.session.getState().token) return;
    const thisRead = ++latestRead;
    const askedAt = Date.now();
    try {
      const list = await accounts.list();
      if (thisRead !== latestRead) return;
      const recovered = stores.connection.getState().readFailure !== null;
      backoff.reset();
      stores.accounts.getState().putList(list, askedAt);
      stores.connection.setState({ readFailure: null, asOf: Date.now() });
      if (recovered) void readTheRest();
    } catch (error) {
      if (thisRead !== latestRead) return;
      stores.connection.setState({ readFailure: readFailureOf(error) });
      backoff.schedule();
    }
  }

  // A failure here leaves the last user in place; reporting an outage is left to the account list.
  const readUser = () => Promise.allSettled([user.refresh()]);
  const readTheRest = () => Promise.all([readUser(), queryClient.invalidateQueries()]);

  return {
    readAccounts,
    readUser,
    readEverything: () => Promise.all([readAccounts(), readTheRest()]),
    stop() {
      latestRead++;
      backoff.reset();
    },
  };
}

export type Reader = ReturnType<typeof createReader>;
