import { deskWith, HOUR } from './desk';

const flatten = (desk) => desk.step({ type: 'flatten' });
const sentVolumes = (desk) => desk.requests.map((request) => request.volume);
const sentTimes = (desk) => desk.requests.map((request) => request.at - desk.requests[0].at);
const answerInTurn = (desk, ...answers) => (desk.answer = () => answers.shift());

function holding(volumes, rules = {}, options = {}) {
  const desk = deskWith(rules, options);
  desk.ids = volumes.map((volume) => desk.open(volume > 0 ? 'buy' : 'sell', Math.abs(volume)));
  return desk;
}

describe('a flatten', () => {
  test('leaves no position and no order, and takes the worst loser first', () => {
    const desk = holding([-0.4, 1, 3, 2]);
    desk.placeOrder('buy', 1);
    desk.pips(-1);
    flatten(desk);
    expect(sentVolumes(desk)).toEqual([3, 2, 1, 0.4, undefined]);
    expect([desk.positions, desk.orders]).toEqual([[], []]);
  });

  test("does not chase a position that the broker's stop took", () => {
    const desk = holding([1, 1, 1], { dailyLossLimit: 100 });
    desk.answer = ({ ticket }) => {
      if (ticket === desk.ids[0]) desk.bookExit(desk.positions[1], { reason: 4 });
    };
    desk.pips(-4);
    desk.pass(10_000);
    expect(desk.requests.map((request) => request.ticket)).toEqual(desk.ids);
    expect(desk.closes).toEqual(['1 daily_loss', '1 daily_loss']);
  });

  test('is not held up by a stuck symbol, which gets one request a second', () => {
    const desk = holding([0.1]);
    for (const volume of [1, 2, 3]) desk.open('buy', volume, { symbol: 'XAUUSD' });
    desk.ticks([['XAUUSD', 2640]]);
    desk.answer = ({ symbol }) => (symbol === 'XAUUSD' ? 10018 : undefined);
    flatten(desk);
    expect(desk.closes).toEqual(['0.1 manual']);
    desk.requests = [];
    desk.pass(10_000);
    expect(desk.requests).toHaveLength(10);
    desk.answer = () => undefined;
    desk.pass(1_000);
    expect(desk.volumes).toEqual([]);
  });

  test('splits a position above the largest order, leaving no part below the smallest', () => {
    const desk = holding([20.05], {}, { specs: { EURUSD: { volumeMax: '10', volumeMin: '0.1' } } });
    flatten(desk);
    expect(sentVolumes(desk)).toEqual([10, 9.95, 0.1]);
  });

  test('goes oldest first under FIFO', () => {
    const desk = holding([1, 3, 2], {}, { fifo: true });
    desk.pips(-1);
    flatten(desk);
    expect(sentVolumes(desk)).toEqual([1, 3, 2]);
  });
});

describe('a refused close', () => {
  test('is retried every second, logged each time and alerted once', () => {
    const desk = holding([1], { perTradeMax: 100 });
    answerInTurn(desk, 10006, 10021, 10024, 10019, 10013);
    desk.pips(-10, 0);
    desk.pass(10_000);
    expect(sentTimes(desk)).toEqual([0, 1000, 2000, 3000, 4000, 5000]);
    expect(desk.paramsOf('close_refused').map(({ attempt }) => attempt)).toEqual([1, 2, 3, 4, 5]);
    expect(desk.paramsOf('close_failing')).toHaveLength(1);
    expect(desk.closes).toEqual(['1 per_trade']);
  });

  test('is retried at once after a requote, three times at most', () => {
    const desk = holding([1]);
    answerInTurn(desk, 10004, 10020, 10004, 10004, 10004);
    flatten(desk);
    desk.pass(5_000);
    expect(sentTimes(desk)).toEqual([0, 0, 0, 0, 1000, 2000]);
  });

  test('survives a restart, though the price has recovered', () => {
    const desk = holding([1], { perTradeMax: 100 });
    answerInTurn(desk, 10006);
    desk.pips(-10, 5);
    expect(desk.restart().closes).toEqual(['1 per_trade']);
  });

  test('slows down after a minute of a closed market, until its next tick', () => {
    const desk = holding([1]);
    desk.answer = () => 10018;
    flatten(desk);
    desk.pass(HOUR);
    expect(sentTimes(desk).slice(59, 63)).toEqual([59_000, 60_000, 360_000, 660_000]);
    desk.answer = () => undefined;
    desk.pips(1);
    expect(desk.volumes).toEqual([]);
  });

  test('shows the account as unprotected while the broker has trading disabled', () => {
    const desk = holding([1]);
    answerInTurn(desk, 10017);
    flatten(desk);
    expect(desk.view).toMatchObject({ protection: 'watch_only', protectionReason: 'trading_disabled' });
    desk.pass(1_000);
    expect(desk.view).toMatchObject({ protection: 'protected', positions: [] });
  });

  test("is no alarm when the broker's stop was filling", () => {
    const desk = holding([1], { perTradeMax: 100, streakCount: 2 });
    answerInTurn(desk, 10029);
    desk.pips(-10);
    desk.lag('positions', 'deals', 'balance');
    desk.close(desk.ids[0], { reason: 4 });
    desk.pass(1_500);
    desk.catchUp();
    desk.pass(10_000);
    expect(desk.requests).toHaveLength(2);
    expect(desk.paramsOf('close_failing')).toEqual([]);
    expect(desk.view.day).toMatchObject({ consecutiveLosses: 1, realizedPnl: '-100' });
  });

  test("warns before the firm's request cap, and goes on past it", () => {
    const desk = holding([1]);
    desk.answer = () => (desk.requests.length <= 2_000 ? 10006 : undefined);
    flatten(desk);
    desk.pass(HOUR);
    expect(desk.paramsOf('requests_near_cap')).toEqual([{ requests: 1600, cap: 2000 }]);
    expect(desk.volumes).toEqual([]);
  });
});

describe('the filling policy', () => {
  test.each([
    [{ fillingModes: 1 }, 0],
    [{ fillingModes: 2 }, 1],
    [{ fillingModes: 3 }, 1],
    [{ fillingModes: 0, executionMode: 1 }, 0],
    [{ fillingModes: 0, executionMode: 3 }, 2],
  ])('of %j is %d', (EURUSD, filling) => {
    const desk = holding([1], {}, { specs: { EURUSD } });
    flatten(desk);
    expect(desk.requests).toMatchObject([{ filling }]);
  });

  test('is found by trying, and remembered', () => {
    const desk = holding([1]);
    desk.answer = ({ filling }) => (filling === 2 ? undefined : 10030);
    flatten(desk);
    desk.open('buy', 1);
    flatten(desk);
    expect(desk.requests.map((request) => request.filling)).toEqual([1, 0, 2, 2]);
  });
});

describe('news that comes late', () => {
  test('sends the rest after a partial fill', () => {
    const desk = holding([1]);
    desk.answer = (request) => desk.execute(request, Math.min(request.volume, 0.4));
    flatten(desk);
    expect(sentVolumes(desk)).toEqual([1, 0.6, 0.2]);
  });

  test.each([10031, 10012, null, 10009])('never runs a partial close twice after %s', (retcode) => {
    const desk = holding([1]);
    desk.plan({ positionId: desk.ids[0], levels: [['tp', 10, 50]] });
    desk.lag('positions', 'deals', 'balance');
    desk.answer = (request) => ({ ...desk.execute(request), retcode, dealt: false });
    desk.pips(10);
    desk.pass(2_500);
    desk.pips(11);
    desk.catchUp();
    desk.pass(60_000);
    expect(sentVolumes(desk)).toEqual([0.5]);
  });

  test('repeats a partial close that was lost, after three connected seconds', () => {
    const desk = holding([1]);
    desk.plan({ positionId: desk.ids[0], levels: [['tp', 10, 50]] });
    answerInTurn(desk, 10012);
    desk.pips(10);
    desk.loseFeed();
    desk.pass(10_000);
    desk.reconnect();
    desk.pass(10_000);
    expect(sentTimes(desk)).toEqual([0, 13_000]);
  });

  test('counts a loss once while the positions lag behind its deal', () => {
    const desk = holding([1], { dailyLossLimit: 150 });
    desk.pips(-10);
    desk.lag('positions');
    desk.close(desk.ids[0]);
    expect(desk.view).toMatchObject({ lockState: 'active', day: { realizedPnl: '-100', floatingPnl: '0' } });
  });

  test.each([[['deals']], [['deals', 'balance']]])("keeps a closed winner's profit while %j lag", (parts) => {
    const desk = holding([1, -1.1], { dailyLossLimit: 100 });
    desk.pips(30);
    desk.lag(...parts);
    desk.close(desk.ids[0]);
    desk.pass(5_000);
    desk.catchUp();
    expect(desk.view).toMatchObject({
      lockState: 'active',
      day: { startEquity: '10000', realizedPnl: '300', floatingPnl: '-330' },
    });
  });

  test('lets another close leave while one is slow, and times the slow one', () => {
    const desk = holding([1, 0.5], { perTradeMax: 100 });
    answerInTurn(desk, 'hold');
    desk.pips(-10);
    desk.pips(-20);
    expect(desk.volumes).toEqual([1]);
    desk.pass(1_999);
    desk.reply(desk.held[0], desk.execute(desk.held[0].request));
    expect(desk.fills[1]).toMatchObject({ requestedPrice: '1.099', latencyMs: 2_000 });
  });
});

test('under FIFO a newer position is not closed at the cost of an older one', () => {
  const desk = holding([0.1, 1], { perTradeMax: 100 }, { fifo: true });
  desk.pips(-10, -11);
  desk.pass(5_000);
  expect(desk.requests).toEqual([]);
  expect(desk.paramsOf('close_blocked_by_fifo')).toMatchObject([{ positionId: desk.ids[1] }]);
  desk.close(desk.ids[0]);
  expect(desk.closes).toEqual(['1 per_trade']);
});
