import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import type { Deal } from '../broker';
import { isTradeDeal } from '../ledger/deals';
import type { HistoryContext } from './context';
import { loadOldestDeal, tallyStoredDeals } from './dealStore';
import type { Span } from './excursion';
import { recordLedger } from './recordLedger';

/**
 * The import keeps no cursor. It compares the broker's count of deals with ours, and narrows down to the spans
 * that differ, so one method serves the first import, a resumed one, downtime and history that arrives late.
 */

const SECOND_MS = 1_000;
const DAY_MS = 86_400_000;
const BEFORE_MT5 = Date.UTC(2005, 0);
/** A slice is parsed and stored on the guards' thread, so its size is what a tick may have to wait for. */
const SLICE_DEALS = 300;
const MOST_PARTS = 8;
const FIRST_ANALYSIS_DEALS = 4_000;

interface Slice {
  /** Empty when they are all stored already. */
  deals: Deal[];
  count: number;
}

/** MT5 takes whole seconds. */
const wholeSecond = (time: number): number => Math.floor(time / SECOND_MS) * SECOND_MS;

function split([from, to]: Span, parts: number): Span[] {
  const edge = (index: number) => wholeSecond(from + ((to - from) * index) / parts);
  return Array.from({ length: parts }, (_, index): Span => [edge(index), edge(index + 1)]).filter(
    ([start, end]) => start < end,
  );
}

async function isStored({ db, accountId, broker }: HistoryContext, [from, to]: Span, count: number) {
  const stored = await tallyStoredDeals(db, accountId, from, to);
  if (stored.count !== count || stored.newest === null) return false;
  // The counts also agree if the broker has archived as many old deals as it has new ones.
  const after = wholeSecond(stored.newest) + SECOND_MS;
  return after >= to || (await broker.countDeals(after, to)) === 0;
}

/**
 * Oldest first, so that a trade never appears without an opening deal that the broker has. Correcting times
 * goes newest first instead, so that the oldest deal still shows the need for it after an interruption.
 */
async function* slicesOf(
  context: HistoryContext,
  span: Span,
  count: number,
  correctTimes: boolean,
): AsyncGenerator<Slice> {
  const { broker, signal } = context;
  const [from, to] = span;
  if (count === 0) return;
  if (!correctTimes && (await isStored(context, span, count))) {
    yield { deals: [], count };
  } else if (count <= SLICE_DEALS || to - from <= SECOND_MS) {
    yield { deals: await broker.deals(from, to), count };
  } else {
    const parts = split(span, Math.min(MOST_PARTS, Math.ceil(count / SLICE_DEALS)));
    for (const part of correctTimes ? parts.reverse() : parts) {
      signal.throwIfAborted();
      yield* slicesOf(context, part, await broker.countDeals(...part), correctTimes);
    }
  }
}

/** Deals stored while the broker's clock offset was only assumed, as on a weekend, may be hours out. */
async function storedTimesAreWrong({ db, accountId, broker }: HistoryContext): Promise<boolean> {
  const oldest = await loadOldestDeal(db, accountId);
  if (!oldest) return false;
  const second = wholeSecond(oldest.time);
  const inPlace = await broker.deals(second, second + SECOND_MS);
  if (inPlace.some((deal) => deal.ticket === oldest.ticket)) return false;
  // With nothing near it either, the broker has archived it.
  return (await broker.countDeals(second - DAY_MS, second + DAY_MS)) > 0;
}

/** Until autovacuum notices a large import, the planner takes the account for empty and scans all of it. */
const refreshStatistics = ({ db }: HistoryContext) =>
  db.execute(sql`
    analyze (skip_locked) deals (account_id, position_id, time),
      trades (account_id, position_id, symbol, origin, close_time, lookups_left),
      trade_sums (account_id, hours, start)`);

/** Answers whether any trade changed. */
async function store(context: HistoryContext, deals: Deal[]): Promise<boolean> {
  const { accountId, symbols, signal } = context;
  await symbols.fetch(deals.filter(isTradeDeal).map((deal) => deal.symbol));
  signal.throwIfAborted();
  return context.write((tx) =>
    recordLedger(tx, accountId, { deals, fills: [], excursions: [] }, symbols.get, context.openPositionIds()),
  );
}

/** Stores every deal that the broker has and we lack. Answers how many the broker has. */
export async function importDeals(context: HistoryContext): Promise<number> {
  const { broker } = context;
  const ever: Span = [BEFORE_MT5, wholeSecond(Date.now()) + DAY_MS];
  const total = await broker.countDeals(...ever);
  const correctTimes = await storedTimesAreWrong(context);

  // The stream reads the next slice from the broker while this one is being stored.
  const slices: AsyncIterable<Slice> = Readable.from(slicesOf(context, ever, total, correctTimes));
  let passed = 0;
  let stored = 0;
  let analyseAt = FIRST_ANALYSIS_DEALS;
  for await (const { deals, count } of slices) {
    passed += count;
    if (deals.length === 0) continue;
    if (!(await store(context, deals))) continue;
    context.onTradesChanged();
    const progressPct = Math.min(99, Math.floor((100 * passed) / total));
    context.onProgress({ state: 'running', progressPct, deals: passed });
    stored += deals.length;
    if (stored >= analyseAt) {
      await refreshStatistics(context);
      analyseAt *= 8;
    }
  }
  if (stored >= FIRST_ANALYSIS_DEALS) await refreshStatistics(context);
  return total;
}
