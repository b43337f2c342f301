import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import type { Deal } from '../broker';
import { isTradeDeal } from '../ledger/deals';
import type { HistoryContext } from './context';
import { groupByPosition, loadOldestDeal, tallyStoredDeals } from './dealStore';
import type { Span } from './excursion';
import { recordLedger } from './recordLedger';
import { deriveTrades, type Rebuild } from './tradeStore';

/**
 * The import keeps no cursor. It compares the broker's count of deals with ours, and narrows down to the spans
 * that differ, so one method serves the first import, a resumed one, downtime and history that arrives late.
 */

const SECOND_MS = 1_000;
const DAY_MS = 86_400_000;
const BEFORE_MT5 = Date.UTC(2005, 0);
/** A slice is parsed and stored on the guards' thread, so its size is what a tick may have to wait for. */
const SLICE_DEALS = 400;
const LARGEST_SLICE_DEALS = 500;
const MOST_PARTS = 24;
const FIRST_ANALYSIS_DEALS = 4_000;

interface Slice extends Pick<Rebuild, 'drafts'> {
  /** Empty when they are all stored already. */
  deals: Deal[];
  count: number;
  surplus: number;
}

/** MT5 takes whole seconds. */
const wholeSecond = (time: number): number => Math.floor(time / SECOND_MS) * SECOND_MS;

function split([from, to]: Span, parts: number): Span[] {
  const edge = (index: number) => wholeSecond(from + ((to - from) * index) / parts);
  return Array.from({ length: parts }, (_, index): Span => [edge(index), edge(index + 1)]).filter(
    ([start, end]) => start < end,
  );
}

/** How many more deals the broker has in the span than we do. Below zero, it has archived some. */
async function surplusOf({ db, accountId, broker }: HistoryContext, [from, to]: Span, count: number) {
  const stored = await tallyStoredDeals(db, accountId, from, to);
  if (stored.count !== count || stored.newest === null) return count - stored.count;
  // The counts also agree if the broker has archived as many old deals as it has new ones.
  const after = wholeSecond(stored.newest) + SECOND_MS;
  return after < to ? broker.countDeals(after, to) : 0;
}

async function readSlice({ accountId, broker, symbols, openPositionIds }: HistoryContext, span: Span) {
  const deals = await broker.deals(...span);
  await symbols.fetch(deals.filter(isTradeDeal).map((deal) => deal.symbol));
  const drafts = await deriveTrades(accountId, {
    dealsByPosition: groupByPosition(deals),
    symbolOf: symbols.get,
    openPositionIds: openPositionIds(),
  });
  return { deals, drafts };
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
  const surplus = await surplusOf(context, span, count);
  if (surplus === 0 && !correctTimes) {
    yield { deals: [], count, surplus };
  } else if (count <= LARGEST_SLICE_DEALS || to - from <= SECOND_MS) {
    yield { ...(await readSlice(context, span)), count, surplus };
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
const store = (
  { accountId, symbols, write, openPositionIds }: HistoryContext,
  slice: Slice,
): Promise<boolean> =>
  write((tx) =>
    recordLedger(tx, accountId, { ...slice, fills: [], excursions: [] }, symbols.get, openPositionIds()),
  );

/** Stores every deal that the broker has and we lack. Answers how many it has, and whether any was news. */
export async function importDeals(context: HistoryContext): Promise<{ total: number; gained: boolean }> {
  const { broker } = context;
  const ever: Span = [BEFORE_MT5, wholeSecond(Date.now()) + DAY_MS];
  const total = await broker.countDeals(...ever);
  const correctTimes = await storedTimesAreWrong(context);

  // The stream reads and derives the next slice while PostgreSQL stores this one.
  const slices: AsyncIterable<Slice> = Readable.from(slicesOf(context, ever, total, correctTimes));
  let passed = 0;
  let stored = 0;
  let analyseAt = FIRST_ANALYSIS_DEALS;
  for await (const slice of slices) {
    passed += slice.count;
    const tradesChanged = slice.deals.length > 0 && (await store(context, slice));
    if (tradesChanged) context.onTradesChanged();
    else if (slice.surplus <= 0) continue;
    if (passed < total) {
      context.onProgress({
        state: 'running',
        progressPct: Math.floor((100 * passed) / total),
        deals: passed,
      });
    }
    stored += slice.deals.length;
    if (stored >= analyseAt) {
      await refreshStatistics(context);
      analyseAt *= 8;
    }
  }
  if (stored >= FIRST_ANALYSIS_DEALS) await refreshStatistics(context);
  return { total, gained: stored > 0 };
}
