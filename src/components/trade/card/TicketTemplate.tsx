import { Path } from 'react-native-svg';
import { hues, themes } from '../../../theme';
import { Artwork, Box, CARD, Ink, sizeToFit, Spread, type TemplateProps } from './canvas';
import { Instrument, Signature } from './parts';

const { colors, tones } = themes.light;
const GROUNDS = {
  gain: ['#BEF8C9', '#5EE0D0', '#4AA8F5'],
  loss: ['#FFD9B8', '#FBA0B4', '#A99BF7'],
  neutral: ['#E0F2FE', '#A5CDF8', '#A5A9F7'],
} as const;

const PAPER = { inset: 26, top: 26, stub: 150, bottom: 392, corner: 18, notch: 10, padding: 22 };
const [LEFT, RIGHT, TEAR] = [PAPER.inset, CARD.width - PAPER.inset, PAPER.top + PAPER.stub];

function outline({ top, bottom, corner, notch }: typeof PAPER): string {
  const turn = (dx: number, dy: number) => `a${corner} ${corner} 0 0 1 ${dx * corner} ${dy * corner}`;
  const bite = (dy: number) => `V${TEAR - dy * notch}a${notch} ${notch} 0 0 0 0 ${2 * dy * notch}`;
  return [
    `M${LEFT + corner} ${top}H${RIGHT - corner}${turn(1, 1)}${bite(1)}V${bottom - corner}${turn(-1, 1)}`,
    `H${LEFT + corner}${turn(-1, -1)}${bite(-1)}V${top + corner}${turn(1, -1)}z`,
  ].join('');
}

/** A paper slip with the trade's particulars. */
export function TicketTemplate({ facts }: TemplateProps) {
  return (
    <>
      <Artwork ground={GROUNDS[facts.outcome]}>
        <Path d={outline(PAPER)} transform="translate(0 4)" fill={colors.text} fillOpacity={0.1} />
        <Path d={outline(PAPER)} fill={hues.white} />
        <Path
          d={`M${LEFT + PAPER.padding} ${TEAR}H${RIGHT - PAPER.padding}`}
          stroke={hues.steel[300]}
          strokeWidth={1.5}
          strokeDasharray="5 5"
          strokeLinecap="round"
        />
      </Artwork>
      <Box
        marginTop={PAPER.top}
        height={PAPER.bottom - PAPER.top}
        marginHorizontal={PAPER.inset + PAPER.padding}
      >
        <Box height={PAPER.stub} alignItems="center" justifyContent="center" gap={3}>
          <Instrument facts={facts} size={18} color={colors.text} pill={hues.steel[200]} justify="center" />
          <Ink
            size={sizeToFit(facts.headline, RIGHT - LEFT - 2 * PAPER.padding, 44)}
            weight="heavy"
            color={tones[facts.outcome].text}
            letterSpacing={-1}
          >
            {facts.headline}
          </Ink>
          <Ink size={12} color={colors.textMuted}>
            {facts.subline}
          </Ink>
        </Box>
        <Box flex={1} paddingVertical={8} justifyContent="space-evenly">
          {[...facts.basics, ...facts.extras].map(({ label, value }) => (
            <Spread key={label}>
              <Ink size={12} weight="medium" color={hues.steel[600]}>
                {label}
              </Ink>
              <Ink size={13} weight="bold" color={colors.text}>
                {value}
              </Ink>
            </Spread>
          ))}
        </Box>
      </Box>
      <Spread flex={1} marginHorizontal={PAPER.inset + 2}>
        <Signature color={colors.text} accent={hues.sky.deep} />
        <Ink size={11} weight="bold" color={colors.text}>
          {facts.date}
        </Ink>
      </Spread>
    </>
  );
}
