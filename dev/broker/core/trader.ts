import type { Account } from './account';
import {
  checkClose,
  checkMargin,
  checkNotFrozen,
  checkPriced,
  checkStops,
  checkVolume,
  type Stops,
} from './checks';
import {
  createClosingOrder,
  createOrder,
  dealFieldsOf,
  fillAtMarket,
  finishOrder,
  reducePosition,
} from './dealing';
import {
  BY_HAND,
  Entry,
  opposite,
  OrderState,
  OrderType,
  Retcode,
  sideOf,
  TradeRefusal,
  type Deal,
  type Order,
  type Origin,
} from './records';
import { exact } from './rounding';

/** What the trader does at their own terminal. The faults that the engine meets do not apply. */

export interface Trade extends Partial<Stops> {
  symbol: string;
  /** An `OrderType`. */
  type: number;
  volume: number;
  origin?: Origin;
}

export function openPosition(account: Account, trade: Trade): Deal {
  const { symbol, type, sl = 0, tp = 0, origin = BY_HAND } = trade;
  const volume = exact(trade.volume);
  const instrument = account.instrument(symbol);
  checkPriced(instrument);
  checkVolume(instrument, volume);
  checkStops(instrument, type, { sl, tp });
  checkMargin(account, symbol, volume, instrument.priceFor(type));
  const order = createOrder(account, {
    symbol,
    type,
    volume_initial: volume,
    sl: exact(sl),
    tp: exact(tp),
    ...origin,
  });
  const deal = fillAtMarket(account, order);
  account.settle();
  return deal;
}

export function closePosition(account: Account, ticket: string, volume?: number, origin = BY_HAND): Deal {
  const position = account.position(ticket);
  const closed = exact(volume ?? position.volume);
  checkClose(account, position, closed);
  const deal = fillAtMarket(
    account,
    createClosingOrder(account, position, { volume_initial: closed, ...origin }),
  );
  account.settle();
  return deal;
}

/** The first position closes at the second's opening price and takes all the profit. */
export function closeBy(account: Account, ticket: string, byTicket: string): void {
  const [first, second] = [account.position(ticket), account.position(byTicket)];
  if (first.symbol !== second.symbol || first.type === second.type) {
    throw new TradeRefusal(Retcode.Invalid, 'Close-by needs a buy and a sell of one symbol');
  }
  const volume = Math.min(first.volume, second.volume);
  const order = createClosingOrder(account, first, {
    ...BY_HAND,
    type: OrderType.CloseBy,
    volume_initial: volume,
  });
  for (const [position, other] of [
    [first, second],
    [second, first],
  ] as const) {
    account.book({
      ...dealFieldsOf(order),
      ...reducePosition(account, position, volume, second.price_open),
      entry: Entry.OutBy,
      type: opposite(position.type),
      volume,
      price: other.price_open,
    });
  }
  order.volume_current = 0;
  finishOrder(account, order, OrderState.Filled);
  account.settle();
}

export function setStops(account: Account, ticket: string, { sl, tp }: Stops): void {
  const position = account.position(ticket);
  const instrument = account.instrument(position.symbol);
  if (sl === position.sl && tp === position.tp) throw new TradeRefusal(Retcode.NoChanges, 'No changes');
  checkNotFrozen(instrument, account.closingPriceOf(position), [position.sl, position.tp]);
  checkStops(instrument, position.type, { sl, tp });
  Object.assign(position, { sl: exact(sl), tp: exact(tp) });
  account.settle();
}

/** An order whose price the market has already passed fills on the next tick. */
export function placeOrder(account: Account, trade: Trade & { price: number; stopLimit?: number }): Order {
  const { symbol, type, volume, price, stopLimit = price, sl = 0, tp = 0, origin = BY_HAND } = trade;
  const instrument = account.instrument(symbol);
  checkVolume(instrument, volume);
  checkStops(instrument, sideOf(type), { sl, tp }, stopLimit);
  const order = createOrder(account, {
    symbol,
    type,
    state: OrderState.Placed,
    volume_initial: exact(volume),
    price_open: exact(price),
    price_stoplimit: type >= OrderType.BuyStopLimit ? exact(stopLimit) : 0,
    sl,
    tp,
    ...origin,
  });
  account.orders.set(order.ticket, order);
  account.settle();
  return order;
}

export function cancelOrder(account: Account, ticket: string): void {
  const order = account.order(ticket);
  if (order.state !== OrderState.Placed) throw new TradeRefusal(Retcode.Invalid, 'The order is being filled');
  const instrument = account.instrument(order.symbol);
  checkNotFrozen(instrument, instrument.priceFor(sideOf(order.type)), [order.price_open]);
  finishOrder(account, order, OrderState.Canceled);
  account.settle();
}
