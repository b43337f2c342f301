import { and, desc, getTableColumns, sql, sum } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { z } from 'zod';
import type { Database } from '../../db/client';
import { accounts } from '../../db/schema/accounts';
import { trades, tradeSums } from '../../db/schema/ledger';
import type { Page } from '../../domain/envelopes';
import { id } from '../../domain/fields';
import type { Trade, TradedSymbol } from '../../domain/trade';
import { cursorTime, readCursor, toPage } from '../http/paging';
import { longestSums, runsOf, within, type Selection } from './selection';

export const tradeId = z.string().regex(/^\d{1,20}(-\d{1,20})?$/);
const cursorKey = z.tuple([cursorTime, tradeId, id]);

const isoText = (column: string) => `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
const { lookupsLeft: _lookupsLeft, ...shownColumns } = getTableColumns(trades);

/** PostgreSQL answers finished trades, since mapping each cell here would double a page's time. */
const FIELDS = sql.raw(
  Object.entries(shownColumns)
    .map(([field, { dataType }]) => {
      const column = `trades.${toSnakeCase(field)}`;
      return `${dataType === 'date' ? isoText(column) : column} as "${field}"`;
    })
    .concat('lookups_left > 0 as "forensicsPending"', 'accounts.currency')
    .join(', '),
);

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
  const { rows } = await db.execute<Trade>(sql`
    select ${FIELDS} from ${runs} join ${accounts} on accounts.id = runs.account_id, lateral (
      select * from ${trades} where ${and(inRun, within(trades.closeTime, selection.period), afterCursor)}
      order by close_time desc, id desc limit ${limit + 1}
    ) as trades
    order by trades.close_time desc, trades.id desc, trades.account_id desc limit ${limit + 1}`);

  return toPage(rows, limit, (trade) => [Date.parse(trade.closeTime), trade.id, trade.accountId]);
}

export async function readTrade(
  db: Database,
  accountId: string,
  wantedId: string,
): Promise<Trade | undefined> {
  const [positionId] = wantedId.split('-');
  const { rows } = await db.execute<Trade>(sql`
    select ${FIELDS} from ${trades} join ${accounts} on accounts.id = account_id
    where position_id = ${positionId} and account_id = ${accountId} and trades.id = ${wantedId}`);
  return rows[0];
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
