import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { toRiskEvent } from '../db/events';
import { accounts } from '../db/schema/accounts';
import { events } from '../db/schema/guarding';
import { pageOf } from '../domain/envelopes';
import { riskEventSchema } from '../domain/events/catalogue';
import { catchUpWith } from './accounts/catchUp';
import { accountScope } from './accounts/store';
import type { Routes } from './context';
import { cursorTime, readCursor, toPage } from './http/paging';
import { accountListQuery } from './http/schemas';

const eventCursor = z.tuple([cursorTime, z.int()]);

export const eventRoutes: Routes = async (app, context) => {
  const { db } = context;
  app.get(
    '/events',
    {
      schema: {
        tags: ['events'],
        summary: 'List events, newest first',
        querystring: accountListQuery,
        response: { 200: pageOf(riskEventSchema) },
      },
    },
    async ({ user, query }) => {
      await catchUpWith(context, user.id, query.accountId);
      const before = readCursor(query.cursor, eventCursor);
      const earlier = before ? sql`(${events.at}, ${events.sequence}) < ${before}` : undefined;
      // A page from each account's index, merged: the cost does not grow with the length of the history.
      const newest = db
        .select()
        .from(events)
        .where(and(eq(events.accountId, accounts.id), earlier))
        .orderBy(desc(events.at), desc(events.sequence))
        .limit(query.limit + 1)
        .as('event');
      const rows = await db
        .select()
        .from(accounts)
        .crossJoinLateral(newest)
        .where(await accountScope(db, user.id, query.accountId))
        .orderBy(desc(newest.at), desc(newest.sequence))
        .limit(query.limit + 1);
      const page = toPage(rows, query.limit, ({ event }) => [event.at.getTime(), event.sequence]);
      return { ...page, items: page.items.map(({ event }) => toRiskEvent(event)) };
    },
  );
};
