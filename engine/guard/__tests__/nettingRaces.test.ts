import { Desk, deskWith, HOUR } from './desk';

const NETTING = { netting: true };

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

  test('a close that the broker still lists is not sent again for 15 seconds', () => {
    const { desk, id, order } = withCloseOnItsWay();
    desk.orders = [{ ticket: '1', pending: false, positionId: id }];
    desk.reply(order, { retcode: 10009 });
    desk.pass(14_999);
    expect(desk.requests).toHaveLength(1);
    desk.pass(1);
    expect(desk.requests).toHaveLength(2);
  });

  test("nor is the last engine's, and what it leaves closes as soon as it has filled", () => {
    const { desk, id, order } = withCloseOnItsWay();
    desk.orders = [{ ticket: '1', pending: false, positionId: id }];
    desk.restart();
    desk.pass(1_000);
    expect(desk.requests).toHaveLength(1);
    desk.orders = [];
    desk.execute(order.request, 0.8);
    desk.publish();
    expect(desk.requests.map(({ volume }) => volume)).toEqual([1, 0.2]);
  });

  test.each([
    [80, 20],
    [0, 100],
  ])(
    'a lost close of the largest volume that filled %d is made good 3 s after it, whatever followed',
    (filled, rest) => {
      const desk = deskWith({ perTradeMax: 100 }, NETTING);
      desk.open('buy', 103);
      desk.answer = () => 'hold';
      desk.pips(-0.1);
      desk.answer = () => undefined;
      if (filled) desk.execute(desk.held[0].request, filled);
      desk.reply(desk.held[0], { retcode: 10012 });
      desk.pass(2_999);
      expect(desk.requests.map(({ volume }) => volume)).toEqual([100, 3]);
      desk.pass(1);
      expect(desk.requests.map(({ volume }) => volume)).toEqual([100, 3, rest]);
    },
  );

  test("the last engine's lost close does not hold up what the next one has begun", () => {
    const desk = deskWith({ perTradeMax: 100 }, NETTING);
    desk.open('buy', 103);
    desk.answer = () => 10012;
    desk.pips(-0.1);
    desk.answer = () => undefined;
    desk.historyHangs = true;
    desk.restart();
    expect(desk.volumes).toEqual([]);
  });

  test('a position that a gap reverses twice, to its old volume, is not valued at the price before the gap', () => {
    const desk = deskWith({ perTradeMax: 100 }, NETTING);
    const id = desk.open('buy', 1);
    desk.pips(1);
    desk.pass(1_000);
    desk.quotes.EURUSD = { bid: 1.11, ask: 1.11 };
    desk.online = false;
    desk.reverse(id, 1);
    desk.reverse(id, 1);
    desk.online = true;
    desk.publish();
    expect([desk.requests, desk.view.positions[0].floatingPnl]).toEqual([[], '0']);
  });

  test("a pause keeps an unlisted reversal from before it, together with a kept order's fill", () => {
    const desk = deskWith({}, NETTING);
    const id = desk.open('sell', 1);
    const order = desk.placeOrder('buy', 3);
    desk.lag('positions');
    desk.reverse(id, 2);
    desk.step({ type: 'pause' });
    desk.pass(100);
    desk.fillOrder(order);
    desk.catchUp();
    expect([desk.requests, desk.volumes]).toEqual([[], [5]]);
  });

  test('a position that our own close reversed is closed too', () => {
    const { desk, id, order } = withCloseOnItsWay();
    desk.close(id, { volume: 0.4 });
    desk.reverse(id, 0.4, { reason: 3, magic: order.request.magic });
    desk.reply(order, { retcode: 10009, volume: 1, dealt: true });
    expect(desk.requests.at(-1)).toMatchObject({ side: 'sell', volume: 0.4 });
    expect(desk.positions).toEqual([]);
  });

  test.each([[[1, 2]], [[1, 2, 3]]])(
    "a streak's pause keeps nothing of a position that was reversed again after its last loss (%j)",
    (volumes) => {
      const desk = deskWith({ streakCount: 2, cooldownMinutes: 30 }, NETTING);
      desk.trade(-10);
      const id = desk.open('sell', 0.5);
      desk.pips(2);
      desk.lag('positions', 'deals', 'balance');
      for (const [index, volume] of volumes.entries()) desk.reverse(id, volume, { order: `${900 + index}` });
      desk.catchUp();
      expect([desk.view.lockState, desk.volumes]).toEqual(['paused_streak', []]);
    },
  );

  test('a kept order that reverses a position keeps only what it opened', () => {
    const desk = deskWith({}, NETTING);
    const id = desk.open('buy', 1);
    const order = desk.placeOrder('sell', 3);
    desk.step({ type: 'pause' });
    desk.loseFeed();
    desk.orders = [];
    desk.reverse(id, 2, { order });
    desk.open('sell', 4);
    desk.reconnect();
    desk.pass(5_000);
    expect(desk.volumes).toEqual([2]);
  });

  test('and all of that, though an earlier close is missing from the deals', () => {
    const desk = deskWith({}, NETTING);
    const id = desk.open('buy', 1);
    const order = desk.placeOrder('sell', 3);
    desk.step({ type: 'pause' });
    desk.stop();
    desk.close(id, { volume: 0.4 });
    desk.historyHangs = true;
    desk.start();
    desk.orders = [];
    desk.reverse(id, 2.4, { order });
    desk.pass(5_000);
    expect(desk.requests).toEqual([]);
  });

  test('a level that a crash forgot does not fire again on a grown position while the history is slow', () => {
    const desk = deskWith({}, NETTING);
    desk.plan({ positionId: desk.open('buy', 1), levels: [['tp', 10, 50]] });
    desk.records = false;
    desk.pips(10);
    desk.stop();
    desk.open('buy', 2);
    desk.historyHangs = true;
    desk.start();
    desk.pass(10_000);
    desk.step({ type: 'history', deals: desk.deals });
    desk.pass(10_000);
    expect(desk.volumes).toEqual([2.5]);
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

  test('a pause undoes all of an addition, though the deal of an earlier close is late', () => {
    const desk = deskWith({}, NETTING);
    const id = desk.open('buy', 3);
    desk.lag('deals', 'balance');
    desk.close(id, { volume: 2 });
    desk.step({ type: 'pause' });
    desk.open('buy', 4);
    desk.catchUp();
    expect(desk.volumes).toEqual([1]);
  });

  test.each([
    ['before', ['close', 'pause']],
    ['under', ['pause', 'close']],
  ])('what was closed unseen %s a pause cannot be reopened under it', (_when, order) => {
    const desk = deskWith({}, NETTING);
    const id = desk.open('buy', 3);
    const actions = { close: () => desk.close(id, { volume: 2 }), pause: () => desk.step({ type: 'pause' }) };
    desk.loseFeed();
    for (const action of order) {
      actions[action]();
      desk.pass(1_000);
    }
    desk.open('buy', 4);
    desk.reconnect();
    desk.pass(5_000);
    expect(desk.volumes).toEqual([1]);
  });

  test("an earlier order's fill that was reversed under a pause allows no later trade", () => {
    const desk = deskWith({}, NETTING);
    const order = desk.placeOrder('buy', 1);
    desk.step({ type: 'pause' });
    desk.loseFeed();
    const id = desk.fillOrder(order);
    desk.reverse(id, 1);
    desk.reverse(id, 1);
    desk.reconnect();
    expect(desk.closes).toEqual(['1 locked']);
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

  test('the start equity is estimated for a position that has since grown and closed', () => {
    const desk = new Desk(NETTING);
    const id = desk.open('buy', 1);
    desk.pass(13 * HOUR);
    desk.pips(-20);
    desk.open('buy', 1);
    desk.pips(1);
    desk.close(id);
    desk.quotesAtReset = [{ symbol: 'EURUSD', bid: 1.099, ask: 1.099 }];
    desk.contracts = {};
    expect(desk.start({}).view.day.startEquity).toBe('9900');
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
