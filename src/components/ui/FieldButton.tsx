import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { useLook } from '../../theme';
import { FIELD_TEXT, FieldFrame, useFieldBox, type FieldLabels } from './FieldFrame';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldButtonProps extends FieldLabels {
  text?: string;
  placeholder?: string;
  icon?: Icon;
  onPress: () => void;
  disabled?: boolean;
}

/** Looks like a field, and opens whatever picks its value. */
export function FieldButton({
  text,
  placeholder,
  icon: Glyph,
  onPress,
  disabled,
  ...labels
}: FieldButtonProps) {
  const { colors } = useLook();
  const box = useFieldBox(labels);
  const valueId = useId();
  return (
    <FieldFrame {...labels}>
      <Touchable
        aria-label={labels.label}
        aria-describedby={valueId}
        accessibilityValue={{ text }}
        disabled={disabled}
        onPress={onPress}
        style={box}
      >
        {Glyph && <Glyph size={18} color={colors.textMuted} />}
        <Text id={valueId} tone={text ? 'main' : 'muted'} numberOfLines={1} style={styles.text}>
          {text || placeholder}
        </Text>
        <ChevronDown size={18} color={colors.textMuted} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ text: { ...FIELD_TEXT, flex: 1 } });
