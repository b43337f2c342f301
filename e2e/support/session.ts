import type { Page } from '@playwright/test';
import type { SignedIn } from '../../domain/auth';

/** Leaves in the browser what a sign-in would. It is stored once, so signing out and reloading work as ever. */
export async function storeSession(page: Page, apiUrl: string, { token, user }: SignedIn): Promise<void> {
  await page.goto(`${apiUrl}/api/health`);
  await page.evaluate(
    (session) => {
      localStorage.setItem('holdline.token', session.token);
      localStorage.setItem('holdline.cache\\user', JSON.stringify(session.user));
    },
    { token, user },
  );
}
