import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { CandleChart } from '../../components/chart/CandleChart';
import { widthOfLabel } from '../../components/chart/layers/labels';
import { createChart } from '../../components/chart/model/chart';
import { needsOlderBars } from '../../components/chart/model/lookBack';
import type { Series } from '../../components/chart/model/series';
import type { Sketch } from '../../components/chart/model/sketch';
import { Readout } from '../../components/chart/Readout';
import { useAccount } from '../../hooks/data';
import { useFormat } from '../../utils/format';
import { FloatingControls } from './FloatingControls';
import { useOlderCandles } from './useCandles';
import type { ChartSource } from './useChartSource';
import { usePriceLines } from './usePriceLines';
import { useTradeMarks } from './useTradeMarks';

interface LiveChartProps {
  source: ChartSource;
  series: Series;
  sketch: Sketch;
}

/** Joins one series to the account's trades and positions. */
export function LiveChart({ source, series, sketch }: LiveChartProps) {
  const { t } = useTranslation('chart');
  const { name, digits } = source.symbol;
  const [chart] = useState(() => createChart(series, sketch));
  useLayoutEffect(() => chart.camera.show(series), [chart, series]);
  useEffect(() => chart.camera.stop, [chart]);

  const shapes = useStore(sketch.store, (state) => state.shapes);
  const wantsOlder = useStore(chart.camera.store, ({ view }) => needsOlderBars(view, shapes));
  const { olderFailed } = useOlderCandles(source, series, wantsOlder);
  useTradeMarks(chart, source);
  const lines = usePriceLines(source, series);
  const account = useAccount(source.accountId, ({ label, protection }) => ({ label, protection }));
  const axisWidth = widthOfLabel(useFormat().price(series.bars.at(-1)?.high, digits));
  const label = t('plotLabel', { symbol: name, timeframe: series.timeframe });

  return (
    <>
      <CandleChart
        chart={chart}
        digits={digits}
        lines={lines}
        axisWidth={axisWidth}
        label={Platform.OS === 'web' ? `${label}. ${t('plotKeys')}` : label}
      >
        <FloatingControls
          chart={chart}
          feedLost={account?.protection === 'blind'}
          olderFailed={olderFailed}
        />
      </CandleChart>
      <Readout chart={chart} digits={digits} account={account?.label} />
    </>
  );
}
