import { bookAmount, reopenPosition } from '../../broker/core/backOffice';
import {
  BY_HAND,
  DealType,
  directionOf,
  Entry,
  OrderState,
  OrderType,
  Reason,
  sideOf,
} from '../../broker/core/records';
import type { Origin, Position } from '../../broker/core/records';
import { exact, roundTo } from '../../broker/core/rounding';
import * as terminal from '../../broker/core/trader';
import type { World } from '../world';
import { TYPICAL_MOVE } from './market';

/** What the trader, their EA and the broker's back office do, with no regard for any rule or lock. */

const BY_EXPERT: Origin = { reason: Reason.Expert, magic: '4242', comment: 'EA' };
const CHARGE = 4;
const MOST_POSITIONS = 4;

export const anyPosition = ({ account, dice }: World): Position | undefined =>
  dice.pick([...account.positions.values()]);

/** A price a few typical moves above the market, or below it for a negative `direction`. */
export function priceAway({ account, dice }: World, symbol: string, direction: number): number {
  const { quote, terms } = account.instrument(symbol);
  return roundTo(quote.bid * (1 + direction * dice.between(1, 8) * TYPICAL_MOVE), terms.digits);
}

function inSteps({ account }: World, symbol: string, lots: number): number {
  const { volume_step: step, volume_max: most } = account.instrument(symbol).terms;
  return Math.min(exact(Math.max(Math.round(lots / step), 1) * step), most);
}

function drawStops(world: World, symbol: string, side: number, likelihood: number) {
  const level = (direction: number) =>
    world.dice.chance(likelihood) ? priceAway(world, symbol, direction) : 0;
  return { sl: level(-2 * directionOf(side)), tp: level(2 * directionOf(side)) };
}

function drawTrade(world: World, type: number): terminal.Trade {
  const { account, dice, scenario } = world;
  const symbol = dice.pick(scenario.traded);
  const instrument = account.instrument(symbol);
  const { bid } = instrument.quote;
  const lotValue = bid * account.money.worth(instrument, bid, true);
  const volume = inSteps(world, symbol, (dice.between(1, 10) * account.terms.balance) / lotValue);
  return { symbol, type, volume, origin: dice.chance(0.25) ? BY_EXPERT : BY_HAND };
}

export function open(world: World): void {
  if (world.account.positions.size >= MOST_POSITIONS) return close(world);
  const trade = drawTrade(world, world.dice.whole(OrderType.Buy, OrderType.Sell));
  const stops = drawStops(world, trade.symbol, trade.type, 0.25);
  const standing = new Map([...world.account.positions.values()].map((held) => [held.identifier, held.sl]));
  const deal = terminal.openPosition(world.account, { ...trade, ...stops });
  const { books, requests } = world.referee;
  if (stops.sl && stops.sl !== standing.get(deal.position_id) && deal.entry === Entry.In)
    requests.onTradersStop(books.open.get(deal.position_id)!.position);
}

export function close(world: World): void {
  const position = anyPosition(world);
  if (!position) return;
  const share = world.dice.chance(0.6) ? 1 : world.dice.between(0.1, 0.9);
  terminal.closePosition(
    world.account,
    position.ticket,
    inSteps(world, position.symbol, position.volume * share),
  );
}

export function closeBy(world: World): void {
  const first = anyPosition(world);
  const second = [...world.account.positions.values()].find(
    ({ symbol, type }) => symbol === first?.symbol && type !== first.type,
  );
  if (!first || !second) return;
  world.count('close_by');
  terminal.closeBy(world.account, first.ticket, second.ticket);
}

export function moveStops(world: World): void {
  const position = anyPosition(world);
  if (!position) return;
  const { sl } = position;
  terminal.setStops(world.account, position.ticket, drawStops(world, position.symbol, position.type, 0.7));
  // Nobody can tell a stop that is set where one stands.
  if (position.sl === 0 || position.sl !== sl) world.referee.requests.onTradersStop(position);
}

export function placeOrder(world: World): void {
  const trade = drawTrade(world, world.dice.whole(OrderType.BuyLimit, OrderType.SellStop));
  const direction = directionOf(sideOf(trade.type)) * (trade.type >= OrderType.BuyStop ? 1 : -1);
  const order = terminal.placeOrder(world.account, {
    ...trade,
    price: priceAway(world, trade.symbol, direction),
  });
  world.referee.locks.onOrderPlaced(order.ticket);
}

export function cancelOrder({ account }: World): void {
  const order = [...account.orders.values()].find(({ state }) => state === OrderState.Placed);
  if (order) terminal.cancelOrder(account, order.ticket);
}

/** A deposit, a payout or credit, none of which is P&L; or a charge, which is. */
export function moveCash(world: World): void {
  const { account, dice } = world;
  const type = dice.pick([DealType.Balance, DealType.Balance, DealType.Credit, CHARGE]);
  const share = type === CHARGE ? dice.between(-0.005, 0) : dice.between(-0.03, 0.05);
  world.count('cash');
  bookAmount(account, share * account.terms.balance, type);
}

export function rollOver(world: World): void {
  const position = anyPosition(world);
  if (!position || world.account.terms.fifo) return;
  world.count('rollover');
  reopenPosition(world.account, position.ticket);
}
