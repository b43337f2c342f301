import { useQuery } from '@tanstack/react-query';
import type { Trade } from '../../../domain/trade';
import { useServices } from '../../hooks/data';
import { createChartService, isUnknownSymbol } from '../../services/chartService';
import { seriesOf } from './model/series';
import { candlesAround, reachesTrade } from './model/tradeFrame';

/** The candles of a trade's life and a few on each side; null if the broker no longer has them. */
export function useTradeCandles(trade: Trade) {
  const { http } = useServices();
  const query = { accountId: trade.accountId, symbol: trade.symbol, ...candlesAround(trade) };
  return useQuery({
    queryKey: ['tradeCandles', query],
    queryFn: async ({ signal }) => {
      try {
        const series = seriesOf(query.tf, await createChartService(http).candles(query, signal));
        return reachesTrade(series, trade) ? series : null;
      } catch (error) {
        if (isUnknownSymbol(error)) return null;
        throw error;
      }
    },
  });
}
