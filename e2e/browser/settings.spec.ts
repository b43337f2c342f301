import { codeMailedTo } from '../../dev/clients/inbox';
import { expect, test } from '../support/browser';
import { expectAccessible } from './accessibility';

test('a trading account is renamed, disconnected and deleted, each after asking', async ({
  page,
  stack,
  trader,
  signIn,
}) => {
  const account = await stack.connect({ trader, account: { label: 'Phase one' } });
  await signIn(trader);
  await page.getByRole('tab', { name: 'Settings' }).click();
  const sheet = page.getByRole('dialog');
  const row = page.getByRole('button', { name: /^Phase/ });

  await row.press('Enter');
  await expect(sheet).toHaveAccessibleName('Phase one');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(row).toBeFocused();

  await row.click();
  await sheet.getByRole('button', { name: 'Edit details' }).click();
  await expect(sheet.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await sheet.getByRole('textbox', { name: 'Name' }).fill('Phase <b>two</b>');
  await page.keyboard.press('Enter');
  await expect(row).toContainText('Phase <b>two</b>');
  await expect(row).toBeFocused();

  await row.click();
  await sheet.getByRole('button', { name: 'Disconnect' }).click();
  await expect(sheet).toContainText('Protection ends');
  await sheet.getByRole('button', { name: 'Disconnect' }).click();
  await expect(row).toContainText('Disconnected');
  expect(await account.read()).toMatchObject({ label: 'Phase <b>two</b>', status: 'disconnected' });

  await row.click();
  await sheet.getByRole('button', { name: 'Delete account' }).click();
  await expect(sheet).toContainText('This cannot be undone');
  await sheet.getByRole('button', { name: 'Delete account' }).click();
  await expect(row).toBeHidden();
  expect((await trader.get('/accounts')).items).toEqual([]);
});

test('preferences reach the server and outlive a reload', async ({ page, stack, trader, signIn }) => {
  await signIn(trader);
  await page.getByRole('tab', { name: 'Settings' }).press('Space');
  await expect(page).toHaveTitle('Settings · Holdline');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Confirm address' }).click();
  await page
    .getByRole('textbox', { name: '6-digit code' })
    .fill(await codeMailedTo(stack.mailUrl, trader.email));
  await page.keyboard.press('Enter');
  await expect(page.getByText(`To ${trader.email}`, { exact: true })).toBeVisible();

  await page.getByRole('switch', { name: 'Push alerts' }).press('Space');
  await expect(page.getByRole('switch', { name: 'Push alerts' })).not.toBeChecked();
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('radio', { name: 'Português' }).click();
  await expect(page).toHaveTitle('Ajustes · Holdline');
  expect(await trader.get('/me')).toMatchObject({
    emailConfirmed: true,
    pushAlerts: false,
    language: 'pt-BR',
  });

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Claro' })).toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('lang', 'pt-BR');

  await page.getByRole('button', { name: 'Sair de todos os aparelhos' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sair de todos os aparelhos' }).click();
  await expect(page).toHaveTitle('Entrar · Holdline');
  expect((await trader.request('GET', '/me')).status).toBe(401);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(trader.email);
});
