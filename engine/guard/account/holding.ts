import { dec, ZERO, type Decimal } from '../../../domain/decimal';
import type { Side } from '../../../domain/market';
import type { BrokerPosition, BrokerSymbol, SymbolWorth, Tick } from '../../broker';
import type { PositionNotes } from '../memory';

/** A netting reversal keeps the identifier but is another trade, so the side is part of a position's key. */
export const positionKey = (positionId: string, side: Side): string => `${positionId}:${side}`;

/** A snapshot's price can be older or newer than the ticks around it. It counts only when none comes for this long. */
const TICKS_OVERDUE_MS = 1_500;

const STATED = ['volume', 'openPrice', 'profit', 'swap'] as const;

/** The feed hands an unchanged number on as the same object, which spares most comparisons. */
export const isSame = (a: Decimal, b: Decimal): boolean => a === b || a.eq(b);

/** What is known of one symbol. */
export interface Market {
  spec: BrokerSymbol | null;
  worth: SymbolWorth | null;
  /** The market of `worth.conversion`, which may be this one. */
  convertedBy: Market | null;
  /** The last usable quote since the feed came up. */
  quote: Tick | null;
  /** The time of the last quote, if it was zero or crossed. The broker values positions at such a quote too. */
  brokenAt: number | null;
  held: Holding[];
  /** Positions in other symbols whose profit this one converts. */
  converted: Holding[];
}

/** An open position, valued on every tick. */
export class Holding {
  readonly key: string;
  volume: Decimal;
  /** The price at which it would close now. */
  price: Decimal;
  /** Profit and swap, in the account's currency. */
  pnl = ZERO;
  /** As the last snapshot gave it, unless that was at a broken quote. */
  statedPnl = ZERO;
  /** The P&L one tick earlier, against which a spike can be told from a move. */
  earlierPnl = ZERO;
  /** Since when the broker has had this exposure. Earlier ticks close nothing. */
  heldSince = 0;
  /** When the snapshots' price takes over, unless a tick comes first. */
  ticksOverdueAt = Infinity;
  /** Until then, ticks older than `price` may still come, and would look like a fall back from it. */
  priceSettlesAt = 0;

  private perPrice: { gain: Decimal; loss: Decimal } | null = null;
  /** Swap, and whatever the broker's own figure differs from our arithmetic. */
  private offset = ZERO;
  /** The broker's own figure and its price. Null until our arithmetic has been squared with them. */
  private stated: Decimal | null = null;
  private statedPrice = 0;
  private priceAsQuoted = 0;

  constructor(
    public position: BrokerPosition,
    readonly market: Market,
    readonly notes: PositionNotes,
    private readonly currencyDigits: number,
  ) {
    this.key = positionKey(position.id, position.side);
    this.volume = position.volume;
    this.price = position.openPrice;
    this.takeWorth();
  }

  get side(): Side {
    return this.position.side;
  }

  /** The last usable quote since the broker has had this exposure. */
  get quote(): Tick | null {
    const { quote } = this.market;
    return quote && quote.time >= this.heldSince ? quote : null;
  }

  /** How events name it. */
  get named(): { positionId: string; symbol: string; side: Side } {
    return { positionId: this.position.id, symbol: this.position.symbol, side: this.side };
  }

  /** Roughly what an adverse move of 1.0 costs now; 0 until the broker has said. */
  get lossPerPrice(): number {
    return this.perPrice ? this.perPrice.loss.toNumber() * this.conversionDrift(this.price) : 0;
  }

  /** Takes the broker's latest word. `volume` is less than the position's while its deals run ahead of it. */
  reconcile(position: BrokerPosition, volume: Decimal, wasWatched: boolean, now: number): void {
    const before = this.position;
    const isResized = !isSame(volume, this.volume);
    const isRepriced = !isSame(position.currentPrice, before.currentPrice);
    const isRestated =
      isResized || isRepriced || !STATED.every((field) => isSame(position[field], before[field]));
    this.position = position;
    this.volume = volume;
    if (isResized) this.takeWorth();
    const isStale = isRestated || !this.stated;
    if (isStale) this.squareWithBroker();

    const [{ price }, isPriced] = [this, this.statedPrice > 0];
    // Before its first tick, a position that we have watched stands at the price that it had.
    const isAsWatched = wasWatched && !isResized && isSame(position.openPrice, before.openPrice);
    const standing = (isAsWatched && this.priceAsQuoted) || null;
    const quoted = this.quote ? this.closingPriceOf(this.quote) : standing;
    this.choosePrice(quoted, isPriced ? this.statedPrice : null, isRepriced, now);
    if (isStale || this.price !== price) this.revalue();
    this.statedPnl = (isPriced && !this.isQuoteBroken && this.stated) || this.pnl;
    if (isResized) this.earlierPnl = ZERO;
  }

  takeWorth(): void {
    const { worth } = this.market;
    this.stated = null;
    // Until now the broker's whole figure stood in for our arithmetic.
    if (worth && !this.perPrice) this.offset = this.position.swap;
    this.perPrice = worth && { gain: worth.gain.times(this.volume), loss: worth.loss.times(this.volume) };
  }

  onTick(tick: Tick): void {
    if (tick.time < this.heldSince) {
      // The price in hand then stood when the position changed, so no older one can still count.
      if (this.closingPriceOf(tick) === this.priceAsQuoted) this.priceSettlesAt = 0;
      return;
    }
    this.moveTo(this.closingPriceOf(tick));
    this.ticksOverdueAt = Infinity;
    this.priceSettlesAt = 0;
    this.earlierPnl = this.pnl;
    this.revalue();
  }

  revalue(): void {
    const profit = this.profitAt(this.price);
    this.pnl = this.offset.isZero() ? profit : profit.plus(this.offset);
  }

  /** One from before the position opened has been mended, though we may not have been watching. */
  private get isQuoteBroken(): boolean {
    return (this.market.brokenAt ?? -Infinity) >= this.position.openTime;
  }

  private squareWithBroker(): void {
    const { position, volume } = this;
    const whole = position.profit.plus(position.swap);
    this.stated = isSame(volume, position.volume)
      ? whole
      : this.rounded(whole.times(volume).div(position.volume));
    this.statedPrice = position.currentPrice.toNumber();
    const isPriced = this.statedPrice > 0;
    const gap = this.stated
      .minus(position.swap)
      .minus(isPriced ? this.profitAt(position.currentPrice) : ZERO);
    // One unit in the last place is the broker's rounding, which does not carry over to other prices.
    const agrees = this.perPrice && (!isPriced || gap.abs().lte(10 ** -this.currencyDigits));
    this.offset = agrees ? position.swap : position.swap.plus(gap);
  }

  private choosePrice(quoted: number | null, stated: number | null, isRepriced: boolean, now: number): void {
    if (quoted === null || stated === null || stated === quoted) this.ticksOverdueAt = Infinity;
    else if (isRepriced) this.ticksOverdueAt = Math.min(this.ticksOverdueAt, now + TICKS_OVERDUE_MS);
    const price = this.isQuoteBroken || (quoted !== null && now < this.ticksOverdueAt) ? quoted : stated;
    if (price !== null) this.moveTo(price);
  }

  private closingPriceOf(quote: Tick): number {
    return this.side === 'buy' ? quote.bid : quote.ask;
  }

  private moveTo(price: number): void {
    if (price === this.priceAsQuoted) return;
    this.priceAsQuoted = price;
    this.price = dec(price);
    if (price > this.notes.highest) this.notes.highest = price;
    if (price < this.notes.lowest) this.notes.lowest = price;
  }

  private profitAt(price: Decimal): Decimal {
    if (!this.perPrice) return ZERO;
    const { openPrice } = this.position;
    const move = this.side === 'buy' ? price.minus(openPrice) : openPrice.minus(price);
    const profit = move.times(move.isNegative() ? this.perPrice.loss : this.perPrice.gain);
    const drift = this.conversionDrift(price);
    return this.rounded(drift === 1 ? profit : profit.times(drift));
  }

  /** How far the exchange rate has moved since the worth was measured. A ratio, so a float is exact enough. */
  private conversionDrift(price: Decimal): number {
    const conversion = this.market.worth?.conversion;
    if (!conversion) return 1;
    const quote = this.market.convertedBy?.quote;
    const rate =
      this.market.convertedBy === this.market ? price.toNumber() : quote && (quote.bid + quote.ask) / 2;
    if (!rate) return 1;
    return conversion.inverse ? conversion.rate / rate : rate / conversion.rate;
  }

  private rounded(amount: Decimal): Decimal {
    return amount.decimalPlaces(this.currencyDigits);
  }
}
