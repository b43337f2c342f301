import { dec, ZERO, type Decimal } from '../../domain/decimal';
import type { Side } from '../../domain/market';
import type { Deal } from '../broker';

export const DealType = { Buy: 0, Sell: 1, Balance: 2, Credit: 3, Correction: 5, Bonus: 6 } as const;
export const DealEntry = { In: 0, Out: 1, InOut: 2, OutBy: 3 } as const;
export const DealReason = {
  Expert: 3,
  StopLoss: 4,
  TakeProfit: 5,
  StopOut: 6,
  Rollover: 7,
  Split: 9,
} as const;

const CASH_TYPES: number[] = [DealType.Balance, DealType.Credit, DealType.Correction, DealType.Bonus];

export const isTradeDeal = (deal: Deal): boolean => deal.type === DealType.Buy || deal.type === DealType.Sell;

/** Deposits, withdrawals and the like, which are no profit or loss. */
export const isCashDeal = (deal: Deal): boolean => CASH_TYPES.includes(deal.type);

/** The server closes and reopens a position for a rollover, variation margin or split; the trade goes on. */
export const isServerDeal = (deal: Deal): boolean =>
  deal.reason >= DealReason.Rollover && deal.reason <= DealReason.Split;

export const isEntry = (deal: Deal): boolean =>
  isTradeDeal(deal) && !isServerDeal(deal) && (deal.entry === DealEntry.In || deal.entry === DealEntry.InOut);

export const isExit = (deal: Deal): boolean =>
  isTradeDeal(deal) && !isServerDeal(deal) && deal.entry !== DealEntry.In;

export const isReversal = (deal: Deal): boolean => isEntry(deal) && isExit(deal);

export const sideOfDeal = (deal: Deal): Side => (deal.type === DealType.Buy ? 'buy' : 'sell');

export const netOfDeal = (deal: Deal): Decimal =>
  dec(deal.profit).plus(deal.commission).plus(deal.swap).plus(deal.fee);

/** Credit is held beside the balance, not in it. */
export const balanceChangeOf = (deal: Deal): Decimal =>
  deal.type === DealType.Credit ? ZERO : netOfDeal(deal);

export const compareTickets = (a: string, b: string): number =>
  a.length - b.length || (a < b ? -1 : Number(a > b));

export const inDealOrder = (a: Deal, b: Deal): number =>
  a.time - b.time || compareTickets(a.ticket, b.ticket);
