import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { layout, hues, radius, useLook } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchState {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const KNOB = 22;
const TRAVEL = 18;

function Track({ value: on, disabled }: Omit<SwitchState, 'onChange'>) {
  const { colors, tones } = useLook();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? TRAVEL : 0, { duration: 180 }) }],
  }));
  return (
    <View
      style={[
        styles.track,
        disabled && styles.dimmed,
        { backgroundColor: on ? tones.accent.solid : colors.textFaint },
      ]}
    >
      <Animated.View style={[styles.knob, slide]} />
    </View>
  );
}

type ToggleRowProps = SwitchState & Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'tone'>;

export function ToggleRow({ value, onChange, disabled, ...row }: ToggleRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <ListRow {...row} trailing={<Track value={value} disabled={disabled} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.4 },
  // Only the track dims, since the words may say why the switch is disabled.
  target: { opacity: 1, minHeight: layout.touch, justifyContent: 'center', borderRadius: radius.tile },
  track: { width: KNOB + TRAVEL + 6, padding: 3, borderRadius: radius.pill },
  knob: { width: KNOB, height: KNOB, borderRadius: radius.pill, backgroundColor: hues.white },
});
