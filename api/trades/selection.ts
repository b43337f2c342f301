import { and, eq, gt, min, sql, sum, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { trades, tradeSums } from '../../db/schema/ledger';
import { PERIOD_HOURS } from '../../db/tradeSums';
import type { Period, TradeQuery } from '../../domain/tradeFilter';
import { ownedAccount, ownedAccounts } from '../accounts/store';

interface TradingAccount {
  id: string;
  label: string;
  currency: string;
}

/** A filter, bound to the caller's own accounts. */
export interface Selection extends Pick<TradeQuery, 'symbol' | 'origin' | 'period'> {
  accounts: Map<string, TradingAccount>;
}

export async function selectionOf(db: Database, userId: string, query: TradeQuery): Promise<Selection> {
  const owned = query.accountId
    ? [await ownedAccount(db, userId, query.accountId)]
    : await ownedAccounts(db, userId);
  // An account that has never connected has neither a currency nor trades.
  const accounts = owned.flatMap(({ id, label, currency }) => (currency ? [{ id, label, currency }] : []));
  return { ...query, accounts: new Map(accounts.map((account) => [account.id, account])) };
}

/** Everything in the selection but its period. */
export const matchingSums = ({ accounts, symbol, origin }: Selection) =>
  and(
    sql`${tradeSums.accountId} = any(${sql.param([...accounts.keys()])})`,
    symbol ? sql`upper(${tradeSums.symbol}) = upper(${symbol})` : undefined,
    origin ? eq(tradeSums.origin, origin) : undefined,
  );

/** The few sums that between them count each of the selection's trades once, whatever its period. */
export const longestSums = (selection: Selection) =>
  and(matchingSums(selection), eq(tradeSums.hours, PERIOD_HOURS[0]), gt(tradeSums.trades, 0));

export const within = (
  column: typeof trades.closeTime | typeof tradeSums.start,
  { start, end }: Period,
): SQL => sql`${column} >= ${new Date(start).toISOString()} and ${column} < ${new Date(end).toISOString()}`;

/**
 * Splits a selection into runs, each of which one index holds in time order: an account's trades of one origin,
 * and of one symbol if that is filtered. Reading the head of each run is quick however few trades match.
 */
export function runsOf(db: Database, selection: Selection) {
  const { accountId, origin, symbol } = tradeSums;
  const runs = db
    .select({
      accountId,
      origin,
      symbol: min(symbol).as('run_symbol'),
      size: sum(tradeSums.trades).as('run_size'),
    })
    .from(tradeSums)
    .where(longestSums(selection))
    .groupBy(accountId, origin, ...(selection.symbol ? [symbol] : []))
    .as('runs');
  const inRun = and(
    eq(trades.accountId, runs.accountId),
    eq(trades.origin, runs.origin),
    selection.symbol ? eq(trades.symbol, runs.symbol) : undefined,
  );
  return { runs, inRun };
}
