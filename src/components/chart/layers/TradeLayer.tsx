import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useLook } from '../../../theme';
import type { Projection } from '../model/projection';
import { tradePathsOf, type TradeMark } from '../model/tradeMarks';

export const TradeLayer = memo(function TradeLayer({
  sheet,
  marks,
}: {
  sheet: Projection;
  marks: TradeMark[];
}) {
  const { colors, tones } = useLook();
  if (marks.length === 0) return null;
  const { entries, gain, loss } = tradePathsOf(marks, sheet);
  const link = { fill: 'none', strokeWidth: 1.5, strokeDasharray: '3 3' };
  const exit = { stroke: colors.text, strokeWidth: 1.5 };
  return (
    <>
      <Path d={gain.links} stroke={tones.gain.solid} {...link} />
      <Path d={loss.links} stroke={tones.loss.solid} {...link} />
      <Path testID="trade-entries" d={entries} fill={colors.text} stroke={colors.card} strokeWidth={1.5} />
      <Path testID="winning-exits" d={gain.exits} fill={tones.gain.solid} {...exit} />
      <Path testID="losing-exits" d={loss.exits} fill={tones.loss.solid} {...exit} />
    </>
  );
});
