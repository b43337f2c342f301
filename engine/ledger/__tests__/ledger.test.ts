import { closeReasonOf, magicOf, markOf } from '../magic';
import { isFlat, netOfTrade, tradesOfPosition } from '../trades';

const BLANK = {
  positionId: '7',
  symbol: 'EURUSD',
  reason: 0,
  magic: '0',
  profit: '0',
  commission: '0',
  swap: '0',
  fee: '0',
};
const dealsOf = (...rows) =>
  rows.map((row, index) => ({ ...BLANK, ticket: `${index + 1}`, time: index, ...row }));
const summary = (deals) =>
  tradesOfPosition(deals).map((trade) => [trade.id, trade.side, netOfTrade(trade).toString(), isFlat(trade)]);

test('a reversal ends one trade with the profit and opens another, sharing the commission', () => {
  const deals = dealsOf(
    { type: 0, entry: 0, volume: '1', commission: '-3' },
    { type: 1, entry: 2, volume: '3', profit: '50', commission: '-9' },
  );
  expect(summary(deals.reverse())).toEqual([
    ['7', 'buy', '44', true],
    ['7-2', 'sell', '-6', false],
  ]);
});

test("the server's rollover ends no trade", () => {
  const deals = dealsOf(
    { type: 0, entry: 0, volume: '1' },
    { type: 1, entry: 1, volume: '1', reason: 7, profit: '-20' },
    { type: 0, entry: 0, volume: '1', reason: 7 },
    { type: 1, entry: 1, volume: '1', profit: '30', swap: '-1', fee: '-0.5' },
  );
  expect(summary(deals.slice(0, 2))).toEqual([['7', 'buy', '-20', false]]);
  expect(summary(deals)).toEqual([['7', 'buy', '8.5', true]]);
});

test('a close whose opening deal is missing is still a trade', () => {
  expect(summary(dealsOf({ type: 0, entry: 3, volume: '1', profit: '5' }))).toEqual([
    ['7', 'sell', '5', true],
  ]);
});

test('the magic number keeps the form that brokers have stored', () => {
  expect(magicOf({ reason: 'tp_level', detail: 3 })).toBe('7720200000003');
  expect(markOf('7720629989440')).toEqual({ reason: 'daily_loss', detail: 29_989_440 });
  expect(markOf('772')).toBeNull();
});

test.each([
  [{ reason: 3, magic: '7720400000000' }, 'trailing'],
  [{ reason: 3, magic: '12345' }, 'expert'],
  [{ reason: 4, magic: '7720200000001' }, 'sl_level'],
  [{ reason: 5, magic: '0' }, 'tp_level'],
  [{ reason: 6, magic: '0' }, 'stop_out'],
  [{ reason: 1, magic: '12345' }, 'manual'],
])('a deal with %j closed as %s', (deal, reason) => {
  expect(closeReasonOf(deal)).toBe(reason);
});
