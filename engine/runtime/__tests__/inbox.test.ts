import { Inbox } from '../inbox';

const ticksOf = (count, describe) => ({
  type: 'ticks',
  receivedAt: 0,
  ticks: Array.from({ length: count }, (_, index) => ({ bid: index, ask: index, ...describe(index) })),
});
const flood = (count) => ticksOf(count, () => ({ symbol: 'XAUUSD', time: 1 }));

function openInbox() {
  const delivered = [];
  return { delivered, inbox: new Inbox((event) => delivered.push(event)) };
}

test('an ordinary batch is delivered before receive returns', () => {
  const { inbox, delivered } = openInbox();
  inbox.receive(flood(3));
  expect(delivered).toEqual([flood(3)]);
});

test('a longer batch goes four ticks at a time, so that a close need not wait for the rest', () => {
  const { inbox, delivered } = openInbox();
  inbox.receive(flood(14));
  expect(delivered.map(({ ticks }) => ticks.length)).toEqual([4, 4, 4, 2]);
});

test('a backlog of over 100,000 ticks is worked off before more is taken', async () => {
  const { inbox, delivered } = openInbox();
  for (let sent = 0; sent < 12; sent++) inbox.receive(flood(10_000));
  expect(delivered.flatMap(({ ticks }) => ticks).length).toBeGreaterThanOrEqual(20_000);
  await inbox.caughtUp();
});

test('a flood arrives whole and in order, with what came after it behind it', async () => {
  const { inbox, delivered } = openInbox();
  inbox.receive(flood(10_000));
  inbox.receive({ type: 'lost', reason: 'feed_lost' });
  await inbox.caughtUp();

  expect(delivered.pop().type).toBe('lost');
  expect(delivered.flatMap(({ ticks }) => ticks)).toEqual(flood(10_000).ticks);
});

test('a flood leaves the event loop to other accounts long before it ends', async () => {
  const { inbox, delivered } = openInbox();
  inbox.receive(flood(10_000));
  await new Promise(setImmediate);
  expect(delivered.flatMap(({ ticks }) => ticks).length).toBeLessThan(500);
  await inbox.caughtUp();
});

test('ticks of different symbols with the same time are never parted', async () => {
  const symbols = ['EURUSD', 'GBPUSD', 'USDJPY'];
  const { inbox, delivered } = openInbox();
  inbox.receive(ticksOf(3_000, (index) => ({ symbol: symbols[index % 3], time: Math.floor(index / 3) })));
  await inbox.caughtUp();

  expect(delivered.length).toBeGreaterThan(1);
  expect(new Set(delivered.map(({ ticks }) => ticks[0].symbol))).toEqual(new Set(['EURUSD']));
});
