import type { AccountLive } from '../../../domain/account';
import type { GuardEffects, GuardInput } from '../../../engine/guard/contract';
import { markOf } from '../../../engine/ledger/magic';
import { amountOf, type AccountListener } from '../../broker/core/account';
import { Entry, OrderState, OrderType, Reason, type Deal, type Order } from '../../broker/core/records';
import type { World } from '../world';
import { Books, total, withPresentSwaps, type Moment } from './books';
import { Duties } from './duties';
import { checkFigures } from './figures';
import { Locks } from './locks';
import { Plans } from './plans';
import { Requests } from './requests';
import { POSSIBLY, Rulebook, SURELY } from './rulebook';
import { Sight } from './sight';
import { Streak } from './streak';

/**
 * Watches the broker and the guard's inputs and outputs, and works out for itself what should happen.
 * Whatever the broker's books have called for may be done; what the guard has also been shown must be.
 */
export class Referee implements AccountListener {
  readonly books: Books;
  readonly sight: Sight;
  readonly rulebook: Rulebook;
  readonly streak: Streak;
  readonly locks: Locks;
  readonly plans: Plans;
  readonly requests: Requests;
  readonly duties: Duties;
  /** Since the last poll. Null if the guard could not follow them, as when a deal came among them. */
  private unpolled: Moment[] | null = null;
  private wasChanged = false;
  private view: AccountLive | null = null;

  constructor(private readonly world: World) {
    this.books = new Books(world);
    this.sight = new Sight(world);
    this.rulebook = new Rulebook(world, this.books);
    this.streak = new Streak(this.rulebook);
    this.locks = new Locks(world);
    this.plans = new Plans(world);
    this.requests = new Requests(world);
    this.duties = new Duties(world);
    world.account.listeners.add(this);
  }

  deal(deal: Deal): void {
    const { world, locks } = this;
    world.note('broker books', deal);
    const { reduced, grown, addedVolume } = this.books.book(deal);
    const reason = deal.reason === Reason.Expert ? markOf(deal.magic)?.reason : undefined;
    this.unpolled = null;
    this.sight.onDeal(deal, reduced);
    this.rulebook.raisePeaks(POSSIBLY, world.account.balance, 0);
    if (deal.entry === Entry.InOut) world.count('reversal');
    if (deal.reason === Reason.StopLoss) world.count('broker_stop_filled');
    if (grown) locks.onEntry(grown, addedVolume, deal.order);
    if (reduced?.isOpen === false) this.streak.onTradeEnded(world.now, deal.ticket, reduced.net, reason);
    if (reduced && !reason) reduced.reducedByOthersAt = world.now;
    if (!reason) return;

    world.count(`close:${reason}`);
    this.requests.onFill(reduced ?? world.fail('added_exposure', 'A close opened a trade'), deal, reason);
    locks.onClosed(reason);
    if (grown) grown.isOvershoot = true;
  }

  orderDone({ type, state }: Order): void {
    const wasPending = type >= OrderType.BuyLimit && type <= OrderType.SellStop;
    if (wasPending && state === OrderState.Filled) this.world.count('pending_order_filled');
  }

  settled(changed: boolean): void {
    const { books } = this;
    this.rulebook.passTime();
    if (changed) this.noteCauses(books.repriced());
    const before = books.latest;
    const moment = books.takeMoment();
    if (changed) this.noteCauses(withPresentSwaps(before));
    this.noteCauses(moment);
    // A swap is booked between the quotes of one time, which are judged together.
    if (this.wasChanged && before.time === moment.time) this.unpolled?.pop();
    this.unpolled?.push(moment);
    this.wasChanged = changed;
  }

  onStep(input: GuardInput, effects: GuardEffects): void {
    const { world, rulebook, duties } = this;
    const { records, orders } = effects;
    world.count('step');
    this.view = null;
    rulebook.passTime();
    if (!effects.refusal) this.onObeyed(input);
    if (input.type === 'order_result') duties.onAnswer(input.orderId, input.result);
    this.sight.onStep(input, effects);
    if (!records) return;

    this.noteCauses(this.books.latest);
    const isRecovery = records.events.some(({ code }) => code === 'breach_recovered');
    for (const event of records.events) {
      world.note('guard says', event);
      world.count(event.code);
      this.locks.onEvent(event, isRecovery);
      if (event.code === 'plan_attached')
        this.plans.onAttached(records.plans.find(({ id }) => id === event.params.planId)!);
    }
    for (const { orderId, request } of orders) {
      world.note('guard sends', { orderId, ...request });
      if (request.kind === 'stops') world.count('backstop_moved');
      this.requests.check(request);
      duties.onSent(orderId, request);
    }
  }

  onStored(): void {
    for (const part of [this.sight, this.locks, this.plans]) part.onStored();
    for (const { doom } of this.books.open.values()) if (doom) doom.isStored = true;
  }

  onCrash(): void {
    for (const part of [this.sight, this.locks, this.plans, this.rulebook, this.duties]) part.onCrash();
    for (const trade of this.books.open.values()) if (!trade.doom?.isStored) trade.doom = null;
    this.unpolled = null;
  }

  /** Call it whenever the engine has heard all that the terminal has to say. */
  review(): void {
    const { world, sight, books, unpolled } = this;
    const { guard } = world.engine;
    this.rulebook.passTime();
    sight.onPolled(books.latest);
    this.unpolled = sight.isClear ? [] : null;
    // A guard whose alarm is due in this very millisecond has its step still to come.
    if (!guard || guard.wakeAt <= world.now) return;

    const hasStepped = !this.view;
    const view = (this.view ??= guard.view(world.now));
    this.locks.check(view);
    if (!sight.isFeedUp && view.protection !== 'blind')
      world.fail('wrong_figure', `With no feed it reads ${view.protection}`);
    if (!sight.isClear) return;
    this.rulebook.raisePeaks(SURELY, books.latest.balance, 0);
    for (const moment of unpolled?.length ? unpolled : [books.latest]) this.noteDuties(moment, view);
    if (hasStepped) checkFigures(world, view);
    this.duties.check();
  }

  private onObeyed(input: GuardInput): void {
    if (
      input.type === 'ticks' ||
      input.type === 'snapshot' ||
      input.type === 'clock' ||
      input.type === 'order_result'
    )
      return;
    this.world.count(input.type);
    this.locks.onObeyed(input);
    this.plans.onObeyed(input);
    if (input.type === 'save_rules') this.rulebook.onSave(input.save);
    if (input.type === 'rearm') this.rulebook.onRearm(input.marginPct);
    if (input.type === 'flatten') this.requests.onFlatten();
  }

  private noteCauses(truth: Moment): void {
    const { rulebook, books } = this;
    const { account } = this.world;
    const hidden = this.sight.hiddenMoney(truth);
    truth.hidden = Math.max(truth.hidden, hidden);
    const moment = { ...truth, doubt: truth.doubt + hidden };
    const shownBalance = account.balance - total([...account.lag.deals], amountOf);
    rulebook.raisePeaks(POSSIBLY, shownBalance, moment.balance + moment.floating + moment.doubt);
    for (const breach of rulebook.breachesAt(moment, POSSIBLY)) this.locks.giveCause(breach);

    for (const holding of moment.holdings) {
      if (rulebook.isOverCap(holding, POSSIBLY)) holding.trade.causes.add('per_trade');
      holding.trade.plan?.possible.see(holding.price);
    }
    for (const stale of account.lag.positions ?? []) {
      const trade = books.byTicket.get(stale.ticket);
      const pnl = account.profitOf(stale) + stale.swap;
      if (rulebook.isOverCap({ pnl, tolerance: truth.doubt }, POSSIBLY)) trade?.causes.add('per_trade');
      trade?.plan?.possible.see(account.closingPriceOf(stale));
    }
  }

  private noteDuties(moment: Moment, view: AccountLive): void {
    const { world, rulebook } = this;
    for (const breach of rulebook.breachesAt(moment, SURELY)) {
      const answers = breach === 'overall_loss' ? ['paused_overall'] : ['paused_overall', 'paused_daily'];
      if (!answers.includes(view.lockState)) world.fail('unanswered', `No lock follows a ${breach} breach`);
    }
    for (const holding of moment.holdings) {
      const { trade, price } = holding;
      // A position that is already being closed needs no second reason, and none shows while trading is blocked.
      const closing = view.positions.find(({ id }) => id === trade.position.identifier)?.closing;
      const isOpenTo = (reasons: RegExp) =>
        !this.duties.isTradingBlocked && (!closing || reasons.test(closing));
      if (isOpenTo(/per_trade/) && rulebook.isOverCap(holding, SURELY)) trade.doom ??= { isStored: false };
      const { plan } = trade;
      const counts = price !== plan?.first.price || world.now >= plan.first.countsFrom;
      if (counts && isOpenTo(/level|trailing/)) plan?.sure?.see(price);
    }
  }
}
