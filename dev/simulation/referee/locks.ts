import type { AccountLive, LockKind } from '../../../domain/account';
import type { GuardReason } from '../../../domain/closeReason';
import type { GuardEvent, GuardInput } from '../../../engine/guard/contract';
import type { World } from '../world';
import { total } from './books';
import type { Breach } from './rulebook';
import type { Cooldown } from './streak';
import type { Trade } from './trade';

/** A lock that the guard has announced, and so owes until its end. */
interface OwedLock {
  until: number;
  /** An overall lock may be lifted from here on. */
  nextReset: number;
  isStored: boolean;
  /** A crash took its record. It is owed again if one of its closes reached the broker. */
  isLost: boolean;
  hasClosed: boolean;
}

export class Locks {
  /** Pending orders that were placed under a pause: under the present one, and under any. */
  readonly forbiddenOrders = new Set<string>();
  readonly everForbiddenOrders = new Set<string>();
  private readonly owed = new Map<LockKind, OwedLock>();
  private readonly causeUntil: Record<Breach, number> = { daily_loss: 0, daily_profit: 0, overall_loss: 0 };
  private keptOrders = new Set<string>();

  constructor(private readonly world: World) {}

  get isPaused(): boolean {
    return this.holds('self') || this.holds('streak') || this.holds('manual');
  }

  get closesEverything(): boolean {
    return this.holds('daily') || this.holds('overall');
  }

  get isAnyHeld(): boolean {
    return this.isPaused || this.closesEverything;
  }

  hasCause(...breaches: Breach[]): boolean {
    return breaches.some((breach) => this.causeUntil[breach] > this.world.now);
  }

  /** A daily lock keeps its end when the reset moves, and when a loss follows a profit. */
  giveCause(breach: Breach): void {
    const { daily_loss, daily_profit } = this.causeUntil;
    this.causeUntil[breach] =
      breach === 'overall_loss'
        ? Infinity
        : Math.max(daily_loss, daily_profit, this.world.referee.rulebook.day.end);
  }

  onObeyed(command: GuardInput): void {
    if (command.type === 'pause') this.beginPause('manual', Infinity);
    if (command.type === 'lock_out')
      this.beginPause('self', Math.max(command.until, this.owed.get('self')?.until ?? 0));
    if (command.type !== 'resume' && command.type !== 'rearm') return;
    if (!this.holds('overall')) return void this.owed.delete('manual');
    if (this.world.now < this.owed.get('overall')!.nextReset) return;
    this.owed.delete('overall');
    this.causeUntil.overall_loss = 0;
  }

  onEvent({ code, params }: GuardEvent, isRecovery: boolean): void {
    const { world } = this;
    if (code === 'streak_paused') {
      const until = Date.parse(params.until);
      const cooldown = world.referee.streak.count().findLast((completed) => completed.until === until);
      if (!cooldown) return world.fail('no_cause', `No cooldown ends ${params.until}`);
      const wasPaused = this.isPaused;
      this.beginPause('streak', until);
      if (!wasPaused && cooldown.time >= world.referee.sight.feedUpAt) this.forbidReentries(cooldown);
    }
    if (code !== 'locked' || (params.kind !== 'daily' && params.kind !== 'overall')) return;
    const lost = this.owed.get(params.kind);
    if (isRecovery && lost) lost.isLost = false;
    else this.owe(params.kind, params.kind === 'daily' ? world.referee.rulebook.day.end : Infinity);
  }

  onOrderPlaced(ticket: string): void {
    if (this.isPaused)
      for (const orders of [this.forbiddenOrders, this.everForbiddenOrders]) orders.add(ticket);
  }

  onEntry(trade: Trade, volume: number, order: string): void {
    trade.entries.push({ volume, order });
    if (!this.isPaused) return;
    if (this.keptOrders.has(order)) trade.keptVolume += volume;
    else trade.forbiddenVolume += volume;
  }

  onClosed(reason: GuardReason): void {
    if (!(reason in this.causeUntil)) return;
    const lock = this.owed.get(reason === 'overall_loss' ? 'overall' : 'daily');
    if (lock) lock.hasClosed = true;
  }

  onStored(): void {
    for (const lock of this.owed.values()) lock.isStored = !lock.isLost;
  }

  onCrash(): void {
    for (const lock of this.owed.values()) lock.isLost = !lock.isStored;
  }

  check({ locks }: AccountLive): void {
    const { world } = this;
    const { sight, streak } = world.referee;
    const endOf = (kind: LockKind) => {
      const lock = locks.find((shown) => shown.kind === kind);
      return !lock ? world.now : lock.until === null ? Infinity : Date.parse(lock.until);
    };
    for (const [kind, { until, isLost, hasClosed }] of this.owed) {
      const isOwed = !isLost || (hasClosed && sight.isClear);
      if (isOwed && until > world.now && endOf(kind) < until)
        world.fail('lock_ended_early', `The ${kind} lock does not last to its end`);
    }
    for (const { kind, cause } of locks) {
      if (cause ? !this.hasCause(cause as Breach) : !this.holds(kind))
        world.fail('no_cause', `Nothing calls for the ${cause ?? kind} lock`);
    }
    if (sight.isClear && (streak.count().at(-1)?.until ?? 0) > endOf('streak'))
      world.fail('unanswered', 'A loss streak has no pause');
  }

  private holds(kind: LockKind): boolean {
    const lock = this.owed.get(kind);
    return lock !== undefined && !lock.isLost && lock.until > this.world.now;
  }

  private beginPause(kind: LockKind, until: number): void {
    const { account, referee } = this.world;
    if (!this.isPaused) {
      this.keptOrders = new Set(account.orders.keys());
      this.forbiddenOrders.clear();
      for (const trade of referee.books.open.values()) trade.keptVolume = trade.position.volume;
    }
    this.owe(kind, until);
  }

  /** A streak's pause begins with its last loss, however late the guard hears of it. Tickets count up. */
  private forbidReentries({ time, ticket }: Cooldown): void {
    const { account, referee } = this.world;
    const isLater = (order: string) => Number(order) > Number(ticket);
    const isSure = time > referee.rulebook.changedAt;
    for (const trade of new Set(referee.books.byTicket.values())) {
      const later = trade.entries.filter(({ order }) => isLater(order));
      trade.forbiddenVolume += total(later, ({ volume }) => volume);
      if (isSure && later.length === trade.entries.length) trade.keptVolume = 0;
    }
    for (const order of [...account.orders.keys()].filter(isLater)) {
      this.everForbiddenOrders.add(order);
      if (isSure && this.keptOrders.delete(order)) this.forbiddenOrders.add(order);
    }
  }

  private owe(kind: LockKind, until: number): void {
    const nextReset = this.world.referee.rulebook.day.end;
    this.owed.set(kind, { until, nextReset, isStored: false, isLost: false, hasClosed: false });
  }
}
