import { larger, smaller, sumOf, ZERO, type Decimal } from '../../../domain/decimal';
import type { Side } from '../../../domain/market';
import type { BrokerPosition, Deal } from '../../broker';
import { isEntry, isExit, isReversal, sideOfDeal } from '../../ledger/deals';
import { tradesOfPosition } from '../../ledger/trades';
import type { GuardState } from '../state';
import type { DealWindow } from './dealWindow';
import { positionKey, type Holding } from './holding';

/**
 * A terminal can show a close in its deals before its positions, or the other way round. Counting the loss
 * twice meanwhile, or dropping a winner's profit, would each close positions for nothing.
 */

/** No terminal lags this long; past it, the list of positions is believed as it stands. */
export const LONGEST_LAG_MS = 120_000;

const exitVolume = (deals: Deal[], side: Side) =>
  sumOf(
    deals.filter((deal) => isExit(deal) && sideOfDeal(deal) !== side),
    (deal) => deal.volume,
  );

/** The volume that a position's deals leave open; null without its opening deal. */
export function volumeByDeals(deals: Deal[], side: Side): Decimal | null {
  const trade = tradesOfPosition(deals).findLast((candidate) => candidate.side === side);
  return trade && trade.entries.length > 0 ? trade.openVolume : null;
}

/** Whether the deals leave the volume that is held; undefined without the opening deal. */
export const addUpTo = (deals: Deal[], { side, volume }: Holding): boolean | undefined =>
  volumeByDeals(deals, side)?.eq(volume);

/** Whether every deal that led to the position's volume has come, as far as the broker's history goes. */
export const hasAllDeals = (state: GuardState, holding: Holding): boolean =>
  state.isHistoryCurrent && (addUpTo(state.deals.of(holding.position.id), holding) ?? true);

/** Whether the deals add up to the position's volume, the one that last changed it among them. */
export const areAllDealsOf = (deals: Deal[], holding: Holding): boolean =>
  deals.some(({ time }) => time >= holding.position.updateTime) && Boolean(addUpTo(deals, holding));

/** The position changed before this engine saw it, and the deals that say how have yet to come. */
export function mayHideOwnDeals(state: GuardState, holding: Holding): boolean {
  const { position } = holding;
  if (position.updateTime === position.openTime || position.openTime >= state.resumedAt) return false;
  return !hasAllDeals(state, holding) && !state.isDue(state.liveSince + LONGEST_LAG_MS);
}

export function isOpenByDeals(deals: DealWindow, key: string): boolean {
  const [positionId, side] = key.split(':') as [string, Side];
  return volumeByDeals(deals.of(positionId), side)?.gt(0) ?? false;
}

const latestEntries = (deals: DealWindow, now: number) =>
  deals.all().filter((deal) => deal.time >= now - LONGEST_LAG_MS && isEntry(deal));

const keyOpenedBy = (entry: Deal) => positionKey(entry.positionId, sideOfDeal(entry));

/** The keys of positions that the deals may show ahead of the list. */
export const justOpened = (deals: DealWindow, now: number): string[] =>
  latestEntries(deals, now).map(keyOpenedBy);

/** Whether the deals show open volume that the list, and so the floating P&L, still lacks. */
export const hasUnlistedEntry = ({ deals, book, now }: GuardState): boolean =>
  latestEntries(deals, now).some((entry) => {
    const key = keyOpenedBy(entry);
    const listed = book.holding(key)?.position;
    if (listed ? entry.time <= listed.updateTime : book.awaited.has(key)) return false;
    return volumeByDeals(deals.of(entry.positionId), sideOfDeal(entry))?.gt(listed?.volume ?? 0);
  });

/** Whether a position went while the feed was down, and the deal that closed it has yet to come. */
export function lacksAClose(state: GuardState): boolean {
  const { deals, book, liveSince } = state;
  const wentUnseen = (key: string) => book.isOver(key) && isOpenByDeals(deals, key);
  const isMissing = deals
    .all()
    .some((deal) => isEntry(deal) && deal.time < liveSince && wentUnseen(keyOpenedBy(deal)));
  return isMissing && !state.isDue(liveSince + LONGEST_LAG_MS);
}

/** The position's volume, less the exits that it does not show yet. */
export function volumeAfterDeals(position: BrokerPosition, deals: Deal[], now: number): Decimal {
  const from = Math.max(position.updateTime, now - LONGEST_LAG_MS);
  const recent = deals.filter((deal) => deal.time >= from && isExit(deal));
  if (recent.length === 0) return position.volume;

  const later = recent.filter((deal) => deal.time > position.updateTime);
  if (later.some(isReversal)) return ZERO;
  // Of the deals in the millisecond of the position's last change, it shows the first at least.
  const shown = deals.find((deal) => deal.time === position.updateTime);
  const doubtful = recent.filter((deal) => deal !== shown);
  const byDeals = volumeByDeals(deals, position.side);
  const unshown = byDeals
    ? smaller(exitVolume(doubtful, position.side), larger(position.volume.minus(byDeals), ZERO))
    : exitVolume(later, position.side);
  return position.volume.minus(unshown);
}

interface Vanished {
  positionId: string;
  side: Side;
  /** Oldest first, each at its value when it went. */
  parts: { volume: Decimal; pnlPerLot: Decimal; wentAt: number }[];
  expiresAt: number;
}

/** Volume that has left the positions with no deal to show for it yet. It keeps its last value meanwhile. */
export class AwaitedDeals {
  private readonly vanished = new Map<string, Vanished>();

  get pnl(): Decimal {
    return this.pnlBefore(Infinity);
  }

  pnlBefore(time: number): Decimal {
    if (this.vanished.size === 0) return ZERO;
    const parts = [...this.vanished.values()].flatMap((entry) =>
      entry.parts.filter(({ wentAt }) => wentAt < time),
    );
    return sumOf(parts, ({ volume, pnlPerLot }) => volume.times(pnlPerLot).decimalPlaces(2));
  }

  /** Infinity when no deal is awaited. */
  get expiresAt(): number {
    return Math.min(...Array.from(this.vanished.values(), (entry) => entry.expiresAt));
  }

  has(key: string): boolean {
    return this.vanished.has(key);
  }

  /** Call it before the holding takes its new volume. */
  noteShrunk({ key, position, volume, pnl }: Holding, left: Decimal, now: number): void {
    this.vanished.set(key, {
      positionId: position.id,
      side: position.side,
      parts: [
        ...(this.vanished.get(key)?.parts ?? []),
        { volume: volume.minus(left), pnlPerLot: pnl.div(volume), wentAt: now },
      ],
      expiresAt: now + LONGEST_LAG_MS,
    });
  }

  forget(key: string): void {
    this.vanished.delete(key);
  }

  settle(newDeals: Deal[], now: number): void {
    for (const [key, entry] of this.vanished) {
      const own = newDeals.filter((deal) => deal.positionId === entry.positionId);
      let shown = exitVolume(own, entry.side);
      for (const part of entry.parts) {
        const settled = smaller(shown, part.volume);
        [part.volume, shown] = [part.volume.minus(settled), shown.minus(settled)];
      }
      if (entry.parts.every(({ volume }) => volume.isZero()) || now >= entry.expiresAt)
        this.vanished.delete(key);
    }
  }
}
