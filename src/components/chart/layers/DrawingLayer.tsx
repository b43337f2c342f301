import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { useFormat } from '../../../utils/format';
import { drawingPathsOf, fibLabelsOf, type FibLabel } from '../model/drawingPaths';
import type { Projection } from '../model/projection';
import { handlesOf, type Shape } from '../model/shapes';
import { Label, LABEL_HEIGHT } from './marks';

interface LayerProps {
  sheet: Projection;
  shapes: Shape[];
}

export function DrawingLayer({ sheet, shapes, held }: LayerProps & { held: Shape | undefined }) {
  const { colors, tones } = useTheme();
  if (shapes.length === 0) return null;
  const { lines, fibLevels, fibSpines, fibBands } = drawingPathsOf(shapes, sheet);
  const ink = tones.accent.solid;
  return (
    <>
      <Path d={fibBands} fill={ink} fillOpacity={0.09} />
      <Path d={fibLevels} fill="none" stroke={ink} strokeOpacity={0.7} />
      <Path d={fibSpines} fill="none" stroke={colors.textFaint} strokeDasharray="4 4" />
      <Path testID="drawn-lines" d={lines} fill="none" stroke={ink} strokeWidth={2} strokeLinecap="round" />
      {held &&
        handlesOf(held, sheet).map(({ x, y }, index) => (
          <Circle
            key={index}
            testID="handle"
            cx={x}
            cy={y}
            r={6}
            fill={colors.card}
            stroke={ink}
            strokeWidth={2}
          />
        ))}
    </>
  );
}

const LevelText = memo(function LevelText({
  ratio,
  price,
  digits,
}: Pick<FibLabel, 'ratio' | 'price'> & { digits: number }) {
  const format = useFormat();
  return `${format.number(ratio, 3)} (${format.price(price, digits)})`;
});

export function FibLabels({
  sheet,
  shapes,
  digits,
  plotWidth,
}: LayerProps & { digits: number; plotWidth: number }) {
  const { tones } = useTheme();
  return fibLabelsOf(shapes, sheet, plotWidth).map(({ key, x, y, ratio, price }) => (
    <Label key={key} color={tones.accent.text} style={[styles.level, { left: x, top: y - LABEL_HEIGHT + 1 }]}>
      <LevelText ratio={ratio} price={price} digits={digits} />
    </Label>
  ));
}

const styles = StyleSheet.create({ level: { position: 'absolute' } });
