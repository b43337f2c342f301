import { sumOf, ZERO } from '../../../domain/decimal';
import { isBetter } from '../../../domain/plans/levels';
import {
  isUsableQuote,
  type BrokerPosition,
  type BrokerSnapshot,
  type Deal,
  type HeldSymbol,
  type SymbolWorth,
  type Tick,
} from '../../broker';
import type { PositionNotes } from '../memory';
import type { DealWindow } from './dealWindow';
import { Holding, isSame, positionKey, type Market } from './holding';
import { areAllDealsOf, AwaitedDeals, volumeAfterDeals } from './lateNews';

const MAX_WATCHED_SPANS = 20;
const ORDERS_REMEMBERED = 1_000;
/** The ticks of a snapshot's own poll follow it within this time. */
const SAME_POLL_MS = 50;

/** The open positions and their value now. */
export class Book {
  snapshot: BrokerSnapshot | null = null;
  holdings: Holding[] = [];
  floating = ZERO;
  lastTickAt: number | null = null;
  readonly awaited = new AwaitedDeals();
  /** When to reconcile again if no snapshot comes, because a wait for a tick or a deal runs out. */
  reconcileAt = Infinity;

  /**
   * Set while a snapshot that shows a trade is ahead of the ticks that led up to it. Its balance with their
   * prices would make an equity that never was, so the total stays at the broker's own figure meanwhile.
   */
  ahead: { tradedAt: number | null; until: number } | null = null;

  private byKey = new Map<string, Holding>();
  private readonly markets = new Map<string, Market>();
  /** When the latest pending orders were placed, by ticket. They stay here after they fill. */
  private readonly ordersPlacedAt = new Map<string, number>();
  /** When the feed last spoke; null while it is down. */
  private heardAt: number | null = null;

  constructor(
    private readonly deals: DealWindow,
    private readonly notes: Record<string, PositionNotes>,
  ) {}

  holding(key: string): Holding | undefined {
    return this.byKey.get(key);
  }

  holdingWithId(positionId: string): Holding | undefined {
    return this.holdings.find((holding) => holding.position.id === positionId);
  }

  /** Of any symbol that has been held since the engine started. */
  worthOf(symbol: string): SymbolWorth | null {
    return this.markets.get(symbol)?.worth ?? null;
  }

  ordersPlacedBefore(time: number): string[] {
    return [...this.ordersPlacedAt].flatMap(([ticket, placedAt]) => (placedAt < time ? ticket : []));
  }

  /** Gone from the broker, with no deal of it still to come. */
  isOver(key: string): boolean {
    return !this.byKey.has(key) && !this.awaited.has(key);
  }

  learnSymbols(symbols: HeldSymbol[]): { termsChanged: boolean } {
    let termsChanged = false;
    for (const { symbol, worth } of symbols) {
      const market = this.market(symbol.name);
      termsChanged ||= market.spec?.tradeMode !== symbol.tradeMode;
      market.spec = symbol;
      market.worth = worth ?? market.worth;
      market.convertedBy = market.worth?.conversion ? this.market(market.worth.conversion.symbol) : null;
      for (const holding of market.held) holding.takeWorth();
    }
    this.indexHoldings();
    return { termsChanged };
  }

  /** Squares the book with the broker's positions and with the deals that came since the last call. */
  reconcile(snapshot: BrokerSnapshot, newDeals: Deal[], now: number): void {
    const before = this.byKey;
    const wasWatching = this.heardAt !== null;
    if (wasWatching) this.markWatched(now);
    this.snapshot = snapshot;
    this.heardAt = now;
    this.byKey = new Map();
    let hasJumped = snapshot.positions.length !== before.size || newDeals.length > 0;
    let tradedAt = newDeals.reduce((latest, deal) => Math.max(latest, deal.time), 0);

    for (const position of snapshot.positions) {
      const volume = volumeAfterDeals(position, this.deals.of(position.id), now);
      if (volume.isZero() || volume.isNegative()) continue;
      const known = before.get(positionKey(position.id, position.side));
      const holding = known ?? this.open(position, snapshot.currencyDigits);
      const isResized = known && !isSame(volume, known.volume);
      if (!known || isResized) [hasJumped, tradedAt] = [true, Math.max(tradedAt, position.updateTime)];
      if (isResized && volume.lt(known.volume)) this.awaited.noteShrunk(known, volume, now);
      if (!known || !wasWatching) {
        const { watched } = holding.notes;
        const from = wasWatching && watched.length === 0 ? Math.min(position.openTime, now) : now;
        if (watched.push([from, now]) > MAX_WATCHED_SPANS) watched.shift();
      }
      holding.heldSince = snapshot.netting ? position.updateTime : position.openTime;
      const { price } = holding;
      holding.reconcile(position, volume, wasWatching && known !== undefined, now);
      if (wasWatching && !holding.quote && holding.price !== price) {
        if (known || isBetter(holding.side, holding.price, price))
          holding.priceSettlesAt = now + SAME_POLL_MS;
      }
      this.byKey.set(holding.key, holding);
    }
    for (const [key, holding] of before)
      if (!this.byKey.has(key)) this.awaited.noteShrunk(holding, ZERO, now);
    this.awaited.settle(newDeals, now);
    // With older deals missing, one that came ahead of the list may not have been recognised.
    for (const [key, holding] of this.byKey)
      if (this.awaited.has(key) && areAllDealsOf(this.deals.of(holding.position.id), holding))
        this.awaited.forget(key);
    if (this.ordersPlacedAt.size > ORDERS_REMEMBERED) this.ordersPlacedAt.clear();
    for (const { pending, ticket, setupTime } of snapshot.orders)
      if (pending) this.ordersPlacedAt.set(ticket, setupTime);

    this.holdings = [...this.byKey.values()];
    const overdue = this.holdings.map((holding) => holding.ticksOverdueAt).filter((time) => time > now);
    const expectsTicks =
      overdue.some(Number.isFinite) || this.holdings.some((held) => held.priceSettlesAt > now);
    if (!expectsTicks) this.ahead = null;
    else if (hasJumped) {
      this.ahead = { tradedAt: tradedAt || null, until: now + SAME_POLL_MS };
    }
    const pollEndsAt = this.ahead && this.ahead.until > now ? this.ahead.until : Infinity;
    this.reconcileAt = Math.min(this.awaited.expiresAt, pollEndsAt, ...overdue);
    this.indexHoldings();
  }

  /** Returns whether any position's value may have moved; `sumFloating` then brings the total up to date. */
  onTick(tick: Tick, now: number): boolean {
    this.heardAt = this.lastTickAt = now;
    const market = this.market(tick.symbol);
    market.brokenAt = isUsableQuote(tick) ? null : tick.time;
    if (market.brokenAt !== null) return false;
    market.quote = tick;
    for (const holding of market.held) holding.onTick(tick);
    for (const holding of market.converted) holding.revalue();
    const { ahead } = this;
    if (ahead && (now >= ahead.until || this.hasCaughtUp(tick, ahead.tradedAt))) this.ahead = null;
    return ahead !== null || market.held.length + market.converted.length > 0;
  }

  sumFloating(): void {
    this.floating = sumOf(this.holdings, (holding) => (this.ahead ? holding.statedPnl : holding.pnl));
  }

  /** Brings the notes' record of when we were watching up to date. */
  markWatched(until = this.heardAt): void {
    if (until === null) return;
    for (const { notes } of this.holdings) {
      const span = notes.watched.at(-1);
      if (span) span[1] = until;
    }
  }

  onFeedLost(): void {
    this.markWatched();
    this.heardAt = null;
    for (const market of this.markets.values()) {
      market.quote = null;
      market.brokenAt = null;
    }
  }

  /** A trade whose deal is late has no time yet, so only the prices can tell. */
  private hasCaughtUp(tick: Tick, tradedAt: number | null): boolean {
    if (tradedAt !== null) return tick.time > tradedAt;
    return this.holdings.every(({ price, position }) => price.eq(position.currentPrice));
  }

  private open(position: BrokerPosition, currencyDigits: number): Holding {
    const key = positionKey(position.id, position.side);
    const price = position.openPrice.toNumber();
    const notes = (this.notes[key] ??= {
      positionId: position.id,
      side: position.side,
      heldSince: position.updateTime,
      lowest: price,
      highest: price,
      watched: [],
      intents: [],
      receipts: [],
    });
    this.awaited.forget(key);
    return new Holding(position, this.market(position.symbol), notes, currencyDigits);
  }

  private indexHoldings(): void {
    for (const market of this.markets.values()) market.held.length = market.converted.length = 0;
    for (const holding of this.holdings) {
      const { market } = holding;
      market.held.push(holding);
      if (market.convertedBy !== market) market.convertedBy?.converted.push(holding);
    }
    this.sumFloating();
  }

  private market(symbol: string): Market {
    let market = this.markets.get(symbol);
    if (!market) {
      market = {
        spec: null,
        worth: null,
        convertedBy: null,
        quote: null,
        brokenAt: null,
        held: [],
        converted: [],
      };
      this.markets.set(symbol, market);
    }
    return market;
  }
}
