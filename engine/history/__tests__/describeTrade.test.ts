import { dealOf, roundTrip } from '../../../test/ledger';
import { magicOf } from '../../ledger/magic';
import { isFlat, tradesOfPosition } from '../../ledger/trades';
import { describeTrade } from '../describeTrade';

const CLOSED = Date.UTC(2027, 0, 7, 10);
const OPENED = CLOSED - 60_000;
const EURUSD = { digits: 5, pipSize: '0.0001', moneyPerPrice: '100000' };
const SELL = { open: { type: 1 }, close: { type: 0 } };

function describeAll(deals, notes = {}, symbol = undefined) {
  const all = { seenFills: {}, foundFills: {}, seenExtremes: [], foundExtremes: {}, ...notes };
  const siblings = tradesOfPosition(deals);
  return siblings.filter(isFlat).map((trade) => describeTrade(trade, siblings, all, symbol));
}
const described = (...given) => describeAll(...given)[0];
const watch = (best, worst, side = 'buy', watched = [[OPENED, CLOSED]]) => ({ side, best, worst, watched });
const fill = (requestedPrice, more) => ({ requestedPrice, fromTicks: false, latencyMs: null, ...more });

describe('MFE, MAE and what was left behind', () => {
  test('a close at +13 after a best tick of +12 makes the MFE 13, all of it captured', () => {
    const deals = roundTrip(1, CLOSED, { close: { price: '1.1013', profit: '130' } });
    expect(described(deals, { seenExtremes: [watch('1.1012', '1.0996')] })).toMatchObject({
      mfePips: '13',
      maePips: '4',
      leftBehindPips: '0',
      capturedPct: '100',
      estimated: [],
    });
  });

  test('2 lots with a best of +40 and an exit at +13 leave 27 pips and 540 behind', () => {
    const deals = roundTrip(1, CLOSED, { volume: '2', close: { price: '1.1013', profit: '260' } });
    expect(described(deals, { seenExtremes: [watch('1.104', '1.1')] })).toMatchObject({
      leftBehindPips: '27',
      leftBehindAmount: '540',
      mfeAmount: '800',
      maePips: '0',
      capturedPct: '32.5',
    });
  });

  test('a losing sell has positive excursions, and captured nothing', () => {
    const deals = roundTrip(1, CLOSED, { ...SELL, close: { type: 0, price: '1.102', profit: '-200' } });
    expect(described(deals, { seenExtremes: [watch('1.0995', '1.1018', 'sell')] })).toMatchObject({
      pips: '-20',
      mfePips: '5',
      maePips: '20',
      leftBehindPips: '25',
      capturedPct: '0',
    });
  });

  test("extremes from the broker's history join ours, and are marked as estimated", () => {
    const seenExtremes = [watch('1.1015', '1.0995', 'buy', [[OPENED, OPENED + 10_000]])];
    const foundExtremes = { 1: { best: '1.103', worst: '1.0999' } };
    expect(described(roundTrip(1, CLOSED), { seenExtremes, foundExtremes })).toMatchObject({
      mfePips: '30',
      maePips: '5',
      estimated: ['excursion'],
    });
  });

  test('each trade of a position that reversed twice keeps its own extremes', () => {
    const minute = (count) => OPENED + count * 60_000;
    const deals = [
      dealOf({ time: minute(0) }),
      dealOf({ time: minute(1), type: 1, entry: 2, volume: '2', price: '1.101', profit: '100' }),
      dealOf({ time: minute(2), type: 0, entry: 2, volume: '2', price: '1.1005', profit: '50' }),
      dealOf({ time: minute(3), type: 1, entry: 1, price: '1.1006', profit: '10' }),
    ];
    const during = (from) => [[minute(from), minute(from + 1) + 40]];
    const seenExtremes = [
      watch('1.105', '1.1', 'buy', during(0)),
      watch('1.1', '1.101', 'sell', during(1)),
      watch('1.1008', '1.09', 'buy', during(2)),
    ];
    expect(
      describeAll(deals, { seenExtremes }).map(({ side, mfePips, maePips }) => [side, mfePips, maePips]),
    ).toEqual([
      ['buy', '50', '0'],
      ['sell', '10', '0'],
      ['buy', '3', '105'],
    ]);
  });
});

describe('slippage and latency', () => {
  test.each([
    ['buy', {}, '2', '3', '50'],
    ['sell', { ...SELL, close: { type: 0, profit: '-100' } }, '-2', '-3', '-50'],
  ])('a %s takes each direction from its order', (_side, changes, entry, exit, cost) => {
    const [open, close] = roundTrip(1, CLOSED, changes);
    const notes = {
      foundFills: {
        [open.ticket]: fill('1.0998', { fromTicks: true }),
        [close.ticket]: fill('1.2', { latencyMs: 5 }),
      },
      seenFills: { [close.ticket]: fill('1.1013', { latencyMs: 41 }) },
    };
    expect(described([open, close], notes)).toMatchObject({
      requestedOpen: '1.0998',
      requestedClose: '1.1013',
      entrySlippagePips: entry,
      exitSlippagePips: exit,
      slippageCost: cost,
      latencyMs: 41,
      estimated: ['entrySlippage'],
    });
  });

  test('what nobody recorded is null, not 0', () => {
    expect(described(roundTrip(1, CLOSED))).toMatchObject({
      requestedOpen: null,
      entrySlippagePips: null,
      exitSlippagePips: null,
      slippageCost: null,
      latencyMs: null,
      mfePips: null,
      maePips: null,
      capturedPct: null,
    });
  });
});

describe('results', () => {
  test('0.10 gold from 2,650 to 2,647 is 30 pips and 30 dollars lost, even if the symbol is gone', () => {
    const gold = {
      symbol: 'XAUUSDm',
      volume: '0.1',
      open: { price: '2650' },
      close: { price: '2647', profit: '-30' },
    };
    expect(described(roundTrip(1, CLOSED, gold))).toMatchObject({ pips: '-30', pnl: '-30', pipSize: '0.1' });
  });

  test("partial closes are one trade, net of every cost, with the last leg's reason", () => {
    const ours = (reason, detail) => ({ type: 1, entry: 1, reason: 3, magic: magicOf({ reason, detail }) });
    const deals = [
      dealOf({ time: OPENED, commission: '-3.5' }),
      dealOf({
        ...ours('tp_level', 1),
        time: CLOSED - 1,
        volume: '0.25',
        price: '1.101',
        profit: '25',
        fee: '-0.5',
      }),
      dealOf({
        ...ours('trailing', 0),
        time: CLOSED,
        volume: '0.75',
        price: '1.103',
        profit: '225',
        swap: '-1.2',
      }),
    ];
    expect(described(deals, { seenFills: { [deals[1].ticket]: fill('1.10105') } })).toMatchObject({
      origin: 'manual',
      volume: '1',
      filledClose: '1.1025',
      requestedClose: null,
      pips: '25',
      pnl: '244.8',
      commission: '-4',
      swap: '-1.2',
      closeReason: 'trailing',
      legs: [
        { reason: 'tp_level', level: 1, pips: '10', profit: '25', slippagePips: '0.5' },
        { reason: 'trailing', level: null, pips: '30', profit: '225', slippagePips: null },
      ],
    });
  });

  test('a trade without its opening deal shows what is known', () => {
    const [, close] = roundTrip(1, CLOSED, { close: { reason: 5 } });
    expect(described([close], { seenExtremes: [watch('1.2', '1.0')] })).toMatchObject({
      side: 'buy',
      volume: '1',
      openTime: null,
      filledOpen: null,
      pips: null,
      mfePips: null,
      pnl: '100',
      closeReason: 'tp_level',
    });
  });

  test.each([
    [
      'a profit rounded to a cent',
      { volume: '0.01', close: { price: '1.10001', profit: '0.01' } },
      '64000',
      '6.4',
    ],
    ['an exchange rate that has moved since', { close: { profit: '90' } }, '100000', '900'],
    ['a close at the entry price', { close: { price: '1.1', profit: '0' } }, '100000', '1000'],
    [
      "a close-by that carries another position's profit",
      { close: { entry: 3, profit: '700' } },
      '100000',
      '1000',
    ],
  ])('100 pips are valued rightly after %s', (_case, changes, moneyPerPrice, mfeAmount) => {
    const notes = { seenExtremes: [watch('1.11', '1.1')] };
    expect(described(roundTrip(1, CLOSED, changes), notes, { ...EURUSD, moneyPerPrice })).toMatchObject({
      mfeAmount,
    });
  });
});
