import { G, Path } from 'react-native-svg';
import { themes } from '../../../theme';
import { Artwork, Box, CARD, Ink, sizeToFit, Spread, type TemplateProps } from './canvas';
import { Figures, Instrument, Signature } from './parts';
import { sketchTrade } from './sketchTrade';

const { colors, tones } = themes.dark;
const PLOT = { top: 150, width: CARD.width, height: 180 };
const GRID = [0, 0.25, 0.5, 0.75, 1].map((share) => `M0 ${share * PLOT.height}H${PLOT.width}`).join('');

/** The trade on the market's own candles. */
export function ChartTemplate({ facts, market }: TemplateProps) {
  const tone = tones[facts.outcome];
  const { candles, zone, links, entry, exits } = sketchTrade(market.trade, market.series, PLOT);
  return (
    <>
      <Artwork ground={[colors.raised, colors.page]}>
        <G transform={`translate(0 ${PLOT.top})`}>
          <Path d={GRID} stroke={colors.line} strokeWidth={0.7} strokeDasharray="3 4" />
          <Path d={zone} fill={tone.tint} stroke={tone.edge} strokeWidth={0.7} />
          <Path d={candles.rising} fill={tones.accent.solid} />
          <Path d={candles.falling} fill={colors.textFaint} />
          <Path d={links} stroke={tone.solid} strokeWidth={1.5} strokeDasharray="4 3" />
          <Path d={entry} fill={colors.text} stroke={colors.page} strokeWidth={1.5} />
          <Path d={exits} fill={tone.solid} stroke={colors.text} strokeWidth={1.5} />
        </G>
      </Artwork>
      <Box flex={1} padding={CARD.margin} paddingBottom={18} justifyContent="space-between">
        <Box>
          <Instrument facts={facts} size={20} color={colors.text} pill={colors.line} />
          <Ink
            size={sizeToFit(facts.headline, CARD.width - 2 * CARD.margin, 46)}
            weight="heavy"
            color={tone.text}
            letterSpacing={-1}
            marginTop={4}
          >
            {facts.headline}
          </Ink>
          <Ink size={13} color={tones.neutral.text}>
            {facts.subline}
          </Ink>
        </Box>
        <Box gap={13}>
          <Figures figures={facts.basics} color={colors.text} muted={colors.textMuted} />
          <Box height={1} backgroundColor={colors.line} />
          <Spread>
            <Signature color={colors.text} accent={tones.accent.solid} />
            <Ink size={11} color={colors.textMuted}>
              {facts.date}
            </Ink>
          </Spread>
        </Box>
      </Box>
    </>
  );
}
