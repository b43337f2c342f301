import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { tradeSums } from './schema/ledger';

/** The lengths of the summed periods, longest first. Each starts at a multiple of itself since 1970. */
export const PERIOD_HOURS = [512, 64, 8, 1] as const;

/** What one row of `trades` adds to each column of `trade_sums`. */
const SHARE_OF_TRADE = {
  trades: '1',
  wins: '(pnl > 0)::int',
  losses: '(pnl < 0)::int',
  won: 'greatest(pnl, 0)',
  lost: 'greatest(-pnl, 0)',
  commission: 'commission',
  swap: 'swap',
  slippage_trades: '(slippage_cost is not null)::int',
  slippage_cost: 'coalesce(slippage_cost, 0)',
  mfe_trades: '(mfe_amount is not null)::int',
  mfe_amount: 'coalesce(mfe_amount, 0)',
  captured_amount: 'greatest(mfe_amount - left_behind_amount, 0)',
};
export type SumColumn = keyof typeof SHARE_OF_TRADE;

/** A comma-separated list with one term for each summed column. */
export const eachSum = (term: (column: string, shareOfTrade: string) => string): SQL =>
  sql.raw(
    Object.entries(SHARE_OF_TRADE)
      .map(([column, share]) => term(column, share))
      .join(', '),
  );

/** Wraps an insert (+1) or a delete (-1) of trades, so that the same statement keeps the sums in step. */
export const keepingSums = (change: SQLWrapper, sign: 1 | -1): SQL => sql`
  with changed as (${change.getSQL()} returning *)
  insert into ${tradeSums} (account_id, hours, start, symbol, origin, ${eachSum((column) => column)})
  select account_id, hours, date_bin(hours * interval '1 hour', close_time, 'epoch'), symbol, origin,
    ${eachSum((_, share) => `${sign} * sum(${share})`)}
  from changed, unnest(${sql.param(PERIOD_HOURS)}::int[]) as hours
  group by 1, 2, 3, 4, 5
  on conflict (account_id, hours, start, symbol, origin) do update
  set ${eachSum((column) => `${column} = trade_sums.${column} + excluded.${column}`)}`;
