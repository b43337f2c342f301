import { createStore } from 'zustand/vanilla';
import { clamp, type Point, type Size } from './geometry';
import { project, type Projection } from './projection';
import { lastSlotOf, type Series } from './series';
import { lasts, sheetAround } from './sheet';
import {
  keptOnBars,
  panned,
  showsLatest,
  stretched,
  USUAL_SLOT_WIDTH,
  viewportAtLatest,
  zoomed,
  type Viewport,
} from './viewport';

interface CameraState {
  viewport: Viewport;
  /** What the plot shows now. */
  view: Projection;
  /** What is to be drawn, and then slid into view. */
  sheet: Projection;
  /** From the first frame of a pan or zoom until it has come to rest. */
  moving: boolean;
}

/** How long the view must rest before the sheet is drawn true again. */
const REST_MS = 150;
/** A flick loses 1/e of its speed in this time, as a scrolled list does. */
const GLIDE_MS = 325;
/** Points a millisecond. */
const SLOWEST_FLICK = 0.15;
const SLOWEST_GLIDE = 0.02;
/** How far the price axis can be pulled from the range that fits. */
const MOST_PRICE_ZOOM = 1_000;

const UNMEASURED: Size = { width: 1, height: 1 };

/** Moves the view over a series, and decides when the sheet has to be drawn again. */
export function createCamera(firstSeries: Series) {
  let series = firstSeries;
  /** Ahead of `series` by the ticks that came while the view moved. */
  let newest = firstSeries;
  let size = UNMEASURED;
  let viewport = viewportAtLatest(series, USUAL_SLOT_WIDTH);
  let glide: { speed: number; since: number } | null = null;
  let frame: number | undefined;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function drawnTrue(): CameraState {
    const view = project(series, viewport, size);
    return { viewport, view, sheet: sheetAround(view, { spare: true }), moving: restTimer !== undefined };
  }

  const store = createStore(drawnTrue);

  function cutTo(wanted: Viewport): void {
    series = newest;
    viewport = keptOnBars(wanted, series, size.width);
    store.setState(drawnTrue());
  }

  function rest(): void {
    restTimer = undefined;
    if (frame === undefined) cutTo(viewport);
  }

  /** However many moves arrive, the screen hears of one a frame. */
  function moveTo(wanted: Viewport): void {
    viewport = keptOnBars(wanted, series, size.width);
    frame ??= requestAnimationFrame(showFrame);
  }

  function glideOn({ speed, since }: NonNullable<typeof glide>): void {
    const now = performance.now();
    const kept = Math.exp((since - now) / GLIDE_MS);
    glide = Math.abs(speed * kept) > SLOWEST_GLIDE ? { speed: speed * kept, since: now } : null;
    moveTo(panned(viewport, speed * GLIDE_MS * (1 - kept), 0));
  }

  function showFrame(): void {
    frame = undefined;
    if (glide) glideOn(glide);
    const view = project(series, viewport, size);
    const { sheet } = store.getState();
    const spare = view.slotWidth === sheet.slotWidth;
    store.setState({
      viewport,
      view,
      sheet: lasts(sheet, view) ? sheet : sheetAround(view, { spare }),
      moving: true,
    });
    clearTimeout(restTimer);
    restTimer = setTimeout(rest, REST_MS);
  }

  return {
    store,
    panBy: ({ x, y }: Point) => moveTo(panned(viewport, x, y / size.height)),
    zoomAt: (x: number, factor: number) => moveTo(zoomed(viewport, factor, size.width - x)),
    fitPrices: () => cutTo({ ...viewport, prices: null }),

    flick(pointsPerMs: number): void {
      if (Math.abs(pointsPerMs) < SLOWEST_FLICK) return;
      glide = { speed: pointsPerMs, since: performance.now() };
      moveTo(viewport);
    },

    stopGliding(): void {
      glide = null;
    },

    stretchPrices(factor: number): void {
      const fitted = project(series, { ...viewport, prices: null }, size).prices;
      const prices = viewport.prices ?? fitted;
      const toFit = (fitted[1] - fitted[0]) / (prices[1] - prices[0]);
      const allowed = clamp(factor, toFit / MOST_PRICE_ZOOM, toFit * MOST_PRICE_ZOOM);
      moveTo({ ...viewport, prices: stretched(prices, allowed) });
    },

    jumpToLatest(): void {
      glide = null;
      cutTo(viewportAtLatest(series, viewport.slotWidth));
    },

    /** A new bar pushes the view along only while the newest is in sight. */
    show(next: Series): void {
      if (next === newest) return;
      newest = next;
      const arrived = showsLatest(viewport, series) ? lastSlotOf(next) - lastSlotOf(series) : 0;
      // While the view moves, a tick waits for it to rest instead of costing a frame.
      const canWait = restTimer !== undefined && arrived === 0 && next.firstSlot === series.firstSlot;
      if (!canWait) cutTo({ ...viewport, rightSlot: viewport.rightSlot + arrived });
    },

    resize(next: Size): void {
      if (next.width === size.width && next.height === size.height) return;
      const isFirstLayout = size === UNMEASURED;
      size = next;
      cutTo(isFirstLayout ? viewportAtLatest(series, USUAL_SLOT_WIDTH) : viewport);
    },

    stop(): void {
      if (frame !== undefined) cancelAnimationFrame(frame);
      clearTimeout(restTimer);
      [glide, frame, restTimer] = [null, undefined, undefined];
    },
  };
}

export type Camera = ReturnType<typeof createCamera>;
