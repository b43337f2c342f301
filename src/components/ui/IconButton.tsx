import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout, radius, space, useLook, type Tone } from '../../theme';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconAction {
  icon: Icon;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface IconButtonProps extends IconAction {
  tone?: Tone;
  /** A few letters shown beside the icon. */
  caption?: string;
  selected?: boolean;
  busy?: boolean;
}

export function IconButton({
  icon: Glyph,
  label,
  onPress,
  tone,
  caption,
  selected,
  disabled,
  busy,
}: IconButtonProps) {
  const { colors, tones } = useLook();
  const shade = tone ?? (selected ? 'accent' : 'neutral');
  const { text, strongTint, edge } = tones[shade];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      // A browser reads the first and a phone the second.
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled || busy}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.disc,
          selected
            ? { backgroundColor: strongTint, borderColor: edge }
            : { backgroundColor: colors.well, borderColor: colors.lineFirm },
        ]}
      >
        {busy ? <ActivityIndicator aria-hidden size={18} color={text} /> : <Glyph size={18} color={text} />}
        {caption ? (
          <Text variant="detail" weight="bold" tone={shade}>
            {caption}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

export function FloatingAction({ icon: Glyph, label, onPress, disabled }: IconAction) {
  const { colors, tones, shadows } = useLook();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.target,
        styles.floating,
        { backgroundColor: tones.accent.text, boxShadow: shadows.glow },
      ]}
    >
      <Glyph size={26} color={colors.onSolid} strokeWidth={2.4} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: layout.touch,
    minHeight: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disc: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  floating: { width: 56, height: 56, outlineOffset: 2 },
});
