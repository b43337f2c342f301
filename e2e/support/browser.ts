import { test as base, type Page } from '@playwright/test';
import { clientsOf, type Trader } from './clients';
import { storeSession } from './session';

export { expect } from '@playwright/test';

interface Fixtures {
  stack: ReturnType<typeof clientsOf>;
  trader: Trader;
  /** Signs a page in without the form, and opens the dashboard. */
  signIn(trader: Trader, page?: Page): Promise<void>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  stack: ({}, provide) => provide(clientsOf(JSON.parse(process.env.SHARED_STACK!))),
  baseURL: ({ stack }, provide) => provide(stack.apiUrl),
  trader: async ({ stack }, provide) => provide(await stack.signUp()),
  signIn: ({ page: ownPage, stack }, provide) =>
    provide(async (trader, page = ownPage) => {
      await storeSession(page, stack.apiUrl, trader);
      await page.goto(stack.apiUrl);
    }),
});
