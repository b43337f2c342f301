export const hues = {
  white: '#FFFFFF',
  black: '#000000',
  night: { 950: '#070B11', 900: '#0B111E', 850: '#111928', 800: '#1A2438' },
  steel: {
    50: '#F8FAFC',
    100: '#F1F5F9',
    200: '#E2E8F0',
    300: '#CBD5E1',
    400: '#94A3B8',
    500: '#64748B',
    600: '#475569',
    700: '#334155',
    900: '#0F172A',
  },
  sky: { bright: '#38BDF8', mid: '#0284C7', deep: '#036399' },
  green: { bright: '#34D399', mid: '#059669', deep: '#046C4E' },
  rose: { bright: '#FB7185', mid: '#E11D48', deep: '#B4123A' },
  amber: { bright: '#FBBF24', mid: '#D97706', deep: '#9A4708' },
} as const;

const channelsOf = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

export const withAlpha = (hex: string, alpha: number) => `rgba(${channelsOf(hex).join(', ')}, ${alpha})`;

/** The opaque colour that `share` of `hex` makes on white. */
export const paled = (hex: string, share: number) =>
  `rgb(${channelsOf(hex)
    .map((channel) => Math.round(255 - (255 - channel) * share))
    .join(', ')})`;
