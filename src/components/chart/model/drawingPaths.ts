import type { PriceLine } from './chart';
import { clamp, pathOfBox, pathOfSegments, type Size } from './geometry';
import type { Projection } from './projection';
import { LABEL_HEIGHT, nameTops, widthOfLabel } from './rowTops';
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

/** Where on the sheet the names of price lines lie, while the plot shows the sheet's middle. */
function namesOver(sheet: Projection, plot: Size, lines: PriceLine[]) {
  const named = lines.filter(({ label }) => label);
  if (named.length === 0) return [];
  const plotTop = (sheet.height - plot.height) / 2;
  const y = (price: number) => sheet.y(price) - plotTop;
  const tops = nameTops(named, { height: plot.height, y });
  return named.flatMap(({ key, price, label, labelBeyond }) => {
    const top = tops.get(key);
    const text = y(price) < 0 || y(price) > plot.height ? labelBeyond : label;
    return top === undefined || !text
      ? []
      : { y: plotTop + top + LABEL_HEIGHT / 2, width: widthOfLabel(text) };
  });
}

/** On its level's side of a price line, which would strike it through. */
const topClearOf = (lineY: number, levelY: number): number =>
  levelY < lineY
    ? Math.min(levelY - FIB_LABEL.height / 2, lineY - FIB_LABEL.height)
    : Math.max(levelY - FIB_LABEL.height / 2, lineY + 2);

/**
 * Labels end just left of a retracement, and move onto it where the plot's edge would cut them. One that a
 * price line's name would cover steps past it. Where two retracements want the same spot, the later one has it.
 */
export function fibLabelsOf(shapes: Shape[], sheet: Projection, plot: Size, lines: PriceLine[]): FibLabel[] {
  const plotLeft = (sheet.width - plot.width) / 2;
  const names = namesOver(sheet, plot, lines);
  const labels: FibLabel[] = [];
  for (const { shape, left, right, levels } of fibsOn(shapes, sheet).reverse()) {
    const end = Math.round(Math.max(left - LABEL_INSET, Math.min(plotLeft + USUAL_TEXT_WIDTH, right)));
    const inTheWay = names.filter(({ width }) => end > plotLeft && end < plotLeft + width + USUAL_TEXT_WIDTH);
    levels.sort((a, b) => RATIOS_BY_RANK.indexOf(a.ratio) - RATIOS_BY_RANK.indexOf(b.ratio));
    for (const { ratio, price, y } of levels) {
      const name = inTheWay.find((each) => Math.abs(each.y - y) < (LABEL_HEIGHT + FIB_LABEL.height) / 2);
      const ownEnd = name ? plotLeft + Math.min(name.width + USUAL_TEXT_WIDTH, plot.width) : end;
      const top = Math.round(name ? topClearOf(name.y, y) : y - FIB_LABEL.height / 2);
      const label = { key: `${shape.id} ${ratio}`, ratio, price, left: ownEnd - FIB_LABEL.width, top };
      if (y >= 0 && y <= sheet.height && !labels.some((other) => overlap(label, other))) labels.push(label);
    }
  }
  return labels;
}
