export { hues, withAlpha } from './hues';
export { layout, radius, space, type Space } from './scales';
export { toneOfAmount } from './toneOfAmount';
export type { Scheme, Theme, Tone } from './types';
export { fontFiles, fonts, textVariants, type TextVariant } from './typography';
export { useBreakpoint } from './useBreakpoint';
export { themes, useLook } from './useLook';
