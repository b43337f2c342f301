import type { Drawing, DrawingPoint } from '../../../../domain/drawing';
import { distanceBetween, distanceToSegment, nearest, type Point, type Segment } from './geometry';
import { anchorOf, pointOf, slotUnder, type Projection } from './projection';
import { barIn, slotAt, timeOfSlot } from './series';

/** A drawing as the chart needs it: anchored in time and price, never in pixels. */
export type Shape = Pick<Drawing, 'id' | 'tool' | 'points'>;

const FIB_RATIOS = [0, 0.236, 0.382, 0.5, 0.618, 0.786, 1];
/** Keeps a retracement readable on a timeframe where both of its ends share a bar. */
const NARROWEST_FIB = 24;
const MAGNET_REACH = 24;

export const handlesOf = (shape: Shape, view: Projection): Point[] =>
  shape.points.map((point) => pointOf(view, anchorOf(point)));

/** A retracement is measured back from the end of the move: 0 at its second point and 1 at its first. */
export function fibOf(shape: Shape, view: Projection) {
  const [start = 0, end = 0] = shape.points.map(({ price }) => Number(price));
  const xs = handlesOf(shape, view).map(({ x }) => x);
  const left = Math.min(...xs);
  return {
    left,
    right: Math.max(...xs, left + NARROWEST_FIB),
    levels: FIB_RATIOS.map((ratio) => {
      const price = end + (start - end) * ratio;
      return { ratio, price, y: view.y(price) };
    }),
  };
}

/** On the middle of a row of points, where a thin line is sharp. */
export const levelLine = (left: number, right: number, y: number): Segment => [
  { x: left, y: Math.round(y) + 0.5 },
  { x: right, y: Math.round(y) + 0.5 },
];

export function spineOf(shape: Shape, view: Projection): Segment {
  const [from = { x: 0, y: 0 }, to = from] = handlesOf(shape, view);
  return shape.tool === 'hline' ? levelLine(0, view.width, from.y) : [from, to];
}

function segmentsOf(shape: Shape, view: Projection): Segment[] {
  if (shape.tool !== 'fib') return [spineOf(shape, view)];
  const { left, right, levels } = fibOf(shape, view);
  return [spineOf(shape, view), ...levels.map(({ y }) => levelLine(left, right, y))];
}

export interface Grip {
  shape: Shape;
  /** Which of its points is held; null for the whole drawing. */
  handle: number | null;
}

/** What a pointer would take hold of. A handle wins over a line. */
export function gripAt(point: Point, shapes: Shape[], view: Projection, reach: number): Grip | null {
  const handles = shapes.flatMap((shape) =>
    handlesOf(shape, view).map((at, handle) => ({ shape, handle, at })),
  );
  const lines = shapes.flatMap((shape) =>
    segmentsOf(shape, view).map((line) => ({ shape, handle: null, line })),
  );
  return (
    nearest(handles, ({ at }) => distanceBetween(point, at), reach) ??
    nearest(lines, ({ line }) => distanceToSegment(point, line), reach)
  );
}

interface Snapping {
  digits: number;
  /** Pulls a point to the nearest open, high, low or close. */
  magnet: boolean;
}

export function drawingPointAt(point: Point, view: Projection, { digits, magnet }: Snapping): DrawingPoint {
  const slot = slotUnder(view, point.x);
  const bar = magnet ? barIn(view.series, slot) : undefined;
  const pulls = bar ? [bar.open, bar.close, bar.high, bar.low] : [];
  const pulled = nearest(pulls, (price) => Math.abs(view.y(price) - point.y), MAGNET_REACH);
  return {
    time: new Date(timeOfSlot(view.series, slot)).toISOString(),
    price: (pulled ?? view.y.invert(point.y)).toFixed(digits),
  };
}

/** Moves by whole bars. A point keeps its place within its bar, which shows on a shorter timeframe. */
export function shifted(shape: Shape, by: Point, view: Projection, digits: number): Shape {
  const { series } = view;
  const slots = Math.round(by.x / view.slotWidth);
  const rise = view.y.invert(by.y) - view.y.invert(0);
  const points = shape.points.map(anchorOf).map(({ time, price }) => {
    const from = slotAt(series, time);
    const moved = time - timeOfSlot(series, from) + timeOfSlot(series, from + slots);
    const inBar = slotAt(series, moved) === from + slots ? moved : timeOfSlot(series, from + slots);
    return { time: new Date(inBar).toISOString(), price: (price + rise).toFixed(digits) };
  });
  return { ...shape, points };
}
