import { use } from 'react';
import Svg, { Rect } from 'react-native-svg';
import type { CardFacts, CardFigure } from '../../../utils/cardFacts';
import { APP_NAME } from '../../brand';
import { MARK_CANDLES, MARK_LINE, MARK_SIZE } from '../../brand/markShapes';
import { Box, CardScale, Ink, sizeToFit, Spread } from './canvas';

export function Signature({ color, accent }: { color: string; accent: string }) {
  const size = 24 * use(CardScale);
  return (
    <Spread gap={6}>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
        {MARK_CANDLES.map((shape) => (
          <Rect key={shape.x} {...shape} fill={accent} />
        ))}
        <Rect {...MARK_LINE} fill={color} />
      </Svg>
      <Ink size={15} weight="heavy" color={color}>
        {APP_NAME}
      </Ink>
    </Spread>
  );
}

export function Instrument({
  facts,
  size,
  color,
  pill,
  justify,
}: {
  facts: CardFacts;
  size: number;
  color: string;
  pill: string;
  justify?: 'center';
}) {
  return (
    <Box
      flexDirection="row"
      flexWrap="wrap"
      alignItems="center"
      justifyContent={justify}
      columnGap={10}
      rowGap={4}
    >
      <Ink size={sizeToFit(facts.symbol, 260, size)} weight="heavy" color={color}>
        {facts.symbol}
      </Ink>
      <Box paddingVertical={4} paddingHorizontal={10} borderRadius={12} backgroundColor={pill}>
        <Ink size={11} weight="bold" color={color}>
          {facts.side}
        </Ink>
      </Box>
    </Box>
  );
}

/** Figures side by side, with the last flush right. */
export function Figures({ figures, color, muted }: { figures: CardFigure[]; color: string; muted: string }) {
  return (
    <Spread>
      {figures.map(({ label, value }, index) => (
        <Box
          key={label}
          gap={2}
          alignItems={index > 0 && index === figures.length - 1 ? 'flex-end' : 'flex-start'}
        >
          <Ink size={11} weight="medium" color={muted}>
            {label}
          </Ink>
          <Ink size={15} weight="bold" color={color}>
            {value}
          </Ink>
        </Box>
      ))}
    </Spread>
  );
}
