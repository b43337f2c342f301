import { expect, test } from '../support/browser';

test("the broker's page trades, switches a fault on, and moves a price until Holdline closes", async ({
  page,
  stack,
}) => {
  const { sim } = await stack.connect({ prices: { EURUSD: 1.1 }, rules: { dailyLossLimit: 100 } });
  await page.goto(stack.brokerUrl);
  await page.getByRole('combobox', { name: 'Account' }).selectOption(sim.login);
  await page.getByRole('button', { name: 'Send order' }).click();
  await sim.until(({ positions }) => positions.length === 1);
  await expect(page.getByRole('cell', { name: 'Buy 1 EURUSD' })).toBeVisible();

  await page.getByLabel('Refuse requests').selectOption('Rejected');
  await page.getByRole('button', { name: 'Apply faults' }).click();
  await expect(page.getByRole('status')).toHaveText('Faults applied.');
  await page.getByTitle('Move EURUSD by -0.001').click();
  await expect(page.getByText('10006 Rejected').first()).toBeVisible();

  await page.getByRole('button', { name: 'Clear all' }).click();
  await expect(page.getByText('Nothing is open.')).toBeVisible();
  await expect(page.locator('#balance')).toHaveText('9,900.00 USD');
});
