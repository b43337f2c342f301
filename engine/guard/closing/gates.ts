import type { Answer } from './retcodes';

export const RETRY_MS = 1_000;
/** Firms punish about 2,000 requests a day, which one a second spends in 34 minutes. */
const SLOW_AFTER_MS = 60_000;
const SLOW_RETRY_MS = 300_000;

interface Gate {
  answer: Answer;
  since: number;
  triedAt: number;
  opensAt: number;
}

/** Symbols on which the broker refuses everything. One request probes each, however many positions wait. */
export class Gates {
  private readonly gates = new Map<string, Gate>();

  get isTradingDisabled(): boolean {
    return this.gates.size > 0 && [...this.gates.values()].some((gate) => gate.answer === 'trading_disabled');
  }

  opensAt(symbol: string): number | undefined {
    return this.gates.get(symbol)?.opensAt;
  }

  noteAnswer(symbol: string, answer: Answer, now: number): void {
    if (answer !== 'market_closed' && answer !== 'trading_disabled' && answer !== 'too_many_requests') {
      this.gates.delete(symbol);
      return;
    }
    const earlier = this.gates.get(symbol);
    const since = earlier?.answer === answer ? earlier.since : now;
    const isSlow = answer !== 'too_many_requests' && now - since >= SLOW_AFTER_MS;
    this.gates.set(symbol, {
      answer,
      since,
      triedAt: now,
      opensAt: now + (isSlow ? SLOW_RETRY_MS : RETRY_MS),
    });
  }

  /** A new quote is the sign that a closed market may have opened. */
  noteTick(symbol: string): void {
    const gate = this.gates.get(symbol);
    if (gate?.answer === 'market_closed') gate.opensAt = gate.triedAt + RETRY_MS;
  }

  /** Something has changed, so a request could succeed: try at the usual pace again. */
  hurry(): void {
    for (const gate of this.gates.values()) gate.opensAt = gate.triedAt + RETRY_MS;
  }

  keepOnly(isWaitedOn: (symbol: string) => boolean): void {
    for (const symbol of this.gates.keys()) if (!isWaitedOn(symbol)) this.gates.delete(symbol);
  }
}
