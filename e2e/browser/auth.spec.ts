import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { codeMailedTo } from '../../dev/clients/inbox';
import { expect, test } from '../support/browser';
import { expectAccessible } from './accessibility';
import { button, field } from './locators';

const press = (page: Page, name: string) => button(page, name).click();

test('a new user signs up by keyboard alone, and lands where the link pointed', async ({ page }) => {
  await page.goto('/feed');
  await expect(page).toHaveTitle('Sign in · Holdline');
  await expect(page).toHaveURL('/sign-in');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Sign up' }).press('Enter');
  await expect(page).toHaveURL('/sign-up');
  await field(page, 'E-mail').fill(` New-${randomUUID()}@Example.test `);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.type('short\n');
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters.');
  await expectAccessible(page);

  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.type(' no longer\n');
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
  await expect(page).toHaveURL('/feed');
});

test('a code from the mail signs in once, and not twice', async ({ page, stack, trader }) => {
  await page.goto('/sign-in');
  await press(page, 'Use a one-time code');
  await field(page, 'E-mail').fill(trader.email);
  await press(page, 'Send code');
  const code = await codeMailedTo(stack.mailUrl, trader.email);
  await field(page, '6-digit code').fill(code);
  await expectAccessible(page);
  await press(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();

  const again = await page.request.post('/api/auth/sign-in', { data: { email: trader.email, code } });
  expect(await again.json()).toMatchObject({ error: { code: 'wrong_code' } });
});

test('a wrong password says so, and a code replaces the forgotten one', async ({ page, stack, trader }) => {
  await page.goto('/sign-in');
  await field(page, 'E-mail').fill(trader.email);
  await field(page, 'Password').fill('what I thought it was');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText('The e-mail address or password is wrong.');

  await press(page, 'Forgot your password?');
  await field(page, 'E-mail').fill(trader.email);
  await press(page, 'Send code');
  await field(page, '6-digit code').fill(await codeMailedTo(stack.mailUrl, trader.email));
  await field(page, 'New password').fill('one to remember');
  await expectAccessible(page);
  await press(page, 'Save and sign in');
  await expect(page).toHaveURL('/');

  const data = { email: trader.email, password: 'one to remember' };
  await expect(await page.request.post('/api/auth/sign-in', { data })).toBeOK();
});
