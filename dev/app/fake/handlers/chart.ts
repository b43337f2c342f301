import { candleQuerySchema, TIMEFRAME_MS } from '../../../../domain/candles';
import {
  drawingsQuerySchema,
  drawingsSaveSchema,
  MAX_DRAWINGS_A_SYMBOL,
  mergeDrawings,
  type DrawingChange,
} from '../../../../domain/drawing';
import type { Candle, SymbolDetail } from '../../../../domain/market';
import { ApiError } from '../../../../src/services/apiError';
import { checked, type Routes } from '../routing';
import type { World } from '../world';
import { symbolNamed } from './symbols';

/** Waves around the symbol's bid, the same for a given bar on every read. */
function candleNumbered(bar: number, barMs: number, { bid, digits }: SymbolDetail): Candle {
  const wave = (at: number) => Math.sin(at / 41) * 3 + Math.sin(at / 7.3) + Math.sin(at * 1.9) * 0.4;
  const price = (level: number) => (Number(bid) * (1 + level / 2_000)).toFixed(digits);
  const [open, close] = [wave(bar), wave(bar + 1)];
  return {
    time: new Date(bar * barMs).toISOString(),
    open: price(open),
    high: price(Math.max(open, close) + Math.abs(Math.sin(bar * 5)) / 3),
    low: price(Math.min(open, close) - Math.abs(Math.cos(bar * 3)) / 3),
    close: price(close),
  };
}

export function chartRoutes({ account, socket, state }: World): Routes {
  const storedBySymbol = new Map<string, DrawingChange[]>();
  const listed = (symbol: string, stored = storedBySymbol.get(symbol) ?? []) =>
    stored.flatMap(({ deleted, ...drawing }) =>
      deleted ? [] : { ...drawing, symbol, userId: state.user.id },
    );

  return {
    'GET /candles': ({ query }) => {
      const { accountId, symbol, tf, cursor, limit } = checked(candleQuerySchema, query);
      if (account(accountId).status !== 'connected') throw new ApiError(409, 'not_connected');
      const end = Math.ceil((cursor ? Date.parse(cursor) : Date.now()) / TIMEFRAME_MS[tf]);
      const items = Array.from({ length: limit }, (_, index) =>
        candleNumbered(end - limit + index, TIMEFRAME_MS[tf], symbolNamed(symbol)),
      );
      return { items, nextCursor: items[0]?.time };
    },

    'GET /drawings': ({ query }) => ({
      items: listed(checked(drawingsQuerySchema, query).symbol),
      nextCursor: null,
    }),

    'PUT /drawings': ({ body }) => {
      const { symbol, drawings } = checked(drawingsSaveSchema, body);
      const before = storedBySymbol.get(symbol) ?? [];
      const { changed, outdated } = mergeDrawings(before, drawings);
      const after = [...before.filter(({ id }) => !changed.some((change) => change.id === id)), ...changed];
      const items = listed(symbol, after);
      if (items.length > MAX_DRAWINGS_A_SYMBOL) throw new ApiError(422, 'too_many_drawings');
      storedBySymbol.set(symbol, after);
      socket.emit({ type: 'drawings_changed', symbol });
      return { items, outdated };
    },
  };
}
