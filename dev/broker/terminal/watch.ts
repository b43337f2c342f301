import type { Notifications, WireTick } from '../../../engine/mt5/protocol';
import type { AccountListener } from '../core/account';
import type { Session } from '../core/broker';
import type { Deal } from '../core/records';
import type { Quote } from '../prices/priceHistory';
import { callFailed } from './lastError';
import * as views from './views';

/** A mirror's ticks also bring each position's price and profit, by ticket, as a terminal revalues on every tick. */
type Pushes = Notifications & { ticks: { valuations?: Record<string, [price: number, profit: number]> } };
type Notify = <Method extends keyof Pushes>(method: Method, params: Pushes[Method]) => void;

const HEARTBEAT_MS = 1_000;
const DEALS_REPEATED = 3;

/** The pushes of a bridge's `watch`. Ticks always leave before a snapshot that shows their prices. */
export class Watch implements AccountListener {
  private named: string[] = [];
  private streamed = new Set<string>();
  private ticks: WireTick[] = [];
  private readonly deals = new Set<Deal>();
  private toldTerms = new Map<string, string>();
  private pricesMoved = false;
  private stopped = false;

  /** A `mirror` hears of every symbol, held or not: it feeds the Python stand-in's cache. */
  constructor(
    private readonly session: Session,
    private readonly notify: Notify,
    private readonly mirror: boolean,
  ) {
    session.account.listeners.add(this);
  }

  beatEverySecond(): this {
    this.session.account.clock.after(HEARTBEAT_MS, () => {
      if (!this.stopped) this.beatEverySecond().beat();
    });
    return this;
  }

  beat(): void {
    const { account } = this.session;
    if (account.faults.silent) return;
    if (this.pricesMoved && (this.mirror || account.positions.size > 0)) this.sendSnapshot();
    this.notify('heartbeat', {});
  }

  name(symbols: string[]): void {
    const { instruments } = this.session.account;
    this.named = this.mirror ? [...instruments.keys()] : symbols.filter((symbol) => instruments.has(symbol));
    this.settled(true);
  }

  stop(): void {
    this.stopped = true;
    this.session.account.listeners.delete(this);
  }

  tick(symbol: string, { time, bid, ask }: Quote): void {
    this.pricesMoved = true;
    if (this.streamed.has(symbol)) this.ticks.push([symbol, time, bid, ask]);
  }

  deal(deal: Deal): void {
    this.deals.add(deal);
  }

  settled(changed: boolean): void {
    this.sendTicks(this.mirror && !changed);
    if (!changed) return;
    const { account } = this.session;
    if (!account.faults.silent) this.sendSnapshot();
    const flowing = !account.faults.silent && views.isConnected(this.session);
    const held = [...account.positions.values()].map(({ symbol }) => symbol);
    this.stream(new Set(flowing ? [...this.named, ...held] : []));
  }

  private stream(symbols: Set<string>): void {
    const added = [...symbols].filter((symbol) => !this.streamed.has(symbol));
    this.streamed = symbols;
    for (const symbol of added) {
      const { time, bid, ask } = this.session.account.instrument(symbol).latest;
      if (time > 0) this.ticks.push([symbol, time, bid, ask]);
    }
    this.ticks.sort((a, b) => a[1] - b[1]);
    this.sendTicks();
  }

  private sendTicks(withValuations = false): void {
    if (this.ticks.length === 0) return;
    const { ticks } = this;
    this.ticks = [];
    this.notify('ticks', withValuations ? { ticks, valuations: this.valuations() } : { ticks });
  }

  private valuations(): Pushes['ticks']['valuations'] {
    const { account } = this.session;
    return Object.fromEntries(
      views
        .shownPositions(account)
        .map((held) => [held.ticket, [account.closingPriceOf(held), account.profitOf(held)]]),
    );
  }

  private sendSnapshot(): void {
    const { session } = this;
    const { account } = session;
    this.pricesMoved = false;
    if (account.faults.unreadable) {
      const { code, message } = callFailed();
      return this.notify('unreadable', { name: 'positions_get', code, message });
    }
    const connected = views.isConnected(session);
    const positions = views
      .shownPositions(account)
      .map((position) => views.positionRecord(account, position));
    const covered = this.mirror ? [] : positions.map(({ symbol }) => symbol);
    this.notify('snapshot', {
      terminal: views.terminalInfo(session),
      account: views.accountInfo(session),
      positions,
      orders: views.liveOrders(account),
      deals: connected ? this.takeDeals() : [],
      symbols: this.takeSymbols(connected ? covered : []),
    });
  }

  private takeDeals() {
    const { deals, faults, lag } = this.session.account;
    const repeated = faults.repeatDeals ? deals.all.slice(-DEALS_REPEATED) : [];
    const due = [...new Set([...this.deals, ...repeated])].filter((deal) => !lag.deals.has(deal));
    for (const deal of due) this.deals.delete(deal);
    return due.map((deal) => ({ ...deal }));
  }

  private takeSymbols(symbols: string[]) {
    const { account } = this.session;
    const told = this.toldTerms;
    this.toldTerms = new Map();
    return [...new Set(symbols)].flatMap((symbol) => {
      const instrument = account.instrument(symbol);
      const { quote, priced } = instrument;
      const worth = [true, false].map((gain) => priced && account.money.worth(instrument, quote.bid, gain));
      const terms = String([...worth, views.tradeModeOf(account, instrument)]);
      this.toldTerms.set(symbol, terms);
      if (told.get(symbol) === terms) return [];
      return [{ info: views.symbolInfo(account, instrument), worth: views.worthOf(account, instrument) }];
    });
  }
}
