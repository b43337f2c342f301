import { Broker } from '../core/broker';
import type { Clock } from '../core/clock';
import { followMarket } from '../core/ticks';
import { TICK_PERIOD } from '../prices/marketShape';
import { createHttpServer } from './http';
import { serveLink } from './link';
import { openStore } from './store';

export const systemClock: Clock = {
  now: Date.now,
  precise: () => performance.now(),
  after: (ms, task) => void setTimeout(task, ms),
};

function runMarket(broker: Broker): void {
  for (const account of broker.accounts.values()) if (account.terms.market) followMarket(account);
  setTimeout(runMarket, TICK_PERIOD - (Date.now() % TICK_PERIOD), broker);
}

interface BrokerSettings {
  port: number;
  linkPort: number;
  /** Where accounts are kept between starts. Without it they last as long as the process. */
  databaseUrl?: string;
}

/** Runs the broker for the rest of this process's life; `stop` saves what is left to save. */
export async function startBroker({ port, linkPort, databaseUrl }: BrokerSettings) {
  const broker = new Broker(systemClock);
  const store = databaseUrl ? await openStore(databaseUrl, broker) : null;
  const http = createHttpServer(broker, store?.add);
  runMarket(broker);
  return {
    linkPort: await serveLink(broker, linkPort),
    url: await http.listen({ host: '127.0.0.1', port }),
    stop: async () => store?.close(),
  };
}
