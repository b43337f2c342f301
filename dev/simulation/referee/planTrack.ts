import type { LevelDraft, PlanDraft } from '../../../domain/plans/schema';
import { total } from './books';

export const PIPS: Record<string, number> = { EURUSD: 0.0001, USDJPY: 0.01, XAUUSD: 0.1, GER40: 1 };

/** Far below a point, and above the noise of binary arithmetic. */
const NOISE_PIPS = 1e-7;

/** What a plan calls for after a run of prices. All distances are pips in the trade's favour. */
export class PlanTrack {
  reached: LevelDraft[] = [];
  trailAt = -Infinity;
  isTrailHit = false;
  isBreakEvenHit = false;

  constructor(
    private readonly draft: PlanDraft,
    private readonly entry: number,
  ) {}

  /** The share of the volume that is due, in per cent; Infinity for all that is left. */
  get duePct(): number {
    const pct = total(this.reached, ({ closePct }) => Number(closePct));
    return pct >= 100 || this.isTrailHit || this.isBreakEvenHit ? Infinity : pct;
  }

  copy(): PlanTrack {
    return Object.assign(new PlanTrack(this.draft, this.entry), this);
  }

  isLooserThanTrail(stop: string | null): boolean {
    return (stop === null ? -Infinity : this.pipsAt(Number(stop))) < this.trailAt - NOISE_PIPS;
  }

  see(price: number): void {
    const { levels, trailDistancePips, trailActivationPips } = this.draft;
    const pips = this.pipsAt(price);
    const isAbove = (level: number) => pips >= level - NOISE_PIPS;
    const isBelow = (level: number) => pips <= level + NOISE_PIPS;

    this.reached = levels.filter((level) => {
      const trigger = Number(level.trigger);
      const distance = level.triggerUnit === 'pips' ? trigger : Math.abs(this.pipsAt(trigger));
      return this.reached.includes(level) || (level.kind === 'tp' ? isAbove(distance) : isBelow(-distance));
    });
    const isTrailing = this.trailAt > -Infinity || isAbove(Number(trailActivationPips ?? -Infinity));
    if (trailDistancePips && isTrailing)
      this.trailAt = Math.max(this.trailAt, pips - Number(trailDistancePips));
    this.isTrailHit ||= isBelow(this.trailAt);
    this.isBreakEvenHit ||= isBelow(0) && this.reached.some(({ breakEven }) => breakEven);
  }

  private pipsAt(price: number): number {
    return ((price - this.entry) * (this.draft.side === 'buy' ? 1 : -1)) / PIPS[this.draft.symbol]!;
  }
}
