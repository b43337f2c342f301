import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { deals } from '../../db/schema/ledger';
import type { HistorySummary, SummaryRequest } from '../guard/contract';
import { DealEntry, DealReason, DealType } from '../ledger/deals';

/** What a firm's floors need from the whole history. PostgreSQL walks the balance back, so no guard waits. */
export async function summariseHistory(
  db: Queryable,
  accountId: string,
  { reset, before, balanceThen, peaksSince }: SummaryRequest,
): Promise<HistorySummary> {
  const dayOf = (time: SQL | number) =>
    sql`((to_timestamp(${time} / 1000.0) at time zone ${reset.timezone}) - ${reset.dayResetTime}::interval)::date`;
  const isTrade = sql`type in (${DealType.Buy}, ${DealType.Sell})`;

  const { rows } = await db.execute<Pick<HistorySummary, keyof HistorySummary>>(sql`
    with moves as (
      select time, ticket,
        case when type = ${DealType.Credit} then 0 else profit + commission + swap + fee end as change,
        ${isTrade} and entry in (${DealEntry.In}, ${DealEntry.InOut})
          and reason not between ${DealReason.Rollover} and ${DealReason.Split} as opens
      from ${deals} where account_id = ${accountId} and time < ${before}
      union all select ${before}, '', 0, false
    ), days as (
      select *, ${dayOf(sql`time`)} as day from moves
    ), walked as (
      select time, day, opens, lead(day) over back as day_before,
        ${balanceThen}::numeric - sum(change) over back as balance_before
      from days window back as (order by time desc, length(ticket) desc, ticket desc)
    ), opening as (
      -- A deposit that follows a trade is a top-up: the history then starts too late to show the first.
      select case when type = ${DealType.Balance} then profit end as deposit from ${deals}
      where account_id = ${accountId} and (${isTrade} or type = ${DealType.Balance} and profit > 0)
      order by time, length(ticket), ticket limit 1
    )
    select
      (select trim_scale(deposit) from opening) as "firstDeposit",
      trim_scale(max(balance_before) filter (where balance_before > 0 and time >= ${peaksSince})) as "peakBalance",
      trim_scale(max(balance_before) filter (
        where balance_before > 0 and day > greatest(day_before, ${dayOf(peaksSince)})
      )) as "peakDayEndBalance",
      (count(distinct day) filter (where opens))::int as "daysTraded"
    from walked`);
  const [summary] = rows;
  if (!summary) throw new Error('An aggregate answered no row');
  return summary;
}
