import type { Attachment } from '../attachment';
import { errorCodeOf, type Bridge } from '../bridge';
import type { CallParams } from '../protocol';
import type { HistorySource } from './source';

/** The terminal itself may wait 45 s for ticks. */
const READ_MS = 50_000;
const ATTACH_WAIT_MS = 10_000;
const MAX_QUEUED = 200;
const SLOW_DEALS_MS = 500;

/** Takes turns on the history process, so that a deadline times one call and not the queue before it. */
export class HistoryReader implements HistorySource {
  private readonly attachment: Attachment;
  private readonly onDealsSlow: (slow: boolean) => void;
  private lastTurn: Promise<void> = Promise.resolve();
  private queued = 0;

  constructor(attachment: Attachment, onDealsSlow: (slow: boolean) => void) {
    this.attachment = attachment;
    this.onDealsSlow = onDealsSlow;
  }

  value(name: string, ...args: unknown[]): Promise<unknown> {
    return this.inTurn(name, (bridge) => bridge.call({ name, args }, READ_MS));
  }

  lines(params: CallParams): Promise<string[]> {
    return this.inTurn(params.name, (bridge) => bridge.list(params, READ_MS));
  }

  private inTurn<Value>(name: string, read: (bridge: Bridge) => Promise<Value>): Promise<Value> {
    if (this.queued >= MAX_QUEUED) return Promise.reject(new Error('Too many history reads are waiting'));
    const askedAt = performance.now();
    const turn = this.lastTurn.then(async () => {
      const waited = performance.now() - askedAt;
      if (waited > READ_MS) throw new Error('The history process is busy');
      const answer = read(await this.attachment.whenAttached(Math.max(0, ATTACH_WAIT_MS - waited)));
      if (name.startsWith('history_')) void this.reportPace(answer);
      return answer;
    });
    const leave = () => void (this.queued -= 1);
    this.queued += 1;
    this.lastTurn = turn.then(leave, leave);
    return turn;
  }

  /** After a call that was never answered, the history counts as slow until another is. */
  private async reportPace(answer: Promise<unknown>): Promise<void> {
    const slow = setTimeout(this.onDealsSlow, SLOW_DEALS_MS, true);
    const answered = await answer.then(
      () => true,
      (error) => Boolean(errorCodeOf(error)),
    );
    clearTimeout(slow);
    if (answered) this.onDealsSlow(false);
  }
}
