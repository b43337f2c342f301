const POWERS = Array.from({ length: 13 }, (_, digits) => Number(`1e${digits}`));
/** Far below any real fraction of the last digit, and above the noise of binary arithmetic. */
const NOISE = 1e-7;

/** Rounds halves away from zero, as a trade server does. */
export function roundTo(value: number, digits: number): number {
  const scale = POWERS[digits]!;
  const rounded = Math.round(Math.abs(value) * scale + NOISE) / scale;
  return value < 0 && rounded !== 0 ? -rounded : rounded;
}

/** Clears the noise from a sum or difference of prices or volumes. */
export const exact = (value: number): number => roundTo(value, 9);
