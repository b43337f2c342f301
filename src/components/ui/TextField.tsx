import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useId, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { layout, radius, space, useLook } from '../../theme';
import { FIELD_TEXT, FieldFrame, useFieldBox, type FieldLabels } from './FieldFrame';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextFieldProps extends FieldLabels, TextInputProps {
  icon?: Icon;
  suffix?: ReactNode;
  /** A password: hidden, with a button that reveals it. */
  secret?: boolean;
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  containerStyle,
  icon: Glyph,
  suffix,
  secret,
  disabled,
  autoFocus,
  ref,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, tones } = useLook();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const box = useFieldBox({ error, focused });
  const noteId = useId();
  const RevealGlyph = revealed ? EyeOff : Eye;

  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);

  // A turn later than `autoFocus` would, so that a sheet first notes where to hand the focus back.
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus());
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <FieldFrame {...{ label, hideLabel, hint, error, containerStyle, noteId }}>
      <View style={box}>
        {Glyph && <Glyph size={18} color={colors.textMuted} />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          aria-disabled={disabled}
          accessibilityHint={error ?? hint}
          editable={!disabled}
          placeholderTextColor={colors.textMuted}
          cursorColor={tones.accent.solid}
          maxFontSizeMultiplier={2}
          {...(secret && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
          // In a browser, Enter would otherwise drop the keyboard's place on the page.
          {...(Platform.OS === 'web' && { blurOnSubmit: false })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: disabled ? colors.textMuted : colors.text }, style]}
        />
        {typeof suffix === 'string' ? <Text variant="subtitle">{suffix}</Text> : suffix}
        {secret && (
          <Touchable
            aria-label={t(revealed ? 'hideTyped' : 'showTyped')}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          >
            <RevealGlyph size={18} color={colors.textMuted} />
          </Touchable>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...FIELD_TEXT,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.md,
    paddingHorizontal: 0,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  reveal: {
    width: layout.touch,
    height: layout.touch,
    marginRight: -space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
