import { createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import pino from 'pino';
import { openDatabase } from '../../../db/client';
import { credentials } from '../../../db/schema/accounts';
import { createTestDatabase } from '../../../test/database';
import { addAccount } from '../../../test/fleetRows';
import { Keyring, resealCredentials } from '../keyring';

const older = { id: '2026', key: randomBytes(32) };
const newer = { id: '2027', key: randomBytes(32) };
const accountId = randomUUID();
const PASSWORD = 'sénha çom espaço 🔑';

test('seals with AES-256-GCM under the first key, with a new nonce each time', () => {
  const keyring = new Keyring([newer, older]);
  const credential = keyring.seal(accountId, PASSWORD);
  const bytes = Buffer.from(credential.sealedPassword, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', newer.key, bytes.subarray(0, 12));

  expect(credential.keyId).toBe('2027');
  expect(decipher.update(bytes.subarray(12, -16)).toString()).toBe(PASSWORD);
  expect(keyring.open(accountId, credential)).toBe(PASSWORD);
  expect(keyring.seal(accountId, PASSWORD)).not.toEqual(credential);
});

test("a password copied to another account, altered, or met by another key doesn't open", () => {
  const keyring = new Keyring([newer]);
  const credential = keyring.seal(accountId, PASSWORD);
  const altered = Buffer.from(credential.sealedPassword, 'base64');
  altered[14] ^= 1;

  expect(() => keyring.open(randomUUID(), credential)).toThrow('authenticate');
  expect(() =>
    keyring.open(accountId, { ...credential, sealedPassword: altered.toString('base64') }),
  ).toThrow('authenticate');
  expect(() => new Keyring([older]).open(accountId, credential)).toThrow('no key "2027"');
});

test('rotation moves every password to the new key, and one damaged row stops no other', async () => {
  const database = await createTestDatabase();
  const db = openDatabase(database.url, () => undefined);
  try {
    const damaged = await addAccount(db, { credential: { keyId: '2026', sealedPassword: 'AAAA' } });
    await addAccount(db, { id: accountId, credential: new Keyring([older]).seal(accountId, PASSWORD) });

    await resealCredentials(db, new Keyring([newer, older]), pino({ level: 'silent' }));

    const rows = await db.select().from(credentials);
    const stored = (id) => rows.find((row) => row.accountId === id);
    expect(new Keyring([newer]).open(accountId, stored(accountId))).toBe(PASSWORD);
    expect(stored(damaged.id).keyId).toBe('2026');
  } finally {
    await db.$client.end();
    await database.drop();
  }
});
