import type { ClippedProps, PlacedProps, ShiftedProps } from './Placed.native';

/** Plain elements: a frame moves dozens of these, and a web `View` costs several times as much to render. */

export const BOX = {
  position: 'absolute',
  left: 0,
  top: 0,
  display: 'flex',
  flexDirection: 'column',
} as const;

export const transformOf = ({ left = 0, top = 0, stretch = 1 }: Omit<ShiftedProps, 'children'>): string =>
  `matrix(1, 0, 0, ${stretch}, ${left}, ${top})`;

/** By transform too, so that a label which moves is not laid out and recorded again. It gets no layer of its own. */
export function Placed({ width, children, ...place }: PlacedProps) {
  return <div style={{ ...BOX, width: width ?? '100%', transform: transformOf(place) }}>{children}</div>;
}

export const SHIFTED = { ...BOX, transformOrigin: '0 0', willChange: 'transform' };

export function Shifted({ width, children, ...place }: ShiftedProps) {
  return <div style={{ ...SHIFTED, width: width ?? '100%', transform: transformOf(place) }}>{children}</div>;
}

/** With `overflow: hidden` it could scroll, and the browser would paint it again whenever its content slid. */
export function Clipped({ left = 0, top = 0, width, height, children }: ClippedProps) {
  return <div style={{ position: 'absolute', contain: 'strict', left, top, width, height }}>{children}</div>;
}
