import { createContext, use, useDeferredValue, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Camera } from '../model/camera';
import { gridOf, type Grid } from '../model/grid';
import type { Projection } from '../model/projection';
import { covers } from '../model/sheet';

const DrawnSheet = createContext<{ sheet: Projection; grid: Grid } | null>(null);

export const useDrawnSheet = () => use(DrawnSheet)!;

interface SheetProviderProps {
  camera: Camera;
  digits: number;
  children: ReactNode;
}

/**
 * A pan's next sheet is drawn in the time left between frames, while the last one slides on. A zoom's sheets
 * cannot wait, so they reach only the layers that read them, and not the frame around those.
 */
export function SheetProvider({ camera: { store }, digits, children }: SheetProviderProps) {
  const next = useStore(store, ({ sheet, view }) => (sheet.width > view.width ? sheet : null));
  const ready = useDeferredValue(next);
  const urgent = useStore(store, ({ sheet, view }) => (ready && covers(ready, view) ? null : sheet));
  const sheet = (urgent ?? ready)!;
  const drawn = useMemo(() => ({ sheet, grid: gridOf(sheet, digits) }), [sheet, digits]);
  return <DrawnSheet value={drawn}>{children}</DrawnSheet>;
}
