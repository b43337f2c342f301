import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readEngineSettings } from '../settings';

const key = randomBytes(32);
const valid = {
  DATABASE_URL: 'postgres://holdline@127.0.0.1/holdline',
  ENGINE_SECRET: randomBytes(32).toString('base64url'),
  CREDENTIAL_KEYS: `2027:${key.toString('base64url')}`,
  MT5_SERVERS: 'FTMO-Demo',
};

function complaintAbout(changes) {
  try {
    readEngineSettings({ ...valid, ...changes });
  } catch (error) {
    return error.message;
  }
}

test('listens on loopback, without metrics, unless told otherwise', () => {
  expect(readEngineSettings({ ...valid, ENGINE_HOST: ' ', ENGINE_METRICS_PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    metricsPort: undefined,
    capacity: 15,
    senders: 2,
  });
});

test('reads lists as people type them, and keys in either kind of base64', () => {
  const older = randomBytes(32);
  expect(
    readEngineSettings({
      ...valid,
      MT5_SERVERS: ' FTMO-Demo , FundedNext-Server 2,',
      CREDENTIAL_KEYS: `${valid.CREDENTIAL_KEYS}, 2026:${older.toString('base64')}`,
    }),
  ).toMatchObject({
    servers: ['FTMO-Demo', 'FundedNext-Server 2'],
    credentialKeys: [
      { id: '2027', key },
      { id: '2026', key: older },
    ],
  });
});

test('an unchanged copy of .env.example does not start', () => {
  expect(() => readEngineSettings(parseEnv(readFileSync('.env.example', 'utf8')))).toThrow(
    /ENGINE_SECRET: must be set[^]*CREDENTIAL_KEYS: must be set/,
  );
});

test.each([
  ['ENGINE_SECRET', 'hunter2'],
  ['ENGINE_SECRET', 'a'.repeat(64)],
  ['ENGINE_SECRET', '0123456789abcdef0123456789abcdef'],
  ['ENGINE_SECRET', 'abcdefghijklmnopqrstuvwxyz0123456789'],
  ['ENGINE_SECRET', 'please-change-me-before-going-to-production'],
  ['CREDENTIAL_KEYS', `1:${Buffer.alloc(32).toString('base64')}`],
  ['CREDENTIAL_KEYS', `1:${randomBytes(16).toString('base64')}`],
  ['CREDENTIAL_KEYS', key.toString('base64')],
  ['CREDENTIAL_KEYS', `${valid.CREDENTIAL_KEYS},2027:${randomBytes(32).toString('base64')}`],
  ['CREDENTIAL_KEYS', ' , ,'],
  ['DATABASE_URL', 'mysql://root:hunter2@127.0.0.1/holdline'],
  ['ENGINE_CAPACITY', 'fifteen'],
  ['MT5_POLL_MS', '1000'],
  ['ENGINE_RESERVED_FOR', 'trader@example.com'],
])('refuses a bad %s by name, without quoting it (%#)', (name, value) => {
  const complaint = complaintAbout({ [name]: value });
  expect(complaint).toContain(`${name}: `);
  expect(complaint).not.toContain(value);
});

test('an engine that listens on every address has to say where APIs find it', () => {
  expect(complaintAbout({ ENGINE_HOST: '0.0.0.0' })).toContain('ENGINE_URL: must be set when');
  expect(complaintAbout({ ENGINE_HOST: '0.0.0.0', ENGINE_URL: 'ws://10.0.0.5:4100' })).toBeUndefined();
});
