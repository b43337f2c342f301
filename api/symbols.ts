import { pageOf } from '../domain/envelopes';
import { textInput } from '../domain/fields';
import { symbolDetailSchema, symbolSpecSchema } from '../domain/market';
import { ownedAccount } from './accounts/store';
import type { Routes } from './context';
import { idParams, searchQuery } from './http/schemas';
import { searchPage } from './search';

const tags = ['symbols'];

export const symbolRoutes: Routes = async (app, { db, engines }) => {
  app.get(
    '/accounts/:id/symbols',
    {
      schema: {
        tags,
        summary: "Search the broker's symbols",
        params: idParams,
        querystring: searchQuery,
        response: { 200: pageOf(symbolSpecSchema) },
      },
    },
    async ({ user, params, query }) => {
      const account = await ownedAccount(db, user.id, params.id);
      return searchPage(await engines.call(account, (engine, ref) => engine.symbols.query(ref)), query);
    },
  );

  app.get(
    '/accounts/:id/symbols/:symbol',
    {
      schema: {
        tags,
        summary: 'Read a symbol, with its price and what a move is worth',
        params: idParams.extend({ symbol: textInput(40) }),
        response: { 200: symbolDetailSchema },
      },
    },
    async ({ user, params: { id, symbol } }) =>
      engines.call(await ownedAccount(db, user.id, id), (engine, ref) =>
        engine.symbol.query({ ...ref, symbol }),
      ),
  );
};
