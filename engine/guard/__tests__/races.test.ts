import { Desk, deskWith, HOUR } from './desk';

const NETTING = { netting: true };

describe('a snapshot that comes ahead of its ticks', () => {
  function stopOutOfHedge(desk) {
    const buy = desk.open('buy', 1);
    desk.open('sell', 1);
    desk.pips(0);
    desk.quotes.EURUSD = { bid: 1.098, ask: 1.098 };
    desk.now += 1;
    desk.close(buy, { reason: 4 });
    const tick = (price, age) => ({ symbol: 'EURUSD', bid: price, ask: price, time: desk.now - age });
    desk.step({ type: 'ticks', ticks: [tick(1.0999, 1), tick(1.098, 0)] });
  }

  test("does not set a stop's loss against the hedge's old price", () => {
    const desk = deskWith({ dailyLossLimit: 100 });
    stopOutOfHedge(desk);
    desk.pass(5_000);
    expect(desk.view).toMatchObject({
      lockState: 'active',
      day: { realizedPnl: '-200', floatingPnl: '200' },
    });
  });

  test('does not set a trail that those ticks would then hit', () => {
    const desk = deskWith({});
    desk.plan({ trailDistancePips: 2, trailActivationPips: 10 });
    desk.open('buy', 1);
    desk.quotes.EURUSD = { bid: 1.1015, ask: 1.1015 };
    desk.publish();
    desk.pips(9, 15);
    expect(desk.view.positions).toMatchObject([{ trailingStop: '1.1013' }]);
  });

  test('holds up no breach on the next tick', () => {
    const desk = deskWith({ dailyLossLimit: 100 });
    stopOutOfHedge(desk);
    desk.pips(-10, -20);
    expect(desk.closes).toEqual(['1 daily_loss']);
  });
});

test('a quote that broke before a position opened does not hide its price', () => {
  const desk = deskWith({ perTradeMax: 100 });
  desk.ticks([['EURUSD', 0, 0]]);
  desk.open('buy', 1, { openPrice: 1.101 });
  expect(desk.closes).toEqual(['1 per_trade']);
});

test('a stop that the trader sets while the backstop is on its way is put back', () => {
  const desk = deskWith({ perTradeMax: 500, backstop: true });
  desk.answer = () => 'hold';
  desk.open('buy', 1);
  desk.positions[0].sl = 1.099;
  desk.publish();
  desk.answer = () => undefined;
  desk.reply(desk.held[0], desk.execute(desk.held[0].request));
  desk.pass(5_000);
  expect(desk.requests.map(({ sl }) => sl)).toEqual([1.0945, 1.099]);
});

test('each close whose deal is late keeps the value that it had', () => {
  const desk = deskWith({ dailyLossLimit: 300 });
  const id = desk.open('buy', 5);
  desk.lag('deals', 'balance');
  desk.close(id, { volume: 4 });
  desk.pips(-10);
  desk.close(id);
  expect(desk.view).toMatchObject({ lockState: 'active', equity: '9900' });
});

describe('on a netting account', () => {
  function withCloseOnItsWay() {
    const desk = deskWith({ perTradeMax: 100 }, NETTING);
    const id = desk.open('buy', 1);
    desk.answer = () => 'hold';
    desk.pips(-10);
    desk.answer = () => undefined;
    return { desk, id, order: desk.held[0] };
  }

  test('what was added while a close was on its way closes as soon as that has filled', () => {
    const { desk, order } = withCloseOnItsWay();
    desk.open('buy', 0.5);
    desk.reply(order, desk.execute(order.request));
    expect(desk.closes).toEqual(['1 per_trade', '0.5 per_trade']);
  });

  test('a position that our own close reversed is closed too', () => {
    const { desk, id, order } = withCloseOnItsWay();
    desk.close(id, { volume: 0.4 });
    desk.reverse(id, 0.4, { reason: 3, magic: order.request.magic });
    desk.reply(order, { retcode: 10009, volume: 1, dealt: true });
    expect(desk.requests.at(-1)).toMatchObject({ side: 'sell', volume: 0.4 });
    expect(desk.positions).toEqual([]);
  });

  test("a position reversed and back while we were away does not inherit the first trade's plan", () => {
    const desk = deskWith({}, NETTING);
    const id = desk.open('buy', 1);
    desk.plan({ positionId: id, levels: [['sl', 10, 100]] });
    desk.loseFeed();
    desk.reverse(id, 1);
    desk.reverse(id, 2);
    desk.reconnect();
    desk.pips(-10);
    expect([desk.volumes, desk.plans.get('plan').status]).toEqual([[2], 'done']);
  });

  test('a flatten that is decided for the second trade outlasts the news of the reversals', () => {
    const desk = deskWith({}, NETTING);
    const id = desk.open('buy', 1);
    desk.loseFeed();
    desk.reverse(id, 1);
    desk.reverse(id, 2);
    Object.assign(desk, { historyHangs: true, answer: () => 10006 }).reconnect();
    desk.step({ type: 'flatten' });
    desk.step({ type: 'history', deals: desk.deals });
    desk.answer = () => undefined;
    desk.pass(1_000);
    expect(desk.closes).toEqual(['2 manual']);
  });

  test('a list that lags two reversals does not bring the first trade back', () => {
    const desk = deskWith({ dailyLossLimit: 150 }, NETTING);
    const id = desk.open('buy', 1);
    desk.pips(-10);
    desk.lag('positions');
    desk.reverse(id, 1);
    desk.reverse(id, 1);
    expect(desk.view).toMatchObject({ lockState: 'active', day: { realizedPnl: '-100', floatingPnl: '0' } });
  });

  test('a close that the list shows is not taken off again because an addition is missing from the deals', () => {
    const desk = deskWith({}, NETTING);
    const id = desk.open('buy', 1);
    desk.stop();
    desk.open('buy', 0.5);
    desk.historyHangs = true;
    desk.start().close(id, { volume: 0.5 });
    expect(desk.view.positions).toMatchObject([{ volume: '1' }]);
  });

  test('a pause set with no feed keeps what was there before it, and undoes what was added after', () => {
    const desk = deskWith({}, NETTING);
    desk.loseFeed();
    const id = desk.open('buy', 1);
    desk.step({ type: 'pause' });
    desk.close(id, { volume: 0.3 });
    desk.open('buy', 0.5);
    desk.reconnect();
    expect([desk.closes, desk.volumes]).toEqual([['0.5 locked'], [0.7]]);
  });

  test("an addition that shows together with a streak's last loss is undone", () => {
    const desk = deskWith({ streakCount: 2 }, NETTING);
    desk.open('buy', 1, { symbol: 'GBPUSD' });
    desk.trade(-10);
    desk.lag('positions', 'deals');
    desk.trade(-10);
    desk.open('buy', 2, { symbol: 'GBPUSD' });
    desk.catchUp();
    expect([desk.closes, desk.volumes]).toEqual([['2 locked'], [1]]);
  });

  test("an older order that fills together with a streak's last loss stays, even if that loss was a still older order", () => {
    const desk = deskWith({ streakCount: 2 }, NETTING);
    const [first, second] = [desk.placeOrder('sell', 1), desk.placeOrder('sell', 2)];
    desk.trade(-10);
    const id = desk.open('buy', 1);
    desk.lag('positions', 'deals', 'balance');
    desk.close(id, { profit: -10, order: first });
    desk.fillOrder(second);
    desk.catchUp();
    expect([desk.view.lockState, desk.volumes]).toEqual(['paused_streak', [2]]);
  });

  test("the start equity is estimated from the broker's running average entry", () => {
    const desk = new Desk(NETTING);
    desk.close(desk.open('buy', 2), { volume: 1 });
    desk.pips(20);
    desk.open('buy', 1);
    desk.quotesAtReset = [{ symbol: 'EURUSD', bid: 1.102, ask: 1.102 }];
    desk.pass(13 * HOUR);
    expect(desk.start({}).view.day.startEquity).toBe('10200');
  });
});

test("a deal made before the reset that comes after it is part of the day's start, once", () => {
  const desk = deskWith({}, { at: '2027-01-07T23:59:59.500Z' });
  const id = desk.open('buy', 1);
  desk.pips(30);
  desk.lag('deals', 'balance');
  desk.close(id);
  desk.pass(600);
  desk.catchUp();
  expect(desk.view.day).toMatchObject({ startBalance: '10300', startEquity: '10300', realizedPnl: '0' });
});

test('a loss taken before the reset does not lock the new day while its deal is late', () => {
  const desk = deskWith({ dailyLossLimit: 100 }, { at: '2027-01-07T23:59:59.500Z' });
  desk.open('buy', 1);
  desk.lag('deals', 'balance');
  desk.pips(-15);
  desk.pass(600);
  expect([desk.volumes, desk.view.lockState, desk.view.day.startEquity]).toEqual([[], 'active', '9850']);
});

test("a symbol's record sets no stop ahead of the snapshot that it comes with", () => {
  const desk = deskWith({ dailyLossLimit: 500, backstop: true });
  desk.open('buy', 1);
  desk.open('buy', 1, { symbol: 'GBPUSD' });
  desk.pass(60_000);
  desk.ticks([['GBPUSD', 1.298]]);
  desk.step({ type: 'symbols', symbols: [{ symbol: desk.spec('EURUSD'), worth: null }] });
  expect(desk.requests).toHaveLength(2);
  desk.publish();
  expect(desk.requests).toHaveLength(3);
});

describe('after a reset that we missed, a percentage limit', () => {
  function backAt(pips, quotesAtReset) {
    const desk = deskWith({ dailyLossLimit: 2, dailyLossMode: 'pct', perTradeMax: 2, perTradeMode: 'pct' });
    desk.open('buy', 1);
    desk.loseFeed();
    desk.pass(13 * HOUR);
    desk.pips(pips);
    Object.assign(desk, { quotesAtReset, historyHangs: !quotesAtReset }).reconnect();
    return desk;
  }

  test('is of the start equity, not of the balance', () => {
    expect(backAt(-20.5, [{ symbol: 'EURUSD', bid: 1.105, ask: 1.105 }]).closes).toEqual([]);
  });

  test('waits a second at most for it', () => {
    const desk = backAt(-20.5, null);
    desk.pass(1_000);
    expect(desk.closes).toEqual(['1 per_trade']);
  });
});

describe('a plan', () => {
  test('passes over a position that only the deals showed when it was made', () => {
    const desk = deskWith({});
    desk.lag('positions');
    desk.open('buy', 1);
    desk.plan({ levels: [['tp', 10, 100]] });
    desk.catchUp();
    expect(desk.plans.get('plan').status).toBe('pending');
  });

  test('still fires a level while only the deals show an addition', () => {
    const desk = deskWith({}, NETTING);
    desk.plan({ positionId: desk.open('buy', 1), levels: [['tp', 10, 50]] });
    desk.lag('positions');
    desk.open('buy', 2);
    desk.pips(10);
    desk.catchUp();
    expect(desk.closes).toEqual(['0.5 tp_level']);
  });

  test("does not take the trader's close, made while we were away, for its own", () => {
    const desk = deskWith({});
    const id = desk.open('buy', 1);
    desk.plan({ positionId: id, levels: [['sl', 10, 30]] });
    desk.stop();
    desk.close(id, { volume: 0.5 });
    desk.pips(-10);
    desk.start().pass(3_000);
    expect(desk.closes).toEqual(['0.3 sl_level']);
  });

  test('notes a level that is reached while a share closes all that is left', () => {
    const desk = deskWith({}, NETTING);
    const id = desk.open('buy', 1);
    desk.plan({
      positionId: id,
      levels: [
        ['tp', 10, 30],
        ['tp', 20, 30],
      ],
    });
    desk.close(id, { volume: 0.9 });
    desk.answer = () => 10006;
    desk.pips(10, 20, 15);
    desk.open('buy', 2);
    desk.answer = () => undefined;
    desk.pass(1_000);
    expect(desk.closes).toEqual(['0.6 tp_level']);
  });

  test('that is stopped out also takes an addition that only the history shows', () => {
    const desk = deskWith({}, NETTING);
    desk.plan({ positionId: desk.open('buy', 1), levels: [['sl', 10, 100]] });
    desk.stop();
    desk.lag('positions');
    desk.open('buy', 2);
    desk.pips(-10);
    desk.historyHangs = true;
    desk.start().step({ type: 'history', deals: desk.deals });
    desk.catchUp();
    expect(desk.volumes).toEqual([]);
  });

  test('does not close twice when the list lags and the history is still being read', () => {
    const desk = deskWith({});
    const id = desk.open('buy', 1);
    desk.plan({ positionId: id, levels: [['tp', 10, 50]] });
    desk.answer = () => 'hold';
    desk.pips(10);
    desk.execute(desk.held[0].request, 0.3);
    Object.assign(desk, { historyHangs: true, answer: () => undefined }).lag('positions');
    desk.restart().pass(4_000);
    expect(desk.volumes).toEqual([0.5]);
  });

  test('whose attachment a crash lost does not fire its first level again', () => {
    const desk = deskWith({});
    desk.plan({ planId: 'wrong side', levels: [['tp', 1.09, 100, { triggerUnit: 'price' }]] });
    desk.plan({
      levels: [
        ['tp', 10, 50],
        ['tp', 20, 25],
      ],
    });
    desk.records = false;
    desk.open('buy', 1);
    desk.pips(10);
    desk.pass(1);
    desk.restart().pass(20_000);
    expect(desk.volumes).toEqual([0.5]);
    desk.pips(20);
    expect(desk.volumes).toEqual([0.25]);
  });

  test.each([false, true])(
    "goes on after a partial fill, whatever the last engine's close left (history hangs: %s)",
    (hangs) => {
      const desk = deskWith({});
      desk.plan({ positionId: desk.open('buy', 1), levels: [['tp', 10, 50]] });
      desk.answer = () => 'hold';
      desk.pips(10);
      desk.execute(desk.held[0].request, 0.1);
      desk.answer = (request) => desk.execute(request, Math.min(request.volume, 0.3));
      desk.historyHangs = hangs;
      desk.pass(100);
      desk.restart().pass(3_000);
      expect(desk.volumes).toEqual([0.5]);
    },
  );
});
