import { StyleSheet, View } from 'react-native';
import { radius, useLook, type Tone } from '../../theme';

interface LimitMeterProps {
  /** Read out by screen readers, as is `valueText`. */
  label: string;
  usedPct: number;
  tone?: Tone;
  valueText?: string;
}

export function toneOfUsage(usedPct: number): Tone {
  if (usedPct >= 80) return 'loss';
  return usedPct >= 50 ? 'warning' : 'gain';
}

export function LimitMeter({ label, usedPct, tone = toneOfUsage(usedPct), valueText }: LimitMeterProps) {
  const { tones } = useLook();
  const filled = Math.min(100, Math.max(0, usedPct));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(filled)}
      aria-valuetext={valueText}
      style={[styles.track, { backgroundColor: tones.neutral.strongTint }]}
    >
      <View style={[styles.track, { width: `${filled}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: radius.pill, overflow: 'hidden' } });
