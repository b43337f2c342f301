import { ScrollView, StyleSheet, View } from 'react-native';
import { layout, radius, space, useLook, type Tone } from '../../theme';
import type { Icon } from './icon';
import type { ChoiceProps } from './Segmented';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: Icon;
  tone?: Tone;
  disabled?: boolean;
  role?: 'button' | 'radio';
}

export function Chip({ label, selected, icon: Glyph, tone = 'accent', role = 'button', ...rest }: ChipProps) {
  const { colors, tones } = useLook();
  const { strongTint, edge, text } = tones[tone];
  return (
    <Touchable
      role={role}
      {...(role === 'radio'
        ? { 'aria-checked': selected }
        : { 'aria-pressed': selected, accessibilityState: { selected } })}
      {...rest}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          selected
            ? { backgroundColor: strongTint, borderColor: edge }
            : { backgroundColor: colors.well, borderColor: colors.lineFirm },
        ]}
      >
        {Glyph && <Glyph size={14} color={selected ? text : colors.textMuted} />}
        <Text
          variant="caption"
          weight={selected ? 'bold' : 'medium'}
          tone={selected ? tone : 'neutral'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  scroll,
}: ChoiceProps<Value> & { scroll?: boolean }) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, !scroll && styles.wrap]}>
      {options.map(({ value: own, ...chip }) => (
        <Chip
          key={String(own)}
          {...chip}
          role="radio"
          selected={own === value}
          disabled={disabled}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  target: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    maxWidth: 240,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: radius.tile,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
