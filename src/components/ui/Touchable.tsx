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
import { useLook } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Touchable({ role = 'button', disabled, onPress, style, ...rest }: TouchableProps) {
  const { scheme, tones } = useLook();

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
        disabled && styles.disabled,
        style,
        hovered && hoverStyles[scheme],
        pressed && styles.pressed,
      ]}
    />
  );
}

const hoverStyles = StyleSheet.create({
  dark: { filter: 'brightness(1.12)' },
  light: { filter: 'brightness(0.98)' },
});

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.99 }] },
  disabled: { opacity: 0.5 },
});
