import { changePassword } from '../core/backOffice';
import { applyTicks } from '../core/ticks';
import { bridgeTo, desk, LOGIN, NOON } from './desk';

const PATH = '/other/terminal64.exe';
const BROKER_NOON = NOON / 1000 + 7200;

describe('logging in', () => {
  test.each([
    [{ password: 'wrong' }, 'Holdline-Sim'],
    [{ login: '2' }, 'Holdline-Sim'],
    [{ server: 'Elsewhere' }, 'MetaQuotes-Demo'],
  ])('%j fails alike, and the journal names %s', (mistake, server) => {
    const bridge = bridgeTo(desk().broker);
    expect(bridge.errorOf('initialize', [PATH], { ...LOGIN, ...mistake })).toBe(-6);
    expect(bridge.ask('journal', { path: PATH })().result).toBe(server);
    expect(bridge.errorOf('account_info')).toBe(-10004);
  });

  test("an investor's terminal reads, and none of its bridges can trade", () => {
    const { broker, open, closing } = desk({ investorPassword: 'look' });
    const [first, second] = [bridgeTo(broker), bridgeTo(broker)];
    first.call('initialize', [PATH], { ...LOGIN, password: 'look' });
    second.call('initialize', [PATH]);
    expect(second.call('account_info')).toMatchObject({ login: '1', trade_allowed: false });
    expect(second.call('order_send', [closing(open('EURUSD', 'buy', 1))]).retcode).toBe(10017);
  });

  test('a hanging login waits out its timeout', () => {
    const { account, bridge, clock } = desk();
    account.setFaults({ hangLogin: true });
    const reply = bridge.begin('initialize', [PATH], { ...LOGIN, timeout: 60_000 });
    clock.advance(59_999);
    expect(reply()).toBeUndefined();
    clock.advance(1);
    expect(reply().error.code).toBe(-10005);
  });

  test('a changed password drops the link', () => {
    const { account, bridge } = desk();
    changePassword(account, 'new');
    expect(bridge.call('terminal_info').connected).toBe(false);
    expect(bridge.errorOf('initialize', [PATH], LOGIN)).toBe(-6);
  });
});

describe('watching', () => {
  function watching() {
    const table = desk();
    table.open('EURUSD', 'buy', 1, { sl: 1.098 });
    table.bridge.ask('watch', { symbols: [] });
    const story = () =>
      table.bridge.takePushes().map(({ method, params }) => {
        if (method === 'ticks') return params.ticks.map(([, , bid]) => bid);
        if (method !== 'snapshot') return method;
        return params.terminal.connected
          ? `${params.account.equity} with ${params.deals.length} deals`
          : 'offline';
      });
    expect(story()).toEqual(['10000 with 0 deals', [1.1]]);
    return { ...table, story };
  }

  test('a snapshot follows the ticks that led to it, and carries the deal that moved the balance', () => {
    const { account, bridge, story } = watching();
    bridge.ask('watch', { symbols: ['EURUSD'] });
    story();
    applyTicks(
      account,
      [1.099, 0, 1.098, 1.097].map((bid) => ({ symbol: 'EURUSD', bid, ask: bid })),
    );
    expect(story()).toEqual([[1.099, 0, 1.098], '9800 with 1 deals', [1.097]]);
  });

  test('prices alone bring one snapshot a second, and unwatched symbols no ticks', () => {
    const { clock, tick, story } = watching();
    tick('GBPUSD', 1.3);
    tick('EURUSD', 1.101);
    tick('EURUSD', 1.102);
    clock.advance(2000);
    expect(story()).toEqual([[1.101], [1.102], '10200 with 0 deals', 'heartbeat', 'heartbeat']);
  });

  test.each([
    ['silent', [], [[1.099]]],
    ['offline', ['offline', 'offline', 'heartbeat'], [[1.099]]],
    ['unreadable', ['unreadable', [1.099], 'unreadable', 'heartbeat'], []],
  ])('%s hides the account until it is switched off', (fault, meanwhile, ticksAfter) => {
    const { account, clock, tick, story } = watching();
    account.setFaults({ [fault]: true });
    tick('EURUSD', 1.099);
    clock.advance(1000);
    expect(story()).toEqual(meanwhile);
    account.setFaults({});
    expect(story()).toEqual(['9900 with 0 deals', ...ticksAfter]);
  });

  test.each([10017, 10018])(
    "a standing %d shows in a held symbol's record, and so does its end",
    (retcode) => {
      const { account, bridge } = watching();
      account.setFaults({ retcode });
      account.setFaults({});
      expect(bridge.takePushes().map(({ params }) => params.symbols[0].info.trade_mode)).toEqual([0, 4]);
    },
  );

  test('a closed bridge leaves nothing behind', () => {
    const { account, bridge, clock, story } = watching();
    bridge.close();
    clock.advance(5000);
    expect([story(), account.listeners.size]).toEqual([[], 0]);
  });
});

describe('history', () => {
  const deals = Array.from({ length: 600 }, (_, index) => ({ ticket: index + 1, time: index + 1, type: 2 }));

  test('takes dates by position, both ends included, and sends a long list in lines', () => {
    const { bridge } = desk({ deals });
    expect(bridge.call('history_deals_total', [10, 20])).toBe(11);
    expect(bridge.errorOf('history_deals_get', [], { date_from: 10, date_to: 20 })).toBe(-2);
    expect(bridge.ask('list', { name: 'history_deals_get', args: [0, 250] })().result).toBe(3);
    expect(bridge.takePushes().map(({ params }) => params.rows.length)).toEqual([100, 100, 50]);
  });

  test('late history is short, with no error', () => {
    const { account, bridge, clock } = desk({ deals });
    account.setFaults({ lateHistoryMs: 3000 });
    const counts = [0, 1500, 1500].map((ms) => {
      clock.advance(ms);
      return bridge.call('history_deals_total', [0, 600]);
    });
    expect(counts).toEqual([0, 300, 600]);
  });

  test('hanging history blocks its own bridge alone', () => {
    const { account, bridge, broker } = desk({ deals });
    account.setFaults({ hangHistory: true });
    const reply = bridge.begin('history_deals_total', [0, 600]);
    expect(bridgeTo(broker).call('initialize', [PATH], LOGIN)).toBe(true);
    expect(reply()).toBeUndefined();
    account.setFaults({});
    expect(reply().result).toBe(600);
  });

  test("bars are made of the bids given, and days start at the server's midnight", () => {
    const { bridge, clock, tick } = desk();
    for (const bid of [1.2, 1.23, 0, 1.19, 1.21]) {
      tick('EURUSD', bid, bid && bid + 0.0001);
      clock.advance(20_000);
    }
    expect(bridge.call('copy_rates_from_pos', ['EURUSD', 1, 0, 10])).toMatchObject([
      { time: BROKER_NOON, open: 1.2, high: 1.23, low: 1.2, close: 1.23, spread: 10 },
      { time: BROKER_NOON + 60, open: 1.19, high: 1.21, low: 1.19, close: 1.21 },
    ]);
    expect(bridge.call('copy_rates_from', ['EURUSD', 16408, BROKER_NOON, 10])).toMatchObject([
      { time: Date.UTC(2027, 0, 6) / 1000, open: 1.2, high: 1.23, low: 1.19, close: 1.21, tick_volume: 4 },
    ]);
    const ticks = bridge.call('copy_ticks_range', ['EURUSD', BROKER_NOON + 20, BROKER_NOON + 60, -1]);
    expect(ticks.map(({ bid }) => bid)).toEqual([1.23, 0, 1.19]);
  });
});

test("the stand-in's cache hears at once what another pair's tick does to a profit", () => {
  const { bridge, open, tick } = desk({ currency: 'EUR' });
  tick('XAUUSD', 2_650);
  const ticket = open('XAUUSD', 'buy', 0.1);
  tick('XAUUSD', 2_638);
  bridge.ask('mirror');
  tick('EURUSD', 1.28);
  expect(bridge.takePushes().at(-1).params.valuations).toEqual({ [ticket]: [2_638, -93.75] });
});
