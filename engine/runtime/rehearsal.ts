import { randomUUID } from 'node:crypto';
import { dec, ZERO } from '../../domain/decimal';
import type { PlanDraft } from '../../domain/plans/schema';
import { rulesInputSchema } from '../../domain/rules';
import type { BrokerPosition, BrokerSymbol } from '../broker';
import type { GuardInput } from '../guard/contract';
import { Guard } from '../guard/guard';
import { toMt5Request } from '../mt5/orderRequest';
import type { Background } from './background';

/**
 * Breaches are rare, and V8 compiles a function only when it first runs and forgets one that has long been idle.
 * A real breach would spend milliseconds on that, so a guard that is joined to nothing goes through one first.
 */

const AT_START = 30;
const EVERY_MS = 5_000;

const symbol: BrokerSymbol = {
  name: 'EURUSD',
  description: '',
  digits: 5,
  pipSize: '0.0001',
  tickSize: '0.00001',
  volumeMin: '0.01',
  volumeMax: '100',
  volumeStep: '0.01',
  fillingModes: 3,
  executionMode: 2,
  tradeMode: 4,
  stopsDistance: '0',
  freezeDistance: '0',
};
const worth = { gain: dec(100_000), loss: dec(100_000), conversion: null };
const ENTRY = dec('1.1');

const save = rulesInputSchema.parse({
  dailyLossLimit: 900,
  dailyLossMode: 'money',
  perTradeMax: 400,
  perTradeMode: 'money',
});
const draft: PlanDraft = {
  symbol: symbol.name,
  side: 'buy',
  positionId: '1',
  pipSize: null,
  trailDistancePips: '15',
  trailActivationPips: null,
  levels: [{ kind: 'sl', trigger: '10', triggerUnit: 'pips', closePct: '50', breakEven: false }],
};
/** They reach nothing, the level, the trail, the per-trade cap and the daily limit in turn. */
const BIDS = [1.1, 1.099, 1.098, 1.097, 1.095];

const positionOf = (id: string, volume: string, now: number): BrokerPosition => ({
  id,
  ticket: id,
  symbol: symbol.name,
  side: 'buy',
  volume: dec(volume),
  openPrice: ENTRY,
  openTime: now,
  updateTime: now,
  sl: null,
  tp: null,
  currentPrice: ENTRY,
  profit: ZERO,
  swap: ZERO,
  byExpert: false,
});

/** Answers the requests that it would have sent. */
export function rehearse(now: number) {
  const positions = [positionOf('1', '0.5', now), positionOf('2', '1.5', now), positionOf('3', '0.5', now)];
  const account = {
    currency: 'USD',
    currencyDigits: 2,
    balance: dec(10_000),
    credit: ZERO,
    netting: false,
    fifo: false,
  };
  const inputs: GuardInput[] = [
    { type: 'symbols', symbols: [{ symbol, worth }] },
    {
      type: 'snapshot',
      snapshot: { tradeBlock: null, positions, orders: [], deals: [], ...account },
      receivedAt: 0,
    },
    { type: 'history', deals: [] },
    { type: 'save_rules', save },
    { type: 'create_plan', planId: 'plan', draft, symbol },
    ...BIDS.map((bid): GuardInput => ({
      type: 'ticks',
      ticks: [{ symbol: symbol.name, time: now, bid, ask: bid }],
      receivedAt: 0,
    })),
  ];
  const guard = new Guard(
    {
      accountId: 'rehearsal',
      memory: null,
      deals: [],
      startBalance: null,
      senders: BIDS.length,
      newId: randomUUID,
    },
    now,
  );
  return inputs.flatMap((input) => guard.step(input, now).orders.map(({ request }) => toMt5Request(request)));
}

/** Answers the function that stops it. */
export function keepRehearsing(background: Background): () => void {
  for (let round = 0; round < AT_START; round++) rehearse(Date.now());
  const timer = setInterval(() => void background.turn().then(() => rehearse(Date.now())), EVERY_MS);
  return () => clearInterval(timer);
}
