import type { ReactElement } from 'react';
import type { Tops } from '../model/rowTops';
import { Placed } from './Placed';

export function StillRows({ tops, children }: { tops: Tops; children: ReactElement[] }) {
  return children
    .filter(({ key }) => tops.has(key))
    .map((row) => (
      <Placed key={row.key} top={tops.get(row.key)}>
        {row}
      </Placed>
    ));
}
