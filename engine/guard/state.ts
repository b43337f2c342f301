import type { BlindReason } from '../../domain/account';
import type { CodedEvent } from '../../domain/events/catalogue';
import type { Deal, Tick } from '../broker';
import { Book } from './account/book';
import { DealWindow } from './account/dealWindow';
import type { GuardEvent } from './contract';
import { freshMemory, type GuardMemory } from './memory';
import { Outbox } from './outbox';

export interface GuardSetup {
  accountId: string;
  memory: GuardMemory | null;
  /** The stored deals of the last `DEAL_WINDOW_MS`, to guard from until the broker's history is read. */
  deals: Deal[];
  startBalance: string | null;
  /** How many orders can be on their way at once. */
  senders: number;
  newId: () => string;
  /** Set if the trader was told that no engine ran this account, so that they get the all-clear. */
  blindSince?: number | null;
  /** The trader disconnected the account while no engine ran it, so its guard never heard. */
  wasDisconnected?: boolean;
}

/** What the parts of one guard share. */
export class GuardState {
  readonly accountId: string;
  readonly newId: () => string;
  readonly memory: GuardMemory;
  readonly deals = new DealWindow();
  readonly book: Book;
  startBalance: string | null;
  /** Null while the feed is up. */
  blind: BlindReason | null = 'connecting';
  liveSince = Infinity;
  /** When the feed first came up after a restart. The last engine's orders may have been on their way then. */
  resumedAt: number;
  storageReachable = true;
  /** Whether the history has been read since the feed came up. Until then, deals may be missing. */
  isHistoryCurrent = false;
  /** The broker's quotes at a reset that we did not see. */
  pastPrices: { at: number; quotes: Tick[] } | null = null;
  out = new Outbox();
  wakeAt: number;
  saveAt = Infinity;
  savedAt = 0;

  constructor(
    setup: GuardSetup,
    public now: number,
  ) {
    this.accountId = setup.accountId;
    this.newId = setup.newId;
    this.startBalance = setup.startBalance;
    this.memory = setup.memory ? structuredClone(setup.memory) : freshMemory(now);
    if (setup.blindSince) this.memory.told.blind ??= { reason: 'no_engine', since: setup.blindSince };
    this.deals.add(setup.deals);
    this.book = new Book(this.deals, this.memory.positions);
    this.resumedAt = setup.memory ? Infinity : 0;
    this.wakeAt = now;
  }

  get currency(): string {
    return this.book.snapshot?.currency ?? '';
  }

  emit(event: CodedEvent, extra?: Pick<GuardEvent, 'key' | 'timed'>): void {
    this.out.record().events.push({ ...event, ...extra, at: this.now });
  }

  wakeBy(time: number): void {
    if (time < this.wakeAt) this.wakeAt = time;
  }

  /** Whether `time` has come. If not, the guard wakes when it does. */
  isDue(time: number): boolean {
    if (time > this.now) this.wakeBy(time);
    return time <= this.now;
  }

  /** For memory that changes with every tick: has it stored, but no more often than every `intervalMs`. */
  saveEvery(intervalMs: number): void {
    this.saveAt = Math.min(this.saveAt, this.savedAt + intervalMs);
  }

  /** True the first time that it is asked about `warning` in a trading day. */
  firstTimeToday(warning: string): boolean {
    const { warned } = this.memory.day;
    return !warned.includes(warning) && warned.push(warning) > 0;
  }
}

export const iso = (time: number): string => new Date(time).toISOString();
