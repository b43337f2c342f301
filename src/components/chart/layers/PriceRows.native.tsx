import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Camera } from '../model/camera';
import type { Projection } from '../model/projection';
import type { Tops } from '../model/rowTops';
import { StillRows } from './StillRows';

export interface PriceRowsProps {
  camera: Camera;
  /** Goes by the view's prices and height alone. */
  topsIn(view: Projection): Tops;
  children: ReactElement[];
}

/** Keeps each child level with its price as the price scale changes. */
export function PriceRows({ camera, topsIn, children }: PriceRowsProps) {
  const tops = useStore(
    camera.store,
    useShallow(({ view }) => topsIn(view)),
  );
  return <StillRows tops={tops}>{children}</StillRows>;
}
