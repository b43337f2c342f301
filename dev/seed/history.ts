import type { Account } from '../broker/core/account';
import { bookAmount } from '../broker/core/backOffice';
import { Broker } from '../broker/core/broker';
import { DAY, HOUR, MINUTE, startOf } from '../broker/core/clock';
import { createClosingOrder, createOrder, fillAtMarket } from '../broker/core/dealing';
import { BY_HAND, directionOf, OrderType, Reason, type Order, type Origin } from '../broker/core/records';
import { roundTo } from '../broker/core/rounding';
import { applyTicks } from '../broker/core/ticks';
import { VirtualClock } from '../broker/core/virtualClock';
import { MARKET_SHAPES, MarketFeed } from '../broker/prices/market';
import { TICK_PERIOD } from '../broker/prices/marketShape';
import { seededRandom } from '../broker/prices/random';

export interface Habits {
  days: number;
  symbols: string[];
  /** Of the balance, on a usual trade. */
  riskPct: number;
  /** How often the trader knows where the price is going. */
  skill: number;
  payoutDaysAgo?: number;
}

const LONGEST_TRADE = 75 * MINUTE;
/** No cooldown from the last trade is still running when the history ends. */
const QUIET_BEFORE_NOW = 45 * MINUTE;
const SESSION_STARTS_UTC = [1, 7, 9, 13, 15];
const BY_ROBOT: Origin = { reason: Reason.Expert, magic: '20240611', comment: 'Breakout EA' };

/** A day trader who trades the seeded market on a broker of their own, so every fill lies on the chart. */
class PastTrader {
  private readonly random: () => number;
  private readonly feeds: Map<string, MarketFeed>;

  constructor(
    private readonly account: Account,
    private readonly clock: VirtualClock,
    private readonly habits: Habits,
  ) {
    this.random = seededRandom(Number(account.terms.login));
    this.feeds = new Map(
      Object.entries(MARKET_SHAPES).map(([symbol, shape]) => [
        symbol,
        new MarketFeed(shape, account.instrument(symbol).terms.digits, () => account.time),
      ]),
    );
  }

  tradeDay(day: number, until: number): void {
    for (const hour of SESSION_STARTS_UTC) {
      const start = day + hour * HOUR + startOf(this.random() * 40 * MINUTE, TICK_PERIOD);
      if (this.random() < 0.4 || start + LONGEST_TRADE > until) continue;
      this.clock.advance(start - this.clock.now());
      this.trade(this.habits.symbols[Math.floor(this.random() * this.habits.symbols.length)]!);
    }
  }

  private trade(symbol: string): void {
    const { account, random, habits, clock } = this;
    for (const each of this.feeds.keys()) this.tick(each);
    const instrument = account.instrument(symbol);
    const { bid } = instrument.quote;
    const patience = LONGEST_TRADE * (0.15 + 0.8 * random());
    const rises = random() < habits.skill ? this.quote(symbol, patience).bid > bid : random() < 0.5;
    const type = rises ? OrderType.Buy : OrderType.Sell;
    const stop = bid * MARKET_SHAPES[symbol]!.character.volatility * (0.08 + 0.07 * random());
    const risk = (account.balance * habits.riskPct) / 100;
    const lots = risk / (stop * account.money.worth(instrument, bid, false));
    const level = (stops: number) => roundTo(bid + stops * stop * directionOf(type), instrument.terms.digits);
    const origin = random() < 0.15 ? BY_ROBOT : BY_HAND;

    const volume = Math.max(roundTo(lots, lots > 1 ? 1 : 2), 0.02);
    const order = createOrder(account, {
      symbol,
      type,
      volume_initial: volume,
      sl: level(-1),
      tp: level(2),
      ...origin,
    });
    this.execute(order);
    const position = account.position(order.ticket);
    const close = (part: number) =>
      this.execute(createClosingOrder(account, position, { volume_initial: part, ...origin }));

    let takesHalf = random() < 0.35;
    const leaveAt = clock.now() + patience;
    while (position.volume > 0) {
      if (clock.now() >= leaveAt) close(position.volume);
      else if (takesHalf && account.profitOf(position) >= risk) {
        takesHalf = false;
        close(roundTo(volume / 2, 2));
      } else this.wait(symbol, TICK_PERIOD);
    }
  }

  /** The order takes a moment to fill, and slips if the next tick comes meanwhile. */
  private execute(order: Order): void {
    const { account, random, clock } = this;
    clock.advance(Math.max(Math.floor(800 + 190 * random()) - (clock.now() % TICK_PERIOD), 0));
    order.time_setup_msc = account.time;
    order.price_open = account.instrument(order.symbol).priceFor(order.type);
    this.wait(order.symbol, Math.floor(35 + 140 * random()));
    if (order.position_id === '0' || account.positions.has(order.position_id)) fillAtMarket(account, order);
  }

  private wait(symbol: string, ms: number): void {
    this.clock.advance(ms);
    this.tick(symbol);
  }

  private tick(symbol: string): void {
    applyTicks(this.account, [{ symbol, ...this.quote(symbol, 0) }]);
  }

  private quote(symbol: string, ahead: number) {
    return this.feeds.get(symbol)!.quoteAt(this.account.time + ahead);
  }
}

/** Weeks of trading that end shortly before `now`, as fields of the broker's `POST /accounts`. */
export function inventHistory(terms: { balance: number }, habits: Habits, now: number) {
  const today = startOf(now, DAY);
  const clock = new VirtualClock(today - habits.days * DAY - 9 * HOUR);
  const account = new Broker(clock).openAccount({ ...terms, balance: 0 });
  const trader = new PastTrader(account, clock, habits);
  bookAmount(account, terms.balance);

  for (let daysAgo = habits.days; daysAgo >= 0; daysAgo--) {
    const day = today - daysAgo * DAY;
    const profit = Math.floor(account.balance - terms.balance);
    if (daysAgo === habits.payoutDaysAgo && profit > 0) bookAmount(account, -profit);
    if (new Date(day).getUTCDay() % 6 !== 0) trader.tradeDay(day, now - QUIET_BEFORE_NOW);
  }
  return { balance: account.balance, deals: account.deals.all, pastOrders: account.pastOrders.all };
}
