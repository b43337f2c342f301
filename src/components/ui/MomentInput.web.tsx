import { useId, useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { useLook } from '../../theme';
import { FIELD_TEXT, FieldFrame, useFieldBox } from './FieldFrame';
import type { MomentInputProps } from './MomentFields';

export function MomentInput({ mode, value, onChange, disabled, ...labels }: MomentInputProps) {
  const { colors } = useLook();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ error: labels.error, focused });
  const noteId = useId();
  return (
    <FieldFrame {...labels} noteId={noteId}>
      <View style={box}>
        <input
          type={mode}
          aria-label={labels.label}
          aria-invalid={Boolean(labels.error)}
          aria-describedby={labels.error || labels.hint ? noteId : undefined}
          // Without a limit, browsers take years of six digits.
          max={mode === 'date' ? '9999-12-31' : undefined}
          value={value}
          disabled={disabled}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...inputStyle, color: disabled || !value ? colors.textMuted : colors.text }}
        />
      </View>
    </FieldFrame>
  );
}

const inputStyle: CSSProperties = {
  ...FIELD_TEXT,
  flex: 1,
  minWidth: 0,
  height: 48,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
};
