import { act, screen } from '@testing-library/react-native';
import { press } from '../../../../test/gestures';
import {
  createFake,
  fakeAccount,
  fakeEvent,
  fakeId,
  launchApp,
  minutesFromNow,
  renderApp,
} from '../../../../test/renderApp';

const position = { positionId: '5001', symbol: 'EURUSD', side: 'buy' } as const;
const at = minutesFromNow(0);
const breach = fakeEvent({
  at,
  code: 'daily_loss_breach',
  params: { currency: 'USD', watchOnly: false, pnl: '-101', limit: '100' },
  latencyMs: 1,
  latencyMicros: 420,
});
const flat = fakeEvent({ at, code: 'flat', params: { reason: 'daily_loss', tookMs: 58 } });

test('starts empty, then words a breach as it happens, with its latency and the time to flat', async () => {
  const fake = await renderApp('/feed');
  expect(await screen.findByText('Nothing to report yet')).toBeOnTheScreen();
  await act(() =>
    fake.play([breach, flat].map((event) => ({ afterMs: 1, act: ({ raise }) => raise(event) }))),
  );
  expect(await screen.findByText('Flat in 58 ms')).toBeOnTheScreen();
  expect(screen.getByText('Close sent in 0.42 ms')).toBeOnTheScreen();
  expect(screen.getByText(/reached −\$101\.00, against a limit of \$100\.00/)).toBeOnTheScreen();
});

test('filters by account', async () => {
  const other = fakeAccount({ id: fakeId(), label: 'Funded swing' });
  const lost = fakeEvent({ accountId: other.id, code: 'protection_lost', params: { reason: 'feed_lost' } });
  await renderApp('/feed', createFake({ accounts: [fakeAccount(), other], events: [lost, breach] }));
  expect(await screen.findByText('Daily loss limit reached')).toBeOnTheScreen();
  await press('Funded swing', 'radio');
  expect(await screen.findByText('Protection lost')).toBeOnTheScreen();
  expect(screen.queryByText('Daily loss limit reached')).toBeNull();
});

test('pages through a long run of attempts, which it shows as one row', async () => {
  const attempts = Array.from({ length: 120 }, (_, index) =>
    fakeEvent({ at, code: 'close_refused', params: { ...position, retcode: 10018, attempt: 120 - index } }),
  );
  await renderApp('/feed', createFake({ events: [...attempts, breach] }));
  expect(await screen.findByText('Daily loss limit reached')).toBeOnTheScreen();
  expect(screen.getByText(/^120 attempts since/)).toBeOnTheScreen();
  expect(screen.getByText(/the market is closed/)).toBeOnTheScreen();
});

test('a close leads to its trade', async () => {
  const fill = {
    tradeId: '5001',
    reason: 'manual',
    volume: '1',
    price: '1.101',
    pnl: '100',
    partial: false,
  } as const;
  const closed = fakeEvent({ code: 'position_closed', params: { ...position, ...fill, currency: 'USD' } });
  const fake = await renderApp('/feed', createFake({ events: [closed] }));
  await press('EURUSD closed');
  expect(fake.requests.map(({ path }) => path)).toContainEqual(expect.stringMatching(/trades\/5001/));
});

test.each(['server_error', 'timeout', 'network'] as const)(
  'after a %s it offers a retry, and at the next launch what it last read',
  async (fault) => {
    const fake = createFake({ events: [breach] });
    fake.fail(fault, 'GET /events');
    await renderApp('/feed', fake);
    expect(await screen.findByText('The feed did not load')).toBeOnTheScreen();
    fake.heal();
    await press('Try again');
    expect(await screen.findByText('Daily loss limit reached')).toBeOnTheScreen();

    fake.fail(fault, 'GET /events');
    await launchApp('/feed', fake);
    expect(await screen.findByText(/^Stale data from/)).toBeOnTheScreen();
    expect(screen.getByText('Daily loss limit reached')).toBeOnTheScreen();
  },
);
