import { setImmediate as yieldToTicks } from 'node:timers/promises';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client';
import { trades } from '../../db/schema/ledger';
import { keepingSums } from '../../db/tradeSums';
import type { Deal } from '../broker';
import { isFlat, tradesOfPosition } from '../ledger/trades';
import { describeTrade } from './describeTrade';
import { lifeOf } from './excursion';
import { insertMany } from './insertMany';
import { loadNotes } from './noteStore';
import type { SymbolFacts } from './scale';

const LOOKUP_TRIES = 3;
const LONGEST_TURN_MS = 0.25;

export interface Rebuild {
  dealsByPosition: Map<string, Deal[]>;
  symbolOf(name: string): SymbolFacts | undefined;
  openPositionIds: string[];
  /** By position. Any other is due to be looked up afresh. */
  lookupsLeft?: Map<string, number>;
}

/** Derives the positions' trades again from their deals and notes. Answers whether there was or is any. */
export async function rebuildTrades(tx: Transaction, accountId: string, rebuild: Rebuild): Promise<boolean> {
  const positionIds = [...rebuild.dealsByPosition.keys()];
  const notebook = await loadNotes(tx, accountId, positionIds);
  const rows = [];
  let turnStart = performance.now();

  for (const [positionId, deals] of rebuild.dealsByPosition) {
    const siblings = tradesOfPosition(deals);
    const lookupsLeft = rebuild.lookupsLeft?.get(positionId) ?? LOOKUP_TRIES;
    for (const trade of siblings.filter(isFlat)) {
      const mayGoOn = trade === siblings.at(-1) && !lifeOf(trade);
      if (mayGoOn && rebuild.openPositionIds.includes(positionId)) continue;
      const figures = describeTrade(trade, siblings, notebook.of(positionId), rebuild.symbolOf(trade.symbol));
      rows.push({ ...figures, accountId, lookupsLeft });
    }
    if (performance.now() - turnStart > LONGEST_TURN_MS) {
      await yieldToTicks();
      turnStart = performance.now();
    }
  }

  const outdated = tx
    .delete(trades)
    .where(and(eq(trades.accountId, accountId), sql`${trades.positionId} = any(${sql.param(positionIds)})`));
  const { rowCount } = await tx.execute(keepingSums(outdated, -1));
  if (rows.length > 0) await tx.execute(keepingSums(insertMany(tx, trades, rows), 1));
  return rows.length > 0 || Boolean(rowCount);
}

/** Newest first; those that have failed come after all the others. */
export const loadTradesToLookUp = (db: Queryable, accountId: string, limit: number) =>
  db
    .select({ positionId: trades.positionId, closeTime: trades.closeTime, lookupsLeft: trades.lookupsLeft })
    .from(trades)
    .where(and(eq(trades.accountId, accountId), sql`${trades.lookupsLeft} > 0`))
    .orderBy(desc(trades.lookupsLeft), desc(trades.closeTime))
    .limit(limit);
