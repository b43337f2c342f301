import { memo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useLook } from '../../../theme';
import type { Chart } from '../model/chart';
import type { Grid } from '../model/grid';
import type { Projection } from '../model/projection';
import { axisTops, type Tag } from '../model/rowTops';
import { useDrawnSheet } from './drawnSheet';
import { PriceLabel } from './labels';
import { PriceRows } from './PriceRows';
import { StillRows } from './StillRows';

interface AxisContent {
  ticks: number[];
  /** Most important first. */
  tags: Tag[];
  digits: number;
}

function useAxisLabels({ ticks, tags, digits }: AxisContent) {
  const { colors, tones } = useLook();
  return [
    ...ticks.map((price) => (
      <PriceLabel key={price} price={price} digits={digits} color={colors.textMuted} />
    )),
    ...tags.map(({ key, price, tone, prominent }) => (
      <PriceLabel
        key={key}
        price={price}
        digits={digits}
        color={prominent ? colors.onSolid : tones[tone].text}
        background={prominent ? tones[tone].text : tones[tone].tint}
      />
    )),
  ];
}

export function StillPriceAxis({ view, ...content }: AxisContent & { view: Projection }) {
  return <StillRows tops={axisTops(content.ticks, content.tags, view)}>{useAxisLabels(content)}</StillRows>;
}

/** Follows the camera, and tags the price lines, horizontal drawings and the points of the selected drawing. */
const TaggedAxis = memo(function TaggedAxis({
  chart,
  ticks,
  digits,
}: Omit<AxisContent, 'tags'> & { chart: Chart }) {
  const { lines } = useStore(chart.priceLines);
  const { shapes, draft, selectedId } = useStore(chart.sketch.store);
  const drawn = shapes
    .filter(({ id, tool }) => id !== draft?.id && (tool === 'hline' || id === selectedId))
    .concat(draft ?? [])
    .flatMap(({ id, points }) =>
      points.map(({ price }, index): Tag => ({
        key: `${id} ${index}`,
        price: Number(price),
        tone: 'accent',
      })),
    );
  const tags = [...lines, ...drawn];
  return (
    <PriceRows camera={chart.camera} topsIn={(view) => axisTops(ticks, tags, view)}>
      {useAxisLabels({ ticks, tags, digits })}
    </PriceRows>
  );
});

/** Most sheets have the same round prices as the one before. */
export function PriceAxis({ chart, digits }: { chart: Chart; digits: number }) {
  const ticksOf = useShallow((grid: Grid) => grid.prices);
  return <TaggedAxis chart={chart} ticks={ticksOf(useDrawnSheet().grid)} digits={digits} />;
}
