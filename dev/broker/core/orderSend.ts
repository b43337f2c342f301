import { z } from 'zod';
import type { Account, LoggedRequest } from './account';
import { checkClose, checkMargin, checkNotFrozen, checkPriced, checkStops, checkVolume } from './checks';
import { createOrder, fillOrder, finishOrder } from './dealing';
import type { Instrument } from './instrument';
import {
  Action,
  directionOf,
  OrderState,
  OrderType,
  Reason,
  Retcode,
  TradeRefusal,
  type Order,
} from './records';
import { exact } from './rounding';
import { ticket, type Faults } from './setup';
import { keepLast } from './sorted';
import { cancelOrder, placeOrder, setStops } from './trader';

/** `order_send`: a program's trade requests, which meet the account's faults. */

const Filling = { Fok: 0, Ioc: 1, Return: 2 } as const;
const Execution = { Instant: 1, Exchange: 3 } as const;
const REQUESTS_KEPT = 5_000;

const whole = z.int().default(0);
const real = z.number().default(0);
export const tradeRequestSchema = z.object({
  action: z.int(),
  magic: ticket.default('0'),
  order: ticket.default('0'),
  position: ticket.default('0'),
  symbol: z.string().default(''),
  type: whole,
  type_filling: whole,
  deviation: whole,
  volume: real,
  price: real,
  sl: real,
  tp: real,
  comment: z.string().max(29).default(''),
});
export type TradeRequest = z.output<typeof tradeRequestSchema>;

export interface SendResult {
  retcode: number;
  deal: string;
  order: string;
  volume: number;
  price: number;
}

const resultOf = (retcode: number): SendResult => ({ retcode, deal: '0', order: '0', volume: 0, price: 0 });
const originOf = ({ magic, comment }: TradeRequest) => ({
  reason: Reason.Expert,
  magic,
  comment: comment.slice(0, 16),
});

function refuseIf(condition: boolean, retcode: number): void {
  if (condition) throw new TradeRefusal(retcode, 'Refused');
}

function orRefusal<Value>(work: () => Value): Value | SendResult {
  try {
    return work();
  } catch (error) {
    if (error instanceof TradeRefusal) return resultOf(error.retcode);
    throw error;
  }
}

function allowsFilling({ terms }: Instrument, filling: number): boolean {
  if (terms.trade_exemode <= Execution.Instant) return filling >= Filling.Fok && filling <= Filling.Return;
  if (filling === Filling.Return)
    return terms.trade_exemode === Execution.Exchange || !(terms.filling_mode & 3);
  return (filling === Filling.Fok || filling === Filling.Ioc) && (terms.filling_mode & (1 << filling)) !== 0;
}

function checkPosition(account: Account, request: TradeRequest): void {
  const position = account.position(request.position);
  const instrument = account.instrument(position.symbol);
  refuseIf(position.symbol !== request.symbol || position.type === request.type, Retcode.Invalid);
  checkNotFrozen(instrument, account.closingPriceOf(position), [position.sl, position.tp]);
  // A netting server takes more than the position holds as a reversal.
  if (account.terms.netting && request.volume > position.volume) checkVolume(instrument, request.volume);
  else checkClose(account, position, request.volume);
}

function checkDeal(account: Account, request: TradeRequest): void {
  const instrument = account.instrument(request.symbol);
  const { terms } = instrument;
  const price = instrument.priceFor(request.type);
  refuseIf(request.type !== OrderType.Buy && request.type !== OrderType.Sell, Retcode.Invalid);
  refuseIf(terms.trade_mode === 0, Retcode.TradeDisabled);
  checkPriced(instrument);
  if (request.position === '0') {
    checkVolume(instrument, request.volume);
    checkStops(instrument, request.type, request);
    checkMargin(account, request.symbol, request.volume, price);
  } else checkPosition(account, request);
  refuseIf(!allowsFilling(instrument, request.type_filling), Retcode.InvalidFill);
  if (terms.trade_exemode > Execution.Instant) return;
  refuseIf(request.price <= 0, Retcode.InvalidPrice);
  refuseIf(exact(Math.abs(request.price - price)) > exact(request.deviation * terms.point), Retcode.Requote);
}

/** `order_check`, whose 0 means that the request would pass. */
export const checkRequest = (account: Account, request: TradeRequest): number =>
  orRefusal(() => void checkDeal(account, request))?.retcode ?? 0;

function fillableVolume({ terms }: Instrument, volume: number, ratio: number): number {
  const steps = Math.floor(exact((volume * ratio) / terms.volume_step));
  const part = Math.max(exact(steps * terms.volume_step), terms.volume_min);
  return exact(volume - part) < terms.volume_min ? volume : part;
}

function fill(account: Account, order: Order, faults: Faults): SendResult {
  const instrument = account.instrument(order.symbol);
  const slippage = faults.slippagePoints * instrument.terms.point * directionOf(order.type);
  const price = exact(instrument.priceFor(order.type) + slippage);
  const volume = fillableVolume(instrument, order.volume_initial, faults.fillRatio);
  const deal = fillOrder(account, order, price, volume);
  const retcode = volume < order.volume_initial ? Retcode.DonePartial : Retcode.Done;
  return { retcode, deal: deal.ticket, order: order.ticket, volume, price };
}

/** Accepts a market order, which is listed among the live orders until the function it answers has filled it. */
function acceptDeal(account: Account, request: TradeRequest, faults: Faults): () => SendResult {
  checkDeal(account, request);
  const positionId = account.positions.get(request.position)?.identifier;
  const closing = [...account.orders.values()].some((order) => order.position_id === positionId);
  refuseIf(closing, Retcode.CloseOrderExists);

  const { symbol, type, price, sl, tp } = request;
  const order = createOrder(account, {
    symbol,
    type,
    sl,
    tp,
    volume_initial: exact(request.volume),
    price_open: price,
    position_id: positionId ?? '0',
    ...originOf(request),
  });
  account.orders.set(order.ticket, order);
  if (faults.fillDelayMs + faults.lateFillMs > 0) account.settle();

  const execute = () => {
    const result = orRefusal(() => {
      if (positionId) checkPosition(account, request);
      return fill(account, order, faults);
    });
    if (result.deal === '0') finishOrder(account, order, OrderState.Canceled);
    account.settle();
    return result;
  };
  if (faults.lateFillMs === 0) return execute;
  return () => {
    account.clock.after(faults.lateFillMs, execute);
    return { ...resultOf(Retcode.Done), order: order.ticket, volume: request.volume };
  };
}

function amend(account: Account, request: TradeRequest): SendResult {
  let { order } = request;
  if (request.action === Action.Remove) cancelOrder(account, order);
  else if (request.action === Action.Stops) setStops(account, request.position, request);
  else {
    refuseIf(request.action !== Action.Pending || request.type < OrderType.BuyLimit, Retcode.Invalid);
    order = placeOrder(account, { ...request, origin: originOf(request) }).ticket;
  }
  return { ...resultOf(Retcode.Done), order };
}

function faultRetcode({ faults, orders }: Account, request: TradeRequest): number | undefined {
  if (faults.offline) return Retcode.NoConnection;
  if (faults.algoTradingOff) return Retcode.ClientDisablesAlgo;
  if (faults.expertsForbidden) return Retcode.ServerDisablesAlgo;
  if (faults.tradingDisabled) return Retcode.TradeDisabled;
  const symbol = orders.get(request.order)?.symbol ?? request.symbol;
  if (faults.closedSymbols.includes(symbol)) return Retcode.MarketClosed;
  return faults.retcode || faults.refuseNext.shift();
}

/** `barred` is the retcode of a login that may not trade. With no delay among the faults, it answers at once. */
export function sendOrder(
  account: Account,
  request: TradeRequest,
  onAnswer: (result: SendResult) => void,
  barred?: number,
  arrival = account.arrivalNow(),
): void {
  const { faults, clock } = account;
  const logged: LoggedRequest = { time_msc: account.time, retcode: null, ...arrival, ...request };
  account.requests.push(logged);
  keepLast(account.requests, REQUESTS_KEPT);
  const answer = (result: SendResult) => {
    logged.retcode = result.retcode;
    onAnswer(result);
  };

  const refusal = barred ?? faultRetcode(account, request);
  if (refusal) return answer(resultOf(refusal));
  const accepted =
    request.action === Action.Deal
      ? orRefusal(() => acceptDeal(account, request, faults))
      : () => amend(account, request);
  if (typeof accepted !== 'function') return answer(accepted);

  const execute = () => {
    const result = orRefusal(accepted);
    const done = result.retcode === Retcode.Done || result.retcode === Retcode.DonePartial;
    if (!done || faults.loseReplies === 0) return answer(result);
    faults.loseReplies--;
    answer(resultOf(faults.lostRetcode));
  };
  if (faults.fillDelayMs > 0) clock.after(faults.fillDelayMs, execute);
  else execute();
}
