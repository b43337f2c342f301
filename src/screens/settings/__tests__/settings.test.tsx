import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press, type } from '../../../../test/gestures';
import { notifications, phone } from '../../../../test/phone';
import {
  ACCOUNT_ID,
  createFake,
  FAKE_BROKER,
  FAKE_LOGIN,
  fakeUser,
  renderApp,
} from '../../../../test/renderApp';
import { setPreference, usePreferences } from '../../../services/preferences';

beforeEach(() => {
  setPreference('language', 'en');
  jest.clearAllMocks();
});

const openSettings = (user = {}) => renderApp('/settings', createFake({ user: fakeUser(user) }));
const expectSignedOut = async () => expect(await screen.findByText('Sign in to Holdline')).toBeVisible();
const sentTo = (fake, route) => fake.requests.filter(({ method, path }) => `${method} ${path}` === route);

describe('a trading account', () => {
  test('gets a new name and type, is disconnected after a warning, and reconnected with a new password', async () => {
    const fake = await openSettings();
    await press(/Challenge 10K/);
    await press(/Edit details/);
    await type('Name', '  Phase two ');
    await press('Funded', 'radio');
    await press('Save');
    expect(fake.account(ACCOUNT_ID)).toMatchObject({ label: 'Phase two', kind: 'funded' });

    await press(/Phase two/);
    await press(/^Disconnect/);
    expect(screen.getByText(/^Protection ends/)).toBeVisible();
    expect(fake.account(ACCOUNT_ID).status).toBe('connected');
    await press('Disconnect');
    expect(screen.getByText(/^Disconnected · /)).toBeVisible();

    await press(/Phase two/);
    await press(/^Reconnect/);
    await type('Broker password', FAKE_BROKER.password);
    await press('Reconnect');
    expect(fake.account(ACCOUNT_ID).status).toBe('connected');
  });

  test('is deleted only once the server says so', async () => {
    const fake = await openSettings();
    await press(/Challenge 10K/);
    await press(/^Delete account/);
    expect(screen.getByText(/^Protection ends/)).toBeVisible();

    for (const [fault, text] of [
      ['server_error', /on our side/],
      ['timeout', /took too long/],
      ['network', /cannot be reached/],
    ] as const) {
      fake.fail(fault, 'DELETE');
      await press('Delete account');
      expect(screen.getByRole('alert')).toHaveTextContent(text);
    }
    expect(screen.getByText('Challenge 10K')).toBeOnTheScreen();

    fake.heal();
    await press('Delete account');
    expect(fake.state.accounts).toEqual([]);
    expect(screen.queryByText('Challenge 10K')).toBeNull();
  });
});

describe('alerts', () => {
  test('a switch moves only once the server has the change, and a 401 signs out', async () => {
    const fake = await openSettings();
    await press('E-mail alerts', 'switch');
    expect(screen.getByRole('switch', { name: 'E-mail alerts' })).not.toBeChecked();

    fake.fail('server_error', 'PATCH');
    await press('Push alerts', 'switch');
    expect(screen.getByText(/on our side/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Push alerts' })).toBeChecked();
    expect(fake.state.user).toMatchObject({ emailAlerts: false, pushAlerts: true });

    fake.fail('unauthorized');
    await press('Push alerts', 'switch');
    await expectSignedOut();
  });

  test('permission is asked for only when there is an account to be alerted about', async () => {
    phone.permission = 'undetermined';
    await renderApp('/settings', createFake({ accounts: [] }));
    expect(await screen.findByRole('button', { name: 'Allow notifications' })).toBeVisible();
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    phone.answerToPermission = 'denied';
    await openSettings();
    await screen.findByText(/Notifications are switched off/);
    expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('a denied permission shows the hint until it is granted, and then the phone is registered', async () => {
    phone.permission = 'denied';
    const fake = await openSettings();
    await press('Open phone settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(sentTo(fake, 'PUT /me/push-device')).toEqual([]);

    phone.permission = 'granted';
    await phone.setAppState('active');
    await waitFor(() => expect(screen.queryAllByText(/Notifications are switched off/).length).toBe(0));
    expect(sentTo(fake, 'PUT /me/push-device')[0].body).toEqual({ token: phone.pushToken });
  });

  test('tapping one opens its account, whether or not the app was running', async () => {
    const fake = await openSettings();
    await waitFor(() => expect(sentTo(fake, 'PUT /me/push-device')).not.toEqual([]));
    await phone.tapAlert({ accountId: ACCOUNT_ID });
    expect(await screen.findByRole('tab', { name: 'Live' })).toBeSelected();

    phone.launchedBy = { accountId: ACCOUNT_ID };
    await openSettings();
    expect(await screen.findByRole('tab', { name: 'Live' })).toBeSelected();
  });

  test('an address is confirmed with a code', async () => {
    await openSettings({ emailConfirmed: false });
    await press('Confirm address');
    await type('6-digit code', FAKE_LOGIN.code);
    await press('Confirm');
    expect(screen.getByText(`To ${FAKE_LOGIN.email}`)).toBeVisible();
    expect(screen.queryByText('Confirm address')).toBeNull();
  });
});

test('changing the password needs the current one', async () => {
  const fake = await openSettings();
  await press('Change password');
  await type('Current password', 'a guess');
  await type('New password', 'a new password');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('This is not your current password.');

  await type('Current password', FAKE_LOGIN.password);
  await press('Save');
  expect(fake.state.password).toBe('a new password');
});

test('someone who came in by code can set a first password', async () => {
  await openSettings({ hasPassword: false });
  await press('Set a password');
  await type('New password', 'a new password');
  await press('Save');
  expect(screen.getByText('Change password')).toBeVisible();
});

test('the theme is kept on the device, and the language on the server too', async () => {
  const fake = await openSettings();
  await press('Light', 'radio');
  await press('Português', 'radio');
  expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  expect(usePreferences.getState()).toEqual({ scheme: 'light', language: 'pt-BR' });
  expect(fake.state.user.language).toBe('pt-BR');
});

test('the plan shows only when an entitlement is handed in', async () => {
  const fake = await openSettings();
  expect(screen.queryByText('Subscription')).toBeNull();

  const lapsed = { plan: 'Pro', active: false, expiresAt: null };
  fake.services.entitlement = {
    getEntitlement: async () => lapsed,
    restore: () => Promise.reject(new Error('The store is down')),
    purchase: async () => ({ ...lapsed, active: true }),
  };
  await renderApp('/settings', fake);
  await press('Restore purchases');
  await screen.findByText('The store did not answer. Try again.');
  await press('Subscribe');
  expect(await screen.findByText('Active')).toBeVisible();
});

test('offline, every edit is disabled, but this device can still sign out and stop its alerts', async () => {
  const fake = await openSettings();
  fake.fail('network');
  await phone.setNetwork(false);
  for (const toggle of screen.getAllByRole('switch')) expect(toggle).toBeDisabled();
  for (const name of [/Change password/, /everywhere/, /Delete my/]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
  expect(notifications.unregisterForNotificationsAsync).not.toHaveBeenCalled();

  await press(/On this device only/);
  await press('Sign out');
  await expectSignedOut();
  expect(notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

test('signing out everywhere tells the server', async () => {
  const fake = await openSettings();
  await press(/everywhere/);
  await press('Sign out everywhere');
  await expectSignedOut();
  expect(sentTo(fake, 'POST /auth/sign-out')[0].body).toEqual({ everywhere: true });
});

test('deleting the user warns that protection ends', async () => {
  const fake = await openSettings();
  await press(/Delete my Holdline account/);
  expect(screen.getByText(/^Protection ends for all/)).toBeVisible();
  await press('Delete everything');
  await expectSignedOut();
  expect(sentTo(fake, 'DELETE /me')).toHaveLength(1);
});
