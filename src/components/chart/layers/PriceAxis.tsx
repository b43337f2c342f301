import { useStore } from 'zustand';
import { useTheme } from '../../../theme';
import type { Chart, PriceLine } from '../model/chart';
import { stackLabels } from '../model/labelStack';
import { LABEL_HEIGHT, PriceLabel } from './labels';
import { Placed } from './Placed';
import { usePriceScale } from './usePriceScale';

interface AxisContent {
  ticks: number[];
  /** Most important first. A tag hides the tick that it would cover. */
  tags: Pick<PriceLine, 'key' | 'price' | 'tone' | 'prominent'>[];
  digits: number;
}

export function PriceLabels({
  y,
  height,
  ticks,
  tags,
  digits,
}: AxisContent & { y(price: number): number; height: number }) {
  const { colors, tones } = useTheme();
  const inSight = tags
    .map((tag) => ({ ...tag, y: y(tag.price) }))
    .filter((tag) => tag.y >= 0 && tag.y <= height);
  const stacked = stackLabels(inSight, LABEL_HEIGHT, height);
  const isFree = (top: number) =>
    top >= 0 &&
    top <= height - LABEL_HEIGHT &&
    stacked.every((tag) => Math.abs(tag.top - top) > LABEL_HEIGHT - 4);

  return (
    <>
      {ticks.map((price) => {
        const top = Math.round(y(price) - LABEL_HEIGHT / 2);
        return (
          isFree(top) && (
            <Placed key={price} top={top}>
              <PriceLabel price={price} digits={digits} color={colors.textMuted} />
            </Placed>
          )
        );
      })}
      {stacked.map(({ key, top, price, tone, prominent }) => (
        <Placed key={key} top={top}>
          <PriceLabel
            price={price}
            digits={digits}
            color={prominent ? colors.onSolid : tones[tone].text}
            background={prominent ? tones[tone].text : tones[tone].tint}
          />
        </Placed>
      ))}
    </>
  );
}

/** Follows the camera, and tags the price lines, horizontal drawings and the points of the selected drawing. */
export function PriceAxis({ chart, ...content }: Omit<AxisContent, 'tags'> & { chart: Chart }) {
  const { lines } = useStore(chart.priceLines);
  const { y, height } = usePriceScale(chart.camera);
  const { shapes, draft, selectedId } = useStore(chart.sketch.store);
  const drawn = shapes
    .filter(({ id, tool }) => id !== draft?.id && (tool === 'hline' || id === selectedId))
    .concat(draft ?? [])
    .flatMap(({ id, points }) =>
      points.map(({ price }, index) => ({
        key: `${id} ${index}`,
        price: Number(price),
        tone: 'accent' as const,
      })),
    );
  return <PriceLabels {...content} y={y} height={height} tags={[...lines, ...drawn]} />;
}
