import { and, count, eq, getTableColumns, gte, inArray, lt, max, ne, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Queryable, Transaction } from '../../db/client';
import { deals } from '../../db/schema/ledger';
import type { Deal } from '../broker';
import { inDealOrder } from '../ledger/deals';
import { insertMany } from './insertMany';

/** The position identifier of a deposit, a charge and the like. */
export const NO_POSITION = '0';

/** PostgreSQL refuses these, and MT5 can cut a long comment in the middle of an emoji. */
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

const { accountId: _accountId, ...dealColumns } = getTableColumns(deals);
const INCOMING_DEAL = Object.fromEntries(
  Object.keys(dealColumns).map((field) => [field, sql.raw(`excluded."${toSnakeCase(field)}"`)]),
);

const selectDeals = (db: Queryable, accountId: string, ...conditions: SQL[]) =>
  db
    .select(dealColumns)
    .from(deals)
    .where(and(eq(deals.accountId, accountId), ...conditions));

/** Stores deals by ticket, and answers those that were new or have changed. */
export async function storeDeals(tx: Transaction, accountId: string, given: Deal[]): Promise<Deal[]> {
  if (given.length === 0) return [];
  const latest = new Map(given.map((deal) => [deal.ticket, deal]));
  const rows = Array.from(latest.values(), (deal) => ({
    accountId,
    ...deal,
    comment: deal.comment.replace(UNSTORABLE, ''),
  }));
  const written = await insertMany(tx, deals, rows)
    .onConflictDoUpdate({
      target: [deals.ticket, deals.accountId],
      set: INCOMING_DEAL,
      setWhere: sql`${deals} is distinct from excluded`,
    })
    .returning({ ticket: deals.ticket });
  return written.flatMap(({ ticket }) => latest.get(ticket) ?? []);
}

function groupByPosition(given: Deal[]): Map<string, Deal[]> {
  const byPosition = new Map(given.map((deal): [string, Deal[]] => [deal.positionId, []]));
  byPosition.delete(NO_POSITION);
  for (const deal of given) byPosition.get(deal.positionId)?.push(deal);
  return byPosition;
}

/** Every deal of the positions. Those `atHand` are not read again. */
export async function loadDealsByPosition(
  db: Queryable,
  accountId: string,
  positionIds: string[],
  atHand: Deal[] = [],
): Promise<Map<string, Deal[]>> {
  const others = await selectDeals(
    db,
    accountId,
    sql`${deals.positionId} = any(${sql.param(positionIds)})`,
    sql`${deals.ticket} <> all(${sql.param(atHand.map((deal) => deal.ticket))})`,
  );
  return groupByPosition([...atHand, ...others]);
}

/** The deals since `since`, with the earlier deals of their positions, oldest first. */
export async function loadRecentDeals(db: Queryable, accountId: string, since: number): Promise<Deal[]> {
  const recentPositions = db
    .select({ id: deals.positionId })
    .from(deals)
    .where(and(eq(deals.accountId, accountId), gte(deals.time, since), ne(deals.positionId, NO_POSITION)));
  const found = await selectDeals(db, accountId, gte(deals.time, since)).unionAll(
    selectDeals(db, accountId, lt(deals.time, since), inArray(deals.positionId, recentPositions)),
  );
  return found.sort(inDealOrder);
}

export async function loadOldestDeal(db: Queryable, accountId: string): Promise<Deal | undefined> {
  const [oldest] = await selectDeals(db, accountId).orderBy(deals.time).limit(1);
  return oldest;
}

export async function tallyStoredDeals(db: Queryable, accountId: string, from: number, to: number) {
  const [stored] = await db
    .select({ count: count(), newest: max(deals.time) })
    .from(deals)
    .where(and(eq(deals.accountId, accountId), gte(deals.time, from), lt(deals.time, to)));
  return stored ?? { count: 0, newest: null };
}
