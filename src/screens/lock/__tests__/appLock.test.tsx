import { screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { press, type } from '../../../../test/gestures';
import { localAuthentication, phone, screenCapture } from '../../../../test/phone';
import { createFake, FAKE_LOGIN, fakeUser, renderApp } from '../../../../test/renderApp';

beforeEach(() => jest.clearAllMocks());

const launchWithLock = () => renderApp('/settings', createFake({ user: fakeUser({ biometricLock: true }) }));
const isReadable = (text: string) => screen.queryAllByText(text).length > 0;

test('the app launches locked, asks once, and opens only for its owner', async () => {
  phone.recognisesOwner = false;
  await launchWithLock();
  expect(screen.getByText('Holdline is locked')).toBeVisible();
  expect(screen.getByText('Challenge 10K', { includeHiddenElements: true })).not.toBeVisible();

  // The system's own prompt interrupts the app like this.
  await phone.setAppState('inactive');
  await phone.setAppState('active');
  expect(localAuthentication.authenticateAsync).toHaveBeenCalledTimes(1);
  expect(localAuthentication.authenticateAsync.mock.calls[0][0]).not.toHaveProperty('disableDeviceFallback');

  phone.recognisesOwner = true;
  await press('Unlock');
  expect(isReadable('Challenge 10K')).toBe(true);
});

test('the app switcher sees nothing, and a glance at it needs no unlocking', async () => {
  await launchWithLock();
  const guard = Platform.OS === 'ios' ? 'enableAppSwitcherProtectionAsync' : 'preventScreenCaptureAsync';
  expect(screenCapture[guard]).toHaveBeenCalled();

  phone.recognisesOwner = false;
  await phone.setAppState('inactive');
  expect(isReadable('Challenge 10K')).toBe(false);
  await phone.setAppState('active');
  expect(isReadable('Challenge 10K')).toBe(true);
});

test('coming back locks an open sheet too, and keeps what was typed in it', async () => {
  await launchWithLock();
  await press(/Challenge 10K/);
  await press(/Edit details/);
  await type('Name', 'Half a thought');

  phone.recognisesOwner = false;
  await phone.setAppState('background');
  await phone.setAppState('active');
  expect(screen.queryByDisplayValue('Half a thought')).toBeNull();
  expect(
    within(screen.UNSAFE_getByType(Modal)).getByText('Holdline is locked', { includeHiddenElements: true }),
  ).toBeOnTheScreen();

  phone.recognisesOwner = true;
  await press('Unlock');
  expect(screen.getByDisplayValue('Half a thought')).toBeVisible();
});

test('someone who cannot unlock can sign out, and come back in with the password', async () => {
  phone.recognisesOwner = false;
  await launchWithLock();
  await press('Sign out');
  await type('E-mail', FAKE_LOGIN.email);
  await type('Password', FAKE_LOGIN.password);
  await press('Sign in');
  expect(await screen.findByText('Challenge 10K')).toBeVisible();
});

test('the lock is turned on only by someone who can open it', async () => {
  const fake = await renderApp('/settings');
  await screen.findByRole('switch', { name: 'Biometric lock', disabled: false });
  phone.recognisesOwner = false;
  await press('Biometric lock', 'switch');
  expect(fake.state.user.biometricLock).toBe(false);

  phone.recognisesOwner = true;
  await press('Biometric lock', 'switch');
  expect(screen.getByRole('switch', { name: 'Biometric lock' })).toBeChecked();
});

test('a phone with no screen lock shuts nobody out, and says why', async () => {
  phone.hasScreenLock = false;
  await launchWithLock();
  expect(await screen.findByText(/on a phone with a screen lock/)).toBeVisible();
});
