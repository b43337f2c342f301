import type { OrderRequest, OrderResult } from '../../broker';
import type { Answer } from './retcodes';

export interface Attempt {
  request: OrderRequest;
  onAnswer(answer: Answer, result: OrderResult): void;
}

/** One position to close, or one pending order to cancel, over however many attempts it takes. */
export abstract class Job {
  isInFlight = false;
  /** In a row. */
  failures = 0;
  failedAt = 0;
  protected notBefore = 0;
  private firstFailedAt = 0;

  abstract get symbol(): string;
  /** Among jobs that have not failed, the lowest goes first. */
  abstract get rank(): number;
  /** When it may be tried; Infinity while it waits for the broker rather than for time. */
  abstract readyAt(): number;
  abstract attempt(): Attempt;

  get failingForMs(): number {
    return this.failedAt - this.firstFailedAt;
  }

  noteOutcome(succeeded: boolean, now: number): void {
    this.failures = succeeded ? 0 : this.failures + 1;
    this.failedAt = succeeded ? 0 : now;
    if (this.failures <= 1) this.firstFailedAt = this.failedAt;
  }
}
