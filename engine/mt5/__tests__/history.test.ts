import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/duration';
import { NOW, pass, startRig } from './rig';

const deal = (ticket, utc, more) => ({
  ticket,
  time_msc: utc + 2 * HOUR_MS,
  type: 0,
  symbol: 'EURUSD',
  volume: 1,
  ...more,
});
const deposit = (utc, profit) => ({ ticket: 1, time_msc: utc + 2 * HOUR_MS, type: 2, profit });
const ticketsOf = (deals) => deals.map(({ ticket }) => Number(ticket));

/** Answers what the promise gave within `ms`, or undefined. */
async function within(ms, promise) {
  let outcome;
  promise.then(
    (value) => (outcome = value),
    (error) => (outcome = error),
  );
  await pass(ms);
  return outcome;
}

describe('deals', () => {
  const deals = [
    deposit(NOW - 30 * DAY_MS, 10_100),
    deal(2, NOW - 20 * DAY_MS, { position_id: 20 }),
    deal(3, NOW - 19 * DAY_MS, { position_id: 20, type: 1, entry: 1, profit: -20 }),
    deal(4, NOW - 10 * DAY_MS, { position_id: 40 }),
    deal(5, NOW - 9 * DAY_MS, { position_id: 50 }),
    deal(6, NOW - MINUTE_MS, { position_id: 40, type: 1, entry: 1, profit: -80 }),
  ];

  test('a history that adds up to the balance answers at once, with the entries of older positions', async () => {
    const { link } = await startRig({ account: { deals } });
    const recent = await within(1, link.history.recentDeals(NOW - DAY_MS, ['50']));
    expect(ticketsOf(recent)).toEqual([4, 5, 6]);
    expect(recent[2]).toMatchObject({
      time: NOW - MINUTE_MS,
      brokerTime: NOW - MINUTE_MS + 2 * HOUR_MS,
      profit: '-80',
    });
  });

  test('a history that is still downloading is waited for', async () => {
    const { link } = await startRig({ account: { deals }, faults: { lateHistoryMs: 12_000 } });
    const recent = link.history.recentDeals(NOW - DAY_MS, []);
    expect(await within(11_000, recent)).toBeUndefined();
    expect(ticketsOf(await within(2_000, recent))).toEqual([4, 6]);
  });

  test("a download that stalls is waited for while an open position's entry is missing", async () => {
    const { link } = await startRig({ account: { deals }, faults: { lateHistoryMs: 24_000 } });
    const recent = link.history.recentDeals(NOW - DAY_MS, ['50']);
    expect(await within(19_000, recent)).toBeUndefined();
    expect(ticketsOf(await within(6_000, recent))).toContain(5);
  });

  test('a history that starts in the middle of an account answers once it is steady', async () => {
    const { link } = await startRig({ account: { deals: deals.slice(3) } });
    expect(ticketsOf(await within(3_000, link.history.recentDeals(NOW - DAY_MS, [])))).toEqual([4, 6]);
  });

  test('a range includes its start and not its end', async () => {
    const { history } = (await startRig({ account: { deals } })).link;
    const range = [NOW - 20 * DAY_MS, NOW - 10 * DAY_MS];
    expect([ticketsOf(await history.deals(...range)), await history.countDeals(...range)]).toEqual([
      [2, 3],
      2,
    ]);
  });

  test('a long answer arrives whole, with 64-bit tickets intact', async () => {
    const many = Array.from({ length: 600 }, (_, index) =>
      deal(String(2n ** 62n + BigInt(index)), NOW - HOUR_MS),
    );
    const { history } = (await startRig({ account: { deals: many } })).link;
    const read = await history.deals(NOW - DAY_MS, NOW - MINUTE_MS);
    expect(read.map(({ ticket }) => ticket)).toEqual(many.map(({ ticket }) => ticket));
  });

  test('a list that lacks one of its lines is an error, never a shorter history', async () => {
    const rewrite = (_key, value) => (value === 'rows' ? 'mislaid' : value);
    const { history } = (await startRig({ account: { deals }, rewrite })).link;
    await expect(history.deals(0, NOW)).rejects.toThrow('is missing');
  });

  test('the storage thread dates deals by the clock that the feed has learnt since', async () => {
    const rig = await startRig({ account: { deals } });
    const history = rig.storageHistory();
    const latestTime = async () => (await history.deals(0, NOW + DAY_MS)).at(-1).time;
    expect(await latestTime()).toBe(NOW - MINUTE_MS);

    for (const at of [NOW, NOW + 1]) rig.link.clock.learn(at + 5 * HOUR_MS, at);
    expect(await latestTime()).toBe(NOW - MINUTE_MS - 3 * HOUR_MS);
  });

  test('a call that hangs is an error, and costs neither the feed nor the terminal', async () => {
    const rig = await startRig({ account: { deals }, faults: { hangHistory: true } });
    expect(await within(51_000, rig.link.history.deals(0, NOW))).toHaveProperty('message');
    await rig.act('faults', {});
    expect(await rig.link.history.deals(0, NOW)).toHaveLength(6);
    expect([rig.fed('lost'), rig.terminals.length]).toEqual([[], 1]);
  });

  test("the watcher keeps out of the deals, and of a chart's ticks, until their history answers", async () => {
    const rig = await startRig({ faults: { hangHistory: true } });
    const watched = () => rig.watcher().requests.findLast(({ method }) => method === 'watch').params;
    await within(60_000, rig.link.history.deals(0, NOW));
    rig.link.watchAlso(['NAS100']);
    await pass(5_000);
    expect(watched()).toMatchObject({ historyIsSlow: true, symbols: expect.not.arrayContaining(['NAS100']) });

    await rig.act('faults', {});
    await rig.link.history.deals(0, NOW);
    await pass(5);
    expect(watched()).toMatchObject({ historyIsSlow: false, symbols: expect.arrayContaining(['NAS100']) });
  });
});

describe('prices', () => {
  const START = NOW - DAY_MS;
  const bars = [0, 1, 2].map((minute) => {
    const open = 2_600 + minute * 10;
    return { time: START + minute * MINUTE_MS, open, high: open + 6, low: open - 1, close: open + 5 };
  });

  async function historyWith(past, options) {
    const rig = await startRig(options);
    await rig.act('history', { symbol: 'XAUUSD', ...past });
    return rig.link.history;
  }

  test('ticks are cut to the millisecond', async () => {
    const ticks = [100, 400, 1_200, 1_700].map((ms) => ({ time: START + ms, bid: ms, ask: ms }));
    const read = await (await historyWith({ ticks })).ticks('XAUUSD', START + 400, START + 1_700);
    expect(read).toMatchObject(ticks.slice(1, 3));
  });

  test('bars are those that opened before the time, and none before the first', async () => {
    const history = await historyWith({ bars });
    expect(await history.bars('XAUUSD', 'M1', START + 2 * MINUTE_MS, 10)).toMatchObject(bars.slice(0, 2));
    expect(await history.bars('XAUUSD', 'M1', START, 10)).toEqual([]);
  });

  test("a count above the terminal's limit still gives bars", async () => {
    const history = await historyWith({ bars });
    expect(await history.bars('XAUUSD', 'M1', START + HOUR_MS, 1_000_000)).toHaveLength(3);
  });

  test('a past quote from bars never looks ahead', async () => {
    const history = await historyWith({ bars });
    const bidAt = async (at) => (await history.quoteAt('XAUUSD', at))?.bid;
    expect(await Promise.all([-1, 90_000, HOUR_MS].map((ms) => bidAt(START + ms)))).toEqual([
      undefined,
      2_610,
      2_625,
    ]);
  });
});

describe('symbols', () => {
  const symbols = ['XAGUSDm', 'AUDUSD.£', 'NZDUSD.a', 'NZDUSD.b', 'ETHUSDT', 'US300', 'EURUSDm'].map(
    (name) => ({ name, bid: 30, ask: 30.02 }),
  );

  test.each([
    [' xagusd ', 'XAGUSDm'],
    ['aud/usd', 'AUDUSD.£'],
    ['eurusd', 'EURUSD'],
    ['nzdusd.B', 'NZDUSD.b'],
    ['nzdusd', undefined],
    ['ETHUSD', undefined],
    ['US30', undefined],
    ['*', undefined],
    ['', undefined],
  ])('%j is found as %s', async (typed, name) => {
    const { link } = await startRig({ account: { symbols } });
    expect((await link.history.findSymbol(typed))?.name).toBe(name);
  });

  test('a found symbol has its quote and what a move pays', async () => {
    const { link } = await startRig({ account: { symbols } });
    expect(await link.history.findSymbol('XAGUSD')).toMatchObject({
      bid: '30',
      ask: '30.02',
      pipSize: '0.01',
      moneyPerPrice: '5000',
    });
  });
});
