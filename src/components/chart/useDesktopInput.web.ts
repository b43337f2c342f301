import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Chart } from './model/chart';
import { clamp } from './model/geometry';
import { actionOfKey } from './model/keys';

/** Wheel travel that zooms by e. A trackpad's pinch comes as a wheel with Control, in far smaller steps. */
const WHEEL_TRAVEL = 700;
const PINCH_TRAVEL = 100;
const LARGEST_STEP = 0.5;
const POINTS_A_LINE = 32;

function turnWheel({ camera }: Chart, event: WheelEvent, element: HTMLElement): void {
  const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : POINTS_A_LINE;
  const [across, down] = [event.deltaX * unit, event.deltaY * unit];
  camera.stopGliding();
  if (event.shiftKey || Math.abs(across) > Math.abs(down))
    return camera.panBy({ x: -(across || down), y: 0 });

  const step = clamp(down / (event.ctrlKey ? PINCH_TRAVEL : WHEEL_TRAVEL), -LARGEST_STEP, LARGEST_STEP);
  const x = event.clientX - element.getBoundingClientRect().left;
  if (x > camera.store.getState().view.width) camera.stretchPrices(Math.exp(step));
  else camera.zoomAt(x, Math.exp(-step));
}

/** What a desktop has besides presses and drags: the wheel, the keys and a hovering cursor. */
export function useDesktopInput(frame: RefObject<View | null>, chart: Chart): void {
  useEffect(() => {
    const element = frame.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };

    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      turnWheel(chart, event, element);
    };
    const onHover = (event: PointerEvent) => {
      if (event.pointerType === 'touch' || event.buttons !== 0) return;
      chart.controls.hover(event.type === 'pointerleave' ? null : { x: event.offsetX, y: event.offsetY });
    };
    const onKey = (event: KeyboardEvent) => {
      const press = { key: event.key, shift: event.shiftKey, command: event.ctrlKey || event.metaKey };
      const act = event.altKey ? undefined : actionOfKey(chart, press);
      if (act) event.preventDefault();
      act?.();
    };
    element.addEventListener('wheel', onWheel, options);
    element.addEventListener('keydown', onKey, options);
    element.addEventListener('pointermove', onHover, options);
    element.addEventListener('pointerleave', onHover, options);

    const unsubscribes = [
      chart.controls.store.subscribe(({ cursor }) => element.style.setProperty('cursor', cursor)),
      // Choosing a tool hands the keys to the chart, where Enter draws and Escape gives up.
      chart.sketch.store.subscribe(({ tool }, before) => tool && tool !== before.tool && element.focus()),
    ];
    return () => {
      listening.abort();
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    };
  }, [frame, chart]);
}
