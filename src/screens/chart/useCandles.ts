import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import type { Candle, Timeframe } from '../../../domain/market';
import type { Chart } from '../../components/chart/model/chart';
import { needsOlderBars } from '../../components/chart/model/lookBack';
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
/** A lost feed is retried after this long, and the ticks of an outage never come as quotes. */
const SHORTEST_OUTAGE_MS = 5_000;
const RETRY_OLDER_MS = 5_000;

const subjectOf = ({ accountId, symbol }: ChartSource, tf: Timeframe) => ({
  accountId,
  symbol: symbol.name,
  tf,
});

const keyOf = (source: ChartSource, tf: Timeframe) => ['candles', subjectOf(source, tf)];

/**
 * Keeps a symbol's candles in the query cache, where the last one follows the broker's ticks while `watching`.
 * A tick renders nothing here: `useCandlesInView` takes it straight to the camera.
 */
export function useCandles(source: ChartSource, timeframe: Timeframe, watching: boolean) {
  const service = createChartService(useServices().http);
  const cache = useQueryClient();
  const subject = subjectOf(source, timeframe);
  const queryKey = keyOf(source, timeframe);
  const cached = () => cache.getQueryData<Series>(queryKey);
  /** Quotes that overtake a read are applied again on top of its answer. */
  const overtaking = useRef<Candle[]>([]);
  const lastQuoteAt = useRef(0);

  const {
    data: isEmpty,
    error,
    refetch,
  } = useQuery({
    queryKey,
    enabled: watching,
    refetchInterval: QUIET_MS,
    structuralSharing: false,
    select: ({ bars }: Series) => bars.length === 0,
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
    const mayHaveMissedTicks = Date.now() - lastQuoteAt.current > SHORTEST_OUTAGE_MS;
    const opensBar = !after?.bars.length || after.bars.length !== before?.bars.length;
    lastQuoteAt.current = Date.now();
    if (mayHaveMissedTicks || opensBar) void refetch();
  });

  return { firstSeries: isEmpty === undefined ? undefined : cached(), error, retry: () => void refetch() };
}

/** Shows each change of the cached candles, and reads older ones as the view or a drawing comes to need them. */
export function useCandlesInView({ camera, sketch }: Chart, source: ChartSource, timeframe: Timeframe) {
  const service = createChartService(useServices().http);
  const cache = useQueryClient();
  useEffect(() => {
    const show = () => {
      const series = cache.getQueryData<Series>(keyOf(source, timeframe));
      if (series) camera.show(series);
    };
    show();
    return cache.getQueryCache().subscribe(({ type }) => type === 'updated' && show());
  }, [cache, camera, source, timeframe]);

  const shapes = useStore(sketch.store, (state) => state.shapes);
  const cursor = useStore(camera.store, ({ view }) =>
    needsOlderBars(view, shapes) ? view.series.olderCursor : null,
  );
  const subject = subjectOf(source, timeframe);
  const { isError } = useQuery({
    queryKey: ['olderCandles', subject, cursor],
    enabled: cursor !== null,
    refetchInterval: RETRY_OLDER_MS,
    gcTime: 0,
    queryFn: async ({ signal }) => {
      const page = await service.candles({ ...subject, cursor, limit: PAGE }, signal);
      cache.setQueryData<Series>(keyOf(source, timeframe), (held) =>
        held?.olderCursor === cursor ? withOlder(held, page) : held,
      );
      return null;
    },
  });
  return { olderFailed: isError };
}
