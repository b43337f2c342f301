import { expect, type Page } from '@playwright/test';

const STEPS = 6;
const between = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

function mouseOf(page: Page) {
  return {
    tap: ({ x, y }) => page.mouse.click(x, y),
    async down({ x, y }) {
      await page.mouse.move(x, y);
      await page.mouse.down();
    },
    move: ({ x, y }) => page.mouse.move(x, y),
    up: () => page.mouse.up(),
    async zoomIn({ x, y }) {
      await page.mouse.move(x, y);
      for (let notch = 0; notch < 3; notch++) await page.mouse.wheel(0, -120);
    },
  };
}

async function fingersOf(page: Page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...points) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((at, id) => ({ ...at, id })) });
  return {
    tap: ({ x, y }) => page.touchscreen.tap(x, y),
    down: (at) => send('touchStart', at),
    move: (at) => send('touchMove', at),
    up: () => send('touchEnd'),
    async zoomIn({ x, y }) {
      const apart = (by) => [
        { x: x - by, y },
        { x: x + by, y },
      ];
      await send('touchStart', ...apart(30));
      for (let by = 34; by <= 90; by += 4) await send('touchMove', ...apart(by));
      await send('touchEnd');
    },
  };
}

/** Works the chart screen, and reads it as a trader does: by its readout, its axes and its handles. */
export async function chartOn(page: Page, device: 'mouse' | 'touch' = 'mouse') {
  const hand = device === 'mouse' ? mouseOf(page) : await fingersOf(page);
  const readout = page.getByTestId('readout');
  const nextFrame = () => page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  const middlesOf = (locator) =>
    locator.evaluateAll((elements) =>
      elements.map((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2, text: element.textContent };
      }),
    );

  await expect(page.getByTestId('rising-candles')).toBeVisible();
  const box = await page.getByTestId('chart').boundingBox();
  const at = (across, down) => ({
    x: Math.round(box.x + box.width * across),
    y: Math.round(box.y + box.height * down),
  });

  /** The wall-clock time that the readout gives for the candle at `x`, read as UTC. */
  async function timeAt(x) {
    await page.mouse.move(x, box.y + 30);
    await page.mouse.move(x, box.y + 32);
    await nextFrame();
    return Date.parse(`${(await readout.innerText()).split('\n')[0]} UTC`);
  }

  return {
    ...hand,
    at,
    readout,
    timeAt,
    middleOf: async (testId) => (await middlesOf(page.getByTestId(testId)))[0],
    handles: () => middlesOf(page.getByTestId('handle')),
    press: (name) => page.getByRole('button', { name, exact: true })[device === 'mouse' ? 'click' : 'tap'](),

    /** Comes to rest before letting go, so nothing glides. */
    async drag(from, to) {
      // Sent together: a finger that waited for a busy machine would be a long press.
      if (device === 'touch') await Promise.all([hand.down(from), hand.move(between(from, to, 1 / 3))]);
      else await hand.down(from);
      for (let step = 3; step <= STEPS; step++) await hand.move(between(from, to, step / STEPS));
      await page.waitForTimeout(200);
      await hand.up();
    },

    /** By mouse, in 80 ms. The events are stamped by hand, so that it is as fast on a busy machine. */
    async flick({ x, y }, distance) {
      const session = await page.context().newCDPSession(page);
      const start = Date.now() / 1000;
      const send = (type, tenths) =>
        session.send('Input.dispatchMouseEvent', {
          type,
          x: x + (distance * tenths) / 10,
          y,
          button: 'left',
          timestamp: start + tenths * 0.008,
        });
      await send('mousePressed', 0);
      for (let tenths = 1; tenths < 10; tenths++) await send('mouseMoved', tenths);
      await Promise.all([send('mouseMoved', 10), send('mouseReleased', 10)]);
    },

    /** Where a saved point should be, going by the axes alone. */
    async placeOf({ time, price }) {
      const [left, right] = [at(0.1, 0).x, at(0.6, 0).x];
      const [early, late] = [await timeAt(left), await timeAt(right)];
      const labels = await middlesOf(
        page.getByTestId('price-axis').getByText(/\d/).filter({ visible: true }),
      );
      const [low, high] = labels.slice(0, 2).map(({ y, text }) => ({ y, price: Number(text) }));
      return {
        x: left + ((right - left) * (Date.parse(time) - early)) / (late - early),
        y: low.y + ((high.y - low.y) * (Number(price) - low.price)) / (high.price - low.price),
      };
    },
  };
}
