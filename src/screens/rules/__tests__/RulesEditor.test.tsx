import { act, screen } from '@testing-library/react-native';
import { press, type } from '../../../../test/gestures';
import { phone } from '../../../../test/phone';
import {
  ACCOUNT_ID,
  createFake,
  fakeAccount,
  fakeId,
  fakeRules,
  renderApp,
} from '../../../../test/renderApp';

const LIMIT = 'Daily loss limit';
const PATH = `/accounts/${ACCOUNT_ID}/rules`;

const open = (rules = {}, account = {}) =>
  renderApp(PATH, createFake({ accounts: [fakeAccount(account)], rules: [fakeRules(rules)] }));
const field = (label: string) => screen.getByLabelText(label);
const sees = (text: string | RegExp) => expect(screen.getAllByText(text).at(-1)).toBeOnTheScreen();
const stored = (fake) => fake.rulesOf(ACCOUNT_ID);
const saveElsewhere = (fake, changes) => act(async () => fake.saveRules(ACCOUNT_ID, changes));

test('reads limits as people type them, and shows each in money', async () => {
  const fake = await open();
  await type(LIMIT, '1,000');
  await press('Save rules');
  sees(/thousands or decimals/);
  expect(stored(fake).version).toBe(1);

  await type(LIMIT, '1,5%');
  sees("$150.00, or 1.5% of today's starting equity");
  expect(screen.getAllByRole('radio', { name: '%' })[0]).toBeChecked();
  await type('Max loss per trade', '2%');
  await type('Max loss per trade', ' $100 ');
  sees("$100.00, or 1% of today's starting equity");
  await type('Daily profit target', '3%');
  expect(field('Daily profit target')).toHaveDisplayValue('300');

  await type(LIMIT, ' 2.125 ');
  await press('Time zone');
  await type('Search', 'são paulo');
  await press(/^America\/Sao Paulo/, 'radio');
  await press('Save rules');
  expect(stored(fake)).toMatchObject({
    dailyLossLimit: '2.125',
    dailyLossMode: 'pct',
    perTradeMax: '100',
    perTradeMode: 'money',
    dailyProfitTarget: '300',
    timezone: 'America/Sao_Paulo',
  });
  sees(/^Version 2/);
  expect(field('Save rules')).toBeDisabled();
});

test('a failed save keeps the form and says why, and leaving it asks first', async () => {
  const fake = await open();
  await type(LIMIT, '400');
  for (const [fault, route, reason] of [
    ['server_error', 'preview', /on our side/],
    ['timeout', 'PUT', /took too long/],
    ['network', 'PUT', /Check your connection/],
  ]) {
    fake.fail(fault, route);
    await press('Save rules');
    sees(reason);
    fake.heal();
  }
  expect(stored(fake).version).toBe(1);

  await phone.setNetwork(false);
  expect(field('Save rules')).toBeDisabled();
  sees(/nothing can be changed right now/);

  await press('Live', 'tab');
  await press('Rules', 'tab');
  await press('Back');
  await press('Keep editing');
  expect(field(LIMIT)).toHaveDisplayValue('400');
});

test('follows another device, and lets the trader choose once both have edited', async () => {
  const fake = await open();
  await saveElsewhere(fake, { dailyLossLimit: '450' });
  expect(field(LIMIT)).toHaveDisplayValue('450');

  await type(LIMIT, '400');
  await saveElsewhere(fake, { dailyLossLimit: '300', streakCount: 5 });
  expect(field(LIMIT)).toHaveDisplayValue('400');
  expect(screen.queryByLabelText('Save rules')).toBeNull();
  await press('Review the changes');
  ['$450.00 → $300.00', '3 → 5', 'You edited this too'].forEach(sees);
  await press('Keep my edits');
  await press('Save rules');
  expect(stored(fake)).toMatchObject({ version: 4, dailyLossLimit: '400', streakCount: 5 });

  await type(LIMIT, '350');
  await saveElsewhere(fake, { dailyLossLimit: '250' });
  await press('Review the changes');
  await press('Discard my edits');
  expect(field(LIMIT)).toHaveDisplayValue('250');
});

test('never overwrites a version that it has not heard of', async () => {
  const fake = await open();
  fake.state.rules = [fakeRules({ version: 2, dailyLossLimit: '300' })];
  await type(LIMIT, '400');
  await press('Save rules');
  sees(/another device/);
  expect(stored(fake)).toMatchObject({ version: 2, dailyLossLimit: '300' });
});

test('claims nothing for an account that Holdline cannot see, and asks before saving blind', async () => {
  const fake = await open({}, { protection: 'blind', protectionReason: 'feed_lost' });
  sees('Last known levels');
  await type(LIMIT, '400');
  await press('Save rules');
  sees(/cannot judge this account right now/);
  expect(stored(fake).version).toBe(1);
});

test('keeps what is typed while a save is on its way', async () => {
  const fake = await open();
  const save = fake.routes['PUT /accounts/:id/rules'];
  let answer;
  fake.routes['PUT /accounts/:id/rules'] = (...call) =>
    new Promise((resolve) => (answer = () => resolve(save(...call))));
  await type(LIMIT, '400');
  await press('Save rules');
  sees(/^Version 1/);
  await type('Cooldown', '45');
  await act(async () => answer());
  sees(/^Version 2 ·/);
  expect(field('Cooldown')).toHaveDisplayValue('45');
  expect(field('Save rules')).toBeEnabled();
});

test('a preset asks for the starting balance, and explains a floor above equity before anything closes', async () => {
  const fake = await open({}, { startBalance: null, firstDeposit: null });
  await press('Firm and programme');
  await press(/^FTMO 2-Step/, 'radio');
  expect(field(LIMIT)).toHaveDisplayValue('500');
  await press('Save rules');
  sees(/need the account's starting balance/);

  await type('Starting balance', '100000');
  await press('Save rules');
  [/It would be \$90,000\.00, and equity is \$9,850\.00/, '1 position would close at once'].forEach(sees);
  await press('Back');
  expect(stored(fake).version).toBe(1);

  await act(async () => fake.tick(ACCOUNT_ID, { firstDeposit: '10000' }));
  await press('Use first deposit, $10,000.00');
  await press("Edit the firm's details");
  await type('Safety margin', '12,5');
  await press('5%', 'radio');
  await press('Save rules');
  ['$9,562.50', '$9,500.00', '$9,000.00', 'Nothing would close right now.'].forEach(sees);
  await press('Confirm and save');
  expect(stored(fake).firm).toMatchObject({ programme: 'ftmo-2-step', marginPct: '12.5', targetPct: '5' });
  expect(fake.account(ACCOUNT_ID).startBalance).toBe('10000');
});

test('commit mode shows what is waiting, keeps it through another save, and lets it be cancelled', async () => {
  const fake = await open({ commitMode: true });
  await type(LIMIT, '800');
  await press('Save rules');
  sees(/holds back what is looser: Daily loss limit\./);
  await press('Confirm and save');
  [/^Waiting until (today|tomorrow) at/, '$500.00 → $800.00'].forEach(sees);

  await type('Losses in a row', '2');
  await press('Save rules');
  await press('Confirm and save');
  expect(stored(fake)).toMatchObject({ streakCount: 2, pending: { rules: { dailyLossLimit: '800' } } });

  await press('Cancel these changes');
  expect(stored(fake)).toMatchObject({ dailyLossLimit: '500', pending: null });
  expect(field(LIMIT)).toHaveDisplayValue('500');
});

test("copies another account's rules into the form, and saves them only when told", async () => {
  const other = fakeAccount({ id: fakeId(), label: 'Swing' });
  const rules = [fakeRules(), fakeRules({ accountId: other.id, dailyLossLimit: '3', dailyLossMode: 'pct' })];
  const fake = await renderApp(PATH, createFake({ accounts: [fakeAccount(), other], rules }));
  await press('Copy from…');
  await press(/^Swing/, 'radio');
  sees("$300.00, or 3% of today's starting equity");
  expect(await screen.findByText('$9,700.00')).toBeOnTheScreen();
  expect(stored(fake).version).toBe(1);

  await press('Undo');
  await press('Discard');
  expect(field(LIMIT)).toHaveDisplayValue('500');
});

test('an unlisted firm opens its details, and a first save lands on the protected account', async () => {
  const account = fakeAccount({
    rulesVersion: null,
    startBalance: null,
    protection: 'no_rules',
    protectionReason: 'no_rules',
  });
  const fake = await renderApp(`${PATH}?programme=other`, createFake({ accounts: [account] }));
  await type(LIMIT, '300');
  await type("Firm's overall loss", '8');
  await press('Live equity', 'radio');
  await press('Save rules');
  sees(/enter the peak from your firm's dashboard/);
  await press('Confirm and save');
  sees('Protected');
  expect(stored(fake).firm).toMatchObject({
    programme: null,
    daily: null,
    overall: { pct: '8', trail: 'equity' },
  });
  expect(fake.account(ACCOUNT_ID).startBalance).toBe('10000');
});
