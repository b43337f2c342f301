import { sql } from 'drizzle-orm';
import { isTradeDeal } from '../ledger/deals';
import type { HistoryContext } from './context';
import { findMissingDeals, type Slice } from './missingDeals';
import { recordLedger } from './recordLedger';

/** A batch is one transaction, for which the account's own records wait. */
const BATCH_DEALS = 1_000;
const FIRST_ANALYSIS_DEALS = 4_000;

async function* batchesOf(slices: AsyncIterable<Slice>): AsyncGenerator<Slice> {
  const empty: Slice = { deals: [], count: 0, surplus: 0 };
  let batch = empty;
  for await (const { deals, count, surplus } of slices) {
    batch = {
      deals: batch.deals.concat(deals),
      count: batch.count + count,
      surplus: batch.surplus + Math.max(surplus, 0),
    };
    if (batch.deals.length < BATCH_DEALS) continue;
    yield batch;
    batch = empty;
  }
  yield batch;
}

/** Until autovacuum notices a large import, the planner takes the account for empty and scans all of it. */
const refreshStatistics = ({ db }: HistoryContext) =>
  db.execute(sql`
    analyze (skip_locked) deals (account_id, position_id, time),
      trades (account_id, position_id, symbol, origin, close_time, lookups_left),
      trade_sums (account_id, hours, start)`);

/** Answers whether any trade changed. */
async function store({ accountId, symbols, write, openPositionIds }: HistoryContext, { deals }: Slice) {
  await symbols.fetch(deals.filter(isTradeDeal).map((deal) => deal.symbol));
  return write((tx) =>
    recordLedger(tx, accountId, { deals, fills: [], excursions: [] }, symbols.get, openPositionIds()),
  );
}

/** Stores every deal that the broker has and we lack. Answers how many it has, and whether any was news. */
export async function importDeals(context: HistoryContext): Promise<{ total: number; gained: boolean }> {
  const { total, slices } = await findMissingDeals(context);
  let passed = 0;
  let stored = 0;
  let analyseAt = FIRST_ANALYSIS_DEALS;
  // One step at a time: reading ahead while PostgreSQL writes takes a second core, and closes then wait for one.
  for await (const batch of batchesOf(slices)) {
    passed += batch.count;
    const tradesChanged = batch.deals.length > 0 && (await store(context, batch));
    if (tradesChanged) context.onTradesChanged();
    else if (batch.surplus === 0) continue;
    if (passed < total) {
      context.onProgress({
        state: 'running',
        progressPct: Math.floor((100 * passed) / total),
        deals: passed,
      });
    }
    stored += batch.deals.length;
    if (stored >= analyseAt) {
      await refreshStatistics(context);
      analyseAt *= 8;
    }
  }
  if (stored >= FIRST_ANALYSIS_DEALS) await refreshStatistics(context);
  return { total, gained: stored > 0 };
}
