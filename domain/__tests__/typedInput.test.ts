import { connectSchema } from '../account';
import { rulesInputSchema } from '../rules';
import { readClockTime, readTimezone } from '../tradingDay';
import { readTypedNumber } from '../typedNumber';

const read = (text, kind) => {
  const result = readTypedNumber(text, kind);
  return result.problem ?? result.value.toString();
};

test.each([
  ['1,5', '1.5'],
  [' 100 ', '100'],
  ['2%', '2'],
  ['2,5 %', '2.5'],
  [',5', '0.5'],
  ['5.', '5'],
  ['0,125', '0.125'],
  ['1,000.50', '1000.5'],
  ['1.000,50', '1000.5'],
  ['1,000,000', '1000000'],
  ['10\u00a0000', '10000'],
  ["1'000", '1000'],
  ['$500', '500'],
  ['R$ 1.250,00', '1250'],
  ['−20 pips', '-20'],
  ['2650,125', '2650.125'],
  ['1,000', 'ambiguous_number'],
  ['100.000', 'ambiguous_number'],
  ['1,00,0', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['1 5', 'not_a_number'],
  ['1.2.3', 'not_a_number'],
  ['%', 'not_a_number'],
])('the amount %j reads as %s', (text, expected) => {
  expect(read(text, 'amount')).toBe(expected);
});

test('a price with three decimals is a price, unless a comma could be grouping it', () => {
  expect([read('150.125', 'price'), read('2,650', 'price')]).toEqual(['150.125', 'ambiguous_number']);
});

test.each([
  ['9:30', '09:30'],
  ['17h', '17:00'],
  ['17.00', '17:00'],
  ['5 PM', '17:00'],
  ['12:15am', '00:15'],
  ['23:59:00', '23:59'],
  ['24:00', null],
  ['12:60', null],
  ['5', null],
])('the time %j reads as %s', (text, expected) => {
  expect(readClockTime(text)).toBe(expected);
});

test.each([
  ['america/new york', 'America/New_York'],
  ['utc', 'UTC'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['EST', null],
  ['Mars/Base', null],
])('the zone %j reads as %s', (text, expected) => {
  expect(readTimezone(text)).toBe(expected);
});

test.each([
  [{ dailyLossLimit: 0 }, 'dailyLossLimit', 'not_positive'],
  [{ dailyLossLimit: '' }, 'dailyLossLimit', 'required'],
  [{ dailyLossLimit: '2%' }, 'dailyLossLimit', 'percent_in_money'],
  [{ perTradeMax: 'R$ 50', perTradeMode: 'pct' }, 'perTradeMax', 'money_in_percent'],
  [{ dailyLossLimit: '1.000', dailyLossMode: 'pct' }, 'dailyLossLimit', 'ambiguous_number'],
  [{ dailyLossLimit: 'NaN', dailyLossMode: 'pct' }, 'dailyLossLimit', 'not_a_number'],
  [{ dailyLossLimit: undefined, dailyLossMode: 'pct' }, 'dailyLossLimit', 'required'],
  [{ dailyLossLimit: 100.01, dailyLossMode: ' PCT' }, 'dailyLossLimit', 'over_100'],
  [{ dailyLossLimit: 'x'.repeat(41), dailyLossMode: 'pct' }, 'dailyLossLimit', 'too_long'],
  [{ perTradeMax: 1 }, 'perTradeMode', 'required'],
  [{ dailyProfitTarget: 1e300 }, 'dailyProfitTarget', 'too_large'],
  [{ streakCount: 1 }, 'streakCount', 'streak_range'],
  [{ streakCount: '2,5' }, 'streakCount', 'not_whole'],
  [{ cooldownMinutes: 1441 }, 'cooldownMinutes', 'cooldown_range'],
])('rules with %j name %s as %s', (changes, field, message) => {
  const { error } = rulesInputSchema.safeParse({ dailyLossLimit: 100, dailyLossMode: 'money', ...changes });
  expect(error.issues).toMatchObject([{ path: [field], message }]);
});

test('a percentage comes back in as it went out', () => {
  expect(rulesInputSchema.parse({ dailyLossLimit: '2.125', dailyLossMode: 'pct' }).dailyLossLimit).toBe(
    '2.125',
  );
});

test('every wrong rule is named at once', () => {
  const { error } = rulesInputSchema.safeParse({
    dailyLossLimit: 101,
    dailyLossMode: 'pct',
    streakCount: 1,
    timezone: 7,
  });
  expect(error.issues.map(({ path }) => path[0]).sort()).toEqual([
    'dailyLossLimit',
    'streakCount',
    'timezone',
  ]);
});

test('a connection is tidied, all but its password', () => {
  expect(
    connectSchema.parse({
      server: ' Demo ',
      login: '0123 456',
      password: ' p ',
      label: ' A ',
      kind: 'Funded',
      startBalance: '',
    }),
  ).toEqual({
    server: 'Demo',
    login: '123456',
    password: ' p ',
    label: 'A',
    kind: 'funded',
    startBalance: null,
  });
});
