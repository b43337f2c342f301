import { createStore } from 'zustand/vanilla';
import { clamp, type Point, type Size } from './geometry';
import { project, type Projection } from './projection';
import { lastSlotOf, type Series } from './series';
import { covers, sheetAround } from './sheet';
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
  /** What was last drawn. */
  sheet: Projection;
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
  let size = UNMEASURED;
  let restTimer: ReturnType<typeof setTimeout> | undefined;
  let glideFrame = 0;

  function framed(wanted: Viewport) {
    const viewport = keptOnBars(wanted, series, size.width);
    return { viewport, view: project(series, viewport, size) };
  }

  function drawn(wanted: Viewport): CameraState {
    const { viewport, view } = framed(wanted);
    return { viewport, view, sheet: sheetAround(view, { spare: true }) };
  }

  const store = createStore(() => drawn(viewportAtLatest(series, USUAL_SLOT_WIDTH)));
  const current = () => store.getState().viewport;

  function rest(): void {
    restTimer = undefined;
    store.setState(drawn(current()));
  }

  function moveTo(wanted: Viewport): void {
    const { viewport, view } = framed(wanted);
    const { sheet } = store.getState();
    const spare = view.slotWidth === sheet.slotWidth;
    store.setState({ viewport, view, sheet: covers(sheet, view) ? sheet : sheetAround(view, { spare }) });
    clearTimeout(restTimer);
    restTimer = setTimeout(rest, REST_MS);
  }

  const stopGliding = () => cancelAnimationFrame(glideFrame);
  const panBy = ({ x, y }: Point) => moveTo(panned(current(), x, y / size.height));

  function glide(speed: number, since: number): void {
    glideFrame = requestAnimationFrame(() => {
      const now = performance.now();
      const kept = Math.exp((since - now) / GLIDE_MS);
      panBy({ x: speed * GLIDE_MS * (1 - kept), y: 0 });
      if (Math.abs(speed * kept) > SLOWEST_GLIDE) glide(speed * kept, now);
    });
  }

  return {
    store,
    panBy,
    stopGliding,

    flick(pointsPerMs: number): void {
      stopGliding();
      if (Math.abs(pointsPerMs) > SLOWEST_FLICK) glide(pointsPerMs, performance.now());
    },

    zoomAt: (x: number, factor: number) => moveTo(zoomed(current(), factor, size.width - x)),

    stretchPrices(factor: number): void {
      const spanOf = ({ prices }: Projection) => prices[1] - prices[0];
      const { view } = store.getState();
      const toFit = spanOf(framed({ ...current(), prices: null }).view) / spanOf(view);
      const allowed = clamp(factor, toFit / MOST_PRICE_ZOOM, toFit * MOST_PRICE_ZOOM);
      moveTo({ ...current(), prices: stretched(view.prices, allowed) });
    },

    fitPrices: () => store.setState(drawn({ ...current(), prices: null })),

    jumpToLatest(): void {
      stopGliding();
      store.setState(drawn(viewportAtLatest(series, current().slotWidth)));
    },

    /** A new bar pushes the view along only while the newest is in sight. */
    show(next: Series): void {
      if (next === series) return;
      const arrived = showsLatest(current(), series) ? lastSlotOf(next) - lastSlotOf(series) : 0;
      const fillsBlank =
        next.firstSlot < series.firstSlot && store.getState().sheet.fromSlot < series.firstSlot;
      const wanted = { ...current(), rightSlot: current().rightSlot + arrived };
      series = next;
      // While the view moves, a tick waits for the next redraw instead of costing a frame.
      const canWait = restTimer !== undefined && arrived === 0 && !fillsBlank;
      store.setState(canWait ? framed(wanted) : drawn(wanted));
    },

    resize(next: Size): void {
      if (next.width === size.width && next.height === size.height) return;
      const isFirstLayout = size === UNMEASURED;
      size = next;
      store.setState(drawn(isFirstLayout ? viewportAtLatest(series, USUAL_SLOT_WIDTH) : current()));
    },

    stop(): void {
      stopGliding();
      clearTimeout(restTimer);
      restTimer = undefined;
    },
  };
}

export type Camera = ReturnType<typeof createCamera>;
