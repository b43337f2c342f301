import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { G, Path } from 'react-native-svg';
import { useLook } from '../../../theme';
import { candlePathsOf } from '../model/candlePaths';
import { pathOfBox } from '../model/geometry';
import type { Grid } from '../model/grid';
import type { Projection } from '../model/projection';

export const CandleLayer = memo(function CandleLayer({ sheet, grid }: { sheet: Projection; grid: Grid }) {
  const { colors, tones } = useLook();
  const pixelRatio = useWindowDimensions().scale;
  const { rising, falling } = candlePathsOf(sheet, pixelRatio);
  const lines = [
    ...grid.prices.map((price) => pathOfBox(0, Math.round(sheet.y(price)), sheet.width, 1)),
    ...grid.times.map(({ slot }) => pathOfBox(Math.round(sheet.x(slot)), 0, 1, sheet.height)),
  ];
  return (
    <>
      <Path d={lines.join('')} fill={colors.lineFaint} fillOpacity={0.7} />
      <G transform={`scale(${1 / pixelRatio})`}>
        <Path testID="rising-candles" d={rising} fill={tones.gain.solid} />
        <Path testID="falling-candles" d={falling} fill={tones.loss.solid} />
      </G>
    </>
  );
});
