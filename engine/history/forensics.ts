import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '../../domain/duration';
import type { Deal, PastOrder } from '../broker';
import { isFlat, tradesOfPosition } from '../ledger/trades';
import type { HistoryContext } from './context';
import { loadDealsByPosition } from './dealStore';
import { lifeOf, watchesOf } from './excursion';
import { loadNotes, Notebook, storeNotes, type Notes } from './noteStore';
import { pastExtremes } from './pastExtremes';
import { pastFillFacts } from './pastFills';
import { PastPrices } from './pastPrices';
import { loadTradesToLookUp, rebuildTrades } from './tradeStore';

const BATCH_TRADES = 20;
const FRESH_MS = HOUR_MS;
/** After an older trade, rest this many times as long as it took, which leaves the terminal to the charts. */
const REST_FACTOR = 4;
const SHORTEST_REST_MS = 50;
const LONGEST_REST_MS = 2_000;

/** Reads what `known` lacks into `found`, which keeps what it has if a later read fails. */
async function investigate(
  context: HistoryContext,
  deals: Deal[],
  known: Notes,
  found: Notes,
): Promise<void> {
  const { broker, symbols } = context;
  const siblings = tradesOfPosition(deals);
  let orders: PastOrder[] | undefined;

  for (const trade of siblings.filter(isFlat)) {
    await symbols.fetch([trade.symbol]);
    const symbol = symbols.get(trade.symbol);
    const prices = symbol && new PastPrices(broker, trade.symbol, symbol.digits);

    for (const { deal } of [...trade.entries, ...trade.exits]) {
      if (known.seenFills[deal.ticket]?.latencyMs || known.foundFills[deal.ticket]?.requestedPrice) continue;
      orders ??= await broker.ordersOfPosition(trade.positionId);
      const order = orders.find(({ ticket }) => ticket === deal.order);
      const dealsOfOrder = deals.filter((other) => other.order === deal.order);
      found.foundFills[deal.ticket] = await pastFillFacts(deal, order, dealsOfOrder, prices);
    }

    const life = lifeOf(trade);
    if (!life || !prices || known.foundExtremes[trade.id]) continue;
    const extremes = await pastExtremes(trade, life, watchesOf(trade, siblings, known), prices);
    if (extremes) found.foundExtremes[trade.id] = extremes;
  }
}

/** Those that a trader has opened come first, then the newest. Somebody may be waiting for an urgent one. */
async function nextTrades({ db, accountId }: HistoryContext, opened: string[]) {
  const asked = opened.length > 0 ? await loadTradesToLookUp(db, accountId, BATCH_TRADES, opened) : [];
  if (asked.length > 0) return { due: asked, urgent: true };
  const waiting = await loadTradesToLookUp(db, accountId, BATCH_TRADES);
  const fresh = waiting.filter(({ closeTime }) => closeTime.getTime() > Date.now() - FRESH_MS);
  return fresh.length > 0 ? { due: fresh, urgent: true } : { due: waiting, urgent: false };
}

/**
 * Fills in slippage, latency, MFE and MAE from the broker's orders, ticks and bars, for the next few trades that
 * lack them. It stops early when `interrupted`, and answers null if there were none.
 */
export async function lookUpNextTrades(
  context: HistoryContext,
  interrupted: () => boolean,
  openedPositionIds: string[],
): Promise<{ urgent: boolean } | null> {
  const { db, accountId, broker, signal } = context;
  const { due, urgent } = await nextTrades(context, openedPositionIds);
  if (due.length === 0) return null;
  const batch = new Map(due.map(({ positionId, lookupsLeft }) => [positionId, lookupsLeft]));
  const dealsRead = await loadDealsByPosition(db, accountId, [...batch.keys()]);
  const known = await loadNotes(db, accountId, [...batch.keys()]);

  const timeOf = (deal: Deal) => broker.toUtc(deal.brokerTime);
  const found = new Notebook();
  const lookupsLeft = new Map<string, number>();
  for (const [positionId, tries] of batch) {
    const started = performance.now();
    // A stored time may date from before the broker's clock was known, and would lead to another hour's prices.
    const deals = (dealsRead.get(positionId) ?? []).map((deal) => ({ ...deal, time: timeOf(deal) }));
    try {
      await investigate(context, deals, known.of(positionId), found.of(positionId));
      lookupsLeft.set(positionId, 0);
    } catch (error) {
      // This throws too if the broker is out of reach, which is no reason to give a trade up.
      await broker.countDeals(Date.now() - FRESH_MS, Date.now());
      context.log.warn({ err: error, positionId }, "Could not read a trade's forensics");
      lookupsLeft.set(positionId, tries - 1);
      await sleep(LONGEST_REST_MS, null, { signal });
    }
    const clockWasCorrected = deals.some((deal) => deal.time !== timeOf(deal));
    if (clockWasCorrected) found.delete(positionId);
    signal.throwIfAborted();
    if (urgent) continue;
    if (interrupted()) break;
    const rest = Math.max(SHORTEST_REST_MS, REST_FACTOR * (performance.now() - started));
    await sleep(Math.min(rest, LONGEST_REST_MS), null, { signal });
  }

  await context.write(async (tx) => {
    await storeNotes(tx, accountId, found);
    const dealsByPosition = await loadDealsByPosition(tx, accountId, [...found.keys()]);
    for (const [positionId, deals] of dealsByPosition) {
      const grewMeanwhile = deals.length !== dealsRead.get(positionId)?.length;
      if (grewMeanwhile) lookupsLeft.delete(positionId);
    }
    await rebuildTrades(tx, accountId, {
      dealsByPosition,
      symbolOf: context.symbols.get,
      openPositionIds: context.openPositionIds(),
      lookupsLeft,
    });
  });
  return { urgent };
}
