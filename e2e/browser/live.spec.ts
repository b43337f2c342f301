import type { Page, WebSocketRoute } from '@playwright/test';
import { expect, test } from '../support/browser';
import { expectAccessible } from './accessibility';
import { button, shown } from './locators';

const prices = { EURUSD: 1.1 };
const openAccount = (page: Page) => page.getByRole('button', { name: /^Test account/ }).click();

test('acceptance 1: a new user sees the empty dashboard, with a Connect button', async ({
  page,
  trader,
  signIn,
}) => {
  await signIn(trader);
  await expect(page.getByRole('heading', { name: 'Connect your first account' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Connect account').press('Enter');
  await expect(page).toHaveURL(/\/connect$/);
});

test('acceptance 3 and 4: the daily limit closes everything, and Resume cannot lift the lock', async ({
  page,
  stack,
  signIn,
}) => {
  const { trader, sim, read } = await stack.connect({ prices, rules: { dailyLossLimit: 100 } });
  await sim.open('EURUSD', 'buy', 1);
  await signIn(trader);
  await sim.tick('EURUSD', 1.0991);
  await expect(shown(page, '$10.00')).toBeVisible();
  await expect(shown(page, '90% of daily limit used')).toBeVisible();
  await expect(shown(page, 'Protected')).toBeVisible();
  await expectAccessible(page);

  await openAccount(page);
  await sim.tick('EURUSD', 1.09899);
  await expect(shown(page, 'Daily lock')).toBeVisible();
  await expect(shown(page, /^No open positions/)).toBeVisible();
  expect((await sim.state()).positions).toEqual([]);

  const { lockState, day } = await read();
  expect(lockState).toBe('paused_daily');
  await expect(button(page, 'Resume')).toBeDisabled();
  await expect(shown(page, /^The lock resets/)).toContainText(day.resetsAt.slice(11, 16));

  await page.goto('/feed');
  const breach = page.getByRole('button', { name: /^Daily loss limit reached/ });
  await expect(breach).toContainText('−$101.00');
  await expect(breach).toContainText(/Close sent in [\d.,]+\sms/);
  await expect(breach).toContainText(/Flat in \d/);
  await expectAccessible(page);
});

test('acceptance 5: three losses start a cooldown that counts down from 30:00', async ({
  page,
  stack,
  signIn,
}) => {
  const { trader, sim, read } = await stack.connect({
    prices,
    rules: { streakCount: 3, cooldownMinutes: 30 },
  });
  await signIn(trader);
  await openAccount(page);
  for (const price of [1.0999, 1.0998, 1.0997]) {
    const ticket = await sim.open('EURUSD', 'buy', 1);
    await sim.tick('EURUSD', price);
    await sim.close(ticket);
  }

  const countdown = page.getByRole('timer');
  await expect(countdown).toHaveText(/^(30:00|29:\d\d)$/);
  await expect(countdown).not.toHaveText(await countdown.innerText());
  expect((await read()).lockState).toBe('paused_streak');
  await expect(button(page, 'Resume')).toBeDisabled();
  await expectAccessible(page);
});

test('acceptance 6: a position that reaches the per-trade cap is closed, live in the feed', async ({
  page,
  stack,
  signIn,
}) => {
  const { trader, sim, trades } = await stack.connect({
    prices,
    rules: { perTradeMax: 1, perTradeMode: 'pct' },
  });
  const capped = await sim.open('EURUSD', 'buy', 1);
  await sim.open('EURUSD', 'buy', 0.5);
  await signIn(trader);
  await page.goto('/feed');
  await expect(shown(page, 'Nothing to report yet')).toBeVisible();

  await sim.tick('EURUSD', 1.099);
  const close = page.getByRole('button', { name: /^EURUSD closed/ });
  await expect(close).toContainText(/Per-trade limit: .* for −\$100\.00/);
  expect((await sim.state()).positions).toMatchObject([{ volume: 0.5 }]);
  expect(await trades()).toMatchObject([{ id: capped, closeReason: 'per_trade' }]);
  await close.click();
  await expect(page).toHaveURL(new RegExp(`/trades/${capped}$`));
});

test('pauses, resumes and flattens at the broker, and the trade joins the history', async ({
  page,
  stack,
  signIn,
}) => {
  const { trader, sim, until } = await stack.connect({ prices });
  await sim.open('EURUSD', 'sell', 1);
  await signIn(trader);
  await openAccount(page);
  await expect(shown(page, 'No stop at the broker')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Pause').click();
  await until(({ lockState }) => lockState === 'paused_manual');
  await button(page, 'Resume').click();
  await expect(shown(page, 'Active')).toBeVisible();

  await button(page, 'Flatten now').click();
  expect((await sim.state()).positions).toHaveLength(1);
  await button(page, 'Close everything').click();
  await expect(shown(page, /^No open positions\./)).toBeVisible();
  expect((await sim.state()).positions).toEqual([]);

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(shown(page, 'Win rate')).toBeVisible();
  await expectAccessible(page);
});

test('shows no protection while the socket or the broker is away, and catches up after', async ({
  page,
  stack,
  signIn,
}) => {
  const { trader, sim } = await stack.connect({ prices });
  await sim.open('EURUSD', 'buy', 1);
  let line: WebSocketRoute;
  let reachable = true;
  await page.routeWebSocket(/\/api\/ws$/, (socket) => {
    line = socket;
    return reachable ? socket.connectToServer() : socket.close();
  });
  await signIn(trader);
  await expect(shown(page, 'Protected')).toBeVisible();

  reachable = false;
  await line.close();
  await expect(shown(page, 'Reconnecting…')).toBeVisible();
  await expect(shown(page, 'No connection')).toBeVisible();
  await expect(shown(page, /protected/i)).toHaveCount(0);

  await sim.tick('EURUSD', 1.1025);
  reachable = true;
  await expect(shown(page, 'Protected')).toBeVisible();
  await expect(shown(page, '$10,250.00')).toBeVisible();
  await expect(shown(page, /^Stale data/)).toHaveCount(0);

  await sim.faults({ offline: true });
  await expect(shown(page, 'The broker feed is lost')).toBeVisible();
  await expect(shown(page, 'No connection')).toBeVisible();
});
