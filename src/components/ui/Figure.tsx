import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme';
import type { Icon } from './icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
  note?: string;
  icon?: Icon;
}

export function Figure({ label, value, tone, note, icon }: FigureProps) {
  return (
    <Stack gap="xs">
      <Row>
        {icon && <IconTile icon={icon} tone={tone} size={24} round />}
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
      </Row>
      <Text variant="subheading" tone={tone} numeric>
        {value}
      </Text>
      {note ? <Text variant="detail">{note}</Text> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
