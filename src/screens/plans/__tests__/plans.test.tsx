import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakePlan } from '../../../../dev/app/fake/handlers/plans';
import { press, type } from '../../../../test/gestures';
import { phone } from '../../../../test/phone';
import { ACCOUNT_ID, createFake, fakePosition, renderApp } from '../../../../test/renderApp';
import { ApiError } from '../../../services/apiError';

const LEVELS = [
  { kind: 'tp', trigger: 10, triggerUnit: 'pips', closePct: 50, breakEven: true },
  { kind: 'tp', trigger: 1.103, triggerUnit: 'price', closePct: 50 },
  { kind: 'sl', trigger: 20, triggerUnit: 'pips', closePct: 100 },
];
const FAULTS = [
  ['server_error', /went wrong on our side/],
  ['timeout', /took too long/],
  ['network', /Check your connection/],
  [new ApiError(409, 'too_many_plans'), /as many open plans/],
] as const;

const pending = (more = {}) =>
  fakePlan({ accountId: ACCOUNT_ID, symbol: 'EURUSD', side: 'buy', levels: LEVELS, ...more }, [
    fakePosition(),
  ]);
const attached = () => pending({ positionId: '5001' });
const withFirstFilled = ({ levels: [first, ...rest], ...plan }) => ({
  ...plan,
  levels: [{ ...first, filled: true }, ...rest],
  breakEvenActive: true,
});

const open = (path, ...plans) => renderApp(`/accounts/${ACCOUNT_ID}/${path}`, createFake({ plans }));
const field = (label) => screen.getByLabelText(label);
const sees = async (...texts) => {
  for (const text of texts) expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
};
const writes = ({ requests }) =>
  requests.filter(({ method, path }) => method !== 'GET' && path.startsWith('/plans'));

async function fill(level, distance, share) {
  await type(`${level}: Distance from entry`, distance);
  await type(`${level}: Close`, share);
}

describe('the builder', () => {
  test('previews a plan on lots that the trader changes, and saves it without its empty rows', async () => {
    const fake = await open('plans/builder');
    await press('Save plan');
    await sees('Add a level or a trailing stop.', 'This is required.');

    await press('Symbol');
    await press(/^XAUUSD/, 'radio');
    await press('Sell', 'radio');
    await sees('1 pip = 0.1');
    await press('Add take-profit');
    await press('Add take-profit');
    await fill('Take-profit 2', ' 12,5 ', '30%');
    await fill('Take-profit 3', '40', '80');
    expect(field('Take-profit 3: Close').props.accessibilityHint).toMatch(/more than 100%/);
    await type('Take-profit 3: Close', '70');
    await sees('1.00 lots have no stop in this plan, so it does not limit your loss.');
    await fill('Stop-loss 1', '-20', '100');
    await sees('2,398.750', '+$37.50', '2,402.000', '1.59 : 1');

    await type('Preview lots', '0,02');
    await sees(/rolls into the next level/, '+$8.00', '2 : 1');
    await type('Pip size', '1');
    await sees('1 pip = 1', '2,420.000');

    await press('Save plan');
    await sees('Waiting for a position');
    expect(fake.state.plans).toMatchObject([
      {
        symbol: 'XAUUSD',
        side: 'sell',
        pipSize: '1',
        levels: [{ trigger: '12.5', closePct: '30' }, { trigger: '40' }, { trigger: '20' }],
      },
    ]);
  });

  test('checks levels against the chosen position as its price moves', async () => {
    const fake = await open('plans/builder');
    await press('Attach to');
    await press(/^EURUSD · Buy/, 'radio');
    await fill('Stop-loss 1', '5', '100');
    await type('Take-profit 1: Close', '50');
    await press('Save plan');
    expect(field('Stop-loss 1: Distance from entry').props.accessibilityHint).toMatch(/close at once/);
    expect(field('Take-profit 1: Distance from entry').props.accessibilityHint).toBe('This is required.');

    await act(async () =>
      fake.changeAccount(ACCOUNT_ID, { positions: [fakePosition({ currentPrice: '1.1' })] }),
    );
    expect(screen.queryByText(/close at once/)).toBeNull();
    await press('Price', 'radio');
    expect(field('Stop-loss 1: At price').props.accessibilityHint).toMatch(/losing side of the entry/);

    await act(async () => fake.changeAccount(ACCOUNT_ID, { positions: [] }));
    await sees('This position is no longer open.', /wrong side of an entry at 1.09920/);
    expect(writes(fake)).toEqual([]);
  });

  test("offers no sixth level, and moves one by a screen reader's action", async () => {
    const plan = pending({
      levels: [1, 2, 3, 4].map((trigger) => ({ ...LEVELS[2], trigger, closePct: 20 })),
    });
    await open(`plans/builder?copyOf=${plan.id}`, plan);
    await press('Add stop-loss');
    await sees('A plan has at most 5 levels of each kind.', /^Another plan is already waiting/);
    expect(field('Add stop-loss')).toBeDisabled();

    await act(async () =>
      fireEvent(field('Move Stop-loss 2'), 'accessibilityAction', { nativeEvent: { actionName: 'up' } }),
    );
    expect(field('Stop-loss 1: Distance from entry')).toHaveDisplayValue('2');
  });

  test('loses nothing typed to a failed save, a lost connection or Back', async () => {
    const fake = await open('plans/builder?positionId=5001');
    await fill('Stop-loss 1', '25', '100');
    for (const [fault, text] of FAULTS) {
      fake.fail(fault, 'POST /plans');
      await press('Save plan');
      await sees(text);
    }
    fake.fail(new ApiError(422, 'invalid_input', { 'levels.0.trigger': 'fires_at_once' }), 'POST /plans');
    await press('Save plan');
    expect(field('Stop-loss 1: Distance from entry').props.accessibilityHint).toMatch(/close at once/);
    fake.heal();

    await phone.setNetwork(false);
    await sees(/nothing can be changed right now/);
    expect(field('Save plan')).toBeDisabled();
    await phone.setNetwork(true);
    await press('Back');
    await press('Keep editing');

    await press('Save plan');
    await sees('Levels filled: 0 of 1', '1.09750');
  });

  test('fixes a level that fills during an edit, and still saves the rest', async () => {
    const plan = attached();
    const fake = await open('live', plan);
    await press('Edit plan');
    await type('Take-profit 2: At price', '1,1045');
    await act(async () => {
      fake.changeAccount(ACCOUNT_ID, {
        positions: [fakePosition({ volume: '0.5', currentPrice: '1.1012' })],
      });
      fake.savePlan(withFirstFilled(plan));
    });
    expect(field('Take-profit 1: Close')).toBeDisabled();
    expect(field('Pip size')).toBeDisabled();
    expect(screen.queryByLabelText('Remove Take-profit 1')).toBeNull();
    expect(field('If stopped +$50.00')).toBeOnTheScreen();

    await press('Save plan');
    await sees('Levels filled: 1 of 3', 'Stop at break-even', '1.10450');
    expect(writes(fake)).toMatchObject([{ method: 'PUT' }]);
  });

  test('follows an edit from elsewhere, but asks before it replaces typing', async () => {
    const plan = pending({ trailDistancePips: 5 });
    const fake = await open(`plans/builder?planId=${plan.id}`, plan);
    const editElsewhere = (changes) => act(async () => fake.savePlan({ ...plan, ...changes }));
    await editElsewhere({ trailDistancePips: '6' });
    expect(await screen.findByLabelText('Trail distance')).toHaveDisplayValue('6');

    await type('Trail distance', '9');
    await editElsewhere({ trailDistancePips: '7' });
    expect(field('Trail distance')).toHaveDisplayValue('9');
    await press('Remove Take-profit 1');
    await press('Discard mine and reload');
    expect(field('Take-profit 1: Distance from entry')).toHaveDisplayValue('10');
    expect(field('Trail distance')).toHaveDisplayValue('7');

    await type('Trail distance', '9');
    await editElsewhere({ status: 'cancelled' });
    await press('Save as new');
    expect(writes(fake)).toMatchObject([{ method: 'POST', body: { trailDistancePips: '9' } }]);
  });

  test('saves without a preview, and signs out on a 401', async () => {
    const fake = createFake();
    fake.fail(new ApiError(409, 'broker_unavailable'), '/symbols/');
    await renderApp(`/accounts/${ACCOUNT_ID}/plans/builder?positionId=5001`, fake);
    await sees('The preview could not be loaded', '1 pip = 0.0001');
    await fill('Stop-loss 1', '25', '100');
    fake.fail('unauthorized', 'POST /plans');
    await press('Save plan');
    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('says that a plan cannot act while the broker is out of sight, and not that its position is gone', async () => {
    const fake = await open('plans/builder?positionId=5001');
    await act(async () => fake.changeAccount(ACCOUNT_ID, { protection: 'blind', positions: [] }));
    await sees(/no plan is running/);
    expect(screen.queryByText('This position is no longer open.')).toBeNull();
  });

  test('says so when a link names no plan', async () => {
    await open('plans/builder?planId=nothing');
    await press('See your plans');
    await sees('Plan the exit before you enter');
  });
});

describe('the Plans tab', () => {
  test('cancels after a question, uses a past plan again in one tap, and does neither offline', async () => {
    const fake = await open('plans', withFirstFilled(attached()));
    await sees('On open positions', /^TP at \+10\spips/, '50% · filled', '1.10300');
    await press('Cancel plan: EURUSD · Buy');
    await sees(/^The position stays open/);
    fake.fail('timeout', 'DELETE');
    await press('Cancel plan');
    await sees(/took too long/);
    fake.heal();
    await press('Cancel plan');
    await sees('Past plans');

    fake.fail('server_error', 'POST');
    await press('Use again: EURUSD · Buy');
    await sees(/went wrong on our side/);
    fake.heal();
    await press('Use again: EURUSD · Buy');
    await sees('Waiting for a position', /^Break-even after \+10/);
    expect(fake.state.plans).toMatchObject([
      { status: 'pending', positionId: null },
      { status: 'cancelled' },
    ]);

    await phone.setNetwork(false);
    await sees(/nothing can be changed right now/);
    for (const name of [/^New plan/, /^Edit plan/, /^Cancel plan/, /^Use again/])
      expect(field(name)).toBeDisabled();
  });

  test('shows open plans while past ones cannot be read, and one that ended unseen as past', async () => {
    const plan = pending();
    const fake = createFake({ plans: [plan] });
    fake.fail('timeout', 'GET /plans');
    await renderApp(`/accounts/${ACCOUNT_ID}/plans`, fake);
    await sees('Pending', 'Past plans could not be loaded');

    fake.heal();
    fake.state.plans = [{ ...plan, status: 'done' }];
    await act(async () => fake.changeAccount(ACCOUNT_ID, {}));
    await sees('Done');
    expect(screen.queryByText('Pending')).toBeNull();
  });
});
