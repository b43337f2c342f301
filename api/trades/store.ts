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

const VALUE_OF_FIELD = new Map([
  ...Object.entries(shownColumns).map(([field, { dataType }]): [string, string] => {
    const column = `trades.${toSnakeCase(field)}`;
    return [
      field,
      dataType === 'date' ? isoText(column) : dataType === 'string' ? `${column}::text` : column,
    ];
  }),
  ['forensicsPending', 'lookups_left > 0'],
  ['currency', 'accounts.currency'],
]);

/** PostgreSQL writes each trade's JSON: reading a page's 7,000 cells here would cost more than the query. */
function tradeJson(fields: Iterable<string> = VALUE_OF_FIELD.keys()) {
  const values = Array.from(fields, (field) => `${VALUE_OF_FIELD.get(field)} as "${field}"`);
  return sql.raw(`(select row_to_json(shown) from (select ${values.join(', ')}) as shown)`);
}

/** Newest first. Each item is a `Trade`, or only its `fields`, as JSON text. */
export async function readTradePage(
  db: Database,
  selection: Selection,
  cursor: string | null,
  limit: number,
  fields?: (keyof Trade)[],
): Promise<Page<string>> {
  const after = readCursor(cursor, cursorKey);
  const { runs, inRun } = runsOf(db, selection);
  const afterCursor = after
    ? sql`close_time <= ${after[0]} and (close_time, id, trades.account_id) < ${after}`
    : undefined;
  const { rows } = await db.execute<{ json: string; time: number; id: string; account_id: string }>(sql`
    select ${tradeJson(fields)}::text as json, (extract(epoch from close_time) * 1000)::float8 as time,
      trades.id, trades.account_id
    from ${runs} join ${accounts} on accounts.id = runs.account_id, lateral (
      select * from ${trades} where ${and(inRun, within(trades.closeTime, selection.period), afterCursor)}
      order by close_time desc, id desc limit ${limit + 1}
    ) as trades
    order by trades.close_time desc, trades.id desc, trades.account_id desc limit ${limit + 1}`);

  const { items, nextCursor } = toPage(rows, limit, (row) => [row.time, row.id, row.account_id]);
  return { items: items.map(({ json }) => json), nextCursor };
}

export async function readTrade(
  db: Database,
  accountId: string,
  wantedId: string,
): Promise<Trade | undefined> {
  const [positionId] = wantedId.split('-');
  const { rows } = await db.execute<{ trade: Trade }>(sql`
    select ${tradeJson()} as trade from ${trades} join ${accounts} on accounts.id = account_id
    where position_id = ${positionId} and account_id = ${accountId} and trades.id = ${wantedId}`);
  return rows[0]?.trade;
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
