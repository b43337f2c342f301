import { sql, sum, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { trades, tradeSums } from '../../db/schema/ledger';
import { eachSum, PERIOD_HOURS, type SumColumn } from '../../db/tradeSums';
import { dec, type Decimal } from '../../domain/decimal';
import { HOUR_MS } from '../../domain/duration';
import type { TradeTotals } from '../../domain/trade';
import type { Period } from '../../domain/tradeFilter';
import { matchingSums, runsOf, within, type Selection } from './selection';

const FEWEST_CURVE_STEPS = 30;
const MOST_CURVE_STEPS = 120;
/** This many are quick to read one by one, which gives the truest curve. */
const FEW_TRADES = 250;

/** Whole summed periods of `hours`, or with null a remainder that is read trade by trade. */
type Piece = Period & { hours: number | null };
/** The sums of everything that had closed by `time`. */
type Step = Record<SumColumn | 'pnl', string> & { time: number };

/** Tiles a period with the longest sums that fit, which leaves under an hour of single trades at each end. */
function piecesOf({ start, end }: Period, [hours, ...shorter]: number[]): Piece[] {
  if (start >= end) return [];
  if (!hours) return [{ start, end, hours: null }];
  const length = hours * HOUR_MS;
  const whole = { start: Math.ceil(start / length) * length, end: Math.floor(end / length) * length };
  if (whole.start >= whole.end) return piecesOf({ start, end }, shorter);
  return [
    ...piecesOf({ start, end: whole.start }, shorter),
    { ...whole, hours },
    ...piecesOf({ start: whole.end, end }, shorter),
  ];
}

/** From the selection's first close to its last, and how many trades that holds at most. */
async function tradedPeriod(db: Database, selection: Selection) {
  const { runs, inRun } = runsOf(db, selection);
  const closeTime = (extreme: 'min' | 'max') => sql<Date | null>`${sql.raw(extreme)}((
    select ${sql.raw(extreme)}(close_time) from ${trades}
    where ${inRun} and ${within(trades.closeTime, selection.period)}))`;
  const [found] = await db
    .select({
      first: closeTime('min').mapWith(trades.closeTime),
      last: closeTime('max').mapWith(trades.closeTime),
      mostTrades: sum(runs.size).mapWith(Number),
    })
    .from(runs);
  return found?.first && found.last
    ? { start: found.first.getTime(), end: found.last.getTime() + 1, mostTrades: found.mostTrades }
    : null;
}

/**
 * The sums and single trades of all pieces, each found through its index. Left to choose (without `lateral` and
 * `offset 0`), PostgreSQL starts parallel workers for a thousand rows, or scans every trade for a rare symbol's five.
 */
function selectPieces(db: Database, selection: Selection, pieces: Piece[]): SQL {
  const instant = (time: number) => sql`${new Date(time).toISOString()}::timestamptz`;
  const listed = pieces.map(
    ({ hours, start, end }) => sql`(${hours}::int, ${instant(start)}, ${instant(end)})`,
  );
  const { runs, inRun } = runsOf(db, selection);
  return sql`
    with piece (summed_hours, opens, ends) as (values ${sql.join(listed, sql`, `)})
    select sums.* from piece, lateral (
      select start + hours * interval '1 hour' - interval '1 ms' as time, ${eachSum((column) => column)}
      from ${tradeSums}
      where ${matchingSums(selection)} and hours = summed_hours and start >= opens and start < ends offset 0
    ) as sums
    union all
    select singles.* from piece, ${runs}, lateral (
      select close_time, ${eachSum((column, share) => `${share} as ${column}`)} from ${trades}
      where ${inRun} and close_time >= opens and close_time < ends offset 0
    ) as singles
    where summed_hours is null`;
}

const shareOf = (part: Decimal, whole: Decimal, decimals: number): string | null =>
  whole.isZero() ? null : part.div(whole).decimalPlaces(decimals).toString();

function totalsOf(currency: string, steps: Step[]): TradeTotals {
  const total = (column: SumColumn) => dec(steps.at(-1)?.[column] ?? 0);
  const [count, wins, won, lost] = [total('trades'), total('wins'), total('won'), total('lost')];
  const [commission, swap] = [total('commission'), total('swap')];
  const slippageTrades = total('slippage_trades').toNumber();
  return {
    currency,
    trades: count.toNumber(),
    wins: wins.toNumber(),
    losses: total('losses').toNumber(),
    netPnl: won.minus(lost).toString(),
    winRatePct: wins.times(100).div(count).decimalPlaces(1).toString(),
    profitFactor: shareOf(won, lost, 2),
    commission: commission.toString(),
    swap: swap.toString(),
    costs: commission.plus(swap).toString(),
    slippageCost: slippageTrades > 0 ? total('slippage_cost').toString() : null,
    slippageTrades,
    capturedPct: shareOf(total('captured_amount').times(100), total('mfe_amount'), 1),
    mfeTrades: total('mfe_trades').toNumber(),
    curve: steps.map(({ time, pnl }) => ({ time: new Date(time).toISOString(), pnl })),
  };
}

/** The selection's running sums over up to `MOST_CURVE_STEPS` stretches of time, oldest first. */
async function stepsOf(db: Database, selection: Selection): Promise<Step[]> {
  const traded = await tradedPeriod(db, selection);
  if (!traded) return [];
  const lengthMs = traded.end - traded.start;
  const fineEnough = PERIOD_HOURS.filter(
    (hours) => hours === 1 || hours * HOUR_MS * FEWEST_CURVE_STEPS <= lengthMs,
  );
  const pieces = piecesOf(traded, traded.mostTrades > FEW_TRADES ? fineEnough : []);

  const { rows } = await db.execute<Step>(sql`
    select (extract(epoch from max(time)) * 1000)::float8 as time,
      trim_scale(sum(sum(won) - sum(lost)) over so_far) as pnl,
      ${eachSum((column) => `sum(sum(${column})) over so_far as ${column}`)}
    from (${selectPieces(db, selection, pieces)}) as pieces
    where trades > 0
    group by date_bin(${`${Math.ceil(lengthMs / MOST_CURVE_STEPS)} ms`}, time, 'epoch')
    window so_far as (order by max(time))
    order by max(time)`);
  return rows;
}

/** Totals and the cumulative curve, for each currency apart, most trades first. */
export async function summariseTrades(db: Database, selection: Selection): Promise<TradeTotals[]> {
  const all = [...selection.accounts];
  const totals = [];
  for (const currency of new Set(all.map(([, account]) => account.currency))) {
    const accounts = new Map(all.filter(([, account]) => account.currency === currency));
    const steps = await stepsOf(db, { ...selection, accounts });
    if (steps.length > 0) totals.push(totalsOf(currency, steps));
  }
  return totals.sort((a, b) => b.trades - a.trades);
}
