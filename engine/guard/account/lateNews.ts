import { larger, smaller, sumOf, ZERO, type Decimal } from '../../../domain/decimal';
import type { Side } from '../../../domain/market';
import type { BrokerPosition, Deal } from '../../broker';
import { isExit, sideOfDeal } from '../../ledger/deals';
import { tradesOfPosition } from '../../ledger/trades';
import type { Holding } from './holding';

/**
 * A terminal can show a close in its deals before its positions, or the other way round. Counting the loss
 * twice meanwhile, or dropping a winner's profit, would each close positions for nothing.
 */

/** No terminal lags this long; past it, the list of positions is believed as it stands. */
const LONGEST_LAG_MS = 120_000;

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

/** The position's volume, less the exits that it does not show yet. */
export function volumeAfterDeals(position: BrokerPosition, deals: Deal[], now: number): Decimal {
  const from = Math.max(position.updateTime, now - LONGEST_LAG_MS);
  const recent = deals.filter((deal) => deal.time >= from && isExit(deal));
  if (recent.length === 0) return position.volume;

  const later = recent.filter((deal) => deal.time > position.updateTime);
  const byDeals = volumeByDeals(deals, position.side);
  const unshown = byDeals
    ? smaller(exitVolume(recent, position.side), larger(position.volume.minus(byDeals), ZERO))
    : exitVolume(later, position.side);
  return position.volume.minus(unshown);
}

interface Vanished {
  positionId: string;
  side: Side;
  volume: Decimal;
  pnlPerLot: Decimal;
  expiresAt: number;
}

/** Volume that has left the positions with no deal to show for it yet. It keeps its last value meanwhile. */
export class AwaitedDeals {
  private readonly vanished = new Map<string, Vanished>();

  get pnl(): Decimal {
    return sumOf(this.vanished.values(), ({ volume, pnlPerLot }) => volume.times(pnlPerLot).decimalPlaces(2));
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
      volume: volume.minus(left).plus(this.vanished.get(key)?.volume ?? ZERO),
      pnlPerLot: pnl.div(volume),
      expiresAt: now + LONGEST_LAG_MS,
    });
  }

  noteBack(key: string): void {
    this.vanished.delete(key);
  }

  settle(newDeals: Deal[], now: number): void {
    for (const [key, entry] of this.vanished) {
      const own = newDeals.filter((deal) => deal.positionId === entry.positionId);
      entry.volume = entry.volume.minus(exitVolume(own, entry.side));
      if (entry.volume.lte(0) || now >= entry.expiresAt) this.vanished.delete(key);
    }
  }
}
