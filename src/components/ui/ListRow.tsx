import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, radius, space, useLook, type Tone } from '../../theme';
import { Card } from './Card';
import type { Icon } from './icon';
import { IconTile } from './IconTile';
import { Divider, Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: Icon;
  tone?: Tone;
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({ title, detail, icon, tone, trailing, onPress, disabled }: ListRowProps) {
  const { colors } = useLook();
  const row = (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Stack gap="xxs" grow>
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Stack>
      {trailing}
      {onPress && <ChevronRight size={18} color={colors.textFaint} />}
    </Row>
  );
  if (!onPress) return row;
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.target}>
      {row}
    </Touchable>
  );
}

/** Rows in one card, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card padding="none" style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.touch, paddingVertical: space.sm },
  target: { borderRadius: radius.tile },
  group: { paddingVertical: 6, paddingHorizontal: 14, gap: space.xs },
});
