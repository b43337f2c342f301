import { DAY_MS, SECOND_MS } from '../../domain/duration';
import type { Deal } from '../broker';
import type { HistoryContext } from './context';
import { loadOldestDeal, tallyStoredDeals } from './dealStore';
import type { Span } from './excursion';

/**
 * The import keeps no cursor. It compares the broker's count of deals with ours, and narrows down to the spans
 * that differ, so one method serves the first import, a resumed one, downtime and history that arrives late.
 */

const BEFORE_MT5 = Date.UTC(2005, 0);
/** The guard's own reads of the history wait for a slice, and a large one can hold up the terminal. */
const SLICE_DEALS = 500;
const LARGEST_SLICE_DEALS = 750;
const MOST_PARTS = 24;
const MOST_OVERLAP = 1.5;

export interface Slice {
  /** Empty when they are all stored already. */
  deals: Deal[];
  count: number;
  /** How many more deals the broker has in it than we do. Below zero, it has archived some. */
  surplus: number;
}

interface Search extends HistoryContext {
  correctTimes: boolean;
}

/** MT5 takes whole seconds. */
const wholeSecond = (time: number): number => Math.floor(time / SECOND_MS) * SECOND_MS;

/** Shorter spans, each with the broker's count. None if the span is best read whole. */
async function partsOf({ broker }: Search, [from, to]: Span, count: number) {
  if (count <= LARGEST_SLICE_DEALS || to - from <= SECOND_MS) return [];
  const wanted = Math.min(MOST_PARTS, Math.ceil(count / SLICE_DEALS));
  const edge = (index: number) => wholeSecond(from + ((to - from) * index) / wanted);
  const parts = [];
  for (let index = 0; index < wanted; index++) {
    const span: Span = [edge(index), edge(index + 1)];
    if (span[0] < span[1]) parts.push({ span, count: await broker.countDeals(...span) });
  }
  // Around a change of the broker's clocks, every read takes in an hour more, however short its span.
  return parts.reduce((total, part) => total + part.count, 0) < MOST_OVERLAP * count ? parts : [];
}

async function surplusOf({ db, accountId, broker }: Search, [from, to]: Span, count: number) {
  const stored = await tallyStoredDeals(db, accountId, from, to);
  if (stored.count !== count || stored.newest === null) return count - stored.count;
  // The counts also agree if the broker has archived as many old deals as it has new ones.
  const after = wholeSecond(stored.newest) + SECOND_MS;
  return after < to ? broker.countDeals(after, to) : 0;
}

/**
 * Oldest first, so that a trade never appears without an opening deal that the broker has. Correcting times
 * goes newest first instead, so that the oldest deal still shows the need for it after an interruption.
 */
async function* slicesOf(
  search: Search,
  span: Span,
  count: number,
  allMissing = false,
): AsyncGenerator<Slice> {
  if (count === 0) return;
  search.signal.throwIfAborted();
  const surplus = allMissing ? count : await surplusOf(search, span, count);
  if (surplus === 0 && !search.correctTimes) return yield { deals: [], count, surplus };

  const parts = await partsOf(search, span, count);
  if (parts.length === 0) return yield { deals: await search.broker.deals(...span), count, surplus };
  for (const part of search.correctTimes ? parts.reverse() : parts) {
    yield* slicesOf(search, part.span, part.count, surplus === count);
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

/** How many deals the broker has, and slices that cover them all. */
export async function findMissingDeals(context: HistoryContext) {
  const ever: Span = [BEFORE_MT5, wholeSecond(Date.now()) + DAY_MS];
  const total = await context.broker.countDeals(...ever);
  const correctTimes = await storedTimesAreWrong(context);
  return { total, slices: slicesOf({ ...context, correctTimes }, ever, total) };
}
