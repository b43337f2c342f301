import { EventEmitter, on } from 'node:events';
import type { AccountLive } from '../../domain/account';
import type { AccountUpdate } from '../../domain/socket';
import type { Background } from './background';

/** Views are made on the guards' thread, where each is something that a tick may have to wait for. */
const PRICE_INTERVAL_MS = 450;
/** Accounts on one market tick together. Drifting apart, their views never queue up ahead of a tick. */
const SPREAD_MS = 50;

/** All of a view but what moves with the prices. */
const stateOf = (live: AccountLive): string =>
  JSON.stringify([
    [live.protection, live.protectionReason, live.locks, live.rulesVersion, live.pendingOrders],
    [live.balance, live.startBalance, live.day?.tradingDay, live.day?.startEquity, live.day?.realizedPnl],
    live.positions.map((held) => [
      held.id,
      held.volume,
      held.sl,
      held.tp,
      held.closing,
      held.planId,
      held.trailingActive,
    ]),
  ]);

/** One account's updates, for the APIs that subscribe. With none, no view is worked out at all. */
export class Publisher {
  private readonly subscribers = new EventEmitter().setMaxListeners(0);
  private sentAt = 0;
  private sentState = '';
  private priceTimer: NodeJS.Timeout | undefined;
  private checkingState = false;

  /** `view` gives null once the account has stopped. */
  constructor(
    private readonly background: Background,
    private readonly view: () => AccountLive | null,
  ) {}

  private get isWatched(): boolean {
    return this.subscribers.listenerCount('update') > 0;
  }

  async *updates(signal: AbortSignal | undefined): AsyncGenerator<AccountUpdate> {
    const live = this.view();
    if (!live) return;
    if (!this.isWatched) this.sentState = stateOf(live);
    const changes = on(this.subscribers, 'update', { signal, close: ['end'] });
    try {
      yield { type: 'live', live };
      for await (const [update] of changes) yield update;
    } catch (error) {
      if (!signal?.aborted) throw error;
    } finally {
      await changes.return?.();
    }
  }

  publish(update: AccountUpdate): void {
    this.subscribers.emit('update', update);
  }

  pricesMoved(): void {
    if (this.priceTimer || !this.isWatched) return;
    const timer = setTimeout(
      async () => {
        await this.background.turn();
        if (this.priceTimer === timer) this.send(this.view());
      },
      Math.max(0, Math.ceil(this.sentAt + PRICE_INTERVAL_MS + Math.random() * SPREAD_MS - performance.now())),
    );
    this.priceTimer = timer;
  }

  stateMayHaveChanged(): void {
    if (this.checkingState || !this.isWatched) return;
    this.checkingState = true;
    void this.background.turn().then(() => {
      this.checkingState = false;
      const live = this.view();
      if (live && stateOf(live) === this.sentState) this.pricesMoved();
      else this.send(live);
    });
  }

  close(): void {
    clearTimeout(this.priceTimer);
    this.subscribers.emit('end');
  }

  private send(live: AccountLive | null): void {
    clearTimeout(this.priceTimer);
    this.priceTimer = undefined;
    if (!live) return;
    this.sentAt = performance.now();
    this.sentState = stateOf(live);
    this.publish({ type: 'live', live });
  }
}
