import type { Projection } from './projection';
import type { Shape } from './shapes';

/** Older bars are asked for this many screens early, so that a pan seldom meets their absence. */
const SCREENS_AHEAD = 2;
/** A week of M1. Beyond the loaded bars, a point's place is an estimate. */
const MOST_BARS_FOR_DRAWINGS = 10_000;

/** Also true while a line reaches back past the loaded bars, since its slope depends on how many there are. */
export function needsOlderBars({ series, fromSlot, toSlot }: Projection, shapes: Shape[]): boolean {
  const [first] = series.bars;
  if (!first || series.olderCursor === null) return false;
  if (fromSlot - series.firstSlot < SCREENS_AHEAD * (toSlot - fromSlot)) return true;
  const start = new Date(first.time).toISOString();
  return (
    series.bars.length < MOST_BARS_FOR_DRAWINGS &&
    shapes.some(
      ({ points }) => points.some(({ time }) => time < start) && points.some(({ time }) => time >= start),
    )
  );
}
