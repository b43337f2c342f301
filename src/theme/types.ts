export type Scheme = 'dark' | 'light';

export type Tone = 'accent' | 'gain' | 'loss' | 'warning' | 'neutral';

export interface ToneColors {
  /** For lines, bars and dots. */
  solid: string;
  /** Readable on every surface and on this tone's tints. `onSolid` is readable on it. */
  text: string;
  tint: string;
  strongTint: string;
  edge: string;
}

export interface Theme {
  scheme: Scheme;
  colors: {
    page: string;
    card: string;
    raised: string;
    glass: string;
    well: string;
    text: string;
    textMuted: string;
    /** Too weak for words: for graphics only. */
    textFaint: string;
    lineFaint: string;
    line: string;
    lineFirm: string;
    scrim: string;
    onSolid: string;
  };
  tones: Record<Tone, ToneColors>;
  shadows: Record<'card' | 'hero' | 'floating' | 'glow', string>;
}
