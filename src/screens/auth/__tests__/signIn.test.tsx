import { screen } from '@testing-library/react-native';
import { press, type } from '../../../../test/gestures';
import { phone } from '../../../../test/phone';
import { ACCOUNT_ID, createFake, FAKE_LOGIN, launchApp, renderApp } from '../../../../test/renderApp';
import { ApiError } from '../../../services';
import { setPreference } from '../../../services/preferences';

beforeEach(() => setPreference('language', 'en'));

async function signIn(password = FAKE_LOGIN.password) {
  await type('E-mail', `  ${FAKE_LOGIN.email.toUpperCase()} `);
  await type('Password', password);
  await press('Sign in');
}

const expectDashboard = async (name = 'Dashboard') =>
  expect(await screen.findByRole('tab', { name })).toBeSelected();

test('signing in forgives case and spaces in the address, and leads to the dashboard', async () => {
  await launchApp('/', createFake());
  await signIn();
  await expectDashboard();
});

test('mistakes show beside their fields, and nothing is sent', async () => {
  const fake = await launchApp('/sign-in', createFake());
  await type('E-mail', 'trader@');
  await press('Sign in');
  expect(screen.getByText('Enter a valid e-mail address.')).toBeVisible();
  expect(screen.getByText('This is required.')).toBeVisible();
  expect(fake.requests).toEqual([]);
});

test('each failure says why and keeps the form, and offline nothing can be sent', async () => {
  const fake = await launchApp('/sign-in', createFake());
  await signIn('not-the-password');
  expect(screen.getByRole('alert')).toHaveTextContent('The e-mail address or password is wrong.');

  for (const [fault, text] of [
    ['network', /cannot be reached/],
    ['timeout', /took too long/],
    ['server_error', /on our side/],
    [new ApiError(429, 'rate_limited'), /Too many attempts/],
    [new ApiError(418, 'constructor'), /Something went wrong. Try again./],
  ] as const) {
    fake.fail(fault);
    await press('Sign in');
    expect(screen.getByRole('alert')).toHaveTextContent(text);
  }
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('not-the-password');

  await phone.setNetwork(false);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('signing up checks the password, refuses a taken address, and records the language', async () => {
  const fake = await launchApp('/sign-up', createFake());
  await type('E-mail', FAKE_LOGIN.email);
  await type('Password', 'short');
  await press('Create account');
  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');

  await type('Password', 'long enough');
  await press('Create account');
  expect(screen.getByRole('alert')).toHaveTextContent(/already registered/);

  await press('Switch to Português');
  await type('E-mail', 'nova@example.test');
  await press('Criar conta');
  await expectDashboard('Painel');
  expect(fake.state.user).toMatchObject({ email: 'nova@example.test', language: 'pt-BR' });
});

test('a one-time code signs in, as it was pasted', async () => {
  const fake = await launchApp('/sign-in', createFake());
  await press('Use a one-time code');
  await type('E-mail', FAKE_LOGIN.email);
  await press('Send code');
  await type('6-digit code', '000000');
  await press('Sign in');
  expect(screen.getByRole('alert')).toHaveTextContent(/wrong, used or expired/);

  await press('Send a new code');
  expect(screen.getByText('A new code is on its way.')).toBeVisible();
  expect(fake.requests.filter(({ path }) => path === '/auth/code')).toHaveLength(2);

  await type('6-digit code', ' 246 810 ');
  await press('Sign in');
  await expectDashboard();
});

test('a forgotten password is replaced with a code', async () => {
  const fake = await launchApp('/sign-in', createFake());
  await press('Forgot your password?');
  await type('E-mail', FAKE_LOGIN.email);
  await press('Send code');
  await type('6-digit code', FAKE_LOGIN.code);
  await type('New password', 'a new password');
  await press('Save and sign in');
  await expectDashboard();
  expect(fake.state.password).toBe('a new password');
});

test('a link opened while signed out is followed after signing in', async () => {
  await launchApp(`/accounts/${ACCOUNT_ID}/live`, createFake());
  await signIn();
  expect(await screen.findByRole('heading', { name: 'Challenge 10K' })).toBeVisible();
  await press('Back');
  await expectDashboard();
});

test('an unknown address says so, and offers the dashboard', async () => {
  await renderApp('/accounts/1/nonsense');
  await press('Go to the dashboard');
  await expectDashboard();
});
