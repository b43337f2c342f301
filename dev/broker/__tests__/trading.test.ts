import { describeWithMarketData, readMarketJson } from '../../../test/marketData';
import { bookAmount, cancelDeal, chargeSwap, reopenPosition } from '../core/backOffice';
import { closeBy, closePosition, placeOrder } from '../core/trader';
import { desk, NOON } from './desk';

const HOUR = 3_600_000;

describe('money', () => {
  test.each([
    ['EURUSD', 'buy', 1, 1.1, 1.099, -100],
    ['EURUSD', 'sell', 0.37, 1.10005, 1.09882, 45.51],
    ['XAUUSD', 'buy', 0.1, 2650, 2647, -30],
    ['XAUUSD', 'buy', 0.01, 2650, 2649.995, -0.01],
    ['USDJPY', 'buy', 1, 150, 149, -671.14],
    ['NAS100', 'sell', 2, 21_000, 20_950.5, 99],
    ['BTCUSD', 'buy', 0.5, 95_000.01, 96_000.02, 500.01],
  ])('%s %s of %d from %d to %d makes %d', (symbol, side, volume, from, to, profit) => {
    const { account, tick, open } = desk();
    tick(symbol, from);
    const ticket = open(symbol, side, volume);
    tick(symbol, to);
    expect(account.equity).toBeCloseTo(10_000 + profit, 6);
    expect(closePosition(account, ticket).profit).toBe(profit);
  });

  test.each([
    ['a euro account', { currency: 'EUR' }, { EURUSD: 1.25 }, 'XAUUSD', 2000, 2010, 800],
    ['a cross', { symbols: [{ name: 'EURJPY' }] }, { USDJPY: 125 }, 'EURJPY', 160, 159, -800],
    [
      'an index in yen',
      { symbols: [{ name: 'JP225', currency_base: 'USD', currency_profit: 'JPY' }] },
      { USDJPY: 125 },
      'JP225',
      50_000,
      51_000,
      8,
    ],
    ['two rates', { currency: 'GBP' }, { GBPUSD: 1.25 }, 'USDJPY', 99, 100, 800],
    [
      'a cent account',
      { currency: 'USC', symbols: [{ name: 'XAUUSDc', trade_contract_size: 1 }] },
      {},
      'XAUUSDc',
      4000,
      4003,
      300,
    ],
    [
      'a wrong tick value',
      { symbols: [{ name: 'GOLD.pro', digits: 2, trade_tick_value: 0.1 }] },
      {},
      'GOLD.pro',
      2000,
      2001,
      100,
    ],
    [
      'no pair to convert by',
      { symbols: [{ name: 'AUDNZD', trade_tick_value: 0.5662 }] },
      {},
      'AUDNZD',
      1.15,
      1.151,
      56.62,
    ],
  ])('converts with %s', (_case, setup, rates, symbol, from, to, profit) => {
    const { account, tick, open } = desk(setup);
    for (const [pair, rate] of Object.entries(rates)) tick(pair, rate);
    tick(symbol, from);
    const ticket = open(symbol, 'buy', 1);
    tick(symbol, to);
    expect(closePosition(account, ticket).profit).toBe(profit);
  });

  test('charges the spread, commission on each side, and swap in proportion', () => {
    const { account, tick, open } = desk({ commissionPerLot: 3.5 });
    tick('EURUSD', 1.1, 1.1002);
    const ticket = open('EURUSD', 'buy', 2);
    chargeSwap(account, ticket, -8);
    expect(closePosition(account, ticket, 0.5)).toMatchObject({
      price: 1.1,
      profit: -10,
      commission: -1.75,
      swap: -2,
    });
    expect(account).toMatchObject({ balance: 9979.25, equity: 9943.25 });
  });

  test("adds swap at the server's midnight", () => {
    const { account, clock, tick, open } = desk({
      symbols: [{ name: 'EURUSD', swap_long: -7, bid: 1.1, ask: 1.1 }],
    });
    const ticket = open('EURUSD', 'buy', 2);
    clock.advance(10 * HOUR - 1);
    tick('EURUSD', 1.1);
    expect(account.position(ticket).swap).toBe(0);
    clock.advance(1);
    tick('EURUSD', 1.1);
    expect(account.position(ticket).swap).toBe(-14);
  });

  test('credit counts towards equity and not balance', () => {
    const { account } = desk();
    bookAmount(account, 500, 3);
    bookAmount(account, -800);
    expect(account).toMatchObject({ balance: 9200, credit: 500, equity: 9700 });
  });

  test('an empty or crossed tick moves no money and takes no stop', () => {
    const { account, tick, open } = desk();
    open('EURUSD', 'buy', 1, { sl: 1.09 });
    tick('EURUSD', 0, 0);
    tick('EURUSD', 1.05, 1.04);
    expect([account.equity, account.positions.size]).toEqual([10_000, 1]);
  });
});

describe('positions', () => {
  test('netting averages an addition, and a reversal keeps the identifier', () => {
    const { account, tick, open, lastDeal } = desk({ netting: true });
    const first = open('EURUSD', 'buy', 1);
    tick('EURUSD', 1.102);
    open('EURUSD', 'buy', 1);
    expect(account.position(first)).toMatchObject({ volume: 2, price_open: 1.101 });

    const reversal = open('EURUSD', 'sell', 2.5);
    expect(lastDeal()).toMatchObject({ entry: 2, volume: 2.5, profit: 200, position_id: first });
    expect([...account.positions.values()]).toMatchObject([
      { ticket: reversal, identifier: first, type: 1, volume: 0.5, price_open: 1.102 },
    ]);
  });

  test('close-by gives one deal all the profit', () => {
    const { account, tick, open } = desk();
    const buy = open('EURUSD', 'buy', 1);
    tick('EURUSD', 1.101);
    closeBy(account, buy, open('EURUSD', 'sell', 0.4));
    expect(account.deals.all.slice(-2)).toMatchObject([
      { entry: 3, volume: 0.4, profit: 40 },
      { entry: 3, volume: 0.4, profit: 0 },
    ]);
    expect([...account.positions.values()]).toMatchObject([{ ticket: buy, volume: 0.6 }]);
  });

  test.each([
    ['buy limit', 2, 1.099, 1.0989, 1.0988, 1.099],
    ['sell limit', 3, 1.101, 1.1009, 1.101, 1.101],
    ['buy stop', 4, 1.101, 1.1007, 1.1015, 1.1017],
    ['sell stop', 5, 1.099, 1.0991, 1.0985, 1.0985],
  ])('a %s fills on its own side of a 2 pip spread', (_name, type, price, short, enough, filledAt) => {
    const { account, tick, lastDeal } = desk();
    const { ticket } = placeOrder(account, { symbol: 'EURUSD', type, volume: 1, price });
    const quote = (bid) => tick('EURUSD', bid, Number((bid + 0.0002).toFixed(5)));
    quote(short);
    expect(account.positions.size).toBe(0);
    quote(enough);
    expect(lastDeal()).toMatchObject({ order: ticket, position_id: ticket, price: filledAt });
    expect(account.pastOrders.all).toMatchObject([{ ticket, state: 4, price_open: price }]);
  });

  test('a stop fills at the price of the gap, and its order keeps the level', () => {
    const { account, tick, open, lastDeal } = desk();
    open('EURUSD', 'buy', 1, { sl: 1.099, tp: 1.105 });
    tick('EURUSD', 1.098);
    expect(lastDeal()).toMatchObject({ reason: 4, profit: -200, comment: '[sl 1.09900]' });
    expect(account.pastOrders.all.at(-1).price_open).toBe(1.099);
  });

  test('a stop-out takes the worst position, and no more than it must', () => {
    const { account, tick, open, lastDeal } = desk({ stopOutPct: 50 });
    const [small, large] = [open('EURUSD', 'buy', 1), open('EURUSD', 'buy', 7)];
    expect(() => open('EURUSD', 'buy', 2)).toThrow('Not enough free margin');
    tick('EURUSD', 1.0931);
    expect(account.positions.size).toBe(2);
    tick('EURUSD', 1.093);
    expect(lastDeal()).toMatchObject({ reason: 6, position_id: large });
    expect([...account.positions.keys()]).toEqual([small]);
  });

  test('a rollover changes the ticket and not the equity', () => {
    const { account, tick, open } = desk();
    const identifier = open('EURUSD', 'buy', 1);
    tick('EURUSD', 1.101);
    const ticket = reopenPosition(account, identifier);
    expect([...account.positions.values()]).toMatchObject([
      { ticket, identifier, volume: 1, price_open: 1.101 },
    ]);
    expect(account).toMatchObject({ balance: 10_100, equity: 10_100 });
  });

  test('a cancelled deal gives its profit back', () => {
    const { account, tick, open } = desk();
    const ticket = open('EURUSD', 'buy', 1);
    tick('EURUSD', 1.101);
    cancelDeal(account, closePosition(account, ticket).ticket);
    expect(account.deals.all.slice(-2)).toMatchObject([
      { type: 14, profit: 0 },
      { type: 2, profit: -100 },
    ]);
  });
});

describe('what it is given', () => {
  test.each([
    ['winter', NOON, 2],
    ['March, before Europe changes its clocks', Date.UTC(2027, 2, 17), 3],
  ])('stamps deals at New York + 7 h in %s', (_season, now, hoursAhead) => {
    const { open, lastDeal } = desk({}, now);
    open('EURUSD', 'buy', 1);
    expect(lastDeal().time_msc).toBe(now + hoursAhead * HOUR);
  });

  test('takes untidy deals, and numbers new tickets above them', () => {
    const { account, open } = desk({
      deals: [
        {
          ticket: '9007199254740993',
          order: '',
          time_msc: '2000',
          type: '0',
          entry: '1',
          magic: null,
          position_id: 7,
          profit: '-2.5',
          fee: '',
          symbol: 'GONE.Z',
        },
        { ticket: 5, time_msc: 1000, type: 2, profit: 100, symbol: null },
      ],
    });
    expect(account.balance).toBe(10_000);
    expect(account.deals.all).toMatchObject([
      { ticket: '5', time: 1, symbol: '' },
      { order: '0', magic: '0', position_id: '7', profit: -2.5, fee: 0 },
    ]);
    expect(open('EURUSD', 'buy', 1)).toBe('9007199254740994');
  });
});

describeWithMarketData('recorded symbols', () => {
  test('each can be traded, and pays its stated tick value', () => {
    for (const record of readMarketJson('symbols.json')) {
      const { account, bridge, tick, open } = desk({
        currency: record.source === 'cent' ? 'USC' : 'USD',
        symbols: [record],
      });
      const info = bridge.call('symbol_info', [record.name]);
      expect(Object.values(info)).not.toContain(null);
      tick(record.name, 1000);
      const ticket = open(record.name, 'buy', info.volume_max);
      tick(record.name, 1000 + 10_000 * info.trade_tick_size);
      const paid = closePosition(account, ticket).profit / info.volume_max / 10_000;
      expect(paid).toBeGreaterThan(0);
      if (
        record.currency_profit === 'USD' &&
        record.trade_tick_value &&
        !record.source.startsWith('metaquotes')
      ) {
        expect([record.name, paid / record.trade_tick_value]).toEqual([record.name, expect.closeTo(1, 3)]);
      }
    }
  });
});
