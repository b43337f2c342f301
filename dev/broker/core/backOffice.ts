import type { Account } from './account';
import { reducePosition } from './dealing';
import { DealType, Entry, opposite, OrderType, Reason, Retcode, TradeRefusal, type Deal } from './records';

/** What the broker's own staff and systems do to an account. */

/** A deposit or withdrawal, or with another deal `type` a credit, bonus, charge and so on. */
export function bookAmount(account: Account, amount: number, type: number = DealType.Balance): Deal {
  const deal = account.book({ type, profit: account.money.round(amount) });
  account.settle();
  return deal;
}

export function chargeSwap(account: Account, ticket: string, amount: number): void {
  const position = account.position(ticket);
  position.swap = account.money.round(position.swap + amount);
  account.settle();
}

export function changePassword(account: Account, password: string): void {
  account.password = password;
  account.settle();
}

/** A rollover by reopening: the profit so far is booked, and the position goes on under a new ticket. */
export function reopenPosition(account: Account, oldTicket: string): string {
  const position = account.position(oldTicket);
  const { symbol, type, volume, identifier } = position;
  const price = account.closingPriceOf(position);
  const rollover = { symbol, volume, price, position_id: identifier, reason: Reason.Rollover };
  const closed = reducePosition(account, position, volume, price);
  account.book({ ...rollover, ...closed, entry: Entry.Out, type: opposite(type) });
  account.book({ ...rollover, entry: Entry.In, type });
  const ticket = account.nextTicket();
  account.positions.set(ticket, { ...position, ticket, volume, price_open: price });
  account.settle();
  return ticket;
}

/** The deal stays in the history as cancelled, with no profit, and the balance gives that profit back. */
export function cancelDeal(account: Account, ticket: string): void {
  const deal = account.deals.all.findLast((candidate) => candidate.ticket === ticket);
  if (!deal || deal.type > OrderType.Sell) throw new TradeRefusal(Retcode.Invalid, `No trade deal ${ticket}`);
  const { profit } = deal;
  deal.type += DealType.BuyCanceled;
  deal.profit = 0;
  for (const listener of account.listeners) listener.deal?.(deal);
  bookAmount(account, -profit);
}
