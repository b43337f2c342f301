import { Circle, Path } from 'react-native-svg';
import { useLook } from '../../../theme';
import { drawingPathsOf } from '../model/drawingPaths';
import type { Projection } from '../model/projection';
import { handlesOf, type Shape } from '../model/shapes';

interface DrawingLayerProps {
  sheet: Projection;
  shapes: Shape[];
  /** The one that shows its handles. */
  held: Shape | undefined;
}

export function DrawingLayer({ sheet, shapes, held }: DrawingLayerProps) {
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
