import { eq, sql } from 'drizzle-orm';
import { openDatabase } from '../../../db/client';
import { engineWithRoom, epochsOf } from '../../../db/fleet';
import { migrateDatabase } from '../../../db/migrate';
import { brokerServers, engines } from '../../../db/schema/fleet';
import { createTestDatabase } from '../../../test/database';
import { accountRow, addAccount, addUser } from '../../../test/fleetRows';
import { claimAccounts, endAbandonedConnects, misplacedClaims } from '../claims';
import { Membership } from '../membership';

let database;
let db;

beforeAll(async () => {
  database = await createTestDatabase();
  db = openDatabase(database.url, () => undefined);
});
beforeEach(() => db.execute(sql`delete from users; delete from engines`));
afterAll(async () => {
  await db.$client.end();
  await database.drop();
});

const credential = { keyId: 'current', sealedPassword: 'sealed' };
const addGuarded = (columns) => addAccount(db, { credential, ...columns });
const stopBeating = (id) =>
  db
    .update(engines)
    .set({ heartbeatAt: sql`now() - interval '11 s'` })
    .where(eq(engines.id, id));

async function join(id, settings = {}) {
  const membership = new Membership(db, {
    id,
    capacity: 50,
    reservedForUserId: null,
    servers: ['Holdline-Sim'],
    ...settings,
  });
  await membership.join(`ws://${id}`);
  return membership;
}

const ANY_ACCOUNT = { room: 50, servers: ['Holdline-Sim'], keyIds: ['current'], strayIds: [], exceptIds: [] };

async function claim(engineId, { mayTakeOver = true, ...wanted } = {}) {
  const claims = await claimAccounts(db, { engineId, mayTakeOver }, { ...ANY_ACCOUNT, ...wanted });
  return claims.map(({ accountId }) => accountId);
}

test('engines that claim at once get each account once, and no more than they have room for', async () => {
  const names = ['a', 'b', 'c', 'd'];
  await Promise.all(names.map((name) => join(name)));
  const userId = await addUser(db);
  const added = await Promise.all(Array.from({ length: 30 }, () => addGuarded({ userId })));

  const shares = await Promise.all(names.map((name) => claim(name, { room: 8 })));

  expect(shares.flat().sort()).toEqual(added.map(({ id }) => id).sort());
  expect(Math.max(...shares.map((share) => share.length))).toBe(8);
});

test("another engine's account is claimed only once it is dead, and not just after an outage", async () => {
  await Promise.all([join('a'), join('b')]);
  const { id } = await addGuarded({ engineId: 'a', epoch: 4 });
  expect(await claim('b')).toEqual([]);

  await stopBeating('a');
  expect(await claim('b', { mayTakeOver: false })).toEqual([]);
  expect(await claim('b')).toEqual([id]);

  expect([await epochsOf(db, 'a'), await epochsOf(db, 'b')]).toEqual([{}, { [id]: 5 }]);
});

test('a claim tells an abandoned account from one that was handed over', async () => {
  const [leaving] = await Promise.all(['leaving', 'dead', 'next'].map((name) => join(name)));
  const [handed, abandoned] = await Promise.all(
    ['leaving', 'dead'].map((engineId) => addGuarded({ engineId })),
  );
  await leaving.leave();
  const heartbeatAt = new Date('2020-01-08T09:00:00Z');
  await db.update(engines).set({ heartbeatAt }).where(eq(engines.id, 'dead'));

  expect(new Set(await claimAccounts(db, { engineId: 'next', mayTakeOver: true }, ANY_ACCOUNT))).toEqual(
    new Set([
      { accountId: handed.id, epoch: 2, abandonedAt: null },
      { accountId: abandoned.id, epoch: 1, abandonedAt: heartbeatAt },
    ]),
  );
});

test('an engine whose late heartbeat is being committed keeps its accounts', async () => {
  await Promise.all([join('a'), join('b')]);
  await addGuarded({ engineId: 'a' });
  await stopBeating('a');

  await db.transaction(async (tx) => {
    await tx
      .update(engines)
      .set({ heartbeatAt: sql`now()` })
      .where(eq(engines.id, 'a'));
    expect(await claim('b')).toEqual([]);
  });
});

test('a restarted engine takes its own accounts back first, and the older process learns it is replaced', async () => {
  const older = await join('a');
  await addGuarded();
  const { id, userId } = await addGuarded({ engineId: 'a' });
  const newer = await join('a');

  expect(await claim('a', { room: 1, strayIds: [id], mayTakeOver: false })).toEqual([id]);
  expect([await older.beat(), await newer.beat()]).toEqual([false, true]);
  await older.leave();
  expect([await epochsOf(db, 'a'), await engineWithRoom(db, userId)]).toEqual([{ [id]: 1 }, 'ws://a']);
});

test('an engine claims only what it can run', async () => {
  await join('a');
  await addGuarded({ server: 'Elsewhere-Live' });
  await addGuarded({ credential: { ...credential, keyId: 'newer' } });
  await addGuarded({ status: 'disconnected' });
  await addGuarded({ status: 'failed', credential: null });
  const resting = await addGuarded();

  expect(await claim('a', { exceptIds: [resting.id] })).toEqual([]);
});

test("a reserved engine runs only its user's accounts, and they run nowhere else even when it has left", async () => {
  await join('shared');
  const mine = await addGuarded({ engineId: 'shared' });
  const another = await addGuarded({ userId: mine.userId });
  const theirs = await addGuarded();
  const reserved = await join('reserved', { reservedForUserId: mine.userId });

  expect(await misplacedClaims(db, 'shared')).toEqual([{ accountId: mine.id, epoch: 0 }]);
  expect(await claim('reserved')).toEqual([another.id]);
  expect(await engineWithRoom(db, mine.userId)).toBe('ws://reserved');
  expect(await engineWithRoom(db, theirs.userId)).toBe('ws://shared');

  await reserved.leave();
  expect(await claim('shared')).toEqual([theirs.id]);
  expect(await engineWithRoom(db, mine.userId)).toBeNull();
});

test('a new account goes to the emptiest live engine that knows its server', async () => {
  await join('full', { capacity: 1 });
  await join('small', { capacity: 2 });
  await join('large', { capacity: 9, servers: ['Elsewhere-Live'] });
  await join('dead');
  await stopBeating('dead');
  const { userId } = await addGuarded({ engineId: 'full' });

  expect(await engineWithRoom(db, userId, 'Holdline-Sim')).toBe('ws://small');
  expect(await engineWithRoom(db, userId, 'Elsewhere-Live')).toBe('ws://large');
  await Promise.all(['small', 'large'].map(stopBeating));
  expect(await engineWithRoom(db, userId, 'Holdline-Sim')).toBeNull();
});

test("the catalogue is what the engines know between them, and keeps each server's clock", async () => {
  await join('a', { servers: ['Alpha', 'Beta'] });
  await join('b', { servers: ['Beta'] });
  await db.update(brokerServers).set({ clock: { offsetMinutes: 120 } });
  await join('a', { servers: ['Gamma'] });

  expect(await db.select().from(brokerServers).orderBy(brokerServers.name)).toEqual([
    { name: 'Beta', clock: { offsetMinutes: 120 } },
    { name: 'Gamma', clock: null },
  ]);
});

test('a connect that a crash cut short ends, and one under way is left alone', async () => {
  await Promise.all([join('dead'), join('alive')]);
  await stopBeating('dead');
  const connecting = { status: 'connecting', createdAt: new Date(Date.now() - 60_000) };
  const added = [
    await addAccount(db, { ...connecting, engineId: 'dead' }),
    await addGuarded({ ...connecting, engineId: 'dead' }),
    await addAccount(db, { ...connecting, engineId: 'alive' }),
    await addAccount(db, { status: 'connecting' }),
  ];

  await endAbandonedConnects(db, { engineId: 'alive', mayTakeOver: true });

  expect(await Promise.all(added.map(({ id }) => accountRow(db, id)))).toMatchObject([
    { status: 'failed', failureReason: 'timeout', engineId: null },
    { status: 'disconnected', failureReason: null, engineId: null },
    { status: 'connecting', engineId: 'alive' },
    { status: 'connecting' },
  ]);
});

test('processes that start together on an empty database migrate it once', async () => {
  await db.execute(sql`drop schema public, drizzle, graphile_worker cascade; create schema public`);
  await Promise.all([1, 2, 3].map(() => migrateDatabase(database.url)));

  const { rows } = await db.execute(
    sql`select count(*) = count(distinct hash) as once from drizzle.__drizzle_migrations`,
  );
  expect(rows).toEqual([{ once: true }]);
  expect(await db.select().from(engines)).toEqual([]);
});
