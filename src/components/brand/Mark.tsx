import Svg, { Rect } from 'react-native-svg';
import { useLook } from '../../theme';
import { MARK_CANDLES, MARK_LINE, MARK_SIZE } from './markShapes';

export const APP_NAME = 'Holdline';

/** Fits wherever an icon does. */
export function Mark({ size = MARK_SIZE }: { size?: number }) {
  const { colors, tones } = useLook();
  // It has more air around it than an icon has.
  const drawn = Math.round(size * 1.45);
  return (
    <Svg width={drawn} height={drawn} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      {MARK_CANDLES.map((shape) => (
        <Rect key={shape.x} {...shape} fill={tones.accent.solid} />
      ))}
      <Rect {...MARK_LINE} fill={colors.text} />
    </Svg>
  );
}
