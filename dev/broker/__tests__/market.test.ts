import { DEMO_ACCOUNTS } from '../../seed/accounts';
import { inventHistory } from '../../seed/history';
import { restoreState, saveState } from '../core/saving';
import { followMarket, movePrice } from '../core/ticks';
import { desk, NOON } from './desk';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

function barsFrom(ticks, period) {
  const bars = new Map();
  for (const { time, bid } of ticks) {
    const start = time - (time % period);
    const bar = bars.get(start) ?? { time: start, open: bid, high: bid, low: bid };
    bars.set(start, {
      ...bar,
      high: bid > bar.high ? bid : bar.high,
      low: bid < bar.low ? bid : bar.low,
      close: bid,
    });
  }
  return [...bars.values()];
}

test('every timeframe agrees with the ticks, through a move made by hand and in the forming bar', () => {
  const { account, clock } = desk({ market: true });
  movePrice(account, 'XAUUSD', -25, 90);
  clock.advance(7 * MINUTE + 12_345);
  const { history } = account.instrument('XAUUSD');
  const ticks = history.ticks(Date.UTC(2027, 0, 5), Infinity, Infinity);

  for (const minutes of [1, 5, 15, 60, 240, 1440]) {
    const expected = barsFrom(ticks, minutes * MINUTE);
    expect(history.bars(minutes * MINUTE, account.time, expected.length)).toMatchObject(expected);
  }
  expect(history.bars(DAY, account.time, 5000)).toHaveLength(5000);
});

test('after a restart, the history holds the ticks that were sent', () => {
  const { account, clock } = desk({ market: true });
  const sent = [];
  account.listeners.add({ tick: (symbol, quote) => symbol === 'EURUSD' && sent.push(quote), settled() {} });
  movePrice(account, 'EURUSD', 0.002, 5);
  for (const ms of [1000, 2500, 6500]) {
    clock.advance(ms);
    followMarket(account);
  }

  const restarted = desk({ market: true }, NOON + DAY).account;
  restoreState(restarted, JSON.parse(JSON.stringify(saveState(account))));
  expect(sent).toHaveLength(10);
  expect(restarted.instrument('EURUSD').history.ticks(sent[0].time, Infinity, 10)).toEqual(sent);
});

test("a test account's past fills lie on the market's own prices, and add up to its balance", () => {
  const [{ terms, habits }] = DEMO_ACCOUNTS;
  const { deals, balance } = inventHistory(terms, { ...habits, days: 7 }, NOON);
  const { account } = desk({ market: true });
  const fills = deals.filter(({ symbol }) => symbol);

  expect(fills.length).toBeGreaterThan(15);
  for (const { symbol, type, time_msc, price } of fills) {
    expect(price).toBe(account.instrument(symbol).market.quoteAt(time_msc)[type === 0 ? 'ask' : 'bid']);
  }
  expect(deals.reduce((sum, deal) => sum + deal.profit + deal.commission, 0)).toBeCloseTo(balance, 2);
});
