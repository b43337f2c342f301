import { dec } from '../../../domain/decimal';
import { Desk, deskWith, HOUR } from './desk';

describe('the daily loss limit', () => {
  test('closes everything on the tick that reaches it, and locks until the reset', () => {
    const desk = deskWith({ dailyLossLimit: 100 });
    desk.open('buy', 1);
    desk.pips(-9, -9.9);
    expect(desk.volumes).toEqual([1]);
    desk.pips(-10);
    expect(desk.closes).toEqual(['1 daily_loss']);
    expect(desk.events.find((event) => event.timed).params).toMatchObject({ pnl: '-100', limit: '100' });
    expect(desk.view).toMatchObject({ lockState: 'paused_daily', pauseUntil: '2027-01-08T00:00:00.000Z' });
    expect(desk.paramsOf('flat')).toEqual([{ reason: 'daily_loss', tookMs: 0 }]);

    desk.passTo('2027-01-07T23:59:59.999Z');
    expect(desk.view.lockState).toBe('paused_daily');
    desk.pass(1);
    expect(desk.view).toMatchObject({
      lockState: 'active',
      day: { tradingDay: '2027-01-08', startEquity: '9900', realizedPnl: '0' },
    });
  });

  test('counts a breach that the next tick of the same poll takes back', () => {
    const desk = deskWith({ dailyLossLimit: 100 });
    desk.open('buy', 1);
    desk.pips(-11, 0);
    expect(desk.closes).toEqual(['1 daily_loss']);
    expect(desk.fills).toMatchObject([{ requestedPrice: '1.0989' }]);
  });

  test('values a sell at the ask, with swap and commission', () => {
    const desk = deskWith({ dailyLossLimit: 100 });
    desk.open('sell', 1, { swap: -13, commission: -7 });
    desk.ticks([['EURUSD', 1.1, 1.10079]]);
    expect(desk.volumes).toEqual([1]);
    desk.ticks([['EURUSD', 1.1, 1.1008]]);
    expect(desk.volumes).toEqual([]);
  });

  test.each([
    [true, [1, 1]],
    [false, []],
  ])('judges a hedge as one only when its quotes share a moment (%s)', (together, left) => {
    const desk = deskWith({ dailyLossLimit: 100 });
    desk.open('buy', 1);
    desk.open('sell', 1, { symbol: 'GBPUSD' });
    desk.ticks(
      [
        ['EURUSD', 1.098],
        ['GBPUSD', 1.298],
      ],
      together,
    );
    expect(desk.volumes).toEqual(left);
  });

  test('ignores zero and crossed quotes, and ticks from before the position', () => {
    const desk = deskWith({ dailyLossLimit: 100 });
    desk.open('buy', 1);
    desk.ticks([
      ['EURUSD', 0, 0],
      ['EURUSD', 1.05, 1.04],
    ]);
    desk.step({ type: 'ticks', ticks: [{ symbol: 'EURUSD', bid: 1, ask: 1, time: desk.now - 60_000 }] });
    desk.publish();
    expect(desk.requests).toEqual([]);
  });

  test('keeps the last tick over an older snapshot in a quiet market', () => {
    const desk = deskWith({ dailyLossLimit: 100 });
    desk.open('buy', 1);
    desk.pips(-4);
    desk.pass(HOUR);
    expect(desk.view.day.floatingPnl).toBe('-40');
  });

  test("goes by the position's own price when ticks stop coming", () => {
    const desk = deskWith({ dailyLossLimit: 100 });
    desk.open('buy', 1);
    desk.pips(-4);
    desk.quotes.EURUSD = { bid: 1.098, ask: 1.098 };
    desk.publish();
    desk.pass(1_500);
    expect(desk.closes).toEqual(['1 daily_loss']);
  });

  test('takes a tick before the first snapshot for no breach', () => {
    const desk = deskWith({ dailyLossLimit: 1, dailyLossMode: 'pct' });
    desk.open('buy', 1);
    desk.reconnect = () => undefined;
    desk.restart().step({ type: 'ticks', ticks: [{ symbol: 'EURUSD', bid: 1, ask: 1, time: desk.now }] });
    expect(desk.view).toMatchObject({ lockState: 'active', equity: null, protection: 'blind' });
  });

  test('follows the exchange rate of a position that pays in yen', () => {
    const desk = deskWith({ dailyLossLimit: 671 }, { contracts: { USDJPY: 100_000 / 150 } });
    desk.quotes.USDJPY = { bid: 150, ask: 150 };
    const perLot = dec(100_000).div(150);
    const worth = { gain: perLot, loss: perLot, conversion: { symbol: 'USDJPY', inverse: true, rate: 150 } };
    desk.step({ type: 'symbols', symbols: [{ symbol: desk.spec('USDJPY'), worth }] });
    desk.open('buy', 1, { symbol: 'USDJPY' });
    desk.ticks([['USDJPY', 149]]);
    // 100,000 yen at 149, where the rate at the entry would give 666.67.
    expect(desk.paramsOf('daily_loss_breach')).toMatchObject([{ pnl: '-671.14' }]);
  });

  test('warns once a day at 50 % and at 80 %', () => {
    const desk = deskWith({ dailyLossLimit: 100 });
    desk.open('buy', 1);
    desk.pips(-4.9, -5, 0, -6, -8, 0, -9);
    desk.restart();
    expect(desk.paramsOf('limit_near')).toMatchObject([
      { usedPct: 50, room: '50' },
      { usedPct: 80, room: '20' },
    ]);
  });
});

describe('the day', () => {
  test('is not moved by a deposit or a payout', () => {
    const desk = deskWith({ dailyLossLimit: 500, dailyProfitTarget: 1000, streakCount: 2 });
    desk.open('buy', 1);
    desk.pips(20);
    for (const amount of [800, -800, -800]) desk.deposit(amount);
    expect(desk.view).toMatchObject({
      lockState: 'active',
      day: { realizedPnl: '0', floatingPnl: '200', consecutiveLosses: 0 },
    });
    desk.pips(100);
    expect(desk.closes).toEqual(['1 daily_profit']);
  });

  test.each([-800, 1200])('is not moved by %d of cash whose deal is late', (amount) => {
    const desk = deskWith({ dailyLossLimit: 500, dailyProfitTarget: 1000 });
    desk.lag('deals');
    desk.deposit(amount);
    desk.pass(5_000);
    desk.catchUp();
    desk.pass(5_000);
    expect(desk.view).toMatchObject({ lockState: 'active', day: { startEquity: '10000' } });
  });

  test('starts at the deposit on an account that was funded today', () => {
    const desk = new Desk({ balance: 0 });
    desk.deposit(10_000);
    desk.start({ perTradeMax: 1, perTradeMode: 'pct' }).open('buy', 1);
    desk.pips(-9.9);
    expect(desk.volumes).toEqual([1]);
    desk.pips(-10);
    expect(desk.closes).toEqual(['1 per_trade']);
  });

  test('keeps its losses and its lock through restarts', () => {
    const desk = deskWith({ dailyLossLimit: 500 });
    desk.trade(-400);
    desk.restart().trade(-100);
    desk.restart();
    expect(desk.view).toMatchObject({ lockState: 'paused_daily', day: { realizedPnl: '-500' } });
    expect(desk.paramsOf('daily_loss_breach')).toHaveLength(1);
  });

  test('is rebuilt after a reset that the engine missed', () => {
    const desk = deskWith({ dailyLossLimit: 2.5, dailyLossMode: 'pct' }, { balance: 100_000 });
    desk.stop();
    desk.passTo('2027-01-08T01:00:00Z');
    desk.trade(-2000);
    desk.start().open('buy', 1);
    desk.pips(-49.9);
    expect(desk.view).toMatchObject({ lockState: 'active', floors: { closeAt: '97500' } });
    desk.pips(-50);
    expect(desk.view.lockState).toBe('paused_daily');
  });

  test("estimates a missed reset's equity from the prices then, for positions open or closed since", () => {
    const desk = deskWith({});
    desk.open('buy', 1);
    const gold = desk.open('sell', 0.1, { symbol: 'XAUUSD' });
    desk.stop();
    desk.passTo('2027-01-08T01:00:00Z');
    desk.ticks([['XAUUSD', 2640]]);
    desk.close(gold);
    desk.quotesAtReset = [
      { symbol: 'EURUSD', bid: 1.097, ask: 1.0971 },
      { symbol: 'XAUUSD', bid: 2644, ask: 2645 },
    ];
    expect(desk.start().view.day).toMatchObject({
      startEquity: '9750',
      startEstimated: true,
      realizedPnl: '100',
    });
  });

  test('counts losses from before connecting, and says so before the save', () => {
    const desk = new Desk();
    desk.trade(-80);
    const positionId = desk.open('buy', 1);
    desk.pips(-3);
    expect(desk.start().view.protection).toBe('no_rules');
    expect(desk.guard.previewRules(desk.save({ dailyLossLimit: 100 }), desk.now).value).toMatchObject({
      wouldClose: [{ positionId, reason: 'daily_loss' }],
      wouldLock: 'paused_daily',
    });
    expect(desk.volumes).toEqual([1]);
    desk.setRules({ dailyLossLimit: 100 });
    expect(desk.closes).toEqual(['1 daily_loss']);
  });

  test('is neither judged nor called protected until its history is read', () => {
    const desk = new Desk();
    desk.trade(500);
    desk.open('buy', 1);
    desk.pips(-30);
    desk.historyHangs = true;
    expect(desk.start({ dailyLossLimit: 100 }).view).toMatchObject({ protection: 'blind', day: null });
    desk.step({ type: 'history', deals: desk.deals });
    expect(desk.view).toMatchObject({ protection: 'protected', lockState: 'active' });
  });

  test("follows the rule's zone, and is rebuilt when the zone changes", () => {
    const desk = deskWith({ timezone: 'Europe/Prague' }, { at: '2027-01-07T22:30:00Z' });
    desk.trade(-300);
    expect(desk.view.day).toMatchObject({ tradingDay: '2027-01-07', realizedPnl: '-300' });
    desk.pass(HOUR);
    expect(desk.view.day).toMatchObject({ tradingDay: '2027-01-08', realizedPnl: '0', startEquity: '9700' });
    desk.setRules({ timezone: 'UTC' });
    expect(desk.view.day).toMatchObject({
      tradingDay: '2027-01-07',
      realizedPnl: '-300',
      startEquity: '10000',
    });
  });

  test("counts a partial close of an old position on the close's day", () => {
    const desk = deskWith({}, { at: '2027-01-04T12:00:00Z' });
    const id = desk.open('buy', 0.7);
    desk.pass(72 * HOUR);
    desk.pips(20);
    desk.close(id, { volume: 0.2 });
    expect(desk.view.day).toMatchObject({ tradingDay: '2027-01-07', realizedPnl: '40', floatingPnl: '100' });
  });
});

describe('the per-trade cap', () => {
  test('closes only the position that reached it, and stays armed', () => {
    const desk = deskWith({ perTradeMax: 100 });
    desk.open('buy', 1);
    desk.open('buy', 0.5);
    desk.pips(-10);
    expect(desk.volumes).toEqual([0.5]);
    desk.pips(-20);
    expect(desk.closes).toEqual(['1 per_trade', '0.5 per_trade']);
    expect(desk.view.lockState).toBe('active');
  });
});

describe('the loss streak', () => {
  const rules = { streakCount: 3, cooldownMinutes: 30 };

  test('does not join the losses of two days when the clocks go forward between them', () => {
    // Prague's 28 March has 23 hours: from 23:00 UTC on the 27th to 22:00 UTC.
    const desk = deskWith({ ...rules, timezone: 'Europe/Prague' }, { at: '2027-03-27T22:59:00Z' });
    for (const profit of [-50, -50]) desk.trade(profit);
    desk.pass(23 * HOUR);
    desk.trade(-50);
    desk.pass(120_000);
    expect(desk.view).toMatchObject({ lockState: 'active', day: { tradingDay: '2027-03-29' } });
  });

  test('counts net results, passes over a breakeven, and starts again after the cooldown', () => {
    const desk = deskWith(rules);
    for (const profit of [-50, -50, 10, -50, 0, -50]) desk.trade(profit);
    expect(desk.view).toMatchObject({ lockState: 'active', day: { consecutiveLosses: 2 } });
    desk.trade(3, { commission: -7 });
    expect(desk.view).toMatchObject({ lockState: 'paused_streak', day: { consecutiveLosses: 3 } });
    expect(Date.parse(desk.view.pauseUntil)).toBe(desk.now + 30 * 60_000);
    desk.pass(30 * 60_000);
    desk.trade(-50);
    expect(desk.restart().view).toMatchObject({ lockState: 'active', day: { consecutiveLosses: 1 } });
  });

  test('counts a position closed in parts once, by its total', () => {
    const desk = deskWith(rules);
    const id = desk.open('buy', 1);
    for (const volume of [0.3, 0.3]) desk.close(id, { volume, profit: -20 });
    expect(desk.view.day.consecutiveLosses).toBe(0);
    desk.close(id, { profit: 30 });
    expect(desk.view.day.consecutiveLosses).toBe(1);
  });

  test.each([
    [20, '2027-01-07T12:30:00.006Z'],
    [31, null],
  ])('found %d minutes later pauses for what is left', (minutes, pauseUntil) => {
    const desk = new Desk();
    for (const profit of [-1, -1, -1]) desk.trade(profit);
    desk.pass(minutes * 60_000);
    expect(desk.start(rules).view.pauseUntil).toBe(pauseUntil);
  });

  test.each([5, 120])('keeps its end when the cooldown is changed to %d', (cooldownMinutes) => {
    const desk = deskWith(rules);
    for (const profit of [-1, -1, -1]) desk.trade(profit);
    const { pauseUntil } = desk.view;
    desk.setRules({ ...rules, cooldownMinutes });
    expect(desk.view.pauseUntil).toBe(pauseUntil);
    desk.passTo(pauseUntil);
    expect(desk.view.lockState).toBe('active');
  });

  test('ends with the day', () => {
    const desk = deskWith(rules);
    for (const profit of [-1, -1]) desk.trade(profit);
    desk.pass(13 * HOUR);
    desk.trade(-1);
    expect(desk.view).toMatchObject({ lockState: 'active', day: { consecutiveLosses: 1 } });
  });
});
