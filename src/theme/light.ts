import { paled, hues, withAlpha } from './hues';
import type { Theme, ToneColors } from './types';

const { night, steel, white } = hues;

// Opaque tints, since a see-through one on a grey well would leave its text too faint.
const tone = ({ mid, deep }: { mid: string; deep: string }): ToneColors => ({
  solid: mid,
  text: deep,
  tint: paled(mid, 0.12),
  strongTint: paled(mid, 0.2),
  edge: withAlpha(mid, 0.45),
});

export const light: Theme = {
  scheme: 'light',
  colors: {
    page: steel[100],
    card: white,
    raised: white,
    glass: withAlpha(white, 0.95),
    well: withAlpha(steel[400], 0.17),
    text: night[900],
    textMuted: steel[600],
    textFaint: steel[500],
    lineFaint: withAlpha(steel[900], 0.08),
    line: steel[200],
    lineFirm: steel[300],
    scrim: withAlpha(steel[900], 0.65),
    onSolid: white,
  },
  tones: {
    accent: tone(hues.sky),
    gain: tone(hues.green),
    loss: tone(hues.rose),
    warning: tone(hues.amber),
    neutral: tone({ mid: steel[500], deep: steel[700] }),
  },
  shadows: {
    card: `0px 2px 8px ${withAlpha(steel[900], 0.08)}`,
    hero: `0px 4px 16px ${withAlpha(steel[900], 0.1)}`,
    floating: `0px 4px 20px ${withAlpha(steel[900], 0.14)}`,
    glow: `0px 4px 16px ${withAlpha(hues.sky.mid, 0.35)}`,
  },
};
