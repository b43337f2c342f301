import type { Account } from '../broker/core/account';
import { Broker } from '../broker/core/broker';
import { VirtualClock } from '../broker/core/virtualClock';
import type { Counts, Happening } from './coverage';
import { Dice } from './dice';
import { Engine } from './engine';
import { Referee } from './referee/referee';
import { Violation, type Check } from './referee/violation';
import { drawScenario, type Scenario } from './scenario';

export type Trace = (line: string) => void;

/** One seed's broker, engine and referee, on one virtual clock. */
export class World {
  readonly dice: Dice;
  readonly scenario: Scenario;
  readonly account: Account;
  readonly engine = new Engine(this);
  readonly referee: Referee;
  private readonly clock: VirtualClock;
  private isBetweenPolls = false;

  constructor(
    private readonly seed: number,
    private readonly counts: Counts,
    private readonly trace?: Trace,
  ) {
    this.dice = new Dice(seed);
    this.scenario = drawScenario(this.dice);
    this.clock = new VirtualClock(this.scenario.startsAt);
    this.note('scenario', this.scenario);
    const now = () => this.now;
    const broker = new Broker({ now, precise: now, after: (ms, task) => this.after(ms, task) });
    this.account = broker.openAccount(this.scenario.account);
    this.referee = new Referee(this);
  }

  get now(): number {
    return this.clock.now();
  }

  /** Thrown by time and occasion, so that a step more or less in the engine leaves the rest of a seed as it was. */
  diceFor(occasion: string): Dice {
    return new Dice(this.seed, this.now, ...Buffer.from(occasion));
  }

  after(ms: number, task: () => void): void {
    this.clock.after(ms, () => {
      task();
      this.settle();
    });
  }

  pass(ms: number): void {
    this.clock.advance(ms);
    this.settle();
  }

  /** The engine hears of all that `work` does at once, as it does of what happens between two polls. */
  inOnePoll(work: () => void): void {
    this.isBetweenPolls = true;
    work();
    this.isBetweenPolls = false;
    this.settle();
  }

  /** Tells the engine what has happened at the broker, and then has the referee look. */
  settle(): void {
    if (this.isBetweenPolls) return;
    this.engine.terminal?.poll();
    this.referee.review();
  }

  /** Codes beyond the required ones are counted too, and not reported. */
  count(happening: Happening | (string & {})): void {
    this.counts.set(happening, (this.counts.get(happening) ?? 0) + 1);
    if (happening !== 'step') this.note('count', happening);
  }

  note(subject: string, detail: unknown): void {
    this.trace?.(`${new Date(this.now).toISOString()} ${subject} ${JSON.stringify(detail)}`);
  }

  fail(check: Check, detail: string): never {
    throw new Violation(check, `${detail}, at ${new Date(this.now).toISOString()}`);
  }
}
