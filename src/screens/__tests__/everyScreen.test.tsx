import { screen } from '@testing-library/react-native';
import { presetOf, rulesOfPreset } from '../../../domain/firm/presets';
import { press, type } from '../../../test/gestures';
import { phone } from '../../../test/phone';
import { ACCOUNT_ID, createFake, FAKE_LOGIN, fakeRules, launchApp, renderApp } from '../../../test/renderApp';

const ACCOUNT = `/accounts/${ACCOUNT_ID}`;

/** The fake's other errors are a broker's refusals, which only Connect can meet, and its own tests cover. */
const OUTAGES = [
  { fault: 'server_error', banner: 'Holdline has a server problem', inline: /on our side/ },
  { fault: 'timeout', banner: 'Holdline is not answering', inline: /took too long/ },
  { fault: 'network', banner: 'Holdline cannot be reached', inline: /Check your connection/ },
];

const sees = async (text: string | RegExp) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

/** The app reads everything again when the network comes back. */
async function loseAndRegainNetwork() {
  await phone.setNetwork(false);
  await sees('You are offline');
  await phone.setNetwork(true);
}

test.each([
  ['Dashboard', '/', 'Left to lose today'],
  ['Connect', `/connect?accountId=${ACCOUNT_ID}`, 'Broker password'],
  ['Live', `${ACCOUNT}/live`, 'Challenge progress'],
  ['Rules', `${ACCOUNT}/rules`, 'Your limits'],
  ['Plans', `${ACCOUNT}/plans`, 'Plan the exit before you enter'],
  ['Plan builder', `${ACCOUNT}/plans/builder?positionId=5001`, 'Moving stops'],
  ["An account's history", `${ACCOUNT}/history`, 'EURUSD'],
  ['History', '/history', 'EURUSD'],
  ['Forensics', `${ACCOUNT}/trades/4001`, 'Share card'],
  ['Trade card', `${ACCOUNT}/trades/4001/card`, 'EURUSD'],
  ['Chart', '/chart?symbol=EURUSD', 'M15'],
  ['Feed', '/feed', 'Nothing to report yet'],
  ['Settings', '/settings', 'Challenge 10K'],
  ['Not found', '/no/such/page', 'There is nothing at this address'],
])(
  '%s opens in an outage, recovers, goes stale in each, and signs out on a 401',
  async (_name, path, text) => {
    const content = new RegExp(`^${text}`);
    const fake = createFake({ rules: [fakeRules(rulesOfPreset(presetOf('ftmo-2-step')))] });
    fake.fail('network');
    await renderApp(path, fake);
    await sees('Holdline cannot be reached');

    fake.heal();
    await loseAndRegainNetwork();
    await sees(content);
    expect(screen.queryByText(/^Stale data/)).toBeNull();

    for (const { fault, banner } of OUTAGES) {
      fake.fail(fault);
      await loseAndRegainNetwork();
      for (const shown of [banner, /^Stale data/, content]) await sees(shown);
      expect(screen.queryByText('Protected')).toBeNull();
    }

    fake.fail('unauthorized');
    await phone.setAppState('active');
    await sees('Sign in to Holdline');
  },
);

test.each([
  ['/sign-in', 'Sign in'],
  ['/sign-up', 'Create account'],
  ['/sign-in/code', 'Send code'],
  ['/reset-password', 'Send code'],
])('%s keeps its form and says why after each error', async (path, submit) => {
  const fake = await launchApp(path, createFake());
  await type('E-mail', FAKE_LOGIN.email);
  if (submit !== 'Send code') await type('Password', FAKE_LOGIN.password);

  for (const { fault, inline } of [...OUTAGES, { fault: 'unauthorized', inline: /Sign in again/ }]) {
    fake.fail(fault);
    await press(submit);
    expect(screen.getByRole('alert')).toHaveTextContent(inline);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(FAKE_LOGIN.email);
  }
});
