import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { space, useTheme, type Tone } from '../../../theme';
import type { Camera } from '../model/camera';
import { clamp, nearest } from '../model/geometry';
import { stackLabels } from '../model/labelStack';
import { Label, LABEL_HEIGHT } from './labels';
import { Shifted } from './Placed';
import { usePriceScale } from './usePriceScale';

/** A line across the plot, with a tag on the price axis. */
export interface PriceLine {
  key: string;
  price: number;
  tone: Tone;
  stroke: 'solid' | 'dashed' | 'dotted' | 'bold';
  /** Gets a filled tag, to stand out from the rest. */
  prominent?: boolean;
  label?: string;
  /** Shown at the plot's edge while the line is out of sight. */
  labelBeyond?: string;
}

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

/** `lines` come most important first. */
export function PriceLines({ camera, lines, width }: { camera: Camera; lines: PriceLine[]; width: number }) {
  const { y, height, shows } = usePriceScale(camera);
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
