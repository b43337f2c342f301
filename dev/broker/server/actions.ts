import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import type { Account } from '../core/account';
import * as backOffice from '../core/backOffice';
import { brokerTimeOf, MINUTE, startOf } from '../core/clock';
import { BY_HAND, Reason, type Deal } from '../core/records';
import { faultsSchema, fields, number, passwordDigest, text, ticket } from '../core/setup';
import { movePrice } from '../core/ticks';
import * as trader from '../core/trader';
import { playTicks } from './pacing';

/** A call under `POST /accounts/:login`. `target` is the ticket in its path. */
type AccountAction = (
  account: Account,
  body: unknown,
  target: string,
) => object | void | Promise<object | void>;

const MAX_TICKS_A_CALL = 10_000;
const ORDER_TYPES = [
  'buy',
  'sell',
  'buy_limit',
  'sell_limit',
  'buy_stop',
  'sell_stop',
  'buy_stop_limit',
  'sell_stop_limit',
];

/** Takes a name or MT5's number, and gives the number. */
const orderType = (names: string[]) =>
  text
    .transform((typed) => ORDER_TYPES[Number(typed)] ?? typed.trim().toLowerCase())
    .pipe(z.enum(names))
    .transform((name) => ORDER_TYPES.indexOf(name));

const symbol = z.string();
const stops = { sl: number.default(0), tp: number.default(0) };
const author = { expert: z.boolean().default(false), magic: ticket.optional() };
const trade = { symbol, volume: number, ...stops, ...author };
const pastTime = number.int().positive().transform(brokerTimeOf);

const originOf = ({ expert, magic = '0' }: { expert: boolean; magic?: string }) =>
  expert || magic !== '0' ? { ...BY_HAND, reason: Reason.Expert, magic } : BY_HAND;
const fillOf = (deal: Deal) => ({ deal: deal.ticket, price: deal.price, profit: deal.profit });

function action<Shape extends z.ZodRawShape>(
  shape: Shape,
  run: (account: Account, body: z.output<z.ZodObject<Shape>>, target: string) => object | void,
): AccountAction {
  const schema = fields(shape);
  return (account, body, target) => run(account, schema.parse(body), target);
}

async function nextMillisecond({ clock }: Account): Promise<void> {
  for (const now = clock.now(); clock.now() === now;) await sleep(1);
}

/** No person trades in the millisecond of their last call, so stamps alone tell what came before a trade. */
const inItsOwnMillisecond =
  (run: AccountAction): AccountAction =>
  async (account, body, target) => {
    await nextMillisecond(account);
    const answer = run(account, body, target);
    await nextMillisecond(account);
    return answer;
  };

export const ACCOUNT_ACTIONS: Record<string, AccountAction> = {
  ticks: action(
    {
      symbol: symbol.default(''),
      ticks: z.array(z.object({ symbol: symbol.optional(), bid: number, ask: number })).max(MAX_TICKS_A_CALL),
    },
    (account, body) =>
      playTicks(
        account,
        body.ticks.map((tick) => ({ symbol: tick.symbol ?? body.symbol, bid: tick.bid, ask: tick.ask })),
      ),
  ),
  move: action({ symbol, by: number, seconds: number.int().min(1).max(600).default(1) }, (account, body) =>
    movePrice(account, body.symbol, body.by, body.seconds),
  ),
  history: action(
    {
      symbol,
      ticks: z.array(z.object({ time: pastTime, bid: number, ask: number })).default([]),
      bars: z
        .array(z.object({ time: pastTime, open: number, high: number, low: number, close: number }))
        .default([]),
    },
    (account, body) =>
      account.instrument(body.symbol).tape.load({
        ticks: body.ticks,
        minutes: body.bars.map((bar) => ({ ...bar, time: startOf(bar.time, MINUTE), ticks: 1, spread: 0 })),
      }),
  ),

  positions: inItsOwnMillisecond(
    action({ ...trade, side: orderType(ORDER_TYPES.slice(0, 2)) }, (account, body) => {
      const deal = trader.openPosition(account, { ...body, type: body.side, origin: originOf(body) });
      const held = [...account.positions.values()].find(({ identifier }) => identifier === deal.position_id);
      return { ticket: held?.ticket ?? deal.position_id, identifier: deal.position_id, ...fillOf(deal) };
    }),
  ),
  'positions/:target/close': inItsOwnMillisecond(
    action({ volume: number.optional(), ...author }, (account, body, target) =>
      fillOf(trader.closePosition(account, target, body.volume, originOf(body))),
    ),
  ),
  'positions/:target/close-by': action({ by: ticket }, (account, { by }, target) =>
    trader.closeBy(account, target, by),
  ),
  'positions/:target/stops': action(stops, (account, body, target) => trader.setStops(account, target, body)),
  'positions/:target/swap': action({ amount: number }, (account, { amount }, target) =>
    backOffice.chargeSwap(account, target, amount),
  ),
  'positions/:target/reopen': (account, _body, target) => ({
    ticket: backOffice.reopenPosition(account, target),
  }),

  orders: inItsOwnMillisecond(
    action(
      {
        ...trade,
        type: orderType(ORDER_TYPES.slice(2)),
        price: number.positive(),
        stopLimit: number.optional(),
      },
      (account, body) => ({ ticket: trader.placeOrder(account, { ...body, origin: originOf(body) }).ticket }),
    ),
  ),
  'orders/:target/cancel': (account, _body, target) => trader.cancelOrder(account, target),
  'deals/:target/cancel': (account, _body, target) => backOffice.cancelDeal(account, target),

  balance: action({ amount: number, type: number.int().min(2).optional() }, (account, { amount, type }) => ({
    ticket: backOffice.bookAmount(account, amount, type).ticket,
    balance: account.balance,
  })),
  password: action({ password: passwordDigest }, (account, { password }) =>
    backOffice.changePassword(account, password),
  ),
  faults: (account, body) => account.setFaults(faultsSchema.parse(body)),
};
