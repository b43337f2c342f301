import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { space, useLook, withAlpha } from '../../../theme';
import { useFormat } from '../../../utils/format';
import type { Chart } from '../model/chart';
import { FIB_LABEL, fibLabelsOf } from '../model/drawingPaths';
import type { Size } from '../model/geometry';
import type { Projection } from '../model/projection';
import type { Shape } from '../model/shapes';
import { Label } from './labels';
import { Placed } from './Placed';

const LevelLabel = memo(function LevelLabel({
  ratio,
  price,
  digits,
}: Record<'ratio' | 'price' | 'digits', number>) {
  const { colors, tones } = useLook();
  const format = useFormat();
  return (
    <Label color={tones.accent.text} style={[styles.label, { backgroundColor: withAlpha(colors.card, 0.8) }]}>
      {`${format.number(ratio, 3)} (${format.price(price, digits)})`}
    </Label>
  );
});

interface FibLabelsProps {
  chart: Chart;
  sheet: Projection;
  shapes: Shape[];
  digits: number;
  plot: Size;
}

export function FibLabels({ chart, sheet, shapes, digits, plot }: FibLabelsProps) {
  const { lines } = useStore(chart.priceLines);
  return fibLabelsOf(shapes, sheet, plot, lines).map(({ key, left, top, ratio, price }) => (
    <Placed key={key} left={left} top={top} width={FIB_LABEL.width}>
      <LevelLabel ratio={ratio} price={price} digits={digits} />
    </Placed>
  ));
}

const styles = StyleSheet.create({
  label: { alignSelf: 'flex-end', lineHeight: FIB_LABEL.height, paddingHorizontal: space.xxs },
});
