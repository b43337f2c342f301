import { TICK_PERIOD } from '../prices/marketShape';
import { isTradable, type Quote } from '../prices/priceHistory';
import type { Account } from './account';
import { checkPriced } from './checks';
import { DAY, MINUTE } from './clock';
import { createClosingOrder, fillAtMarket } from './dealing';
import type { Instrument } from './instrument';
import {
  directionOf,
  OrderState,
  OrderType,
  Reason,
  Retcode,
  sideOf,
  TradeRefusal,
  type Position,
} from './records';
import { roundTo } from './rounding';

/** What a new price sets off at the server: swaps, pending orders, stops and the stop-out. */

export interface TickInput {
  symbol: string;
  bid: number;
  ask: number;
}

function chargeOvernightSwaps(account: Account, instrument: Instrument, nights: number): boolean {
  const { name, swap_long, swap_short, point } = instrument.terms;
  if (nights <= 0 || (swap_long === 0 && swap_short === 0)) return false;
  const worth = account.money.worth(instrument, instrument.quote.bid, true);
  for (const position of account.positions.values()) {
    if (position.symbol !== name) continue;
    const points = position.type === OrderType.Buy ? swap_long : swap_short;
    position.swap = account.money.round(position.swap + nights * points * point * position.volume * worth);
  }
  return true;
}

function triggerOrders(account: Account, instrument: Instrument): boolean {
  let triggered = false;
  for (const order of account.orders.values()) {
    if (order.symbol !== instrument.terms.name || order.state !== OrderState.Placed) continue;
    const side = sideOf(order.type);
    const beyond = (instrument.priceFor(side) - order.price_open) * directionOf(side);
    if (order.type >= OrderType.BuyStop ? beyond < 0 : beyond > 0) continue;
    triggered = true;
    if (order.type < OrderType.BuyStopLimit) fillAtMarket(account, order);
    else Object.assign(order, { type: OrderType.BuyLimit + side, price_open: order.price_stoplimit });
  }
  return triggered;
}

function closeByServer(account: Account, position: Position, reason: number, level: number, note: string) {
  const origin = { reason, magic: position.magic, comment: `[${note}]` };
  fillAtMarket(account, createClosingOrder(account, position, { ...origin, price_open: level }));
}

function triggerStops(account: Account, { terms }: Instrument): boolean {
  const before = account.positions.size;
  for (const position of account.positions.values()) {
    const { symbol, sl, tp } = position;
    if (symbol !== terms.name || (sl === 0 && tp === 0)) continue;
    const [price, direction] = [account.closingPriceOf(position), directionOf(position.type)];
    if (sl > 0 && (price - sl) * direction <= 0) {
      closeByServer(account, position, Reason.StopLoss, sl, `sl ${sl.toFixed(terms.digits)}`);
    } else if (tp > 0 && (price - tp) * direction >= 0) {
      closeByServer(account, position, Reason.TakeProfit, tp, `tp ${tp.toFixed(terms.digits)}`);
    }
  }
  return account.positions.size < before;
}

function stopOut(account: Account): boolean {
  const { stopOutPct } = account.terms;
  const before = account.positions.size;
  while (stopOutPct !== undefined && account.positions.size > 0) {
    const level = (100 * account.equity) / account.margin;
    if (level > stopOutPct) break;
    const worst = [...account.positions.values()].reduce((a, b) =>
      account.profitOf(b) < account.profitOf(a) ? b : a,
    );
    closeByServer(account, worst, Reason.StopOut, 0, `so ${level.toFixed(2)}%`);
  }
  return account.positions.size < before;
}

function applyQuote(account: Account, instrument: Instrument, quote: Quote): void {
  instrument.latest = quote;
  for (const listener of account.listeners) listener.tick?.(instrument.terms.name, quote);
  if (!isTradable(quote.bid, quote.ask)) return;

  if (!instrument.priced) account.money.forgetRoutes();
  const nights = Math.floor(quote.time / DAY) - Math.floor(instrument.quote.time / DAY);
  instrument.quote = quote;
  const changes = [
    chargeOvernightSwaps(account, instrument, nights),
    triggerOrders(account, instrument),
    triggerStops(account, instrument),
    stopOut(account),
  ];
  if (changes.includes(true)) account.settle();
}

function endBatch(account: Account): void {
  account.lastTickAt = account.clock.precise();
  account.settle(false);
}

/** Applies ticks in order, all stamped now. A symbol that is given ticks stops following the market. */
export function applyTicks(account: Account, ticks: TickInput[]): void {
  const { time } = account;
  for (const { symbol, bid, ask } of ticks) {
    const instrument = account.instrument(symbol);
    instrument.market = null;
    instrument.tape.record(time, bid, ask);
    applyQuote(account, instrument, { time, bid, ask });
  }
  endBatch(account);
}

/** Applies the seeded market's ticks that have come due, skipping all but the last minute of a long gap. */
export function followMarket(account: Account): void {
  const { time } = account;
  const due = [...account.instruments.values()].flatMap((instrument) => {
    const from = Math.max(instrument.latest.time + 1, time - MINUTE);
    return instrument.market?.ticks(from, Infinity, Infinity).map((quote) => ({ instrument, quote })) ?? [];
  });
  due.sort((a, b) => a.quote.time - b.quote.time);
  for (const { instrument, quote } of due) applyQuote(account, instrument, quote);
  if (due.length > 0) endBatch(account);
}

/** Moves a price by `by`, in even steps a second apart. On the market, the seeded moves go on around it. */
export function movePrice(account: Account, symbol: string, by: number, steps: number): void {
  const instrument = account.instrument(symbol);
  checkPriced(instrument);
  const { bid, ask } = instrument.quote;
  if (bid + by <= 0) throw new TradeRefusal(Retcode.InvalidPrice, 'The price must stay above zero');
  if (instrument.market) {
    instrument.market.move(by, steps);
    return account.settle();
  }
  const takeStep = (step: number) => {
    const moved = (price: number) => roundTo(price + (by * step) / steps, instrument.terms.digits);
    applyTicks(account, [{ symbol, bid: moved(bid), ask: moved(ask) }]);
    if (step < steps) account.clock.after(TICK_PERIOD, () => takeStep(step + 1));
  };
  takeStep(1);
}
