import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { press } from '../../../../test/gestures';
import {
  ACCOUNT_ID,
  createFake,
  fakeAccount,
  fakeId,
  fakePosition,
  renderApp,
} from '../../../../test/renderApp';

const EURUSD = '/chart?symbol=eurusd&tf=d1';
const HIDDEN = { includeHiddenElements: true };

async function layOut() {
  const chart = await screen.findByLabelText('EURUSD D1 candle chart');
  await act(async () => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 380, height: 420 } } }));
}

async function openChart(fake = createFake()) {
  await renderApp(EURUSD, fake);
  await layOut();
  return fake;
}

/** A finger that lands on the first point and lifts from the last. */
const touch = (first, ...rest) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('chart-drag'), [
      { state: State.BEGAN, ...first },
      ...[first, ...rest].map((point) => ({ state: State.ACTIVE, ...point })),
      { state: State.END, velocityX: 0 },
    ]),
  );

async function drawLine() {
  await press('Horizontal line');
  await touch({ x: 100, y: 100 });
}

const savedOn = (fake) => fake.routes['GET /drawings']({ query: { symbol: 'EURUSD' } }).items;
const saveElsewhere = (fake, drawings) =>
  fake.routes['PUT /drawings']({ body: { symbol: 'EURUSD', drawings } });
const pointsAt = (price) => [{ time: '2025-11-10T00:00:00.000Z', price }];

test('follows quotes, and says where Holdline closes only while it can', async () => {
  const fake = await openChart();
  act(() => void fake.tick(ACCOUNT_ID, { positions: [fakePosition({ guardPrice: '1.05' })] }));
  await screen.findByText('↓ Holdline closes at 1.05000');

  fake.fail('timeout', 'GET /candles');
  const time = new Date().toISOString();
  const minutes = [{ time, open: '1.1', high: '1.12', low: '1.1', close: '1.11111' }];
  const quote = { symbol: 'EURUSD', time, bid: '1.11111', ask: '1.11111', minutes };
  await act(async () => fake.socket.emit({ type: 'quote', accountId: ACCOUNT_ID, quote }));
  await screen.findByText('C 1.11111');
  expect(screen.getByText('H 1.12000')).toBeOnTheScreen();

  act(() => void fake.tick(ACCOUNT_ID, { protection: 'blind', protectionReason: 'feed_lost' }));
  await screen.findByText('No prices from the broker');
  expect(screen.queryByText(/Holdline closes/)).toBeNull();
});

describe('says plainly why there is no chart', () => {
  test.each([
    ['Connect an account to see charts', EURUSD, { accounts: [] }],
    ['This account is not connected', EURUSD, { accounts: [fakeAccount({ status: 'disconnected' })] }],
    ['No such symbol', '/chart?symbol=NOPE', {}],
    ['No candles yet', EURUSD, {}],
  ])('%s', async (title, path, state) => {
    const fake = createFake(state);
    fake.routes['GET /candles'] = () => ({ items: [], nextCursor: null });
    await renderApp(path, fake);
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('for each failed read, until a retry works', async () => {
    const fake = createFake();
    fake.fail('server_error', 'GET /candles');
    await renderApp(EURUSD, fake);
    await screen.findByText(/went wrong on our side/);
    for (const [fault, words] of [
      ['timeout', /took too long/],
      ['network', /cannot be reached/],
    ]) {
      fake.fail(fault, 'GET /candles');
      await press('Try again');
      await screen.findByText(words);
    }
    fake.heal();
    await press('Try again');
    expect(await screen.findByLabelText('EURUSD D1 candle chart')).toBeOnTheScreen();
  });

  test('a 401 signs out', async () => {
    const fake = createFake();
    fake.fail('unauthorized', 'GET /candles');
    await renderApp(EURUSD, fake);
    await waitFor(() => expect(fake.services.tokenStorage.read()).toBeNull());
  });
});

describe('drawings', () => {
  test('a failed save is shown and kept, and tools are off while offline', async () => {
    const fake = await openChart();
    fake.fail('timeout', 'PUT /drawings');
    await drawLine();
    await screen.findByText('Your last drawing changes are not saved yet.');
    expect(screen.getAllByTestId('handle', HIDDEN)).toHaveLength(1);

    fake.heal();
    await press('Try again');
    await waitFor(() => expect(screen.queryByText(/not saved yet/)).toBeNull());
    expect(savedOn(fake)).toHaveLength(1);

    fake.fail('network');
    await act(async () => fake.socket.setCondition('down'));
    await screen.findByRole('button', { name: 'Trend line', disabled: true });
    expect(screen.getByTestId('drawn-lines', HIDDEN)).toBeTruthy();
  });

  test('an edit to a drawing that changed unseen gives way to the newer one', async () => {
    const fake = await openChart();
    await drawLine();
    fake.socket.setCondition('silent');
    saveElsewhere(fake, [{ ...savedOn(fake)[0], points: pointsAt('1.2') }]);

    await touch({ x: 100, y: 100 }, { x: 100, y: 160 });
    await screen.findByText(/changed on another device/);
    expect(savedOn(fake)).toMatchObject([{ points: pointsAt('1.2') }]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('one past the limit is refused, and the saved ones stay', async () => {
    const fake = createFake();
    saveElsewhere(
      fake,
      Array.from({ length: 200 }, () => ({ id: fakeId(), tool: 'hline', points: pointsAt('2') })),
    );
    await openChart(fake);
    await drawLine();
    await screen.findByText(/you can keep 200 drawings on a symbol/);
    expect(screen.queryByTestId('handle', HIDDEN)).toBeNull();
    expect(savedOn(fake)).toHaveLength(200);
  });
});
