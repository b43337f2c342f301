import { fakeEvent } from '../../../dev/app/fake/fixtures';
import { feedRowsOf } from '../feedRows';

const rowsOf = (events) => feedRowsOf(events, (at) => at.slice(0, 10));

const refused = (at: string, positionId: string, attempt: number) =>
  fakeEvent({
    at: `2027-01-${at}Z`,
    code: 'close_refused',
    params: { positionId, symbol: 'EURUSD', side: 'buy', retcode: 10018, attempt },
  });

test('groups the attempts at each close, through other events but not across closes or days', () => {
  const rows = rowsOf([
    refused('08T10:00:03', 'a', 2),
    refused('08T10:00:02', 'b', 9),
    refused('08T10:00:01', 'a', 1),
    refused('08T09:00:00', 'a', 1),
    refused('08T00:00:01', 'b', 8),
    refused('07T23:55:00', 'b', 7),
  ]);
  expect(rows).toMatchObject([
    { key: '2027-01-08' },
    { attempts: 2, firstAt: '2027-01-08T10:00:01Z', event: { params: { positionId: 'a', attempt: 2 } } },
    { attempts: 2, firstAt: '2027-01-08T00:00:01Z', event: { params: { positionId: 'b', attempt: 9 } } },
    { attempts: 1, firstAt: '2027-01-08T09:00:00Z' },
    { key: '2027-01-07' },
    { attempts: 1 },
  ]);
});

test('puts an event that was recorded late under its own day', () => {
  const rows = rowsOf([
    refused('07T12:00:00', 'a', 1),
    refused('08T12:00:00', 'b', 1),
    refused('07T09:00:00', 'c', 1),
  ]);
  expect(rows.map(({ kind }) => kind)).toEqual(['day', 'event', 'day', 'event', 'event']);
});

test('gives a time to flat only to the breach that it counts from', () => {
  const params = { currency: 'USD', watchOnly: false, pnl: '-101', limit: '100' };
  const [, , latest, earlier] = rowsOf([
    fakeEvent({ at: '2027-01-08T12:01:30Z', code: 'flat', params: { reason: 'daily_loss', tookMs: 90_000 } }),
    fakeEvent({ at: '2027-01-08T12:00:00Z', code: 'daily_loss_breach', params }),
    fakeEvent({ at: '2027-01-08T03:00:00Z', code: 'daily_loss_breach', params }),
  ]);
  expect([latest.flatAfterMs, earlier.flatAfterMs]).toEqual([90_000, undefined]);
});
