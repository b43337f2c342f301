import { fakeRules } from '../../../dev/app/fake/fixtures';
import { presetOf, PRESETS, rulesOfPreset } from '../../../domain/firm/presets';
import { rulesInputSchema, rulesSchema } from '../../../domain/rules';
import { formats } from '../format';
import {
  changedTopics,
  draftOf,
  inputOf,
  newStartBalance,
  rebased,
  withProgramme,
  withRulesOf,
} from '../rulesDraft';

const { en } = formats;
const draftWith = (rules = {}, startBalance = '10000') => draftOf(fakeRules(rules), startBalance, en);
const savedFrom = (draft) => rulesSchema.parse(rulesInputSchema.parse(inputOf(draft)));
const ftmo = rulesOfPreset(presetOf('ftmo-2-step'));

describe.each(['en', 'pt-BR'])('in %s, a stored rule set reads back as itself', (language) => {
  const expectRoundTrip = (changes) => {
    const rules = fakeRules(changes);
    expect(savedFrom(draftOf(rules, null, formats[language]))).toEqual(rulesSchema.parse(rules));
  };

  test('with every preset', () => PRESETS.map(rulesOfPreset).forEach(expectRoundTrip));

  test.each(['1.125', '12.345', '0.001', '99.9999', '100'])('with %s in every decimal field', (value) => {
    const { daily, overall } = ftmo.firm;
    expectRoundTrip({
      dailyLossLimit: value,
      dailyProfitTarget: value,
      perTradeMax: value,
      perTradeMode: 'pct',
      cooldownMinutes: 1440,
      firm: {
        programme: 'saved by another client',
        daily: { ...daily, pct: value },
        overall: { ...overall, pct: value, peak: value },
        targetPct: value,
        marginPct: '0',
      },
    });
  });
});

test('another spelling of the same number is no change', () => {
  const base = draftWith({ dailyLossLimit: '1500.5' });
  expect(changedTopics(base, { ...base, dailyLossLimit: ' 1.500,50 ' })).toEqual([]);
  expect(changedTopics(base, { ...base, dailyLossMode: 'pct' })).toEqual(['dailyLoss']);
});

test("a limit keeps its own mode when it is put on top of another device's version", () => {
  const base = draftWith();
  const theirs = draftWith({ dailyLossLimit: '2', dailyLossMode: 'pct' });
  expect(rebased(base, { ...base, dailyLossLimit: '90' }, theirs)).toMatchObject({
    dailyLossLimit: '90',
    dailyLossMode: 'money',
  });
});

test('a starting balance that was not edited is not sent, and follows a correction', () => {
  const base = draftWith(ftmo);
  expect(newStartBalance(base, { ...base, startBalance: '10 000' })).toBeNull();
  expect(rebased(base, base, draftWith(ftmo, '25000')).startBalance).toBe('25000');
});

test("a change of preset moves the daily limit that came with the last one, and not the trader's own", () => {
  const limitAfter = (draft) => withProgramme(draft, 'ftmo-1-step', 'challenge', en).dailyLossLimit;
  expect(limitAfter(draftWith(ftmo))).toBe('3');
  expect(limitAfter(draftWith({ ...ftmo, dailyLossLimit: '2' }))).toBe('2');
});

test("copying brings no other account's peak, and takes no floor away", () => {
  const firm = { ...ftmo.firm, overall: { ...ftmo.firm.overall, peak: '104000' } };
  expect(savedFrom(withRulesOf(draftWith(), fakeRules({ firm }), 'funded', en)).firm).toMatchObject({
    overall: { peak: null },
    targetPct: null,
  });
  expect(savedFrom(withRulesOf(draftWith(ftmo), fakeRules(), 'challenge', en))).toMatchObject({
    dailyLossLimit: '500',
    timezone: 'Europe/Prague',
    firm: ftmo.firm,
  });
});
