import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client';
import { trades } from '../../db/schema/ledger';
import { keepingSums } from '../../db/tradeSums';
import type { Deal } from '../broker';
import { isFlat, tradesOfPosition } from '../ledger/trades';
import { mapInTurns } from '../turns';
import { describeTrade } from './describeTrade';
import { lifeOf } from './excursion';
import { insertMany, type RowOf } from './insertMany';
import { loadNotes, type Notes } from './noteStore';
import type { SymbolFacts } from './scale';

const LOOKUP_TRIES = 3;

export interface Rebuild {
  dealsByPosition: Map<string, Deal[]>;
  symbolOf(name: string): SymbolFacts | undefined;
  openPositionIds: string[];
  /** By position. Any other is due to be looked up afresh. */
  lookupsLeft?: Map<string, number>;
}

function rowsOf(
  accountId: string,
  rebuild: Rebuild,
  positionId: string,
  notes: Notes,
): RowOf<typeof trades>[] {
  const siblings = tradesOfPosition(rebuild.dealsByPosition.get(positionId) ?? []);
  const lookupsLeft = rebuild.lookupsLeft?.get(positionId) ?? LOOKUP_TRIES;
  return siblings.filter(isFlat).flatMap((trade) => {
    const mayGoOn = trade === siblings.at(-1) && !lifeOf(trade);
    if (mayGoOn && rebuild.openPositionIds.includes(positionId)) return [];
    const figures = describeTrade(trade, siblings, notes, rebuild.symbolOf(trade.symbol));
    return Object.assign(figures, { accountId, lookupsLeft });
  });
}

/** Derives the positions' trades again from their deals and notes. Answers whether there was or is any. */
export async function rebuildTrades(tx: Transaction, accountId: string, rebuild: Rebuild): Promise<boolean> {
  const positionIds = [...rebuild.dealsByPosition.keys()];
  const notebook = await loadNotes(tx, accountId, positionIds);
  const rows = (
    await mapInTurns(positionIds, (id) => rowsOf(accountId, rebuild, id, notebook.of(id)))
  ).flat();

  const outdated = tx
    .delete(trades)
    .where(and(eq(trades.accountId, accountId), sql`${trades.positionId} = any(${sql.param(positionIds)})`));
  const { rowCount } = await tx.execute(keepingSums(outdated, -1));
  if (rows.length > 0) await tx.execute(keepingSums(insertMany(tx, trades, rows), 1));
  return rows.length > 0 || Boolean(rowCount);
}

/** Newest first; those that have failed come after all the others. */
export const loadTradesToLookUp = (db: Queryable, accountId: string, limit: number, among?: string[]) =>
  db
    .select({ positionId: trades.positionId, closeTime: trades.closeTime, lookupsLeft: trades.lookupsLeft })
    .from(trades)
    .where(
      and(
        eq(trades.accountId, accountId),
        sql`${trades.lookupsLeft} > 0`,
        among && inArray(trades.positionId, among),
      ),
    )
    .orderBy(desc(trades.lookupsLeft), desc(trades.closeTime))
    .limit(limit);
