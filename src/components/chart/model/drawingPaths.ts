import { clamp, pathOfBox, pathOfSegments } from './geometry';
import type { Projection } from './projection';
import { fibOf, levelLine, spineOf, type Shape } from './shapes';

const LABEL_WIDTH = 112;
const LABEL_INSET = 10;
const LABEL_GAP = 12;
/** The zone that most traders watch, which is shaded. */
const SHADED_RATIOS = [0.382, 0.618];
/** Which labels a squeezed retracement keeps. */
const RATIOS_BY_RANK = [0, 1, 0.618, 0.382, 0.5, 0.236, 0.786];

const fibsOn = (shapes: Shape[], sheet: Projection) =>
  shapes
    .filter(({ tool }) => tool === 'fib')
    .map((shape) => ({ shape, ...fibOf(shape, sheet) }))
    .filter(({ left, right }) => right > 0 && left < sheet.width);

export function drawingPathsOf(shapes: Shape[], sheet: Projection) {
  const fibs = fibsOn(shapes, sheet);
  const spines = (some: Shape[]) =>
    pathOfSegments(
      some.map((shape) => spineOf(shape, sheet)),
      sheet,
    );
  const levels = fibs.flatMap(({ left, right, levels }) => levels.map(({ y }) => levelLine(left, right, y)));
  const bands = fibs.map(({ left, right, levels }) => {
    const ys = levels
      .filter(({ ratio }) => SHADED_RATIOS.includes(ratio))
      .map(({ y }) => clamp(y, 0, sheet.height));
    const [x, top] = [Math.max(left, 0), Math.min(...ys)];
    return pathOfBox(x, top, Math.min(right, sheet.width) - x, Math.max(...ys) - top);
  });
  return {
    lines: spines(shapes.filter(({ tool }) => tool !== 'fib')),
    fibSpines: spines(fibs.map(({ shape }) => shape)),
    fibLevels: pathOfSegments(levels, sheet),
    fibBands: bands.join(''),
  };
}

export interface FibLabel {
  key: string;
  ratio: number;
  price: number;
  x: number;
  y: number;
}

/** Labels stand at a retracement's left end, or at the plot's left edge once that end is out of sight. */
export function fibLabelsOf(shapes: Shape[], sheet: Projection, plotWidth: number): FibLabel[] {
  const plotLeft = (sheet.width - plotWidth) / 2;
  return fibsOn(shapes, sheet).flatMap(({ shape, left, right, levels }) => {
    const x = Math.round(Math.max(left, Math.min(plotLeft, right - LABEL_WIDTH))) + LABEL_INSET;
    const labels: FibLabel[] = [];
    levels.sort((a, b) => RATIOS_BY_RANK.indexOf(a.ratio) - RATIOS_BY_RANK.indexOf(b.ratio));
    for (const { ratio, price, y } of levels) {
      if (y < 0 || y > sheet.height || labels.some((label) => Math.abs(label.y - y) < LABEL_GAP)) continue;
      labels.push({ key: `${shape.id} ${ratio}`, ratio, price, x, y: Math.round(y) });
    }
    return labels;
  });
}
