import { randomUUID } from 'node:crypto';
import { openDatabase } from '../db/client';
import { accounts } from '../db/schema/accounts';
import { users } from '../db/schema/users';
import { recordLedger } from '../engine/history';
import { createTestDatabase } from './database';

let lastTicket = 1000;

/** A deal that buys 1 lot of EURUSD at 1.1 to open position 1, unless told otherwise. */
export function dealOf({ time = Date.UTC(2027, 0, 7, 10), ...changes } = {}) {
  const ticket = String(++lastTicket);
  const money = { profit: '0', commission: '0', swap: '0', fee: '0' };
  const fill = { symbol: 'EURUSD', volume: '1', price: '1.1', type: 0, entry: 0, reason: 0, magic: '0' };
  return {
    ticket,
    order: ticket,
    positionId: '1',
    time,
    brokerTime: time,
    comment: '',
    ...fill,
    ...money,
    ...changes,
  };
}

/** The two deals of a buy that closes at `time`, a minute after it opened. */
export function roundTrip(positionId, time, { open = {}, close = {}, ...both } = {}) {
  const shared = { positionId: String(positionId), ...both };
  return [
    dealOf({ ...shared, time: time - 60_000, ...open }),
    dealOf({ ...shared, time, type: 1, entry: 1, price: '1.101', profit: '100', ...close }),
  ];
}

/** A fresh database in which to keep accounts' ledgers. */
export async function openLedgers() {
  const database = await createTestDatabase();
  const db = openDatabase(database.url, () => undefined);

  async function addUser() {
    const [user] = await db
      .insert(users)
      .values({ email: `${randomUUID()}@holdline.test` })
      .returning();
    return user.id;
  }

  async function addAccount({ userId, ...changes } = {}) {
    const login = {
      label: 'Test',
      server: 'Test',
      login: '1',
      kind: 'personal',
      status: 'connected',
      currency: 'USD',
    };
    const [account] = await db
      .insert(accounts)
      .values({ ...login, userId: userId ?? (await addUser()), ...changes })
      .returning();
    const record = (deals, { open = [], ...notes } = {}) =>
      db.transaction((tx) =>
        recordLedger(tx, account.id, { deals, fills: [], excursions: [], ...notes }, () => undefined, open),
      );
    return { ...account, record };
  }

  return { db, addAccount, close: () => db.$client.end().finally(database.drop) };
}
