import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { space, useTheme } from '../../../theme';
import type { Chart, PriceLine } from '../model/chart';
import { clamp, nearest } from '../model/geometry';
import { stackLabels } from '../model/labelStack';
import { Label, LABEL_HEIGHT } from './labels';
import { Shifted } from './Placed';
import { usePriceScale } from './usePriceScale';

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
        stroke={useTheme().tones[tone].solid}
        strokeWidth={thickness}
        strokeDasharray={DASHES[stroke]}
      />
    </Svg>
  );
});

const Name = memo(function Name({ tone, stroke, label }: Pick<PriceLine, 'tone' | 'stroke' | 'label'>) {
  const { colors, tones } = useTheme();
  const { text, edge } = tones[tone];
  const look =
    stroke === 'bold'
      ? { color: colors.onSolid, background: text }
      : { color: text, background: colors.card };
  return (
    <Label {...look} style={[styles.name, { borderColor: edge }]}>
      {label}
    </Label>
  );
});

export function PriceLines({ chart, width }: { chart: Chart; width: number }) {
  const { lines } = useStore(chart.priceLines);
  const { y, height, shows } = usePriceScale(chart.camera);
  const placed = lines.map((line) => ({ ...line, y: y(line.price) }));
  const inSight = placed.filter(({ price }) => shows(price));

  const beyond = [
    { arrow: '↑', past: placed.filter((line) => line.labelBeyond && line.y < 0) },
    { arrow: '↓', past: placed.filter((line) => line.labelBeyond && line.y > height) },
  ].flatMap(({ arrow, past }) => {
    const line = nearest(past, (each) => Math.abs(each.y), Infinity);
    return line ? { ...line, y: clamp(line.y, 0, height), label: `${arrow} ${line.labelBeyond}` } : [];
  });

  return (
    <>
      {inSight.map(({ key, y: top, tone, stroke }) => (
        <Shifted key={key} top={Math.round(top)}>
          <Rule width={width} tone={tone} stroke={stroke} />
        </Shifted>
      ))}
      {stackLabels([...beyond, ...inSight.filter(({ label }) => label)], LABEL_HEIGHT + 2, height).map(
        (line) => (
          <Shifted key={line.key} top={line.top}>
            <Name tone={line.tone} stroke={line.stroke} label={line.label} />
          </Shifted>
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'flex-start', marginLeft: space.sm, borderWidth: 1 },
});
