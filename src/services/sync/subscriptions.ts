import type { ClientMessage } from '../../../domain/socket';

interface QuoteSource {
  accountId: string;
  symbol: string;
}

/** What the app wants from the socket, so that a new line can be asked for all of it again. */
export function createSubscriptions(send: (message: ClientMessage) => void) {
  let followed: readonly string[] = [];
  const watched = new Map<string, { source: QuoteSource; watchers: number }>();

  return {
    followAccounts(ids: readonly string[]) {
      for (const id of followed) if (!ids.includes(id)) send({ unsubscribe: id });
      for (const id of ids) if (!followed.includes(id)) send({ subscribe: id });
      followed = ids;
    },

    watchQuotes(source: QuoteSource): () => void {
      const key = `${source.accountId} ${source.symbol}`;
      const watch = watched.get(key) ?? { source, watchers: 0 };
      watched.set(key, watch);
      if (watch.watchers++ === 0) send({ watchQuotes: source });
      return () => {
        if (--watch.watchers > 0) return;
        watched.delete(key);
        send({ unwatchQuotes: source });
      };
    },

    repeat() {
      for (const id of followed) send({ subscribe: id });
      for (const { source } of watched.values()) send({ watchQuotes: source });
    },
  };
}
