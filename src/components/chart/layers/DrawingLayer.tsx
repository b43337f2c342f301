import { Path } from 'react-native-svg';
import { useLook } from '../../../theme';
import { drawingPathsOf } from '../model/drawingPaths';
import type { Projection } from '../model/projection';
import type { Shape } from '../model/shapes';

export function DrawingLayer({ sheet, shapes }: { sheet: Projection; shapes: Shape[] }) {
  const { colors, tones } = useLook();
  if (shapes.length === 0) return null;
  const { lines, fibLevels, fibSpines, fibBands } = drawingPathsOf(shapes, sheet);
  const ink = tones.accent.solid;
  return (
    <>
      <Path d={fibBands} fill={ink} fillOpacity={0.09} />
      <Path d={fibLevels} fill="none" stroke={ink} strokeOpacity={0.7} />
      <Path d={fibSpines} fill="none" stroke={colors.textFaint} strokeDasharray="4 4" />
      <Path testID="drawn-lines" d={lines} fill="none" stroke={ink} strokeWidth={2} strokeLinecap="round" />
    </>
  );
}
