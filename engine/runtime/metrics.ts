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
  // All turns are queued at once: taken one after another, a busy engine's scrape would time out.
  async function readViews() {
    const found = await Promise.all(
      roster.all().map((runner) => background.turn().then(() => runner.view())),
    );
    return found.filter((view) => view !== null);
  }
  let reading: ReturnType<typeof readViews> | undefined;
  const views = () => (reading ??= readViews().finally(() => (reading = undefined)));

  new Gauge({
    name: 'holdline_accounts',
    help: 'Accounts that this engine runs',
    labelNames: ['protection'],
    registers,
    async collect() {
      const found = (await views()).map(({ protection }) => protection);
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
      this.set((await views()).flatMap(({ positions }) => positions).filter(({ closing }) => closing).length);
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
