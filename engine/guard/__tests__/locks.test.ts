import { deskWith, HOUR } from './desk';

function lockedForTheDay(prepare = () => undefined) {
  const desk = deskWith({ dailyLossLimit: 100, streakCount: 2 });
  desk.open('buy', 1);
  prepare(desk);
  desk.pips(-10);
  return desk;
}

describe('a daily lock', () => {
  test('cancels orders and closes new trades, which make no streak', () => {
    const desk = lockedForTheDay((early) => early.placeOrder('buy', 1));
    desk.open('sell', 2, { commission: -7 });
    desk.open('sell', 3, { commission: -7 });
    desk.placeOrder('sell', 1);
    expect(desk.closes).toEqual(['1 daily_loss', '2 locked', '3 locked']);
    expect(desk.orders).toEqual([]);
    expect(desk.view.locks).toMatchObject([{ kind: 'daily', cause: 'daily_loss' }]);
  });

  test('closes the fill of an order whose cancel came too late', () => {
    let ticket;
    const desk = lockedForTheDay((early) => {
      ticket = early.placeOrder('buy', 2);
      early.answer = ({ kind }) => (kind === 'cancel' ? 'hold' : undefined);
    });
    desk.fillOrder(ticket);
    expect(desk.volumes).toEqual([]);
  });

  test('stands against resume, looser rules, another reset time and disconnecting', () => {
    const desk = lockedForTheDay();
    const until = '2027-01-08T00:00:00.000Z';
    expect(desk.step({ type: 'resume' })).toMatchObject({ code: 'locked', until });
    desk.setRules({ dailyLossLimit: 5000, dayResetTime: '12:05' });
    desk.pass(HOUR);
    desk.step({ type: 'disconnect' });
    desk.stop();
    desk.open('buy', 2);
    expect(desk.start().view).toMatchObject({ lockState: 'paused_daily', pauseUntil: until, positions: [] });
  });

  test('comes back from the magic number when a crash lost its record', () => {
    const desk = lockedForTheDay((early) => {
      early.open('buy', 0.01);
      early.records = false;
      early.answer = () => 'hold';
    });
    const [{ request }] = desk.held;
    desk.stop();
    desk.pips(0);
    desk.execute(request);
    desk.answer = () => undefined;
    expect(desk.start().view).toMatchObject({
      lockState: 'paused_daily',
      pauseUntil: '2027-01-08T00:00:00.000Z',
    });
    expect(desk.closes).toEqual(['1 daily_loss', '0.01 daily_loss']);
  });

  test('takes its unfinished closes with it when it ends', () => {
    const desk = lockedForTheDay((early) => (early.answer = () => 10018));
    desk.pips(0);
    desk.pass(13 * HOUR);
    desk.answer = () => undefined;
    desk.pips(1);
    desk.pass(HOUR);
    expect(desk.volumes).toEqual([1]);
    expect(desk.paramsOf('flat')).toEqual([]);
  });

  test('tells the trader once about an EA that trades into it', () => {
    const desk = lockedForTheDay();
    desk.open('buy', 1, { byExpert: true });
    desk.open('buy', 1, { byExpert: true });
    expect(desk.paramsOf('expert_trading_while_locked')).toEqual([{ symbol: 'EURUSD' }]);
  });
});

describe('a pause', () => {
  test('keeps what was there with its rules, and undoes what is new', () => {
    const desk = deskWith({ perTradeMax: 100 });
    desk.open('buy', 1);
    const earlier = desk.placeOrder('buy', 0.2);
    desk.step({ type: 'pause' });
    desk.restart();
    desk.open('buy', 0.3);
    desk.placeOrder('sell', 1);
    expect(desk.orders).toMatchObject([{ ticket: earlier }]);
    desk.fillOrder(earlier);
    desk.pips(-10);
    expect(desk.closes).toEqual(['0.3 locked', '1 per_trade']);
    expect(desk.step({ type: 'resume' })).toBeNull();
    desk.open('buy', 0.4);
    expect(desk.volumes).toEqual([0.2, 0.4]);
  });

  test("waits for the deal before it judges what may be an earlier order's fill", () => {
    const desk = deskWith({}, { netting: true });
    desk.open('buy', 1);
    const earlier = desk.placeOrder('buy', 0.5);
    desk.step({ type: 'pause' });
    desk.lag('deals');
    desk.fillOrder(earlier);
    desk.pass(2_000);
    desk.catchUp();
    expect(desk.requests).toEqual([]);
  });

  test('closes only the addition to a netting position, and what was reduced stays reduced', () => {
    const desk = deskWith({}, { netting: true });
    const id = desk.open('buy', 1);
    desk.step({ type: 'pause' });
    desk.open('buy', 0.5);
    desk.close(id, { volume: 0.4 });
    desk.open('buy', 0.3);
    expect(desk.closes).toEqual(['0.5 locked', '0.3 locked']);
    expect(desk.volumes).toEqual([0.6]);
  });

  test('keeps the fill of an earlier order that it never saw, and closes the new trade beside it', () => {
    const desk = deskWith({});
    desk.loseFeed();
    const earlier = desk.placeOrder('buy', 0.2);
    desk.step({ type: 'pause' });
    desk.fillOrder(earlier);
    desk.open('buy', 0.3);
    desk.reconnect();
    expect(desk.closes).toEqual(['0.3 locked']);
  });

  test('keeps a position that opened just before it and showed just after', () => {
    const desk = deskWith({});
    desk.lag('positions', 'deals');
    desk.open('buy', 1);
    desk.pass(100);
    desk.step({ type: 'pause' });
    desk.catchUp();
    expect(desk.volumes).toEqual([1]);
  });

  test("for a streak undoes a re-entry that shows together with the last loss, and keeps an earlier order's fill", () => {
    const desk = deskWith({ streakCount: 2 });
    const earlier = desk.placeOrder('sell', 0.2);
    desk.trade(-10);
    desk.lag('positions', 'deals');
    desk.trade(-10);
    desk.fillOrder(earlier);
    desk.open('buy', 2, { byExpert: true });
    desk.pass(100);
    desk.catchUp();
    expect(desk.closes).toEqual(['2 locked']);
    expect(desk.volumes).toEqual([0.2]);
  });

  test('for a streak from before the rule keeps what was opened since', () => {
    const desk = deskWith({});
    for (const profit of [-10, -10]) desk.trade(profit);
    desk.open('buy', 2);
    desk.setRules({ streakCount: 2 });
    expect([desk.view.lockState, desk.volumes]).toEqual(['paused_streak', [2]]);
  });

  test('that the trader chose to be locked into can be lengthened and nothing else', () => {
    const desk = deskWith({});
    const start = desk.now;
    desk.step({ type: 'pause' });
    desk.step({ type: 'lock_out', until: start + 2 * HOUR });
    expect(desk.step({ type: 'resume' }).code).toBe('locked');
    expect(desk.step({ type: 'lock_out', until: start + HOUR }).code).toBe('locked');
    expect(desk.step({ type: 'lock_out', until: start - 1 }).fields).toEqual({ until: 'lockout_range' });
    desk.step({ type: 'lock_out', until: start + 3 * HOUR });
    desk.pass(3 * HOUR - 1);
    expect(desk.view.lockState).toBe('paused_self');
    desk.pass(1);
    expect(desk.view.lockState).toBe('paused_manual');
  });
});

describe('protection', () => {
  test('is lost with the feed, and a breach made meanwhile is answered on its return', () => {
    const desk = deskWith({ dailyLossLimit: 100 });
    desk.open('buy', 1);
    desk.loseFeed();
    desk.loseFeed();
    desk.pips(-15);
    desk.pass(59_999);
    expect(desk.view).toMatchObject({ protection: 'blind', protectionReason: 'feed_lost' });
    desk.reconnect();
    expect(desk.events.slice(0, 3)).toMatchObject([
      { code: 'protection_lost' },
      { code: 'protection_restored', params: { blindMs: 60_000 } },
      { code: 'daily_loss_breach' },
    ]);
  });

  test('only alerts while the terminal may not trade, and closes once it may', () => {
    const desk = deskWith({ dailyLossLimit: 100 }, { tradeBlock: 'algo_trading_off' });
    expect(desk.view).toMatchObject({ protection: 'watch_only', protectionReason: 'algo_trading_off' });
    desk.open('buy', 1);
    desk.pips(-10, -11);
    expect(desk.paramsOf('daily_loss_breach')).toMatchObject([{ watchOnly: true }]);
    expect(desk.step({ type: 'flatten' }).code).toBe('watch_only');
    expect(desk.requests).toEqual([]);
    desk.terms.tradeBlock = null;
    desk.publish();
    expect(desk.closes).toEqual(['1 daily_loss']);
  });

  test('with no database makes the full closes that limit a loss, and nothing else', () => {
    const desk = deskWith({ perTradeMax: 100 });
    desk.plan({ levels: [['tp', 10, 50]] });
    desk.open('buy', 1);
    desk.open('sell', 1);
    desk.step({ type: 'storage', reachable: false });
    desk.pips(10);
    expect(desk.closes).toEqual(['1 per_trade']);
    desk.step({ type: 'storage', reachable: true });
    expect(desk.closes).toEqual(['1 per_trade', '0.5 tp_level']);
  });
});
