import { scaleLinear } from 'd3-scale';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Camera } from '../model/camera';

/** The view's price scale alone, which most frames of a pan leave as it is. */
export function usePriceScale(camera: Camera) {
  const [low, high, height] = useStore(
    camera.store,
    useShallow(({ view }) => [...view.prices, view.height] as const),
  );
  return {
    y: scaleLinear([low, high], [height, 0]),
    height,
    shows: (price: number) => price >= low && price <= high,
  };
}
