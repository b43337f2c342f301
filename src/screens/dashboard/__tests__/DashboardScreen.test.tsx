import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { press } from '../../../../test/gestures';
import { phone } from '../../../../test/phone';
import {
  ACCOUNT_ID,
  createFake,
  FAKE_BROKER,
  fakeAccount,
  fakeFigures,
  fakeId,
  fakePosition,
  launchApp,
  renderApp,
} from '../../../../test/renderApp';
import { formats } from '../../../utils/format';

const showing = (changes) => renderApp('/', createFake({ accounts: [fakeAccount(changes)] }));
const pullToRefresh = () => act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

test('invites a new user to connect an account', async () => {
  await renderApp('/', createFake({ accounts: [] }));
  expect(screen.getByText('Connect your first account')).toBeVisible();
  await press('Connect account');
  expect(screen.queryByText('Connect your first account')).toBeNull();
});

test('a card says that the account is protected, and what it can still lose', async () => {
  await renderApp();
  const texts = ['Protected', 'Active', 'Connected', '$350.00', '$9,850.00', '−$150.00', '1 open position'];
  texts.forEach((text) => expect(screen.getByText(text)).toBeVisible());
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 30 });
  await press('Challenge 10K');
  expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected();
});

test('a close that has not gone through shows on the card', async () => {
  await showing({ positions: [fakePosition({ closing: 'daily_loss' })] });
  expect(screen.getByText('1 close is waiting on the broker')).toBeVisible();
});

test('a tick redraws the figures of its own account only', async () => {
  const fake = await renderApp(
    '/',
    createFake({ accounts: [fakeAccount(), fakeAccount({ id: fakeId(), currency: 'EUR' })] }),
  );
  const money = jest.spyOn(formats.en, 'money');
  fake.tick(ACCOUNT_ID, fakeFigures([fakePosition({ floatingPnl: '-340' })]));
  expect(await screen.findByText('$100.00')).toBeVisible();
  expect(new Set(money.mock.calls.map(([, currency]) => currency))).toEqual(new Set(['USD']));
  money.mockRestore();
});

test.each([
  [{ protection: 'no_rules', protectionReason: 'no_rules' }, 'No rules', 'Set your limits'],
  [
    { protection: 'watch_only', protectionReason: 'investor_password' },
    'Watch only',
    'Use the trading password',
  ],
  [{ protection: 'blind', protectionReason: 'feed_lost' }, 'No connection', 'The broker feed is lost'],
  [{ protection: 'blind', protectionReason: 'no_engine' }, 'No protection', 'No server is watching'],
  [{ status: 'disconnected' }, 'No protection', 'Reconnect'],
  [{ status: 'failed', failureReason: 'invalid_credentials' }, /invalid credentials/, 'Try connecting again'],
])('%j does not count as protected, and says what to do', async (changes, state, advice) => {
  await showing(changes);
  expect(screen.getByText(state)).toBeVisible();
  expect(screen.getByText(advice)).toBeVisible();
  expect(screen.getByText('0 of 1 account protected')).toBeVisible();
  expect(screen.queryByText('Protected')).toBeNull();
});

test('takes the new password after it changed at the broker', async () => {
  await showing({
    status: 'failed',
    credentialRef: null,
    protection: 'blind',
    protectionReason: 'password_changed',
  });
  await press('Enter the new password');
  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Broker password'), 'the old one');
  await press('Reconnect');
  expect(screen.getByText(/invalid credentials/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Broker password')).toHaveDisplayValue('the old one');

  fireEvent.changeText(screen.getByLabelText('Broker password'), FAKE_BROKER.password);
  await press('Reconnect');
  expect(screen.getByText('Protected')).toBeVisible();
});

test.each([
  ['server_error', 'Holdline has a server problem'],
  ['timeout', 'Holdline is not answering'],
  ['network', 'Holdline cannot be reached'],
] as const)(
  'after a %s the last state stays, under a banner and never as protected',
  async (fault, banner) => {
    const fake = await renderApp();
    fake.fail(fault);
    await pullToRefresh();
    [banner, '$9,850.00', 'Protection unknown', 'No connection'].forEach((text) =>
      expect(screen.getByText(text)).toBeVisible(),
    );
    expect(screen.queryByText(/protected/i)).toBeNull();

    fake.heal();
    await pullToRefresh();
    expect(screen.getByText('Protected')).toBeVisible();
    expect(screen.queryByText(banner)).toBeNull();
  },
);

test('launches offline on the last state, with its age', async () => {
  const fake = await renderApp();
  fake.fail('network');
  await phone.setNetwork(false);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5 * 60_000);
  await launchApp('/', fake);
  clock.mockRestore();
  ['You are offline', 'Stale data from 5 min ago.', '$9,850.00'].forEach((text) =>
    expect(screen.getByText(text)).toBeVisible(),
  );
  expect(screen.queryByText(/protected/i)).toBeNull();
});

test('a failed first read is not mistaken for having no accounts', async () => {
  const fake = createFake();
  fake.fail('server_error');
  await renderApp('/', fake);
  expect(screen.getByText('Your accounts did not load')).toBeVisible();
  expect(screen.queryByText('Connect your first account')).toBeNull();
});

test('a 401 signs out', async () => {
  const fake = await renderApp();
  fake.fail('unauthorized');
  await pullToRefresh();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(screen.queryByText('Challenge 10K')).toBeNull();
});
