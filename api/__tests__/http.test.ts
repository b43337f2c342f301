import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startApiAlone } from './apiAlone';

const PAGE = '<!doctype html><title>Holdline</title>';
const BUNDLE = '/js/index-0123456789abcdef0123456789abcdef.js';
const SCRIPT = 'console.log("Holdline");\n'.repeat(1_000);

let api;
let webDir;
beforeAll(async () => {
  webDir = mkdtempSync(path.join(tmpdir(), 'holdline-web-'));
  mkdirSync(path.join(webDir, 'js'));
  const files = { 'index.html': PAGE, [BUNDLE]: SCRIPT, 'service-worker.js': '', '.env': 'KEY=1' };
  for (const [name, text] of Object.entries(files)) writeFileSync(path.join(webDir, name), text);
  api = await startApiAlone({ WEB_DIR: webDir, CORS_ORIGINS: 'https://app.holdline.test/' });
});
afterAll(async () => {
  await api?.stop();
  rmSync(webDir, { recursive: true });
});

const get = (url, headers) => fetch(api.url + url, { headers });

describe('the web app', () => {
  test.each(['/', '/settings', '/accounts/7/trades/42?symbol=EURUSD.m'])(
    '%s is the page, never cached',
    async (url) => {
      const response = await get(url);
      expect([response.status, await response.text()]).toEqual([200, PAGE]);
      expect(response.headers.get('cache-control')).toBe('no-cache');
      expect(response.headers.get('content-security-policy')).toContain("script-src 'self'");
    },
  );

  test('a bundle is compressed and cached for good, and the service worker is not', async () => {
    const response = await get(BUNDLE, { 'accept-encoding': 'br' });
    expect(await response.text()).toBe(SCRIPT);
    expect(response.headers.get('content-encoding')).toBe('br');
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect((await get('/service-worker.js')).headers.get('cache-control')).toBe('no-cache');
  });

  test.each(['/js/index-old.js', '/api/nothing', '/api/accounts/%E0%A4%A'])(
    '%s is a 404 in JSON',
    async (url) => {
      const response = await get(url);
      expect([response.status, (await response.json()).error.code]).toEqual([404, 'not_found']);
    },
  );

  test('a hidden file is not served', async () => {
    expect(await (await get('/.env')).text()).not.toContain('KEY');
  });
});

test('only the named origins may call from a browser', async () => {
  const allowedFor = async (origin) => {
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    const response = await fetch(`${api.url}/api/me`, { method: 'OPTIONS', headers });
    return response.ok && response.headers.get('access-control-allow-origin') === origin;
  };
  expect(await allowedFor('https://app.holdline.test')).toBe(true);
  expect(await allowedFor('https://elsewhere.test')).toBe(false);
});

test.each([
  ['broken JSON', '{"email":', 422, 'invalid_json'],
  ['a poisoned prototype', '{"__proto__":{"admin":true}}', 422, 'invalid_json'],
  ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), 422, 'invalid_input'],
  ['over 256 KiB', JSON.stringify({ email: 'x'.repeat(262_144) }), 413, 'too_large'],
])('a body of %s is refused clearly', async (_, body, status, code) => {
  const response = await fetch(`${api.url}/api/auth/sign-up`, { method: 'POST', body });
  expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
});

test('invalid input names each field, as a sentence and as a code', async () => {
  const { status, body, headers } = await api.guest.request('POST', '/auth/sign-up', {
    email: 'me',
    password: 'short',
  });
  expect(status).toBe(422);
  expect(body.error).toEqual({
    code: 'invalid_input',
    message: expect.stringContaining('password: Use at least 8 characters.'),
    fields: { email: 'Enter a valid e-mail address.', password: 'Use at least 8 characters.' },
    fieldCodes: { email: 'invalid_email', password: 'password_too_short' },
  });
  expect(headers.get('cache-control')).toBe('no-store');
});

test('the OpenAPI document describes inputs, answers and which routes need a token', async () => {
  const { paths } = await api.guest.get('/openapi.json');
  const connect = paths['/api/accounts'].post;
  const schemaOf = ({ content }) => content['application/json'].schema;

  expect(schemaOf(connect.requestBody).required).toEqual(['server', 'login', 'password', 'label']);
  expect(schemaOf(connect.responses[200]).properties).toHaveProperty('protection');
  expect(schemaOf(connect.responses.default).required).toEqual(['error']);
  expect(connect.security).toEqual([{ token: [] }]);
  expect(paths['/api/auth/sign-in'].post.security).toEqual([]);
  expect(paths['/api/events'].get.parameters.filter(({ required }) => required)).toEqual([]);
});
