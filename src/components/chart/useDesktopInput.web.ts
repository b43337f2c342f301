import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Chart } from './model/chart';
import { clamp } from './model/geometry';
import { actionOfKey } from './model/keys';
import type { ChartElements } from './useDesktopInput.native';

/** Wheel travel that zooms by e. A trackpad's pinch comes as a wheel with Control, in far smaller steps. */
const WHEEL_TRAVEL = 700;
const PINCH_TRAVEL = 100;
const LARGEST_STEP = 0.5;
const POINTS_A_LINE = 32;

const isOnPriceAxis = ({ camera }: Chart, event: MouseEvent): boolean =>
  event.offsetX > camera.store.getState().view.width;

function turnWheel(chart: Chart, event: WheelEvent): void {
  const { camera } = chart;
  event.preventDefault();
  const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : POINTS_A_LINE;
  const [across, down] = [event.deltaX * unit, event.deltaY * unit];
  camera.stopGliding();
  if (event.shiftKey || Math.abs(across) > Math.abs(down))
    return camera.panBy({ x: -(across || down), y: 0 });

  const step = clamp(down / (event.ctrlKey ? PINCH_TRAVEL : WHEEL_TRAVEL), -LARGEST_STEP, LARGEST_STEP);
  if (isOnPriceAxis(chart, event)) camera.stretchPrices(Math.exp(step));
  else camera.zoomAt(event.offsetX, Math.exp(-step));
}

function pressKey(chart: Chart, event: KeyboardEvent): void {
  const press = { key: event.key, shift: event.shiftKey, command: event.ctrlKey || event.metaKey };
  const act = event.altKey ? undefined : actionOfKey(chart, press);
  if (!act) return;
  event.preventDefault();
  act();
}

function hover({ controls }: Chart, event: PointerEvent): void {
  if (event.pointerType === 'touch' || event.buttons !== 0) return;
  controls.hover(event.type === 'pointerleave' ? null : { x: event.offsetX, y: event.offsetY });
}

const elementOf = (view: RefObject<View | null>) => view.current as unknown as HTMLElement;

/** What a desktop has besides presses and drags: the wheel, the keys and a hovering cursor. */
export function useDesktopInput(chart: Chart, { surface, floating }: ChartElements): void {
  useEffect(() => {
    const element = elementOf(surface);
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    const takeKeys = () => element.focus({ preventScroll: true });

    element.addEventListener('keydown', (event) => pressKey(chart, event), options);
    element.addEventListener('wheel', (event) => turnWheel(chart, event), options);
    element.addEventListener(
      'dblclick',
      (event) => isOnPriceAxis(chart, event) && chart.camera.fitPrices(),
      options,
    );
    // React and its responder system would each look at every move of a drag or wheel, to no end.
    for (const move of ['pointermove', 'mousemove', 'touchmove', 'wheel']) {
      element.addEventListener(move, (event) => event.stopPropagation(), { ...options, passive: true });
    }
    element.addEventListener('pointermove', (event) => hover(chart, event), options);
    element.addEventListener('pointerleave', (event) => hover(chart, event), options);
    // A floating button goes away once pressed, and would take the focus with it.
    const keepFocus = () => setTimeout(() => document.activeElement === document.body && takeKeys());
    elementOf(floating).addEventListener('click', keepFocus, options);
    elementOf(floating).addEventListener('keyup', keepFocus, options);

    const unsubscribes = [
      chart.controls.store.subscribe(({ cursor }) => element.style.setProperty('cursor', cursor)),
      // With a tool chosen, Enter draws and Escape gives up.
      chart.sketch.store.subscribe(({ tool }, before) => tool && tool !== before.tool && takeKeys()),
    ];
    return () => {
      listening.abort();
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    };
  }, [chart, surface, floating]);
}
