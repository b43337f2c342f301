import { and, desc, eq, sql, sum } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/client';
import { trades, tradeSums } from '../../db/schema/ledger';
import type { Page } from '../../domain/envelopes';
import { id } from '../../domain/fields';
import type { Trade, TradedSymbol } from '../../domain/trade';
import { cursorTime, readCursor, toPage } from '../http/paging';
import { longestSums, runsOf, within, type Selection } from './selection';

export const tradeId = z.string().regex(/^\d{1,20}(-\d{1,20})?$/);
const cursorKey = z.tuple([cursorTime, tradeId, id]);

const toTrade = ({ lookupsLeft, ...row }: typeof trades.$inferSelect, currency: string): Trade => ({
  ...row,
  currency,
  openTime: row.openTime?.toISOString() ?? null,
  closeTime: row.closeTime.toISOString(),
  forensicsPending: lookupsLeft > 0,
});

/** Newest first. */
export async function readTradePage(
  db: Database,
  selection: Selection,
  cursor: string | null,
  limit: number,
): Promise<Page<Trade>> {
  const after = readCursor(cursor, cursorKey);
  const { runs, inRun } = runsOf(db, selection);
  const head = db
    .select()
    .from(trades)
    .where(
      and(
        inRun,
        within(trades.closeTime, selection.period),
        after ? sql`${trades.closeTime} <= ${after[0]}` : undefined,
        after ? sql`(${trades.closeTime}, ${trades.id}, ${trades.accountId}) < ${after}` : undefined,
      ),
    )
    .orderBy(desc(trades.closeTime), desc(trades.id))
    .limit(limit + 1)
    .as('head');
  const rows = await db
    .select()
    .from(runs)
    .crossJoinLateral(head)
    .orderBy(desc(head.closeTime), desc(head.id), desc(head.accountId))
    .limit(limit + 1);

  const found = rows.flatMap(({ head: row }) => {
    const account = selection.accounts.get(row.accountId);
    return account ? toTrade(row, account.currency) : [];
  });
  return toPage(found, limit, (trade) => [Date.parse(trade.closeTime), trade.id, trade.accountId]);
}

export async function readTrade(
  db: Database,
  account: { id: string; currency: string | null },
  wantedId: string,
): Promise<Trade | null> {
  const [row] = await db
    .select()
    .from(trades)
    .where(and(eq(trades.accountId, account.id), eq(trades.id, wantedId)));
  return row && account.currency ? toTrade(row, account.currency) : null;
}

/** Most traded first. */
export function readTradedSymbols(db: Database, selection: Selection): Promise<TradedSymbol[]> {
  const count = sum(tradeSums.trades).mapWith(Number);
  return db
    .select({ name: tradeSums.symbol, trades: count })
    .from(tradeSums)
    .where(longestSums(selection))
    .groupBy(tradeSums.symbol)
    .orderBy(desc(count), tradeSums.symbol);
}
