import type { z } from 'zod';
import { candleQuerySchema } from '../domain/candles';
import { pageOf, type Page } from '../domain/envelopes';
import { candleSchema, type Candle } from '../domain/market';
import { ownedAccount, ownedAccounts, type OwnedAccount } from './accounts/store';
import type { Routes } from './context';
import { ApiError } from './http/errors';

type Query = z.infer<typeof candleQuerySchema>;

export const candleRoutes: Routes = async (app, { db, engines }) => {
  /** An engine answers in small pieces, so that its guards never wait. They are joined here. */
  async function readPage(
    account: OwnedAccount,
    { symbol, tf, cursor, limit }: Query,
  ): Promise<Page<Candle>> {
    let items: Candle[] = [];
    let nextCursor = cursor;
    do {
      const before = nextCursor === null ? null : Date.parse(nextCursor);
      const range = { symbol, timeframe: tf, before, limit: limit - items.length };
      const piece: Page<Candle> = await engines.call(account, (engine, ref) =>
        engine.candles.query({ ...ref, ...range }),
      );
      items = piece.items.concat(items);
      nextCursor = piece.nextCursor;
    } while (nextCursor !== null && items.length < limit);
    return { items, nextCursor };
  }

  async function readFromFirstWithSymbol(userId: string, query: Query): Promise<Page<Candle>> {
    let refusal: ApiError | undefined;
    for (const account of await ownedAccounts(db, userId)) {
      if (account.status !== 'connected') continue;
      try {
        return await readPage(account, query);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        // The symbol is unknown only if every broker says so.
        if (!refusal || refusal.code === 'unknown_symbol') refusal = error;
      }
    }
    throw refusal ?? new ApiError('not_connected');
  }

  app.get(
    '/candles',
    {
      schema: {
        summary: "Bid candles from the broker's history, oldest first; the cursor pages backwards",
        tags: ['chart'],
        querystring: candleQuerySchema,
        response: { 200: pageOf(candleSchema) },
      },
    },
    async ({ user, query }) =>
      query.accountId === null
        ? readFromFirstWithSymbol(user.id, query)
        : readPage(await ownedAccount(db, user.id, query.accountId), query),
  );
};
