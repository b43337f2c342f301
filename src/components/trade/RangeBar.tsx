import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';

interface RangeBarProps {
  /** Distances from the entry: `worst` is at most 0, and `best` at least 0. */
  range: { worst: number; exit: number; best: number };
  height: number;
  colors: { against: string; inFavour: string; result: string; entry: string };
}

/** How far a trade went each way. A tick marks the entry, and the solid stretch runs from it to the exit. */
export function RangeBar({ range: { worst, exit, best }, height, colors }: RangeBarProps) {
  const at = scaleLinear([worst, best], [0, 100]).clamp(true);
  const stretch = (to: number, backgroundColor: string) => (
    <View
      style={[
        styles.mark,
        { backgroundColor, height: height / 2, borderRadius: height / 4 },
        { left: `${Math.min(at(0), at(to))}%`, width: `${Math.abs(at(to) - at(0))}%` },
      ]}
    />
  );
  const pin = (distance: number, width: number, backgroundColor: string) => (
    <View
      style={[
        styles.mark,
        {
          backgroundColor,
          width,
          height,
          borderRadius: width / 2,
          left: `${at(distance)}%`,
          marginLeft: -width / 2,
        },
      ]}
    />
  );

  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {stretch(worst, colors.against)}
      {stretch(best, colors.inFavour)}
      {stretch(exit, colors.result)}
      {pin(0, height / 8, colors.entry)}
      {pin(exit, height, colors.result)}
    </View>
  );
}

const styles = StyleSheet.create({ track: { justifyContent: 'center' }, mark: { position: 'absolute' } });
