import { BrokerClock } from '../../mt5/clock';
import { remoteHistory, serveHistory } from '../remoteHistory';

const TEN = Date.UTC(2027, 0, 7, 10);
const NOON = Date.UTC(2027, 0, 7, 12);

test("the storage thread dates what it reads by the guards' latest reading of the broker's clock", async () => {
  const clock = new BrokerClock({ stored: null, save() {} });
  const rows = [{ time_msc: NOON, bid: 1.1, ask: 1.1 }];
  const historySource = {
    value: async () => true,
    lines: async () => [JSON.stringify({ params: { rows } })],
  };
  const guards = serveHistory(() => ({ clock, historySource }));
  const history = remoteHistory(guards, 'work');

  // Until a live tick says otherwise, a broker is taken to be two hours ahead in winter.
  expect(await history.ticks('EURUSD', TEN, NOON + 1)).toMatchObject([{ time: TEN }]);

  for (const now of [NOON, NOON + 1_000]) clock.learn(now, now);
  expect(await history.ticks('EURUSD', TEN, NOON + 1)).toMatchObject([{ time: NOON }]);
  expect(history.toUtc(NOON)).toBe(NOON);
});
