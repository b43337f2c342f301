import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Trade } from '../../../domain/trade';
import { useErrorText } from '../../i18n';
import { useLook } from '../../theme';
import { useFormat } from '../../utils/format';
import { LoadingView, Notice, Row, Stack, Text } from '../ui';
import { CandleLayer } from './layers/CandleLayer';
import { TIME_AXIS_HEIGHT } from './layers/labels';
import { StillPriceAxis } from './layers/PriceAxis';
import { TimeLabels } from './layers/TimeLabels';
import { TradeLayer } from './layers/TradeLayer';
import { widthOfLabel } from './model/rowTops';
import type { Series } from './model/series';
import { excursionsOf, projectTrade, tradeGridOf } from './model/tradeFrame';
import { entryPath, exitPath, outcomeOf, tradeMarkOf } from './model/tradeMarks';
import { useTradeCandles } from './useTradeCandles';

const HEIGHT = 250;
const EXCURSION_TONES = { mfe: 'gain', mae: 'loss' } as const;
const EXCURSION_DASHES = '6 4';
const KEY_SIZE = 16;
const KEY_MIDDLE = { x: KEY_SIZE / 2, y: KEY_SIZE / 2 };

/** A still chart of one closed trade: its candles, entry, exits, and best and worst prices. */
export function TradeChart({ trade }: { trade: Trade }) {
  const { t } = useTranslation(['chart', 'common']);
  const errorText = useErrorText();
  const { data: series, error, refetch } = useTradeCandles(trade);
  const [width, setWidth] = useState(0);

  if (series === null) return <Notice tone="neutral" message={t('trade.noCandles')} />;
  if (!series && error) {
    return (
      <Notice
        tone="neutral"
        message={errorText(error)}
        action={{ label: t('common:retry'), onPress: refetch }}
      />
    );
  }
  return (
    <Stack gap="sm">
      <View
        style={styles.frame}
        onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
      >
        {series ? (
          width > 0 && <Plot trade={trade} series={series} width={width} />
        ) : (
          <LoadingView label={t('loading')} />
        )}
      </View>
      <Legend trade={trade} />
    </Stack>
  );
}

function Plot({ trade, series, width }: { trade: Trade; series: Series; width: number }) {
  const { t } = useTranslation('chart');
  const { tones } = useLook();
  const { digits, symbol } = trade;
  const axisWidth = widthOfLabel(useFormat().price(trade.filledClose, digits));
  const view = projectTrade(series, trade, { width: width - axisWidth, height: HEIGHT - TIME_AXIS_HEIGHT });
  const grid = tradeGridOf(view, trade);
  const extremes = excursionsOf(trade).map(({ kind, price }) => ({
    key: kind,
    price,
    tone: EXCURSION_TONES[kind],
  }));

  return (
    <View accessible role="img" aria-label={t('trade.label', { symbol, timeframe: series.timeframe })}>
      <Svg width={view.width} height={view.height}>
        <CandleLayer sheet={view} grid={grid} />
        {extremes.map(({ key, price, tone }) => (
          <Path
            key={key}
            d={`M0 ${Math.round(view.y(price)) + 0.5}H${view.width}`}
            stroke={tones[tone].solid}
            strokeDasharray={EXCURSION_DASHES}
          />
        ))}
        <TradeLayer sheet={view} marks={[tradeMarkOf(trade)]} />
      </Svg>
      <View style={styles.times}>
        <TimeLabels sheet={view} ticks={grid.times} />
      </View>
      <View style={[styles.prices, { width: axisWidth }]}>
        <StillPriceAxis view={view} ticks={grid.prices} tags={extremes} digits={digits} />
      </View>
    </View>
  );
}

function Legend({ trade }: { trade: Trade }) {
  const { t } = useTranslation('chart');
  const { colors, tones } = useLook();
  return (
    <Row wrap gap="md">
      {trade.filledOpen !== null && (
        <Key label={t('trade.entry')}>
          <Path d={entryPath(KEY_MIDDLE, trade.side)} fill={colors.text} />
        </Key>
      )}
      <Key label={t('trade.exit')}>
        <Path
          d={exitPath(KEY_MIDDLE)}
          fill={tones[outcomeOf(trade)].solid}
          stroke={colors.text}
          strokeWidth={1.5}
        />
      </Key>
      {excursionsOf(trade).map(({ kind }) => (
        <Key key={kind} label={t(`trade.${kind}`)}>
          <Path
            d={`M0 ${KEY_MIDDLE.y}H${KEY_SIZE}`}
            stroke={tones[EXCURSION_TONES[kind]].solid}
            strokeWidth={2}
            strokeDasharray={EXCURSION_DASHES}
          />
        </Key>
      ))}
    </Row>
  );
}

function Key({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap="xs">
      <Svg aria-hidden width={KEY_SIZE} height={KEY_SIZE}>
        {children}
      </Svg>
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, overflow: 'hidden' },
  times: { height: TIME_AXIS_HEIGHT },
  prices: { position: 'absolute', top: 0, right: 0, bottom: TIME_AXIS_HEIGHT },
});
