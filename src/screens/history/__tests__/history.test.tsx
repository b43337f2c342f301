import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { fakeTrade, tradeRoutes } from '../../../../dev/app/fake/handlers/trades';
import { press } from '../../../../test/gestures';
import { phone } from '../../../../test/phone';
import {
  ACCOUNT_ID,
  createFake,
  fakeAccount,
  fakeId,
  launchApp,
  renderApp,
} from '../../../../test/renderApp';
import { i18n } from '../../../i18n';
import { formats } from '../../../utils/format';
import { wordLeftBehind } from '../../../utils/tradeWording';

const mockWrite = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'UE5H') }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder, name) => ({ uri: `${folder}/${name}`, create() {}, write: mockWrite })),
}));

const TRADE = `/accounts/${ACCOUNT_ID}/trades/4001`;
const win = fakeTrade();
const loss = fakeTrade({
  id: '4002',
  symbol: 'XAUUSD',
  origin: 'expert',
  pnl: '-100',
  closeTime: '2027-01-05T12:00:00.000Z',
});

function fakeWith(trades, state?) {
  const fake = createFake(state);
  Object.assign(fake.routes, tradeRoutes(trades));
  return fake;
}
const totals = async () => within(await screen.findByLabelText('Totals'));
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

describe('the history', () => {
  test('totals each filter, says when nothing matches, and exports what is filtered', async () => {
    await renderApp('/history', fakeWith([win, loss]));
    for (const figure of ['+$146.00', '50%', '2.46', '−$28.00', '$24.00'])
      expect((await totals()).getByText(figure)).toBeOnTheScreen();

    await press('Manual / EA');
    await press(/^EA/, 'radio');
    expect((await totals()).getByText('−$100.00')).toBeOnTheScreen();
    await press('Export CSV');
    expect(mockWrite).toHaveBeenLastCalledWith('\ufeffid,symbol,pnl\r\n4002,XAUUSD,-100');

    await press('Symbol');
    await press(/^EURUSD/, 'radio');
    await expectText('No trades match');
    await press('Clear filters');
    expect((await totals()).getByText('+$146.00')).toBeOnTheScreen();
  });

  test('never adds one currency to another', async () => {
    const euros = fakeAccount({ id: fakeId(), label: 'Euros', currency: 'EUR' });
    const inEuros = fakeTrade({ id: '1', accountId: euros.id, currency: 'EUR', pnl: '-40' });
    await renderApp('/history', fakeWith([win, inEuros], { accounts: [fakeAccount(), euros] }));
    expect((await totals()).getByText('+$246.00')).toBeOnTheScreen();
    await press('EUR', 'radio');
    expect((await totals()).getByText('−€40.00')).toBeOnTheScreen();
    expect(screen.queryByText(/206/)).toBeNull();
  });

  test("a day's heading counts its trades that are not loaded yet", async () => {
    const busyDay = Array.from({ length: 150 }, (_, index) => fakeTrade({ id: String(index), pnl: '1' }));
    await renderApp('/history', fakeWith([...busyDay, loss]));
    await expectText('+$150.00');
  });

  test('the next page still comes when a refresh gets in its way', async () => {
    const trades = Array.from({ length: 150 }, (_, index) => fakeTrade({ id: String(index) }));
    const { socket } = await renderApp('/history', fakeWith(trades));
    await totals();
    const list = () => screen.UNSAFE_getAllByProps({ onEndReachedThreshold: 3 })[0].props;
    const listed = () => list().data.filter(({ kind }) => kind === 'trade').length;
    expect(listed()).toBe(100);
    await act(async () => {
      list().onEndReached();
      socket.emit({ type: 'trades_changed', accountId: ACCOUNT_ID });
    });
    await waitFor(() => expect(listed()).toBe(150));
  });

  test('a reversed date range says so, and asks the server nothing', async () => {
    const fake = await renderApp('/history?from=2027-01-08&to=2027-01-07');
    await expectText('The end date is before the start date.');
    expect(fake.requests.filter(({ path }) => path.startsWith('/trades'))).toEqual([]);
  });

  test("the account's tab follows an import", async () => {
    const trades = [];
    const { socket } = await renderApp(`/accounts/${ACCOUNT_ID}/history`, fakeWith(trades));
    const tell = (message) => act(async () => socket.emit({ accountId: ACCOUNT_ID, ...message }));
    await expectText('No closed trades yet');
    await tell({ type: 'import', historyImport: { state: 'running', progressPct: 40, deals: 800 } });
    await expectText(/^40% done/);

    trades.push(win);
    await tell({ type: 'import', historyImport: { state: 'done', progressPct: 100, deals: 2000 } });
    await tell({ type: 'trades_changed' });
    expect((await totals()).getByText('+$246.00')).toBeOnTheScreen();
    expect(screen.queryByText(/% done/)).toBeNull();
  });

  test.each(['server_error', 'timeout', 'network'] as const)(
    'after a %s it offers a retry, or keeps what it had',
    async (fault) => {
      const fake = createFake();
      fake.fail(fault, 'GET /trades');
      await renderApp('/history', fake);
      await expectText('This could not be loaded');
      fake.heal();
      await press('Try again');
      await totals();

      fake.fail(fault, 'GET /trades');
      await act(async () => fake.socket.emit({ type: 'trades_changed', accountId: ACCOUNT_ID }));
      await expectText(/Stale data/);
      expect((await totals()).getByText('+$246.00')).toBeOnTheScreen();
    },
  );

  test('a 401 signs the trader out', async () => {
    const fake = createFake();
    fake.fail('unauthorized', 'GET /trades');
    await renderApp('/history', fake);
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('offline, the last list and its trades still open', async () => {
    const fake = await renderApp('/history');
    await totals();
    fake.fail('network');
    await phone.setNetwork(false);
    await launchApp('/history', fake);
    expect((await totals()).getByText('+$246.00')).toBeOnTheScreen();
    await press(/EURUSD/);
    await expectText('It reached +40.0 pips and closed at +13.0, leaving 27.0 pips ($540.00) behind.');
  });
});

describe('forensics', () => {
  test('lists each partial close, marks estimates, and never shows an unknown as zero', async () => {
    const first = { ...win.legs[0], ticket: '1', reason: 'tp_level', level: 1, slippagePips: '-0.3' };
    await renderApp(
      TRADE,
      fakeWith([fakeTrade({ legs: [first, ...win.legs], latencyMs: null, mfePips: null, mfeAmount: null })]),
    );
    await expectText('Take-profit level 1');
    await expectText(/^Slippage −0\.3 pips/);
    await expectText(/what was left behind is unknown/);
    expect(screen.getByLabelText('Entry slippage')).toHaveTextContent(/\+0\.2 pips.*Estimated/);
    expect(screen.getByLabelText('Exit slippage')).not.toHaveTextContent(/Estimated/);
    for (const name of ['Latency', 'MFE (best)'])
      expect(screen.getByLabelText(name)).toHaveTextContent(/Unknown/);
  });

  test('the sentence adds up as it is shown', () => {
    const trade = fakeTrade({ mfePips: '57.368', pips: '43.319', leftBehindAmount: null });
    expect(wordLeftBehind(trade, i18n.getFixedT('en', 'trade'), formats.en)).toBe(
      'It reached +57.4 pips and closed at +43.3, leaving 14.1 pips behind.',
    );
  });

  test('tells a failed read from a trade that does not exist', async () => {
    const fake = fakeWith([]);
    fake.fail('timeout', '/trades/');
    await renderApp(TRADE, fake);
    await expectText('This could not be loaded');
    fake.heal();
    await press('Try again');
    await expectText('There is no such trade');
  });
});

test('a card goes to the share sheet 1,080 pixels wide, without money or lots once they are hidden', async () => {
  async function share() {
    await press('Share');
    const stage = screen.getByTestId('snapshot-stage', { includeHiddenElements: true });
    expect(stage).toHaveTextContent(/Holdline.*\+13\.0 pips\+2\.46% of account/);
    expect(stage).not.toHaveTextContent(/\$|246|lots/);
    expect(stage.props.children.props.width * PixelRatio.get()).toBe(1080);
    await act(async () => fireEvent(stage, 'layout'));
  }
  await renderApp(`${TRADE}/card`);
  await expectText('+$246.00');
  await press(/Hide amounts/, 'switch');

  jest.mocked(captureRef).mockRejectedValueOnce(new Error('out of memory'));
  await share();
  await expectText('The file could not be shared. Try again.');

  await share();
  await waitFor(() => expect(mockWrite).toHaveBeenLastCalledWith('UE5H', { encoding: 'base64' }));
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*EURUSD.*\.png$/), {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});
