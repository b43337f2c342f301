import { use } from 'react';
import { Circle } from 'react-native-svg';
import { hues, withAlpha } from '../../../theme';
import { RangeBar } from '../RangeBar';
import { Artwork, Box, CARD, CardScale, Ink, sizeToFit, Spread, type TemplateProps } from './canvas';
import { Figures, Instrument, Signature } from './parts';

const { white } = hues;
const MUTED = withAlpha(white, 0.78);
const RING_RADII = [70, 125, 180, 235];
const LOOKS = {
  gain: { ground: ['#0A8F66', '#06503F', '#04201F'], bright: '#86F7C8' },
  loss: { ground: ['#C81E4E', '#6B1239', '#220A22'], bright: '#FFC2CC' },
  neutral: { ground: ['#0877B5', '#0B4271', '#081A33'], bright: '#BAE6FD' },
} as const;

/** The result, large, on a field of its own colour. */
export function SpotlightTemplate({ facts }: TemplateProps) {
  const { ground, bright } = LOOKS[facts.outcome];
  const barHeight = 14 * use(CardScale);
  const track = withAlpha(white, 0.18);
  return (
    <>
      <Artwork ground={ground}>
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={CARD.width}
            cy={20}
            r={radius}
            fill={bright}
            fillOpacity={0.035}
            stroke={bright}
            strokeOpacity={0.12}
            strokeWidth={0.7}
          />
        ))}
      </Artwork>
      <Box flex={1} padding={CARD.margin} justifyContent="space-between">
        <Spread>
          <Signature color={white} accent={bright} />
          <Ink size={11} color={white}>
            {facts.date}
          </Ink>
        </Spread>
        <Box>
          <Instrument facts={facts} size={24} color={white} pill={track} />
          <Ink
            size={sizeToFit(facts.headline, CARD.width - 2 * CARD.margin, 64)}
            weight="heavy"
            color={white}
            letterSpacing={-1}
          >
            {facts.headline}
          </Ink>
          <Ink size={15} weight="bold" color={bright} marginTop={4}>
            {facts.subline}
          </Ink>
        </Box>
        <Box gap={16}>
          {facts.range && (
            <Box gap={8}>
              <RangeBar
                range={facts.range}
                height={barHeight}
                colors={{ against: track, inFavour: track, result: bright, entry: white }}
              />
              <Figures figures={facts.range.ends} color={white} muted={MUTED} />
            </Box>
          )}
          <Box height={1} backgroundColor={track} />
          <Figures figures={facts.basics} color={white} muted={MUTED} />
        </Box>
      </Box>
    </>
  );
}
