import { readdirSync } from 'node:fs';
import fc from 'fast-check';
import { describeWithMarketData, marketDataPath, readRecordedTicks } from '../../../test/marketData';
import { deskWith } from './desk';

function planned(plan, volume = 1, rules = {}, options = {}) {
  const desk = deskWith(rules, options);
  expect(desk.plan(plan)).toBeNull();
  desk.id = desk.open(plan.side ?? 'buy', volume);
  return desk;
}

const walk = (desk, ...distances) => distances.forEach((distance) => desk.pips(distance));
const TRAIL = { trailDistancePips: 2, trailActivationPips: 10 };
const HALVES = {
  levels: [
    ['tp', 10, 50],
    ['tp', 20, 50],
  ],
};

describe('levels', () => {
  test('a full stop closes what a take-profit left', () => {
    const desk = planned(
      {
        levels: [
          ['sl', -20, 100],
          ['tp', 10, 50],
        ],
      },
      0.2,
    );
    walk(desk, 10, 0, 10, -20);
    expect(desk.closes).toEqual(['0.1 tp_level', '0.1 sl_level']);
    expect(desk.plans.get('plan')).toMatchObject({
      status: 'done',
      levels: [{ filled: true, price: '1.098' }, { filled: true }],
    });
  });

  test('a share below the volume step rolls into the next level', () => {
    const desk = planned(
      {
        levels: [
          ['tp', 10, 30],
          ['tp', 20, 30],
          ['tp', 30, 40],
        ],
      },
      0.02,
    );
    walk(desk, 10, 20, 30);
    expect(desk.requests).toMatchObject([
      { volume: 0.01, price: 1.102 },
      { volume: 0.01, price: 1.103 },
    ]);
  });

  test('a gap through several makes one close', () => {
    const desk = planned({
      side: 'sell',
      levels: [
        ['tp', 30, 40],
        ['tp', 10, 30],
        ['tp', 20, 30],
      ],
    });
    desk.pips(-25);
    expect(desk.closes).toEqual(['0.6 tp_level']);
  });

  test('a rule on the same tick closes the position once, under its own name', () => {
    const desk = planned({ levels: [['sl', 10, 50]] }, 1, { perTradeMax: 100 });
    desk.pips(-10);
    expect(desk.closes).toEqual(['1 per_trade']);
    expect(desk.plans.get('plan')).toMatchObject({ status: 'done', levels: [{ filled: false }] });
  });

  test('the stop moves to the entry after the chosen level', () => {
    const desk = planned({
      levels: [
        ['tp', 10, 25],
        ['tp', 20, 25, { breakEven: true }],
      ],
    });
    walk(desk, 10, -1, 20, 0.1);
    expect(desk.volumes).toEqual([0.5]);
    desk.restart().pips(0);
    expect(desk.closes.at(-1)).toBe('0.5 sl_level');
  });

  test("the trader's own close joins the tally", () => {
    const desk = planned(HALVES);
    desk.close(desk.id, { volume: 0.3 });
    walk(desk, 10, 20);
    expect(desk.closes).toEqual(['0.5 tp_level', '0.2 tp_level']);
  });

  test('a netting position that grows keeps its shares, and the last level takes the rest', () => {
    const desk = planned(HALVES, 1, {}, { netting: true });
    desk.pips(10);
    desk.open('buy', 1);
    walk(desk, 11, 20);
    expect(desk.closes).toEqual(['0.5 tp_level', '1.5 tp_level']);
  });

  test.each([true, false])('none fires twice across a restart (recorded: %s)', (records) => {
    const desk = planned(HALVES);
    desk.records = records;
    walk(desk, 10, 5);
    desk.restart().pass(10_000);
    expect(desk.plans.get('plan').levels).toMatchObject([{ filled: true }, { filled: false }]);
    desk.pips(12);
    expect(desk.volumes).toEqual([0.5]);
  });
});

describe('the trailing stop', () => {
  test('waits for its activation', () => {
    const desk = planned({ ...TRAIL, levels: [['sl', 20, 100]] });
    walk(desk, 9, 6);
    expect(desk.view.positions).toMatchObject([{ trailingActive: false }]);
    desk.pips(-20);
    expect(desk.closes).toEqual(['1 sl_level']);
  });

  test('sees every tick of a poll, and no zero quote', () => {
    const desk = planned({ ...TRAIL, levels: [['sl', 20, 100]] });
    desk.ticks([['EURUSD', 0, 0]]);
    desk.pips(9, 15, 12);
    expect(desk.closes).toEqual(['1 trailing']);
    expect(desk.excursions).toMatchObject([{ best: '1.1015', worst: '1.1' }]);
  });

  test('is not moved by a snapshot that runs ahead of its ticks', () => {
    const desk = planned(TRAIL);
    desk.pips(1);
    desk.pass(60_000);
    desk.quotes.EURUSD = { bid: 1.1015, ask: 1.1015 };
    desk.publish();
    desk.pips(9, 15);
    expect(desk.volumes).toEqual([1]);
  });

  test('keeps its place through a restart and a wider distance', () => {
    const desk = planned(TRAIL);
    walk(desk, 10, 15, 14);
    desk.pass(250);
    desk.restart().plan({ ...TRAIL, trailDistancePips: 8 }, 'edit_plan');
    expect(desk.view.positions).toMatchObject([{ trailingActive: true, trailingStop: '1.1013' }]);
    desk.pips(13);
    expect(desk.volumes).toEqual([]);
  });

  test('is gone once an edit removes it, or the plan is cancelled', () => {
    const desk = planned({ trailDistancePips: 2, levels: [['sl', 20, 100]] });
    desk.plan({ levels: [['sl', 20, 100]] }, 'edit_plan');
    walk(desk, 15, 12);
    desk.step({ type: 'cancel_plan', planId: 'plan' });
    desk.pips(-30);
    expect(desk.volumes).toEqual([1]);
  });
});

describe('attaching', () => {
  test('takes the next position of the symbol and side, never one already open', () => {
    const desk = deskWith({});
    desk.open('buy', 1);
    desk.plan(HALVES);
    desk.restart().open('sell', 1);
    desk.open('buy', 1, { symbol: 'GBPUSD' });
    const positionId = desk.open('buy', 2);
    expect(desk.plans.get('plan')).toMatchObject({ status: 'attached', positionId, volume: '2' });
  });

  test('stays pending, and says so once, when a price level is on the wrong side of the fill', () => {
    const desk = planned({ levels: [['tp', 1.099, 100, { triggerUnit: 'price' }]] });
    desk.publish();
    expect(desk.plans.get('plan').status).toBe('pending');
    expect(desk.paramsOf('plan_wrong_side')).toHaveLength(1);
    expect(desk.requests).toEqual([]);
  });

  test('to a chosen position names each level that cannot work', () => {
    const desk = deskWith({});
    const positionId = desk.open('buy', 1);
    desk.pips(15);
    const levels = [
      ['tp', 10, 50],
      ['tp', 20, 50],
      ['sl', 1.1005, 100, { triggerUnit: 'price' }],
    ];
    expect(desk.plan({ positionId, levels }).fields).toEqual({
      'levels.0.trigger': 'fires_at_once',
      'levels.2.trigger': 'sl_wrong_side',
    });
    expect(desk.plan({ positionId, side: 'sell', ...TRAIL }).fields).toEqual({
      positionId: 'position_mismatch',
    });
    expect(desk.plan({ positionId: '1', ...TRAIL }).fields).toEqual({ positionId: 'unknown_position' });
    expect(desk.plan({ positionId, ...TRAIL })).toBeNull();
    expect(desk.plan({ positionId, planId: 'second', ...TRAIL }).fields).toEqual({
      positionId: 'position_has_plan',
    });
  });

  test('an edit keeps the levels that have filled', () => {
    const desk = planned(HALVES);
    desk.pips(10);
    expect(desk.plan({ levels: [['tp', 30, 50]] }, 'edit_plan').fields).toEqual({
      levels: 'filled_level_changed',
    });
    expect(
      desk.plan(
        {
          levels: [
            ['tp', 30, 20],
            ['tp', 10, 50],
          ],
        },
        'edit_plan',
      ),
    ).toBeNull();
    walk(desk, 20, 30);
    expect(desk.closes).toEqual(['0.5 tp_level', '0.2 tp_level']);
  });
});

test('any plan on any path closes valid volumes, finishes at 100 % and never loosens its trail', () => {
  const shares = fc
    .uniqueArray(fc.integer({ min: 1, max: 99 }), { maxLength: 4 })
    .map((cuts) =>
      [...cuts.sort((a, b) => a - b), 100].map((cut, index, all) => cut - (all[index - 1] ?? 0)),
    );
  const scenario = fc.record({
    side: fc.constantFrom('buy', 'sell'),
    minSteps: fc.constantFrom(1, 10),
    extraSteps: fc.nat(300),
    tp: shares,
    sl: shares,
    trailDistancePips: fc.option(fc.integer({ min: 5, max: 80 })),
    path: fc.array(fc.integer({ min: -45, max: 45 }), { maxLength: 25 }),
    end: fc.constantFrom(-60, 60),
  });
  fc.assert(
    fc.property(scenario, ({ side, minSteps, extraSteps, trailDistancePips, path, end, ...pcts }) => {
      const levels = ['tp', 'sl'].flatMap((kind) =>
        pcts[kind].map((pct, index) => [kind, 10 * (index + 1), pct]),
      );
      const specs = { EURUSD: { volumeMin: `${minSteps / 100}` } };
      const desk = planned({ side, levels, trailDistancePips }, (minSteps + extraSteps) / 100, {}, { specs });
      const stops = [...path, end].flatMap((distance) => {
        desk.pips(distance);
        return desk.view.positions.map(
          ({ trailingStop }) => Number(trailingStop) * (side === 'buy' ? 1 : -1),
        );
      });

      expect(stops).toEqual(stops.toSorted((a, b) => a - b));
      const steps = desk.requests.map(({ volume }) => Number((volume * 100).toFixed(6)));
      expect(steps.filter((count) => !Number.isInteger(count) || count < minSteps)).toEqual([]);
      expect(steps.reduce((sum, count) => sum + count)).toBe(minSteps + extraSteps);
      expect(desk.volumes).toEqual([]);
    }),
    { seed: 20270107, numRuns: 200 },
  );
});

describeWithMarketData('on recorded ticks', () => {
  /** The exits of a plan, in whole points and with none of the guard's code: `[tick index, lots]`. */
  function plainExits(ticks, side, unit) {
    const points = (price) => Math.round(price * 1e5);
    const gainAt = (tick) =>
      side === 'buy' ? points(tick.bid) - points(ticks[0].ask) : points(ticks[0].bid) - points(tick.ask);
    const exits = [];
    let [left, best, worst] = [100, -Infinity, Infinity];
    for (let index = 1; index < ticks.length && left > 0; index++) {
      if (ticks[index].ask < ticks[index].bid) continue;
      const gain = gainAt(ticks[index]);
      [best, worst] = [Math.max(best, gain), Math.min(worst, gain)];
      const isOut = worst <= -3 * unit || (best >= 2 * unit && gain <= best - unit);
      const stays = isOut
        ? 0
        : 100 - (best >= unit ? 30 : 0) - (best >= 2 * unit ? 30 : 0) - (worst <= -unit ? 20 : 0);
      if (stays < left) exits.push([index, (left - stays) / 100]);
      left = stays;
    }
    return exits;
  }

  test.each(['buy', 'sell'])('the exits of a %s fall where a plain calculation puts them', (side) => {
    for (const file of readdirSync(marketDataPath('ticks'))) {
      const ticks = readRecordedTicks(file);
      const reach = ticks.reduce((most, { bid }) => Math.max(most, Math.abs(bid - ticks[0].bid)), 0);
      const unit = Math.round((reach / 4) * 1e5);
      const desk = deskWith({ dailyLossLimit: 1e12 }, { specs: { EURUSD: { pipSize: '0.00001' } } });
      desk.quotes.EURUSD = ticks[0];
      const levels = [
        ['tp', unit, 30],
        ['tp', 2 * unit, 30],
        ['sl', unit, 20],
        ['sl', 3 * unit, 80],
      ];
      desk.plan({ side, levels, trailDistancePips: unit, trailActivationPips: 2 * unit });
      desk.open(side, 1);

      const exits = [];
      for (let index = 1; index < ticks.length && desk.positions.length > 0; index++) {
        desk.ticks([['EURUSD', ticks[index].bid, ticks[index].ask]]);
        if (desk.requests.length > exits.length) exits.push([index, desk.requests.at(-1).volume]);
      }
      expect({ file, exits }).toEqual({ file, exits: plainExits(ticks, side, unit) });
      expect(exits).not.toEqual([]);
    }
  });
});
