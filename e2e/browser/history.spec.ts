import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readUntil } from '../support';
import { expect, test } from '../support/browser';
import { expectAccessible } from './accessibility';

const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** A buy of EURUSD that made 13 pips. The broker's 8 January 04:30 is 21:30 on 7 January in New York. */
function pastWin(volume: number) {
  const deal = { position_id: 7, symbol: 'EURUSD', volume };
  const closed = Date.UTC(2026, 0, 8, 4, 30);
  return [
    { ...deal, ticket: 7, type: 0, entry: 0, price: 1.1, time_msc: closed - 600_000 },
    { ...deal, ticket: 8, type: 1, entry: 1, price: 1.1013, time_msc: closed, profit: 130 * volume },
  ];
}

async function downloadBy(page: Page, button: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: button, exact: true }).click();
  return readFile(await (await download).path());
}

/** The PNG, with every character that was painted on its canvas. */
async function shareCard(page: Page) {
  const painted = await page.evaluateHandle(() => {
    const { fillText } = CanvasRenderingContext2D.prototype;
    const pieces: string[] = [];
    CanvasRenderingContext2D.prototype.fillText = function (...given) {
      pieces.push(given[0]);
      fillText.apply(this, given);
    };
    return pieces;
  });
  const png = await downloadBy(page, 'Share');
  return { png, text: (await painted.jsonValue()).join('').replace(/\s/g, '') };
}

test('acceptance 9: a close in the feed leads to its slippage, latency, MFE, MAE and reason', async ({
  page,
  stack,
  trader,
  signIn,
}) => {
  const rules = { perTradeMax: 100, perTradeMode: 'money' };
  const account = await stack.connect({ trader, prices: { EURUSD: 1.1 }, rules });
  await account.sim.open('EURUSD', 'buy', 1);
  await account.until(({ positions }) => positions.length === 1);
  await account.sim.faults({ slippagePoints: 5, fillDelayMs: 20 });
  for (const price of [1.1008, 1.099]) await account.sim.tick('EURUSD', price);
  await readUntil(account.trades, ([trade]) => trade);

  await signIn(trader);
  await page.goto('/feed');
  await page
    .getByRole('button', { name: /EURUSD/ })
    .first()
    .click();
  await expect(figure(page, 'Entry slippage')).toContainText(/0\.0 pips.*Estimated/);
  await expect(figure(page, 'Exit slippage')).toContainText('+0.5 pips');
  await expect(figure(page, 'Latency')).toContainText(/\d+\sms/);
  await expect(figure(page, 'MFE (best)')).toContainText('8.0 pips');
  await expect(figure(page, 'MAE (worst)')).toContainText('10.5 pips');
  await expect(figure(page, 'Close reason')).toContainText('Per-trade limit');
  await expect(page.getByText('leaving 18.5 pips ($185.00) behind')).toBeVisible();
  await expect(page.getByRole('img', { name: /EURUSD/ })).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 10: a card with amounts hidden shows pips and percentages, but no money and no login', async ({
  page,
  stack,
  trader,
  signIn,
}) => {
  const connect = async (lots: number, label: string) => {
    const broker = { deals: pastWin(lots) };
    const account = await stack.connect({ trader, broker, account: { label, startBalance: lots * 10_000 } });
    await readUntil(account.trades, ([trade]) => trade?.forensicsPending === false);
    return account;
  };
  const [small, large] = await Promise.all([connect(2, 'Alpha'), connect(7, 'Beta')]);
  await signIn(trader);
  await page.goto(`/accounts/${small.id}/trades/7`);
  await page.getByRole('button', { name: 'Share card' }).click();
  await expectAccessible(page);
  expect((await shareCard(page)).text).toMatch(/2\.00lots.*\+\$260\.00/);

  await page.getByRole('switch', { name: /Hide amounts/ }).click();
  const images = [];
  for (const template of ['Spotlight', 'Chart', 'Ticket']) {
    await page.getByRole('radio', { name: template }).click();
    const { png, text } = await shareCard(page);
    expect([png.toString('latin1', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
      'PNG',
      1080,
      1350,
    ]);
    for (const shown of ['Holdline', '+13.0pips', '+1.3%']) expect(text).toContain(shown);
    expect(text).not.toMatch(new RegExp(`\\$|260|lots|Alpha|-Sim|${small.sim.login}`));
    images.push(png.toString('base64'));
  }
  expect(new Set(images).size).toBe(3);

  // Another login, label, size and profit give the very same pixels, so the image holds none of them.
  await page.goto(`/accounts/${large.id}/trades/7/card`);
  await page.getByRole('switch', { name: /Hide amounts/ }).click();
  await expect(page.getByRole('img', { name: /Buy, \+13\.0 pips, \+1\.3% of account/ })).toBeVisible();
  expect(images.indexOf((await shareCard(page)).png.toString('base64'))).toBe(0);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the history groups, filters and exports by the local date', async ({
    page,
    stack,
    trader,
    signIn,
  }) => {
    await stack.connect({ trader, broker: { deals: pastWin(1) }, account: { label: '=Ação' } });
    await signIn(trader);
    await page.goto('/history');
    await expect(page.getByRole('heading', { name: 'Wed, Jan 7, 2026' })).toBeVisible();
    await expect(page.getByRole('region', { name: 'Totals' })).toContainText('+$130.00');
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Dates' }).click();
    await page.getByLabel('From', { exact: true }).fill('2026-01-07');
    await page.getByLabel('To', { exact: true }).fill('2026-01-06');
    await expect(page.getByText('The end date is before the start date.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
    await page.getByLabel('To', { exact: true }).fill('2026-01-07');
    await page.getByRole('button', { name: 'Apply' }).click();
    await expect(page.getByRole('button', { name: 'Jan 7, 2026' })).toBeVisible();

    const csv = (await downloadBy(page, 'Export CSV')).toString();
    expect(csv).toMatch(/^\ufeffaccount,id,symbol,.*\r\n"'=Ação",7,"EURUSD",buy,/);

    await page.goto('/history?from=2026-01-08');
    await page.getByRole('button', { name: 'Clear filters' }).click();
    await expect(page.getByRole('button', { name: /EURUSD/ })).toBeVisible();
    await expect(page).toHaveURL(/\/history$/);
  });
});
