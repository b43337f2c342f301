import type { GuardReason } from '../../../domain/closeReason';
import { MINUTE } from '../../broker/core/clock';
import { dayAt } from './days';
import type { Rulebook } from './rulebook';

const FOR_A_LOCK = ['locked', 'daily_loss', 'daily_profit', 'overall_loss'];

export interface Cooldown {
  /** Of the last loss's deal. */
  time: number;
  ticket: string;
  until: number;
}

/** Counts losses in a row from the broker's own trades. */
export class Streak {
  private readonly completed: Cooldown[] = [];
  private uncounted: { time: number; ticket: string; cents: number }[] = [];

  constructor(private readonly rulebook: Rulebook) {}

  onTradeEnded(time: number, ticket: string, net: number, closedFor: GuardReason | undefined): void {
    if (!FOR_A_LOCK.includes(closedFor ?? ''))
      this.uncounted.push({ time, ticket, cents: Math.round(net * 100) });
  }

  count(): Cooldown[] {
    const { rules, day } = this.rulebook;
    if (!rules?.streakCount || this.uncounted.length < rules.streakCount) return this.completed;
    const yesterday = dayAt(day.start - 1, rules).start;
    let losses: number[] = [];
    for (const trade of this.uncounted) {
      const { time, cents } = trade;
      if (time < Math.max(yesterday, this.completed.at(-1)?.until ?? 0)) continue;
      if (cents > 0 || (time >= day.start && losses[0]! < day.start)) losses = [];
      if (cents >= 0 || losses.push(time) < rules.streakCount) continue;
      this.completed.push({ ...trade, until: time + rules.cooldownMinutes * MINUTE });
      this.uncounted = this.uncounted.slice(this.uncounted.indexOf(trade) + 1);
      losses = [];
    }
    return this.completed;
  }
}
