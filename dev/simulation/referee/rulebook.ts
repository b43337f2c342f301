import type { FirmRules } from '../../../domain/firm/schema';
import type { LimitMode, Rules } from '../../../domain/rules';
import { DEFAULT_RESET } from '../../../domain/tradingDay';
import { MINUTE } from '../../broker/core/clock';
import type { World } from '../world';
import { total, type Books, type Holding, type Moment } from './books';
import { dayAt, type Day } from './days';

export type Breach = 'overall_loss' | 'daily_loss' | 'daily_profit';

/** Which way doubt counts. The guard may act on what is possibly so, and must on what is surely so. */
export const POSSIBLY = 1;
export const SURELY = -1;
type Certainty = typeof POSSIBLY | typeof SURELY;

const NOISE = 1e-6;
/** An estimate of the start equity is made at today's exchange rates. */
const ESTIMATE_SHARE = 0.03;

function isLooser(wanted: Rules, rules: Rules): boolean {
  const isRaised = (of: (rules: Rules) => string | number | null | undefined) =>
    Number(of(wanted) ?? Infinity) > Number(of(rules) ?? Infinity);
  return (
    isRaised(({ dailyLossLimit }) => dailyLossLimit) ||
    isRaised(({ dailyProfitTarget }) => dailyProfitTarget) ||
    isRaised(({ perTradeMax }) => perTradeMax) ||
    isRaised(({ streakCount }) => streakCount) ||
    isRaised(({ firm }) => firm?.daily?.pct) ||
    isRaised(({ firm }) => firm && -firm.marginPct) ||
    isRaised(({ commitMode }) => -commitMode) ||
    isRaised(({ backstop }) => -backstop) ||
    wanted.timezone !== rules.timezone
  );
}

/** The rules in force and what they say of a moment, as docs/rules.md words them. */
export class Rulebook {
  rules: Rules | null = null;
  changedAt = 0;
  day!: Day;
  /** The account at the reset, and whether the guard saw it then. */
  opening!: Moment;
  private wasOpeningSeen = false;
  private pending: Rules | null = null;
  /** By certainty: the highest that the account has been, and the highest that the guard has been shown. */
  private readonly peaks = {
    [POSSIBLY]: { none: 0, day_end_balance: 0, balance: 0, equity: 0 },
    [SURELY]: { none: 0, day_end_balance: 0, balance: 0, equity: 0 },
  };

  constructor(
    private readonly world: World,
    private readonly books: Books,
  ) {
    this.findDay();
  }

  /** How far the guard's start equity may be out. Nothing says what a position was worth once it has closed. */
  get openingDoubt(): number {
    const { holdings, hidden } = this.opening;
    const doubt = this.opening.doubt + (this.wasOpeningSeen ? 0 : hidden);
    if (this.wasOpeningSeen) return doubt;
    const isEstimated = this.world.referee.sight.isClear;
    const estimateOf = ({ trade, pnl, swap }: Holding) =>
      Math.abs(swap) + Math.abs(pnl - swap) * (isEstimated && trade.isOpen ? ESTIMATE_SHARE : 1);
    return doubt + total(holdings, estimateOf);
  }

  /** Returns whether a new day began. */
  passTime(): boolean {
    const { world, day } = this;
    if (world.now < day.end) return false;
    const { isFeedUp, isClear } = world.referee.sight;
    if (!isFeedUp) world.count('reset_while_blind');
    if (this.pending) [this.rules, this.changedAt] = [this.pending, world.now];
    this.pending = null;
    this.findDay();
    this.wasOpeningSeen = isClear && this.day.start === day.end;
    return true;
  }

  onSave(wanted: Rules): void {
    const { rules } = this;
    this.changedAt = this.world.now;
    this.pending = rules?.commitMode && isLooser(wanted, rules) ? wanted : null;
    if (this.pending) return;
    this.rules = wanted;
    if (wanted.timezone === rules?.timezone) return;
    if (rules) this.world.count('reset_moved');
    this.findDay();
  }

  onRearm(marginPct: string): void {
    const withMargin = (rules: Rules | null) => rules && { ...rules, firm: { ...rules.firm!, marginPct } };
    this.changedAt = this.world.now;
    this.rules = withMargin(this.rules);
    this.pending = withMargin(this.pending);
  }

  onCrash(): void {
    this.wasOpeningSeen = false;
    this.peaks[SURELY].equity = 0;
  }

  raisePeaks(certainty: Certainty, balance: number, equity: number): void {
    const peaks = this.peaks[certainty];
    peaks.balance = Math.max(peaks.balance, balance);
    peaks.equity = Math.max(peaks.equity, peaks.balance, equity);
  }

  peak(certainty: Certainty): number {
    const trail = this.rules?.firm?.overall?.trail ?? 'none';
    return Math.max(this.peaks[certainty][trail], this.world.account.terms.balance);
  }

  realizedAt({ balance, cash }: Moment): number {
    return balance - this.opening.balance - (cash - this.opening.cash);
  }

  breachesAt(moment: Moment, certainty: Certainty): Breach[] {
    const { rules, opening } = this;
    if (!rules) return [];
    const { firm } = rules;
    const slack = certainty * (moment.doubt + NOISE);
    const pnl = this.realizedAt(moment) + moment.floating;
    const equity = moment.balance + moment.floating - slack;
    const breaches: Breach[] = [];
    if (pnl - slack <= -this.inMoney(rules.dailyLossLimit, rules.dailyLossMode, certainty))
      breaches.push('daily_loss');
    if (pnl + slack >= Number(rules.dailyProfitTarget ?? Infinity)) breaches.push('daily_profit');
    if (!firm) return breaches;

    const peak = this.peak(certainty);
    const startEquity = opening.balance + opening.floating + certainty * this.openingDoubt;
    const baseSlack = (certainty * this.openingDoubt * Number(firm.daily?.pct ?? 0)) / 50;
    const today =
      this.dailyLevel(firm, opening.balance, startEquity) + moment.cash - opening.cash + baseSlack;
    if (equity <= this.overallLevel(firm, peak)) breaches.push('overall_loss');
    if (equity <= today) breaches.push('daily_loss');
    if (this.world.now >= this.day.end - MINUTE && moment.floating - slack < 0) {
      const nextDaily = this.dailyLevel(firm, moment.balance, equity);
      const nextOverall = this.overallLevel(firm, Math.max(peak, moment.balance));
      if (equity - slack <= Math.max(nextDaily, nextOverall)) breaches.push('daily_loss');
    }
    return breaches;
  }

  isOverCap({ pnl, tolerance }: Pick<Holding, 'pnl' | 'tolerance'>, certainty: Certainty): boolean {
    const { rules } = this;
    if (!rules?.perTradeMax) return false;
    return pnl - certainty * tolerance <= -this.inMoney(rules.perTradeMax, rules.perTradeMode, certainty);
  }

  private inMoney(limit: string, mode: LimitMode, certainty: Certainty): number {
    if (mode === 'money') return Number(limit);
    return (
      (Number(limit) * (this.opening.balance + this.opening.floating - certainty * this.openingDoubt)) / 100
    );
  }

  private dailyLevel({ daily, marginPct }: FirmRules, balance: number, equity: number): number {
    if (!daily) return -Infinity;
    const start = {
      initial: this.world.account.terms.balance,
      balance,
      equity,
      higher: Math.max(balance, equity),
    };
    const allowance = (start[daily.base] * Number(daily.pct)) / 100;
    return start[daily.anchor] - allowance * (1 - Number(marginPct) / 100);
  }

  private overallLevel({ overall, marginPct }: FirmRules, highest: number): number {
    if (!overall) return -Infinity;
    const initial = this.world.account.terms.balance;
    const peak = overall.trail === 'none' ? initial : highest;
    const allowance = ((overall.base === 'peak' ? peak : initial) * Number(overall.pct)) / 100;
    const floor = Math.min(peak - allowance, overall.stopsAtInitial ? initial : Infinity);
    return floor + (allowance * Number(marginPct)) / 100;
  }

  private findDay(): void {
    const reset = this.rules ?? DEFAULT_RESET;
    this.day = dayAt(this.world.now, reset);
    this.opening = this.books.before(this.day.start);
    this.wasOpeningSeen = false;
    const highest = this.books.highestDayEndBalance(reset, this.day.start);
    this.peaks[SURELY].day_end_balance = highest;
    this.peaks[POSSIBLY].day_end_balance = Math.max(highest, this.peaks[POSSIBLY].day_end_balance);
  }
}
