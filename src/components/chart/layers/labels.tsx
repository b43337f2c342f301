import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { fonts, space } from '../../../theme';
import { useFormat } from '../../../utils/format';
import { LABEL_HEIGHT } from '../model/rowTops';

/** The small parts that every layer is labelled with. They keep one size, as the axes around them do. */

export const TIME_AXIS_HEIGHT = 26;

interface LabelProps {
  color: string;
  /** Makes the label a tag. */
  background?: string;
  style?: StyleProp<TextStyle>;
}

/** Not SVG text, which a browser lays out again whenever the sheet under it is stretched. */
export function Label({ color, background, style, children }: LabelProps & { children: ReactNode }) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.label,
        background !== undefined && styles.tag,
        { color, backgroundColor: background },
        style,
      ]}
    >
      {children}
    </Text>
  );
}

export const PriceLabel = memo(function PriceLabel({
  price,
  digits,
  ...look
}: LabelProps & { price: number; digits: number }) {
  return (
    <Label {...look} style={styles.price}>
      {useFormat().price(price, digits)}
    </Label>
  );
});

const styles = StyleSheet.create({
  label: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: LABEL_HEIGHT,
    fontVariant: ['tabular-nums'],
    // A browser goes over each box that is clipped or positioned on every frame.
    overflow: 'visible',
    position: 'static',
  },
  tag: { fontFamily: fonts.bold, paddingHorizontal: 6, borderRadius: space.xs },
  price: { paddingLeft: 6, paddingRight: 0, marginRight: space.xxs },
});
