import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { createServer } from 'node:net';
import { dependencies } from '../../package.json';
import { eventually } from '../support';
import { clientsOf } from '../support/clients';
import { deploy } from './production/deployment';

let deployment;
beforeAll(async () => {
  deployment = await deploy();
});
afterAll(() => deployment?.remove());

describe.each(['api', 'engine'])('the %s bundle', (name) => {
  const read = (ending) => readFileSync(deployment.inFolder('dist', 'server', name + ending), 'utf8');

  test('is made of its own folder and the shared ones alone', () => {
    const { sources } = JSON.parse(read('.js.map'));
    const folders = new Set(sources.map((source) => source.split('/')[2]));
    expect(folders).toEqual(new Set([name, 'db', 'domain', 'server']));
    expect(sources.filter((source) => source.includes('__tests__'))).toEqual([]);
  });

  test('needs no development package', () => {
    const required = [...read('.js').matchAll(/require\("((?:@[^/"]+\/)?[^/"]+)/g)].map(([, found]) => found);
    expect(required).toContain('pg');
    expect(required.filter((found) => !isBuiltin(found) && !(found in dependencies))).toEqual([]);
  });

  test('holds no secret, stand-in or test login', () => {
    const text = read('.js') + read('.js.map');
    const unwanted = [...Object.values(deployment.secrets), 'Holdline-Sim', 'holdline.test', 'holdline-demo'];
    expect(unwanted.filter((each) => text.includes(each))).toEqual([]);
  });
});

test.each([
  ['start:api', { ENGINE_SECRET: 'ab'.repeat(20), SMTP_URL: '' }],
  ['start:engine', { ENGINE_SECRET: '', CREDENTIAL_KEYS: `first:${'A'.repeat(43)}` }],
])('%s refuses missing and weak secrets, naming them and quoting none', async (script, changes) => {
  const { code, output } = await deployment.npmRun(script, changes).exit;
  expect(code).toBe(1);
  for (const [name, value] of Object.entries(changes)) {
    expect(output).toContain(`${name}: `);
    if (value) expect(output).not.toContain(value);
  }
});

test('an engine whose guards cannot start says why, and ends', async () => {
  const occupant = createServer().listen(0, '127.0.0.1');
  await once(occupant, 'listening');
  const run = deployment.npmRun('start:engine', { ENGINE_PORT: String(occupant.address().port) });
  const { code, output } = await run.exit.finally(() => occupant.close());
  expect([code, output]).toEqual([1, expect.stringContaining('EADDRINUSE')]);
});

test('both start together, sign a user up, keep metrics off the public port and stop cleanly', async () => {
  const engine = deployment.npmRun('start:engine');
  const api = await deployment.startApi({ API_METRICS_PORT: '0' });
  const trader = await clientsOf({ apiUrl: api.url }).signUp();
  await eventually(async () => expect(await trader.list('/servers')).toEqual([{ name: 'Broker-Live' }]));

  const form = { server: 'Holdline-Sim', login: '1', password: 'any', label: 'Simulated' };
  await eventually(async () => {
    expect((await trader.request('POST', '/accounts', form)).body.error.code).toBe('unknown_server');
  });
  const testLogin = { email: 'demo@holdline.test', password: 'holdline-demo' };
  expect((await trader.request('POST', '/auth/sign-in', testLogin)).status).toBe(401);

  const metricsAt = async (url) => (await fetch(`${url}/metrics`)).text();
  expect(await metricsAt(await api.printed(/"metricsUrl":"([^"]+)/))).toContain('route="/api/auth/sign-up"');
  expect((await metricsAt(api.url)) + (await metricsAt(`${api.url}/api`))).not.toContain('holdline_');

  const ends = await Promise.all([api.stop(), engine.stop()]);
  expect(ends.flatMap(({ output }) => output.match(/.*"level":[456]0.*/g) ?? [])).toEqual([]);
});
