import { describeWithMarketData, readMarketJson } from '../../test/marketData';
import { pipSizeOf } from '../pips';

test.each([
  ['0.0001', ['EURUSD', 'eurusd', 'GBPUSDm', 'EURUSD.£', 'USDCAD.pro', '#AUDNZD', 'EUR/USD', 'USDMXN']],
  ['0.01', ['USDJPY', 'NZDJPYc', 'XAGUSDm', 'SILVER.pro']],
  ['0.1', ['XAUUSD', 'XAUUSDm', 'XAUEUR', 'GOLD', 'GOLDm', 'GOLDmicro', 'XAUUSD247m']],
  [
    '1',
    ['NAS100', 'US30m', 'US500.cash', 'USTEC_x100m', 'JP225.cash', 'GER40', 'SPX500', 'BTCUSD', 'BTCUSDTm'],
  ],
])('a pip is %s from the name alone', (pip, names) => {
  expect(names.filter((name) => pipSizeOf({ name }) !== pip)).toEqual([]);
});

test.each([
  [{ name: 'XAUUSDm', digits: 3 }, '0.1'],
  [{ name: 'EURUSD', digits: 4 }, '0.0001'],
  [{ name: 'mEURJPY', currency_base: 'EUR', currency_profit: 'JPY', digits: 2 }, '0.01'],
  [{ name: 'NAS100', digits: 3 }, '1'],
  [{ name: 'Wall Street', path: 'Stock Indices\\Wall Street', digits: 2 }, '1'],
  [{ name: 'GOLD.NYSE', path: 'Stocks\\NYSE\\GOLD.NYSE', digits: 3 }, '0.01'],
  [{ name: 'BTCETH', digits: 4 }, '0.001'],
  [{ name: 'USDKRW', digits: 2 }, '0.1'],
])('%j has a pip of %s', (clues, pip) => expect(pipSizeOf(clues)).toBe(pip));

describeWithMarketData("real brokers' symbols", () => {
  /** By the broker's own folder where there is one; the first that fits counts. */
  const CONVENTIONS = [
    [/XAU|GOLD/, 0.1],
    [/XAG|SILVER|JPYm?$|USDHUF/, 0.01],
    [/^Indices|BTCUSD|^(US30|US500|USTEC|JP225)/, 1],
    [/Forex|\\FX\\|^(AUD|EUR|GBP)USDm/, 0.0001],
  ];
  const conventionOf = ({ path, name }) => CONVENTIONS.find(([kind]) => kind.test(path ?? name))?.[1];

  test('every record gets the pip of its kind, or else ten points', () => {
    const records = readMarketJson('symbols.json');
    const expected = (record) => conventionOf(record) ?? Number(`1e${1 - (record.digits ?? 2)}`);
    expect(records).toHaveLength(208);
    expect(records.filter((record) => Number(pipSizeOf(record)) !== expected(record))).toEqual([]);
  });

  test('the name alone is enough for pairs, metals, bitcoin and cash indices', () => {
    const named = readMarketJson('symbols.json').filter(
      (record) => conventionOf(record) && !/Futures/.test(record.path),
    );
    expect(
      named.filter((record) => Number(pipSizeOf({ name: record.name })) !== conventionOf(record)),
    ).toEqual([]);
  });
});
