import type { BrokerOrder } from '../../broker';
import type { GuardState } from '../state';
import { RETRY_MS } from './gates';
import { Job, type Attempt } from './job';

/** Time for a cancelled order to leave the terminal's list. */
const CONFIRM_MS = 3_000;

export class CancelJob extends Job {
  constructor(
    private readonly state: GuardState,
    private readonly order: BrokerOrder,
  ) {
    super();
  }

  get symbol(): string {
    return this.order.symbol;
  }

  /** Open positions cost money now; pending orders only may. */
  get rank(): number {
    return Number.MAX_VALUE;
  }

  readyAt(): number {
    return this.state.storageReachable ? this.notBefore : Infinity;
  }

  attempt(): Attempt {
    const { state } = this;
    const { symbol, ticket } = this.order;
    return {
      request: { kind: 'cancel', ticket },
      onAnswer: (answer, { retcode }) => {
        this.notBefore = state.now + (answer === 'done' ? CONFIRM_MS : RETRY_MS);
        if (answer === 'done')
          state.emit({ code: 'order_cancelled', params: { symbol, ticket } }, { key: `cancel:${ticket}` });
        else
          state.emit({ code: 'cancel_refused', params: { symbol, ticket, retcode, attempt: this.failures } });
      },
    };
  }
}
