import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import type { Trade } from '../../../../domain/trade';
import { fonts } from '../../../theme';
import type { CardFacts } from '../../../utils/cardFacts';
import type { Series } from '../../chart/model/series';

/** A card is designed once, in these units, and laid out at any size: small to preview, large to capture. */
export const CARD = { width: 360, height: 450, margin: 24 } as const;

/** Points to a unit. */
export const CardScale = createContext(1);

export interface TemplateProps {
  facts: CardFacts;
  /** For drawing only. */
  market: { trade: Trade; series: Series | null };
}

const UNITLESS = ['flex', 'opacity'];
/** Of the heavy weight's characters, as a share of the font size. */
const AVERAGE_GLYPH_WIDTH = 0.64;

export const sizeToFit = (text: string, width: number, largest: number): number =>
  Math.min(largest, width / (text.length * AVERAGE_GLYPH_WIDTH));

function useScaled<Style extends object>(style: Style): Style {
  const scale = use(CardScale);
  const scaled = Object.entries(style).map(([key, value]) => [
    key,
    typeof value === 'number' && !UNITLESS.includes(key) ? value * scale : value,
  ]);
  return Object.fromEntries(scaled);
}

export function Box({ children, ...style }: ViewStyle & { children?: ReactNode }) {
  return <View style={useScaled(style)}>{children}</View>;
}

export function Spread(props: ViewStyle & { children: ReactNode }) {
  return <Box flexDirection="row" alignItems="center" justifyContent="space-between" {...props} />;
}

interface InkProps extends TextStyle {
  size: number;
  color: string;
  weight?: keyof typeof fonts;
  children: string;
}

/** A card looks the same whatever the theme and the text size of the phone. */
export function Ink({ size, weight = 'semibold', children, ...style }: InkProps) {
  const scaled = useScaled({ fontFamily: fonts[weight], fontSize: size, lineHeight: size * 1.26, ...style });
  return (
    <Text allowFontScaling={false} style={scaled}>
      {children}
    </Text>
  );
}

/**
 * The card's ground, with shapes over it. For a capture on the web, words stay out of the SVG, where they would
 * lose their font, and the gradient runs straight down, since a slanted one gets its angle only after layout.
 */
export function Artwork({
  ground,
  children,
}: {
  ground: LinearGradientProps['colors'];
  children: ReactNode;
}) {
  return (
    <LinearGradient colors={ground} style={StyleSheet.absoluteFill}>
      <Svg
        {...useScaled({ width: CARD.width, height: CARD.height })}
        viewBox={`0 0 ${CARD.width} ${CARD.height}`}
      >
        {children}
      </Svg>
    </LinearGradient>
  );
}
