import fc from 'fast-check';
import { createMarketData } from '..';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const MONDAY = Date.parse('2025-11-10T00:00:00Z');

/** Bars that open on the broker's grid, two hours ahead of UTC, on weekdays only. */
function weekdayBars(count, barMs) {
  const bars = [];
  for (let time = MONDAY - 2 * HOUR - barMs; bars.length < count; time -= barMs) {
    const price = 1 + bars.length / 1e5;
    const open = new Date(time + 2 * HOUR).getUTCDay() % 6 !== 0;
    if (open) bars.push({ time, open: price, high: price, low: price, close: price, spread: 0 });
  }
  return bars.reverse();
}

function marketWith(bars = []) {
  const link = {
    watchAlso: jest.fn(),
    history: {
      findSymbol: async (typed) =>
        /^(eurusd|pair\d+)$/i.test(typed) ? { name: `${typed.toUpperCase()}m`, digits: 5 } : null,
      bars: jest.fn(async (_symbol, _timeframe, before, count) =>
        bars.filter(({ time }) => time < (before ?? Infinity)).slice(-count),
      ),
    },
  };
  return { link, market: createMarketData(link) };
}

async function readAll(market, timeframe, limit) {
  let [times, before] = [[], null];
  do {
    const { value } = await market.candles({ symbol: 'eurusd', timeframe, before, limit });
    expect(value.items.length).toBeLessThanOrEqual(limit);
    times = [...value.items.map(({ time }) => Date.parse(time)), ...times];
    before = value.nextCursor && Date.parse(value.nextCursor);
  } while (before !== null);
  return times;
}

describe('candles', () => {
  const latest = { symbol: 'EURUSD', timeframe: 'M1', before: null, limit: 5 };

  test('paging backwards gives every bar once, whatever the page size', async () => {
    const timeframes = fc.constantFrom(['M1', MINUTE], ['H1', HOUR], ['H4', 4 * HOUR], ['D1', 24 * HOUR]);
    const pages = fc.asyncProperty(
      timeframes,
      fc.nat(1_200),
      fc.integer({ min: 20, max: 600 }),
      async ([timeframe, barMs], count, limit) => {
        const bars = weekdayBars(count, barMs);
        expect(await readAll(marketWith(bars).market, timeframe, limit)).toEqual(
          bars.map(({ time }) => time),
        );
      },
    );
    await fc.assert(pages, { seed: 6, numRuns: 60 });
  });

  test('asks the broker in small pieces, and a second time only for the newest and the oldest', async () => {
    const { link, market } = marketWith(weekdayBars(5_000, HOUR));
    const first = await readAll(market, 'H1', 5_000);
    expect(Math.max(...link.history.bars.mock.calls.map((call) => call[3]))).toBe(250);

    link.history.bars.mockClear();
    expect(await readAll(market, 'H1', 5_000)).toEqual(first);
    expect(link.history.bars.mock.calls.length).toBeLessThanOrEqual(2);
  });

  test("one account never gets another's cached prices", async () => {
    const bars = weekdayBars(600, HOUR);
    const range = { symbol: 'EURUSD', timeframe: 'H1', before: bars[590].time, limit: 1 };
    await marketWith(bars).market.candles(range);
    const other = marketWith(bars.map((bar) => ({ ...bar, close: 2 })));
    expect((await other.market.candles(range)).value.items[0].close).toBe('2.00000');
  });

  test('sends one read at a time, and recovers after a failed one', async () => {
    const { link, market } = marketWith(weekdayBars(10, MINUTE));
    let fail;
    link.history.bars.mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
    const reads = [market.candles(latest), market.candles(latest)];
    await new Promise(setImmediate);
    expect(link.history.bars).toHaveBeenCalledTimes(1);

    fail(new Error('deadline'));
    expect((await Promise.all(reads)).map(({ code }) => code)).toEqual([
      'broker_unavailable',
      'broker_unavailable',
    ]);
    expect((await market.candles(latest)).value.items).toHaveLength(5);
  });

  test('refuses a symbol that the broker lacks', async () => {
    expect(await marketWith().market.candles({ ...latest, symbol: 'NOPE' })).toEqual({
      ok: false,
      code: 'unknown_symbol',
    });
  });
});

describe('quotes', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const tick = (seconds, bid, ask = bid) => ({ symbol: 'EURUSDm', time: MONDAY + seconds * 1000, bid, ask });

  async function listen(market, symbol = 'eurusd') {
    const listener = { quotes: [], ended: false, stop: new AbortController() };
    void (async () => {
      for await (const quote of market.quotes(symbol, listener.stop.signal)) listener.quotes.push(quote);
      listener.ended = true;
    })();
    await jest.advanceTimersByTimeAsync(0);
    return listener;
  }

  test('come four times a second at most', async () => {
    const { market } = marketWith();
    const { quotes } = await listen(market);
    for (let ms = 0; ms < 990; ms += 10) {
      market.onTicks([tick(ms / 1000, 1.1)]);
      await jest.advanceTimersByTimeAsync(10);
    }
    expect(quotes).toHaveLength(4);
  });

  test('keep the extremes of skipped ticks in their own minutes, and ignore broken quotes', async () => {
    const { market } = marketWith();
    const { quotes } = await listen(market);
    market.onTicks([tick(58, 1.1), tick(58.5, 1.3), tick(59, 1.05), tick(59.2, 0), tick(59.4, 9, 8)]);
    market.onTicks([tick(59.999, 1.2), tick(60, 1.15), { ...tick(61, 7), symbol: 'XAUUSD' }]);
    await jest.advanceTimersByTimeAsync(0);

    expect(quotes).toEqual([
      {
        symbol: 'EURUSDm',
        time: '2025-11-10T00:01:00.000Z',
        bid: '1.15000',
        ask: '1.15000',
        minutes: [
          {
            time: '2025-11-10T00:00:00.000Z',
            open: '1.10000',
            high: '1.30000',
            low: '1.05000',
            close: '1.20000',
          },
          {
            time: '2025-11-10T00:01:00.000Z',
            open: '1.15000',
            high: '1.15000',
            low: '1.15000',
            close: '1.15000',
          },
        ],
      },
    ]);
  });

  test('a symbol is watched until its last chart closes', async () => {
    const { link, market } = marketWith();
    const [first, second] = [await listen(market), await listen(market)];
    first.stop.abort();
    await jest.advanceTimersByTimeAsync(0);
    expect(link.watchAlso.mock.calls).toEqual([[['EURUSDm']]]);

    second.stop.abort();
    await jest.advanceTimersByTimeAsync(0);
    expect(link.watchAlso).toHaveBeenLastCalledWith([]);
  });

  test('end for an unknown symbol, past twelve symbols, and when the account stops', async () => {
    const { market } = marketWith();
    expect((await listen(market, 'NOPE')).ended).toBe(true);
    const listeners = [];
    for (let index = 0; index < 13; index++) listeners.push(await listen(market, `pair${index}`));
    expect(listeners.filter(({ ended }) => !ended)).toHaveLength(12);

    market.close();
    await jest.advanceTimersByTimeAsync(0);
    expect(listeners.every(({ ended }) => ended)).toBe(true);
  });
});
