import type { Account } from './account';
import { OrderState } from './records';

/** The part of an account that changes as it trades, its history aside. Faults and requests are not kept. */
export const saveState = (account: Account) => ({
  password: account.password,
  balance: account.balance,
  credit: account.credit,
  lastTicket: String(account.lastTicket),
  positions: [...account.positions.values()],
  orders: [...account.orders.values()].filter((order) => order.state === OrderState.Placed),
  prices: [...account.instruments].map(([symbol, { quote, market }]) => ({
    symbol,
    quote,
    shifts: market?.shifts ?? null,
  })),
});
export type SavedState = ReturnType<typeof saveState>;

export function restoreState(account: Account, state: SavedState): void {
  account.password = state.password;
  account.balance = state.balance;
  account.credit = state.credit;
  account.lastTicket = BigInt(state.lastTicket);
  for (const position of state.positions) account.positions.set(position.ticket, position);
  for (const order of state.orders) account.orders.set(order.ticket, order);
  for (const { symbol, quote, shifts } of state.prices) {
    const instrument = account.instrument(symbol);
    instrument.quote = instrument.latest = quote;
    if (instrument.market && shifts) instrument.market.shifts = shifts;
    else instrument.market = null;
  }
}
