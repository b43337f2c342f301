import type { BrokerSymbol } from '../../broker';

/** A request's `type_filling`. A symbol's `filling_mode` numbers the same policies differently, as bits. */
const Filling = { FillOrKill: 0, ImmediateOrCancel: 1, Return: 2 } as const;
const AllowedBit = { FillOrKill: 1, ImmediateOrCancel: 2 } as const;
const MARKET_EXECUTION = 2;

export const FILLING_COUNT = Object.keys(Filling).length;

/** Picks each symbol's filling policy, and remembers when a broker refuses the one that it advertises. */
export class Fillings {
  private readonly learnt = new Map<string, number>();

  of(symbol: string, spec: BrokerSymbol | null): number {
    const learnt = this.learnt.get(symbol);
    if (learnt !== undefined) return learnt;
    // Part of a close is better than none of it.
    if (!spec || spec.fillingModes & AllowedBit.ImmediateOrCancel) return Filling.ImmediateOrCancel;
    const takesFillOrKill =
      spec.fillingModes & AllowedBit.FillOrKill || spec.executionMode < MARKET_EXECUTION;
    return takesFillOrKill ? Filling.FillOrKill : Filling.Return;
  }

  noteRefused(symbol: string, filling: number): void {
    this.learnt.set(symbol, (filling + FILLING_COUNT - 1) % FILLING_COUNT);
  }
}
