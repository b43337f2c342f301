import type { Deal, OrderResult } from '../../engine/broker';
import type { GuardCommand, GuardEffects, GuardInput, GuardRead } from '../../engine/guard/contract';
import { Guard } from '../../engine/guard/guard';
import { toMt5Request } from '../../engine/mt5/orderRequest';
import { sendOrder, tradeRequestSchema } from '../broker/core/orderSend';
import type { Happening } from './coverage';
import { answerRead } from './reads';
import { Terminal } from './terminal';
import type { World } from './world';

const CRASHES = ['crash_before_sending', 'crash_before_recording', 'crash_after_recording'] as const;
const UNANSWERED_MS = 30_000;

/** Stands where the runtime does: it carries out the guard's effects, late, and dies at any step. */
export class Engine {
  guard: Guard | null = null;
  terminal: Terminal | null = null;
  isStorageUp = true;
  private readonly stored = { memory: 'null', deals: [] as Deal[] };
  /** The deals of the steps that are not stored yet; null when every step is. */
  private unstored: Deal[] | null = null;
  private alarmAt = Infinity;
  private lastId = 0;

  constructor(private readonly world: World) {}

  start(): void {
    const { world, stored } = this;
    const { account, scenario } = world;
    const setup = {
      accountId: 'account',
      memory: JSON.parse(stored.memory),
      deals: stored.deals,
      startBalance: String(account.terms.balance),
      senders: scenario.senders,
      newId: () => `id${++this.lastId}`,
    };
    world.note('engine', 'starts');
    this.guard = new Guard(setup, world.now);
    this.terminal = new Terminal(account, scenario.isPolled, (event) => this.step(event));
    if (!this.isStorageUp) this.step({ type: 'storage', reachable: false });
    this.step({ type: 'history_imported' });
  }

  crash(kind: Happening, downMs: number): void {
    if (!this.guard) return;
    this.world.count(kind);
    this.terminal?.watch.stop();
    this.guard = this.terminal = this.unstored = null;
    this.alarmAt = Infinity;
    this.world.referee.onCrash();
    this.world.after(downMs, () => this.start());
  }

  setStorage(reachable: boolean): void {
    this.isStorageUp = reachable;
    this.store();
    this.step({ type: 'storage', reachable });
  }

  /** As in the runtime, only a flatten is taken with no database, and a command is stored before it is answered. */
  command(command: GuardCommand): void {
    if (this.isStorageUp || command.type === 'flatten') this.step(command, true);
  }

  private step(input: GuardInput, isCommand = false): void {
    const { guard, world } = this;
    if (!guard) return;
    const dice = world.diceFor(input.type);
    world.note('guard hears', input);
    const effects = guard.step(input, world.now);
    world.referee.onStep(input, effects);

    if (effects.records) {
      if (!this.unstored) this.later(world.diceFor('store').duration(1, 500), () => this.store());
      (this.unstored ??= []).push(...effects.records.deals);
    }
    const crash = dice.chance(effects.orders.length > 0 ? 0.06 : 0.003) ? dice.pick(CRASHES) : null;
    if (crash !== 'crash_before_sending') for (const order of effects.orders) this.send(order);
    if (crash === 'crash_after_recording' || isCommand) this.store();
    if (crash) return this.crash(crash, dice.duration(100, 20_000));

    for (const read of effects.reads) this.read(read);
    if (input.type === 'clock' && guard.wakeAt <= world.now) world.fail('spins', 'The guard wakes at once');
    this.setAlarm(guard);
  }

  private setAlarm(guard: Guard): void {
    const { wakeAt } = guard;
    if (wakeAt >= this.alarmAt) return;
    this.alarmAt = wakeAt;
    this.later(Math.max(wakeAt - this.world.now, 0), () => {
      if (this.alarmAt !== wakeAt) return;
      this.alarmAt = Infinity;
      if (guard.wakeAt <= this.world.now) this.step({ type: 'clock' });
      else this.setAlarm(guard);
    });
  }

  private store(): void {
    if (!this.guard || !this.unstored || !this.isStorageUp) return;
    this.world.note('engine', 'stores');
    this.stored.memory = JSON.stringify(this.guard.memory());
    this.stored.deals.push(...this.unstored);
    this.unstored = null;
    this.world.referee.onStored();
  }

  private send({ orderId, request }: GuardEffects['orders'][number]): void {
    const { world, guard } = this;
    const dice = world.diceFor(request.ticket);
    const answer = (ms: number, result: OrderResult) =>
      this.later(ms, () => this.step({ type: 'order_result', orderId, result }), guard);
    if (dice.chance(0.01)) return answer(UNANSWERED_MS, { retcode: null, volume: 0, dealt: false });

    // Once it has left, an order reaches the broker whether or not the engine lives.
    world.after(dice.duration(1, 60), () =>
      sendOrder(world.account, tradeRequestSchema.parse(toMt5Request(request)), ({ retcode, volume, deal }) =>
        answer(dice.duration(1, 60), { retcode, volume, dealt: deal !== '0' }),
      ),
    );
  }

  /** The answer is made at one moment and arrives at a later one, so the feed can overtake it. */
  private read(read: GuardRead): void {
    const { world, terminal } = this;
    const dice = world.diceFor(`read ${read.type}`);
    const isSlow = dice.chance(0.1);
    if (isSlow) world.count('slow_history');
    this.later(isSlow ? dice.duration(1_000, 60_000) : dice.duration(1, 100), () => {
      const answer = answerRead(world, terminal!.clock, read);
      this.later(dice.duration(1, 100), () => this.step(answer));
    });
  }

  private later(ms: number, task: () => void, guard = this.guard): void {
    this.world.after(ms, () => {
      if (this.guard === guard) task();
    });
  }
}
