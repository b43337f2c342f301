import { act, screen } from '@testing-library/react-native';
import { press } from '../../../../test/gestures';
import { phone } from '../../../../test/phone';
import {
  ACCOUNT_ID,
  createFake,
  fakeAccount,
  fakeFigures,
  fakeLocks,
  fakePosition,
  minutesFromNow,
  renderApp,
} from '../../../../test/renderApp';

const open = (changes = {}) =>
  renderApp(`/accounts/${ACCOUNT_ID}/live`, createFake({ accounts: [fakeAccount(changes)] }));
const button = (name: string) => screen.getByRole('button', { name });
const localTime = (day: number, hour: number) => new Date(2099, 0, day, hour).toISOString();

test('lists each position with its result, stops and what needs attention', async () => {
  const gold = { id: '2', symbol: 'XAUUSD', digits: 2, floatingPnl: '120', sl: null, tp: null };
  await open(
    fakeFigures([
      fakePosition({ closing: 'per_trade' }),
      fakePosition({ ...gold, trailingActive: true, trailingStop: '998.5' }),
    ]),
  );
  const texts = [
    '−$90.00',
    '1.09500',
    '1.11000',
    'Not active',
    /^Closing: Per-trade/,
    '+$120.00',
    '998.50',
    'No stop at the broker',
  ];
  texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  expect(button('Open the XAUUSD chart')).toBeEnabled();
});

test('flattens only after a confirmation, and says so when that fails', async () => {
  const fake = await open();
  await press('Flatten now');
  await press('Cancel');
  expect(fake.account(ACCOUNT_ID).positions).toHaveLength(1);

  await press('Flatten now');
  for (const fault of ['server_error', 'timeout', 'network'] as const) {
    fake.fail(fault, 'flatten');
    await press('Close everything');
    expect(screen.getByRole('alert')).toHaveTextContent(/close your positions in MetaTrader/);
    expect(screen.queryByText('Closing all positions')).toBeNull();
  }

  fake.heal();
  await press('Close everything');
  expect(await screen.findByText(/^No open positions/)).toBeOnTheScreen();
  expect(button('Flatten now')).toBeDisabled();
});

test('flattens with the socket down, even a position that it has not heard of', async () => {
  const fake = await open(fakeFigures([]));
  await act(async () => fake.socket.setCondition('down'));
  fake.tick(ACCOUNT_ID, fakeFigures([fakePosition()]));
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();

  await press('Flatten now');
  expect(screen.queryByText(/^No open positions/)).toBeNull();
  await press('Close everything');
  expect(fake.account(ACCOUNT_ID).positions).toEqual([]);
});

test('pauses and resumes, and says what a pause costs', async () => {
  await open();
  expect(screen.getByText(/costs you the spread/)).toBeOnTheScreen();
  await press('Pause');
  expect(screen.getByText('You paused trading')).toBeOnTheScreen();
  await press('Resume');
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('promises no close on an account that it can only watch', async () => {
  await open({ protection: 'watch_only', protectionReason: 'investor_password' });
  expect(button('Flatten now')).toBeDisabled();
  await press('Lock me out');
  expect(screen.getAllByText(/a pause or lock closes nothing/)).toHaveLength(2);
  expect(screen.queryByText(/Holdline closes/)).toBeNull();
});

test.each(['daily', 'self', 'streak'] as const)(
  'a %s lock disables Resume, and says when it ends',
  async (kind) => {
    await open(fakeLocks({ kind, until: localTime(9, 17) }, { kind: 'manual' }));
    expect(button('Resume')).toBeDisabled();
    expect(screen.getByText(/^The lock resets Jan 9, 2099, 17:00/)).toBeOnTheScreen();
  },
);

test('under several locks, the end is that of the last, not the strongest', async () => {
  await open(
    fakeLocks({ kind: 'daily', until: localTime(9, 17) }, { kind: 'self', until: localTime(12, 8) }),
  );
  expect(screen.getByText(/^The lock resets Jan 12, 2099, 08:00/)).toBeOnTheScreen();
});

test('counts down what is left of a cooldown', async () => {
  await open(fakeLocks({ kind: 'streak', since: minutesFromNow(-10), until: minutesFromNow(20) }));
  expect(screen.getByLabelText('Cooldown time left')).toHaveTextContent(/^(20:00|19:\d\d)$/);
});

test('locks the trader out for the chosen time, after saying that it is final', async () => {
  const fake = await open();
  await press('Lock me out');
  await press('4 hours', 'radio');
  expect(screen.getByText(/cannot be undone/)).toBeOnTheScreen();
  await press('Lock account');
  expect((Date.parse(fake.account(ACCOUNT_ID).pauseUntil) - Date.now()) / 3_600_000).toBeCloseTo(4, 1);
  expect(screen.getByText('You locked yourself out')).toBeOnTheScreen();
  expect(button('Resume')).toBeDisabled();
});

test('offers no edit while offline', async () => {
  await open();
  const controls = ['Pause', 'Lock me out', 'Flatten now'];
  await phone.setNetwork(false);
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  controls.forEach((name) => expect(button(name)).toBeDisabled());
  await phone.setNetwork(true);
  controls.forEach((name) => expect(button(name)).toBeEnabled());
});

test('does not claim that nothing is open while the broker cannot be seen', async () => {
  await open({ positions: [], protection: 'blind', protectionReason: 'feed_lost' });
  expect(screen.getByText(/^Positions cannot be seen/)).toBeOnTheScreen();
});

test('says so when the account is deleted on another device', async () => {
  const fake = await open();
  await act(async () => fake.setAccounts([]));
  await press('Go to the dashboard');
  expect(screen.getByText('Connect your first account')).toBeVisible();
});
