import { setTimeout as sleep } from 'node:timers/promises';
import type { BrokerLink, BrokerSnapshot, Deal, FeedEvent, Tick } from '../broker';
import type { Bridge } from '../mt5/bridge';
import { symbolRecord } from '../mt5/records';

const PROBE_MS = 60_000;

/** Everything that the link has fed so far. */
export class Observations {
  snapshot: BrokerSnapshot | null = null;
  readonly ticks: Tick[] = [];
  readonly deals: Deal[] = [];
  /** Snapshots whose balance moved without a deal to explain it. */
  unexplainedBalances = 0;
  losses = 0;
  learntClock: unknown = null;

  take(event: FeedEvent): void {
    if (event.type === 'ticks') this.ticks.push(...event.ticks);
    if (event.type === 'lost') this.losses += 1;
    if (event.type !== 'snapshot') return;
    const { balance, deals } = event.snapshot;
    if (this.snapshot && !this.snapshot.balance.eq(balance) && deals.length === 0)
      this.unexplainedBalances += 1;
    this.snapshot = event.snapshot;
    this.deals.push(...deals);
  }
}

/** An account under examination: the engine's own link to it, and one more process for raw calls. */
export interface Patient {
  link: BrokerLink;
  probe: Bridge;
  seen: Observations;
  symbol: string;
}

export const ask = ({ probe }: Pick<Patient, 'probe'>, name: string, ...args: unknown[]): Promise<unknown> =>
  probe.call({ name, args }, PROBE_MS);

export const readSymbol = async (patient: Patient) =>
  symbolRecord.loose().parse(await ask(patient, 'symbol_info', patient.symbol));

export async function comesTrue(condition: () => boolean, withinMs: number): Promise<boolean> {
  const deadline = performance.now() + withinMs;
  while (!condition() && performance.now() < deadline) await sleep(5);
  return condition();
}
