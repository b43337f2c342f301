import { priceProblems } from '../priceProblems';
import { planInputSchema } from '../schema';

const level = (kind, trigger, closePct, triggerUnit = 'pips') => ({ kind, trigger, closePct, triggerUnit });
const parse = (fields) =>
  planInputSchema.safeParse({
    accountId: '00000000-0000-4000-8000-000000000000',
    symbol: 'EURUSD',
    side: 'buy',
    ...fields,
  });

test.each([
  [{ levels: [level('tp', 10, 50), level('tp', 20, 60)] }, 'levels.1.closePct', 'tp_sum_over_100'],
  [
    { levels: [level('sl', 10, 100), level('tp', 5, 100), level('sl', 20, '0,01')] },
    'levels.2.closePct',
    'sl_sum_over_100',
  ],
  [{ levels: [1, 2, 3, 4, 5, 6].map((pips) => level('tp', pips, 10)) }, 'levels.5.kind', 'too_many_levels'],
  [{ levels: [level('tp', -10, 50)] }, 'levels.0.trigger', 'tp_wrong_side'],
  [
    { levels: [level('tp', 10, 50)], trailActivationPips: 5 },
    'trailDistancePips',
    'activation_without_trail',
  ],
  [{ trailDistancePips: ' ' }, 'levels', 'empty_plan'],
])('%j is refused at %s as %s', (fields, path, code) => {
  expect(parse(fields).error.issues.map((issue) => [issue.path.join('.'), issue.message])).toEqual([
    [path, code],
  ]);
});

test('thirds that add up to exactly 100 pass', () => {
  expect(parse({ levels: ['33,3', '33.3%', 33.4].map((pct) => level('tp', 10, pct)) }).success).toBe(true);
});

test('a target beyond the stop is wrong before there is any fill', () => {
  const levels = [level('tp', '1.11', '100', 'price'), level('sl', '1.09', '100', 'price')];
  expect(priceProblems({ side: 'buy', levels }, null)).toEqual({});
  expect(priceProblems({ side: 'sell', levels }, null)).toEqual({ 'levels.0.trigger': 'tp_wrong_side' });
});
