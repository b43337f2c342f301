import { screen } from '@testing-library/react-native';
import { presetOf, rulesOfPreset } from '../../../../domain/firm/presets';
import { press, type } from '../../../../test/gestures';
import { phone } from '../../../../test/phone';
import {
  ACCOUNT_ID,
  createFake,
  fakeAccount,
  fakeLocks,
  fakeRules,
  minutesFromNow,
  renderApp,
} from '../../../../test/renderApp';
import { ApiError } from '../../../services/apiError';

/** 10,000 with 4 % a day and 6 % trailing, after a peak of 10,200. Its balance is 9,940 and its equity 9,850. */
function open(changes = {}) {
  const account = fakeAccount({
    peak: '10200',
    targetBalance: '11000',
    floors: { daily: '9600', overall: '9600', closeAt: '9720' },
    lossLimits: [
      { kind: 'firm_overall', closeAt: '9720', allowance: '480', room: '130', usedPct: 72.92 },
      { kind: 'firm_daily', closeAt: '9680', allowance: '320', room: '170', usedPct: 46.88 },
    ],
    ...changes,
  });
  const rules = [fakeRules(rulesOfPreset(presetOf('alphacapital-one')))];
  return renderApp(`/accounts/${ACCOUNT_ID}/live`, createFake({ accounts: [account], rules }));
}
const locked = (minutesToRearm: number, equity = '9690') =>
  open({
    equity,
    positions: [],
    ...fakeLocks({ kind: 'overall', rearmFrom: minutesFromNow(minutesToRearm) }),
  });
const sees = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();
const meter = (name: string) => screen.getByRole('progressbar', { name });

test('shows the distance to both floors and the target, the days traded and the peak', async () => {
  await open();
  expect(meter('Daily floor')).toHaveAccessibilityValue({ now: 46, text: '$250.00 away' });
  expect(meter('Overall floor')).toHaveAccessibilityValue({ now: 72, text: '$250.00 away' });
  expect(meter('Profit target')).toHaveAccessibilityValue({ now: 0, text: '$1,060.00 to go' });
  ['3 · minimum 1', '$10,200.00'].forEach(sees);

  await phone.setNetwork(false);
  sees('Last known figures');
  expect(screen.getByLabelText('Correct')).toBeDisabled();
});

test('a correction shows its floors, warns if a limit would fire, and changes only what was typed', async () => {
  const fake = await open();
  await press('Correct');
  await type('Balance at day start', '101000');
  expect(screen.getByLabelText('Save figures')).toBeDisabled();
  await screen.findByText(/positions close at once/);
  expect(screen.getByLabelText('Save anyway')).toBeEnabled();

  await type('Balance at day start', '10 100');
  await type('Peak', '10.250,50');
  await screen.findByText('$9,650.50');
  sees('$9,696.00');
  fake.fail(new ApiError(409, 'committed'), 'corrections');
  await press('Save figures');
  sees(/Commit mode forbids/);

  fake.heal();
  await press('Save figures');
  expect(fake.account(ACCOUNT_ID)).toMatchObject({
    peak: '10250.5',
    startBalance: '10000',
    day: { startBalance: '10100', startEquity: '10000' },
  });
});

test('re-arming offers half of what is left above the floor', async () => {
  const fake = await locked(-1);
  await press('Re-arm');
  expect(screen.getByLabelText('New safety margin')).toHaveDisplayValue('7.5');
  ['$9,645.00', '$45.00'].forEach(sees);

  await type('New safety margin', '18');
  fake.fail(new ApiError(422, 'invalid_input', { marginPct: 'margin_leaves_no_room' }), 'rearm');
  await press('Re-arm account');
  sees(/would lock again at once/);

  fake.heal();
  await type('New safety margin', '2,5%');
  await press('Re-arm account');
  expect(fake.requests.findLast(({ path }) => path.endsWith('rearm')).body).toEqual({ marginPct: '2.5' });
  expect(fake.account(ACCOUNT_ID).lockState).toBe('active');
});

test("re-arming waits for the reset, and is not offered below the firm's floor", async () => {
  await locked(60);
  expect(screen.getByLabelText('Re-arm')).toBeDisabled();
  sees(/smaller margin from (today|tomorrow) at/);

  await locked(-1, '9590');
  sees("Equity has reached the firm's floor");
  expect(screen.queryByLabelText('Re-arm')).toBeNull();
});
