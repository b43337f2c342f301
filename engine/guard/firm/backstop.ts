import { ceilToStep, dec, floorToStep, larger, percentOf, type Decimal } from '../../../domain/decimal';
import { DAILY_REQUEST_CAP } from '../../../domain/firm/firms';
import { isBetter, movedInFavour } from '../../../domain/plans/levels';
import type { BrokerSymbol } from '../../broker';
import type { Holding } from '../account/holding';
import { LONGEST_LAG_MS } from '../account/lateNews';
import { answerOf } from '../closing/retcodes';
import type { Senders } from '../closing/senders';
import type { Plans } from '../plans/plans';
import { ruleExitsIn, type RuleExit } from '../rules/exitPrices';
import type { Situation } from '../rules/verdict';
import type { GuardState } from '../state';

/** The stop sits one step beyond our own exit and moves when it is two away, which is still within a 20 % margin. */
const STEP_PCT_OF_ALLOWANCE = 10;
const SMALLEST_STEP_PIPS = 2;
const LOOSEN_EVERY_MS = 1_000;
const TIGHTEN_EVERY_MS = 5_000;
const REFUSED_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 900_000;
/** The rest of the firm's daily requests are kept for closes and first stops. */
const TIGHTEN_UP_TO_REQUESTS = DAILY_REQUEST_CAP / 2;

export const isBackstop = ({ position: { sl }, notes }: Holding): boolean =>
  sl !== null && (notes.backstop?.prices.some((price) => sl.eq(price)) ?? false);

function tradersStop(holding: Holding): Decimal | null {
  if (!isBackstop(holding)) return holding.position.sl;
  const replaced = holding.notes.backstop?.traderStop;
  return replaced ? dec(replaced) : null;
}

/** Where the broker's stop should move to (0 removes it), or null to leave it. It is never looser than the trader's. */
function nextStop(holding: Holding, spec: BrokerSymbol, exits: RuleExit[]): Decimal | null {
  const { side, price, position } = holding;
  const beyond = (from: Decimal, distance: Decimal) => movedInFavour(side, from, distance.negated());
  const own = tradersStop(holding);
  const [first, ...others] = exits;
  if (!first) return isBackstop(holding) ? (own ?? dec(0)) : null;

  const exit = others.reduce(
    (nearest, next) => (isBetter(side, next.price, nearest.price) ? next : nearest),
    first,
  );
  const step = larger(
    percentOf(exit.span, STEP_PCT_OF_ALLOWANCE),
    dec(spec.pipSize).times(SMALLEST_STEP_PIPS),
  );
  const closestAllowed = beyond(price, dec(spec.stopsDistance).plus(spec.tickSize));
  const ideal = beyond(exit.price, step);
  const roundAway = side === 'buy' ? floorToStep : ceilToStep;
  const allowed = roundAway(isBetter(side, ideal, closestAllowed) ? closestAllowed : ideal, spec.tickSize);
  const wanted = own && isBetter(side, own, allowed) ? own : larger(allowed, dec(0));

  if (!position.sl) return wanted.gt(0) ? wanted : null;
  // Our own stop must not close a position that the rules now give more room.
  const firesEarly = isBackstop(holding) && isBetter(side, position.sl, exit.price);
  const isLoose = isBetter(side, wanted === own ? own : beyond(wanted, step), position.sl);
  return (firesEarly || isLoose) && !wanted.eq(position.sl) ? wanted : null;
}

const isFrozen = ({ price, position }: Holding, spec: BrokerSymbol) =>
  [position.sl, position.tp].some((level) => level?.minus(price).abs().lt(spec.freezeDistance));

/** Keeps a real stop-loss at the broker, so that a position is covered even when Holdline is not there. */
export class Backstop {
  private readonly lastRequests = new WeakMap<Holding, { at: number; refusals: number }>();

  constructor(
    private readonly state: GuardState,
    private readonly senders: Senders,
    private readonly plans: Plans,
  ) {}

  /** Sends one request at most, and only when nothing else is on its way: closes must find a free sender. */
  maintain(situation: Situation): void {
    const { state } = this;
    for (const holding of situation.holdings) this.noteTradersStop(holding);
    if (!this.senders.areIdle || !state.storageReachable || situation.account.watchOnly) return;
    if (!situation.limits.figures.day.rebuilt || state.book.ahead) return;
    const ruleExitOf = ruleExitsIn(situation);

    for (const holding of situation.holdings) {
      this.forgetOldStops(holding);
      const { spec, worth } = holding.market;
      if (!spec || !worth || holding.notes.intents.length > 0 || isFrozen(holding, spec)) continue;
      const exits = [ruleExitOf(holding)].filter((exit) => exit !== null);
      const planStop = this.plans.on(holding)?.fullStop()?.at;
      if (planStop) exits.push({ price: planStop, span: planStop.minus(holding.position.openPrice).abs() });
      const stop = nextStop(holding, spec, exits);
      if (stop && state.isDue(this.allowedAt(holding, stop))) return this.move(holding, stop);
    }
  }

  /** A request of ours that is on its way will overwrite a stop that the trader sets meanwhile, which we then put back. */
  private noteTradersStop(holding: Holding): void {
    const { backstop } = holding.notes;
    const stop = holding.position.sl?.toString();
    if (!backstop || !stop || isBackstop(holding) || backstop.traderStop === stop) return;
    backstop.traderStop = stop;
    // It gets time to be stored before we replace it, or a crash would forget it.
    this.state.out.record();
    this.lastRequests.set(holding, { refusals: 0, ...this.lastRequests.get(holding), at: this.state.now });
  }

  /** Once no request or list can still bring one back, a stop at a price that we have left is the trader's. */
  private forgetOldStops(holding: Holding): void {
    const { state } = this;
    const { backstop } = holding.notes;
    const isStanding = (price: string) => holding.position.sl?.eq(price);
    if (!backstop || backstop.prices.every(isStanding)) return;
    const lagEndsAt = Math.max(this.lastRequests.get(holding)?.at ?? 0, state.liveSince) + LONGEST_LAG_MS;
    if (!isStanding(backstop.prices.at(-1)!) && !state.isDue(lagEndsAt)) return;
    backstop.prices = backstop.prices.filter(isStanding);
    state.out.record();
  }

  private allowedAt(holding: Holding, stop: Decimal): number {
    const last = this.lastRequests.get(holding);
    const { sl } = holding.position;
    const tightens = sl !== null && !stop.isZero() && isBetter(holding.side, stop, sl);
    if (tightens && isBackstop(holding) && this.state.memory.day.requests >= TIGHTEN_UP_TO_REQUESTS)
      return Infinity;
    if (!last) return 0;
    if (last.refusals > 0)
      return last.at + Math.min(REFUSED_WAIT_MS * 2 ** (last.refusals - 1), LONGEST_WAIT_MS);
    return last.at + (sl && !tightens ? LOOSEN_EVERY_MS : TIGHTEN_EVERY_MS);
  }

  private move(holding: Holding, stop: Decimal): void {
    const { state } = this;
    const { ticket, symbol, sl, tp } = holding.position;
    const own = tradersStop(holding);
    const ours = [sl && isBackstop(holding) ? sl : null, own?.eq(stop) ? null : stop].filter(
      (price) => price !== null,
    );
    holding.notes.backstop = { prices: ours.map(String), traderStop: own && own.toString() };

    this.senders.send(
      { kind: 'stops', ticket, symbol, sl: stop.toNumber(), tp: tp?.toNumber() ?? 0 },
      ({ retcode }) => {
        const isSettled = ['done', 'gone'].includes(answerOf(retcode));
        const refusals = isSettled ? 0 : (this.lastRequests.get(holding)?.refusals ?? 0) + 1;
        this.lastRequests.set(holding, { at: state.now, refusals });
        if (refusals === 1) state.emit({ code: 'backstop_refused', params: { ...holding.named, retcode } });
      },
    );
  }
}
