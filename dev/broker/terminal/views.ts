import type { WireWorth } from '../../../engine/mt5/protocol';
import { amountOf, type Account } from '../core/account';
import type { Session } from '../core/broker';
import type { Instrument } from '../core/instrument';
import { OrderType, Retcode, seconds, SERVER_NAME, sideOf, type Order, type Position } from '../core/records';
import { exact, roundTo } from '../core/rounding';
import type { Bar, Quote } from '../prices/priceHistory';

/** The records that a terminal shows, in MT5's fields. */

export const MAX_BARS = 100_000;
const COMPANY = 'Holdline simulated broker';
const BID_AND_ASK_FLAGS = 6;

const isInvestor = ({ account, password }: Session) => password !== account.password;

export const acceptsPassword = (account: Account, password: string): boolean =>
  password === account.password || password === account.terms.investorPassword;

export const isConnected = ({ account, password }: Session): boolean =>
  !account.faults.offline && acceptsPassword(account, password);

export const mayTrade = (session: Session): boolean =>
  isConnected(session) && !isInvestor(session) && !session.account.faults.tradingDisabled;

export const terminalInfo = (session: Session) => {
  const folder = session.path.replace(/[\\/][^\\/]*$/, '');
  return {
    connected: isConnected(session),
    trade_allowed: !session.account.faults.algoTradingOff,
    tradeapi_disabled: false,
    build: 5735,
    maxbars: MAX_BARS,
    ping_last: 100,
    company: COMPANY,
    name: 'MetaTrader 5',
    path: folder,
    data_path: folder,
  };
};

export const shownPositions = (account: Account): Position[] =>
  account.lag.positions ?? [...account.positions.values()];

export function accountInfo(session: Session) {
  const { account } = session;
  const { terms, money, credit, margin } = account;
  const balance = money.round(
    [...account.lag.deals].reduce((sum, deal) => sum - amountOf(deal), account.balance),
  );
  const profit = account.floatingOf(shownPositions(account));
  const equity = money.round(balance + credit + profit);
  return {
    login: terms.login,
    trade_mode: 0,
    leverage: terms.leverage,
    limit_orders: 0,
    margin_so_mode: 0,
    margin_so_so: terms.stopOutPct ?? 0,
    trade_allowed: mayTrade(session),
    trade_expert: !account.faults.expertsForbidden,
    margin_mode: terms.netting ? 0 : 2,
    currency_digits: money.digits,
    fifo_close: terms.fifo,
    balance,
    credit,
    profit,
    equity,
    margin,
    margin_free: money.round(equity - margin),
    margin_level: margin && (100 * equity) / margin,
    name: terms.name,
    server: SERVER_NAME,
    currency: terms.currency,
    company: COMPANY,
  };
}

/** The spread comes last, since adding fields after one is several times slower. */
export const positionRecord = (account: Account, position: Position) => ({
  time: seconds(position.time_msc),
  time_update: seconds(position.time_update_msc),
  price_current: account.closingPriceOf(position),
  profit: account.profitOf(position),
  external_id: '',
  ...position,
});

export const orderRecord = (account: Account, order: Order) => ({
  time_setup: seconds(order.time_setup_msc),
  time_done: seconds(order.time_done_msc),
  time_expiration: 0,
  type_time: 0,
  type_filling: 1,
  position_by_id: '0',
  price_current: account.instruments.get(order.symbol)?.priceFor(sideOf(order.type)) ?? 0,
  external_id: '',
  ...order,
});

export const liveOrders = (account: Account) =>
  [...account.orders.values()].map((order) => orderRecord(account, order));

/** A server that has stopped all trading shows it on its symbols, so a terminal can tell when that is over. */
export const tradeModeOf = ({ faults: { retcode } }: Account, { terms }: Instrument): number =>
  retcode === Retcode.TradeDisabled || retcode === Retcode.MarketClosed ? 0 : terms.trade_mode;

/** A tick value that the symbol's record states is shown as stated, even if it is wrong. */
export function symbolInfo(account: Account, instrument: Instrument) {
  const { money } = account;
  const { terms, latest, quote, priced } = instrument;
  const tickValue = (gaining: boolean) =>
    terms.trade_tick_value ||
    (priced ? exact(terms.trade_tick_size * money.worth(instrument, quote.bid, gaining)) : 0);
  return {
    select: true,
    visible: true,
    time: seconds(latest.time),
    spread: Math.round((quote.ask - quote.bid) / terms.point),
    chart_mode: 0,
    order_mode: 127,
    volume_limit: 0,
    trade_tick_value_profit: tickValue(true),
    trade_tick_value_loss: tickValue(false),
    ...terms,
    trade_mode: tradeModeOf(account, instrument),
    bid: latest.bid,
    ask: latest.ask,
    trade_tick_value: tickValue(true),
  };
}

/** Measured on a large trade, so that rounding to cents hardly shows. */
export function worthOf({ money }: Account, instrument: Instrument): WireWorth | null {
  if (!instrument.priced) return null;
  const [lots, price] = [instrument.terms.volume_max, instrument.quote.bid];
  const move = roundTo(price / 2, instrument.terms.digits);
  const profitFrom = (open: number) => money.profit(instrument, OrderType.Buy, lots, open, price);
  return { lots, price, move, gain: profitFrom(price - move), loss: profitFrom(price + move) };
}

export const tickRecord = ({ time, bid, ask }: Quote) => ({
  time: seconds(time),
  bid,
  ask,
  last: 0,
  volume: 0,
  time_msc: time,
  flags: BID_AND_ASK_FLAGS,
  volume_real: 0,
});

export const barRecord = ({ terms }: Instrument, { time, ticks, spread, ...prices }: Bar) => ({
  time: seconds(time),
  ...prices,
  tick_volume: ticks,
  spread: Math.round(spread / terms.point),
  real_volume: 0,
});
