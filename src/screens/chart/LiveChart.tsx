import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { CandleChart } from '../../components/chart/CandleChart';
import { widthOfLabel } from '../../components/chart/layers/labels';
import { createChart } from '../../components/chart/model/chart';
import type { Series } from '../../components/chart/model/series';
import type { Sketch } from '../../components/chart/model/sketch';
import { Readout } from '../../components/chart/Readout';
import { useAccount } from '../../hooks/data';
import { useFormat } from '../../utils/format';
import { FloatingControls } from './FloatingControls';
import { PriceLineFeed } from './PriceLineFeed';
import { useCandlesInView } from './useCandles';
import type { ChartSource } from './useChartSource';
import { useTradeMarks } from './useTradeMarks';

interface LiveChartProps {
  source: ChartSource;
  firstSeries: Series;
  sketch: Sketch;
}

/** Joins one series to the account's trades and positions. */
export function LiveChart({ source, firstSeries, sketch }: LiveChartProps) {
  const { t } = useTranslation('chart');
  const { name, digits } = source.symbol;
  const { timeframe } = firstSeries;
  const [chart] = useState(() => createChart(firstSeries, sketch));
  useEffect(() => chart.camera.stop, [chart]);

  const { olderFailed } = useCandlesInView(chart, source, timeframe);
  useTradeMarks(chart, source);
  const account = useAccount(source.accountId, ({ label, protection }) => ({ label, protection }));
  const axisWidth = widthOfLabel(useFormat().price(firstSeries.bars.at(-1)?.high, digits));
  const label = t('plotLabel', { symbol: name, timeframe });

  return (
    <>
      <PriceLineFeed chart={chart} source={source} />
      <CandleChart
        chart={chart}
        digits={digits}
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
