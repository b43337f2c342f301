import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '../../theme';
import { useFormat } from '../../utils/format';
import { Row, Text } from '../ui';
import type { Chart } from './model/chart';
import { clamp } from './model/geometry';
import { slotUnder } from './model/projection';
import { barIn, lastSlotOf } from './model/series';
import { useSlotTime } from './useSlotTime';

const PRICES = ['open', 'high', 'low', 'close'] as const;

interface ReadoutProps {
  chart: Chart;
  digits: number;
  /** Whose prices and positions these are. */
  account: string | undefined;
  /** Whether it has the room for one row. */
  wide: boolean;
}

/** The candle under the crosshair, or else the newest. */
export const Readout = memo(function Readout({ chart, digits, account, wide }: ReadoutProps) {
  const { t } = useTranslation('chart');
  const format = useFormat();
  const timeOf = useSlotTime();
  const x = useStore(chart.controls.store, ({ crosshair }) => crosshair?.x);
  const series = useStore(chart.camera.store, ({ view }) => view.series);
  const slot = useStore(chart.camera.store, ({ view }) =>
    clamp(x === undefined ? Infinity : slotUnder(view, x), view.series.firstSlot, lastSlotOf(view.series)),
  );
  const bar = barIn(series, slot);
  if (!bar) return null;

  const before = barIn(series, slot - 1)?.close ?? bar.open;
  const variant = wide ? 'caption' : 'detail';
  const accountName = (
    <Text variant={variant} align="right" numberOfLines={1} style={styles.account}>
      {account}
    </Text>
  );
  return (
    <View
      testID="readout"
      aria-live={x === undefined ? 'off' : 'polite'}
      style={[styles.readout, wide && styles.wide]}
    >
      <Row>
        <Text variant={variant} numeric>
          {timeOf(series, slot)}
        </Text>
        <Text variant={variant} weight="bold" tone={bar.close < before ? 'loss' : 'gain'} numeric>
          {format.signedPercent(before ? (bar.close / before - 1) * 100 : null, 2)}
        </Text>
        {!wide && accountName}
      </Row>
      <Row justify="space-between" gap={wide ? 'md' : 'xxs'} wrap>
        {PRICES.map((price) => (
          <Text key={price} variant={variant} numeric>
            {t(`readout.${price}`)}{' '}
            <Text variant={variant} weight="bold" tone={bar.close < bar.open ? 'loss' : 'gain'} numeric>
              {format.price(bar[price], digits)}
            </Text>
          </Text>
        ))}
      </Row>
      {wide && accountName}
    </View>
  );
});

const styles = StyleSheet.create({
  account: { flex: 1 },
  readout: { rowGap: space.xxs, paddingVertical: space.sm, paddingHorizontal: space.md },
  wide: {
    flexDirection: 'row',
    columnGap: space.xl,
    paddingVertical: 10,
    paddingHorizontal: space.lg,
  },
});
