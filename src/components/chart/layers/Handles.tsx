import Svg, { Circle } from 'react-native-svg';
import { useLook } from '../../../theme';
import type { Projection } from '../model/projection';
import { handlesOf, type Shape } from '../model/shapes';
import { Placed } from './Placed';

const SIZE = 16;
const MIDDLE = SIZE / 2;

export function Handles({ sheet, shape }: { sheet: Projection; shape: Shape }) {
  const { colors, tones } = useLook();
  const onSheet = handlesOf(shape, sheet).filter(
    ({ x, y }) => x >= 0 && x <= sheet.width && y >= 0 && y <= sheet.height,
  );
  return onSheet.map(({ x, y }, index) => (
    <Placed key={index} left={x - MIDDLE} top={y - MIDDLE} width={SIZE}>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Circle
          testID="handle"
          cx={MIDDLE}
          cy={MIDDLE}
          r={6}
          fill={colors.card}
          stroke={tones.accent.solid}
          strokeWidth={2}
        />
      </Svg>
    </Placed>
  ));
}
