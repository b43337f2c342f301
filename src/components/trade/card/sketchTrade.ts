import { scaleLinear } from 'd3-scale';
import type { Trade } from '../../../../domain/trade';
import { candlePathsOf } from '../../chart/model/candlePaths';
import { pathOfBox, pathOfSegments, type Segment, type Size } from '../../chart/model/geometry';
import { pointOf, type Anchor } from '../../chart/model/projection';
import type { Series } from '../../chart/model/series';
import { projectTrade } from '../../chart/model/tradeFrame';
import { entryPath, exitPath, tradeMarkOf } from '../../chart/model/tradeMarks';

/** With no candles to place them on, the fills spread over the middle of the plot. */
function placeAlone(anchors: Anchor[], { width, height }: Size) {
  const extent = (values: number[]) => [Math.min(...values), Math.max(...values)];
  const x = scaleLinear(extent(anchors.map(({ time }) => time)), [0.15 * width, 0.85 * width]);
  const y = scaleLinear(extent(anchors.map(({ price }) => price)), [0.85 * height, 0.15 * height]);
  return ({ time, price }: Anchor) => ({ x: x(time), y: y(price) });
}

/** SVG paths of a trade's candles, its fills, and the zone between its entry and its last exit. */
export function sketchTrade(trade: Trade, series: Series | null, size: Size) {
  const mark = tradeMarkOf(trade);
  const view = series && projectTrade(series, trade, size);
  const place = view
    ? (anchor: Anchor) => pointOf(view, anchor)
    : placeAlone(mark.exits.concat(mark.entry ?? []), size);
  const entry = mark.entry && place(mark.entry);
  const exits = mark.exits.map(place);
  const last = exits.at(-1);

  return {
    candles: view ? candlePathsOf(view) : { rising: '', falling: '' },
    zone: entry && last ? pathOfBox(entry.x, entry.y, last.x - entry.x, last.y - entry.y) : '',
    links: entry
      ? pathOfSegments(
          exits.map((exit): Segment => [entry, exit]),
          size,
        )
      : '',
    entry: entry ? entryPath(entry, trade.side) : '',
    exits: exits.map(exitPath).join(''),
  };
}
