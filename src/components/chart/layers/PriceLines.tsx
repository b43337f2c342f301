import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { space, useLook } from '../../../theme';
import type { Camera } from '../model/camera';
import type { Chart, PriceLine } from '../model/chart';
import { nameTops, ruleTops } from '../model/rowTops';
import { Label } from './labels';
import { PriceRows } from './PriceRows';

const DASHES = { solid: undefined, bold: undefined, dashed: '6 4', dotted: '1 3' };

const Rule = memo(function Rule({
  width,
  tone,
  stroke,
}: Pick<PriceLine, 'tone' | 'stroke'> & { width: number }) {
  const thickness = stroke === 'bold' ? 2 : 1;
  return (
    <Svg aria-hidden width={width} height={thickness}>
      <Path
        d={`M0 ${thickness / 2}H${width}`}
        stroke={useLook().tones[tone].solid}
        strokeWidth={thickness}
        strokeDasharray={DASHES[stroke]}
      />
    </Svg>
  );
});

type NameProps = Omit<PriceLine, 'key'> & { camera: Camera };

const Name = memo(function Name({ camera, price, tone, stroke, label, labelBeyond }: NameProps) {
  const { colors, tones } = useLook();
  const arrow = useStore(
    camera.store,
    ({ view: { prices } }) => labelBeyond && (price > prices[1] ? '↑' : price < prices[0] && '↓'),
  );
  const { text, edge } = tones[tone];
  const look =
    stroke === 'bold'
      ? { color: colors.onSolid, background: text }
      : { color: text, background: colors.card };
  return (
    <Label {...look} style={[styles.name, { borderColor: edge }]}>
      {arrow ? `${arrow} ${labelBeyond}` : label}
    </Label>
  );
});

export const PriceLines = memo(function PriceLines({ chart, width }: { chart: Chart; width: number }) {
  const { camera } = chart;
  const { lines } = useStore(chart.priceLines);
  const named = lines.filter(({ label }) => label);
  return (
    <>
      <PriceRows camera={camera} topsIn={(view) => ruleTops(lines, view)}>
        {lines.map(({ key, tone, stroke }) => (
          <Rule key={key} width={width} tone={tone} stroke={stroke} />
        ))}
      </PriceRows>
      <PriceRows camera={camera} topsIn={(view) => nameTops(named, view)}>
        {named.map(({ key, ...line }) => (
          <Name key={key} camera={camera} {...line} />
        ))}
      </PriceRows>
    </>
  );
});

const styles = StyleSheet.create({
  name: { alignSelf: 'flex-start', marginLeft: space.sm, borderWidth: 1 },
});
