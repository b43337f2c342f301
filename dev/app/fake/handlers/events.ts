import { pageFrom, type Routes } from '../routing';
import type { World } from '../world';

export const eventRoutes = ({ state }: World): Routes => ({
  'GET /events'({ query }) {
    const events = state.events.filter(({ accountId }) => accountId === (query.accountId ?? accountId));
    return pageFrom(events, query);
  },
});
