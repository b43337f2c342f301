import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { sumOf, ZERO } from '../../../domain/decimal';
import { DAY_MS } from '../../../domain/duration';
import type { Deal, PastOrder } from '../../broker';
import {
  balanceChangeOf,
  DealEntry,
  inDealOrder,
  isServerDeal,
  isTradeDeal,
  sideOfDeal,
} from '../../ledger/deals';
import { mapInTurns } from '../../turns';
import type { BrokerClock } from '../clock';
import type { CallParams } from '../protocol';
import { accountRecord, dealRecord, orderRecord } from '../records';
import { toDeal, toPastOrder } from '../translate';
import { readList, type HistorySource } from './source';

const STEADY_MS = 2_500;
/** An account with money has at least its deposit, so an empty history gets longer to appear. */
const STEADY_WHEN_EMPTY_MS = 10_000;
/** A broker may have archived an old position's entry for good. */
const ENTRY_WAIT_MS = 30_000;
const SETTLE_POLL_MS = 250;
const SETTLE_MS = 300_000;
/** Up to this many deals, adding them all up is quicker than waiting to see whether more arrive. */
const MAX_DEALS_TO_ADD_UP = 5_000;
const HALF_A_CENT = '0.005';

const count = z.int();
type Selection = Pick<CallParams, 'args' | 'kwargs'>;

/** The positions of which `deals` cannot be the whole story: they lack the entry, or do not add up to flat. */
function unfinishedPositions(deals: Deal[]): string[] {
  const byPosition = new Map<string, Deal[]>();
  for (const deal of deals.filter(isTradeDeal)) {
    byPosition.set(deal.positionId, [...(byPosition.get(deal.positionId) ?? []), deal]);
  }
  const isWhole = (legs: Deal[]) =>
    legs[0]?.entry === DealEntry.In &&
    !isServerDeal(legs[0]) &&
    sumOf(legs, (deal) => (sideOfDeal(deal) === 'buy' ? deal.volume : `-${deal.volume}`)).isZero();
  return [...byPosition].filter(([id, legs]) => id !== '0' && !isWhole(legs)).map(([id]) => id);
}

/** Deals and past orders. After a login the terminal downloads them, and meanwhile answers short without an error. */
export class DealHistory {
  private readonly source: HistorySource;
  private readonly clock: BrokerClock;
  private settling: Promise<void> | null = null;
  private entriesDueBy = 0;

  constructor(source: HistorySource, clock: BrokerClock) {
    this.source = source;
    this.clock = clock;
  }

  /** The terminal has been away, and may have more to download. */
  unsettle(): void {
    this.settling = null;
  }

  settled(): Promise<void> {
    return (this.settling ??= this.waitForDownload().catch((error) => {
      this.unsettle();
      throw error;
    }));
  }

  async recentDeals(since: number, openPositionIds: string[]): Promise<Deal[]> {
    await this.settled();
    for (;;) {
      const deals = await this.dealsWithTheirPositions(since, openPositionIds);
      const known = new Set(deals.map(({ positionId }) => positionId));
      if (openPositionIds.every((id) => known.has(id)) || performance.now() > this.entriesDueBy) return deals;
      await sleep(SETTLE_POLL_MS);
    }
  }

  async countDeals(from: number, to: number): Promise<number> {
    return count.parse(
      await this.source.value('history_deals_total', ...this.clock.secondsCovering(from, to)),
    );
  }

  async deals(from: number, to: number): Promise<Deal[]> {
    const deals = await this.readDeals({ args: this.clock.secondsCovering(from, to) });
    return deals.filter(({ time }) => time >= from && time < to).sort(inDealOrder);
  }

  async ordersOfPosition(position: string): Promise<PastOrder[]> {
    const records = await readList(this.source, { name: 'history_orders_get', kwargs: { position } }, (row) =>
      orderRecord.parse(row),
    );
    return records
      .filter((order) => order.position_id === position)
      .map((order) => toPastOrder(order, this.clock));
  }

  private async dealsWithTheirPositions(since: number, openPositionIds: string[]): Promise<Deal[]> {
    // Open-ended, so that a wrong guess at the broker's offset hides none of the latest deals.
    const recent = await this.deals(since, Date.now() + DAY_MS);
    const byTicket = new Map(recent.map((deal) => [deal.ticket, deal]));
    for (const position of new Set([...openPositionIds, ...unfinishedPositions(recent)])) {
      for (const deal of await this.readDeals({ kwargs: { position } })) {
        if (deal.positionId === position) byTicket.set(deal.ticket, deal);
      }
    }
    return [...byTicket.values()].sort(inDealOrder);
  }

  private readDeals(selection: Selection): Promise<Deal[]> {
    return readList(this.source, { name: 'history_deals_get', ...selection }, (row) =>
      toDeal(dealRecord.parse(row), this.clock),
    );
  }

  private async waitForDownload(): Promise<void> {
    const startedAt = performance.now();
    this.entriesDueBy = startedAt + ENTRY_WAIT_MS;
    let last = { total: -1, since: startedAt };
    while (performance.now() - startedAt < SETTLE_MS) {
      const total = await this.countDeals(0, Date.now() + DAY_MS);
      if (total !== last.total) {
        last = { total, since: performance.now() };
        if (total <= MAX_DEALS_TO_ADD_UP && (await this.explainsBalance())) return;
      } else if (performance.now() - last.since >= (total === 0 ? STEADY_WHEN_EMPTY_MS : STEADY_MS)) return;
      await sleep(SETTLE_POLL_MS);
    }
    throw new Error('The history is still downloading');
  }

  /** Deals that add up to the balance are evidently all there. */
  private async explainsBalance(): Promise<boolean> {
    const deals = await this.readDeals({ args: this.clock.secondsCovering(0, Date.now() + DAY_MS) });
    let total = ZERO;
    await mapInTurns(deals, (deal) => (total = total.plus(balanceChangeOf(deal))));
    const { balance } = accountRecord.parse(await this.source.value('account_info'));
    return total.minus(balance).abs().lt(HALF_A_CENT);
  }
}
