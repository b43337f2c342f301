import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space, useLook, type Space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, wrap, grow, style, ...rest }: StackProps) {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', style, ...rest }: StackProps) {
  return <Stack gap={gap} align={align} {...rest} style={[styles.row, style]} />;
}

export function Divider() {
  const { colors } = useLook();
  return <View style={[styles.divider, { backgroundColor: colors.lineFaint }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: 1, alignSelf: 'stretch' },
});
