import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { fonts, radius, space, useLook } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldLabels {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldLabels {
  /** Lets the control point at its hint or error. */
  noteId?: string;
  children: ReactNode;
}

export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  containerStyle,
  noteId,
  children,
}: FieldFrameProps) {
  return (
    <Stack style={[styles.frame, containerStyle]}>
      {!hideLabel && (
        <Text variant="caption" weight="semibold" tone="neutral">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text key="error" id={noteId} role="alert" variant="caption" tone="loss">
          {error}
        </Text>
      ) : hint ? (
        <Text id={noteId} variant="caption">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** Below size 16, Safari on a phone zooms the page when the field takes focus. */
export const FIELD_TEXT = { fontFamily: fonts.medium, fontSize: 16 } as const;

/** The well that every kind of field sits in. */
export function useFieldBox({ error, focused }: { error?: string; focused?: boolean }): StyleProp<ViewStyle> {
  const { colors, tones } = useLook();
  const { solid, strongTint } = tones[error ? 'loss' : 'accent'];
  return [
    styles.box,
    { backgroundColor: colors.well, borderColor: error || focused ? solid : colors.lineFirm },
    focused && { boxShadow: `0px 0px 0px 3px ${strongTint}` },
  ];
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
