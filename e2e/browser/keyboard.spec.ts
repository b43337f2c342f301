import type { Page } from '@playwright/test';
import { presetOf, rulesOfPreset } from '../../domain/firm/presets';
import { readUntil } from '../support';
import { expect, test } from '../support/browser';
import { shown } from './locators';

/** Presses Tab through the page, and names each control that it skipped, or whose focus could not be seen. */
async function tabFaults(page: Page): Promise<string[]> {
  const walk = await page.evaluateHandle(() => {
    const takesClicks = (element: Element) => getComputedStyle(element).cursor === 'pointer';
    const controls = [...document.body.querySelectorAll('*')].filter(
      (element) =>
        (element.matches('input') || (takesClicks(element) && !takesClicks(element.parentElement))) &&
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden="true"], [aria-disabled="true"], :disabled'),
    );
    const faults = new Map(controls.map((control) => [control, 'skipped']));

    function faultOf(control: Element) {
      const { x, y, width, height } = control.getBoundingClientRect();
      if (!control.contains(document.elementFromPoint(x + width / 2, y + height / 2))) return 'out of sight';
      // A field shows its focus on the frame around it.
      return !control.matches('input') && getComputedStyle(control).outlineStyle === 'none' ? 'no ring' : '';
    }
    const check = ({ target }) => faults.has(target) && faults.set(target, faultOf(target));
    document.addEventListener('keyup', check, true);
    return faults;
  });

  // Scrolling areas take a Tab too.
  const stops = (await walk.evaluate(({ size }) => size)) + 3;
  for (let stop = 0; stop < stops; stop++) await page.keyboard.press('Tab');
  return walk.evaluate((faults) =>
    [...faults].flatMap(([control, fault]) =>
      fault ? `${control.ariaLabel ?? control.textContent}: ${fault}` : [],
    ),
  );
}

async function expectWalkable(page: Page, screens: Record<string, string | RegExp>) {
  for (const [path, text] of Object.entries(screens)) {
    await page.goto(path);
    await expect(shown(page, text).first()).toBeVisible();
    await expect(shown(page, 'Updating…')).toHaveCount(0);
    expect.soft(await tabFaults(page), path).toEqual([]);
  }
}

test.use({ viewport: { width: 320, height: 568 } });

test('signed out, Tab reaches and shows every control on a small phone', ({ page }) =>
  expectWalkable(page, {
    '/sign-in': 'Sign in to Holdline',
    '/sign-up': 'Create your account',
    '/sign-in/code': 'Send code',
    '/reset-password': 'Send code',
  }));

test('signed in, Tab reaches and shows every control on a small phone', async ({ page, stack, signIn }) => {
  test.slow();
  const { id, trader, sim, act, trades } = await stack.connect({
    prices: { EURUSD: 1.1 },
    account: { kind: 'challenge', startBalance: 10_000 },
    rules: rulesOfPreset(presetOf('ftmo-2-step')),
  });
  const closed = await sim.open('EURUSD', 'buy', 1);
  const open = await sim.open('EURUSD', 'buy', 1);
  await sim.close(closed);
  await act('pause');
  await readUntil(trades, ({ length }) => length > 0);
  await signIn(trader);

  const account = `/accounts/${id}`;
  await expectWalkable(page, {
    '/': 'Protected',
    '/connect': 'Holdline-Sim',
    [`${account}/live`]: 'Challenge progress',
    [`${account}/rules`]: 'In force now',
    [`${account}/plans`]: 'Plan the exit before you enter',
    [`${account}/plans/builder?positionId=${open}`]: 'Moving stops',
    [`${account}/history`]: 'Win rate',
    [`${account}/trades/${closed}`]: 'Share card',
    [`${account}/trades/${closed}/card`]: /EURUSD/,
    '/history': 'Win rate',
    '/chart?symbol=EURUSD': '1.10000',
    '/feed': 'Trading paused',
    '/settings': 'Test account',
  });
});
