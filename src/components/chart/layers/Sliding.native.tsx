import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Camera } from '../model/camera';
import { placementOf } from '../model/sheet';
import { useDrawnSheet } from './drawnSheet';
import { Shifted } from './Placed';

export interface SlidingProps {
  camera: Camera;
  /** For the time axis, which prices do not move. */
  sidewaysOnly?: boolean;
  children: ReactNode;
}

/** Keeps what was drawn for the sheet in line with the view. On most frames of a pan, only this renders. */
export function Sliding({ camera, sidewaysOnly, children }: SlidingProps) {
  const { sheet } = useDrawnSheet();
  const { left, ...upright } = placementOf(sheet, useStore(camera.store).view);
  return (
    <Shifted left={left} width={sheet.width} {...(!sidewaysOnly && upright)}>
      {children}
    </Shifted>
  );
}
