import type { CloseReason } from '../../../domain/closeReason';
import { ZERO, type Decimal } from '../../../domain/decimal';
import type { Side } from '../../../domain/market';
import type { Deal } from '../../broker';
import { balanceChangeOf, compareTickets, isCashDeal, isEntry, isTradeDeal } from '../../ledger/deals';
import { closeReasonOf } from '../../ledger/magic';
import { isFlat, netOfTrade, tradesOfPosition } from '../../ledger/trades';

export interface ClosedTrade {
  positionId: string;
  side: Side;
  /** Of its last deal. */
  time: number;
  ticket: string;
  order: string;
  result: 'win' | 'loss' | 'even';
  reason: CloseReason;
  /** False if the position was reversed afterwards. */
  isLatest: boolean;
}

interface DealTotals {
  since: number;
  realized: Decimal;
  balanceChange: Decimal;
  cashDeals: Deal[];
  hasEntries: boolean;
}

const NO_DEALS: Deal[] = [];
const COMPARED_FIELDS = ['time', 'type', 'volume', 'price', 'profit', 'commission', 'swap', 'fee'] as const;

const isSame = (a: Deal, b: Deal) => COMPARED_FIELDS.every((field) => Number(a[field]) === Number(b[field]));

function addToTotals(totals: DealTotals, deal: Deal): void {
  if (deal.time < totals.since) return;
  const change = balanceChangeOf(deal);
  totals.balanceChange = totals.balanceChange.plus(change);
  totals.hasEntries ||= isEntry(deal);
  if (isCashDeal(deal)) totals.cashDeals.push(deal);
  else totals.realized = totals.realized.plus(change);
}

/** The broker's recent deals, each counted once however often it is reported. */
export class DealWindow {
  private readonly byTicket = new Map<string, Deal>();
  private readonly byPosition = new Map<string, Deal[]>();
  private closed: ClosedTrade[] = [];
  private totals: DealTotals | null = null;

  /** Returns the deals that were new, and those that the broker has changed. */
  add(deals: Deal[]): { added: Deal[]; changed: Deal[] } {
    const [added, changed]: [Deal[], Deal[]] = [[], []];
    const touched = new Set<string>();
    for (const deal of deals) {
      const known = this.byTicket.get(deal.ticket);
      if (known && isSame(known, deal)) continue;
      (known ? changed : added).push(deal);
      this.byTicket.set(deal.ticket, deal);
      if (known) this.totals = null;
      else if (this.totals) addToTotals(this.totals, deal);
      if (isTradeDeal(known ?? deal)) {
        this.byPosition.set(deal.positionId, [
          ...this.of(deal.positionId).filter((other) => other !== known),
          deal,
        ]);
        touched.add(deal.positionId);
      }
    }
    if (touched.size > 0) this.findClosedTrades(touched);
    return { added, changed };
  }

  /** The array is replaced when the position's deals change, so it can serve as a cache key. */
  of(positionId: string): Deal[] {
    return this.byPosition.get(positionId) ?? NO_DEALS;
  }

  all(): Deal[] {
    return [...this.byTicket.values()];
  }

  positions(): Iterable<Deal[]> {
    return this.byPosition.values();
  }

  /** Oldest first. */
  closedTrades(): ClosedTrade[] {
    return this.closed;
  }

  totalsSince(since: number): DealTotals {
    if (this.totals?.since !== since) {
      this.totals = { since, realized: ZERO, balanceChange: ZERO, cashDeals: [], hasEntries: false };
      for (const deal of this.byTicket.values()) addToTotals(this.totals, deal);
    }
    return this.totals;
  }

  forgetBefore(time: number, openPositionIds: Set<string>): void {
    for (const [positionId, deals] of this.byPosition) {
      if (!openPositionIds.has(positionId) && deals.every((deal) => deal.time < time))
        this.byPosition.delete(positionId);
    }
    for (const [ticket, deal] of this.byTicket) {
      if (deal.time < time && !this.byPosition.has(deal.positionId)) this.byTicket.delete(ticket);
    }
    this.closed = this.closed.filter((trade) => trade.time >= time);
  }

  private findClosedTrades(positionIds: Set<string>): void {
    this.closed = this.closed.filter((trade) => !positionIds.has(trade.positionId));
    for (const positionId of positionIds) {
      const trades = tradesOfPosition(this.of(positionId));
      for (const trade of trades) {
        const last = trade.exits.at(-1)?.deal;
        if (!last || !isFlat(trade)) continue;
        const net = netOfTrade(trade);
        this.closed.push({
          positionId,
          side: trade.side,
          time: last.time,
          ticket: last.ticket,
          order: last.order,
          result: net.isZero() ? 'even' : net.gt(0) ? 'win' : 'loss',
          reason: closeReasonOf(last),
          isLatest: trade === trades.at(-1),
        });
      }
    }
    this.closed.sort((a, b) => a.time - b.time || compareTickets(a.ticket, b.ticket));
  }
}
