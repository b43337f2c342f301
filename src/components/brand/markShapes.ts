/** An H made of two candles and the line that holds them. The app and its icons both draw from this. */
export const MARK_SIZE = 48;

export const MARK_CANDLES = [
  { x: 13.75, y: 9, width: 2.5, height: 35, rx: 1.25 },
  { x: 10, y: 14, width: 10, height: 25, rx: 2.5 },
  { x: 31.75, y: 4, width: 2.5, height: 35, rx: 1.25 },
  { x: 28, y: 9, width: 10, height: 25, rx: 2.5 },
] as const;

export const MARK_LINE = { x: 4, y: 21.75, width: 40, height: 4.5, rx: 2.25 } as const;
