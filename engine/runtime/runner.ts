import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { AccountLive } from '../../domain/account';
import type { AccountUpdate } from '../../domain/socket';
import type { FeedEvent, OrderResult } from '../broker';
import { ClaimLost, type Claim } from '../fleet/claims';
import type { GuardEffects, GuardInput, GuardRead, GuardRecords } from '../guard/contract';
import { Guard } from '../guard/guard';
import { createMarketData, type MarketData } from '../market';
import { Alarm } from './alarm';
import { Bookkeeper } from './bookkeeper';
import type { EngineContext } from './context';
import type { AccountState, StoredGuard } from './guardStore';
import { Inbox } from './inbox';
import { Publisher } from './publisher';
import { answerRead } from './reads';
import { Recorder } from './recorder';
import type { BrokerSession } from './session';

/** With nothing to record, these bring nothing that cannot wait for the next prices to be published. */
const PRICE_NEWS: GuardInput['type'][] = ['ticks', 'snapshot', 'symbols'];

type Order = GuardEffects['orders'][number];

/** Why a runner has stopped by itself. */
export type RunnerEnd = 'fault' | 'claim_lost' | 'password_changed';

export interface RunnerOptions {
  claim: Claim;
  userId: string;
  stored: StoredGuard;
  session: BrokerSession;
}

/** Joins one account's guard to its broker, its store and those who watch it. */
export class AccountRunner {
  readonly claim: Claim;
  readonly userId: string;
  readonly session: BrokerSession;
  readonly log: Logger;
  readonly guard: Guard;
  readonly recorder: Recorder;
  readonly publisher: Publisher;
  readonly inbox = new Inbox((event) => this.onFeed(event));
  readonly startedAt = Date.now();
  ordersInFlight = 0;
  isRunning = true;
  readonly bookkeeper: Bookkeeper;
  private readonly alarm = new Alarm(() => this.step({ type: 'clock' }));
  private charts: MarketData | undefined;
  private guardCanStore = true;
  private keepsStoredMemory = false;

  constructor(
    private readonly context: EngineContext,
    { claim, userId, stored: { row, ...stored }, session }: RunnerOptions,
    private readonly onEnd: (reason: RunnerEnd) => void,
  ) {
    const { accountId } = claim;
    const { senders } = context.settings;
    const log = context.log.child({ accountId });
    this.claim = claim;
    this.userId = userId;
    this.session = session;
    this.log = log;
    this.guard = new Guard(
      { ...stored, accountId, startBalance: row.startBalance, senders, newId: randomUUID },
      this.startedAt,
    );
    this.publisher = new Publisher(context.background, () => this.view());
    this.recorder = new Recorder(context, claim, row, {
      log,
      state: () => this.state(),
      onStored: (updates) => this.onStored(updates),
      onHealthChanged: () => {
        this.checkStorage();
        this.publisher.stateMayHaveChanged();
      },
      onBroken: (error) => this.fail(error),
    });
    this.bookkeeper = new Bookkeeper(context, {
      claim,
      link: session.link,
      recorder: this.recorder,
      onImported: () => this.step({ type: 'history_imported' }),
      onTradesChanged: () => this.publisher.publish({ type: 'trades_changed' }),
      onClaimLost: () => this.fail(new ClaimLost()),
    });
  }

  start(): void {
    this.step({ type: 'clock' });
    this.session.listen((event) => this.inbox.receive(event));
  }

  /** Made on first use, since most accounts have no chart open. */
  get market(): MarketData {
    return (this.charts ??= createMarketData(this.session.link));
  }

  /** The whole path from a tick to its close. Null if the account has stopped, or stops on this step. */
  step(input: GuardInput, receivedAt = performance.now()): GuardEffects | null {
    const now = Date.now();
    if (input.type !== 'storage') this.checkStorage(now);
    if (!this.isRunning) return null;
    try {
      const effects = this.guard.step(input, now);
      const reactionMs = effects.orders.length > 0 ? this.send(effects.orders) - receivedAt : null;

      if (effects.records) this.record(effects.records, reactionMs);
      for (const read of effects.reads) void this.answer(read);
      this.alarm.set(this.guard.wakeAt, now);
      const onlyPrices = PRICE_NEWS.includes(input.type) && reactionMs === null && !effects.records;
      if (onlyPrices) this.publisher.pricesMoved();
      else this.publisher.stateMayHaveChanged();
      return effects;
    } catch (error) {
      this.fail(error);
      return null;
    }
  }

  /** Asked before every step, so that an engine which wakes from a freeze knows it before it acts. */
  checkStorage(now = Date.now()): boolean {
    const reachable = this.context.lease.isHeld(now) && !this.recorder.isFailing;
    if (reachable !== this.guardCanStore) {
      this.guardCanStore = reachable;
      this.step({ type: 'storage', reachable });
    }
    return reachable;
  }

  async answer(read: GuardRead): Promise<void> {
    await this.context.background.turn();
    const { log, session, bookkeeper } = this;
    const sources = {
      broker: session.link.history,
      summarise: bookkeeper.summarise,
      log,
      isWanted: () => this.isRunning,
    };
    const answer = await answerRead(sources, read);
    if (answer) this.step(answer);
  }

  view(): AccountLive | null {
    if (!this.isRunning) return null;
    try {
      const live = this.guard.view(Date.now());
      // Limits still close, but no plan runs and no alert leaves, and nothing else would tell the trader.
      return this.recorder.isStuck ? { ...live, protection: 'blind', protectionReason: 'no_engine' } : live;
    } catch (error) {
      this.fail(error);
      return null;
    }
  }

  /** No order leaves after this. The recorder goes on until it is abandoned, and the session until it is closed. */
  halt(): void {
    if (!this.isRunning) return;
    this.isRunning = false;
    this.alarm.cancel();
    this.charts?.close();
    this.bookkeeper.stop();
  }

  fail(error: unknown): void {
    if (!this.isRunning) return;
    if (error instanceof ClaimLost) return this.end('claim_lost');
    this.log.error({ err: error }, 'The guard failed, and will be restarted');
    // A step that threw may be half applied. That is stored only if earlier steps would be lost without it.
    this.keepsStoredMemory = this.recorder.unstoredSteps === 0;
    this.end('fault');
  }

  private end(reason: RunnerEnd): void {
    this.halt();
    this.onEnd(reason);
  }

  private onFeed(event: FeedEvent): void {
    if (!this.step(event, 'receivedAt' in event ? event.receivedAt : undefined)) return;
    try {
      if (event.type === 'ticks') return this.charts?.onTicks(event.ticks);
      this.bookkeeper.follow(event);
      if (event.type === 'lost' && event.reason === 'password_changed') this.end(event.reason);
    } catch (error) {
      this.fail(error);
    }
  }

  /** Answers when the first order had been written. The rest let other accounts' first orders go ahead. */
  private send([first, ...rest]: Order[]): number {
    this.ordersInFlight += 1 + rest.length;
    this.write(first!);
    const sentAt = performance.now();
    if (rest.length > 0) setImmediate(() => rest.forEach((order) => this.write(order)));
    this.context.background.orderSent(sentAt);
    return sentAt;
  }

  private write(order: Order): void {
    if (!this.isRunning) this.ordersInFlight -= 1;
    else void this.session.link.send(order.request).then((result) => this.onOrderResult(order, result));
  }

  private async onOrderResult({ orderId, request }: Order, result: OrderResult) {
    this.ordersInFlight -= 1;
    this.step({ type: 'order_result', orderId, result });
    await this.context.background.turn();
    this.context.metrics.requests.inc({ kind: request.kind, retcode: result.retcode ?? 'none' });
    this.log.info({ request, result }, 'Trade request');
  }

  private record(records: GuardRecords, reactionMs: number | null): void {
    if (reactionMs === null || !records.events.some(({ timed }) => timed)) return this.recorder.add(records);
    const latencyMicros = reactionMs * 1_000;
    const events = records.events.map((event) => (event.timed ? { ...event, latencyMicros } : event));
    this.recorder.add({ ...records, events });
    void this.context.background.turn().then(() => this.context.metrics.reaction.observe(reactionMs / 1_000));
  }

  private state(): AccountState {
    const live = this.keepsStoredMemory ? null : this.guard.view(Date.now());
    const { symbols, historyImport, openPositionIds } = this.bookkeeper;
    return {
      guard: live && { memoryJson: JSON.stringify(this.guard.memory()), liveJson: JSON.stringify(live) },
      row: { currency: live?.currency ?? null, startBalance: live?.startBalance ?? null, historyImport },
      symbols,
      openPositionIds,
    };
  }

  private onStored(updates: AccountUpdate[]): void {
    for (const update of updates) {
      this.publisher.publish(update);
      if (update.type === 'trades_changed') this.bookkeeper.nudge();
    }
  }
}
