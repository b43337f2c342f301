import { and, desc, getTableColumns, sql, sum } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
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

type Row = Omit<Trade, 'currency' | 'forensicsPending'> & { lookupsLeft: number };

/** PostgreSQL names the fields itself, since Drizzle's mapping of each cell would double a page's time. */
const FIELDS = sql.raw(
  Object.keys(getTableColumns(trades))
    .map((field) => `trades.${toSnakeCase(field)} as "${field}"`)
    .join(', '),
);

const toTrade = ({ lookupsLeft, ...row }: Row, currency: string): Trade =>
  Object.assign(row, {
    currency,
    openTime: row.openTime && new Date(row.openTime).toISOString(),
    closeTime: new Date(row.closeTime).toISOString(),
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
  const afterCursor = after
    ? sql`close_time <= ${after[0]} and (close_time, id, trades.account_id) < ${after}`
    : undefined;
  const { rows } = await db.execute<Row>(sql`
    select ${FIELDS} from ${runs}, lateral (
      select * from ${trades} where ${and(inRun, within(trades.closeTime, selection.period), afterCursor)}
      order by close_time desc, id desc limit ${limit + 1}
    ) as trades
    order by trades.close_time desc, trades.id desc, trades.account_id desc limit ${limit + 1}`);

  const found = rows.flatMap((row) => {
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
  const { rows } = await db.execute<Row>(
    sql`select ${FIELDS} from ${trades} where account_id = ${account.id} and id = ${wantedId}`,
  );
  const [row] = rows;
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
