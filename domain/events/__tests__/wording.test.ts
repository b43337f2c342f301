import { BLIND_REASONS, LOCK_KINDS, LOSS_LIMIT_KINDS, TRADE_BLOCKS } from '../../account';
import { LANGUAGES } from '../../auth';
import { CLOSE_REASONS } from '../../closeReason';
import { EVENT_TYPE_OF } from '../catalogue';
import en from '../locales/en.json';
import ptBR from '../locales/pt-BR.json';
import { wordEvent } from '../wording';

const AT = '2027-01-08T23:00:00.000Z';
const money = { currency: 'USD' };
const position = { positionId: '7', symbol: 'XAUUSD', side: 'sell' };
const floors = { ...money, equity: '95990', closeAt: '96000', floor: '95000' };
const each = (name, values, rest) => values.map((value) => ({ ...rest, [name]: value }));
const breaches = (params) => each('watchOnly', [false, true], params);
const attempts = each('retcode', [10018, 99999, null], { ...position, ticket: '9', attempt: 2 });
const closed = { ...money, ...position, volume: '0.5', price: '2650.125', pnl: '40', partial: false };

const SAMPLES = {
  daily_loss_breach: breaches({ ...money, pnl: '-101', limit: '100' }),
  daily_profit_reached: breaches({ ...money, pnl: '1001', target: '1000' }),
  per_trade_breach: breaches({ ...money, ...position, pnl: '-100', limit: '100' }),
  firm_daily_breach: breaches(floors),
  firm_overall_breach: breaches(floors),
  reset_floor_breach: breaches(floors),
  breach_recovered: each('reason', ['daily_loss', 'daily_profit', 'overall_loss']),
  position_closed: [
    ...each('reason', CLOSE_REASONS, closed),
    { ...closed, reason: 'tp_level', partial: true },
  ],
  order_cancelled: [{ symbol: 'EURUSD', ticket: '9' }],
  flat: [{ reason: 'manual', tookMs: 53 }],
  close_refused: attempts,
  close_unconfirmed: attempts,
  cancel_refused: attempts,
  close_failing: attempts,
  close_blocked_by_fifo: [position],
  locked: [AT, null].flatMap((until) => each('kind', LOCK_KINDS, { until })),
  streak_paused: [{ losses: 3, until: AT }],
  unlocked: [true, false].flatMap((stillLocked) => each('kind', LOCK_KINDS, { stillLocked })),
  expert_trading_while_locked: [{ symbol: 'EURUSD' }],
  protection_lost: each('reason', BLIND_REASONS),
  protection_restored: [{ blindMs: 12_345 }],
  trading_blocked: each('reason', TRADE_BLOCKS),
  trading_restored: [{}],
  limit_near: each('kind', LOSS_LIMIT_KINDS, { ...money, usedPct: 80, room: '20' }),
  reset_floor_near: [{ ...floors, resetsAt: AT }],
  requests_near_cap: [{ requests: 1600, cap: 2000 }],
  rules_loosened: [{ version: 4 }],
  plan_attached: [position],
  plan_wrong_side: [{ ...position, price: '2650' }],
  break_even_set: [{ ...position, price: '2650' }],
  backstop_refused: attempts,
};

const word = (code, params, language = 'en', timezone = 'UTC') =>
  wordEvent({ code, params }, { language, timezone });

test.each(Object.keys(EVENT_TYPE_OF))('%s has whole sentences in every language', (code) => {
  for (const language of LANGUAGES) {
    for (const params of SAMPLES[code]) {
      const { title, body } = word(code, params, language);
      expect(`${title} ${body}`).not.toMatch(/undefined|null|NaN|Invalid|[{}_]/);
      expect(title).toMatch(/^[\p{Lu}\d].*[^.]$/u);
      expect(body).toMatch(/\.$/);
    }
  }
});

test('both languages have the same sentences, with the same figures in them', () => {
  const outline = (node) =>
    typeof node === 'string'
      ? (node.match(/{{\w+}}/g) ?? []).sort()
      : Object.fromEntries(Object.entries(node).map(([key, child]) => [key, outline(child)]));
  expect(outline(ptBR)).toEqual(outline(en));
});

test('a breach on a watch-only account never speaks of a close', () => {
  const watched = Object.entries(SAMPLES).filter(([, [first]]) => 'watchOnly' in first);
  expect(watched).toHaveLength(6);
  for (const [code, [trading, watchOnly]] of watched) {
    for (const language of LANGUAGES) {
      expect(word(code, trading, language).body).toMatch(/clos|fech/i);
      expect(JSON.stringify(word(code, watchOnly, language))).not.toMatch(/clos|fech/i);
    }
  }
});

test("figures follow the reader's language", () => {
  const partial = SAMPLES.position_closed.at(-1);
  expect(word('position_closed', partial)).toEqual({
    title: 'XAUUSD partly closed',
    body: 'Take-profit: 0.50 lots of your XAUUSD sell closed at 2,650.125, for +$40.00.',
  });
  expect(word('position_closed', partial, 'pt-BR').body).toMatch(/2\.650,125.*0,50.*\+US\$\s40,00/);
});

test("a time is in the reader's zone, and names it", () => {
  const lock = { kind: 'daily', until: AT };
  expect(word('locked', lock).body).toContain('until Jan 8, 23:00 UTC.');
  expect(word('locked', lock, 'en', 'Europe/Prague').body).toContain('until Jan 9, 00:00 GMT+1.');
});

test("the broker's answer is put in words", () => {
  expect(attempts.map((params) => word('close_refused', params).body.split(': ')[1])).toEqual([
    'the market is closed (code 10018).',
    'the broker gave an unexpected answer (code 99999).',
    'the broker did not answer.',
  ]);
});

test.each([
  [0.4, '1 ms'],
  [12_345, '12.3 s'],
  [150_000, '3 min'],
  [7_500_000, '2 h 5 min'],
])('%d ms reads %s', (tookMs, text) => {
  expect(word('flat', { reason: 'manual', tookMs }).body.replace(/\s/g, ' ')).toContain(`after ${text}.`);
});

test("a broker's symbol name stays as it is", () => {
  expect(word('order_cancelled', { symbol: 'S&P$& {{ticket}}', ticket: '9' }).body).toContain(
    'on S&P$& {{ticket}}.',
  );
});
