import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Candle, Timeframe } from '../../../domain/market';
import {
  seriesOf,
  withLatest,
  withMinutes,
  withOlder,
  type Series,
} from '../../components/chart/model/series';
import { useQuotes, useServices } from '../../hooks/data';
import { createChartService } from '../../services/chartService';
import type { ChartSource } from './useChartSource';

const PAGE = 1_000;
const CATCH_UP_PAGE = 100;
/** Each quote restarts this wait, so the broker is asked only while none arrive. */
const QUIET_MS = 30_000;
const RETRY_OLDER_MS = 5_000;

const subjectOf = ({ accountId, symbol }: ChartSource, tf: Timeframe) => ({
  accountId,
  symbol: symbol.name,
  tf,
});

/** A symbol's candles. While `watching`, the last one follows the broker's ticks. */
export function useCandles(source: ChartSource, timeframe: Timeframe, watching: boolean) {
  const service = createChartService(useServices().http);
  const cache = useQueryClient();
  const subject = subjectOf(source, timeframe);
  const queryKey = ['candles', subject];
  const cached = () => cache.getQueryData<Series>(queryKey);
  /** Quotes that overtake a read are applied again on top of its answer. */
  const overtaking = useRef<Candle[]>([]);
  const hasQuoted = useRef(false);

  const {
    data: series,
    error,
    refetch,
  } = useQuery({
    queryKey,
    enabled: watching,
    refetchInterval: QUIET_MS,
    structuralSharing: false,
    queryFn: async ({ signal }) => {
      overtaking.current = [];
      const read = (limit: number) => service.candles({ ...subject, limit }, signal);
      const latest = cached()?.bars.length ? await read(CATCH_UP_PAGE) : undefined;
      const held = cached();
      const caughtUp = held && latest && withLatest(held, latest);
      return withMinutes(caughtUp ?? seriesOf(timeframe, await read(PAGE)), overtaking.current);
    },
  });

  useQuotes(watching ? subject.accountId : undefined, subject.symbol, ({ minutes }) => {
    const before = cached();
    const after = cache.setQueryData<Series>(queryKey, before && withMinutes(before, minutes));
    if (cache.isFetching({ queryKey })) return void overtaking.current.push(...minutes);
    // The broker has the last word on each finished bar, and on the ticks from before the first quote.
    if (!hasQuoted.current || !after?.bars.length || after.bars.length !== before?.bars.length)
      void refetch();
    hasQuoted.current = true;
  });

  return { series, error, retry: () => void refetch() };
}

/** Puts older candles in front of the series for as long as they are `wanted`. */
export function useOlderCandles(
  source: ChartSource,
  { timeframe, olderCursor: cursor }: Series,
  wanted: boolean,
) {
  const service = createChartService(useServices().http);
  const cache = useQueryClient();
  const subject = subjectOf(source, timeframe);
  const { isError } = useQuery({
    queryKey: ['olderCandles', subject, cursor],
    enabled: wanted && cursor !== null,
    refetchInterval: RETRY_OLDER_MS,
    gcTime: 0,
    queryFn: async ({ signal }) => {
      const page = await service.candles({ ...subject, cursor, limit: PAGE }, signal);
      cache.setQueryData<Series>(['candles', subject], (held) =>
        held?.olderCursor === cursor ? withOlder(held, page) : held,
      );
      return null;
    },
  });
  return { olderFailed: isError };
}
