import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SCHEME_KEY = 'preferences\\scheme';

/** Changes the theme as another tab would, which leaves this page's sheets and forms as they are. */
async function setTheme(page: Page, scheme: 'dark' | 'light') {
  await page.evaluate(
    ([key, value]) => {
      localStorage.setItem(key, value);
      dispatchEvent(new StorageEvent('storage', { key }));
    },
    [SCHEME_KEY, scheme],
  );
  await expect(page.locator('html')).toHaveCSS('color-scheme', scheme);
}

/** Text that is fading in has less contrast than it will have. */
const animationsSettled = (page: Page) =>
  page.evaluate(async () => {
    const finite = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finite.map(({ finished }) => finished));
    await new Promise(requestAnimationFrame);
  });

async function seriousFaults(page: Page) {
  await animationsSettled(page);
  // The app has no frames, and this mode spares axe a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

/** Words and controls that stick out of the window, other than in a row made to scroll sideways. */
const cutOff = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"], button, input')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const shown =
          element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden="true"]');
        return (left < -1 || right > innerWidth + 1) && shown && !scrollsSideways(element);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });

/** What is on screen has no serious axe fault in either theme, and fits 320 px. Leaves the dark theme on. */
export async function expectAccessible(page: Page) {
  const size = page.viewportSize()!;
  await setTheme(page, 'light');
  expect(await seriousFaults(page), 'in the light theme').toEqual([]);

  await setTheme(page, 'dark');
  await page.setViewportSize({ width: 320, height: size.height });
  await expect.poll(() => cutOff(page), 'at 320 px').toEqual([]);
  expect(await seriousFaults(page), 'in the dark theme').toEqual([]);
  await page.setViewportSize(size);
}
