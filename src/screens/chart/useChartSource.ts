import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { timeframeNamed } from '../../../domain/candles';
import type { SymbolSpec } from '../../../domain/market';
import { useAccount, useAccountSummaries, useServices } from '../../hooks/data';
import type { TabParams } from '../../navigation/routes';
import { ApiError } from '../../services/apiError';
import { isUnknownSymbol } from '../../services/chartService';
import { useChartSettings } from './chartSettings';

/** A symbol, and the account whose broker quotes it. */
export interface ChartSource {
  accountId: string;
  symbol: SymbolSpec;
}

const FIRST_SYMBOL = 'EURUSD';

/** What to chart: the route's wishes, then what was charted last, then the account's open position. */
export function useChartSource(params: TabParams['Chart']) {
  const { symbols } = useServices();
  const accounts = useAccountSummaries();
  const [remembered] = useState(useChartSettings.getState);

  const asked = accounts.find(({ id }) => id === params?.accountId);
  const candidates = (asked ? [asked] : accounts)
    .filter(({ status }) => status === 'connected')
    .map(({ id }) => id)
    .sort((a, b) => Number(b === remembered.accountId) - Number(a === remembered.accountId));
  const held = useAccount(candidates[0], ({ positions }) => positions[0]?.symbol);
  const last = useChartSettings();
  const symbolName = params?.symbol?.trim() || (last.symbol ?? held ?? FIRST_SYMBOL);
  const timeframe = timeframeNamed(params?.tf ?? '') ?? last.timeframe;

  const {
    data: source,
    error,
    refetch,
  } = useQuery({
    queryKey: ['chartSource', symbolName, candidates],
    enabled: candidates.length > 0,
    queryFn: async ({ signal }): Promise<ChartSource> => {
      let failure: unknown;
      for (const accountId of candidates) {
        try {
          return { accountId, symbol: await symbols.detail(accountId, symbolName, signal) };
        } catch (refusal) {
          if (!failure || isUnknownSymbol(failure)) failure = refusal;
          if (refusal instanceof ApiError && refusal.status === 0) break;
        }
      }
      throw failure;
    },
  });

  useEffect(() => {
    if (source) useChartSettings.setState({ accountId: source.accountId, symbol: symbolName, timeframe });
  }, [source, symbolName, timeframe]);

  const shownId = source?.accountId ?? asked?.id ?? candidates[0];
  const account = accounts.find(({ id }) => id === shownId) ?? accounts[0];
  return { accounts, account, symbolName, timeframe, source, error, retry: () => void refetch() };
}
