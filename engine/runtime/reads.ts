import type { Logger } from 'pino';
import type { BrokerHistory } from '../broker';
import type { GuardInput, GuardRead, HistorySummary, PricesRequest, SummaryRequest } from '../guard/contract';
import { pause } from './waiting';

const FIRST_RETRY_MS = 500;
const SLOWEST_RETRY_MS = 5_000;
const TRIES_FOR_A_PRICE = 3;

interface ReadSources {
  broker: BrokerHistory;
  summarise(request: SummaryRequest): Promise<HistorySummary>;
  isWanted(): boolean;
  log: Logger;
}

async function keepTrying<Value>(
  sources: ReadSources,
  read: () => Promise<Value>,
  tries = Infinity,
): Promise<Value | null> {
  for (let attempt = 1; sources.isWanted(); attempt += 1) {
    try {
      return await read();
    } catch (error) {
      if (attempt === 1 && sources.isWanted())
        sources.log.warn({ err: error }, 'A read for the guard failed');
      if (attempt >= tries) break;
      await pause(Math.min(attempt * FIRST_RETRY_MS, SLOWEST_RETRY_MS));
    }
  }
  return null;
}

/** Each symbol stands alone, so one without history costs the others nothing. */
async function readPrices(sources: ReadSources, { at, symbols }: PricesRequest): Promise<GuardInput> {
  const quotes = await Promise.all(
    symbols.map((symbol) => keepTrying(sources, () => sources.broker.quoteAt(symbol, at), TRIES_FOR_A_PRICE)),
  );
  return { type: 'prices', at, quotes: quotes.filter((quote) => quote !== null) };
}

async function readHistory(
  broker: BrokerHistory,
  { since, openPositionIds, withOrders }: GuardRead & { type: 'history' },
): Promise<GuardInput> {
  const deals = await broker.recentDeals(since, openPositionIds);
  const orders = await Promise.all(
    (withOrders ? openPositionIds : []).map((id) => broker.ordersOfPosition(id)),
  );
  return { type: 'history', deals, orders: orders.flat() };
}

/** Never rejects. Null means that the account stopped before there was an answer. */
export function answerRead(sources: ReadSources, read: GuardRead): Promise<GuardInput | null> {
  if (read.type === 'prices') return readPrices(sources, read);
  return keepTrying<GuardInput>(sources, async () =>
    read.type === 'history'
      ? readHistory(sources.broker, read)
      : { ...read, summary: await sources.summarise(read.request) },
  );
}
