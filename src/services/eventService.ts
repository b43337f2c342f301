import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Page } from '../../domain/envelopes';
import type { RiskEvent } from '../../domain/events/catalogue';
import type { Http } from './http';

type EventPages = InfiniteData<Page<RiskEvent>>;

const EVENTS = 'events';

/** Without an account, the feed of all of them. */
export const eventsKey = (accountId?: string) => [EVENTS, accountId ?? 'all'];

function withEvent(data: EventPages | undefined, event: RiskEvent): EventPages | undefined {
  const [first, ...rest] = data?.pages ?? [];
  if (!data || !first || first.items.some(({ id }) => id === event.id)) return undefined;
  return { ...data, pages: [{ ...first, items: [event, ...first.items] }, ...rest] };
}

export function createEventService(http: Http, queryClient: QueryClient) {
  return {
    list: (query: { accountId?: string; cursor: string | null }, signal?: AbortSignal) =>
      http.get<Page<RiskEvent>>('/events', query, { signal }),

    readAgain: () => void queryClient.invalidateQueries({ queryKey: [EVENTS] }),

    /** Puts an event from the socket at the top of the feeds that show it. */
    receive(event: RiskEvent) {
      for (const queryKey of [eventsKey(), eventsKey(event.accountId)]) {
        const add = () => queryClient.setQueryData<EventPages>(queryKey, (data) => withEvent(data, event));
        add();
        // A read under way may predate the event, and replaces the pages when it lands.
        const query = queryClient.getQueryCache().find({ queryKey });
        if (query?.state.fetchStatus === 'fetching') query.promise?.then(add, add);
      }
    },
  };
}
