/** MT5's numbers and records, declared apart from the engine's so that a slip there shows up in tests. */

export const SERVER_NAME = 'Holdline-Sim';

export const OrderType = {
  Buy: 0,
  Sell: 1,
  BuyLimit: 2,
  SellLimit: 3,
  BuyStop: 4,
  SellStop: 5,
  BuyStopLimit: 6,
  SellStopLimit: 7,
  CloseBy: 8,
} as const;
export const Action = { Deal: 1, Pending: 5, Stops: 6, Remove: 8 } as const;
export const OrderState = { Started: 0, Placed: 1, Canceled: 2, Filled: 4 } as const;
export const DealType = { Balance: 2, Credit: 3, BuyCanceled: 13 } as const;
export const Entry = { In: 0, Out: 1, InOut: 2, OutBy: 3 } as const;
export const Reason = { Client: 0, Expert: 3, StopLoss: 4, TakeProfit: 5, StopOut: 6, Rollover: 7 } as const;

export const Retcode = {
  Requote: 10004,
  Rejected: 10006,
  Done: 10009,
  DonePartial: 10010,
  Timeout: 10012,
  Invalid: 10013,
  InvalidVolume: 10014,
  InvalidPrice: 10015,
  InvalidStops: 10016,
  TradeDisabled: 10017,
  MarketClosed: 10018,
  NoMoney: 10019,
  PriceOff: 10021,
  NoChanges: 10025,
  ServerDisablesAlgo: 10026,
  ClientDisablesAlgo: 10027,
  Frozen: 10029,
  InvalidFill: 10030,
  NoConnection: 10031,
  PositionClosed: 10036,
  InvalidCloseVolume: 10038,
  CloseOrderExists: 10039,
  FifoClose: 10045,
} as const;

/** A trade request that the server turns down. */
export class TradeRefusal extends Error {
  constructor(
    readonly retcode: number,
    message: string,
  ) {
    super(message);
  }
}

/** Buys are even and sells odd, in every order, deal and position type that has a side. */
export const sideOf = (type: number): number => type % 2;
export const opposite = (side: number): number => 1 - side;
export const directionOf = (side: number): number => (side === OrderType.Buy ? 1 : -1);
export const seconds = (timeMsc: number): number => Math.floor(timeMsc / 1000);

export interface Position {
  ticket: string;
  identifier: string;
  time_msc: number;
  time_update_msc: number;
  type: number;
  magic: string;
  reason: number;
  volume: number;
  price_open: number;
  sl: number;
  tp: number;
  swap: number;
  symbol: string;
  comment: string;
}

export interface Order {
  ticket: string;
  time_setup_msc: number;
  time_done_msc: number;
  type: number;
  state: number;
  magic: string;
  position_id: string;
  reason: number;
  volume_initial: number;
  volume_current: number;
  price_open: number;
  price_stoplimit: number;
  sl: number;
  tp: number;
  symbol: string;
  comment: string;
}

export interface Deal {
  ticket: string;
  order: string;
  time: number;
  time_msc: number;
  type: number;
  entry: number;
  magic: string;
  position_id: string;
  reason: number;
  volume: number;
  price: number;
  commission: number;
  swap: number;
  profit: number;
  fee: number;
  symbol: string;
  comment: string;
  external_id: string;
}

/** Who asked for a trade, as MT5 writes it on the order and its deals. */
export type Origin = Pick<Deal, 'reason' | 'magic' | 'comment'>;
export const BY_HAND: Origin = { reason: Reason.Client, magic: '0', comment: '' };
