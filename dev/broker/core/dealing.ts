import type { Account } from './account';
import {
  Entry,
  opposite,
  OrderState,
  sideOf,
  type Deal,
  type Order,
  type Origin,
  type Position,
} from './records';
import { exact } from './rounding';

/** How orders become deals and positions. Nothing here checks a request or tells the terminals. */

export function createOrder(
  account: Account,
  fields: Pick<Order, 'symbol' | 'type' | 'volume_initial'> & Origin & Partial<Order>,
): Order {
  return {
    ticket: account.nextTicket(),
    time_setup_msc: account.time,
    time_done_msc: 0,
    state: OrderState.Started,
    position_id: '0',
    volume_current: fields.volume_initial,
    price_open: 0,
    price_stoplimit: 0,
    sl: 0,
    tp: 0,
    ...fields,
  };
}

export const createClosingOrder = (
  account: Account,
  position: Position,
  fields: Origin & Partial<Order>,
): Order =>
  createOrder(account, {
    symbol: position.symbol,
    type: opposite(position.type),
    volume_initial: position.volume,
    position_id: position.identifier,
    ...fields,
  });

export function finishOrder(account: Account, order: Order, state: number): void {
  account.orders.delete(order.ticket);
  order.state = state;
  order.time_done_msc = account.time;
  account.pastOrders.add(order);
  for (const listener of account.listeners) listener.orderDone?.(order);
}

/** Takes `volume` off a position, and answers what its deal books. */
export function reducePosition(account: Account, position: Position, volume: number, price: number) {
  account.holdPositionsBack();
  const profit = account.profitOf(position, volume, price);
  const swap = account.money.round((position.swap * volume) / position.volume);
  position.swap = account.money.round(position.swap - swap);
  position.volume = exact(position.volume - volume);
  position.time_update_msc = account.time;
  if (position.volume === 0) account.positions.delete(position.ticket);
  return { position_id: position.identifier, profit, swap };
}

function startPosition(account: Account, order: Order, identifier: string, volume: number, price: number) {
  const { ticket, magic, reason, sl, tp, symbol, comment } = order;
  const { time } = account;
  account.positions.set(ticket, {
    ticket,
    identifier,
    time_msc: time,
    time_update_msc: time,
    type: sideOf(order.type),
    magic,
    reason,
    volume,
    price_open: price,
    sl,
    tp,
    swap: 0,
    symbol,
    comment,
  });
}

function movePosition(account: Account, order: Order, volume: number, price: number) {
  account.holdPositionsBack();
  const held = [...account.positions.values()].find((position) =>
    account.terms.netting ? position.symbol === order.symbol : position.identifier === order.position_id,
  );
  if (!held) {
    startPosition(account, order, order.ticket, volume, price);
    return { entry: Entry.In, position_id: order.ticket };
  }
  if (held.type === sideOf(order.type)) {
    const total = exact(held.volume + volume);
    held.price_open = exact((held.price_open * held.volume + price * volume) / total);
    held.volume = total;
    held.sl = order.sl || held.sl;
    held.tp = order.tp || held.tp;
    held.time_update_msc = account.time;
    return { entry: Entry.In, position_id: held.identifier };
  }
  if (volume <= held.volume) return { entry: Entry.Out, ...reducePosition(account, held, volume, price) };

  startPosition(account, order, held.identifier, exact(volume - held.volume), price);
  return { entry: Entry.InOut, ...reducePosition(account, held, held.volume, price) };
}

export const dealFieldsOf = ({ ticket, symbol, magic, reason, comment }: Order) => ({
  order: ticket,
  symbol,
  magic,
  reason,
  comment,
});

/** Fills `volume` of an order, and drops whatever is left of it. */
export function fillOrder(
  account: Account,
  order: Order,
  price: number,
  volume = order.volume_current,
): Deal {
  const deal = account.book({
    ...dealFieldsOf(order),
    ...movePosition(account, order, volume, price),
    type: sideOf(order.type),
    volume,
    price,
    commission: account.money.round(-account.terms.commissionPerLot * volume),
  });
  order.position_id = deal.position_id;
  order.volume_current = exact(order.volume_current - volume);
  finishOrder(account, order, OrderState.Filled);
  return deal;
}

export const fillAtMarket = (account: Account, order: Order): Deal =>
  fillOrder(account, order, account.instrument(order.symbol).priceFor(sideOf(order.type)));
