import { useLayoutEffect, useRef } from 'react';
import type { Projection } from '../model/projection';
import { BOX, transformOf } from './Placed.web';
import type { PriceRowsProps } from './PriceRows.native';

const ROW = { ...BOX, width: '100%' };

const sameScale = (a: Projection, b: Projection): boolean =>
  a.height === b.height && a.prices[0] === b.prices[0] && a.prices[1] === b.prices[1];

/** Moves the rows by itself: a pan refits the prices on many of its frames, and none of them renders. */
export function PriceRows({ camera, topsIn, children }: PriceRowsProps) {
  const column = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const elements = Array.from(column.current?.children ?? []) as HTMLElement[];
    function place(view: Projection) {
      const tops = topsIn(view);
      elements.forEach(({ style }, index) => {
        const top = tops.get(children[index]?.key ?? null);
        style.display = top === undefined ? 'none' : ROW.display;
        if (top !== undefined) style.transform = transformOf({ top });
      });
    }
    place(camera.store.getState().view);
    return camera.store.subscribe(({ view }, before) => sameScale(view, before.view) || place(view));
  }, [camera, topsIn, children]);

  return (
    <div ref={column}>
      {children.map((row) => (
        <div key={row.key} style={ROW}>
          {row}
        </div>
      ))}
    </div>
  );
}
