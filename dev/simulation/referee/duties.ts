import type { OrderRequest, OrderResult } from '../../../engine/broker';
import { MINUTE } from '../../broker/core/clock';
import { OrderState, Retcode } from '../../broker/core/records';
import type { Happening } from '../coverage';
import type { World } from '../world';
import type { Holding } from './books';
import { VOLUME_NOISE } from './requests';
import { SURELY } from './rulebook';

/** The waits that docs/rules.md allows. */
const RETRY_MS = 1_000;
const UNKNOWN_MS = 3_000;
const UNSHOWN_FILL_MS = 15_000;
const SHUT_RETRY_MS = 5 * MINUTE;

const SHUT: (number | null)[] = [
  Retcode.MarketClosed,
  Retcode.TradeDisabled,
  Retcode.ClientDisablesAlgo,
  Retcode.ServerDisablesAlgo,
];
const UNKNOWN = [
  null,
  Retcode.Timeout,
  Retcode.NoConnection,
  Retcode.CloseOrderExists,
  Retcode.PositionClosed,
];
const FAULT_OF_RETCODE = new Map<number | null, Happening>([
  [null, 'lost_request'],
  [Retcode.Timeout, 'lost_reply'],
  [Retcode.Requote, 'requote'],
  [Retcode.Rejected, 'refused_order'],
  [Retcode.MarketClosed, 'market_closed'],
  [Retcode.DonePartial, 'partial_fill'],
]);
/** What firms allow in a day. No fault here lasts long enough to excuse it in a whole run. */
const MOST_REQUESTS = 2_000;
/** No request takes longer than this to be carried out, if it ever is. */
const SLOWEST_REQUEST_MS = 6_000;

interface Duty {
  why: string;
  isWhole: boolean;
  limitsLoss: boolean;
}

/** Checks that whatever must close has a request on its way, unless the manual gives a reason to wait. */
export class Duties {
  private readonly inFlight = new Map<number, { symbol: string; request: OrderRequest }>();
  /** By symbol. The wait after an unknown outcome counts connected time only. */
  private readonly waits = new Map<string, { until: number; afterReconnectMs: number; shutSince: number }>();
  private stopsSentAt = 0;
  private sent = 0;

  constructor(private readonly world: World) {}

  get mayBeSettingStops(): boolean {
    return this.world.now < this.stopsSentAt + SLOWEST_REQUEST_MS;
  }

  get isTradingBlocked(): boolean {
    const { algoTradingOff, expertsForbidden, tradingDisabled } = this.world.account.faults;
    return algoTradingOff || expertsForbidden || tradingDisabled;
  }

  onSent(orderId: number, request: OrderRequest): void {
    const { account, now } = this.world;
    const { symbol } =
      request.kind === 'cancel'
        ? (account.orders.get(request.ticket) ??
          account.pastOrders.all.find(({ ticket }) => ticket === request.ticket)!)
        : request;
    if (request.kind === 'stops') this.stopsSentAt = now;
    if (++this.sent > MOST_REQUESTS) this.world.fail('spins', `${this.sent} requests were sent`);
    this.inFlight.set(orderId, { symbol, request });
  }

  onAnswer(orderId: number, { retcode, dealt }: OrderResult): void {
    const { world } = this;
    const { symbol, request } = this.inFlight.get(orderId)!;
    this.inFlight.delete(orderId);
    if (retcode === Retcode.InvalidVolume)
      world.fail('unanswered', 'A close had a volume that cannot be traded');
    const isDone = retcode === Retcode.Done || retcode === Retcode.DonePartial;
    const isLate = isDone && !dealt && request.kind === 'close';
    const fault = isLate ? 'late_fill' : FAULT_OF_RETCODE.get(retcode);
    if (fault) world.count(fault);
    if (request.kind === 'stops') return;

    const wait = this.waits.get(symbol) ?? { until: 0, afterReconnectMs: 0, shutSince: Infinity };
    const unsureMs = isLate ? UNSHOWN_FILL_MS : UNKNOWN.includes(retcode as never) ? UNKNOWN_MS : 0;
    wait.shutSince = SHUT.includes(retcode) ? Math.min(wait.shutSince, world.now) : Infinity;
    const retryMs = isDone ? 0 : world.now - wait.shutSince >= MINUTE ? SHUT_RETRY_MS : RETRY_MS;
    wait.until = Math.max(wait.until, world.now + Math.max(unsureMs, retryMs));
    wait.afterReconnectMs = Math.max(wait.afterReconnectMs, unsureMs);
    this.waits.set(symbol, wait);
  }

  onCrash(): void {
    this.inFlight.clear();
    this.waits.clear();
  }

  /** Call it only when the guard has been shown everything. */
  check(): void {
    const { world } = this;
    const { account, engine, scenario } = world;
    const { books, locks, sight } = world.referee;
    if (this.isTradingBlocked || this.inFlight.size >= scenario.senders) return;

    const { holdings } = books.latest;
    for (const holding of holdings) {
      const { symbol } = holding.trade.position;
      const duty = this.dutyOf(holding);
      if (!duty || this.mayWait(symbol) || (!engine.isStorageUp && !duty.limitsLoss)) continue;
      if (!duty.isWhole && world.now < sight.feedUpAt + UNKNOWN_MS) continue;
      if (account.terms.fifo && holdings.find(({ trade }) => trade.position.symbol === symbol) !== holding)
        continue;
      world.fail('unanswered', `Nothing is being sent to close ${holding.trade} for ${duty.why}`);
    }
    for (const { ticket, symbol, state } of account.orders.values()) {
      const isDue = locks.closesEverything || (locks.isPaused && locks.forbiddenOrders.has(ticket));
      if (isDue && state === OrderState.Placed && engine.isStorageUp && !this.mayWait(symbol))
        world.fail('unanswered', `Nothing is being sent to cancel order ${ticket}`);
    }
  }

  private mayWait(symbol: string): boolean {
    const { now, referee, account } = this.world;
    const wait = this.waits.get(symbol);
    if (wait && now < Math.max(wait.until, referee.sight.feedUpAt + wait.afterReconnectMs)) return true;
    const beingFilled = [...account.orders.values()].filter(({ state }) => state === OrderState.Started);
    return [...this.inFlight.values(), ...beingFilled].some((other) => other.symbol === symbol);
  }

  private dutyOf(holding: Holding): Duty | null {
    const { account, referee } = this.world;
    const { locks, rulebook } = referee;
    const { position, doom, plan, keptVolume, closedByLevels, isOvershoot, volumes } = holding.trade;
    if (doom || rulebook.isOverCap(holding, SURELY))
      return { why: 'its cap or a flatten', isWhole: true, limitsLoss: true };
    if (locks.closesEverything)
      return { why: 'the lock', isWhole: true, limitsLoss: !locks.hasCause('daily_profit') };
    if (isOvershoot && volumes.size === 1) return { why: 'an overshoot', isWhole: true, limitsLoss: false };
    if (locks.isPaused && position.volume > keptVolume + VOLUME_NOISE)
      return { why: 'the pause', isWhole: keptVolume === 0, limitsLoss: false };
    if (!plan?.sure) return null;
    const owed = (plan.volume * plan.sure.duePct) / 100 - closedByLevels;
    const isTradable = owed >= account.instrument(position.symbol).terms.volume_step - VOLUME_NOISE;
    return isTradable ? { why: 'its plan', isWhole: owed === Infinity, limitsLoss: false } : null;
  }
}
