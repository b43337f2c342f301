import type { GuardEffects, GuardInput } from '../../../engine/guard/contract';
import { DealType, Entry, Reason, type Deal } from '../../broker/core/records';
import type { World } from '../world';
import { total, type Moment } from './books';
import type { Trade } from './trade';

/** A tick in the poll that brings the feed back counts as backlog, so its price may take this long to count. */
const BACKLOG = { pollMs: 10, countsAfterMs: 1_500 };

interface News {
  deal: Deal;
  bookedAt: number;
  /** What the volume that it closed was worth when the guard last saw it. */
  lastSeenPnl: number;
}

/** What the guard has been told. It must act on what it can see, and is excused only what it cannot. */
export class Sight {
  /** Infinity while the feed or the engine is down. */
  feedUpAt = Infinity;
  private hasHistory = false;
  private figuresAwaited = 0;
  private readonly untold = new Map<string, News>();
  private unstored: News[] = [];
  private readonly seenPnlPerLot = new Map<Trade, number>();

  constructor(private readonly world: World) {}

  get isFeedUp(): boolean {
    return this.feedUpAt !== Infinity;
  }

  /** The guard has been shown the positions as they are. */
  get seesPositions(): boolean {
    return this.isFeedUp && !this.world.account.lag.positions;
  }

  /** It has been shown every deal too. */
  get isClear(): boolean {
    const knowsDay = this.hasHistory && this.untold.size === 0 && this.figuresAwaited === 0;
    return this.seesPositions && knowsDay && this.hasPrices;
  }

  /** False while a position has had only broken quotes, or its last one has just been dropped as backlog. */
  private get hasPrices(): boolean {
    const { account, now } = this.world;
    const sinceFeedUp = now - this.feedUpAt;
    for (const { symbol, time_update_msc: changedAt } of account.positions.values()) {
      const { quote, latest } = account.instrument(symbol);
      const beforeFeedUp = account.time - quote.time - sinceFeedUp;
      if (quote !== latest && (quote.time < changedAt || beforeFeedUp > 0)) return false;
      if (beforeFeedUp > 0 && beforeFeedUp <= BACKLOG.pollMs && sinceFeedUp <= BACKLOG.countsAfterMs)
        return false;
    }
    return true;
  }

  untoldDealsOf({ position }: Trade): Deal[] {
    return [...this.untold.values()].flatMap(({ deal }) =>
      deal.position_id === position.identifier ? deal : [],
    );
  }

  onDeal(deal: Deal, reduced: Trade | null): void {
    const closed = reduced ? Math.min(deal.volume, reduced.position.volume) : 0;
    const lastSeenPnl = closed * ((reduced && this.seenPnlPerLot.get(reduced)) ?? 0);
    this.untold.set(deal.ticket, { deal, bookedAt: this.world.now, lastSeenPnl });
  }

  onPolled({ holdings }: Moment): void {
    if (!this.isFeedUp) return;
    for (const { trade, pnl } of holdings) this.seenPnlPerLot.set(trade, pnl / trade.position.volume);
  }

  onStep(input: GuardInput, { reads }: GuardEffects): void {
    this.figuresAwaited += reads.filter(({ type }) => type !== 'history').length;
    if (input.type === 'prices' || input.type === 'summary') this.figuresAwaited -= 1;
    if (input.type === 'lost') this.loseFeed();
    if (input.type === 'snapshot') {
      this.feedUpAt = Math.min(this.feedUpAt, this.world.now);
      this.tell(input.snapshot.deals);
    }
    if (input.type === 'history' && this.isFeedUp) {
      this.hasHistory = true;
      this.tell(input.deals);
    }
  }

  onStored(): void {
    this.unstored = [];
  }

  onCrash(): void {
    for (const news of this.unstored.splice(0)) this.untold.set(news.deal.ticket, news);
    this.figuresAwaited = 0;
    this.loseFeed();
  }

  /** The money in what the terminal hides, or shows in a way that no reader could make sense of. */
  hiddenMoney(moment: Moment): number {
    const untold = [...this.untold.values()];
    const { lag } = this.world.account;
    const isOnlyLag = untold.every(({ deal, bookedAt }) => lag.deals.has(deal) && bookedAt > this.feedUpAt);
    const inDeals = total(untold, ({ deal, lastSeenPnl }) => {
      if (deal.type === DealType.Balance) return Math.abs(deal.profit);
      if (!lag.deals.has(deal)) return 0;
      const pnl = deal.profit + deal.swap;
      const wasSeenToGo = isOnlyLag && deal.reason !== Reason.Rollover && deal.entry !== Entry.In;
      const unseen = wasSeenToGo ? Math.abs(pnl - lastSeenPnl) : Math.abs(pnl) + Math.abs(lastSeenPnl);
      return unseen - deal.commission;
    });
    return inDeals + this.hiddenInPositions(moment);
  }

  /** An exit that the list hides is no excuse, since its deal shows it. */
  private hiddenInPositions({ holdings }: Moment): number {
    const { account } = this.world;
    const shown = account.lag.positions;
    if (!shown) return 0;
    const untoldIds = [...this.untold.values()].map(({ deal }) => deal.position_id);
    const size = (position: (typeof shown)[number]) =>
      Math.abs(account.profitOf(position)) + Math.abs(position.swap);
    const inUntold = total(shown, (old) => (untoldIds.includes(old.identifier) ? size(old) : 0));
    const inOpen = total([...account.positions.values()], (position) => {
      const old = shown.find(({ identifier }) => identifier === position.identifier);
      if (!old || old.type !== position.type) return size(position);
      const hasOnlyShrunk = old.price_open === position.price_open && old.volume >= position.volume;
      return hasOnlyShrunk ? Math.abs(old.swap) + Math.abs(position.swap) : size(old) + size(position);
    });
    // A stop can take a position that was never listed, on the very tick that is being judged.
    const inStopped = total(holdings, ({ trade, pnl }) =>
      trade.isOpen || shown.some(({ identifier }) => identifier === trade.position.identifier)
        ? 0
        : Math.abs(pnl),
    );
    return inUntold + inOpen + inStopped;
  }

  private tell(deals: { ticket: string }[]): void {
    for (const { ticket } of deals) {
      const news = this.untold.get(ticket);
      if (news) this.unstored.push(news);
      this.untold.delete(ticket);
    }
  }

  private loseFeed(): void {
    this.feedUpAt = Infinity;
    this.hasHistory = false;
  }
}
