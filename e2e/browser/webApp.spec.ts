import { expect, test } from '../support/browser';
import { expectAccessible } from './accessibility';

test("each tab has a URL that the browser's Back button retraces, and an unknown one says so", async ({
  page,
  trader,
  signIn,
}) => {
  await signIn(trader);
  await page.goto('/no/such/page');
  await expect(page).toHaveTitle('Page not found · Holdline');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to the dashboard' }).click();
  await expect(page).toHaveURL('/');

  for (const name of ['History', 'Chart', 'Feed', 'Settings']) {
    await page.getByRole('tab', { name }).click();
    await expect(page).toHaveURL(`/${name.toLowerCase()}`);
  }
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('after one visit the app opens offline at any URL, and has saved nothing from the API', async ({
    page,
    context,
    stack,
    trader,
    signIn,
  }) => {
    await stack.connect({ trader, account: { label: 'Kept for later' } });
    await signIn(trader);
    await expect(page.getByText('Kept for later')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready);

    const devTools = await context.newCDPSession(page);
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

    await context.setOffline(true);
    await devTools.send('Network.clearBrowserCache');
    await page.goto('/settings');
    await expect(page.getByRole('button', { name: 'Kept for later' })).toBeVisible();
    await expect(page.getByRole('switch', { name: 'E-mail alerts' })).toBeDisabled();
    const fonts = await page.evaluate(() =>
      Promise.all([...document.fonts].map(async (font) => (await font.load()).status)),
    );
    expect(fonts).toEqual(Array(5).fill('loaded'));

    await context.setOffline(false);
    await expect(page.getByRole('switch', { name: 'E-mail alerts' })).toBeEnabled();
    const saved = await page.evaluate(async () => {
      const cache = await caches.open('holdline-app');
      return (await cache.keys()).map(({ url }) => new URL(url).pathname);
    });
    expect(saved).toContain('/');
    expect(saved.filter((path) => path.startsWith('/api'))).toEqual([]);
  });
});
