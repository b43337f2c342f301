import { tradeFilterSchema } from '../tradeFilter';

function periodOf(query) {
  const { start, end } = tradeFilterSchema.parse(query).period;
  return [start, end].map((time) => new Date(time).toISOString());
}
const problemsOf = (query) =>
  tradeFilterSchema.safeParse(query).error?.issues.map(({ path, message }) => `${path}: ${message}`);

test.each([
  ['2027-01-07', undefined, '2027-01-07T00:00:00.000Z', '2027-01-08T00:00:00.000Z'],
  ['2027-01-07', 'america/new york', '2027-01-07T05:00:00.000Z', '2027-01-08T05:00:00.000Z'],
  ['2027-03-14', 'America/New_York', '2027-03-14T05:00:00.000Z', '2027-03-15T04:00:00.000Z'],
  ['2027-01-07', 'Japan', '2027-01-06T15:00:00.000Z', '2027-01-07T15:00:00.000Z'],
])('%s in %s is that whole day there', (day, timezone, ...period) => {
  expect(periodOf({ from: day, to: day, timezone })).toEqual(period);
});

test.each([
  ' 2027-1-31 ',
  '2027.01.31',
  '2027/01/31',
  '31/01/2027',
  '1/31/2027',
  '31.1.2027',
  '31 JAN 2027',
  'January 31, 2027',
  '31 de janeiro de 2027',
  '2027.01.31 00:00',
  '2027-01-31T02:00:00+02:00',
  '2027-01-31T02:00:00 02:00',
  '2027-01-31t00:00:00.000z',
])('%s is the start of 31 January', (from) => {
  expect(periodOf({ from })[0]).toBe('2027-01-31T00:00:00.000Z');
});

test('a time as the end is itself included', () => {
  expect(periodOf({ to: '2027-01-07T10:00:00Z' })[1]).toBe('2027-01-07T10:00:00.001Z');
});

test.each([
  [{ from: '2027-01-08', to: '2027-01-07' }, 'to: reversed_dates'],
  [{ from: '07/01/2027' }, 'from: ambiguous_date'],
  [{ from: '2027-02-30' }, 'from: invalid_date'],
  [{ to: '2027-01-07T25:00' }, 'to: invalid_date'],
  [{ to: 'yesterday' }, 'to: invalid_date'],
  [{ timezone: 'Mars/Olympus' }, 'timezone: unknown_timezone'],
  [{ origin: 'robot' }, 'origin: invalid'],
])('%j is refused with its cause', (query, problem) => {
  expect(problemsOf(query)).toEqual([problem]);
});

test('blank fields filter nothing', () => {
  expect(tradeFilterSchema.parse({ symbol: ' ', from: '', origin: '' })).toEqual(tradeFilterSchema.parse({}));
});
