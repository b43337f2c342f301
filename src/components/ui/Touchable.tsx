import type { KeyboardEvent, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Touchable({ role = 'button', disabled, onPress, style, ...rest }: TouchableProps) {
  const { tones } = useTheme();

  // A browser presses only buttons with Space, but people expect it of switches, radios and tabs too.
  const pressOnSpace = (event: KeyboardEvent) => {
    if (event.key !== ' ' || event.repeat || disabled) return;
    event.preventDefault();
    onPress?.();
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      {...rest}
      style={({ pressed, hovered }) => [
        { outlineColor: tones.accent.solid },
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'saturate(1.25)' },
  pressed: { opacity: 0.75, transform: [{ scale: 0.99 }] },
  disabled: { opacity: 0.5 },
});
