import { HOUR_MS } from '../../../domain/duration';
import { BrokerClock } from '../clock';

const at = (iso) => Date.parse(`${iso}Z`);
const [WINTER, ONLY_AMERICA_CHANGED, SUMMER] = [
  '2027-01-08T10:00',
  '2027-03-17T10:00',
  '2027-07-07T10:00',
].map(at);

function clockThatSaw(...readings) {
  const store = { stored: null, save: (clock) => (store.stored = JSON.parse(JSON.stringify(clock))) };
  const clock = new BrokerClock(store);
  for (const [now, hours] of readings)
    for (const ms of [0, 300]) clock.learn(now + ms + hours * HOUR_MS, now + ms);
  return new BrokerClock(store);
}

const hoursAhead = (clock) =>
  [WINTER, ONLY_AMERICA_CHANGED, SUMMER].map((now) => (clock.toBroker(now) - now) / HOUR_MS);

test.each([
  ['nothing', [], [2, 3, 3]],
  ['+2 in winter', [[WINTER, 2]], [2, 3, 3]],
  ['UTC in winter', [[WINTER, 0]], [0, 0, 0]],
  ['+2 before Europe has changed', [[ONLY_AMERICA_CHANGED, 2]], [2, 2, 3]],
  [
    '+3 in winter and in summer',
    [
      [WINTER, 3],
      [SUMMER, 3],
    ],
    [3, 3, 3],
  ],
  [
    "London's year",
    [
      [WINTER, 0],
      [ONLY_AMERICA_CHANGED, 0],
      [SUMMER, 1],
    ],
    [0, 0, 1],
  ],
  [
    'a move from +2 to +5:30',
    [
      [WINTER, 2],
      [SUMMER, 5.5],
    ],
    [5.5, 5.5, 5.5],
  ],
])('a stored clock that saw %s knows the whole year', (_, readings, expected) => {
  expect(hoursAhead(clockThatSaw(...readings))).toEqual(expected);
});

test("a winter deal keeps winter's offset when it is read in summer", () => {
  expect(clockThatSaw([SUMMER, 3]).toUtc(at('2027-01-08T00:30'))).toBe(at('2027-01-07T22:30'));
});

test.each([
  ['2027-03-14T08:59', '2027-03-14T06:59'],
  ['2027-03-14T10:00', '2027-03-14T07:00'],
  ['2027-11-07T08:30', '2027-11-07T05:30'],
  ['2027-11-07T09:00', '2027-11-07T07:00'],
])('around a change of clocks, %s on the server is %s UTC', (broker, utc) => {
  expect(clockThatSaw().toUtc(at(broker))).toBe(at(utc));
});

test('a live tick in the second pass of the repeated hour is not an hour old', () => {
  const now = at('2027-11-07T06:30');
  expect(clockThatSaw().liveToUtc(at('2027-11-07T08:30'), now)).toBe(now);
});

test('it takes two agreeing readings near a half hour to change the offset', () => {
  const clock = clockThatSaw([WINTER, 2]);
  const learnt = [1, 2, 1, 3, 1.75, 1.75].map((hours) => clock.learn(WINTER + hours * HOUR_MS, WINTER));
  expect(learnt).not.toContain(true);
  expect(clock.learn(WINTER + 3 * HOUR_MS - 80_000, WINTER)).toBe(true);
});

test('it is provisional until it has a reading of the season', () => {
  const clock = clockThatSaw([WINTER, 2]);
  expect([WINTER, SUMMER].map((now) => clock.isProvisional(now))).toEqual([false, true]);
  expect(new BrokerClock({ stored: { readings: 'damaged' } }).isProvisional(WINTER)).toBe(true);
});
