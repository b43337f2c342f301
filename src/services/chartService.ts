import type { Drawing, DrawingsSave, DrawingsSaved } from '../../domain/drawing';
import type { Page } from '../../domain/envelopes';
import type { Candle, Timeframe } from '../../domain/market';
import { ApiError } from './apiError';
import type { Http } from './http';

type CandleQuery = {
  accountId: string;
  symbol: string;
  tf: Timeframe;
  limit: number;
  cursor?: string | null;
};

/** A name that no symbol could have is refused before the broker is asked. */
export const isUnknownSymbol = (error: unknown): boolean =>
  error instanceof ApiError && (error.status === 422 || error.status === 404);

export function createChartService(http: Http) {
  return {
    candles: (query: CandleQuery, signal?: AbortSignal) =>
      http.get<Page<Candle>>('/candles', query, { signal }),
    drawings: async (symbol: string) => (await http.get<Page<Drawing>>('/drawings', { symbol })).items,
    saveDrawings: (save: DrawingsSave) => http.put<DrawingsSaved>('/drawings', save),
  };
}

export type ChartService = ReturnType<typeof createChartService>;
