import { dec, smaller, ZERO, type Decimal } from '../../../domain/decimal';
import { closableVolume } from '../../../domain/plans/levels';
import type { OrderResult } from '../../broker';
import { compareTickets } from '../../ledger/deals';
import { magicOf } from '../../ledger/magic';
import type { Holding } from '../account/holding';
import type { CloseIntent, Receipt } from '../memory';
import type { GuardState } from '../state';
import { FILLING_COUNT, type Fillings } from './fillings';
import { RETRY_MS } from './gates';
import { isClosingWhole, isWhole } from './intents';
import { Job, type Attempt } from './job';
import type { Answer } from './retcodes';

const MAX_REQUOTES = 3;
/** Connected time in which a close that may have filled shows in the deals or the positions. */
const UNKNOWN_SETTLES_MS = 3_000;
/** The broker said that it filled, so a partial close waits much longer before it is doubted. */
const DONE_SETTLES_MS = 15_000;

/** A close that may have filled and that the broker has not shown yet. */
interface Unconfirmed {
  receipt: Receipt;
  /** What is left if it did fill. */
  leaves: Decimal;
  answeredAt: number;
  isDone: boolean;
}

/** Takes one position down to its intent's target, without ever closing the same volume twice. */
export class CloseJob extends Job {
  private unconfirmed: Unconfirmed | null = null;
  private quickRetries = { requote: 0, wrong_filling: 0 };

  constructor(
    private readonly state: GuardState,
    private readonly fillings: Fillings,
    public holding: Holding,
    public intent: CloseIntent,
  ) {
    super();
  }

  get symbol(): string {
    return this.holding.position.symbol;
  }

  get rank(): number {
    return this.state.book.snapshot?.fifo ? this.holding.position.openTime : this.holding.pnl.toNumber();
  }

  readyAt(): number {
    this.forgetWhatHasShown();
    const { state, unconfirmed } = this;
    if (this.isBehindOlder()) return Infinity;
    const connectedFor = (ms: number) => Math.max(unconfirmed?.answeredAt ?? 0, state.liveSince) + ms;
    const isBeingFilled = state.book.snapshot?.orders.some(
      (order) => !order.pending && order.positionId === this.holding.position.id,
    );

    if (isWhole(this.intent)) {
      // More than a position holds is refused on a hedging account, but could reverse it on a netting one.
      if (!state.book.snapshot?.netting || unconfirmed?.leaves.gt(0)) return this.notBefore;
      if (unconfirmed) return connectedFor(isBeingFilled ? DONE_SETTLES_MS : UNKNOWN_SETTLES_MS);
      // The last engine may have died with a close on its way.
      return Math.max(this.notBefore, isBeingFilled ? state.resumedAt + DONE_SETTLES_MS : 0);
    }

    if (isBeingFilled || this.nextVolume(this.holding.volume).isZero()) return Infinity;
    if (unconfirmed) return connectedFor(unconfirmed.isDone ? DONE_SETTLES_MS : UNKNOWN_SETTLES_MS);
    return Math.max(this.notBefore, state.resumedAt + UNKNOWN_SETTLES_MS);
  }

  attempt(): Attempt {
    const { state, holding, intent, symbol, unconfirmed } = this;
    const { position, notes } = holding;
    const trustsLast = isWhole(intent) && unconfirmed?.leaves.gt(0);
    const held = unconfirmed && trustsLast ? smaller(holding.volume, unconfirmed.leaves) : holding.volume;
    if (!trustsLast) this.giveUpOnLast();

    const volume = this.nextVolume(held);
    const magic = magicOf(intent.mark);
    const filling = this.fillings.of(symbol, holding.market.spec);
    const { decidedPrice } = intent;
    const receipt = { magic, volume: volume.toString(), decidedPrice, sentAt: state.now, filledAt: null };
    notes.receipts.push(receipt);
    const { ticket, side } = position;
    const price = holding.price.toNumber();
    return {
      request: {
        kind: 'close',
        ticket,
        symbol,
        side,
        volume: volume.toNumber(),
        price,
        filling,
        magic,
        comment: 'Holdline',
      },
      onAnswer: (answer, result) => {
        if (answer === 'wrong_filling') this.fillings.noteRefused(symbol, filling);
        if (answer === 'done' || answer === 'unknown') this.awaitFill(receipt, held, volume, answer, result);
        else this.onRefused(receipt, answer);
        if (answer === 'done' || answer === 'gone') return;
        const params = { ...holding.named, retcode: result.retcode, attempt: this.failures };
        state.emit({ code: answer === 'unknown' ? 'close_unconfirmed' : 'close_refused', params });
      },
    };
  }

  private awaitFill(
    receipt: Receipt,
    held: Decimal,
    sent: Decimal,
    answer: Answer,
    result: OrderResult,
  ): void {
    const { now } = this.state;
    const isDone = answer === 'done';
    const filled = isDone && result.volume > 0 ? smaller(dec(result.volume), sent) : sent;
    receipt.volume = filled.minus(sent).plus(receipt.volume).toString();
    if (dec(receipt.volume).lte(0)) this.dropReceipt(receipt);
    if (isDone && result.dealt) receipt.filledAt = now;
    if (!isDone) receipt.lostAt = now;

    const leaves = held.minus(filled);
    this.unconfirmed = { receipt, leaves, answeredAt: now, isDone };
    this.quickRetries = { requote: 0, wrong_filling: 0 };
    if (!isDone) this.notBefore = leaves.gt(0) && !isWhole(this.intent) ? now : now + RETRY_MS;
    else this.notBefore = leaves.gt(0) ? now : now + UNKNOWN_SETTLES_MS;
  }

  private onRefused(receipt: Receipt, answer: Answer): void {
    this.dropReceipt(receipt);
    const isQuick =
      (answer === 'requote' && ++this.quickRetries.requote <= MAX_REQUOTES) ||
      (answer === 'wrong_filling' && ++this.quickRetries.wrong_filling < FILLING_COUNT);
    const waitMs = answer === 'gone' ? UNKNOWN_SETTLES_MS : RETRY_MS;
    this.notBefore = this.state.now + (isQuick ? 0 : waitMs);
  }

  /** Once the last attempt's deals have come, whatever is left was added since, and need not wait. */
  private forgetWhatHasShown(): void {
    const { state, holding, unconfirmed } = this;
    if (!unconfirmed || holding.notes.receipts.includes(unconfirmed.receipt)) return;
    // With older deals missing, this one's may not have been taken off a lagging position.
    if (!state.isHistoryCurrent && holding.volume.gt(unconfirmed.leaves)) return;
    this.unconfirmed = null;
    // An earlier attempt whose reply was lost keeps its own time to show.
    const lostAt = Math.max(...holding.notes.receipts.map((each) => each.lostAt ?? -Infinity));
    const mayReverse = state.book.snapshot?.netting && lostAt >= state.resumedAt;
    this.notBefore = mayReverse ? Math.max(lostAt, state.liveSince) + UNKNOWN_SETTLES_MS : 0;
  }

  /** Earlier attempts, the last engine's too, have shown by now or never filled. Their receipts would take this one's deals. */
  private giveUpOnLast(): void {
    const { state, holding, unconfirmed } = this;
    this.unconfirmed = null;
    if (state.isHistoryCurrent && !state.book.awaited.has(holding.key)) holding.notes.receipts = [];
    else if (unconfirmed && holding.volume.gt(unconfirmed.leaves)) this.dropReceipt(unconfirmed.receipt);
  }

  private dropReceipt(receipt: Receipt): void {
    const { notes } = this.holding;
    notes.receipts = notes.receipts.filter((other) => other !== receipt);
  }

  private nextVolume(held: Decimal): Decimal {
    const { spec } = this.holding.market;
    const wanted = held.minus(this.intent.target);
    if (wanted.lte(0)) return ZERO;
    return spec ? closableVolume(smaller(wanted, dec(spec.volumeMax)), held, spec) : wanted;
  }

  /** Under FIFO, closing an older position that broke no rule would be a wrong close, so the trader is told instead. */
  private isBehindOlder(): boolean {
    if (!this.state.book.snapshot?.fifo) return false;
    const { position, notes, market, named } = this.holding;
    const older = market.held.filter(
      ({ position: other }) =>
        (other.openTime - position.openTime || compareTickets(other.id, position.id)) < 0,
    );
    if (!notes.toldOfFifo && !older.every((other) => isClosingWhole(this.state, other))) {
      notes.toldOfFifo = true;
      this.state.emit({ code: 'close_blocked_by_fifo', params: named });
    }
    return older.length > 0;
  }
}
