export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Segment = [Point, Point];

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

export const distanceBetween = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

const pointAlong = ([from, to]: Segment, share: number): Point => ({
  x: from.x + share * (to.x - from.x),
  y: from.y + share * (to.y - from.y),
});

export function distanceToSegment(point: Point, segment: Segment): number {
  const [from, to] = segment;
  const along = (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
  const share = clamp(along / (distanceBetween(from, to) ** 2 || 1), 0, 1);
  return distanceBetween(point, pointAlong(segment, share));
}

/** The item with the least distance, if that is within `reach`. */
export function nearest<Item>(items: Item[], distanceOf: (item: Item) => number, reach: number): Item | null {
  let best: Item | null = null;
  let least = reach;
  for (const item of items) {
    const distance = distanceOf(item);
    if (distance <= least) [best, least] = [item, distance];
  }
  return best;
}

/** The part inside the box. A line from a daily chart can be a million points long on M1. */
function clipSegment(segment: Segment, { width, height }: Size): Segment | null {
  const [from, to] = segment;
  let [enter, leave] = [0, 1];
  for (const [start, run, limit] of [
    [from.x, to.x - from.x, width],
    [from.y, to.y - from.y, height],
  ] as const) {
    if (run === 0) {
      if (start < 0 || start > limit) return null;
      continue;
    }
    const crossings = [-start / run, (limit - start) / run];
    enter = Math.max(enter, Math.min(...crossings));
    leave = Math.min(leave, Math.max(...crossings));
  }
  return enter > leave ? null : [pointAlong(segment, enter), pointAlong(segment, leave)];
}

const tenths = (value: number): number => Math.round(value * 10) / 10;

export const moveTo = ({ x, y }: Point): string => `M${tenths(x)} ${tenths(y)}`;

/** One SVG path for many lines: an element costs far more than its length. */
export function pathOfSegments(segments: Segment[], box: Size): string {
  let path = '';
  for (const segment of segments) {
    const inside = clipSegment(segment, box);
    if (inside) path += `${moveTo(inside[0])}L${tenths(inside[1].x)} ${tenths(inside[1].y)}`;
  }
  return path;
}

export const pathOfBox = (x: number, y: number, width: number, height: number): string =>
  `M${x} ${y}h${width}v${height}h${-width}z`;
