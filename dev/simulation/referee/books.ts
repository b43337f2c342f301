import type { DayReset } from '../../../domain/tradingDay';
import { amountOf } from '../../broker/core/account';
import { DealType, Entry, Reason, type Deal } from '../../broker/core/records';
import type { World } from '../world';
import { dayAt } from './days';
import { Trade } from './trade';

/** A position's value can differ by its rounding; and, converted at another symbol's quote, by that quote's move. */
const ROUNDING = 0.021;
const CONVERSION_SHARE = 0.01;

export interface Holding {
  trade: Trade;
  price: number;
  /** Profit and swap. */
  pnl: number;
  swap: number;
  tolerance: number;
}

/** The account as the broker had it at one time. */
export interface Moment {
  time: number;
  balance: number;
  /** Deposits less payouts, ever. */
  cash: number;
  floating: number;
  holdings: Holding[];
  /** How far from this an equity can fairly be, by rounding and conversion. */
  doubt: number;
  /** The most money that the terminal hid while the account stood so. */
  hidden: number;
}

interface Booked {
  reduced: Trade | null;
  grown: Trade | null;
  addedVolume: number;
}

export const total = <Item>(items: Item[], amount: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + amount(item), 0);

/** A server charges swaps at its midnight, at the standing price. The simulated one does so with the next tick. */
export function withPresentSwaps(moment: Moment): Moment {
  const holdings = moment.holdings.map((held) => ({
    ...held,
    pnl: held.pnl - held.swap + held.trade.position.swap,
  }));
  return { ...moment, holdings, floating: total(holdings, ({ pnl }) => pnl) };
}

/** The broker's own truth, moment by moment, in the broker's own arithmetic. */
export class Books {
  /** By MT5's identifier. */
  readonly open = new Map<string, Trade>();
  readonly byTicket = new Map<string, Trade>();
  private readonly moments: Moment[];
  private readonly largestPnl = new Map<Trade, number>();
  private cash = 0;

  constructor(private readonly world: World) {
    this.moments = [
      { time: 0, balance: world.account.balance, cash: 0, floating: 0, holdings: [], doubt: 0, hidden: 0 },
    ];
  }

  get latest(): Moment {
    return this.moments.at(-1)!;
  }

  before(time: number): Moment {
    return this.moments.findLast((moment) => moment.time < time)!;
  }

  highestBalanceBefore(time: number): number {
    return Math.max(...this.moments.map((moment) => (moment.time < time ? moment.balance : 0)));
  }

  highestDayEndBalance(reset: DayReset, dayStart: number): number {
    const { balance, time } = this.before(dayStart);
    if (time === 0) return balance;
    return Math.max(balance, this.highestDayEndBalance(reset, dayAt(dayStart - 1, reset).start));
  }

  book(deal: Deal): Booked {
    const held = this.open.get(deal.position_id) ?? null;
    if (deal.type === DealType.Balance) this.cash += deal.profit;
    if (held) held.net += amountOf(deal);
    if (!deal.symbol || deal.reason === Reason.Rollover)
      return { reduced: null, grown: null, addedVolume: 0 };
    if (held && deal.entry === Entry.In) return { reduced: null, grown: held, addedVolume: deal.volume };

    const position = [...this.world.account.positions.values()].find(
      ({ identifier }) => identifier === deal.position_id,
    );
    if (held && position?.type !== held.position.type) {
      held.isOpen = false;
      this.open.delete(deal.position_id);
    }
    if (!position || held?.isOpen) return { reduced: held, grown: null, addedVolume: 0 };

    const grown = new Trade({ ...position }, this.world.now);
    grown.reversedFrom = held;
    const closingShare = (deal.volume - position.volume) / deal.volume;
    grown.net = deal.commission - this.world.account.money.round(deal.commission * closingShare);
    if (held) held.net -= grown.net;
    this.open.set(deal.position_id, grown);
    return { reduced: held, grown, addedVolume: position.volume };
  }

  /** The last moment's positions at the present prices: how a tick finds the account, before any stop fills. */
  repriced(): Moment {
    const { balance, cash, holdings } = this.latest;
    return this.momentOf(
      balance,
      cash,
      holdings.map(({ trade }) => trade),
    );
  }

  takeMoment(): Moment {
    const { account } = this.world;
    const trades = [...account.positions.values()].map((position) => {
      const trade = this.open.get(position.identifier)!;
      trade.position = { ...position };
      trade.prices.push(account.closingPriceOf(position));
      trade.entryPrices.add(position.price_open);
      trade.volumes.add(position.volume);
      this.byTicket.set(position.ticket, trade);
      return trade;
    });
    this.moments.push(this.momentOf(account.balance, this.cash, trades));
    return this.latest;
  }

  private momentOf(balance: number, cash: number, trades: Trade[]): Moment {
    const holdings = trades.map((trade) => this.holdingOf(trade));
    const [floating, doubt] = [
      total(holdings, ({ pnl }) => pnl),
      total(holdings, ({ tolerance }) => tolerance),
    ];
    return { time: this.world.now, balance, cash, floating, holdings, doubt, hidden: 0 };
  }

  private holdingOf(trade: Trade): Holding {
    const { account } = this.world;
    const { position } = trade;
    const { swap, symbol } = position;
    const pnl = account.profitOf(position) + swap;
    const isConverted = account.instrument(symbol).terms.currency_profit !== account.terms.currency;
    if (isConverted && !this.largestPnl.has(trade)) this.world.count('converted_symbol');
    const largest = Math.max(Math.abs(pnl - swap), this.largestPnl.get(trade) ?? 0);
    this.largestPnl.set(trade, largest);
    const byOtherQuote = isConverted && !symbol.startsWith(account.terms.currency);
    const tolerance = ROUNDING + (byOtherQuote ? largest * CONVERSION_SHARE : 0);
    return { trade, price: account.closingPriceOf(position), pnl, swap, tolerance };
  }
}
