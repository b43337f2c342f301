import { LRUCache } from 'lru-cache';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/duration';

const OFFSET_STEP = 30 * MINUTE_MS;
const MAX_OFFSET = 14 * HOUR_MS;
const MAX_SKEW = 90_000;

/** How far a clock is ahead of UTC at an instant, in milliseconds. */
type OffsetRule = (at: number) => number;

/** Asking `Intl` takes far longer than a tick may, so it is asked once for each day. */
function zoneRule(name: string): OffsetRule {
  const zone = IANAZone.create(name);
  const exact = (at: number) => zone.offset(at) * MINUTE_MS;
  const atMidnight = new LRUCache<number, number>({ max: 8000, memoMethod: (day) => exact(day * DAY_MS) });
  let steady = { day: NaN, offset: 0 };
  return (at) => {
    const day = Math.floor(at / DAY_MS);
    if (day === steady.day) return steady.offset;
    const offset = atMidnight.memo(day);
    if (offset !== atMidnight.memo(day + 1)) return exact(at);
    steady = { day, offset };
    return offset;
  };
}

const newYork = zoneRule('America/New_York');
const easternEurope = zoneRule('Europe/Athens');
const newYorkClose: OffsetRule = (at) => newYork(at) + 7 * HOUR_MS;

/** Winter, summer, or the weeks in which only America has changed its clocks. */
const seasonOf = (at: number) => newYork(at) + easternEurope(at);

const storedSchema = z.object({ readings: z.array(z.object({ at: z.number(), offset: z.number() })) });
type Reading = z.infer<typeof storedSchema>['readings'][number];

/** The most usual rule that explains every reading. */
function ruleFitting(readings: Reading[]): OffsetRule | undefined {
  const [latest] = readings;
  if (!latest) return newYorkClose;
  const throughLatest = (rule: OffsetRule): OffsetRule => {
    const shift = latest.offset - rule(latest.at);
    return (at) => rule(at) + shift;
  };
  return [newYorkClose, easternEurope, ...[() => 0, newYork, easternEurope].map(throughLatest)].find((rule) =>
    readings.every(({ at, offset }) => rule(at) === offset),
  );
}

export interface ClockStore {
  stored: unknown;
  save(clock: unknown): void;
}

/**
 * MT5 stamps everything with the broker's wall clock and never names its zone. This learns the offset from
 * live ticks, keeps one reading for each season, and infers from them when the broker changes its clocks.
 */
export class BrokerClock {
  private readonly store: ClockStore;
  /** Latest first. */
  private readings: Reading[] = [];
  private offsetAt = newYorkClose;
  private unconfirmedOffset: number | null = null;

  constructor(store: ClockStore) {
    this.store = store;
    this.restore(store.stored);
  }

  get learnt(): z.infer<typeof storedSchema> {
    return { readings: this.readings };
  }

  restore(learnt: unknown): void {
    this.readings = storedSchema.safeParse(learnt).data?.readings ?? [];
    this.offsetAt = ruleFitting(this.readings) ?? newYorkClose;
  }

  isProvisional(now: number): boolean {
    const season = seasonOf(now);
    return !this.readings.some(({ at }) => seasonOf(at) === season);
  }

  toBroker(at: number): number {
    return at + this.offsetAt(at);
  }

  /** The hour that autumn repeats always reads as its first pass, so a deal's time never wavers. */
  toUtc(brokerTime: number): number {
    const earlierOffset = this.offsetAt(brokerTime - DAY_MS);
    return brokerTime - this.offsetAt(brokerTime - earlierOffset);
  }

  /** For a tick that may be live, which tells the two passes of the repeated hour apart. */
  liveToUtc(brokerTime: number, now: number): number {
    const time = brokerTime - this.offsetAt(now);
    return Math.abs(time - now) <= MAX_SKEW ? time : this.toUtc(brokerTime);
  }

  /** Date arguments, in whole broker seconds with both ends included, that cover `from` up to `to`. */
  secondsCovering(from: number, to: number): [number, number] {
    const around = (at: number) => [this.offsetAt(at - HOUR_MS), this.offsetAt(at + HOUR_MS)];
    const seconds = (time: number) => Math.max(0, Math.floor(time / 1000));
    return [seconds(from + Math.min(...around(from))), seconds(to - 1 + Math.max(...around(to)))];
  }

  /**
   * Takes the time of a tick that has advanced since the last read; a frozen quote could mimic any offset.
   * Returns whether times that were converted earlier may now be wrong.
   */
  learn(brokerTime: number, now: number): boolean {
    const offset = Math.round((brokerTime - now) / OFFSET_STEP) * OFFSET_STEP;
    if (Math.abs(brokerTime - now - offset) > MAX_SKEW || Math.abs(offset) > MAX_OFFSET) return false;

    const isNews = offset !== this.offsetAt(now) || this.isProvisional(now);
    const agrees = offset === this.unconfirmedOffset;
    this.unconfirmedOffset = isNews && !agrees ? offset : null;
    return isNews && agrees && this.adopt({ at: now, offset });
  }

  private adopt(reading: Reading): boolean {
    const before = this.offsetAt;
    const readings = [reading, ...this.readings.filter(({ at }) => seasonOf(at) !== seasonOf(reading.at))];
    // When no rule explains them all, the broker has moved to another zone.
    this.readings = ruleFitting(readings) ? readings : [reading];
    this.offsetAt = ruleFitting(this.readings) ?? before;
    this.store.save(this.learnt);
    return before(reading.at) !== reading.offset;
  }
}
