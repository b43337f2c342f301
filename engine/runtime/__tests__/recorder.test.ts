import { eq, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import pino from 'pino';
import { openDatabase } from '../../../db/client';
import { accounts, accountStates } from '../../../db/schema/accounts';
import { events } from '../../../db/schema/guarding';
import { createTestDatabase } from '../../../test/database';
import { startDatabaseProxy } from '../../../test/databaseProxy';
import { accountRow, addAccount } from '../../../test/fleetRows';
import { ClaimLost } from '../../fleet/claims';
import { Background } from '../background';
import { storeBatch } from '../guardStore';
import { Recorder } from '../recorder';
import { waitWhile } from '../waiting';

let database;
let direct;
const cleanUps = [];

beforeAll(async () => {
  database = await createTestDatabase();
  direct = openDatabase(database.url, () => undefined);
});

afterAll(async () => {
  await Promise.all([...cleanUps.map((cleanUp) => cleanUp()), direct.$client.end()]);
  await database.drop();
});

/** A recorder whose guard is a counter: each step raises it, and makes an event that names it. */
async function openRecorder(poolOptions = {}) {
  const { id, epoch, currency, startBalance, historyImport } = await addAccount(direct);
  const proxy = await startDatabaseProxy(database.url);
  const db = openDatabase(proxy.url, () => undefined, { max: 1, ...poolOptions });
  const row = { currency, startBalance, historyImport };
  const published = [];
  const onBroken = jest.fn();
  let count = 0;

  const context = {
    db,
    storage: { storeBatch: (claim, batch) => storeBatch(db, claim, batch) },
    lanes: { records: pLimit(1), accounts: pLimit(1) },
    lease: { isHeld: () => true },
    background: new Background(),
  };
  const recorder = new Recorder(
    context,
    { accountId: id, epoch },
    { ...row },
    {
      log: pino({ level: 'silent' }),
      state: () => ({
        guard: { memoryJson: JSON.stringify({ count }), liveJson: '{}' },
        row,
        symbols: new Map(),
        openPositionIds: [],
      }),
      onStored: (updates) => published.push(...updates.map(({ event }) => event.params.version)),
      onHealthChanged: () => undefined,
      onBroken,
    },
  );
  cleanUps.push(async () => {
    recorder.abandon();
    await proxy.close();
    await db.$client.end();
  });

  return {
    id,
    row,
    proxy,
    recorder,
    onBroken,
    step: () =>
      recorder.add({ events: [{ code: 'rules_loosened', params: { version: ++count }, at: Date.now() }] }),
    async outcome() {
      const stored = await direct
        .select()
        .from(events)
        .where(eq(events.accountId, id))
        .orderBy(events.sequence);
      const [state] = await direct.select().from(accountStates).where(eq(accountStates.accountId, id));
      return { events: stored.map(({ params }) => params.version), published, memory: state?.memory.count };
    },
  };
}

const storedOnce = (steps) => {
  const all = Array.from({ length: steps }, (_, index) => index + 1);
  return { events: all, published: all, memory: steps };
};

test.concurrent('steps are stored in order, and published only after their commit', async () => {
  const { id, row, recorder, step, outcome } = await openRecorder();
  row.currency = 'EUR';
  await direct.transaction(async (tx) => {
    await tx.select().from(accounts).where(eq(accounts.id, id)).for('update');
    for (let count = 0; count < 5; count += 1) {
      step();
      expect(await outcome()).toEqual({ events: [], published: [], memory: undefined });
    }
  });

  expect(await recorder.stored()).toBe(true);
  expect(await outcome()).toEqual(storedOnce(5));
  expect(await accountRow(direct, id)).toMatchObject({ currency: 'EUR', startBalance: null });
});

test.concurrent.each(['cut', 'silence'])(
  'an outage (%s) is noticed, and loses and doubles nothing',
  async (fault) => {
    const { proxy, recorder, step, outcome } = await openRecorder({ query_timeout: 1_000 });
    step();
    await recorder.stored();

    proxy[fault]();
    step();
    await waitWhile(() => !recorder.isFailing, 20_000);
    step();
    expect(recorder).toMatchObject({ isFailing: true, unstoredSteps: 2 });

    proxy.restore();
    await recorder.stored();
    expect(recorder).toMatchObject({ isFailing: false, unstoredSteps: 0 });
    expect(await outcome()).toEqual(storedOnce(3));
  },
);

test.concurrent.each([/commit/, /insert into "events"/, /begin/])(
  'a step is stored and published once when the answer to %s is lost',
  async (statement) => {
    const { proxy, recorder, step, outcome } = await openRecorder();
    proxy.loseAnswerTo(statement);
    step();
    step();
    await recorder.stored();
    step();
    await recorder.stored();
    expect(await outcome()).toEqual(storedOnce(3));
  },
);

test.concurrent('a former owner stores nothing, and hears that it has lost the account', async () => {
  const { id, recorder, step, outcome, onBroken } = await openRecorder();
  step();
  await recorder.stored();
  await direct
    .update(accounts)
    .set({ epoch: sql`epoch + 1` })
    .where(eq(accounts.id, id));

  const rename = (tx) => tx.update(accounts).set({ label: 'Renamed' }).where(eq(accounts.id, id));
  await expect(recorder.write(rename)).rejects.toThrow(ClaimLost);
  step();

  expect(await recorder.stored()).toBe(false);
  expect(onBroken).toHaveBeenCalledWith(expect.any(ClaimLost));
  expect(await outcome()).toEqual(storedOnce(1));
  expect((await accountRow(direct, id)).label).toBe('Challenge');
});

test.concurrent(
  'a step that PostgreSQL keeps refusing is stored in no part, and shows as stuck',
  async () => {
    const { recorder, step, outcome } = await openRecorder();
    step();
    recorder.add({
      events: [{ code: 'order_cancelled', params: { symbol: '\0', ticket: '1' }, at: Date.now() }],
    });
    await waitWhile(() => !recorder.isStuck, 30_000);

    expect(recorder.isStuck).toBe(true);
    expect(await outcome()).toEqual({ events: [], published: [], memory: undefined });
  },
);
