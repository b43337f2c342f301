import { z } from 'zod';
import type { Account } from '../core/account';
import type { Archive } from '../core/archive';
import type { Session } from '../core/broker';
import { DAY, HOUR, MINUTE } from '../core/clock';
import { checkRequest, tradeRequestSchema } from '../core/orderSend';
import { ticket } from '../core/setup';
import { callFailed, notFound } from './lastError';
import * as views from './views';

/** The package's functions that only read. Each takes its arguments in the documented form and no other. */

type Read = (session: Session, args: unknown[], kwargs: object) => unknown;

const PERIOD_OF_TIMEFRAME: Record<number, number> = {
  1: MINUTE,
  5: 5 * MINUTE,
  15: 15 * MINUTE,
  30: 30 * MINUTE,
  16385: HOUR,
  16388: 4 * HOUR,
  16408: DAY,
};
const MAX_TICKS = 500_000;

const name = z.string();
const whole = z.int();
const count = z.int().min(0);
const barCount = count.max(views.MAX_BARS - 1);
const date = z.int().transform((epochSeconds) => epochSeconds * 1000);
const period = z
  .int()
  .transform((timeframe) => PERIOD_OF_TIMEFRAME[timeframe])
  .pipe(z.number());
const filterSchema = z.strictObject({ symbol: name, group: name, ticket, position: ticket }).partial();
type Filter = z.output<typeof filterSchema>;

function read<const Types extends [z.ZodType, ...z.ZodType[]]>(
  types: Types,
  answer: (account: Account, args: z.output<z.ZodTuple<Types, null>>) => unknown,
): Read {
  const schema = z.tuple(types);
  return ({ account }, args) => answer(account, schema.parse(args));
}

/** A mask such as `*USD*,!EUR*`, in which a later part overrides an earlier one. */
function inGroup(symbol: string, group = '*'): boolean {
  const deciding = group.split(',').findLast((part) => {
    const pattern = part
      .trim()
      .replace(/^!/, '')
      .replace(/[^\w*]/g, '\\$&')
      .replaceAll('*', '.*');
    return new RegExp(`^${pattern}$`, 'i').test(symbol);
  });
  return deciding !== undefined && !deciding.trim().startsWith('!');
}

function live<Item extends { symbol: string; ticket: string }>(itemsOf: (account: Account) => Item[]): Read {
  return ({ account }, _args, kwargs) => {
    const filter = filterSchema.parse(kwargs);
    if (account.faults.unreadable) throw callFailed();
    return itemsOf(account).filter(
      (item) =>
        inGroup(item.symbol, filter.group) &&
        item.symbol === (filter.symbol ?? item.symbol) &&
        item.ticket === (filter.ticket ?? item.ticket),
    );
  };
}

function instrumentOf(account: Account, symbol: string) {
  const instrument = account.instruments.get(symbol);
  if (!instrument) throw notFound();
  return instrument;
}

export const LIVE_READS: Record<string, Read> = {
  terminal_info: views.terminalInfo,
  account_info: views.accountInfo,
  positions_get: live((account) =>
    views.shownPositions(account).map((position) => views.positionRecord(account, position)),
  ),
  orders_get: live(views.liveOrders),
  symbols_get: ({ account }, _args, kwargs) => {
    const { group } = filterSchema.parse(kwargs);
    return [...account.instruments.values()]
      .filter(({ terms }) => inGroup(terms.name, group))
      .map((instrument) => views.symbolInfo(account, instrument));
  },
  symbol_select: read([name, z.boolean().optional()], (account, [symbol]) => !!instrumentOf(account, symbol)),
  symbol_info: read([name], (account, [symbol]) => views.symbolInfo(account, instrumentOf(account, symbol))),
  symbol_info_tick: read([name], (account, [symbol]) =>
    views.tickRecord(instrumentOf(account, symbol).latest),
  ),
  order_calc_profit: read(
    [z.literal([0, 1]), name, z.number(), z.number().positive(), z.number().positive()],
    (account, [side, symbol, volume, open, close]) =>
      account.money.profit(instrumentOf(account, symbol), side, volume, open, close),
  ),
  order_check: read([tradeRequestSchema], (account, [request]) => {
    const { balance, equity, margin } = account;
    return { retcode: checkRequest(account, request), balance, equity, margin, comment: '', request };
  }),
};

const dateRange = z.tuple([date, date]);

function archived<Item extends { ticket: string; position_id: string; symbol: string }>(
  archive: Archive<Item>,
  orderOf: (item: Item) => string,
  args: unknown[],
  { position, ticket: order, group }: Filter,
): Item[] {
  if (args.length === 0 && position) return archive.ofPosition(position);
  if (args.length === 0 && order) return archive.all.filter((item) => orderOf(item) === order);
  const [from, to] = dateRange.parse(args);
  const items = archive.between(from, to + 1000);
  return group ? items.filter((item) => inGroup(item.symbol, group)) : items;
}

/** Late history arrives oldest first, at an even pace, and early reads are short with no error. */
function pastDeals({ account, since }: Session, args: unknown[], kwargs: object) {
  const { deals, faults, lag, clock } = account;
  const share = faults.lateHistoryMs > 0 ? (clock.now() - since) / faults.lateHistoryMs : 1;
  const missingFrom = deals.all[Math.floor(deals.all.length * share)]?.time_msc ?? Infinity;
  const found = archived(deals, (deal) => deal.order, args, filterSchema.parse(kwargs));
  const hidesNone = missingFrom === Infinity && lag.deals.size === 0;
  return hidesNone ? found : found.filter((deal) => deal.time_msc < missingFrom && !lag.deals.has(deal));
}

function bars(account: Account, symbol: string, barPeriod: number, latest: number, most: number) {
  const instrument = instrumentOf(account, symbol);
  return instrument.history.bars(barPeriod, latest, most).map((bar) => views.barRecord(instrument, bar));
}

const ticks = (account: Account, symbol: string, from: number, to: number, most: number) =>
  instrumentOf(account, symbol).history.ticks(from, to, Math.min(most, MAX_TICKS)).map(views.tickRecord);

/** These are the ones that hang while a terminal downloads. */
export const HISTORY_READS: Record<string, Read> = {
  history_deals_get: pastDeals,
  history_deals_total: (session, args) => pastDeals(session, args, {}).length,
  history_orders_get: ({ account }, args, kwargs) =>
    archived(account.pastOrders, (order) => order.ticket, args, filterSchema.parse(kwargs)).map((order) =>
      views.orderRecord(account, order),
    ),
  copy_ticks_from: read([name, date, count, whole], (account, [symbol, from, most]) =>
    ticks(account, symbol, from, Infinity, most),
  ),
  copy_ticks_range: read([name, date, date, whole], (account, [symbol, from, to]) =>
    ticks(account, symbol, from, to + 1, Infinity),
  ),
  copy_rates_from: read([name, period, date, barCount], (account, [symbol, barPeriod, latest, most]) =>
    bars(account, symbol, barPeriod, latest, most),
  ),
  copy_rates_from_pos: read(
    [name, period, barCount, barCount],
    (account, [symbol, barPeriod, skipped, most]) =>
      bars(account, symbol, barPeriod, account.time, skipped + most).slice(0, -skipped || undefined),
  ),
  copy_rates_range: read([name, period, date, date], (account, [symbol, barPeriod, from, to]) => {
    const most = Math.min(Math.floor((to - from) / barPeriod) + 1, views.MAX_BARS);
    return bars(account, symbol, barPeriod, to, most).filter((bar) => bar.time * 1000 >= from);
  }),
};
