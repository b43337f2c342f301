import type { Chart } from './chart';
import { clamp, type Point } from './geometry';
import { lastSlotOf } from './series';

interface KeyPress {
  key: string;
  shift: boolean;
  /** Control, or Command on a Mac. */
  command: boolean;
}

const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
const PRICE_STEP = 4;
const STEPS_WITH_SHIFT = 10;
const ZOOM_STEP = 1.25;

/** Moves the selected drawing, or else the crosshair, which pushes the view along at the edges. */
function step({ camera, sketch, controls }: Chart, way: Point, times: number): void {
  const { view } = camera.store.getState();
  const by = { x: way.x * times * view.slotWidth, y: way.y * times * PRICE_STEP };
  if (sketch.store.getState().selectedId) return sketch.nudge(by, view);

  const from = controls.store.getState().crosshair ?? {
    x: Math.min(view.x(lastSlotOf(view.series)), view.width),
    y: view.height / 2,
  };
  const wanted = from.x + by.x;
  const x = clamp(wanted, 0, view.width);
  if (x !== wanted) camera.panBy({ x: x - wanted, y: 0 });
  controls.hover({ x, y: clamp(from.y + by.y, 0, view.height) });
}

/** What a key does on the chart, or undefined if it is left to the browser. */
export function actionOfKey(chart: Chart, { key, shift, command }: KeyPress): (() => void) | undefined {
  const { camera, sketch, controls } = chart;
  if (command) return key.toLowerCase() === 'z' && !shift ? sketch.undo : undefined;
  const way = ARROWS[key];
  if (way) return () => step(chart, way, shift ? STEPS_WITH_SHIFT : 1);

  const { width } = camera.store.getState().view;
  const { crosshair } = controls.store.getState();
  const zoomBy = (factor: number) => () => camera.zoomAt(crosshair?.x ?? width, factor);
  const actions: Record<string, () => void> = {
    '+': zoomBy(ZOOM_STEP),
    '=': zoomBy(ZOOM_STEP),
    '-': zoomBy(1 / ZOOM_STEP),
    PageUp: () => camera.panBy({ x: width / 2, y: 0 }),
    PageDown: () => camera.panBy({ x: -width / 2, y: 0 }),
    End: camera.jumpToLatest,
    Enter: () => crosshair && controls.tap(crosshair, 'mouse'),
    Escape: sketch.cancel,
    Delete: sketch.removeSelected,
    Backspace: sketch.removeSelected,
  };
  return actions[key];
}
