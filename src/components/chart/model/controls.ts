import { createStore } from 'zustand/vanilla';
import type { Trade } from '../../../../domain/trade';
import type { Camera } from './camera';
import { clamp, distanceBetween, type Point } from './geometry';
import type { Sketch } from './sketch';
import { tradeAt, type TradeMark } from './tradeMarks';

type Device = 'finger' | 'mouse';
type Cursor = 'crosshair' | 'pointer' | 'grabbing' | 'ns-resize' | 'ew-resize';

interface PointerState {
  crosshair: Point | null;
  cursor: Cursor;
  marks: TradeMark[];
  /** The trade whose marker was last pressed. */
  trade: Trade | null;
}

interface Drag {
  move(at: Point, step: Point): void;
  end?(at: Point, pointsPerMs: number): void;
  /** Set if the drag changes a drawing, which a second finger or a lost touch must not keep. */
  sketching?: boolean;
}

interface Touch {
  device: Device;
  pinching: boolean;
  start: Point;
  last: Point;
  movedAt: number;
  /** Missing for as long as the touch may still be a tap. */
  drag?: Drag;
}

/** A press that moves less than this is a tap. */
const SLOP: Record<Device, number> = { finger: 8, mouse: 3 };
const HOLD_MS = 350;
/** How far from a line or marker a press still hits it. */
const REACH: Record<Device, number> = { finger: 22, mouse: 7 };
/** Dragging an axis this far scales it by e. */
const AXIS_DRAG = 200;
/** On the web, the speed reported at a release is that of the last move, however long ago. */
const RESTED_MS = 100;

/** Turns what a finger or mouse does into moves of the camera, edits of the sketch and the crosshair. */
export function createControls(camera: Camera, sketch: Sketch) {
  const store = createStore<PointerState>(() => ({
    crosshair: null,
    cursor: 'crosshair',
    marks: [],
    trade: null,
  }));
  const view = () => camera.store.getState().view;
  let touch: Touch | null = null;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  const inPlot = ({ x, y }: Point): Point => ({
    x: clamp(x, 0, view().width),
    y: clamp(y, 0, view().height),
  });
  const pointAt = (at: Point | null) => store.setState({ crosshair: at && inPlot(at) });
  const markedAt = (at: Point, device: Device) => tradeAt(at, store.getState().marks, view(), REACH[device]);

  function areaAt({ x, y }: Point) {
    if (x > view().width) return 'prices';
    return y > view().height ? 'times' : 'plot';
  }

  function startPan(): Drag {
    store.setState({ crosshair: null, cursor: 'grabbing' });
    return { move: (_, step) => camera.panBy(step), end: (_, speed) => camera.flick(speed) };
  }

  function startDrawing(start: Point): Drag {
    if (!sketch.store.getState().draft) sketch.begin(start, view());
    return {
      sketching: true,
      move: (at) => sketch.aim(inPlot(at), view()),
      end: (at) => sketch.place(inPlot(at), view()),
    };
  }

  function startEditing(start: Point, device: Device): Drag | null {
    const grip = sketch.grip(start, view(), REACH[device]);
    // A finger covers a lot of chart, so it moves only a drawing that it has tapped first.
    if (!grip || (device === 'finger' && grip.shape.id !== sketch.store.getState().selectedId)) return null;
    const moveBy = sketch.take(grip, view());
    return {
      sketching: true,
      move: (at) => moveBy({ x: inPlot(at).x - start.x, y: inPlot(at).y - start.y }),
      end: sketch.drop,
    };
  }

  function startDrag(start: Point, device: Device): Drag {
    const area = areaAt(start);
    if (area === 'prices') return { move: (_, step) => camera.stretchPrices(Math.exp(step.y / AXIS_DRAG)) };
    if (area === 'times')
      return { move: (_, step) => camera.zoomAt(view().width, Math.exp(-step.x / AXIS_DRAG)) };
    return (sketch.store.getState().tool ? startDrawing(start) : startEditing(start, device)) ?? startPan();
  }

  function hover(at: Point | null): void {
    if (touch?.drag) return;
    const area = at && areaAt(at);
    if (!at || area !== 'plot') {
      return store.setState({ crosshair: null, cursor: area === 'prices' ? 'ns-resize' : 'ew-resize' });
    }
    sketch.aim(at, view());
    const target =
      !sketch.store.getState().tool && (sketch.grip(at, view(), REACH.mouse) ?? markedAt(at, 'mouse'));
    store.setState({ crosshair: at, cursor: target ? 'pointer' : 'crosshair' });
  }

  function tap(at: Point, device: Device): void {
    if (areaAt(at) !== 'plot') return;
    const { tool, selectedId } = sketch.store.getState();
    if (tool) return sketch.place(at, view());
    const before = store.getState();
    const trade = markedAt(at, device);
    const shape = trade ? undefined : sketch.grip(at, view(), REACH[device])?.shape;
    sketch.select(shape?.id ?? null);
    store.setState({ trade });
    const changedSomething = trade ?? shape ?? selectedId ?? before.trade ?? before.crosshair;
    if (device === 'finger') pointAt(changedSomething ? null : at);
  }

  /** A finger that rests brings up the crosshair, and then carries it. */
  function hold(): void {
    if (!touch || touch.drag || areaAt(touch.start) !== 'plot' || sketch.store.getState().tool) return;
    touch.drag = startEditing(touch.start, touch.device) ?? { move: pointAt };
    pointAt(touch.start);
  }

  function endTouch(): Touch | null {
    const ended = touch;
    touch = null;
    clearTimeout(holdTimer);
    if (ended?.drag?.sketching) pointAt(null);
    return ended;
  }

  return {
    store,
    hover,
    tap,
    pinch: (factor: number) => camera.zoomAt(Math.min(touch?.last.x ?? Infinity, view().width), factor),

    /** The trade that was pressed stays chosen for as long as it is marked. */
    showMarks(marks: TradeMark[]): void {
      const chosenId = store.getState().trade?.id;
      store.setState({ marks, trade: marks.find(({ trade }) => trade.id === chosenId)?.trade ?? null });
    },

    press(at: Point, device: Device): void {
      camera.stopGliding();
      endTouch();
      touch = { start: at, last: at, device, pinching: false, movedAt: 0 };
      if (device === 'finger') holdTimer = setTimeout(hold, HOLD_MS);
    },

    /** A second finger turns whatever was going on into a pan, which a pinch zooms around. */
    moveFingers(middle: Point, step: Point): void {
      if (!touch) return;
      if (touch.drag?.sketching) sketch.letGo();
      touch = { ...touch, last: middle, pinching: true, drag: touch.pinching ? touch.drag : startPan() };
      camera.panBy(step);
    },

    move(at: Point): void {
      if (!touch) return;
      if (touch.pinching) touch = { ...touch, last: at, pinching: false };
      if (!touch.drag && distanceBetween(touch.start, at) < SLOP[touch.device]) return;
      touch.drag ??= startDrag(touch.start, touch.device);
      touch.drag.move(at, { x: at.x - touch.last.x, y: at.y - touch.last.y });
      if (touch.drag.sketching) pointAt(at);
      touch.last = at;
      touch.movedAt = performance.now();
    },

    release(pointsPerMs: number): void {
      const ended = endTouch();
      if (!ended) return;
      const { start, last, device, drag, movedAt } = ended;
      if (drag) drag.end?.(last, performance.now() - movedAt > RESTED_MS ? 0 : pointsPerMs);
      else tap(start, device);
      store.setState({ cursor: 'crosshair' });
    },

    /** The system took the touch away. */
    lose(): void {
      if (endTouch()?.drag?.sketching) sketch.letGo();
    },
  };
}

export type Controls = ReturnType<typeof createControls>;
