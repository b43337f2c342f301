import type { ClippedProps, PlacedProps, ShiftedProps } from './Placed.native';

/** Plain elements: a frame moves dozens of these, and a web `View` costs several times as much to render. */

export const BOX = { position: 'absolute', display: 'flex', flexDirection: 'column' } as const;

export function Placed({ left = 0, top = 0, width, children }: PlacedProps) {
  return <div style={{ ...BOX, left, top, width: width ?? '100%' }}>{children}</div>;
}

export const SHIFTED = { ...BOX, transformOrigin: '0 0', willChange: 'transform' };

export const transformOf = ({ left = 0, top = 0, stretch = 1 }: Omit<ShiftedProps, 'children'>): string =>
  `matrix(1, 0, 0, ${stretch}, ${left}, ${top})`;

export function Shifted({ width, children, ...place }: ShiftedProps) {
  return <div style={{ ...SHIFTED, width: width ?? '100%', transform: transformOf(place) }}>{children}</div>;
}

/** With `overflow: hidden` it could scroll, and the browser would paint it again whenever its content slid. */
export function Clipped({ left = 0, top = 0, width, height, children }: ClippedProps) {
  return <div style={{ position: 'absolute', contain: 'strict', left, top, width, height }}>{children}</div>;
}
