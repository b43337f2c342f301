import { StyleSheet, View } from 'react-native';
import { layout, radius, useBreakpoint, useLook, type Tone } from '../../theme';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  /** Read out by screen readers. Wrap the choice in a `FieldFrame` to show one. */
  label: string;
  options: readonly { value: Value; label: string; icon?: Icon; tone?: Tone }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  role = 'radio',
}: ChoiceProps<Value> & { role?: 'radio' | 'tab' }) {
  const { colors, tones } = useLook();
  const { narrow } = useBreakpoint();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.well, borderColor: colors.line }]}
    >
      {options.map(({ icon: Glyph, tone = 'accent', ...option }) => {
        const chosen = option.value === value;
        const { strongTint, edge, text } = tones[tone];
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && { backgroundColor: strongTint, borderColor: edge }]}>
              {Glyph && <Glyph size={15} color={chosen ? text : colors.textMuted} strokeWidth={2.3} />}
              <Text
                variant="strong"
                tone={chosen ? tone : 'muted'}
                align="center"
                style={[styles.label, { fontSize: narrow ? 12 : 13 }]}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.sheet, borderWidth: 1 },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: layout.touch,
    minWidth: layout.touch,
    padding: 3,
    borderRadius: radius.sheet,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1, lineHeight: 17 },
});
