import { tradingDayAt } from '../tradingDay';

const minutes = (time) => new Date(time).toISOString().slice(0, 16);

test.each([
  [
    'Prague in winter',
    '2027-01-07T22:30',
    '00:00',
    'Europe/Prague',
    ['2027-01-07', '2027-01-06T23:00', '2027-01-07T23:00'],
  ],
  [
    'the reset itself',
    '2027-01-07T23:00',
    '00:00',
    'Europe/Prague',
    ['2027-01-08', '2027-01-07T23:00', '2027-01-08T23:00'],
  ],
  [
    'a 23-hour day',
    '2027-03-14T12:00',
    '17:00',
    'America/New_York',
    ['2027-03-14', '2027-03-13T22:00', '2027-03-14T21:00'],
  ],
  [
    'a 25-hour day',
    '2027-10-31T12:00',
    '00:00',
    'Europe/Prague',
    ['2027-10-31', '2027-10-30T22:00', '2027-10-31T23:00'],
  ],
  [
    'a skipped time',
    '2027-03-28T12:00',
    '02:30',
    'Europe/Prague',
    ['2027-03-28', '2027-03-28T01:30', '2027-03-29T00:30'],
  ],
  [
    'a repeated time',
    '2027-10-31T01:15',
    '02:30',
    'Europe/Prague',
    ['2027-10-31', '2027-10-31T00:30', '2027-11-01T01:30'],
  ],
])('the trading day of %s', (_, at, dayResetTime, timezone, expected) => {
  const { date, start, end } = tradingDayAt(Date.parse(`${at}Z`), { dayResetTime, timezone });
  expect([date, minutes(start), minutes(end)]).toEqual(expected);
});
