import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { Size } from './geometry';
import { barsBetween, slotAt, type Series } from './series';
import { stretched, type PriceRange, type Viewport } from './viewport';

/** Where a series lands in a box: `x` takes a slot to its middle, and `y` takes a price. */
export interface Projection extends Size {
  series: Series;
  slotWidth: number;
  /** The viewport's, where `x` is rounded to whole points. */
  rightSlot: number;
  fromSlot: number;
  toSlot: number;
  prices: PriceRange;
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
}

/** The extremes keep a tenth of the height clear above and below. */
const HEADROOM = 1.25;
/** The least range, as a share of the price, for bars that have not moved. */
const FLAT_RANGE = 0.0002;

export function rangeAround(low: number, high: number): PriceRange {
  if (low > high) return [0, 1];
  const missing = Math.max(0, (Math.abs(high) || 1) * FLAT_RANGE - (high - low)) / 2;
  return stretched([low - missing, high + missing], HEADROOM);
}

function fittedRange(series: Series, fromSlot: number, toSlot: number): PriceRange {
  let [low, high] = [Infinity, -Infinity];
  for (const bar of barsBetween(series, fromSlot, toSlot)) {
    if (bar.low < low) low = bar.low;
    if (bar.high > high) high = bar.high;
  }
  return rangeAround(low, high);
}

export function project(series: Series, viewport: Viewport, { width, height }: Size): Projection {
  const { slotWidth, rightSlot } = viewport;
  // Any two views are whole points apart, so that a redraw never shifts a bar against its neighbours.
  const right = Math.round(rightSlot * slotWidth) / slotWidth;
  const left = right - width / slotWidth;
  const [fromSlot, toSlot] = [Math.round(left), Math.round(right)];
  const prices = viewport.prices ?? fittedRange(series, fromSlot, toSlot);
  const x = scaleLinear([left, right], [0, width]);
  const y = scaleLinear(prices, [height, 0]);
  return { series, width, height, slotWidth, rightSlot, fromSlot, toSlot, prices, x, y };
}

export interface Anchor {
  time: number;
  price: number;
}

export const anchorOf = ({ time, price }: { time: string; price: string }): Anchor => ({
  time: Date.parse(time),
  price: Number(price),
});

export const pointOf = ({ series, x, y }: Projection, { time, price }: Anchor) => ({
  x: x(slotAt(series, time)),
  y: y(price),
});

/** It stays the same throughout a zoom around `x`. */
export const slotUnder = ({ rightSlot, slotWidth, width }: Projection, x: number): number =>
  Math.round(rightSlot - (width - x) / slotWidth);
