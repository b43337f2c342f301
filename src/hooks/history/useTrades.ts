import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { Page } from '../../../domain/envelopes';
import type { Trade } from '../../../domain/trade';
import type { TradeFilter } from '../../../domain/tradeFilter';
import { createTradeService } from '../../services/tradeService';
import { usePagedQuery, useServices, useSocketMessage } from '../data';

const LISTS = ['trades', 'list'];

export const useTradeService = () => createTradeService(useServices().http);

/** Answers `queryKey`, and has its query read again when the account's trades change; with none, any account's. */
function useFollowedKey(accountId: string | undefined, queryKey: QueryKey): QueryKey {
  const queryClient = useQueryClient();
  const readAgain = () => void queryClient.invalidateQueries({ queryKey, exact: true });
  useSocketMessage('trades_changed', (message) => {
    if (message.accountId === (accountId ?? message.accountId)) readAgain();
  });
  useSocketMessage('accounts_changed', readAgain);
  return queryKey;
}

export function useTradeList(filter: TradeFilter) {
  const service = useTradeService();
  return usePagedQuery({
    queryKey: useFollowedKey(filter.accountId, [...LISTS, filter]),
    readPage: (cursor, signal) => service.list(filter, cursor, signal),
    keepOffline: true,
  });
}

export function useTradeTotals(filter: TradeFilter, { keepOffline }: { keepOffline: boolean }) {
  const service = useTradeService();
  return usePagedQuery({
    queryKey: useFollowedKey(filter.accountId, ['trades', 'totals', filter]),
    readPage: (_cursor, signal) => service.totals(filter, signal),
    keepOffline,
  });
}

export function useTradedSymbols(accountId: string | undefined) {
  const service = useTradeService();
  return usePagedQuery({
    queryKey: ['trades', 'symbols', accountId],
    readPage: (_cursor, signal) => service.symbols(accountId, signal),
  });
}

const listedTrades = (queryClient: QueryClient): Trade[] =>
  queryClient
    .getQueriesData<InfiniteData<Page<Trade>>>({ queryKey: LISTS })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []);

/** A trade that a list has shown opens at once, offline too. */
export function useTrade(accountId: string, tradeId: string) {
  const service = useTradeService();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: useFollowedKey(accountId, ['trades', 'one', accountId, tradeId]),
    queryFn: ({ signal }) => service.read(accountId, tradeId, signal),
    initialData: () =>
      listedTrades(queryClient).find((trade) => trade.accountId === accountId && trade.id === tradeId),
  });
}
