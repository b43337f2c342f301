import { clamp } from './geometry';
import { lastSlotOf, type Series } from './series';

export type PriceRange = [low: number, high: number];

export interface Viewport {
  /** The slot at the plot's right edge; fractions count. */
  rightSlot: number;
  slotWidth: number;
  /** Null while the price axis fits what is in view. */
  prices: PriceRange | null;
}

export const USUAL_SLOT_WIDTH = 8;
const NARROWEST_SLOT = 1;
const WIDEST_SLOT = 60;
/** Empty room after the newest bar. */
const LEAD_WIDTH = 48;
const BARS_KEPT_IN_VIEW = 2;

export const viewportAtLatest = (series: Series, slotWidth: number): Viewport => ({
  rightSlot: lastSlotOf(series) + LEAD_WIDTH / slotWidth,
  slotWidth,
  prices: null,
});

export const showsLatest = (viewport: Viewport, series: Series): boolean =>
  viewport.rightSlot >= lastSlotOf(series);

export function keptOnBars(viewport: Viewport, series: Series, width: number): Viewport {
  const furthest = lastSlotOf(series) - BARS_KEPT_IN_VIEW + width / viewport.slotWidth;
  return {
    ...viewport,
    rightSlot: clamp(viewport.rightSlot, series.firstSlot + BARS_KEPT_IN_VIEW, furthest),
  };
}

/** `dy` is a share of the plot's height, and moves only a price axis that the trader has set. */
export function panned(viewport: Viewport, dx: number, dy: number): Viewport {
  const { rightSlot, slotWidth, prices } = viewport;
  const rise = prices ? dy * (prices[1] - prices[0]) : 0;
  return {
    slotWidth,
    rightSlot: rightSlot - dx / slotWidth,
    prices: prices && [prices[0] + rise, prices[1] + rise],
  };
}

/** Whatever is `fromRight` points from the right edge stays there. */
export function zoomed(viewport: Viewport, factor: number, fromRight: number): Viewport {
  const slotWidth = clamp(viewport.slotWidth * factor, NARROWEST_SLOT, WIDEST_SLOT);
  const pivot = viewport.rightSlot - fromRight / viewport.slotWidth;
  return { ...viewport, slotWidth, rightSlot: pivot + fromRight / slotWidth };
}

export function stretched([low, high]: PriceRange, factor: number): PriceRange {
  const middle = (low + high) / 2;
  const reach = ((high - low) / 2) * factor;
  return [middle - reach, middle + reach];
}
