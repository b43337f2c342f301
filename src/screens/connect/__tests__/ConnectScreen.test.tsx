import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press, type } from '../../../../test/gestures';
import { phone } from '../../../../test/phone';
import { ACCOUNT_ID, createFake, FAKE_BROKER, fakeAccount, renderApp } from '../../../../test/renderApp';

const connects = (fake) =>
  fake.requests.filter(({ method, path }) => method === 'POST' && path === '/accounts');

async function openFilledIn() {
  const fake = await renderApp('/connect', createFake({ accounts: [] }));
  await type('Server', FAKE_BROKER.server);
  await type('Login', ' 7001 0002 ');
  await type('Broker password', FAKE_BROKER.password);
  return fake;
}

test("a funded account sees its firm's policy before the password is sent, and goes on to its preset", async () => {
  const fake = await openFilledIn();
  for (const text of [
    /kept encrypted/,
    /investor password can only watch/,
    /forbid hosted tools/,
    /market risk/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await press('Funded', 'radio');
  await press('Connect');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Choose your firm/);

  await press('Firm and programme');
  await press(/^The5ers High Stakes/, 'radio');
  expect(screen.getByText(/The5ers has not approved Holdline/)).toBeOnTheScreen();
  await press('Source: the5ers.com, Jan 2027', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://the5ers.com/terms-and-conditions/');
  expect(connects(fake)).toEqual([]);

  await press('Connect');
  await press('Save rules');
  await press('Confirm and save');
  expect(await screen.findByText('Protected')).toBeOnTheScreen();
  expect(fake.state.accounts).toMatchObject([
    { label: 'The5ers High Stakes', login: '70010002', kind: 'funded', startBalance: '10000' },
  ]);
  expect(fake.state.rules).toMatchObject([
    {
      dayResetTime: '17:00',
      timezone: 'America/New_York',
      firm: { daily: { pct: '5' }, overall: { pct: '10' }, targetPct: null, marginPct: '20' },
    },
  ]);
});

test('suggests servers, and says so of a name that it does not know', async () => {
  await renderApp('/connect');
  await type('Server', 'Nowhere-Live');
  expect(await screen.findByText(/no server of this name/)).toBeOnTheScreen();
  await type('Server', ' hold');
  await press(FAKE_BROKER.server);
  expect(screen.getByLabelText('Server')).toHaveDisplayValue(FAKE_BROKER.server);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('each failure keeps the form and says why, and an ended session signs out', async () => {
  const fake = await openFilledIn();
  for (const [fault, reason] of [
    ['invalid_credentials', /invalid credentials/],
    ['unknown_server', /unknown server/],
    ['connect_timeout', /broker did not answer in time/],
    ['server_error', /on our side/],
    ['timeout', /took too long/],
    ['network', /cannot be reached/],
  ]) {
    fake.fail(fault, 'POST /accounts');
    await press('Connect');
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByLabelText('Broker password')).toHaveDisplayValue(FAKE_BROKER.password);
  }
  fake.fail('unauthorized');
  await press('Connect');
  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

test('sends nothing offline or with an ambiguous balance, and shows the wait', async () => {
  const fake = await openFilledIn();
  await press('Personal', 'radio');
  await type('Starting balance', '100,000');
  await press('Connect');
  expect(screen.getByText(/thousands or decimals/)).toBeOnTheScreen();
  await phone.setNetwork(false);
  expect(screen.getByLabelText('Connect')).toBeDisabled();
  expect(connects(fake)).toEqual([]);

  await phone.setNetwork(true);
  await type('Starting balance', '100 000');
  let answer;
  const connect = fake.routes['POST /accounts'];
  fake.routes['POST /accounts'] = (call) => new Promise((resolve) => (answer = () => resolve(connect(call))));
  await press('Connect');
  expect(screen.getByRole('progressbar', { name: 'Logging in to your broker…' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Connect')).toBeDisabled();
  await act(async () => answer());
  expect(await screen.findByText('Not protected yet')).toBeOnTheScreen();
  expect(fake.state.accounts).toMatchObject([{ startBalance: '100000' }]);
});

test('a failed account opens with its details and its reason', async () => {
  const failed = fakeAccount({ status: 'failed', failureReason: 'timeout', startBalance: '1.125' });
  await renderApp(`/connect?accountId=${ACCOUNT_ID}`, createFake({ accounts: [failed] }));
  expect(await screen.findByLabelText('Login')).toHaveDisplayValue('70010001');
  expect(screen.getByLabelText('Starting balance')).toHaveDisplayValue('1.1250');
  expect(screen.getByRole('alert')).toHaveTextContent(/did not answer in time/);
});
