import { useLayoutEffect, useRef } from 'react';
import { placementOf } from '../model/sheet';
import { useDrawnSheet } from './drawnSheet';
import { SHIFTED, transformOf } from './Placed.web';
import type { SlidingProps } from './Sliding.native';

/** Sets the transform by itself, so that most frames of a pan render nothing at all. */
export function Sliding({ camera, sidewaysOnly, children }: SlidingProps) {
  const { sheet } = useDrawnSheet();
  const element = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    function slide() {
      const place = placementOf(sheet, camera.store.getState().view);
      element.current?.style.setProperty(
        'transform',
        transformOf(sidewaysOnly ? { left: place.left } : place),
      );
    }
    slide();
    return camera.store.subscribe(slide);
  }, [camera, sheet, sidewaysOnly]);

  return (
    <div ref={element} style={{ ...SHIFTED, width: sheet.width }}>
      {children}
    </div>
  );
}
