import type { ExitPlan, PlanDraft } from '../../../domain/plans/schema';
import type { GuardInput } from '../../../engine/guard/contract';
import { shownPositions } from '../../broker/terminal/views';
import type { World } from '../world';
import { PlanTrack } from './planTrack';
import type { Trade } from './trade';

export interface AttachedPlan {
  id: string;
  volume: number;
  /** The price at attachment, which need not be acted on while older ticks may still come. */
  first: { price: number | undefined; countsFrom: number };
  /** After every price that the broker had: what may close. */
  possible: PlanTrack;
  /** After those that the guard was shown: what must. Null once the plan is cancelled or its attachment lost. */
  sure: PlanTrack | null;
  stored: PlanTrack | null;
}

const SAME_POLL_MS = 50;

const isAmong = (value: number, values: Set<number>) =>
  [...values].some((had) => Math.abs(had - value) < 1e-8);

/** Follows each plan from the trader's draft to the position that the guard says it took. */
export class Plans {
  private readonly drafts = new Map<string, { draft: PlanDraft; madeAt: number }>();

  constructor(private readonly world: World) {}

  get ids(): string[] {
    return [...this.drafts.keys()];
  }

  onObeyed(command: GuardInput): void {
    if (command.type === 'create_plan')
      this.drafts.set(command.planId, { draft: command.draft, madeAt: this.world.now });
    if (command.type !== 'cancel_plan') return;
    this.drafts.delete(command.planId);
    for (const plan of this.attached()) if (plan.id === command.planId) plan.sure = plan.stored = null;
  }

  onAttached({ id, positionId, entryPrice, volume }: ExitPlan): void {
    const { world } = this;
    const { draft, madeAt } = this.drafts.get(id)!;
    const trade = this.tradeShownAs(positionId, draft);
    const isChosen = draft.positionId !== null;
    if (!trade || (isChosen && positionId !== draft.positionId))
      return world.fail('no_cause', `A plan took position ${positionId}, which it is not for`);
    if (!isChosen && trade.openedAt < madeAt)
      world.fail('no_cause', `A plan took ${trade}, which was already open`);
    if (!isAmong(Number(entryPrice), trade.entryPrices) || !isAmong(Number(volume), trade.volumes))
      world.fail('wrong_figure', `${trade} was never ${volume} lots from ${entryPrice}`);

    const sure = new PlanTrack(draft, Number(entryPrice));
    const isAgain = trade.plan?.id === id;
    const possible = sure.copy();
    for (const price of trade.prices.slice(isChosen ? -1 : 0)) possible.see(price);
    if (!isAgain) trade.closedByLevels = 0;
    const first = { price: trade.prices.at(-1), countsFrom: world.now + SAME_POLL_MS };
    trade.plan = { id, volume: Number(volume), first, possible, sure, stored: null };
  }

  onStored(): void {
    for (const plan of this.attached()) plan.stored = plan.sure?.copy() ?? null;
  }

  onCrash(): void {
    for (const plan of this.attached()) plan.sure = plan.stored?.copy() ?? null;
  }

  private attached(): AttachedPlan[] {
    return [...this.world.referee.books.open.values()].flatMap(({ plan }) => plan ?? []);
  }

  private tradeShownAs(positionId: string | null, { symbol, side }: PlanDraft): Trade | undefined {
    const { account, referee } = this.world;
    const fitting = [...referee.books.byTicket].filter(
      ([, { position, direction }]) =>
        position.identifier === positionId &&
        position.symbol === symbol &&
        direction > 0 === (side === 'buy'),
    );
    const shown = fitting.find(([ticket]) =>
      shownPositions(account).some((listed) => listed.ticket === ticket),
    );
    return (shown ?? fitting.at(-1))?.[1];
  }
}
