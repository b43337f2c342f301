import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser';
import { expectAccessible } from './accessibility';
import { button, field, shown } from './locators';

async function openRules(page: Page) {
  await page.getByRole('button', { name: /^Test account/ }).click();
  await page.getByRole('tab', { name: 'Rules' }).click();
}

test('a new user goes from sign-up to a protected account on a preset, without typing a limit', async ({
  page,
  stack,
}) => {
  const sim = await stack.createBrokerAccount({ balance: 100_000 });
  await page.goto('/sign-up');
  await field(page, 'E-mail').fill(`new-${randomUUID()}@holdline.test`);
  await field(page, 'Password').fill('a long test phrase');
  await field(page, 'Password').press('Enter');
  await button(page, 'Connect account').click();

  await page.getByRole('radio', { name: 'Challenge' }).click();
  await button(page, 'Firm and programme').click();
  await field(page, 'Search').fill('ftmo 2');
  await field(page, 'Search').press('Enter');
  await expect(shown(page, 'FTMO appears to forbid tools like Holdline')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Source: ftmo.com, Jan 2027' })).toHaveAttribute(
    'href',
    'https://ftmo.com/en/forbidden-trading-practices/',
  );
  await field(page, 'Server').fill('holdline s');
  await expectAccessible(page);
  await button(page, 'Holdline-Sim').click();
  await expect(field(page, 'Login')).toBeFocused();
  await page.keyboard.type(`${sim.login}\n`);
  await expect(field(page, 'Broker password')).toBeFocused();
  await page.keyboard.type(`${sim.password}\n`);

  await expect(field(page, 'Starting balance')).toHaveValue('100000');
  await expect(page).toHaveURL(/\/rules\?programme=ftmo-2-step$/);
  await expect(button(page, 'Time zone')).toHaveText('Europe/Prague');
  await button(page, "Edit the firm's details").click();
  await expect(shown(page, 'Nothing would close right now.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Save rules').click();
  const question = page.getByRole('dialog');
  await expect(question).toContainText(/\$96,000\.00.*\$95,000\.00.*\$90,000\.00.*gap can jump any margin/);
  await question.getByRole('switch', { name: 'Backstop at the broker' }).click();
  await button(page, 'Confirm and save').click();

  await expect(page).toHaveURL(/\/live$/);
  for (const text of ['Protected', '$5,000.00 away', '$10,000.00 away', '$10,000.00 to go']) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expectAccessible(page);

  // Holdline closes after 4,000, and the backstop sits a tenth further: 440 pips on one lot.
  await sim.tick('EURUSD', 1.1);
  await sim.open('EURUSD', 'buy', 1);
  await expect.poll(async () => (await sim.state()).positions[0].sl).toBe(1.056);
});

test('acceptance 2: a wrong password fails with "invalid credentials", and the account can be tried again', async ({
  page,
  stack,
  trader,
  signIn,
}) => {
  const sim = await stack.createBrokerAccount();
  await signIn(trader);
  await button(page, 'Connect account').click();
  await field(page, 'Server').fill(' holdline-sim ');
  await field(page, 'Login').fill(sim.login);
  await field(page, 'Broker password').fill('not the password');
  await field(page, 'Label').fill('Main');
  await button(page, 'Connect').click();

  await expect(page.getByRole('alert')).toContainText('invalid credentials');
  await expect(field(page, 'Broker password')).toHaveValue('not the password');
  const failed = await trader.list('/accounts');
  expect(failed).toMatchObject([{ status: 'failed', failureReason: 'invalid_credentials' }]);

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'Connection failed: invalid credentials')).toBeVisible();
  await button(page, 'Try connecting again').click();
  await expect(field(page, 'Login')).toHaveValue(sim.login);
  await field(page, 'Broker password').fill(sim.password);
  await button(page, 'Connect').click();

  await field(page, 'Daily loss limit').pressSequentially('1,5%');
  await expect(shown(page, "$150.00, or 1.5% of today's starting equity")).toBeVisible();
  await button(page, 'Save rules').click();
  await expect(shown(page, 'Protected')).toBeVisible();
  expect(await trader.list('/accounts')).toMatchObject([{ id: failed[0].id, floors: { closeAt: '9850' } }]);
});

test('acceptance 11: offline, the rules show as stale, Save is disabled, and typing is kept', async ({
  page,
  context,
  stack,
  signIn,
}) => {
  const { id, trader } = await stack.connect();
  await signIn(trader);
  await expect(shown(page, 'Protected')).toBeVisible();
  await context.setOffline(true);
  await openRules(page);
  await expect(shown(page, /stale/i)).toBeVisible();
  await expect(field(page, 'Daily loss limit')).toHaveValue('5000');

  await field(page, 'Daily loss limit').fill(' 100 ');
  await page.getByLabel('Day resets at').fill('17:00');
  await expect(button(page, 'Save rules')).toBeDisabled();
  await expect(shown(page, /so nothing can be changed right now/)).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Save rules').click();
  await expect(shown(page, /^Version 2/)).toBeVisible();
  expect(await trader.get(`/accounts/${id}/rules`)).toMatchObject({
    dailyLossLimit: '100',
    dayResetTime: '17:00',
  });
});

test('acceptance 12: a rule saved on the phone shows on the web, and overwrites nothing that is being typed', async ({
  page: web,
  browser,
  stack,
  signIn,
}) => {
  const { id, trader } = await stack.connect();
  const phone = await browser.newPage({ viewport: { width: 390, height: 844 } });
  for (const page of [web, phone]) {
    await signIn(trader, page);
    await openRules(page);
  }
  async function saveOnPhone(limit: string) {
    await field(phone, 'Daily loss limit').fill(limit);
    await button(phone, 'Save rules').click();
  }

  await saveOnPhone('400');
  await expect(shown(web, /^Version 2/)).toBeVisible();
  await expect(field(web, 'Daily loss limit')).toHaveValue('400');

  await field(web, 'Max loss per trade').fill('75');
  await saveOnPhone('300');
  await expect(web.getByRole('alert')).toContainText('Version 3 was saved on another device');
  await expect(field(web, 'Max loss per trade')).toBeFocused();
  await button(web, 'Review the changes').click();
  await expect(web.getByRole('dialog')).toContainText('$400.00 → $300.00');
  await expectAccessible(web);
  await button(web, 'Keep my edits').click();
  await button(web, 'Save rules').click();

  await expect(field(phone, 'Max loss per trade')).toHaveValue('75');
  expect(await trader.get(`/accounts/${id}/rules`)).toMatchObject({
    version: 4,
    dailyLossLimit: '300',
    perTradeMax: '75',
  });
  await phone.close();
});

test('a save that closes positions asks first, and so does leaving it unsaved', async ({
  page,
  stack,
  signIn,
}) => {
  const { trader, sim, read, until } = await stack.connect({ prices: { EURUSD: 1.1 } });
  await sim.open('EURUSD', 'buy', 1);
  await sim.tick('EURUSD', 1.0985);
  await signIn(trader);
  await openRules(page);
  await field(page, 'Daily loss limit').fill('100');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL(/\/rules$/);

  await button(page, 'Save rules').click();
  await expect(page.getByRole('dialog')).toContainText(/1 position would close at once.*EURUSD.*−\$150\.00/);
  await expectAccessible(page);
  expect(await read()).toMatchObject({ rulesVersion: 1, positions: [{ symbol: 'EURUSD' }] });

  await button(page, 'Save and close them').click();
  expect(await until(({ positions }) => positions.length === 0)).toMatchObject({ lockState: 'paused_daily' });
});
