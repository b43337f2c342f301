import { TIMEFRAME_MS } from '../../../../domain/candles';
import { directionOf, TIMEFRAMES } from '../../../../domain/market';
import type { Trade } from '../../../../domain/trade';
import type { Size } from './geometry';
import { gridOf, wallTimeOf, type Grid } from './grid';
import { project, rangeAround, type Projection } from './projection';
import { barsBetween, lastSlotOf, slotAt, timeOfSlot, type Series } from './series';

/** How one closed trade is framed: the candles to ask for, and the view that holds all of it. */

const MOST_BARS_IN_TRADE = 40;
const BARS_EACH_SIDE = 10;

function lifeOf({ openTime, closeTime, legs }: Trade) {
  return { from: Date.parse(openTime ?? legs[0]?.time ?? closeTime), to: Date.parse(closeTime) };
}

export function candlesAround(trade: Trade) {
  const { from, to } = lifeOf(trade);
  const tf = TIMEFRAMES.find((each) => to - from <= MOST_BARS_IN_TRADE * TIMEFRAME_MS[each]) ?? 'D1';
  return {
    tf,
    cursor: new Date(to + BARS_EACH_SIDE * TIMEFRAME_MS[tf]).toISOString(),
    limit: Math.ceil((to - from) / TIMEFRAME_MS[tf]) + 2 * BARS_EACH_SIDE + 1,
  };
}

/** False when the broker's history stops short of the trade, and so gave older candles instead. */
export function reachesTrade({ bars, timeframe }: Series, trade: Trade): boolean {
  return (bars.at(-1)?.time ?? -Infinity) + TIMEFRAME_MS[timeframe] > lifeOf(trade).to;
}

/** The best and the worst price of the trade's life, where they are known. */
export function excursionsOf({ side, filledOpen, pipSize, mfePips, maePips }: Trade) {
  const excursions = [
    { kind: 'mfe', pips: mfePips, way: directionOf(side) },
    { kind: 'mae', pips: maePips, way: -directionOf(side) },
  ] as const;
  return excursions.flatMap(({ kind, pips, way }) =>
    pips === null || filledOpen === null
      ? []
      : { kind, price: Number(filledOpen) + way * Number(pips) * Number(pipSize) },
  );
}

export function projectTrade(series: Series, trade: Trade, size: Size): Projection {
  const { from, to } = lifeOf(trade);
  const fromSlot = slotAt(series, from) - BARS_EACH_SIDE;
  const toSlot = Math.max(lastSlotOf(series), slotAt(series, to) + BARS_EACH_SIDE / 2);
  const prices = [
    ...barsBetween(series, fromSlot, toSlot).flatMap(({ low, high }) => [low, high]),
    ...[...excursionsOf(trade), ...trade.legs].map(({ price }) => Number(price)),
    Number(trade.filledOpen ?? trade.filledClose),
  ];
  const viewport = {
    rightSlot: toSlot + 1,
    slotWidth: size.width / (toSlot - fromSlot + 2),
    prices: rangeAround(Math.min(...prices), Math.max(...prices)),
  };
  return project(series, viewport, size);
}

/** So few candles may hold no round time to go by, and then the exit's candle is labelled instead. */
export function tradeGridOf(view: Projection, trade: Trade): Grid {
  const grid = gridOf(view, trade.digits);
  if (grid.times.length > 1) return grid;
  const { series } = view;
  const slot = slotAt(series, lifeOf(trade).to);
  const wallTime = wallTimeOf(timeOfSlot(series, slot), series.timeframe);
  return { ...grid, times: [{ slot, wallTime, unit: series.timeframe === 'D1' ? 'day' : 'time' }] };
}
