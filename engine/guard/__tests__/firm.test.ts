import { Desk, deskWith, HOUR } from './desk';

const DAILY = { pct: 5, base: 'initial', anchor: 'balance' };
const STATIC = { pct: 10, trail: 'none', base: 'initial' };
const trailing = (trail) => ({ pct: 6, trail, base: 'initial', stopsAtInitial: true });

const funded = (firm, { initial = 100_000, balance = initial, ...rules } = {}) =>
  deskWith({ firm: { marginPct: 0, ...firm }, startBalance: initial, ...rules }, { balance });

describe("the firm's floors", () => {
  test('stand on the starting balance, which they ask for', () => {
    expect(new Desk().start().setRules({ firm: { daily: DAILY } }).fields).toEqual({
      startBalance: 'needs_start_balance',
    });
    expect(funded({ daily: DAILY }, { balance: 110_000 }).view.floors.daily).toBe('105000');
  });

  test('close with the margin unspent', () => {
    const desk = funded({ daily: DAILY, overall: STATIC, marginPct: 20 });
    expect(desk.view.floors).toEqual({ daily: '95000', overall: '90000', closeAt: '96000' });
    desk.open('buy', 10);
    expect(desk.view.positions[0].guardPrice).toBe('1.096');
    desk.pips(-39.9);
    expect(desk.volumes).toEqual([10]);
    desk.pips(-40);
    expect(desk.closes).toEqual(['10 daily_loss']);
  });

  test("give way to the trader's own limit when that is tighter", () => {
    expect(funded({ daily: DAILY }, { dailyLossLimit: 1000 }).view.floors.closeAt).toBe('99000');
  });

  test('lock for good on the third day of −4 %', () => {
    const desk = funded({ daily: DAILY, overall: STATIC });
    for (let day = 0; day < 2; day++) {
      desk.trade(-4000);
      desk.pass(24 * HOUR);
    }
    desk.open('buy', 10);
    desk.pips(-20);
    desk.pass(48 * HOUR);
    expect(desk.closes).toEqual(['10 overall_loss']);
    expect(desk.restart().view).toMatchObject({ lockState: 'paused_overall', pauseUntil: null });
    expect(desk.step({ type: 'resume' }).code).toBe('locked');
  });

  test('can be re-armed with a smaller margin after the next reset', () => {
    const desk = funded({ overall: STATIC, marginPct: 20 });
    desk.open('buy', 10);
    desk.pips(-85);
    const rearm = (marginPct) => desk.step({ type: 'rearm', marginPct });
    expect(rearm('10')).toMatchObject({ code: 'locked', until: '2027-01-08T00:00:00.000Z' });
    desk.pass(12 * HOUR);
    expect(rearm('20').fields).toEqual({ marginPct: 'margin_not_smaller' });
    expect(rearm('15').fields).toEqual({ marginPct: 'margin_leaves_no_room' });
    expect(rearm('10')).toBeNull();
    desk.stored.deals = [];
    expect(desk.restart().view).toMatchObject({ lockState: 'active', floors: { closeAt: '91000' } });
  });

  test('warn of a reset that would fail the account, and close in its last minute', () => {
    const desk = funded({ daily: DAILY }, { initial: 200_000 });
    desk.trade(4000);
    desk.open('buy', 10);
    desk.pips(-125);
    desk.passTo('2027-01-07T22:00:00Z');
    expect(desk.paramsOf('reset_floor_near')).toMatchObject([{ equity: '191500', floor: '194000' }]);
    desk.passTo('2027-01-07T23:58:59Z');
    expect(desk.volumes).toEqual([10]);
    desk.pass(1_000);
    expect(desk.volumes).toEqual([]);
    desk.pass(60_000);
    expect(desk.view).toMatchObject({ lockState: 'active', floors: { daily: '181500' } });
  });

  test('take a payout as no loss for the day, while the overall floor stays', () => {
    const desk = funded({ daily: DAILY, overall: trailing('balance') }, { initial: 5000, balance: 5500 });
    desk.deposit(-300);
    expect(desk.view).toMatchObject({ lockState: 'active', floors: { daily: '4950', overall: '5000' } });
    expect(desk.view.lossLimits[0]).toMatchObject({ kind: 'firm_overall', room: '200' });
  });
});

describe('the peak', () => {
  test('of equity rises on a confirmed price, not on one tick, and survives a restart', () => {
    const desk = funded({ overall: trailing('equity') });
    desk.open('buy', 10);
    desk.open('buy', 0.01, { symbol: 'GBPUSD' });
    desk.pips(50);
    desk.ticks([['GBPUSD', 1.3]]);
    desk.publish();
    desk.pips(0);
    expect(desk.view.peak).toBe('100000');
    desk.pips(20, 21, 0);
    desk.pass(250);
    expect(desk.restart().view).toMatchObject({ peak: '102000', floors: { overall: '96000' } });
  });

  test("of the day's end ignores what was given back before it", () => {
    const desk = funded({ overall: trailing('day_end_balance') });
    desk.trade(3000);
    desk.trade(-1000);
    expect(desk.view.floors.overall).toBe('94000');
    desk.pass(24 * HOUR);
    desk.trade(-1000);
    desk.pass(24 * HOUR);
    expect(desk.view.floors.overall).toBe('96000');
  });

  test('comes from the history until the trader corrects it', () => {
    const desk = funded({ daily: DAILY, overall: trailing('balance') });
    desk.summary = {
      firstDeposit: '100000',
      peakBalance: '104000',
      peakDayEndBalance: '102000',
      daysTraded: 3,
    };
    desk.step({ type: 'history_imported' });
    desk.trade(0);
    expect(desk.view).toMatchObject({ peak: '104000', firstDeposit: '100000', daysTraded: 4 });
    desk.step({
      type: 'correct',
      corrections: { startBalance: null, peak: '103000', dayStartBalance: '101000', dayStartEquity: null },
    });
    expect(desk.restart().view.floors).toMatchObject({ daily: '96000', overall: '97000' });
  });
});

describe('commit mode', () => {
  const committed = { commitMode: true, dailyLossLimit: 200, perTradeMax: 100, streakCount: 3 };

  test('tightens now, and loosens at the reset', () => {
    const desk = deskWith(committed);
    desk.setRules({
      dailyLossLimit: 3,
      dailyLossMode: 'pct',
      perTradeMax: 0.5,
      perTradeMode: 'pct',
      dayResetTime: '12:05',
    });
    desk.restart().passTo('2027-01-07T23:59:59Z');
    expect(desk.guard.ruleSet).toMatchObject({
      commitMode: true,
      dailyLossLimit: '200',
      perTradeMax: '0.5',
      streakCount: 3,
      dayResetTime: '00:00',
    });
    desk.pass(1_000);
    expect(desk.guard.ruleSet).toMatchObject({
      version: 3,
      commitMode: false,
      dailyLossLimit: '3',
      streakCount: null,
      pending: null,
    });
  });

  test('cannot be got round through the firm or its figures', () => {
    const firm = { daily: DAILY, overall: { ...trailing('equity'), peak: 103_000 }, marginPct: 20 };
    const desk = funded(firm, { commitMode: true });
    const { floors } = desk.view;
    const looser = [
      null,
      { ...firm, marginPct: 5 },
      { ...firm, daily: null },
      { ...firm, overall: { ...firm.overall, trail: 'balance' } },
    ];
    for (const wanted of looser) {
      desk.setRules({ commitMode: true, firm: wanted });
      expect(desk.view.floors).toEqual(floors);
      expect(desk.guard.ruleSet.pending).not.toBeNull();
    }
    const none = { startBalance: null, peak: null, dayStartBalance: null, dayStartEquity: null };
    expect(desk.step({ type: 'correct', corrections: { ...none, dayStartBalance: '90000' } }).code).toBe(
      'committed',
    );
    expect(desk.setRules({ commitMode: true, firm, startBalance: 50_000 }).code).toBe('committed');
    const lowerPeak = { ...firm, overall: { ...firm.overall, peak: 100_000 } };
    expect(desk.setRules({ commitMode: true, firm: lowerPeak }).code).toBe('committed');
    expect(desk.step({ type: 'correct', corrections: { ...none, peak: '104000' } })).toBeNull();
  });

  test.each([
    ['a smaller allowance over a floor that has stopped', 110_000, { pct: 0.1 }, '101200'],
    [
      'a wider trail, but not the higher peak that comes with it',
      100_000,
      { pct: 10, peak: 104_000 },
      '99200',
    ],
  ])('holds back %s', (_, balance, change, closeAt) => {
    const firm = { overall: trailing('balance'), marginPct: 20 };
    const desk = funded(firm, { commitMode: true, balance });
    desk.setRules({ commitMode: true, firm: { ...firm, overall: { ...firm.overall, ...change } } });
    expect(desk.guard.ruleSet.firm.overall.pct).toBe('6');
    expect(desk.view.lossLimits).toContainEqual(expect.objectContaining({ kind: 'firm_overall', closeAt }));
  });
});

describe('the backstop', () => {
  const rules = { backstop: true, dailyLossLimit: 1000 };
  const stops = (desk) =>
    desk.requests.filter((request) => request.kind === 'stops').map((request) => request.sl);

  test('sits a tenth of the allowance beyond our exit, keeps the target, and ignores ticks', () => {
    const desk = deskWith(rules);
    desk.open('sell', 1, { tp: 1.05 });
    for (let distance = -30; distance < 30; distance++) {
      desk.pips(distance);
      desk.publish();
      desk.pass(1_000);
    }
    expect(desk.requests).toMatchObject([{ sl: 1.111, tp: 1.05 }]);
    expect(desk.restart().view.positions).toMatchObject([
      { sl: '1.111', slIsBackstop: true, guardPrice: '1.11' },
    ]);
  });

  test("leaves a trader's tighter stop, and never goes beyond a looser one", () => {
    const desk = deskWith(rules);
    desk.close(desk.open('buy', 1, { sl: 1.095 }));
    desk.open('buy', 1, { sl: 1.08 });
    desk.setRules({ ...rules, dailyLossLimit: 5000 });
    desk.pass(60_000);
    expect(stops(desk)).toEqual([1.089, 1.08]);
  });

  test("takes a stop for the trader's own when it is set where ours once was", () => {
    const desk = deskWith(rules);
    desk.open('buy', 1);
    desk.setRules({ ...rules, dailyLossLimit: 2000 });
    desk.pass(10_000);
    desk.positions[0].sl = 1.089;
    desk.publish();
    desk.pass(60_000);
    expect(stops(desk)).toEqual([1.089, 1.078]);
  });

  test("stores a trader's new stop before it replaces it, so that a crash cannot forget it", () => {
    const desk = deskWith(rules);
    desk.open('buy', 1);
    desk.pass(60_000);
    desk.positions[0].sl = 1.08;
    desk.publish();
    expect(stops(desk)).toEqual([1.089]);
    desk.records = false;
    desk.pass(5_000);
    desk.restart().setRules({ ...rules, dailyLossLimit: 5000 });
    expect(stops(desk)).toEqual([1.089, 1.089, 1.08]);
  });

  test('follows a trailing stop in steps', () => {
    const desk = deskWith(rules);
    desk.plan({ trailDistancePips: 20 });
    desk.open('buy', 1);
    for (let tenths = 1; tenths <= 100; tenths++) {
      desk.pips(tenths / 10);
      desk.publish();
      desk.pass(1_000);
    }
    expect(stops(desk)).toEqual([1.0978, 1.09801, 1.09822, 1.09843, 1.09864]);
  });

  test("keeps the broker's distance, and backs off when refused", () => {
    const desk = deskWith(rules, { specs: { EURUSD: { stopsDistance: '0.02' } } });
    desk.answer = () => 10016;
    desk.open('buy', 1);
    desk.pass(100_000);
    expect(stops(desk)).toEqual([1.07999, 1.07999, 1.07999]);
    expect(desk.paramsOf('backstop_refused')).toHaveLength(1);
  });
});
