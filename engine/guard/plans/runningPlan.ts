import { dec, larger, sumOf, ZERO, type Decimal } from '../../../domain/decimal';
import { inFiringOrder, isBetter, isReached, volumeOwed } from '../../../domain/plans/levels';
import { LEVEL_KINDS, type ExitLevel, type ExitPlan, type LevelKind } from '../../../domain/plans/schema';
import {
  movedStopOf,
  trailOf,
  trailStopAfter,
  type MovedStop,
  type Trail,
} from '../../../domain/plans/trail';
import type { Deal } from '../../broker';
import { isEntry, isExit } from '../../ledger/deals';
import { markOfDeal, type CloseMark } from '../../ledger/magic';
import type { Holding } from '../account/holding';
import { hasAllDeals, mayHideOwnDeals } from '../account/lateNews';
import type { Closer } from '../closing/closer';
import { dropIntent, isWhole, leadingIntent } from '../closing/intents';
import type { PlanProgress } from '../memory';
import type { GuardState } from '../state';

const TRAIL_SAVE_MS = 250;
const MOVED_STOP_MARKS: Record<MovedStop['kind'], CloseMark> = {
  break_even: { reason: 'sl_level', detail: 0 },
  trailing: { reason: 'trailing', detail: 0 },
};

interface Trigger {
  kind: LevelKind;
  at: Decimal;
  level: ExitLevel;
  mark: CloseMark;
}

export const recordPlan = (state: GuardState, plan: ExitPlan): void => {
  const records = state.out.record();
  records.plans = [
    ...records.plans.filter((other) => other.id !== plan.id),
    { ...plan, levels: plan.levels.map((level) => ({ ...level })) },
  ];
};

const isLevelDeal = (deal: Deal) => markOfDeal(deal)?.reason.endsWith('_level') ?? false;
export const isPlanDeal = (deal: Deal): boolean =>
  isLevelDeal(deal) || markOfDeal(deal)?.reason === 'trailing';

/** A plan at work on its position. */
export class RunningPlan {
  private readonly entry: Decimal;
  /** Take-profits, then stops, each nearest the entry first. */
  private readonly triggers: Trigger[];
  private readonly trail: Trail | null;
  private trailStop: Decimal | null;
  private judgedPrice: Decimal | null = null;

  constructor(
    private readonly state: GuardState,
    private readonly closer: Closer,
    readonly plan: ExitPlan,
    readonly progress: PlanProgress,
  ) {
    const priced = plan.levels.map((level) => ({ kind: level.kind, at: dec(level.price ?? ZERO), level }));
    this.entry = dec(plan.entryPrice ?? ZERO);
    this.triggers = LEVEL_KINDS.flatMap((kind) =>
      inFiringOrder(priced, kind, plan.side).map((trigger, index) => ({
        ...trigger,
        mark: { reason: `${kind}_level` as const, detail: index + 1 },
      })),
    );
    this.trail = trailOf(plan, this.entry);
    this.trailStop = progress.trailStop === null ? null : dec(progress.trailStop);
  }

  /** The tightest stop that closes everything: the trail, break-even, or the level that completes the tally. */
  fullStop(): { at: Decimal; mark: CloseMark } | null {
    const { side } = this.plan;
    let tightest = this.movedStop();
    let pct = this.reachedPct();
    for (const trigger of this.triggers) {
      if (trigger.kind !== 'sl' || this.hasReached(trigger)) continue;
      pct = pct.plus(trigger.level.closePct);
      if (pct.gte(100) && (!tightest || isBetter(side, trigger.at, tightest.at))) tightest = trigger;
    }
    return tightest;
  }

  judge(holding: Holding): void {
    const { price, side } = holding;
    if (price === this.judgedPrice || this.isOver(holding)) return;
    this.judgedPrice = price;
    this.followWithTrail(price);

    const stop = this.movedStop();
    const isStopped = stop !== null && isReached('sl', side, stop.at, price);
    // A gap past the stop ends the trade there, before any level that lies beyond it.
    const reach = isStopped ? stop.at : price;
    const fired = this.triggers.filter(
      (trigger) =>
        isReached(trigger.kind, side, trigger.at, trigger.kind === 'sl' ? reach : price) &&
        !this.hasReached(trigger),
    );
    if (fired.length === 0 && !isStopped) return;
    this.reach(fired);
    if (isStopped && !(fired.length > 0 && this.reachedPct().gte(100)))
      this.progress.owing = { ...stop.mark, everything: true };
    this.closeWhatIsOwed(holding);
  }

  /** Counts what has happened to the position, so that levels close their own share and no more. */
  reconcile(holding: Holding): void {
    const { progress } = this;
    const { volume, position } = holding;
    const deals = this.state.deals
      .of(position.id)
      .filter((deal) => deal.time > progress.dealsFrom && !progress.earlierDeals.includes(deal.ticket));
    if (deals.length > 0 || !volume.eq(progress.lastVolume)) {
      const total = (of: Deal[]) => sumOf(of, (deal) => deal.volume);
      const exits = deals.filter(isExit);
      const addedSeen = larger(volume.minus(progress.lastVolume), ZERO).plus(progress.addedSeen);
      // Deals and positions can each be late, and each only understates, so the largest count is the best.
      const implied = volume.plus(total(exits)).minus(this.plan.volume ?? ZERO);
      const shownEntries = deals.filter((deal) => isEntry(deal) && deal.time <= position.updateTime);
      const added = [addedSeen, total(shownEntries), implied, dec(progress.added)].reduce(larger);
      const closedByOthers = larger(
        total(exits.filter((deal) => !isLevelDeal(deal))),
        dec(progress.closedByOthers),
      );
      progress.lastVolume = volume.toString();
      progress.addedSeen = addedSeen.toString();
      progress.added = added.toString();
      progress.closedByOthers = closedByOthers.toString();
    }
    this.closeWhatIsOwed(holding);
  }

  /** `wasRecorded` is false when a crash lost our own note that the level fired. */
  onOwnDeal(deal: Deal, { reason, detail }: CloseMark, wasRecorded: boolean): void {
    if (!isPlanDeal(deal)) return;
    if (!wasRecorded && deal.time >= this.progress.changedAt) {
      const passed = this.triggers.filter(({ mark }) => mark.reason === reason && mark.detail <= detail);
      this.reach(passed.filter((trigger) => !this.hasReached(trigger)));
      if (detail === 0) this.progress.owing = { reason, detail, everything: true };
    }
    if (!this.state.book.holdingWithId(deal.positionId)) this.markFilled();
  }

  /** A share can be all that is left of a netting position, which may yet grow again. */
  private isOver(holding: Holding): boolean {
    const intent = leadingIntent(this.state, holding);
    if (!intent || !isWhole(intent)) return false;
    return intent.source !== 'plan' || this.progress.owing?.everything || this.reachedPct().gte(100);
  }

  private followWithTrail(price: Decimal): void {
    const { trail, trailStop, state } = this;
    const stop = trail && trailStopAfter(trail, trailStop, price);
    if (!stop || stop === trailStop) return;
    this.trailStop = stop;
    this.progress.trailStop = stop.toString();
    state.saveEvery(trailStop ? TRAIL_SAVE_MS : 0);
  }

  private movedStop(): { at: Decimal; mark: CloseMark } | null {
    const { trailStop, entry, plan } = this;
    const stop = movedStopOf(plan.side, trailStop, plan.breakEvenActive ? entry : null);
    return stop && { at: stop.at, mark: MOVED_STOP_MARKS[stop.kind] };
  }

  private reach(triggers: Trigger[]): void {
    const { plan, progress } = this;
    for (const { level, mark } of triggers) {
      progress.reachedLevels.push(level.id);
      if (!progress.owing?.everything) progress.owing = { ...mark, everything: false };
      if (!level.breakEven || plan.breakEvenActive) continue;
      plan.breakEvenActive = true;
      const { id: planId, positionId, symbol, side } = plan;
      const params = { planId, positionId: positionId ?? '', symbol, side, price: this.entry.toString() };
      this.state.emit({ code: 'break_even_set', params });
    }
    if (triggers.length > 0) recordPlan(this.state, plan);
  }

  private closeWhatIsOwed(holding: Holding): void {
    const { state, progress } = this;
    const { volume: held, market } = holding;
    if (!progress.owing || !market.spec) return;
    const { everything, ...mark } = progress.owing;
    const base = dec(this.plan.volume ?? ZERO);
    const closedByPlan = base.plus(progress.added).minus(progress.closedByOthers).minus(held);
    const owed = everything
      ? held
      : volumeOwed({ base, reachedPct: this.reachedPct(), closedByPlan, held }, market.spec);
    // Volume that was added unseen can hide a share that the last engine has already closed.
    const isNettedShare = state.book.snapshot?.netting && !everything && this.reachedPct().lt(100);
    const mayBeClosed = isNettedShare && mayHideOwnDeals(state, holding);
    if (owed.gt(0) && !mayBeClosed) return this.closer.close(holding, 'plan', mark, held.minus(owed));

    dropIntent(state, holding.notes, 'plan');
    // Until its deal comes, missing volume could be the trader's own close rather than ours.
    if (state.book.awaited.has(holding.key) || !hasAllDeals(state, holding)) return;
    progress.owing = null;
    this.markFilled();
  }

  private markFilled(): void {
    for (const trigger of this.triggers) trigger.level.filled = this.hasReached(trigger);
    recordPlan(this.state, this.plan);
  }

  private hasReached({ level }: Trigger): boolean {
    return this.progress.reachedLevels.includes(level.id);
  }

  private reachedPct(): Decimal {
    return sumOf(this.triggers, (trigger) => (this.hasReached(trigger) ? trigger.level.closePct : ZERO));
  }
}
