import { describeWithMarketData, readMarketJson } from '../../../test/marketData';
import { dec, ZERO } from '../../decimal';
import { rulesInputSchema } from '../../rules';
import { dailyFloor, overallFloor } from '../floors';
import { PRESETS, rulesOfPreset } from '../presets';

function floorOf({ kind, limitPct, initialBalance, dayStartBalance, dayStartEquity, peak, ...rule }) {
  const [terms, initial] = [{ ...rule, pct: limitPct }, dec(initialBalance)];
  if (kind === 'overall') return overallFloor(terms, initial, dec(peak)).floor.toNumber();
  return dailyFloor(terms, initial, {
    balance: dec(dayStartBalance),
    equity: dec(dayStartEquity),
    cashFlow: ZERO,
  }).floor.toNumber();
}

const day = {
  kind: 'daily',
  initialBalance: 100_000,
  limitPct: 5,
  dayStartBalance: 105_000,
  dayStartEquity: 107_000,
};
const trail = {
  kind: 'overall',
  initialBalance: 100_000,
  limitPct: 6,
  trail: 'balance',
  stopsAtInitial: true,
};

test.each([
  [{ ...day, base: 'initial', anchor: 'higher' }, 102_000],
  [{ ...day, base: 'balance', anchor: 'balance' }, 99_750],
  [{ ...trail, base: 'peak', peak: 102_000 }, 95_880],
  [{ ...trail, base: 'initial', peak: 110_000 }, 100_000],
])('%j has its floor at %d', (example, floor) => {
  expect(floorOf(example)).toBe(floor);
});

test.each(PRESETS)('the preset $id is a complete rule set with a 20 % margin', (preset) => {
  expect(rulesInputSchema.parse(rulesOfPreset(preset))).toMatchObject({
    ...preset.reset,
    firm: { daily: preset.daily, overall: preset.overall, marginPct: '20' },
  });
});

describe('a programme', () => {
  const own = { dailyLossLimit: 800, dailyLossMode: 'money' };

  test.each(['ftmo-2-step', ' FTMO 2 Step'])(
    'named %j on its own brings its floors and its reset',
    (programme) => {
      expect(rulesInputSchema.parse({ ...own, firm: { programme, marginPct: 30 } })).toMatchObject({
        dailyLossLimit: '800',
        timezone: 'Europe/Prague',
        firm: { programme: 'ftmo-2-step', daily: { pct: '5' }, overall: { pct: '10' }, marginPct: '30' },
      });
    },
  );

  test('that is not known is refused on its own, and is a label beside floors', () => {
    const firm = { programme: 'Arctic Funding' };
    expect(rulesInputSchema.safeParse({ ...own, firm }).error.issues).toMatchObject([
      { path: ['firm', 'programme'], message: 'unknown_programme' },
    ]);
    const daily = { pct: 2, base: 'initial', anchor: 'higher' };
    expect(rulesInputSchema.parse({ ...own, firm: { ...firm, daily } }).firm).toMatchObject({
      ...firm,
      overall: null,
    });
  });
});

describeWithMarketData("the firms' published examples", () => {
  test('give their floors to the cent', () => {
    const examples = readMarketJson('..', 'firm-cases.json');
    expect(examples.length).toBeGreaterThan(40);
    expect(examples.map(floorOf)).toEqual(examples.map((example) => example.floor));
  });
});
