import { levelPrice } from '../../../domain/plans/levels';
import { priceProblems } from '../../../domain/plans/priceProblems';
import { dec, type Decimal } from '../../../domain/decimal';
import type { Deal } from '../../broker';
import { inDealOrder } from '../../ledger/deals';
import { exposureBefore, type Exposure } from '../../ledger/exposure';
import { markOfDeal, type CloseMark } from '../../ledger/magic';
import { positionKey, type Holding } from '../account/holding';
import { isOpenByDeals, mayHideOwnDeals } from '../account/lateNews';
import type { Closer } from '../closing/closer';
import { dropIntent, isClosingWhole } from '../closing/intents';
import type { PlanMemory } from '../memory';
import type { GuardState } from '../state';
import { isPlanDeal, recordPlan, RunningPlan } from './runningPlan';

const keyOf = ({ plan }: PlanMemory) => positionKey(plan.positionId ?? '', plan.side);

const fitsEntry = ({ plan }: PlanMemory, entry: Decimal) =>
  Object.keys(priceProblems(plan, { entry, pipSize: plan.pipSize })).length === 0;

/** An account's open plans, from waiting for a position to done. */
export class Plans {
  /** By position key. */
  private readonly running = new Map<string, RunningPlan>();

  constructor(
    private readonly state: GuardState,
    private readonly closer: Closer,
  ) {
    for (const stored of state.memory.plans) this.run(stored);
  }

  on(holding: Holding): RunningPlan | undefined {
    return this.running.get(holding.key);
  }

  judge(): void {
    for (const [key, running] of this.running) {
      const holding = this.state.book.holding(key);
      if (holding && this.state.isDue(holding.priceSettlesAt)) running.judge(holding);
    }
  }

  /** Call it after the book has changed and the locks have had their say. */
  reconcile(): void {
    const { memory, book } = this.state;
    for (const stored of memory.plans) {
      const holding = book.holding(keyOf(stored));
      if (!stored.progress) this.seekPosition(stored);
      else if (holding) this.on(holding)?.reconcile(holding);
      else if (!memory.positions[keyOf(stored)]) this.finish(stored, 'done');
    }
  }

  onOwnDeal(key: string, deal: Deal, mark: CloseMark, wasRecorded: boolean): void {
    this.running.get(key)?.onOwnDeal(deal, mark, wasRecorded);
  }

  /** The position with this key is another trade since `time`. */
  onReversed(key: string, time: number): void {
    for (const stored of this.state.memory.plans) {
      if (keyOf(stored) === key && stored.progress && stored.progress.dealsFrom < time)
        this.finish(stored, 'done');
      else if (Date.parse(stored.plan.createdAt) < time)
        stored.passedOver = stored.passedOver.filter((other) => other !== key);
    }
  }

  /** Takes the position as it is now, or as it was `earlier`. */
  attach(
    stored: PlanMemory,
    { position, volume, named }: Holding,
    earlier?: Exposure & { at: number },
  ): void {
    const { state } = this;
    const { plan } = stored;
    plan.status = 'attached';
    plan.positionId = position.id;
    plan.entryPrice = (earlier ?? position).openPrice.toString();
    plan.volume = (earlier?.volume ?? volume).toString();
    stored.passedOver = [];
    stored.progress = {
      dealsFrom: earlier?.at ?? position.updateTime,
      earlierDeals: state.deals
        .of(position.id)
        .flatMap((deal) => (!earlier && deal.time > position.updateTime ? [deal.ticket] : [])),
      changedAt: earlier?.at ?? state.now,
      lastVolume: plan.volume,
      addedSeen: '0',
      added: '0',
      closedByOthers: '0',
      reachedLevels: [],
      owing: null,
      trailStop: null,
    };
    this.run(stored);
    recordPlan(state, plan);
    state.emit(
      { code: 'plan_attached', params: { ...named, planId: plan.id } },
      { key: `attached:${plan.id}` },
    );
  }

  /** Prices an attached plan's levels and sets it to work, again after each edit. */
  run(stored: PlanMemory): void {
    const { plan, progress } = stored;
    if (!progress || plan.entryPrice === null) return;
    for (const level of plan.levels) {
      level.price = levelPrice(level, plan.side, dec(plan.entryPrice), plan.pipSize).toString();
    }
    this.running.set(keyOf(stored), new RunningPlan(this.state, this.closer, plan, progress));
  }

  finish(stored: PlanMemory, status: 'done' | 'cancelled'): void {
    const { state } = this;
    const notes = state.memory.positions[keyOf(stored)];
    if (notes) dropIntent(state, notes, 'plan');
    this.running.delete(keyOf(stored));
    state.memory.plans = state.memory.plans.filter((other) => other !== stored);
    recordPlan(state, { ...stored.plan, status });
  }

  /** A crash can lose an attachment after its first level has fired. The deals show what the plan had taken. */
  private resume(stored: PlanMemory, holding: Holding): boolean {
    const { id, openTime } = holding.position;
    const deals = this.state.deals.of(id);
    const own = deals.filter((deal) => isPlanDeal(deal) && deal.time > openTime).sort(inDealOrder);
    const taken = exposureBefore(deals, openTime + 1);
    if (own.length === 0 || !taken || !fitsEntry(stored, taken.openPrice)) return false;
    this.attach(stored, holding, { ...taken, at: openTime });
    for (const deal of own) this.onOwnDeal(holding.key, deal, markOfDeal(deal)!, false);
    this.on(holding)?.reconcile(holding);
    return true;
  }

  private seekPosition(stored: PlanMemory): void {
    const { state } = this;
    const { plan, passedOver, notBefore } = stored;
    for (const holding of state.book.holdings) {
      const { position, key } = holding;
      if (position.symbol !== plan.symbol || position.side !== plan.side || passedOver.includes(key))
        continue;
      // A trade that a lock is about to close would only use the plan up.
      if (!this.on(holding) && !isClosingWhole(state, holding) && position.openTime >= (notBefore ?? 0)) {
        if (mayHideOwnDeals(state, holding)) return;
        if (this.resume(stored, holding)) return;
        if (fitsEntry(stored, position.openPrice)) return this.attach(stored, holding);
        const params = { ...holding.named, planId: plan.id, price: position.openPrice.toString() };
        state.emit({ code: 'plan_wrong_side', params });
      }
      passedOver.push(key);
      state.out.record();
    }
    stored.passedOver = passedOver.filter(
      (key) => !state.book.isOver(key) || isOpenByDeals(state.deals, key),
    );
  }
}
