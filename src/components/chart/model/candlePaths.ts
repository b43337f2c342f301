import { pathOfBox } from './geometry';
import type { Projection } from './projection';
import { barIn } from './series';

const BODY_SHARE = 0.8;

/** All candles as two filled paths, on whole points so that their edges are sharp. */
export function candlePathsOf({ series, fromSlot, toSlot, slotWidth, x, y }: Projection) {
  // A body is an odd number of points wide, which puts the wick in its middle.
  const halfBody = Math.max(0, Math.floor((slotWidth * BODY_SHARE - 1) / 2));
  const paths = { rising: '', falling: '' };
  for (let slot = Math.max(fromSlot, series.firstSlot); slot <= toSlot; slot++) {
    const bar = barIn(series, slot);
    if (!bar) break;
    const middle = Math.round(x(slot));
    const box = (half: number, high: number, low: number) => {
      const top = Math.round(y(high));
      return pathOfBox(middle - half, top, 2 * half + 1, Math.max(1, Math.round(y(low)) - top));
    };
    const body = halfBody ? box(halfBody, Math.max(bar.open, bar.close), Math.min(bar.open, bar.close)) : '';
    paths[bar.close >= bar.open ? 'rising' : 'falling'] += box(0, bar.high, bar.low) + body;
  }
  return paths;
}
