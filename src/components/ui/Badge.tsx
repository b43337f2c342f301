import { StyleSheet, View } from 'react-native';
import { radius, useLook, type Tone } from '../../theme';
import type { Icon } from './icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  dot?: boolean;
  icon?: Icon;
}

export function Badge({ label, tone = 'neutral', dot, icon: Glyph }: BadgeProps) {
  const { tint, edge, text } = useLook().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint, borderColor: edge }]}>
      {dot && <Dot tone={tone} size={6} />}
      {Glyph && <Glyph size={12} color={text} strokeWidth={2.5} />}
      <Text variant="detail" weight="bold" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Give it a label wherever no text beside it says the same. */
export function Dot({ tone, label, size = 8 }: { tone: Tone; label?: string; size?: number }) {
  const { solid } = useLook().tones[tone];
  return (
    <View
      {...(label !== undefined && { accessible: true, role: 'img', 'aria-label': label })}
      style={{ width: size, height: size, borderRadius: radius.pill, backgroundColor: solid }}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 5,
    paddingVertical: 4,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
