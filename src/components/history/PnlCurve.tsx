import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import type { TradeTotals } from '../../../domain/trade';
import { usePnlCurve } from '../../hooks/history/usePnlCurve';
import { space, toneOfAmount, useBreakpoint, useLook } from '../../theme';
import { useFormat } from '../../utils/format';
import { Row, Stack, Text } from '../ui';

const LABEL_HEIGHT = 15;

/** Cumulative P&L, green above zero and red below. A touch reads out the nearest point. */
export function PnlCurve({ totals: { curve, currency, netPnl } }: { totals: TradeTotals }) {
  const { t } = useTranslation('history');
  const { colors, tones } = useLook();
  const format = useFormat();
  const id = useId();
  const height = useBreakpoint().wide ? 150 : 104;
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState(-1);
  const { points, zeroY, line, fill, gridlines, indexNear } = usePnlCurve(curve, width, height);

  const [first, last, picked] = [points[0], points.at(-1), points[touched]];
  if (!first || !last) return null;
  const marked = picked ?? last;
  const zero = zeroY / height;
  const oneDay = format.dayOf(first.time) === format.dayOf(last.time);
  const labels = gridlines.map(({ amount, y }) => ({ text: format.number(amount), y }));
  const pick = ({ nativeEvent }: GestureResponderEvent) => setTouched(indexNear(nativeEvent.locationX));

  const splitAtZero = (name: string, farOpacity: number, nearOpacity: number) => (
    <LinearGradient id={`${id}${name}`} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={0} y2={height}>
      <Stop offset={0} stopColor={tones.gain.solid} stopOpacity={farOpacity} />
      <Stop offset={zero} stopColor={tones.gain.solid} stopOpacity={nearOpacity} />
      <Stop offset={zero} stopColor={tones.loss.solid} stopOpacity={nearOpacity} />
      <Stop offset={1} stopColor={tones.loss.solid} stopOpacity={farOpacity} />
    </LinearGradient>
  );

  return (
    <Stack gap="xs">
      <Row
        align="stretch"
        accessible
        role="img"
        aria-label={t('curve', {
          from: format.date(first.time),
          to: format.date(last.time),
          amount: format.signedMoney(netPnl, currency),
        })}
      >
        <View
          style={[styles.plot, { height }]}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={pick}
          onResponderMove={pick}
        >
          <Svg width={width} height={height} style={styles.drawing}>
            <Defs>
              {splitAtZero('line', 1, 1)}
              {splitAtZero('fill', 0.32, 0.02)}
            </Defs>
            {gridlines.map(({ amount, y }) => (
              <Line
                key={amount}
                x2={width}
                y1={y}
                y2={y}
                stroke={colors.lineFirm}
                strokeDasharray={amount === 0 ? undefined : '4 4'}
              />
            ))}
            <Path d={fill} fill={`url(#${id}fill)`} />
            <Path d={line} fill="none" stroke={`url(#${id}line)`} strokeWidth={2.5} strokeLinejoin="round" />
            {picked && <Line x1={picked.x} x2={picked.x} y2={height} stroke={colors.textFaint} />}
            <Circle
              cx={marked.x}
              cy={marked.y}
              r={4.5}
              fill={tones[toneOfAmount(marked.pnl)].solid}
              stroke={colors.raised}
              strokeWidth={2}
            />
          </Svg>
        </View>
        <View style={styles.axis}>
          {labels.map(({ text, y }) => (
            <View key={y} style={[styles.label, { top: y - LABEL_HEIGHT / 2 }]}>
              <Text variant="detail" numeric allowFontScaling={false} style={styles.labelText}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      </Row>
      <Row justify="space-between" aria-live="polite">
        <Text variant="detail">
          {picked || oneDay ? format.dateTime((picked ?? first).time) : format.date(first.time)}
        </Text>
        {picked ? (
          <Text variant="detail" weight="bold" tone={toneOfAmount(picked.pnl)} numeric>
            {format.signedMoney(picked.pnl, currency)}
          </Text>
        ) : (
          <Text variant="detail">{oneDay ? format.time(last.time) : format.date(last.time)}</Text>
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1 },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  axis: { alignItems: 'flex-end', minWidth: space.lg },
  // Without height the labels all start at the top, yet the widest still sizes the axis.
  label: { height: 0 },
  labelText: { height: LABEL_HEIGHT },
});
