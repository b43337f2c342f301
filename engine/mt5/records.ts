import { z } from 'zod';
import type { WireTick } from './protocol';

/** The fields that we use of MT5's records. Enums are plain numbers, as brokers send unlisted values. */

const ticket = z.string().regex(/^-?\d{1,20}$/);
const number = z.number();
const text = z.string();
const flag = z.boolean();

/** The year 3000, where MT5's calendar ends. */
const MAX_TIME_MS = 32_535_216_000_000;
const timeMs = number.min(0).max(MAX_TIME_MS);

export const terminalRecord = z.object({
  connected: flag,
  trade_allowed: flag,
  tradeapi_disabled: flag,
  maxbars: number,
  data_path: text,
});

export const accountRecord = z.object({
  login: ticket,
  server: text,
  currency: text,
  currency_digits: number,
  balance: number,
  credit: number,
  margin_mode: number,
  fifo_close: flag,
  trade_allowed: flag,
  trade_expert: flag,
});
export type AccountRecord = z.infer<typeof accountRecord>;

export const symbolRecord = z.object({
  name: text,
  description: text,
  path: text,
  bid: number,
  ask: number,
  digits: z.int().min(0).max(20),
  point: number,
  trade_mode: number,
  trade_calc_mode: number,
  trade_exemode: number,
  filling_mode: number,
  trade_stops_level: number,
  trade_freeze_level: number,
  trade_tick_size: number,
  trade_contract_size: number,
  volume_min: number,
  volume_max: number,
  volume_step: number,
  currency_base: text,
  currency_profit: text,
});
export type SymbolRecord = z.infer<typeof symbolRecord>;

export const positionRecord = z.object({
  ticket,
  identifier: ticket,
  symbol: text,
  type: number,
  reason: number,
  volume: number,
  time_msc: timeMs,
  time_update_msc: timeMs,
  price_open: number,
  price_current: number,
  sl: number,
  tp: number,
  profit: number,
  swap: number,
});
export type PositionRecord = z.infer<typeof positionRecord>;

export const orderRecord = z.object({
  ticket,
  position_id: ticket,
  symbol: text,
  type: number,
  reason: number,
  volume_current: number,
  price_open: number,
  time_setup_msc: timeMs,
  time_done_msc: timeMs,
});
export type OrderRecord = z.infer<typeof orderRecord>;

export const dealRecord = z.object({
  ticket,
  order: ticket,
  position_id: ticket,
  magic: ticket,
  time_msc: timeMs,
  type: number,
  entry: number,
  reason: number,
  symbol: text,
  volume: number,
  price: number,
  profit: number,
  commission: number,
  swap: number,
  fee: number,
  comment: text,
});
export type DealRecord = z.infer<typeof dealRecord>;

export const tickRecord = z.object({ time_msc: timeMs, bid: number, ask: number });

export const barRecord = z.object({
  time: number.min(0).max(MAX_TIME_MS / 1000),
  open: number,
  high: number,
  low: number,
  close: number,
  spread: number,
});

export const sendResultRecord = z.object({ retcode: number, volume: number, deal: ticket });

const worthRecord = z.object({ lots: number, price: number, move: number, gain: number, loss: number });

export const snapshotPush = z.object({
  terminal: terminalRecord,
  account: accountRecord,
  positions: z.array(positionRecord),
  orders: z.array(orderRecord),
  deals: z.array(dealRecord),
  symbols: z.array(z.object({ info: symbolRecord, worth: worthRecord.nullable() })),
});
export type SnapshotPush = z.infer<typeof snapshotPush>;

const isWireTick = (tick: unknown): tick is WireTick =>
  Array.isArray(tick) &&
  typeof tick[0] === 'string' &&
  Number.isFinite(tick[1]) &&
  tick[1] >= 0 &&
  tick[1] <= MAX_TIME_MS &&
  Number.isFinite(tick[2]) &&
  Number.isFinite(tick[3]);

/** Checked by hand, without a copy, as it lies between every tick and the close that it causes. */
export function parseTicksPush(params: unknown): WireTick[] {
  const ticks = (params as { ticks?: unknown } | null | undefined)?.ticks;
  if (!Array.isArray(ticks) || !ticks.every(isWireTick)) throw new Error('Malformed ticks');
  return ticks;
}
