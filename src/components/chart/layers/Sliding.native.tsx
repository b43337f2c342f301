import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Camera } from '../model/camera';
import type { Projection } from '../model/projection';
import { placementOf } from '../model/sheet';
import { Shifted } from './Placed';

export interface SlidingProps {
  camera: Camera;
  /** What the children were drawn for. */
  sheet: Projection;
  /** For the time axis, which prices do not move. */
  sidewaysOnly?: boolean;
  children: ReactNode;
}

/** Keeps what was drawn for the sheet in line with the view. On most frames of a pan, only this renders. */
export function Sliding({ camera, sheet, sidewaysOnly, children }: SlidingProps) {
  const { left, ...upright } = placementOf(sheet, useStore(camera.store).view);
  return (
    <Shifted left={left} width={sheet.width} {...(!sidewaysOnly && upright)}>
      {children}
    </Shifted>
  );
}
