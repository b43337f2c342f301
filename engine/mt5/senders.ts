import type { Logger } from 'pino';
import type { OrderRequest, OrderResult } from '../broker';
import { Attachment } from './attachment';
import { errorCodeOf, Mt5Error } from './bridge';
import { toMt5Request } from './orderRequest';
import type { BrokerLogin } from './protocol';
import { sendResultRecord } from './records';
import { denoised } from './translate';

const ORDER_MS = 30_000;
const CHECK_EVERY_MS = 10_000;
/** Long enough to replace a process, so that one crash raises no alarm. */
const REPLACEMENT_MS = 2_000;

const NEVER_LEFT: OrderResult = { retcode: 10013, volume: 0, dealt: false };
const UNANSWERED: OrderResult = { retcode: null, volume: 0, dealt: false };

interface SendersOptions {
  count: number;
  login: BrokerLogin;
  log: Logger;
  onNoneLeft(): void;
}

/** The processes that send orders. `order_send` blocks until the broker answers, so each takes one at a time. */
export class Senders {
  readonly attachments: Attachment[];
  private readonly log: Logger;
  private readonly inFlight = new Map<Attachment, number>();
  private readonly checks: NodeJS.Timeout;
  private alarm: NodeJS.Timeout | undefined;

  constructor({ count, login, log, onNoneLeft }: SendersOptions) {
    this.log = log;
    const noneLeft = () => !this.attachments.some(({ bridge }) => bridge);
    const onLost = () => {
      if (!noneLeft()) return;
      this.alarm ??= setTimeout(() => {
        this.alarm = undefined;
        if (noneLeft()) onNoneLeft();
      }, REPLACEMENT_MS);
    };
    this.attachments = Array.from(
      { length: count },
      () => new Attachment({ login, log, urgent: true, onLost }),
    );
    this.checks = setInterval(() => {
      for (const sender of this.attachments) if (this.loadOf(sender) === 0) sender.check();
    }, CHECK_EVERY_MS);
  }

  async send(request: OrderRequest): Promise<OrderResult> {
    const sender = this.leastBusy();
    if (!sender?.bridge) return NEVER_LEFT;
    this.inFlight.set(sender, this.loadOf(sender) + 1);
    try {
      const answer = await sender.bridge.call(
        { name: 'order_send', args: [toMt5Request(request)] },
        ORDER_MS,
      );
      const { retcode, volume, deal } = sendResultRecord.parse(answer);
      return { retcode, volume: denoised(volume), dealt: deal !== '0' };
    } catch (error) {
      const code = errorCodeOf(error);
      this.log.warn({ code, reason: String(error), request }, 'An order got no result');
      return code === Mt5Error.InvalidParams ? NEVER_LEFT : UNANSWERED;
    } finally {
      this.inFlight.set(sender, this.loadOf(sender) - 1);
    }
  }

  close(): void {
    clearInterval(this.checks);
    clearTimeout(this.alarm);
    for (const sender of this.attachments) sender.close();
  }

  private loadOf(sender: Attachment): number {
    return this.inFlight.get(sender) ?? 0;
  }

  /** While one is being replaced, an order queues behind another rather than fail. */
  private leastBusy(): Attachment | undefined {
    let best: Attachment | undefined;
    for (const sender of this.attachments) {
      if (sender.bridge && (!best || this.loadOf(sender) < this.loadOf(best))) best = sender;
    }
    return best;
  }
}
