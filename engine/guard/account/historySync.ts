import { sumOf } from '../../../domain/decimal';
import type { Deal } from '../../broker';
import { balanceChangeOf } from '../../ledger/deals';
import { DEAL_WINDOW_MS, type HistorySummary, type SummaryRequest } from '../contract';
import { beganBlind } from '../locks/keptExposure';
import type { GuardState } from '../state';
import { anchorDay, dayUnder, estimateOpening, figuresOf, resetOf, type DayFigures } from './day';
import { areAllDealsOf, lacksAClose, LONGEST_LAG_MS } from './lateNews';

/** Time for a deal that is merely late to arrive by itself. */
const UNEXPLAINED_GRACE_MS = 1_000;
const SECOND_LOOK_MS = 10_000;

/** Decides when to read the broker's history, and keeps the day in step with the answers. */
export class HistorySync {
  private isReading = false;
  private isImported = false;
  private isAnchorOwed = false;
  private secondLookAt = Infinity;
  private unexplainedSince = Infinity;

  constructor(private readonly state: GuardState) {}

  onFeedUp(): void {
    if (this.state.memory.day.openingBalance === null) anchorDay(this.state);
    this.read();
  }

  onImported(): void {
    this.isImported = true;
    this.secondLookAt = this.state.now;
  }

  /** A deal made just before the reset can come after it, and its money then belongs to the day's start. */
  onDeals(added: Deal[]): void {
    const { state } = this;
    const { day } = state.memory;
    if (this.isAnchorOwed && state.isHistoryCurrent && state.book.awaited.expiresAt === Infinity) {
      this.isAnchorOwed = false;
      // Money that a position's missing deal moved would pass for part of the day's start.
      this.secondLookAt = state.now;
      const isExplained = state.book.holdings.every((held) =>
        areAllDealsOf(state.deals.of(held.position.id), held),
      );
      if (isExplained && !lacksAClose(state) && anchorDay(state)) this.completeDay();
    }
    const yesterdays = added.filter(({ time }) => time < day.start && time >= day.start - LONGEST_LAG_MS);
    if (yesterdays.length === 0 || !state.isHistoryCurrent) return;
    if (figuresOf(state, day)?.unexplained.eq(sumOf(yesterdays, balanceChangeOf))) anchorDay(state);
    this.completeDay();
  }

  /** Call it once the answer's deals are in the window. */
  onHistory(): void {
    const { state } = this;
    const { day } = state.memory;
    this.isReading = false;
    this.unexplainedSince = Infinity;
    if (state.blind) return;
    state.isHistoryCurrent = true;
    // While a deal is known to be on its way, the balance is no guide to the day's start.
    const canAnchor = !day.rebuilt || state.book.awaited.expiresAt === Infinity;
    this.isAnchorOwed = !canAnchor;
    if ((canAnchor && anchorDay(state)) || !day.rebuilt) {
      this.secondLookAt = Math.min(this.secondLookAt, state.now + SECOND_LOOK_MS);
    }
    day.rebuilt = true;
    this.completeDay();
  }

  onSummary(request: SummaryRequest, summary: HistorySummary): void {
    if (JSON.stringify(request) !== JSON.stringify(this.summaryRequest())) return;
    const { memory, out } = this.state;
    memory.firstDeposit = summary.firstDeposit;
    memory.daysTraded = summary.daysTraded;
    memory.peaks.history.balance = summary.peakBalance ?? '0';
    memory.peaks.history.dayEndBalance = summary.peakDayEndBalance ?? '0';
    out.record();
  }

  /** Moves to the day that holds this moment, after a reset or a change of the reset time. */
  moveDay(): void {
    const { state } = this;
    state.memory.day = dayUnder(state, resetOf(state));
    const openIds = Object.values(state.memory.positions).map((notes) => notes.positionId);
    state.deals.forgetBefore(state.now - DEAL_WINDOW_MS, new Set(openIds));
    this.completeDay();
  }

  /** Reads again when the balance and the deals have disagreed for a while. */
  check({ unexplained }: DayFigures): void {
    const { state } = this;
    const agrees = unexplained.isZero() && state.book.awaited.expiresAt === Infinity;
    this.unexplainedSince = agrees ? Infinity : Math.min(this.unexplainedSince, state.now);
    const readAt = Math.min(this.secondLookAt, this.unexplainedSince + UNEXPLAINED_GRACE_MS);
    if (!this.isReading && state.isDue(readAt)) this.read();
  }

  private read(): void {
    const { book, memory, out, now } = this.state;
    this.isReading = true;
    this.secondLookAt = Infinity;
    const openPositionIds = book.holdings.map((holding) => holding.position.id);
    const withOrders = memory.kept !== null && beganBlind(memory.kept);
    out.reads.push({ type: 'history', since: now - DEAL_WINDOW_MS, openPositionIds, withOrders });
  }

  private completeDay(): void {
    const { out, memory } = this.state;
    const prices = estimateOpening(this.state, memory.day);
    if (prices) out.reads.push({ type: 'prices', ...prices });
    const request = this.summaryRequest();
    if (request) out.reads.push({ type: 'summary', request });
    out.record();
  }

  /** Half an import has gaps, and balances worked out across them could make a peak that never was. */
  private summaryRequest(): SummaryRequest | null {
    const { day, peaks } = this.state.memory;
    if (!this.isImported || !day.rebuilt || day.openingBalance === null) return null;
    return {
      reset: resetOf(this.state),
      before: day.start,
      balanceThen: day.openingBalance,
      peaksSince: peaks.since,
    };
  }
}
