import type { GuardReason } from '../../../domain/closeReason';
import { directionOf, type Position } from '../../broker/core/records';
import type { AttachedPlan } from './plans';

/** A position from open to flat or reversed, with all that the referee holds for or against closing it. */
export class Trade {
  readonly direction: number;
  /** The closing prices that it has had, and its average entries and volumes. */
  readonly prices: number[] = [];
  readonly entryPrices = new Set<number>();
  readonly volumes = new Set<number>();
  readonly entries: { order: string; volume: number }[] = [];
  net = 0;
  isOpen = true;
  /** The trade that was reversed into this one. */
  reversedFrom: Trade | null = null;

  /** Reasons for which all of it may close. */
  readonly causes = new Set<GuardReason>();
  /** Set once all of it must close, whatever the price does next. */
  doom: { isStored: boolean } | null = null;
  /** Opened by one of our own closes, which met a position that had just shrunk. */
  isOvershoot = false;
  plan: AttachedPlan | null = null;

  /** What may stay under the present pause, and what has been added under any. */
  keptVolume = 0;
  forbiddenVolume = 0;
  closedByPauses = 0;
  closedByLevels = 0;

  /** More than one only while the guard cannot know which is the trader's latest. */
  tradersStops: number[];
  /** The closes that the guard has sent, and whether it could then know the volume. */
  readonly closes: { at: number; volume: number; wasVolumeShown: boolean }[] = [];
  reducedByOthersAt = 0;

  constructor(
    /** A copy, as of the last moment. */
    public position: Position,
    readonly openedAt: number,
  ) {
    this.direction = directionOf(position.type);
    this.tradersStops = [position.sl];
  }

  toString(): string {
    return `${this.position.symbol} position ${this.position.identifier}`;
  }
}
