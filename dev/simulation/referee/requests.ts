import type { GuardReason } from '../../../domain/closeReason';
import type { OrderRequest } from '../../../engine/broker';
import { markOf } from '../../../engine/ledger/magic';
import { Entry, type Deal, type Position } from '../../broker/core/records';
import type { World } from '../world';
import type { Trade } from './trade';

export const VOLUME_NOISE = 1e-8;
/** A deal this close before an order may not have been polled yet. */
const POLL_MS = 10;

/** Checks that each request has a cause, and that no fill takes more than that cause gives. */
export class Requests {
  private readonly flattenedOrders = new Set<string>();

  constructor(private readonly world: World) {}

  /** With no feed, a flatten takes what was last seen, which may have gone since. */
  onFlatten(): void {
    const { account, referee } = this.world;
    for (const trade of referee.books.byTicket.values()) trade.causes.add('manual');
    for (const { ticket } of [...account.orders.values(), ...account.pastOrders.all])
      this.flattenedOrders.add(ticket);
    if (referee.sight.isClear)
      for (const trade of referee.books.open.values()) trade.doom ??= { isStored: false };
  }

  onTradersStop({ ticket, sl }: Position): void {
    const { sight, books, duties } = this.world.referee;
    const trade = books.byTicket.get(ticket)!;
    const mayBeMissed = !sight.seesPositions || duties.mayBeSettingStops;
    trade.tradersStops = mayBeMissed ? [...trade.tradersStops, sl] : [sl];
  }

  check(request: OrderRequest): void {
    const { world } = this;
    const { books, locks, sight } = world.referee;
    const { ticket } = request;
    if (request.kind === 'cancel') {
      if (!this.isBreached && !locks.everForbiddenOrders.has(ticket) && !this.flattenedOrders.has(ticket))
        world.fail('no_cause', `Order ${ticket} was cancelled`);
      return;
    }
    const trade =
      books.byTicket.get(ticket) ?? world.fail('added_exposure', `No position has ticket ${ticket}`);
    if (request.kind === 'stops') {
      const keeps = (own: number) =>
        own === 0 || (request.sl !== 0 && (request.sl - own) * trade.direction >= 0);
      if (!trade.tradersStops.some(keeps))
        world.fail('stop_loosened', `${trade} had its stop at ${trade.tradersStops}, and gets ${request.sl}`);
      return;
    }

    const untold = sight.untoldDealsOf(trade);
    const wasVolumeShown = sight.seesPositions || untold.length === 0;
    trade.closes.push({ at: world.now, volume: request.volume, wasVolumeShown });
    if (trade.isOpen && untold.length === 0 && request.volume > trade.position.volume)
      world.fail('added_exposure', `${request.volume} lots were sent to close ${trade}`);
    const reason = markOf(request.magic)?.reason ?? world.fail('no_cause', 'A close names no reason');
    // Reversed twice with neither deal shown, a position looks like the trade that it was before.
    if (untold.some(({ entry }) => entry === Entry.InOut) && trade.reversedFrom?.reversedFrom)
      trade.causes.add(reason);
    if (!this.hasCause(trade, reason)) world.fail('no_cause', `${trade} was closed for ${reason}`);
    if (reason === 'locked' && this.isBreached) trade.forbiddenVolume = Infinity;
  }

  onFill(trade: Trade, deal: Deal, reason: GuardReason): void {
    const { world } = this;
    const { closes, plan } = trade;
    const sent = closes.findLast(({ volume }) => volume >= deal.volume);
    const wasOvertaken = sent && (!sent.wasVolumeShown || trade.reducedByOthersAt >= sent.at - POLL_MS);
    if (deal.entry !== Entry.Out && !wasOvertaken) world.fail('added_exposure', `A close reversed ${trade}`);
    const closed = Math.min(deal.volume, trade.position.volume);
    const isLevel = reason === 'tp_level' || reason === 'sl_level';
    if (plan && isLevel) trade.closedByLevels += closed;
    if (trade.isOvershoot || trade.causes.has(reason)) return;

    if (reason === 'locked' && (trade.closedByPauses += closed) > trade.forbiddenVolume + VOLUME_NOISE)
      world.fail('fired_twice', `A pause closed more of ${trade} than was added under it`);
    if (!plan || !isLevel) return;
    if (trade.closedByLevels > (plan.volume * plan.possible.duePct) / 100 + VOLUME_NOISE)
      world.fail(
        'fired_twice',
        `Levels of ${plan.possible.duePct} % closed ${trade.closedByLevels} of ${trade}`,
      );
  }

  private get isBreached(): boolean {
    return this.world.referee.locks.hasCause('daily_loss', 'daily_profit', 'overall_loss');
  }

  private hasCause(trade: Trade, reason: GuardReason): boolean {
    if (trade.isOvershoot || trade.causes.has(reason)) return true;
    const plan = trade.plan?.sure ? trade.plan.possible : null;
    const hasReached = (kind: string) => plan?.reached.some((level) => level.kind === kind) ?? false;
    switch (reason) {
      case 'manual':
      case 'per_trade':
        return false;
      case 'locked':
        return this.isBreached || (this.world.referee.locks.isPaused && trade.forbiddenVolume > 0);
      case 'trailing':
        return plan?.isTrailHit ?? false;
      case 'tp_level':
        return hasReached('tp');
      case 'sl_level':
        return plan?.isBreakEvenHit || hasReached('sl');
      default:
        return this.world.referee.locks.hasCause(reason);
    }
  }
}
