import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useBreakpoint, useLook, type Tone } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  variant?: 'plain' | 'raised' | 'glass';
  /** Colours the border. */
  tone?: Tone;
  padding?: 'none' | 'row' | 'full';
  onPress?: () => void;
}

export function Card({ variant = 'plain', tone, padding = 'full', onPress, style, ...rest }: CardProps) {
  const { colors, tones, shadows } = useLook();
  const { narrow } = useBreakpoint();
  const surface = [
    styles.card,
    padding === 'row' && styles.row,
    padding === 'full' && (narrow ? styles.snug : styles.roomy),
    {
      backgroundColor: variant === 'plain' ? colors.card : colors[variant],
      borderColor: tone ? tones[tone].edge : colors.line,
      boxShadow: variant === 'raised' ? shadows.hero : shadows.card,
    },
    style,
  ];
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={surface} />
  ) : (
    <View {...rest} style={surface} />
  );
}

export function HeroCard({ tone = 'accent', ...rest }: Omit<CardProps, 'variant'>) {
  return <Card variant="raised" tone={tone} {...rest} />;
}

export function Well({ style, ...rest }: ViewProps) {
  const { colors } = useLook();
  return (
    <View
      {...rest}
      style={[styles.well, { backgroundColor: colors.well, borderColor: colors.lineFaint }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1 },
  roomy: { padding: space.xl },
  snug: { padding: space.lg },
  row: { paddingVertical: 10, paddingHorizontal: 14 },
  well: { borderRadius: radius.well, borderWidth: 1, padding: space.md },
});
