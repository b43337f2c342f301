import { DAY, HOUR, MINUTE, startOf } from '../core/clock';
import { bell, seededRandom } from './random';

/**
 * The seeded market is drawn from the top down: a day's bar first, which is split into bars that together have
 * its open, high, low and close, and so on down to seconds. So any bar of any year costs a few steps, needs no
 * storage, and agrees with every other timeframe.
 */

export const TICK_PERIOD = 1_000;
export const PERIODS = [DAY, 4 * HOUR, HOUR, 30 * MINUTE, 15 * MINUTE, 5 * MINUTE, MINUTE, TICK_PERIOD];

interface Character {
  seed: number;
  level: number;
  /** A usual day's move, as a share of the price. */
  volatility: number;
  spread: number;
}

export interface Shape {
  time: number;
  open: number;
  high: number;
  low: number;
  close: number;
}

const WAVELENGTHS_IN_DAYS = [1, 2, 5, 11, 23, 59, 149, 401, 997];
/** The server's day starts with the quiet Asian hours; London and New York fill its middle. */
const PACE_OF_DAY = [0.4, 0.6, 1.1, 1.3, 1.5, 0.7];
/** Of this many tries at a bar's parts, the one that needs the least stretching is kept. */
const SKETCHES = 5;

function openOfDay({ seed, level, volatility }: Character, day: number): number {
  const drift = WAVELENGTHS_IN_DAYS.reduce((sum, wavelength) => {
    const knot = Math.floor(day / wavelength);
    const along = day / wavelength - knot;
    const height = (at: number) => bell(seededRandom(seed, wavelength, at));
    return sum + (height(knot) * (1 - along) + height(knot + 1) * along) * wavelength ** 0.4;
  }, 0);
  return level * Math.exp(drift * volatility * 0.45);
}

function dayShape(character: Character, time: number): Shape {
  const day = time / DAY;
  const random = seededRandom(character.seed, day);
  const [open, close] = [openOfDay(character, day), openOfDay(character, day + 1)];
  const wick = () => open * character.volatility * (0.15 + 0.5 * random());
  return { time, open, close, high: Math.max(open, close) + wick(), low: Math.min(open, close) - wick() };
}

/** A random walk from the parent's open to its close, as the prices between `steps` steps. */
function walkThrough(parent: Shape, steps: number, stride: (step: number) => number): number[] {
  const walk = [0];
  for (let step = 0; step < steps; step++) walk.push(walk[step]! + stride(step));
  const missing = parent.close - parent.open - walk[steps]!;
  return walk.map((offset, step) =>
    step === steps ? parent.close : parent.open + offset + (missing * step) / steps,
  );
}

/** Maps prices so that `highest` and `lowest` land on the parent's high and low, and its body stays put. */
function stretchTo(parent: Shape, highest: number, lowest: number): (price: number) => number {
  const [top, bottom] = [Math.max(parent.open, parent.close), Math.min(parent.open, parent.close)];
  return (price) => {
    if (price > top) return parent.high - ((parent.high - top) * (highest - price)) / (highest - top);
    if (price < bottom) return parent.low + ((bottom - parent.low) * (price - lowest)) / (bottom - lowest);
    return price;
  };
}

function sketchBars(parent: Shape, sizes: number[], random: () => number) {
  const prices = walkThrough(parent, sizes.length, (index) => sizes[index]! * bell(random));
  const rough = sizes.map((size, index) => {
    const [open, close] = [prices[index]!, prices[index + 1]!];
    const wick = () => size * (0.1 + 0.6 * random());
    return { open, close, high: Math.max(open, close) + wick(), low: Math.min(open, close) - wick() };
  });
  const highest = Math.max(...rough.map((bar) => bar.high));
  const lowest = Math.min(...rough.map((bar) => bar.low));
  return { rough, highest, lowest, misfit: Math.hypot(highest - parent.high, lowest - parent.low) };
}

function splitIntoBars(
  character: Character,
  parent: Shape,
  count: number,
  period: number,
  random: () => number,
): Shape[] {
  // Leaning towards the symbol's usual pace keeps a quiet bar from having ever quieter parts.
  const usual = parent.open * character.volatility * Math.sqrt(period / DAY);
  const size = Math.sqrt((usual * 0.6 * (parent.high - parent.low)) / Math.sqrt(count));
  const sizes =
    period === 4 * HOUR ? PACE_OF_DAY.map((pace) => size * pace) : Array<number>(count).fill(size);
  const { rough, highest, lowest } = Array.from({ length: SKETCHES }, () =>
    sketchBars(parent, sizes, random),
  ).reduce((best, sketch) => (sketch.misfit < best.misfit ? sketch : best));
  const fit = stretchTo(parent, highest, lowest);
  return rough.map((bar, index) => ({
    time: parent.time + index * period,
    open: fit(bar.open),
    high: fit(bar.high),
    low: fit(bar.low),
    close: fit(bar.close),
  }));
}

function splitIntoTicks(minute: Shape, random: () => number): Shape[] {
  const steps = MINUTE / TICK_PERIOD - 1;
  const stride = (0.6 * (minute.high - minute.low)) / Math.sqrt(steps);
  const prices = walkThrough(minute, steps, () => stride * bell(random));
  // Ticks have no wicks, so two of them are pushed past the rest to carry the high and the low.
  const [highest, lowest] = [Math.max(...prices) + stride, Math.min(...prices) - stride];
  const inner = prices.slice(1, -1);
  prices[1 + inner.indexOf(Math.max(...inner))] = highest;
  prices[1 + inner.lastIndexOf(Math.min(...inner))] = lowest;
  return prices.map(stretchTo(minute, highest, lowest)).map((price, index) => ({
    time: minute.time + index * TICK_PERIOD,
    open: price,
    high: price,
    low: price,
    close: price,
  }));
}

export class MarketShape {
  /** The last bars worked out at each period: reads come in runs of neighbours. */
  private readonly recent = new Map<number, Shape[]>();

  constructor(readonly character: Character) {}

  /** The whole bar that holds `time`, whether or not it has ended. */
  at(period: number, time: number): Shape {
    const pick = (bars?: Shape[]) => bars?.[Math.floor((time - bars[0]!.time) / period)];
    const known = pick(this.recent.get(period));
    if (known) return known;
    const bars = this.siblingsAt(period, time);
    this.recent.set(period, bars);
    return pick(bars)!;
  }

  private siblingsAt(period: number, time: number): Shape[] {
    if (period === DAY) return [dayShape(this.character, startOf(time, DAY))];
    const parentPeriod = PERIODS[PERIODS.indexOf(period) - 1]!;
    const parent = this.at(parentPeriod, time);
    const random = seededRandom(this.character.seed, period, parent.time / MINUTE);
    return period === TICK_PERIOD
      ? splitIntoTicks(parent, random)
      : splitIntoBars(this.character, parent, parentPeriod / period, period, random);
  }
}
