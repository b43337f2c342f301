import { clamp, pathOfBox, pathOfSegments } from './geometry';
import type { Projection } from './projection';
import { fibOf, levelLine, spineOf, type Shape } from './shapes';

export const FIB_LABEL = { width: 124, height: 14 };
const USUAL_TEXT_WIDTH = 104;
/** Clear of a handle. */
const LABEL_INSET = 10;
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

interface FibLabel {
  key: string;
  ratio: number;
  price: number;
  left: number;
  top: number;
}

const overlap = (a: FibLabel, b: FibLabel): boolean =>
  Math.abs(a.top - b.top) < FIB_LABEL.height - 2 && Math.abs(a.left - b.left) < USUAL_TEXT_WIDTH;

/**
 * Labels end just left of a retracement, and move onto it where the plot's edge would cut them. Where two
 * retracements want the same spot, the later one has it.
 */
export function fibLabelsOf(shapes: Shape[], sheet: Projection, plotWidth: number): FibLabel[] {
  const plotLeft = (sheet.width - plotWidth) / 2;
  const labels: FibLabel[] = [];
  for (const { shape, left, right, levels } of fibsOn(shapes, sheet).reverse()) {
    const end = Math.round(Math.max(left - LABEL_INSET, Math.min(plotLeft + USUAL_TEXT_WIDTH, right)));
    levels.sort((a, b) => RATIOS_BY_RANK.indexOf(a.ratio) - RATIOS_BY_RANK.indexOf(b.ratio));
    for (const { ratio, price, y } of levels) {
      const top = Math.round(y - FIB_LABEL.height / 2);
      const label = { key: `${shape.id} ${ratio}`, ratio, price, left: end - FIB_LABEL.width, top };
      if (y >= 0 && y <= sheet.height && !labels.some((other) => overlap(label, other))) labels.push(label);
    }
  }
  return labels;
}
