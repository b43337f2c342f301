import { dec } from '../../../domain/decimal';
import { deskWith } from './desk';

const STREAK = { streakCount: 2, cooldownMinutes: 30 };

/** A market order that the terminal lists while the broker works on it. */
function listMarketOrder(desk, positionId) {
  const order = { ticket: '900', symbol: 'EURUSD', side: 'sell', volume: dec(0.5), setupTime: desk.now };
  desk.orders = [{ ...order, pending: false, positionId }];
  desk.publish();
}

describe('a deal that is no trade', () => {
  test.each([
    ...[2, 5, 6].map((type) => [type, '0']),
    ...[4, 7, 8, 9, 10, 11, 12, 15, 16, 17].map((type) => [type, '-30']),
  ])("of type %d and -30 makes the day's result %s, and no streak", (type, realizedPnl) => {
    const desk = deskWith(STREAK);
    desk.book({ type, profit: -30 });
    desk.publish();
    expect(desk.view.day).toMatchObject({ realizedPnl, consecutiveLosses: 0 });
  });

  test('a loss that the broker cancels and pays back leaves the day and the streak', () => {
    const desk = deskWith(STREAK);
    desk.trade(-80);
    desk.deals = [desk.deals[0], { ...desk.deals[1], type: 14, profit: '0' }];
    desk.sentDeals = 1;
    desk.deposit(80);
    desk.pass(60_000);
    expect(desk.view.day).toMatchObject({ realizedPnl: '0', consecutiveLosses: 0 });
  });
});

test("a deal's swap and fee count with its profit", () => {
  const desk = deskWith(STREAK);
  const id = desk.open('buy', 1);
  desk.balance -= 7;
  desk.close(id, { profit: 5, swap: '-4', fee: '-3' });
  expect(desk.view.day).toMatchObject({ realizedPnl: '-2', consecutiveLosses: 1 });
});

test.each([10008, 10011, 10028, 10039, 19999])(
  'after %d a partial close is not repeated while the terminal lists it',
  (retcode) => {
    const desk = deskWith({});
    const positionId = desk.open('buy', 1);
    desk.plan({ positionId, levels: [['tp', 10, 50]] });
    desk.answer = () => retcode;
    desk.pips(10);
    listMarketOrder(desk, positionId);
    desk.pass(60_000);

    desk.execute(desk.requests[0]);
    desk.orders = [];
    desk.publish();
    desk.pass(60_000);
    expect([desk.requests.length, desk.closes]).toEqual([1, ['0.5 tp_level']]);
  },
);

test('a lock does not try to cancel a market order', () => {
  const desk = deskWith({ dailyLossLimit: 100 });
  desk.trade(-100);
  listMarketOrder(desk, null);
  desk.pass(5_000);
  expect([desk.view.lockState, desk.requests]).toEqual(['paused_daily', []]);
});

test('a stop is rounded to a tick that is coarser than the point', () => {
  const specs = { XAUUSD: { tickSize: '0.25' } };
  const desk = deskWith({ backstop: true, dailyLossLimit: 130 }, { specs });
  desk.open('buy', 1, { symbol: 'XAUUSD' });
  // A tenth beyond the limit is 1.43 below 2,650.
  expect([2648.5, 2648.75]).toContain(desk.requests[0].sl);
});
