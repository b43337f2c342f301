import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { layout, radius, space, useLook, type Theme, type Tone } from '../../theme';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** What a heading, notice or empty state offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: Icon;
  busy?: boolean;
  disabled?: boolean;
}

type Variant = 'primary' | 'secondary' | 'danger' | 'ghost';

interface ButtonProps extends Action, Omit<TouchableProps, keyof Action | 'children'> {
  variant?: Variant;
  /** Colours a secondary or ghost button. */
  tone?: Tone;
  size?: 'md' | 'sm';
  grow?: boolean;
}

function lookOf(variant: Variant, tone: Tone | undefined, theme: Theme): ViewStyle & { color: string } {
  const { colors, tones } = theme;
  switch (variant) {
    case 'primary':
      return { color: colors.onSolid, backgroundColor: tones.accent.text };
    case 'danger':
      return { color: colors.onSolid, backgroundColor: tones.loss.text };
    case 'ghost':
      return { color: tones[tone ?? 'accent'].text };
    case 'secondary':
      return tone
        ? { color: tones[tone].text, backgroundColor: tones[tone].tint, borderColor: tones[tone].edge }
        : { color: colors.text, backgroundColor: tones.neutral.tint, borderColor: colors.lineFirm };
  }
}

export function Button({
  label,
  variant = 'primary',
  tone,
  size = 'md',
  icon: Glyph,
  busy,
  disabled,
  grow,
  style,
  ...rest
}: ButtonProps) {
  const theme = useLook();
  const { color, ...surface } = lookOf(variant, tone, theme);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[
        styles.button,
        styles[size],
        surface,
        variant === 'primary' && !disabled && { boxShadow: theme.shadows.glow },
        variant === 'ghost' && styles.ghost,
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={color} />
      ) : (
        Glyph && <Glyph size={size === 'md' ? 18 : 16} color={color} strokeWidth={2.3} />
      )}
      <Text
        variant={size === 'md' ? 'subheading' : 'strong'}
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
    outlineOffset: 2,
  },
  md: { minHeight: 50, paddingHorizontal: space.lg },
  sm: { minHeight: layout.touch, paddingHorizontal: 14 },
  ghost: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
