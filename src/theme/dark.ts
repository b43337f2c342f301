import { hues, withAlpha } from './hues';
import type { Theme, ToneColors } from './types';

const { night, steel, white, black } = hues;

const tone = (solid: string, text = solid): ToneColors => ({
  solid,
  text,
  tint: withAlpha(solid, 0.14),
  strongTint: withAlpha(solid, 0.24),
  edge: withAlpha(solid, 0.38),
});

export const dark: Theme = {
  scheme: 'dark',
  colors: {
    page: night[950],
    card: night[850],
    raised: night[800],
    glass: withAlpha(night[850], 0.85),
    well: withAlpha(black, 0.35),
    text: steel[50],
    textMuted: steel[400],
    textFaint: steel[500],
    lineFaint: withAlpha(white, 0.06),
    line: withAlpha(white, 0.1),
    lineFirm: withAlpha(white, 0.16),
    scrim: withAlpha(night[950], 0.88),
    onSolid: night[950],
  },
  tones: {
    accent: tone(hues.sky.bright),
    gain: tone(hues.green.bright),
    loss: tone(hues.rose.bright),
    warning: tone(hues.amber.bright),
    neutral: tone(steel[400], steel[300]),
  },
  shadows: {
    card: `0px 6px 18px ${withAlpha(black, 0.4)}`,
    hero: `0px 10px 28px ${withAlpha(black, 0.5)}`,
    floating: `0px 10px 36px ${withAlpha(black, 0.6)}`,
    glow: `0px 6px 20px ${withAlpha(hues.sky.bright, 0.3)}`,
  },
};
