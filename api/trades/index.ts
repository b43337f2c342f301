import { z } from 'zod';
import { pageOf } from '../../domain/envelopes';
import { id } from '../../domain/fields';
import { tradedSymbolSchema, tradeSchema, tradeTotalsSchema } from '../../domain/trade';
import { tradedSymbolsQuerySchema, tradeFilterSchema, tradePageQuerySchema } from '../../domain/tradeFilter';
import { catchUpWith } from '../accounts/catchUp';
import { ownedAccount } from '../accounts/store';
import type { Routes } from '../context';
import { ApiError } from '../http/errors';
import { streamTradesAsCsv } from './csv';
import { selectionOf } from './selection';
import { readTrade, readTradedSymbols, readTradePage, tradeId } from './store';
import { summariseTrades } from './summary';

const tags = ['Trades'];

export const tradeRoutes: Routes = async (app, context) => {
  const { db, engines } = context;

  app.get<{ Querystring: z.output<typeof tradePageQuerySchema>; Reply: string }>(
    '/trades',
    {
      schema: {
        summary: 'List closed trades, newest first',
        tags,
        querystring: tradePageQuerySchema,
        response: { 200: pageOf(tradeSchema) },
      },
    },
    async ({ user, query }, reply) => {
      if (query.cursor === null) await catchUpWith(context, user.id, query.accountId);
      const selection = await selectionOf(db, user.id, query);
      const { items, nextCursor } = await readTradePage(db, selection, query.cursor, query.limit);
      return reply
        .type('application/json')
        .send(`{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`);
    },
  );

  app.get(
    '/trades/summary',
    {
      schema: {
        summary: 'Total the trades that match a filter, for each currency',
        tags,
        querystring: tradeFilterSchema,
        response: { 200: pageOf(tradeTotalsSchema) },
      },
    },
    async ({ user, query }) => ({
      items: await summariseTrades(db, await selectionOf(db, user.id, query)),
      nextCursor: null,
    }),
  );

  app.get(
    '/trades/symbols',
    {
      schema: {
        summary: 'List every symbol that has been traded',
        tags,
        querystring: tradedSymbolsQuerySchema,
        response: { 200: pageOf(tradedSymbolSchema) },
      },
    },
    async ({ user, query }) => ({
      items: await readTradedSymbols(db, await selectionOf(db, user.id, tradeFilterSchema.parse(query))),
      nextCursor: null,
    }),
  );

  app.get(
    '/trades/export',
    {
      schema: {
        summary: 'Download the trades that match a filter as CSV',
        tags,
        querystring: tradeFilterSchema,
      },
    },
    async ({ user, query }, reply) => {
      const selection = await selectionOf(db, user.id, query);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="holdline-trades.csv"')
        .send(streamTradesAsCsv(db, selection));
    },
  );

  app.get(
    '/accounts/:id/trades/:tradeId',
    {
      schema: {
        summary: 'Read one trade',
        tags,
        params: z.object({ id, tradeId }),
        response: { 200: tradeSchema },
      },
    },
    async ({ user, params }) => {
      const account = await ownedAccount(db, user.id, params.id);
      const trade = await readTrade(db, account.id, params.tradeId);
      if (!trade) throw new ApiError('not_found');
      const { forensicsPending, positionId } = trade;
      if (forensicsPending && account.status === 'connected') {
        // What is known is answered now, and `trades_changed` announces the rest.
        engines
          .call(account, (engine, ref) => engine.lookUpTrade.mutate({ ...ref, positionId }))
          .catch(() => null);
      }
      return trade;
    },
  );
};
