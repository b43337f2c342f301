import { Desk, deskWith, HOUR } from './desk';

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

  test('does not move one side of a hedge alone because it has had no tick yet', () => {
    const desk = deskWith({ dailyLossLimit: 100 });
    desk.open('buy', 1);
    desk.pips(0);
    desk.open('sell', 1);
    desk.quotes.EURUSD = { bid: 1.102, ask: 1.102 };
    desk.publish();
    desk.pips(20);
    expect(desk.view).toMatchObject({ lockState: 'active', equity: '10000' });
  });

  test('and shows no trade hides no breach among them', () => {
    const desk = deskWith({ dailyLossLimit: 100 });
    desk.open('buy', 1);
    desk.quotes.EURUSD = { bid: 1.0995, ask: 1.0995 };
    desk.publish();
    desk.pips(-10, -5);
    expect(desk.closes).toEqual(['1 daily_loss']);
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

test("the day's start is put right as soon as no deal is awaited", () => {
  const desk = new Desk();
  desk.lag('deals');
  desk.trade(-20);
  const id = desk.open('buy', 1);
  desk.start({}).lag('deals', 'balance');
  desk.close(id, { profit: 50 });
  desk.pass(1_000);
  desk.catchUp();
  expect(desk.view.day).toMatchObject({ startBalance: '10000', realizedPnl: '30' });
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

describe('a position that shows in the deals before the list', () => {
  function hedgeUnseen(rules, volume) {
    const desk = deskWith(rules);
    desk.open('buy', 1);
    desk.lag('positions');
    desk.open('sell', volume);
    return desk;
  }

  test.each([
    [1, []],
    [0.2, ['0.2 daily_profit', '1 daily_profit']],
  ])('counts against the profit target (%d lots)', (volume, closes) => {
    const desk = hedgeUnseen({ dailyProfitTarget: 100 }, volume);
    desk.pips(20);
    expect(desk.requests).toEqual([]);
    desk.catchUp();
    expect(desk.closes).toEqual(closes);
  });

  test('holds up no loss limit', () => {
    const desk = hedgeUnseen({ dailyLossLimit: 100 }, 0.2);
    desk.pips(-20);
    expect(desk.closes).toEqual(['1 daily_loss']);
  });
});
