import type { Transaction } from '../../db/client';
import type { GuardRecords } from '../guard/contract';
import { loadDealsByPosition, NO_POSITION, storeDeals } from './dealStore';
import { Notebook, storeNotes } from './noteStore';
import { rebuildTrades, type Rebuild } from './tradeStore';

type LedgerRecords = Pick<GuardRecords, 'deals' | 'fills' | 'excursions'>;

function notesIn({ fills, excursions }: LedgerRecords): Notebook {
  const notebook = new Notebook();
  for (const { positionId, dealTicket, requestedPrice, latencyMs } of fills) {
    notebook.of(positionId).seenFills[dealTicket] = {
      requestedPrice,
      fromTicks: false,
      latencyMs: latencyMs === null ? null : Math.max(1, Math.ceil(latencyMs)),
    };
  }
  for (const { positionId, ...watch } of excursions) notebook.of(positionId).seenExtremes.push(watch);
  return notebook;
}

/** Stores deals and the guard's notes, and brings their trades up to date. Answers whether any trade changed. */
export async function recordLedger(
  tx: Transaction,
  accountId: string,
  records: LedgerRecords,
  symbolOf: Rebuild['symbolOf'],
  openPositionIds: string[],
): Promise<boolean> {
  const changed = await storeDeals(tx, accountId, records.deals);
  const notebook = notesIn(records);
  await storeNotes(tx, accountId, notebook);

  const touched = new Set([...changed.map((deal) => deal.positionId), ...notebook.keys()]);
  touched.delete(NO_POSITION);
  if (touched.size === 0) return false;
  const dealsByPosition = await loadDealsByPosition(tx, accountId, [...touched], changed);
  return rebuildTrades(tx, accountId, { dealsByPosition, symbolOf, openPositionIds });
}
