import type { PriceLine } from './chart';
import { clamp, nearest } from './geometry';
import { stackLabels } from './labelStack';
import type { Projection } from './projection';

/** How far down each row of a column goes, by its key. A row that is left out does not show. */
export type Tops = Map<string | null, number>;

export type Tag = Pick<PriceLine, 'key' | 'price' | 'tone' | 'prominent'>;

export const LABEL_HEIGHT = 18;

export const widthOfLabel = (text: string): number => Math.ceil(text.length * 6.6) + 14;

type PriceScale = { height: number; y(price: number): number };

const topsOf = (rows: { key: string; top: number }[]): Tops =>
  new Map(rows.map(({ key, top }) => [key, top]));

const inSight = (tags: Tag[], { y, height }: PriceScale) =>
  tags.map(({ key, price }) => ({ key, y: y(price) })).filter((tag) => tag.y >= 0 && tag.y <= height);

/** A tick's key is its price. A tag hides the tick that it would cover. */
export function axisTops(ticks: number[], tags: Tag[], view: Projection): Tops {
  const stacked = stackLabels(inSight(tags, view), LABEL_HEIGHT, view.height);
  const free = ticks
    .map((price) => ({ key: String(price), top: Math.round(view.y(price) - LABEL_HEIGHT / 2) }))
    .filter(({ top }) => top >= 0 && top <= view.height - LABEL_HEIGHT)
    .filter(({ top }) => stacked.every((tag) => Math.abs(tag.top - top) > LABEL_HEIGHT - 4));
  return topsOf([...free, ...stacked]);
}

export const ruleTops = (lines: PriceLine[], view: Projection): Tops =>
  new Map(inSight(lines, view).map(({ key, y }) => [key, Math.round(y)]));

/** Of the lines past each edge that ask for it, the nearest keeps its name at that edge. */
export function nameTops(lines: PriceLine[], view: PriceScale): Tops {
  const { height } = view;
  const asking = lines.flatMap(({ key, price, labelBeyond }) =>
    labelBeyond ? { key, y: view.y(price) } : [],
  );
  const atEdges = [asking.filter(({ y }) => y < 0), asking.filter(({ y }) => y > height)].flatMap((past) => {
    const line = nearest(past, ({ y }) => Math.abs(y), Infinity);
    return line ? { ...line, y: clamp(line.y, 0, height) } : [];
  });
  return topsOf(stackLabels([...atEdges, ...inSight(lines, view)], LABEL_HEIGHT + 2, height));
}
