import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { Transaction } from '../../db/client';
import type { AccountUpdate } from '../../domain/socket';
import { ClaimLost, type Claim } from '../fleet/claims';
import type { EngineContext } from './context';
import { writeUnder, type AccountRow, type AccountState, type Batch, type StepRecords } from './guardStore';
import { pause } from './waiting';

const RETRY_MS = 250;
/** An outage ends the lease, and with it the attempts, long before this many have failed. */
const FAILURES_WHEN_STUCK = 12;

interface Recorded {
  log: Logger;
  /** Read when a batch is made rather than at each step, which keeps it off the path from tick to close. */
  state(): AccountState;
  onStored(updates: AccountUpdate[]): void;
  onHealthChanged(): void;
  /** Nothing more can be stored: the claim is lost, or the state could not be read. */
  onBroken(error: unknown): void;
}

/**
 * Stores one account's steps in order. Steps that come while a write is under way go together in the next
 * transaction, and a batch is retried unchanged until it is known to be stored.
 */
export class Recorder {
  unstoredSteps = 0;
  private pending: Partial<StepRecords>[] = [];
  private lastBatch = Promise.resolve(true);
  private failures = 0;
  private abandoned = false;

  constructor(
    private readonly context: Pick<EngineContext, 'db' | 'storage' | 'lanes' | 'lease' | 'background'>,
    private readonly claim: Claim,
    private storedRow: AccountRow,
    private readonly account: Recorded,
  ) {}

  get isFailing(): boolean {
    return this.failures > 0;
  }

  /** PostgreSQL answers heartbeats, yet keeps refusing this account's records. */
  get isStuck(): boolean {
    return this.failures >= FAILURES_WHEN_STUCK;
  }

  add(step: Partial<StepRecords>): void {
    this.unstoredSteps += 1;
    if (this.pending.push(step) > 1) return;
    this.lastBatch = this.lastBatch.then(() => this.storePending()).catch((error) => this.giveUp(error));
  }

  /** True once every step so far has been committed; false if that will never be. */
  stored(): Promise<boolean> {
    return this.lastBatch;
  }

  /** One try at other work on this account, under the same epoch and never beside a batch. */
  write<Value>(work: (tx: Transaction) => Promise<Value>): Promise<Value> {
    const { db, lanes } = this.context;
    return lanes
      .accounts(() => (this.abandoned ? Promise.reject(new ClaimLost()) : writeUnder(db, this.claim, work)))
      .catch((error) => {
        if (error instanceof ClaimLost) this.giveUp(error);
        throw error;
      });
  }

  abandon(): void {
    this.abandoned = true;
  }

  private giveUp(error: unknown): false {
    this.abandon();
    this.account.onBroken(error);
    return false;
  }

  private async storePending(): Promise<boolean> {
    const { storage, lanes, lease, background } = this.context;
    let batch: Batch | undefined;
    // Kept across attempts: if a commit went through unanswered, these are still to be published.
    let updates: AccountUpdate[] = [];
    const attempt = async () => {
      await background.turn();
      return storage.storeBatch(this.claim, (batch ??= this.takeBatch()));
    };

    for (; !this.abandoned; await pause(RETRY_MS)) {
      if (!lease.isHeld()) continue;
      const outcome = await lanes.records(attempt);
      if (outcome.failure === 'claim_lost') throw new ClaimLost();
      updates = outcome.updates ?? updates;
      if (outcome.failure) {
        this.noteFailure(outcome.failure);
        continue;
      }
      this.unstoredSteps = this.pending.length;
      this.account.onStored(updates);
      this.noteSuccess();
      return true;
    }
    return false;
  }

  private takeBatch(): Batch {
    const state = this.account.state();
    const changed = Object.entries(state.row).filter(
      ([column, value]) => value !== null && value !== this.storedRow[column as keyof AccountRow],
    );
    const rowChanges = changed.length > 0 ? Object.fromEntries(changed) : null;
    this.storedRow = { ...this.storedRow, ...rowChanges };
    return { ...state, id: randomUUID(), steps: this.pending.splice(0), rowChanges };
  }

  private noteFailure(error: unknown): void {
    this.failures += 1;
    if (this.failures !== 1 && this.failures !== FAILURES_WHEN_STUCK) return;
    this.account.log[this.isStuck ? 'error' : 'warn']({ err: error }, 'Could not store a step; retrying');
    this.account.onHealthChanged();
  }

  private noteSuccess(): void {
    if (!this.isFailing) return;
    this.failures = 0;
    this.account.onHealthChanged();
  }
}
