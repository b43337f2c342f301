import { StyleSheet } from 'react-native';
import { space, useBreakpoint, useLook } from '../../theme';
import { IconTile, Row, Text, usePageInsets } from '../ui';
import { APP_NAME, Mark } from './Mark';
import { ThemeSwitch } from './QuickSwitches';

export function BrandBar() {
  const { colors } = useLook();
  const { side } = usePageInsets();
  if (useBreakpoint().short) return null;
  return (
    <Row role="banner" style={[styles.bar, { paddingHorizontal: side, borderColor: colors.lineFaint }]}>
      <IconTile icon={Mark} size={32} />
      <Text variant="subheading" weight="heavy" style={styles.name}>
        {APP_NAME}
      </Text>
      <ThemeSwitch />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.xs, borderBottomWidth: 1 },
  name: { flex: 1, fontSize: 16 },
});
