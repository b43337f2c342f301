import type { TradeBlock } from '../../domain/account';
import { dec, type Decimal } from '../../domain/decimal';
import type { Side } from '../../domain/market';
import { pipSizeOf } from '../../domain/pips';
import type { BrokerOrder, BrokerPosition, BrokerSnapshot, BrokerSymbol, Deal, PastOrder } from '../broker';
import { DealReason } from '../ledger/deals';
import type { BrokerClock } from './clock';
import type { DealRecord, OrderRecord, PositionRecord, SnapshotPush, SymbolRecord } from './records';

/** From MT5's records, in broker time and doubles, to the engine's, in UTC and decimals. */

const HEDGING = 2;
const FIRST_PENDING_TYPE = 2;
const LAST_PENDING_TYPE = 7;

/** MT5's doubles carry binary noise, such as a volume of 0.30000000000000004. */
export function denoised(value: number): number {
  const isClean = Math.abs(value) < 1e6 && Math.round(value * 1e8) / 1e8 === value;
  return isClean ? value || 0 : Number(value.toPrecision(14));
}

/** One snapshot repeats nearly every number of the last, and making a decimal costs far more than finding it. */
const decimals = new Map<number, Decimal>();
const DECIMALS_KEPT = 20_000;

function decimalOf(value: number): Decimal {
  let decimal = decimals.get(value);
  if (!decimal) {
    if (decimals.size >= DECIMALS_KEPT) decimals.clear();
    decimals.set(value, (decimal = dec(denoised(value))));
  }
  return decimal;
}

export const decimalTextOf = (value: number): string => (value === 0 ? '0' : decimalOf(value).toString());

const levelOf = (price: number) => (price > 0 ? decimalOf(price) : null);
const sideOf = (orderType: number): Side => (orderType % 2 === 0 ? 'buy' : 'sell');

export function toSymbol(record: SymbolRecord): BrokerSymbol {
  const point = dec(1).shiftedBy(-record.digits);
  return {
    name: record.name,
    description: record.description,
    digits: record.digits,
    pipSize: pipSizeOf(record),
    tickSize: (levelOf(record.trade_tick_size) ?? point).toString(),
    volumeMin: decimalTextOf(record.volume_min),
    volumeMax: decimalTextOf(record.volume_max),
    volumeStep: decimalTextOf(record.volume_step),
    fillingModes: record.filling_mode,
    executionMode: record.trade_exemode,
    tradeMode: record.trade_mode,
    stopsDistance: point.times(record.trade_stops_level).toString(),
    freezeDistance: point.times(record.trade_freeze_level).toString(),
  };
}

const toPosition = (record: PositionRecord, clock: BrokerClock): BrokerPosition => ({
  id: record.identifier,
  ticket: record.ticket,
  symbol: record.symbol,
  side: sideOf(record.type),
  volume: decimalOf(record.volume),
  openPrice: decimalOf(record.price_open),
  openTime: clock.toUtc(record.time_msc),
  updateTime: clock.toUtc(Math.max(record.time_update_msc, record.time_msc)),
  sl: levelOf(record.sl),
  tp: levelOf(record.tp),
  currentPrice: decimalOf(record.price_current),
  profit: decimalOf(record.profit),
  swap: decimalOf(record.swap),
  byExpert: record.reason === DealReason.Expert,
});

const toOrder = (record: OrderRecord, clock: BrokerClock): BrokerOrder => ({
  ticket: record.ticket,
  symbol: record.symbol,
  side: sideOf(record.type),
  volume: decimalOf(record.volume_current),
  setupTime: clock.toUtc(record.time_setup_msc),
  pending: record.type >= FIRST_PENDING_TYPE && record.type <= LAST_PENDING_TYPE,
  positionId: record.position_id === '0' ? null : record.position_id,
  byExpert: record.reason === DealReason.Expert,
});

export const toPastOrder = (record: OrderRecord, clock: BrokerClock): PastOrder => ({
  ticket: record.ticket,
  type: record.type,
  reason: record.reason,
  setupTime: clock.toUtc(record.time_setup_msc),
  doneTime: clock.toUtc(record.time_done_msc),
  price: levelOf(record.price_open)?.toString() ?? null,
});

export const toDeal = (record: DealRecord, clock: BrokerClock): Deal => ({
  ticket: record.ticket,
  order: record.order,
  positionId: record.position_id,
  time: clock.toUtc(record.time_msc),
  brokerTime: record.time_msc,
  type: record.type,
  entry: record.entry,
  reason: record.reason,
  magic: record.magic,
  symbol: record.symbol,
  volume: decimalTextOf(record.volume),
  price: decimalTextOf(record.price),
  profit: decimalTextOf(record.profit),
  commission: decimalTextOf(record.commission),
  swap: decimalTextOf(record.swap),
  fee: decimalTextOf(record.fee),
  comment: record.comment,
});

export type AccountState = Omit<SnapshotPush, 'deals' | 'symbols'>;

/** MT5 has one flag for an investor password and a disabled account; a password that has traded is not the first. */
export function tradeBlockOf(
  { terminal, account }: Pick<AccountState, 'terminal' | 'account'>,
  passwordCouldTrade: boolean,
): TradeBlock | null {
  if (!account.trade_allowed) return passwordCouldTrade ? 'trading_disabled' : 'investor_password';
  if (!account.trade_expert) return 'automation_forbidden';
  return !terminal.trade_allowed || terminal.tradeapi_disabled ? 'algo_trading_off' : null;
}

export const toSnapshot = (
  { account, positions, orders }: AccountState,
  deals: Deal[],
  tradeBlock: TradeBlock | null,
  clock: BrokerClock,
): BrokerSnapshot => ({
  currency: account.currency,
  currencyDigits: account.currency_digits,
  balance: decimalOf(account.balance),
  credit: decimalOf(account.credit),
  netting: account.margin_mode !== HEDGING,
  fifo: account.fifo_close,
  tradeBlock,
  positions: positions.map((position) => toPosition(position, clock)),
  orders: orders.map((order) => toOrder(order, clock)),
  deals,
});
