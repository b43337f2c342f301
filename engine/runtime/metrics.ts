import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import { PROTECTIONS } from '../../domain/account';
import type { EngineContext } from './context';
import type { Roster } from './roster';

export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    reaction: new Histogram({
      name: 'holdline_reaction_seconds',
      help: 'From receiving what breached a rule to sending the first close',
      buckets: [0.0001, 0.00025, 0.0005, 0.001, 0.002, 0.005, 0.01, 0.05, 0.25],
      registers,
    }),
    requests: new Counter({
      name: 'holdline_trade_requests_total',
      help: "Trade requests sent, by the broker's answer",
      labelNames: ['kind', 'retcode'],
      registers,
    }),
    faults: new Counter({
      name: 'holdline_account_faults_total',
      help: 'Accounts that had to be restarted, or could not be started',
      registers,
    }),
  };
}

/** Gauges that are read off the running accounts at each scrape, so that they cost nothing in between. */
export function addGauges({ metrics, lease, background }: EngineContext, roster: Roster): void {
  const registers = [metrics.registry];
  async function* views() {
    for (const runner of roster.all()) {
      await background.turn();
      const view = runner.view();
      if (view) yield view;
    }
  }

  new Gauge({
    name: 'holdline_accounts',
    help: 'Accounts that this engine runs',
    labelNames: ['protection'],
    registers,
    async collect() {
      const found: string[] = [];
      for await (const { protection } of views()) found.push(protection);
      for (const protection of PROTECTIONS) {
        this.set({ protection }, found.filter((each) => each === protection).length);
      }
    },
  });
  new Gauge({
    name: 'holdline_closes_outstanding',
    help: 'Positions that should be closed and are not yet',
    registers,
    async collect() {
      let count = 0;
      for await (const { positions } of views()) count += positions.filter(({ closing }) => closing).length;
      this.set(count);
    },
  });
  new Gauge({
    name: 'holdline_unstored_steps',
    help: 'Steps whose records are waiting for PostgreSQL',
    registers,
    collect() {
      this.set(roster.all().reduce((count, { recorder }) => count + recorder.unstoredSteps, 0));
    },
  });
  new Gauge({
    name: 'holdline_lease_held',
    help: '1 while the heartbeat reaches PostgreSQL',
    registers,
    collect() {
      this.set(Number(lease.isHeld()));
    },
  });
}
