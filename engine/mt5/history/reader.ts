import type { Attachment } from '../attachment';
import type { Bridge } from '../bridge';
import type { CallParams } from '../protocol';

/** The terminal itself may wait 45 s for ticks. */
const READ_MS = 50_000;
const ATTACH_WAIT_MS = 10_000;
const MAX_QUEUED = 200;

/** Takes turns on the history process, so that a deadline times one call and not the queue before it. */
export class HistoryReader {
  private readonly attachment: Attachment;
  private lastTurn: Promise<void> = Promise.resolve();
  private queued = 0;

  constructor(attachment: Attachment) {
    this.attachment = attachment;
  }

  value(name: string, ...args: unknown[]): Promise<unknown> {
    return this.inTurn((bridge) => bridge.call({ name, args }, READ_MS));
  }

  list<Row>(params: CallParams, decode: (row: unknown) => Row): Promise<Row[]> {
    return this.inTurn((bridge) => bridge.list(params, READ_MS, decode));
  }

  private inTurn<Value>(read: (bridge: Bridge) => Promise<Value>): Promise<Value> {
    if (this.queued >= MAX_QUEUED) return Promise.reject(new Error('Too many history reads are waiting'));
    const askedAt = performance.now();
    const turn = this.lastTurn.then(async () => {
      const waited = performance.now() - askedAt;
      if (waited > READ_MS) throw new Error('The history process is busy');
      return read(await this.attachment.whenAttached(Math.max(0, ATTACH_WAIT_MS - waited)));
    });
    const leave = () => void (this.queued -= 1);
    this.queued += 1;
    this.lastTurn = turn.then(leave, leave);
    return turn;
  }
}
