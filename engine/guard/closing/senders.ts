import { DAILY_REQUEST_CAP } from '../../../domain/firm/firms';
import type { OrderRequest, OrderResult } from '../../broker';
import type { GuardState } from '../state';

const NEAR_CAP = 0.8 * DAILY_REQUEST_CAP;

/** The few processes that send orders, each one at a time. */
export class Senders {
  private readonly waiting = new Map<number, (result: OrderResult) => void>();
  private lastOrderId = 0;

  constructor(
    private readonly state: GuardState,
    private readonly count: number,
  ) {}

  get hasFree(): boolean {
    return this.waiting.size < this.count;
  }

  get areIdle(): boolean {
    return this.waiting.size === 0;
  }

  send(request: OrderRequest, onResult: (result: OrderResult) => void): void {
    const { state } = this;
    const orderId = ++this.lastOrderId;
    this.waiting.set(orderId, onResult);
    state.out.orders.push({ orderId, request });
    state.out.record();
    const requests = ++state.memory.day.requests;
    if (requests >= NEAR_CAP && state.firstTimeToday('requests')) {
      state.emit({ code: 'requests_near_cap', params: { requests, cap: DAILY_REQUEST_CAP } });
    }
  }

  onResult(orderId: number, result: OrderResult): void {
    const onResult = this.waiting.get(orderId);
    this.waiting.delete(orderId);
    onResult?.(result);
  }
}
