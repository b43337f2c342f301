export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 6, well: 10, tile: 12, control: 14, card: 20, sheet: 24, pill: 999 } as const;

export const layout = {
  column: 720,
  overlay: 540,
  touch: 44,
  narrowBelow: 360,
  wideFrom: 600,
  shortBelow: 600,
} as const;
