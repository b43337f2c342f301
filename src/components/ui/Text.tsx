import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fonts, textVariants, useLook, type TextVariant, type Tone } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone | 'muted' | 'main';
  weight?: keyof typeof fonts;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, so that a live figure does not jitter. */
  numeric?: boolean;
  headingLevel?: 1 | 2 | 3;
}

const MUTED_VARIANTS: readonly TextVariant[] = ['subtitle', 'caption', 'detail', 'label'];

export function Text({
  variant = 'body',
  tone = MUTED_VARIANTS.includes(variant) ? 'muted' : 'main',
  weight,
  align,
  numeric,
  headingLevel,
  style,
  ...rest
}: TextProps) {
  const { colors, tones } = useLook();
  const color = tone === 'main' ? colors.text : tone === 'muted' ? colors.textMuted : tones[tone].text;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...rest}
      style={[
        variants[variant],
        { color },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        numeric && styles.numeric,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(textVariants);
const styles = StyleSheet.create({ numeric: { fontVariant: ['tabular-nums'] } });
