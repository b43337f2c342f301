import type { SymbolDetail } from '../../../../domain/market';
import { ApiError } from '../../../../src/services/apiError';
import { FAKE_SYMBOLS } from '../fixtures';
import type { Routes } from '../routing';

export function symbolNamed(name: string): SymbolDetail {
  const found = FAKE_SYMBOLS.find((symbol) => symbol.name === name.toUpperCase());
  if (!found) throw new ApiError(422, 'unknown_symbol', { symbol: 'unknown_symbol' });
  return found;
}

export const symbolRoutes = (): Routes => ({
  'GET /accounts/:id/symbols': ({ query }) => ({
    items: FAKE_SYMBOLS.filter(({ name }) => name.includes(String(query.q ?? '').toUpperCase())),
    nextCursor: null,
  }),
  'GET /accounts/:id/symbols/:symbol': (_call, _id, symbol) => symbolNamed(symbol),
});
