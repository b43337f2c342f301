import { MARKET_SHAPES, MarketFeed } from '../prices/market';
import type { Quote } from '../prices/priceHistory';
import { Archive } from './archive';
import { brokerTimeOf, type Clock } from './clock';
import { Instrument } from './instrument';
import { Money } from './money';
import type { TradeRequest } from './orderSend';
import {
  DealType,
  opposite,
  Retcode,
  seconds,
  TradeRefusal,
  type Deal,
  type Order,
  type Position,
} from './records';
import { faultsSchema, type AccountSetup, type AccountTerms, type Faults } from './setup';
import { completeSymbol, DEFAULT_SYMBOLS } from './symbols';

export interface AccountListener {
  tick?(symbol: string, quote: Quote): void;
  /** A deal was made or corrected. */
  deal?(deal: Deal): void;
  orderDone?(order: Order): void;
  /** An operation is complete, so the account may be read. `changed` is false when only prices moved. */
  settled(changed: boolean): void;
}

/** When a request reached the broker, on the precise clock, and how long that was after the account's last tick. */
export interface Arrival {
  receivedAt: number;
  reactionMs: number | null;
}

export interface LoggedRequest extends TradeRequest, Arrival {
  time_msc: number;
  /** Null until the request is answered. */
  retcode: number | null;
}

export const amountOf = (deal: Deal): number => deal.profit + deal.commission + deal.swap + deal.fee;

/** One account as the trade server holds it. The functions in this folder act on it. */
export class Account {
  readonly terms: AccountTerms;
  readonly instruments = new Map<string, Instrument>();
  readonly money: Money;
  /** By ticket, oldest first. */
  readonly positions = new Map<string, Position>();
  readonly orders = new Map<string, Order>();
  readonly deals = new Archive<Deal>((deal) => deal.time_msc);
  readonly pastOrders = new Archive<Order>((order) => order.time_done_msc);
  readonly requests: LoggedRequest[] = [];
  readonly listeners = new Set<AccountListener>();
  /** What a lagging terminal has yet to hear of. */
  readonly lag = { deals: new Set<Deal>(), positions: null as Position[] | null };
  faults = faultsSchema.parse({});
  password: string;
  balance: number;
  credit: number;
  lastTicket: bigint;
  /** On the precise clock. */
  lastTickAt: number | null = null;

  constructor(
    { deals, pastOrders, ...terms }: AccountSetup,
    readonly clock: Clock,
    ticketsAbove: bigint,
  ) {
    this.terms = terms;
    this.password = terms.password;
    this.balance = terms.balance;
    this.credit = terms.credit;
    for (const symbol of [...DEFAULT_SYMBOLS, ...terms.symbols.map(completeSymbol)]) {
      const instrument = new Instrument(symbol, this.time);
      const shape = terms.market && MARKET_SHAPES[symbol.name];
      if (shape) {
        instrument.market = new MarketFeed(shape, symbol.digits, () => this.time);
        instrument.quote = instrument.latest = instrument.market.quoteAt(this.time);
      }
      this.instruments.set(symbol.name, instrument);
    }
    this.money = new Money(terms.currency, this.instruments);
    this.deals.load(deals);
    this.pastOrders.load(pastOrders);
    this.lastTicket = ticketsAbove;
    for (const { ticket, order, position_id } of deals) {
      for (const used of [ticket, order, position_id].map(BigInt))
        if (used > this.lastTicket) this.lastTicket = used;
    }
  }

  /** The server's clock. */
  get time(): number {
    return brokerTimeOf(this.clock.now());
  }

  get equity(): number {
    return this.money.round(this.balance + this.credit + this.floatingOf(this.positions.values()));
  }

  get margin(): number {
    let margin = 0;
    for (const { symbol, volume, price_open } of this.positions.values()) {
      margin += this.marginFor(symbol, volume, price_open);
    }
    return this.money.round(margin);
  }

  marginFor(symbol: string, volume: number, price: number): number {
    return (volume * price * this.money.worth(this.instrument(symbol), price, true)) / this.terms.leverage;
  }

  floatingOf(positions: Iterable<Position>): number {
    let floating = 0;
    for (const position of positions) floating += this.profitOf(position) + position.swap;
    return this.money.round(floating);
  }

  closingPriceOf(position: Position): number {
    return this.instrument(position.symbol).priceFor(opposite(position.type));
  }

  profitOf(position: Position, volume = position.volume, price = this.closingPriceOf(position)): number {
    return this.money.profit(
      this.instrument(position.symbol),
      position.type,
      volume,
      position.price_open,
      price,
    );
  }

  instrument(symbol: string): Instrument {
    const instrument = this.instruments.get(symbol);
    if (!instrument) throw new TradeRefusal(Retcode.Invalid, `The account has no symbol ${symbol}`);
    return instrument;
  }

  position(ticket: string): Position {
    const position = this.positions.get(ticket);
    if (position) return position;
    const known = this.deals.ofPosition(ticket).length > 0;
    throw new TradeRefusal(known ? Retcode.PositionClosed : Retcode.Invalid, `No open position ${ticket}`);
  }

  order(ticket: string): Order {
    const order = this.orders.get(ticket);
    if (!order) throw new TradeRefusal(Retcode.Invalid, `No pending order ${ticket}`);
    return order;
  }

  arrivalNow(): Arrival {
    const receivedAt = this.clock.precise();
    return { receivedAt, reactionMs: this.lastTickAt === null ? null : receivedAt - this.lastTickAt };
  }

  nextTicket(): string {
    return String(++this.lastTicket);
  }

  /** Writes a deal and moves the balance by it. */
  book(fields: Partial<Deal>): Deal {
    const { time } = this;
    const deal: Deal = {
      ticket: this.nextTicket(),
      order: '0',
      time: seconds(time),
      time_msc: time,
      type: 0,
      entry: 0,
      magic: '0',
      position_id: '0',
      reason: 0,
      volume: 0,
      price: 0,
      commission: 0,
      swap: 0,
      profit: 0,
      fee: 0,
      symbol: '',
      comment: '',
      external_id: '',
      ...fields,
    };
    if (deal.type === DealType.Credit) this.credit = this.money.round(this.credit + deal.profit);
    else this.balance = this.money.round(this.balance + amountOf(deal));
    this.deals.add(deal);
    if (this.faults.dealLagMs > 0 && deal.symbol) {
      this.lag.deals.add(deal);
      this.settleAfter(this.faults.dealLagMs, () => this.lag.deals.delete(deal));
    }
    for (const listener of this.listeners) listener.deal?.(deal);
    return deal;
  }

  /** Called before positions change, so that a lagging terminal can go on showing them as they were. */
  holdPositionsBack(): void {
    if (this.faults.positionLagMs === 0 || this.lag.positions) return;
    this.lag.positions = [...this.positions.values()].map((position) => ({ ...position }));
    this.settleAfter(this.faults.positionLagMs, () => (this.lag.positions = null));
  }

  setFaults(faults: Partial<Faults>): void {
    this.faults = faultsSchema.parse(faults);
    this.settle();
  }

  /** Ends an operation: terminals hear of it only now, so they never see half of one. */
  settle(changed = true): void {
    for (const listener of this.listeners) listener.settled(changed);
  }

  private settleAfter(ms: number, change: () => void): void {
    this.clock.after(ms, () => {
      change();
      this.settle();
    });
  }
}
