import { isUsableQuote, type Deal, type FeedEvent, type HeldSymbol, type Tick } from '../broker';
import type { BrokerClock } from './clock';
import { HeldSymbols } from './heldSymbols';
import { isOurAccount } from './login';
import type { BrokerLogin, WireTick } from './protocol';
import { parseTicksPush, snapshotPush, type SnapshotPush, type SymbolRecord } from './records';
import { denoised, toDeal, toSnapshot, tradeBlockOf, type AccountState } from './translate';
import { bestPairFor, isNamedAfter } from './worth';

/** Watched until the broker's clock is known, as a flat account has no ticks. Bitcoin ticks at weekends too. */
const CLOCK_PAIRS = ['EURUSD', 'BTCUSD'];

const MAX_ADVANCE_MS = 60_000;

interface LastTick {
  brokerTime: number;
  readAt: number;
  mid: number;
}

/** After a longer gap on either clock, the newer quote may itself have been frozen for a while. */
const hasJustAdvanced = (last: LastTick | undefined, brokerTime: number, now: number) =>
  last !== undefined &&
  brokerTime > last.brokerTime &&
  Math.max(brokerTime - last.brokerTime, now - last.readAt) <= MAX_ADVANCE_MS;

/** What outlives one watcher process. */
export interface FeedContext {
  login: BrokerLogin;
  clock: BrokerClock;
  extraSymbols: string[];
  passwordCouldTrade: boolean;
  now(): number;
  emit(event: Exclude<FeedEvent, { type: 'lost' }>): void;
  onClockCorrected(): void;
}

/** The process that the feed comes from. */
interface FeedSource {
  findPairs(pairs: string[]): Promise<SymbolRecord[]>;
  watch(symbols: string[]): void;
  onReadable(): void;
  onUnreadable(reason: string): void;
}

/** Turns one watcher's pushes into the guard's events, synchronously. */
export class Feed {
  private readonly context: FeedContext;
  private readonly source: FeedSource;
  private readonly held: HeldSymbols;
  private readonly lastTicks = new Map<string, LastTick>();
  /** Null while the account's state is unknown. */
  private state: AccountState | null = null;
  private readableSince = 0;
  private clockSymbols: string[] = [];
  private watched: string | null = null;

  constructor(context: FeedContext, source: FeedSource) {
    this.context = context;
    this.source = source;
    this.held = new HeldSymbols({
      findPairs: (pairs) => source.findPairs(pairs),
      midOf: (symbol) => this.lastTicks.get(symbol)?.mid,
      onConversionFound: (symbol) => {
        if (this.lastTicks.has(symbol)) this.emitSymbols(this.held.convertedBy(symbol));
        this.updateWatchList();
      },
    });
  }

  async start(): Promise<void> {
    if (this.context.clock.isProvisional(this.context.now())) {
      const found = await this.source.findPairs(CLOCK_PAIRS);
      const namedAfter = (pair: string) => found.filter(({ name }) => isNamedAfter(name, pair));
      this.clockSymbols = CLOCK_PAIRS.flatMap((pair) => bestPairFor(pair, namedAfter(pair)) ?? []);
    }
    this.updateWatchList();
  }

  receive(method: string, params: unknown, receivedAt: number): void {
    if (method === 'ticks') this.onTicks(parseTicksPush(params), receivedAt);
    else if (method === 'snapshot') this.onSnapshot(snapshotPush.parse(params), receivedAt);
    else if (method === 'unreadable') this.onUnreadable(`A read failed: ${JSON.stringify(params)}`);
  }

  /** Feeds the last state again under the clock as it now stands, with deals whose times have changed. */
  restate(deals: Deal[], receivedAt = performance.now()): void {
    const { state, context } = this;
    if (!state) return;
    const snapshot = toSnapshot(state, deals, tradeBlockOf(state, context.passwordCouldTrade), context.clock);
    context.emit({ type: 'snapshot', snapshot, receivedAt });
  }

  updateWatchList(): void {
    const conversions =
      this.state?.positions.flatMap(({ symbol }) => this.held.conversionOf(symbol) ?? []) ?? [];
    const symbols = [...new Set([...this.context.extraSymbols, ...this.clockSymbols, ...conversions])].sort();
    const watched = JSON.stringify(symbols);
    if (watched === this.watched) return;
    this.watched = watched;
    this.source.watch(symbols);
  }

  forgetState(): void {
    this.state = null;
    this.lastTicks.clear();
  }

  private onUnreadable(reason: string): void {
    this.forgetState();
    this.source.onUnreadable(reason);
  }

  private onSnapshot(push: SnapshotPush, receivedAt: number): void {
    const { symbols, deals, ...state } = push;
    const { clock, login } = this.context;
    if (!isOurAccount(state.account, login)) return this.onUnreadable('The terminal shows another account');
    // Symbols are sent once, so they count even when the rest is an offline terminal's cache.
    this.emitSymbols(this.held.update(push));
    if (!state.terminal.connected) return this.onUnreadable('The terminal is offline');

    if (!this.state) this.readableSince = this.context.now();
    this.state = state;
    this.context.passwordCouldTrade ||= state.account.trade_allowed;
    this.restate(
      deals.map((deal) => toDeal(deal, clock)),
      receivedAt,
    );
    this.source.onReadable();
    this.updateWatchList();
  }

  private onTicks(wire: WireTick[], receivedAt: number): void {
    const newest = wire.at(-1);
    if (!this.state || !newest) return;
    const { clock } = this.context;
    const now = this.context.now();
    if (hasJustAdvanced(this.lastTicks.get(newest[0]), newest[1], now)) this.readClock(newest[1], now);

    // Allowing for how far the feed's clock is behind ours keeps a live tick from passing for backlog.
    const backlogBefore = this.readableSince - Math.max(0, now - clock.liveToUtc(newest[1], now));
    const ticks: Tick[] = [];
    for (const [symbol, brokerTime, bid, ask] of wire) {
      const tick = { symbol, time: clock.liveToUtc(brokerTime, now), bid: denoised(bid), ask: denoised(ask) };
      if (!isUsableQuote(tick)) {
        ticks.push(tick);
        continue;
      }
      const isFirst = !this.lastTicks.has(symbol);
      this.lastTicks.set(symbol, { brokerTime, readAt: now, mid: (bid + ask) / 2 });
      if (isFirst) this.emitSymbols(this.held.convertedBy(symbol));
      if (tick.time >= (isFirst ? this.readableSince : backlogBefore)) ticks.push(tick);
    }
    if (ticks.length > 0) this.context.emit({ type: 'ticks', ticks, receivedAt });
  }

  private readClock(brokerTime: number, now: number): void {
    const { clock } = this.context;
    if (clock.learn(brokerTime, now)) {
      this.restate([]);
      this.context.onClockCorrected();
    }
    if (this.clockSymbols.length > 0 && !clock.isProvisional(now)) {
      this.clockSymbols = [];
      this.updateWatchList();
    }
  }

  private emitSymbols(symbols: HeldSymbol[]): void {
    if (symbols.length > 0) this.context.emit({ type: 'symbols', symbols });
  }
}
