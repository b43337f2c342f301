import { project, type Projection } from './projection';
import { stretched } from './viewport';

/**
 * The chart is drawn on a sheet larger than the plot. A pan only slides and stretches that sheet, which
 * costs a fraction of drawing it again.
 */

/** On each side, as a share of the plot. */
const SPARE_WIDTH = 0.6;
const SPARE_HEIGHT = 0.4;

interface Leeway {
  /** Room left on every side, as a share of the plot. */
  margin: number;
  /** Labels on the sheet stretch with it, which soon shows. */
  mostStretch: number;
}
const AMPLE: Leeway = { margin: 0.1, mostStretch: 1.3 };
const BARE: Leeway = { margin: 0, mostStretch: 1.5 };

/** Eight points are whole pixels at every usual screen density, so a sheet at rest is not blurred. */
const inWholePixels = (points: number): number => Math.round(points / 8) * 8;

/** A zoom redraws on every frame, so it asks for no spare room. */
export function sheetAround(view: Projection, { spare }: { spare: boolean }): Projection {
  if (!spare) return view;
  const spareWidth = inWholePixels(view.width * SPARE_WIDTH);
  const height = view.height + 2 * inWholePixels(view.height * SPARE_HEIGHT);
  return project(
    view.series,
    {
      rightSlot: view.x.invert(view.width + spareWidth),
      slotWidth: view.slotWidth,
      prices: stretched(view.prices, height / view.height),
    },
    { width: view.width + 2 * spareWidth, height },
  );
}

/** Where the sheet's top left corner goes in the plot, and how far it is stretched from there. */
export function placementOf(sheet: Projection, view: Projection) {
  const top = view.y(sheet.prices[1]);
  return {
    left: Math.round(view.x(sheet.x.invert(0))),
    top,
    stretch: (view.y(sheet.prices[0]) - top) / sheet.height,
  };
}

function coversWith({ margin, mostStretch }: Leeway, sheet: Projection, view: Projection): boolean {
  const { left, top, stretch } = placementOf(sheet, view);
  return (
    sheet.slotWidth === view.slotWidth &&
    Math.max(stretch, 1 / stretch) <= mostStretch &&
    Math.min(-left, left + sheet.width - view.width) >= margin * view.width &&
    Math.min(-top, top + sheet.height * stretch - view.height) >= margin * view.height
  );
}

/** False once the next sheet should be started, so that it is ready when this one runs out. */
export const lasts = (sheet: Projection, view: Projection): boolean => coversWith(AMPLE, sheet, view);

export const covers = (sheet: Projection, view: Projection): boolean => coversWith(BARE, sheet, view);
