import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import type { Chart } from '../../components/chart/model/chart';
import { timeOfSlot } from '../../components/chart/model/series';
import { tradeMarkOf } from '../../components/chart/model/tradeMarks';
import { usePagedQuery, useServices, useSocketMessage } from '../../hooks/data';
import { createTradeService } from '../../services/tradeService';
import { useChartSettings } from './chartSettings';
import type { ChartSource } from './useChartSource';

const MOST_TRADES = 2_000;

/** Puts the symbol's closed trades on the chart, reading as far back as the view has gone. */
export function useTradeMarks({ camera, controls }: Chart, { accountId, symbol }: ChartSource): void {
  const { http } = useServices();
  const shown = useChartSettings(({ showTrades }) => showTrades);
  const filter = { accountId, symbol: symbol.name };
  const { items, error, loadMore, refetch } = usePagedQuery({
    queryKey: ['chartTrades', filter],
    readPage: (cursor, signal) => createTradeService(http).list(filter, cursor, signal),
  });
  useSocketMessage('trades_changed', (message) => message.accountId === accountId && refetch());

  const oldest = items && items.length < MOST_TRADES ? items.at(-1) : undefined;
  const seesOlder = useStore(
    camera.store,
    ({ sheet }) =>
      oldest !== undefined && timeOfSlot(sheet.series, sheet.fromSlot) < Date.parse(oldest.closeTime),
  );
  useEffect(() => {
    if (shown && seesOlder && !error) loadMore();
  });

  useLayoutEffect(() => {
    controls.showMarks(shown && items ? items.map(tradeMarkOf) : []);
  }, [controls, shown, items]);
}
