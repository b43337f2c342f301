import { pathOfBox } from './geometry';
import type { Projection } from './projection';
import { barIn } from './series';

const BODY_SHARE = 0.8;

/** All candles as two filled paths. They are measured in the screen's own pixels, so their edges are sharp. */
export function candlePathsOf({ series, fromSlot, toSlot, slotWidth, x, y }: Projection, pixelRatio = 1) {
  const wickWidth = Math.max(1, Math.floor(pixelRatio));
  const overhang = Math.floor((slotWidth * pixelRatio * BODY_SHARE - wickWidth) / 2);

  function box(left: number, width: number, high: number, low: number): string {
    const top = Math.round(y(high) * pixelRatio);
    return pathOfBox(left, top, width, Math.max(wickWidth, Math.round(y(low) * pixelRatio) - top));
  }

  const paths = { rising: '', falling: '' };
  for (let slot = Math.max(fromSlot, series.firstSlot); slot <= toSlot; slot++) {
    const bar = barIn(series, slot);
    if (!bar) break;
    const { open, high, low, close } = bar;
    const left = Math.round(x(slot) * pixelRatio);
    const body =
      overhang > 0
        ? box(left - overhang, wickWidth + 2 * overhang, Math.max(open, close), Math.min(open, close))
        : '';
    paths[close >= open ? 'rising' : 'falling'] += box(left, wickWidth, high, low) + body;
  }
  return paths;
}
