import fc from 'fast-check';
import { dec, sumOf } from '../../decimal';
import { ladderOf } from '../ladder';
import { nextExitsOf } from '../nextExits';

const EURUSD = { volumeMin: '0.01', volumeStep: '0.01', moneyPerPrice: '100000' };

const level =
  (kind) =>
  (trigger, closePct, more = {}) => ({
    kind,
    trigger: String(trigger),
    closePct: String(closePct),
    triggerUnit: 'pips',
    filled: false,
    ...more,
  });
const [tp, sl] = [level('tp'), level('sl')];

function ladder(
  plan,
  { entry = 1.1, current = entry, base = 1, held = base, trailStop, breakEvenActive = false } = {},
  symbol = {},
) {
  const { rungs, ...totals } = ladderOf(
    { side: 'buy', pipSize: '0.0001', trailDistancePips: null, trailActivationPips: null, ...plan },
    {
      entry: dec(entry),
      current: dec(current),
      base: dec(base),
      held: dec(held),
      trailStop: trailStop ? dec(trailStop) : null,
      breakEvenActive,
    },
    { ...EURUSD, ...symbol },
  );
  return {
    ...JSON.parse(JSON.stringify(totals)),
    rungs,
    rows: rungs.map(({ kind, at, lots, money }) => `${kind} ${at} ${lots} ${money}`),
  };
}

test('prices each level, in the order in which they fire', () => {
  expect(ladder({ levels: [tp(40, 50), sl(20, 100), tp(20, 50)] })).toMatchObject({
    rows: ['tp 1.102 0.5 100', 'tp 1.104 0.5 200', 'sl 1.098 1 -200'],
    reward: '300',
    risk: '-200',
    rewardToRisk: '1.5',
  });
});

test('a sell of gold mixes prices and pips', () => {
  const levels = [tp(2640, 100, { triggerUnit: 'price' }), sl(30, 50), sl(50, 50)];
  const sold = ladder(
    { side: 'sell', pipSize: '0.1', levels },
    { entry: 2650, base: 0.1 },
    { moneyPerPrice: '100' },
  );
  expect(sold.rows).toEqual(['tp 2640 0.1 100', 'sl 2653 0.05 -15', 'sl 2655 0.05 -25']);
  expect(sold.rungs.map(({ pips }) => pips.toNumber())).toEqual([100, -30, -50]);
  expect(sold.rewardToRisk).toBe('2.5');
});

test('a share below the volume step rolls into the next level', () => {
  const { rungs } = ladder({ levels: [tp(10, 30), tp(20, 30), tp(30, 40)] }, { base: 0.02 });
  expect(rungs.map(({ lots, carried }) => `${lots} ${carried}`)).toEqual(['0 0.006', '0.01 0.002', '0.01 0']);
});

test('gives no ratio while part of the position has no stop', () => {
  expect(ladder({ levels: [tp(20, 75), sl(10, 40)] })).toMatchObject({
    rewardToRisk: null,
    lotsWithoutStop: '0.6',
    lotsWithoutTarget: '0.25',
  });
});

test('gives the ratio, but no money, when the broker cannot value the symbol', () => {
  const unvalued = ladder({ levels: [tp(30, 100), sl(10, 100)] }, {}, { moneyPerPrice: null });
  expect(unvalued).toMatchObject({ reward: null, risk: null, rewardToRisk: '3' });
});

test('a trail that starts at once is the stop, and a level beyond it closes nothing', () => {
  expect(ladder({ levels: [sl(3, 50), sl(20, 50)], trailDistancePips: '5' })).toMatchObject({
    rows: ['sl 1.0997 0.5 -15', 'trailing 1.0995 0.5 -25', 'sl 1.098 0 0'],
    risk: '-40',
    trailStartsAt: null,
  });
});

test('a trail protects nothing before its activation, and keeps its place after it', () => {
  const plan = { levels: [], trailDistancePips: '2', trailActivationPips: '10' };
  expect(ladder(plan)).toMatchObject({ rows: [], trailStartsAt: '1.101', lotsWithoutStop: '1' });
  expect(ladder(plan, { current: 1.1012 }).rows).toEqual(['trailing 1.101 1 100']);
  expect(ladder(plan, { current: 1.1014, trailStop: 1.1013 }).rows).toEqual(['trailing 1.1013 1 130']);
});

test('a filled level counts towards both outcomes, and the stop closes what it left', () => {
  const plan = { levels: [tp(10, 50, { filled: true }), tp(30, 50), sl(20, 100)] };
  const trade = { base: 0.2, held: 0.1, current: 1.1012 };
  expect(ladder(plan, trade)).toMatchObject({
    rows: ['tp 1.101 0.1 10', 'tp 1.103 0.1 30', 'sl 1.098 0.1 -20'],
    reward: '40',
    risk: '-10',
  });
  expect(ladder(plan, { ...trade, breakEvenActive: true })).toMatchObject({ risk: '10', rewardToRisk: null });
});

test('any shares close whole steps, and together with what is left make the position', () => {
  const shares = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 5 });
  const property = fc.property(
    shares,
    fc.integer({ min: 1, max: 500 }),
    fc.constantFrom('buy', 'sell'),
    (pcts, steps, side) => {
      const base = dec(steps).div(100);
      const { rungs, lotsWithoutTarget } = ladder(
        { side, levels: pcts.map((pct, index) => tp(index + 1, pct)) },
        { base },
      );
      const total = pcts.reduce((sum, pct) => sum + pct);
      expect(rungs.every(({ lots }) => lots.gte(0) && lots.times(100).isInteger())).toBe(true);
      expect(
        sumOf(rungs, ({ lots }) => lots)
          .plus(lotsWithoutTarget)
          .toString(),
      ).toBe(base.toString());
      expect(Math.round(lotsWithoutTarget * 100)).toBe(
        steps - Math.floor((steps * Math.min(total, 100)) / 100),
      );
    },
  );
  fc.assert(property, { seed: 5 });
});

test.each([
  [false, null, 'sl 1.099'],
  [false, '1.0985', 'sl 1.099'],
  [true, '1.0995', 'break_even 1.1'],
  [true, '1.1005', 'trailing 1.1005'],
])('with break-even %s and a trail at %s, the next stop is %s', (breakEvenActive, trailingStop, stop) => {
  const levels = [
    tp(30, 25, { price: '1.103' }),
    tp(10, 25, { price: '1.101', filled: true }),
    tp(20, 25, { price: '1.102' }),
    sl(20, 50, { price: '1.098' }),
    sl(10, 50, { price: '1.099' }),
  ];
  const next = nextExitsOf({ side: 'buy', entryPrice: '1.1', levels, breakEvenActive }, trailingStop);
  expect([next.tp, next.sl].map(({ kind, at }) => `${kind} ${at}`)).toEqual(['tp 1.102', stop]);
});
