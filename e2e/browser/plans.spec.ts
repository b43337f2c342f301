import { readUntil } from '../../dev/clients/eventually';
import { test as base, expect } from '../support/browser';
import { storeSession } from '../support/session';
import { expectAccessible } from './accessibility';
import { planPage } from './planPage';

const test = base.extend({
  ui: ({ page }, provide) => provide(planPage(page)),
  /** Its Plans tab is open. */
  async account({ page, stack }, provide) {
    const account = await stack.connect({ prices: { EURUSD: 1.1 } });
    await storeSession(page, stack.apiUrl, account.trader);
    await page.goto(`/accounts/${account.id}/plans`);
    await provide({ ...account, plans: () => account.trader.list('/plans') });
  },
});

async function startPlan(ui) {
  await ui.button('New plan').click();
  await ui.chooseSymbol('EURUSD');
}

async function savePlan(ui) {
  await ui.save();
  await expect(ui.card('EURUSD · Buy')).toContainText('Pending');
}

async function buyOneLot({ sim, until }) {
  await sim.open('EURUSD', 'buy', 1);
  await until(({ positions }) => positions[0]?.planId);
}

test('acceptance 7: take-profits of 50% and 60% cannot be saved', async ({ page, ui, account }) => {
  await startPlan(ui);
  await ui.fillLevels('Take-profit', ['10', '50'], ['20', '60']);
  await ui.save();
  await expect(ui.share('Take-profit 2')).toHaveAccessibleDescription(/add up to more than 100%/);
  await expect(ui.share('Take-profit 2')).toBeFocused();
  await expect(page.getByText('Closes 110% · 10% too much')).toBeVisible();
  expect(await account.plans()).toEqual([]);

  await ui.toggle('Break-even').click();
  await ui.typeTrail('2', '10');
  await expectAccessible(page);
  await ui.share('Take-profit 2').fill('50');
  await savePlan(ui);
});

test('acceptance 8: a 2 pip trail from +10 closes at +13 with the app closed', async ({
  context,
  ui,
  account,
}) => {
  await startPlan(ui);
  await ui.typeTrail('2', '10');
  await savePlan(ui);
  await context.close();

  await buyOneLot(account);
  for (const price of [1.1005, 1.101, 1.1015, 1.1014, 1.1013]) await account.sim.tick('EURUSD', price);
  expect(await readUntil(account.trades, ({ length }) => length > 0)).toMatchObject([
    { closeReason: 'trailing', pips: '13' },
  ]);
});

test('a trail that was typed and then switched off closes nothing', async ({ ui, account }) => {
  await startPlan(ui);
  await ui.fillLevels('Stop-loss', ['20', '100']);
  await ui.typeTrail('2', '10');
  await ui.toggle('Trailing stop').click();
  await savePlan(ui);
  expect(await account.plans()).toMatchObject([{ trailDistancePips: null, trailActivationPips: null }]);

  await buyOneLot(account);
  for (const price of [1.1015, 1.1012]) await account.sim.tick('EURUSD', price);
  await account.until(({ positions }) => positions[0]?.currentPrice === '1.1012');
  expect(await account.sim.state()).toMatchObject({ positions: [{ volume: 1 }], requests: [] });
});

test.describe('levels are reordered', () => {
  test.use({ viewport: { width: 390, height: 1100 }, hasTouch: true });

  test.beforeEach(async ({ ui, account }) => {
    const levels = [
      { trigger: 10, closePct: 50, breakEven: true },
      { trigger: 20, closePct: 30 },
      { trigger: 30, closePct: 20 },
    ].map((level) => ({ kind: 'tp', triggerUnit: 'pips', ...level }));
    await account.trader.post('/plans', { accountId: account.id, symbol: 'EURUSD', side: 'buy', levels });
    await ui.button('Edit plan: EURUSD · Buy').click();
  });

  async function gripAt(ui, place) {
    const { x, y, width, height } = await ui.button(`Move Take-profit ${place}`).boundingBox();
    return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
  }
  const grips = (ui) => Promise.all([1, 2, 3].map((place) => gripAt(ui, place)));
  const order = (ui) =>
    Promise.all([1, 2, 3].map((place) => ui.distance(`Take-profit ${place}`).inputValue()));

  test('by dragging with a mouse or a finger', async ({ page, context, ui, account }) => {
    const places = await grips(ui);
    const [first, second, third] = places;
    await page.mouse.move(first.x, first.y);
    await page.mouse.down();
    await page.mouse.move(third.x, third.y, { steps: 6 });
    await expect.poll(() => gripAt(ui, 2), 'the others give way').toEqual(first);
    await page.mouse.up();
    await expect.poll(() => order(ui)).toEqual(['20', '30', '10']);
    await expect.poll(() => grips(ui)).toEqual(places);

    const devtools = await context.newCDPSession(page);
    const touch = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', second);
    for (let y = second.y; y > first.y; y -= 30) await touch('touchMove', { x: second.x, y });
    await touch('touchEnd');
    await expect.poll(() => order(ui)).toEqual(['30', '20', '10']);
    await expect.poll(() => grips(ui)).toEqual(places);

    await savePlan(ui);
    expect((await account.plans())[0].levels).toMatchObject([
      { order: 0, trigger: '30', closePct: '20', breakEven: false },
      { order: 1, trigger: '20', closePct: '30', breakEven: false },
      { order: 2, trigger: '10', closePct: '50', breakEven: true },
    ]);
  });

  test('with the arrow keys, or by choosing a place', async ({ page, ui }) => {
    await ui.button('Move Take-profit 1').focus();
    for (const key of ['ArrowUp', 'ArrowDown', 'ArrowDown', 'ArrowDown']) await page.keyboard.press(key);
    await expect.poll(() => order(ui)).toEqual(['20', '30', '10']);
    await expect(ui.button('Move Take-profit 3')).toBeFocused();
    await expect(page.getByText('Moved to place 3 of 3')).toHaveAttribute('aria-live', 'polite');

    await page.keyboard.press('Enter');
    await page.getByRole('radio', { name: 'Place 2 of 3' }).press('Space');
    await expect.poll(() => order(ui)).toEqual(['20', '10', '30']);
    await expect(ui.button('Move Take-profit 2')).toBeFocused();

    await ui.button('Back').click();
    await expect(ui.button('Keep editing'), 'a new order is an unsaved change').toBeVisible();
    await expect(ui.button('Discard mine and reload')).toHaveCount(0);
  });
});

test('a plan on an open position is followed live on a second client, to its end and its reuse', async ({
  page,
  browser,
  stack,
  ui,
  account,
}) => {
  const { id, sim, trader } = account;
  const desktop = await browser.newPage({ viewport: { width: 1280, height: 900 } });
  await storeSession(desktop, stack.apiUrl, trader);
  await desktop.goto(`${stack.apiUrl}/accounts/${id}/plans`);
  const other = planPage(desktop);
  const card = other.card('EURUSD · Buy');
  await expect(other.button('New plan')).toBeVisible();

  await sim.open('EURUSD', 'buy', 0.2);
  await page.getByRole('tab', { name: 'Live' }).click();
  await ui.button('Add exit plan').click();
  await ui.fillLevels('Take-profit', ['10', '50'], ['30', '50']);
  await ui.fillLevels('Stop-loss', ['10', '100']);
  await ui.toggle('Break-even').click();
  await expect(ui.ladder.first()).toHaveText(/1\.10300\+\$30\.00TP 2 · \+30\.0\spips0\.10\slots/);
  await expect(ui.card('Reward to risk 2 : 1')).toBeVisible();
  await ui.save();
  await expect(card).toContainText('Attached');

  await sim.tick('EURUSD', 1.101);
  await expect(card).toContainText('TP at +10 pips50% · filled');
  await expect(card).toContainText('Next stop1.10000Break-even');
  await expect(page.getByText('Levels filled: 1 of 3')).toBeVisible();
  await expectAccessible(page);

  await sim.tick('EURUSD', 1.1);
  await expect(card).toContainText('Done');
  await page.getByRole('tab', { name: 'Plans' }).click();
  await other.button('Use again: EURUSD · Buy').click();
  await expect(ui.card('EURUSD · Buy')).toContainText(['Pending', 'Done']);
  await expectAccessible(page);

  await ui.button('Cancel plan: EURUSD · Buy').click();
  await ui.button('Cancel plan').click();
  await expect(card).toContainText(['Cancelled', 'Done']);
  await desktop.close();
});
