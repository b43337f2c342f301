import type { Page } from '../../domain/envelopes';
import type { SymbolDetail, SymbolSpec } from '../../domain/market';
import type { Http } from './http';

export function createSymbolService(http: Http) {
  return {
    search: (accountId: string, q: string, signal?: AbortSignal) =>
      http.get<Page<SymbolSpec>>(`/accounts/${accountId}/symbols`, { q, limit: 200 }, { signal }),

    detail: (accountId: string, symbol: string, signal?: AbortSignal) =>
      http.get<SymbolDetail>(`/accounts/${accountId}/symbols/${encodeURIComponent(symbol)}`, {}, { signal }),
  };
}
