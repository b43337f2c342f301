import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/browser';
import { expectAccessible } from './accessibility';
import { chartOn } from './chartPage';

const MINUTE = 60_000;
const MONDAY_NOON = Date.parse('2025-11-10T12:00:00Z');
const M1 = '/chart?symbol=eurusd&tf=M1';
const DESKTOP = { viewport: { width: 1100, height: 760 } };
const DEVICES = { mouse: DESKTOP, touch: { hasTouch: true } };

const priceAt = (minute) => Number((1.1 + Math.sin(minute / 9) / 1_000).toFixed(5));
const barsBefore = (end, count) =>
  Array.from({ length: count }, (_, index) => {
    const [open, close] = [priceAt(index - count), priceAt(index - count + 1)];
    const [low, high] = [Math.min(open, close), Math.max(open, close)];
    return { time: end - (count - index) * MINUTE, open, high, low, close };
  });

async function openChart({ page, stack, trader, signIn }, bars = barsBefore(MONDAY_NOON, 2_000)) {
  const sim = await stack.createBrokerAccount();
  await sim.post('/history', { symbol: 'EURUSD', bars });
  const account = await stack.connect({ trader, sim });
  await signIn(trader);
  await page.goto(M1);
  return account;
}

function expectNear(actual, wanted, within) {
  expect(actual).toHaveLength(wanted.length);
  actual.forEach(({ x, y }, index) =>
    expect(Math.hypot(x - wanted[index].x, y - wanted[index].y)).toBeLessThan(within),
  );
}

for (const [device, options] of Object.entries(DEVICES)) {
  test.describe(`by ${device}`, () => {
    test.use(options);

    test('pans, zooms around the pointer and jumps back to now', async ({ page, stack, trader, signIn }) => {
      await openChart({ page, stack, trader, signIn });
      const chart = await chartOn(page, device);
      const [from, to] = [chart.at(0.2, 0.5), chart.at(0.5, 0.5)];
      const [held, spanned] = [await chart.timeAt(from.x), await chart.timeAt(to.x)];

      await chart.drag(from, to);
      if (device === 'mouse') await expect(page.getByRole('application')).toBeFocused();
      expect(await chart.timeAt(to.x)).toBe(held);

      await chart.zoomIn(to);
      await expect.poll(async () => held - (await chart.timeAt(from.x))).toBeLessThan((spanned - held) * 0.7);
      expect(Math.abs((await chart.timeAt(to.x)) - held)).toBeLessThanOrEqual(MINUTE);

      await chart.press('Jump to now');
      expect(await chart.timeAt(chart.at(1, 0).x - 80)).toBe(MONDAY_NOON - MINUTE);

      const heightOfCandles = async () => (await page.getByTestId('rising-candles').boundingBox()).height;
      const fitted = await heightOfCandles();
      await chart.drag(chart.at(0.98, 0.3), chart.at(0.98, 0.6));
      expect(await heightOfCandles()).toBeLessThan(fitted * 0.7);
      if (device === 'mouse') await page.mouse.dblclick(chart.at(0.98, 0.5).x, chart.at(0.98, 0.5).y);
      else await chart.press('Fit prices');
      await expect.poll(heightOfCandles).toBe(fitted);
    });

    test('draws and edits each tool, and finds it after a reload, on M5 and in a second client', async ({
      page,
      browser,
      stack,
      trader,
      signIn,
    }) => {
      test.slow();
      await openChart({ page, stack, trader, signIn });
      const second = await (await browser.newContext()).newPage();
      await signIn(trader, second);
      await second.goto(M1);
      const [chart, secondChart] = [await chartOn(page, device), await chartOn(second, device)];
      const saved = async () => (await trader.get('/drawings?symbol=EURUSD')).items;
      const plus = (point, x, y) => ({ x: point.x + x, y: point.y + y });
      const ends = {};

      for (const [tool, name, top] of [
        ['trend', 'Trend line', 0.1],
        ['fib', 'Fibonacci retracement', 0.4],
      ]) {
        const [start, end] = [chart.at(0.15, top + 0.15), chart.at(0.5, top)];
        await chart.press(name);
        if (tool === 'fib') await chart.drag(start, end);
        else for (const point of [start, end]) await chart.tap(point);
        expectNear(await chart.handles(), [start, end], 6);

        const middle = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
        await chart.drag(middle, plus(middle, 24, 20));
        await chart.drag(plus(start, 24, 20), plus(start, 0, 50));
        ends[tool] = [plus(start, 0, 50), plus(end, 24, 20)];
        expectNear(await chart.handles(), ends[tool], 6);
      }
      await chart.press('Horizontal line');
      await chart.tap(chart.at(0.3, 0.8));
      await chart.drag(chart.at(0.1, 0.8), plus(chart.at(0.1, 0.8), 0, 30));
      ends.hline = [plus(chart.at(0.3, 0.8), 0, 30)];

      await chart.press('Delete drawing');
      await expect.poll(saved).toHaveLength(2);
      await chart.press('Undo');
      await expect
        .poll(async () => (await saved()).find(({ tool }) => tool === 'hline')?.version)
        .toBeGreaterThan(2);

      const drawings = await saved();
      const [one, zero] = drawings
        .find(({ tool }) => tool === 'fib')
        .points.map(({ price }) => Number(price));
      await expect(second.getByText(`0.618 (${(zero + (one - zero) * 0.618).toFixed(5)})`)).toBeVisible();
      await page.reload();
      await expect(page.getByTestId('drawn-lines')).toBeVisible();
      for (const client of [chart, secondChart]) {
        for (const points of Object.values(ends)) {
          await client.tap(points[0]);
          expectNear(await client.handles(), points, 6);
        }
      }

      await page.getByRole('radio', { name: 'M5' }).click();
      await expect(page.getByRole('application', { name: /EURUSD M5/ })).toBeVisible();
      await expect(page.getByTestId('drawn-lines')).toBeVisible();
      for (const { points } of drawings) {
        const places = [];
        for (const { time, price } of points) {
          const candle = new Date(Date.parse(time) - (Date.parse(time) % (5 * MINUTE))).toISOString();
          places.push(await chart.placeOf({ time: candle, price }));
        }
        await chart.tap(places[0]);
        expectNear(await chart.handles(), places, 9);
      }
      await second.context().close();
    });
  });
}

test.describe('on a desktop in New York', () => {
  test.use({ ...DESKTOP, timezoneId: 'America/New_York' });
  const NEW_YORK = -5 * 60 * MINUTE;

  test('skips the weekend, glides after a flick, and loads older candles without a jump', async ({
    page,
    stack,
    trader,
    signIn,
  }) => {
    const [fridayClose, sundayOpen] = [
      Date.parse('2025-11-07T22:00:00Z'),
      Date.parse('2025-11-09T22:00:00Z'),
    ];
    let letOlderIn;
    const olderMayCome = new Promise((resolve) => (letOlderIn = resolve));
    await page.route(/candles.*cursor=/, (route) => olderMayCome.then(() => route.continue()));
    await openChart({ page, stack, trader, signIn }, [
      ...barsBefore(fridayClose, 1_500),
      ...barsBefore(sundayOpen + 30 * MINUTE, 30),
    ]);
    const chart = await chartOn(page);
    const { x, y } = chart.at(0.85, 0.5);
    const sundayX = x - (8 * ((await chart.timeAt(x)) - NEW_YORK - sundayOpen)) / MINUTE;
    expect(await chart.timeAt(sundayX)).toBe(Date.parse('2025-11-09T17:00Z'));
    expect(await chart.timeAt(sundayX - 8)).toBe(Date.parse('2025-11-07T16:59Z'));
    await expect(page.getByTestId('time-axis').getByText('16:30')).toBeInViewport();

    await page.getByRole('application').focus();
    for (let press = 0; press < 20; press++) await page.keyboard.press('PageUp');
    await page.keyboard.press('PageDown');
    await expect(page.getByText('Loading older candles…')).toBeVisible();
    const before = await chart.timeAt(x);
    letOlderIn();
    await expect(page.getByText('Loading older candles…')).toBeHidden();
    expect(await chart.timeAt(x)).toBe(before);
    expect(await chart.timeAt(x - 800)).toBe(before - 100 * MINUTE);

    // A stall just before the release counts as a rest, so a busy machine may need another try.
    await expect(async () => {
      const start = await chart.timeAt(x);
      await chart.flick({ x, y }, -160);
      await expect.poll(() => chart.timeAt(x), { timeout: 3_000 }).toBeGreaterThan(start + 50 * MINUTE);
    }).toPass();
  });

  test('draws by keyboard, and remembers the symbol and timeframe', async ({
    page,
    stack,
    trader,
    signIn,
  }) => {
    const { sim } = await openChart({ page, stack, trader, signIn });
    const keys = async (...names) => {
      for (const name of names) await page.keyboard.press(name);
    };
    const times = async () =>
      (await trader.get('/drawings?symbol=EURUSD')).items.flatMap(({ points }) =>
        points.map(({ time }) => time.slice(11, 16)),
      );
    await page.getByRole('button', { name: 'Trend line', disabled: false }).focus();
    await keys(
      'Enter',
      'Shift+ArrowLeft',
      'Enter',
      'Shift+ArrowLeft',
      'Shift+ArrowUp',
      'Enter',
      'ArrowRight',
    );
    await expect.poll(times).toEqual(['11:50', '11:40']);
    await keys('Delete');
    await expect.poll(times).toEqual([]);
    await keys('Control+z', 'Control+z');
    await expect.poll(times).toEqual(['11:49', '11:39']);

    await sim.tick('XAUUSD', 2400);
    await page.getByRole('radio', { name: 'H4' }).click();
    await page.getByRole('button', { name: 'EURUSD: change symbol' }).click();
    await page.getByRole('textbox', { name: 'Search' }).fill(' xau');
    await page.getByRole('radio', { name: /XAUUSD/ }).click();
    await expect(page.getByRole('application', { name: /XAUUSD H4/ })).toBeVisible();
    await page.goto('/chart');
    await expect(page.getByRole('application', { name: /XAUUSD H4/ })).toBeVisible();
  });
});

test('follows ticks, shows where Holdline closes, and marks that trade on its candle', async ({
  page,
  stack,
  trader,
  signIn,
}) => {
  const minuteOf = (time) => Math.floor(time / MINUTE) * MINUTE;
  const account = await openChart(
    { page, stack, trader, signIn },
    barsBefore(minuteOf(Date.now()) - MINUTE, 200),
  );
  const chart = await chartOn(page);
  await account.setRules({ perTradeMax: 73, perTradeMode: 'money' });
  await account.sim.tick('EURUSD', 1.1);
  await account.sim.open('EURUSD', 'buy', 1, { sl: 1.0989, tp: 1.1004 });
  for (const label of ['Holdline closes', 'Stop loss', 'Take profit', /^Buy 1\.00/]) {
    await expect(page.getByTestId('chart').getByText(label)).toBeVisible();
  }
  await expect(page.getByTestId('price-axis').getByText('1.09927')).toBeVisible();

  await expectAccessible(page);

  const points = ['1.09927', '1.1'].map((price, index) => ({
    time: new Date(Date.now() - (25 - 15 * index) * MINUTE).toISOString(),
    price,
  }));
  await trader.put('/drawings', { symbol: 'EURUSD', drawings: [{ id: randomUUID(), tool: 'fib', points }] });
  for (const texts of [
    ['Holdline closes', '1 (1.09927)'],
    [/^Buy 1\.00/, '0 (1.10000)'],
  ]) {
    const [name, level] = await Promise.all(texts.map((text) => page.getByText(text).boundingBox()));
    expect(level.x).toBeGreaterThan(name.x + name.width);
  }

  await account.sim.tick('EURUSD', 1.09927);
  await expect(chart.readout).toContainText('C 1.09927');
  await expect(page.getByTestId('losing-exits')).toBeVisible();
  await expect(page.getByText('Holdline closes')).toBeHidden();
  const [{ openTime, closeTime }] = await account.trades();
  for (const [marker, time] of [
    ['trade-entries', openTime],
    ['losing-exits', closeTime],
  ]) {
    const { x } = await chart.middleOf(marker);
    expect(await chart.timeAt(x)).toBe(minuteOf(Date.parse(time)));
    expect(await chart.timeAt(x - 8)).toBeLessThan(minuteOf(Date.parse(time)));
  }

  await chart.tap(await chart.middleOf('losing-exits'));
  await chart.press('Buy 1.00 · −$73.00: open the trade');
  await expect(page.getByRole('img', { name: /EURUSD M1 candles/ }).getByText('1.09927')).toBeVisible();
});

test.describe('on a phone', () => {
  test.use(DEVICES.touch);

  test('a resting finger carries the crosshair instead of the chart', async ({
    page,
    stack,
    trader,
    signIn,
  }) => {
    await openChart({ page, stack, trader, signIn });
    const chart = await chartOn(page, 'touch');
    const start = chart.at(0.5, 0.5);
    const under = await chart.timeAt(start.x - 80);
    await page.mouse.move(0, 0);
    await expect(chart.readout).toContainText('11:59');

    await chart.down(start);
    await expect(chart.readout).not.toContainText('11:59');
    await chart.move({ ...start, x: start.x - 80 });
    await chart.up();
    await expect(chart.readout).toContainText(`O ${priceAt((under - MONDAY_NOON) / MINUTE).toFixed(5)}`);
    await expect(page.getByRole('button', { name: 'Jump to now' })).toBeHidden();
  });

  test('turned on its side, it shows the whole chart', async ({ page, stack, trader, signIn }) => {
    await openChart({ page, stack, trader, signIn });
    await page.getByTestId('rising-candles').waitFor();
    await page.setViewportSize({ width: 667, height: 375 });
    await expect(async () => {
      const tabBar = await page.getByRole('tablist').boundingBox();
      for (const part of ['readout', 'chart', 'rising-candles']) {
        const { y, height } = await page.getByTestId(part).boundingBox();
        expect(y + height).toBeLessThan(tabBar.y);
      }
    }).toPass();
  });
});
