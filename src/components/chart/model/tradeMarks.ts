import { directionOf, type Side } from '../../../../domain/market';
import type { Trade } from '../../../../domain/trade';
import { distanceBetween, moveTo, nearest, pathOfSegments, type Point, type Segment } from './geometry';
import { anchorOf, pointOf, type Anchor, type Projection } from './projection';
import { timeOfSlot } from './series';

export interface TradeMark {
  trade: Trade;
  /** Null when the opening deal is older than the history. */
  entry: Anchor | null;
  exits: Anchor[];
  closeTime: number;
}

export function tradeMarkOf(trade: Trade): TradeMark {
  const { openTime, filledOpen } = trade;
  return {
    trade,
    entry: openTime && filledOpen ? anchorOf({ time: openTime, price: filledOpen }) : null,
    exits: trade.legs.map(anchorOf),
    closeTime: Date.parse(trade.closeTime),
  };
}

function placed(marks: TradeMark[], view: Projection) {
  const from = timeOfSlot(view.series, Math.max(view.fromSlot, view.series.firstSlot));
  const until = timeOfSlot(view.series, view.toSlot + 1);
  return marks
    .filter(({ entry, closeTime }) => closeTime >= from && (entry?.time ?? closeTime) < until)
    .map(({ trade, entry, exits }) => ({
      trade,
      entry: entry && pointOf(view, entry),
      exits: exits.map((exit) => pointOf(view, exit)),
    }));
}

export const outcomeOf = ({ pnl }: Trade) => (Number(pnl) < 0 ? 'loss' : 'gain');

/** Points up for a buy and down for a sell. */
export function entryPath(at: Point, side: Side): string {
  const up = directionOf(side);
  return `${moveTo(at)}m0.5 ${-6 * up}l6.5 ${11 * up}h-13z`;
}

export const exitPath = (at: Point): string => `${moveTo(at)}m0.5 -6l6 6l-6 6l-6 -6z`;

export function tradePathsOf(marks: TradeMark[], view: Projection) {
  const paths = { entries: '', gain: { exits: '', links: '' }, loss: { exits: '', links: '' } };
  for (const { trade, entry, exits } of placed(marks, view)) {
    const outcome = paths[outcomeOf(trade)];
    outcome.exits += exits.map(exitPath).join('');
    if (!entry) continue;
    const links = exits.map((exit): Segment => [entry, exit]);
    paths.entries += entryPath(entry, trade.side);
    outcome.links += pathOfSegments(links, view);
  }
  return paths;
}

export function tradeAt(point: Point, marks: TradeMark[], view: Projection, reach: number): Trade | null {
  const markers = placed(marks, view).flatMap(({ trade, entry, exits }) =>
    (entry ? [entry, ...exits] : exits).map((at) => ({ trade, at })),
  );
  return nearest(markers, ({ at }) => distanceBetween(point, at), reach)?.trade ?? null;
}
