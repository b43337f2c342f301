import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CandleChart } from '../../components/chart/CandleChart';
import { createChart } from '../../components/chart/model/chart';
import { widthOfLabel } from '../../components/chart/model/rowTops';
import type { Series } from '../../components/chart/model/series';
import type { Sketch } from '../../components/chart/model/sketch';
import { Readout } from '../../components/chart/Readout';
import { useAccount } from '../../hooks/data';
import { layout, useLook } from '../../theme';
import { useFormat } from '../../utils/format';
import { ChartToolbar } from './ChartToolbar';
import { FloatingControls } from './FloatingControls';
import { PriceLineFeed } from './PriceLineFeed';
import { useCandlesInView } from './useCandles';
import type { ChartSource } from './useChartSource';
import { useLandscape } from './useLandscape';
import { useTradeMarks } from './useTradeMarks';

interface LiveChartProps {
  source: ChartSource;
  firstSeries: Series;
  sketch: Sketch;
  canUndo: boolean;
}

/** Joins one series to the account's trades and positions. */
export function LiveChart({ source, firstSeries, sketch, canUndo }: LiveChartProps) {
  const { t } = useTranslation('chart');
  const { colors } = useLook();
  const landscape = useLandscape();
  const wide = useWindowDimensions().width >= layout.column && !landscape;
  const { name, digits } = source.symbol;
  const { timeframe } = firstSeries;
  const [chart] = useState(() => createChart(firstSeries, sketch));
  useEffect(() => chart.camera.stop, [chart]);

  const { olderFailed } = useCandlesInView(chart, source, timeframe);
  useTradeMarks(chart, source);
  const account = useAccount(source.accountId, ({ label, protection }) => ({ label, protection }));
  const axisWidth = widthOfLabel(useFormat().price(firstSeries.bars.at(-1)?.high, digits));
  const label = t('plotLabel', { symbol: name, timeframe });
  const readout = <Readout chart={chart} digits={digits} account={account?.label} wide={wide} />;
  const ruled = { borderColor: colors.line };

  return (
    <>
      <PriceLineFeed chart={chart} source={source} />
      <View style={[styles.above, ruled]}>
        <ChartToolbar sketch={sketch} canUndo={canUndo} />
        {landscape && <View style={[styles.beside, ruled]}>{readout}</View>}
      </View>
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
      {!landscape && <View style={[styles.below, ruled]}>{readout}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  above: { flexDirection: 'row', borderBottomWidth: 1 },
  beside: { width: 340, flexShrink: 1, borderLeftWidth: 1 },
  below: { borderTopWidth: 1 },
});
