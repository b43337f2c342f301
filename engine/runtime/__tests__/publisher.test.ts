import { Background } from '../background';
import { Publisher } from '../publisher';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openPublisher() {
  const live = { protection: 'protected', equity: '10000', locks: [], positions: [] };
  const view = jest.fn(() => ({ ...live }));
  const publisher = new Publisher(new Background(), view);
  const watch = () => {
    const leaving = new AbortController();
    const received = [];
    const ended = (async () => {
      for await (const update of publisher.updates(leaving.signal)) received.push(update);
    })();
    return { received, ended, leave: () => leaving.abort() };
  };
  return { live, view, publisher, watch };
}

test.each(['pricesMoved', 'stateMayHaveChanged'])(
  'two seconds of prices make four or five updates, the last of them current (%s)',
  async (notice) => {
    const { live, publisher, watch } = openPublisher();
    const { received } = watch();
    for (let ms = 0; ms < 2_050; ms += 10) {
      live.equity = String(10_000 + ms);
      publisher[notice]();
      await jest.advanceTimersByTimeAsync(10);
    }
    expect(received.slice(1).length).toBeGreaterThanOrEqual(4);
    expect(received.slice(1).length).toBeLessThanOrEqual(5);

    await jest.advanceTimersByTimeAsync(510);
    expect(received.at(-1).live.equity).toBe('12040');
  },
);

test('a change of state does not wait for the next price update', async () => {
  const { live, publisher, watch } = openPublisher();
  const { received } = watch();
  for (const protection of ['blind', 'protected']) {
    publisher.pricesMoved();
    live.protection = protection;
    publisher.stateMayHaveChanged();
    await jest.advanceTimersByTimeAsync(2);
    expect(received.at(-1).live.protection).toBe(protection);
  }
});

test('no view is worked out once the last watcher has left', async () => {
  const { view, publisher, watch } = openPublisher();
  const { leave, ended } = watch();
  await jest.advanceTimersByTimeAsync(1);
  leave();
  await ended;
  view.mockClear();

  publisher.pricesMoved();
  publisher.stateMayHaveChanged();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(view).not.toHaveBeenCalled();
});

test('closing ends the stream after what was already published', async () => {
  const { publisher, watch } = openPublisher();
  const { received, ended } = watch();
  publisher.publish({ type: 'trades_changed' });
  publisher.close();
  await ended;
  expect(received.map(({ type }) => type)).toEqual(['live', 'trades_changed']);
});
