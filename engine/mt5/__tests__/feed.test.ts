import fc from 'fast-check';
import { HOUR_MS } from '../../../domain/duration';
import { lineSplitter } from '../lines';
import { pass, startRig } from './rig';

const bidsOf = (rig) => rig.ticks().map(({ bid }) => bid);
const worthOf = (rig, name) =>
  rig
    .fed('symbols')
    .flatMap(({ symbols }) => symbols)
    .findLast(({ symbol }) => symbol.name === name).worth;

describe('ticks', () => {
  test('come in UTC, without binary noise or the stale first quote', async () => {
    const rig = await startRig({ faults: {} });
    await rig.buy('GBPUSD');
    const time = Date.now();
    const ticks = [
      [0, 0],
      [1.28, 1.27],
      [1.2701000000000002, 1.2702],
    ].map(([bid, ask]) => ({ bid, ask }));
    await rig.act('ticks', { symbol: 'GBPUSD', ticks });
    expect(rig.ticks()).toMatchObject([
      { bid: 0 },
      { bid: 1.28 },
      { symbol: 'GBPUSD', time, bid: 1.2701, ask: 1.2702 },
    ]);
  });

  test('a backlog from before the login is dropped', async () => {
    const rig = await startRig({ faults: {} });
    const tickAgo = (ms, bid) => ['XAUUSD', Date.now() + 2 * HOUR_MS - ms, bid, bid];
    rig
      .watcher()
      .push('ticks', { ticks: [tickAgo(50_000, 2_650), tickAgo(20_000, 2_500), tickAgo(0, 2_651)] });
    expect(bidsOf(rig)).toEqual([2_651]);
  });

  test("live ones count even when the broker's clock is a minute behind ours", async () => {
    const rig = await startRig({ faults: {} });
    for (const bid of [2_650, 2_651]) {
      await pass(100);
      rig.watcher().push('ticks', { ticks: [['XAUUSD', Date.now() + 2 * HOUR_MS - 60_000, bid, bid]] });
    }
    expect(bidsOf(rig).at(-1)).toBe(2_651);
  });

  test('a symbol that was asked for streams again after a reconnect', async () => {
    const rig = await startRig({ faults: {} });
    rig.link.watchAlso(['NAS100']);
    rig.watcher().kill();
    await pass(5_000);
    await rig.tick('NAS100', 21_001);
    expect(bidsOf(rig)).toEqual([21_001]);
  });
});

describe("the broker's clock", () => {
  test('is learnt on a flat account, which then stops watching for it', async () => {
    const rig = await startRig({ faults: {} });
    for (const bid of [95_001, 95_002, 95_003]) await rig.tick('BTCUSD', bid);
    expect(rig.savedClocks).toMatchObject([{ readings: [{ offset: 2 * HOUR_MS }] }]);
    expect(bidsOf(rig)).toEqual([95_001, 95_002]);
  });

  test('is not fooled by a quote that has been frozen for exactly an hour', async () => {
    const rig = await startRig();
    const frozen = ['XAUUSD', Date.now() + HOUR_MS, 2_650, 2_650];
    for (let read = 0; read < 4; read++) rig.watcher().push('ticks', { ticks: [frozen] });
    expect(rig.savedClocks).toEqual([]);
  });

  test('is not fooled by symbols that are watched again an hour after their market closed', async () => {
    const rig = await startRig();
    const closedAt = Date.now() + 2 * HOUR_MS;
    for (const time of [closedAt - 1_000, closedAt]) {
      for (const symbol of ['XAUUSD', 'NAS100'])
        rig.watcher().push('ticks', { ticks: [[symbol, time, 1, 1]] });
      jest.setSystemTime(Date.now() + HOUR_MS);
    }
    expect(rig.savedClocks).toEqual([]);
  });

  test('re-dates positions and deals when its first guess proves wrong', async () => {
    const onUtc = (key, value) => {
      if (key === 'ticks')
        return value.map(([symbol, time, ...quote]) => [symbol, time - 2 * HOUR_MS, ...quote]);
      return key.endsWith('_msc') && value ? value - 2 * HOUR_MS : value;
    };
    const rig = await startRig({ rewrite: onUtc });
    const { deal } = await rig.buy('EURUSD');
    const opened = [...rig.account.positions.values()][0].time_msc - 2 * HOUR_MS;
    for (const bid of [1.1001, 1.1002]) await rig.tick('EURUSD', bid);

    expect(rig.snapshot().positions[0].openTime).toBe(opened);
    expect(rig.snapshot().deals.find(({ ticket }) => ticket === deal).time).toBe(opened);
    expect(rig.ticks().at(-1).time).toBeGreaterThan(opened);
  });
});

describe('worth', () => {
  const quoted = (name, bid, more) => ({ name, bid, ask: bid, ...more });

  test('comes before the first snapshot that holds the symbol', async () => {
    const rig = await startRig({ faults: {} });
    await rig.buy('XAUUSD');
    const firstHeld = rig.events.findIndex(({ snapshot }) => snapshot?.positions.length);
    expect(rig.events[firstHeld - 1].symbols).toMatchObject([
      { symbol: { pipSize: '0.1' }, worth: { conversion: null } },
    ]);
    expect(worthOf(rig, 'XAUUSD').loss.toString()).toBe('100');
  });

  test.each([
    ['USD', quoted('USDJPY', 150), { symbol: 'USDJPY', inverse: true }, 150],
    ['USD', quoted('EURGBP', 0.86), { symbol: 'GBPUSD', inverse: false }, 1.27],
    ['USD', quoted('EURGBP.pro', 0.86), { symbol: 'GBPUSD.pro', inverse: false }, 1.28],
    ['USC', quoted('EURGBP', 0.86), { symbol: 'GBPUSD', inverse: false }, 1.27],
    ['USD', quoted('JP225', 40_000, { currency_base: 'USD' }), { symbol: 'USDJPY', inverse: true }, 150],
    ['EUR', quoted('XAUUSD', 2_650), { symbol: 'EURUSD', inverse: true }, 1.1],
  ])('on a %s account, %j converts through %j', async (currency, symbol, through, rate) => {
    const rig = await startRig({ account: { currency, symbols: [symbol, quoted('GBPUSD.pro', 1.28)] } });
    await rig.buy(symbol.name);
    expect(worthOf(rig, symbol.name).conversion).toEqual({ ...through, rate: expect.closeTo(rate, 4) });
    await rig.tick(through.symbol, rate + 0.01);
    expect(rig.ticks().at(-1).symbol).toBe(through.symbol);
  });
});

describe('the reader', () => {
  test('finds the same lines however the bytes are cut', () => {
    const line = fc.string({ unit: 'grapheme' }).filter((text) => !text.includes('\n'));
    const property = fc.property(fc.array(line), fc.integer({ min: 1, max: 20 }), (lines, size) => {
      const found = [];
      const split = lineSplitter(1_000, (text) => found.push(text));
      const bytes = Buffer.from(lines.map((text) => `${text}\n`).join(''));
      for (let start = 0; start < bytes.length; start += size) split(bytes.subarray(start, start + size));
      expect(found).toEqual(lines);
    });
    fc.assert(property, { seed: 4 });
  });

  test('ends a process whose line never ends', async () => {
    const rig = await startRig();
    const watcher = rig.watcher();
    for (let megabytes = 0; megabytes < 9; megabytes++) watcher.output.write(Buffer.alloc(2 ** 20, 'x'));
    await pass(1);
    expect([watcher.alive, rig.isUp()]).toEqual([false, false]);
  });

  test('lets no malformed line reach the guard, and recovers from each', async () => {
    const rig = await startRig({ faults: {} });
    const message = (method, params) =>
      params.map((value) => JSON.stringify({ jsonrpc: '2.0', method, params: value }));
    const notANumber = fc.constantFrom(null, '1.1', [], {}, true);
    const badTick = fc.oneof(
      fc.tuple(fc.constant('EURUSD'), fc.constantFrom(-1, 1e300, null, '1'), fc.constant(1), fc.constant(1)),
      fc.tuple(fc.constant('EURUSD'), fc.constant(2e12), notANumber, fc.constant(2)),
      notANumber,
    );
    const lines = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.json(),
      message('snapshot', fc.jsonValue()),
      message('ticks', fc.oneof(fc.jsonValue(), fc.record({ ticks: fc.array(badTick, { minLength: 1 }) }))),
    );
    for (const line of fc.sample(lines, { seed: 4, numRuns: 150 })) {
      rig.events.length = 0;
      rig.watcher().output.write(`${line}\n`);
      expect([line, rig.events]).toEqual([line, [{ type: 'lost', reason: 'feed_lost' }]]);
      await pass(5_001);
    }
    expect(rig.isUp()).toBe(true);
  });
});
