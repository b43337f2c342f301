import { levelPrice } from '../../../domain/plans/levels';
import { priceProblems } from '../../../domain/plans/priceProblems';
import { dec } from '../../../domain/decimal';
import type { Deal } from '../../broker';
import type { CloseMark } from '../../ledger/magic';
import { positionKey, type Holding } from '../account/holding';
import type { Closer } from '../closing/closer';
import { dropIntent, isClosingWhole } from '../closing/intents';
import type { PlanMemory } from '../memory';
import type { GuardState } from '../state';
import { recordPlan, RunningPlan } from './runningPlan';

const keyOf = ({ plan }: PlanMemory) => positionKey(plan.positionId ?? '', plan.side);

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
      if (holding) running.judge(holding);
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

  attach(stored: PlanMemory, { position, volume, named }: Holding): void {
    const { state } = this;
    const { plan } = stored;
    plan.status = 'attached';
    plan.positionId = position.id;
    plan.entryPrice = position.openPrice.toString();
    plan.volume = volume.toString();
    stored.passedOver = [];
    stored.progress = {
      dealsFrom: position.updateTime,
      earlierDeals: state.deals
        .of(position.id)
        .flatMap((deal) => (deal.time > position.updateTime ? [deal.ticket] : [])),
      changedAt: state.now,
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

  private seekPosition(stored: PlanMemory): void {
    const { state } = this;
    const { plan, passedOver, notBefore } = stored;
    for (const holding of state.book.holdings) {
      const { position, key } = holding;
      if (position.symbol !== plan.symbol || position.side !== plan.side || passedOver.includes(key))
        continue;
      // A trade that a lock is about to close would only use the plan up.
      if (!this.on(holding) && !isClosingWhole(state, holding) && holding.heldSince >= (notBefore ?? 0)) {
        const problems = priceProblems(plan, { entry: position.openPrice, pipSize: plan.pipSize });
        if (Object.keys(problems).length === 0) return this.attach(stored, holding);
        const params = { ...holding.named, planId: plan.id, price: position.openPrice.toString() };
        state.emit({ code: 'plan_wrong_side', params });
      }
      passedOver.push(key);
      state.out.record();
    }
    stored.passedOver = passedOver.filter((key) => !state.book.isOver(key));
  }
}
