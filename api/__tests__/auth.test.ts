import { eventually } from '../../dev/clients/eventually';
import { traderAt } from '../../e2e/support/clients';
import { newEmail, startApiAlone } from './apiAlone';

let api;
beforeAll(async () => {
  api = await startApiAlone();
});
afterAll(() => api?.stop());

const signIn = (body) => api.guest.request('POST', '/auth/sign-in', body);
const isValid = async (token) => (await traderAt(api.url, token).request('GET', '/me')).status === 200;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const statusesOf = (answers) => answers.map(({ status }) => status).sort();

describe('passwords and tokens', () => {
  test('an address is the same in any letter case, and a password however its accents are composed', async () => {
    const email = newEmail();
    const { user } = await api.guest.post('/auth/sign-up', {
      email: ` ${email.toUpperCase()} `,
      password: 'caf\u00e9 com leite',
    });
    expect(user).toMatchObject({ email, emailConfirmed: false, hasPassword: true, biometricLock: false });

    expect((await signIn({ email, password: 'cafe\u0301 com leite' })).body.user.id).toBe(user.id);
    expect(
      (await api.guest.request('POST', '/auth/sign-up', { email, password: 'another one' })).status,
    ).toBe(409);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await api.signUp();
    const wrong = await signIn({ email, password: 'not this one' });
    const unknown = await signIn({ email: newEmail(), password: 'not this one' });
    expect(wrong.status).toBe(401);
    expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
  });

  test('a password is stored as Argon2id of 19 MiB and 2 passes, and a token has 256 bits', async () => {
    const { user, token } = await api.signUp();
    const [row] = await api.query('select password_hash from users where id = $1', [user.id]);
    expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  });

  test('a token that is used lives on, and one that is not expires', async () => {
    const { user, token } = await api.signUp();
    const expireIn = (span) =>
      api.query('update sessions set expires_at = now() + $2::interval where user_id = $1', [user.id, span]);

    await expireIn('1 day');
    expect(await isValid(token)).toBe(true);
    const renewed = `select from sessions where user_id = $1 and expires_at > now() + interval '89 days'`;
    expect(await api.query(renewed, [user.id])).toHaveLength(1);

    await expireIn('-1 second');
    expect(await isValid(token)).toBe(false);
  });

  test('signing out ends one token, or all of them', async () => {
    const trader = await api.signUp();
    const [second, third] = await times(2, async () => (await signIn(trader)).body.token);

    await trader.post('/auth/sign-out');
    expect(await Promise.all([trader.token, second, third].map(isValid))).toEqual([false, true, true]);
    await traderAt(api.url, second).post('/auth/sign-out', { everywhere: true });
    expect(await Promise.all([second, third].map(isValid))).toEqual([false, false]);
  });

  test('a new password needs the current one, and signs the other devices out', async () => {
    const trader = await api.signUp();
    const otherDevice = (await signIn(trader)).body.token;
    const password = 'a better phrase';

    const refused = await trader.request('PUT', '/me/password', { currentPassword: 'a guess', password });
    expect([refused.status, refused.body.error.fieldCodes]).toEqual([
      422,
      { currentPassword: 'wrong_password' },
    ]);
    expect((await trader.request('PUT', '/me/password', { password })).status).toBe(422);

    await trader.put('/me/password', { currentPassword: trader.password, password });
    expect(await Promise.all([trader.token, otherDevice].map(isValid))).toEqual([true, false]);
    expect((await signIn(trader)).status).toBe(401);
    expect((await signIn({ email: trader.email, password })).status).toBe(200);
  });

  test('only settings can be patched', async () => {
    const trader = await api.signUp();
    await trader.patch('/me', {
      biometricLock: true,
      emailConfirmed: true,
      email: newEmail(),
      passwordHash: 'x',
    });
    expect(await trader.get('/me')).toEqual({ ...trader.user, biometricLock: true });
  });
});

describe('one-time codes', () => {
  test('a code signs a new address up, once, even when it is sent twice at the same moment', async () => {
    const email = newEmail();
    const code = await api.codeFor(email, 'pt-BR');
    expect((await api.mailTo(email))[0].subject).toBe('Seu código do Holdline');

    const answers = await times(2, () => signIn({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` }));
    expect(statusesOf(answers)).toEqual([200, 401]);
    const { user } = answers.find(({ ok }) => ok).body;
    expect(user).toMatchObject({ email, emailConfirmed: true, hasPassword: false, language: 'pt-BR' });
  });

  test('a code lasts ten minutes', async () => {
    const email = newEmail();
    const age = (span) =>
      api.query('update one_time_codes set expires_at = expires_at - $2::interval where email = $1', [
        email,
        span,
      ]);

    const late = await api.codeFor(email);
    await age('10 minutes');
    expect((await signIn({ email, code: late })).status).toBe(401);

    const inTime = await api.codeFor(email);
    await age('9 minutes');
    expect((await signIn({ email, code: inTime })).status).toBe(200);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right code answers %i', async (tries, status) => {
    const email = newEmail();
    const code = await api.codeFor(email);
    await times(tries, () => signIn({ email, code: otherThan(code) }));
    expect((await signIn({ email, code })).status).toBe(status);
  });

  test('known and unknown addresses get the same answers, up to the same limit', async () => {
    for (const email of [(await api.signUp()).email, newEmail()]) {
      const answers = await times(6, () => api.guest.request('POST', '/auth/code', { email }));
      expect(statusesOf(answers)).toEqual([202, 202, 202, 202, 202, 429]);
    }
  });

  test("an address's true owner takes it from whoever registered it", async () => {
    const squatter = await api.signUp();
    const { email } = squatter;

    const owner = (await signIn({ email, code: await api.codeFor(email) })).body;
    expect(await isValid(squatter.token)).toBe(false);
    expect((await signIn(squatter)).status).toBe(401);

    await signIn({ email, code: await api.codeFor(email) });
    expect(await isValid(owner.token)).toBe(true);
  });

  test('confirming while signed in keeps the password, and a wrong code does not sign out', async () => {
    const trader = await api.signUp();
    const code = await api.codeFor(trader.email);
    expect((await trader.request('POST', '/auth/confirm-email', { code: otherThan(code) })).status).toBe(422);
    expect(await trader.post('/auth/confirm-email', { code })).toMatchObject({ emailConfirmed: true });

    await signIn({ email: trader.email, code: await api.codeFor(trader.email) });
    expect(await isValid(trader.token)).toBe(true);
    expect((await signIn(trader)).status).toBe(200);
  });

  test('a reset ends every token, and lifts the limit that forgetting the password ran into', async () => {
    const { email, token } = await api.signUp();
    await times(11, () => signIn({ email, password: 'what was it' }));

    const password = 'one to remember';
    const reset = await api.guest.post('/auth/reset-password', {
      email,
      code: await api.codeFor(email),
      password,
    });
    expect(await Promise.all([token, reset.token].map(isValid))).toEqual([false, true]);
    expect((await signIn({ email, password })).status).toBe(200);
  });

  test('while mail is down the queue holds no code, and the one that comes later works', async () => {
    const email = newEmail();
    await api.mail.post('/faults', { down: true });
    await api.guest.post('/auth/code', { email });
    const failed = `select payload from graphile_worker._private_jobs where key = $1 and last_error is not null`;
    await eventually(async () =>
      expect(await api.query(failed, [`code:${email}`])).toEqual([{ payload: { email } }]),
    );

    await api.mail.post('/faults', { down: false });
    const { text } = await eventually(async () => (await api.mailTo(email))[0] ?? null);
    expect((await signIn({ email, code: /\d{6}/.exec(text)[0] })).status).toBe(200);
  });
});

describe('rate limits', () => {
  const attempt = (url, email, forwardedFor = '203.0.113.1') =>
    fetch(`${url}/api/auth/sign-in`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ email, password: 'a guess' }),
    });

  let behindProxy;
  beforeAll(async () => {
    behindProxy = await api.addApi({ IP_RATE_LIMIT: '2', TRUST_PROXY: 'loopback' });
  });

  test('guesses at one address are counted across copies of the API, from wherever they come', async () => {
    const email = newEmail();
    const answers = await times(12, (n) => attempt(n % 2 ? api.url : behindProxy, email, `198.51.100.${n}`));
    expect(statusesOf(answers)).toEqual([...Array(10).fill(401), 429, 429]);
    const wait = Number(answers.find(({ status }) => status === 429).headers.get('retry-after'));
    expect(wait).toBeGreaterThan(0);
    expect(wait).toBeLessThanOrEqual(900);
  });

  test("behind a proxy each client has its own limit, whatever it writes in front of the proxy's word", async () => {
    const answers = await times(3, (n) => attempt(behindProxy, newEmail(), `192.0.2.${n}, 203.0.113.7`));
    expect(statusesOf(answers)).toEqual([401, 401, 429]);
    expect((await attempt(behindProxy, newEmail(), '203.0.113.8')).status).toBe(401);
  });

  test('an IPv6 client cannot escape it by moving within its own network', async () => {
    const answers = await times(3, (n) => attempt(behindProxy, newEmail(), `2001:db8:1:2:${n}::1`));
    expect(statusesOf(answers)).toEqual([401, 401, 429]);
    expect((await attempt(behindProxy, newEmail(), '2001:db8:1:3::1')).status).toBe(401);
  });

  test('with no proxy, a forwarding header counts for nothing', async () => {
    const direct = await api.addApi({ IP_RATE_LIMIT: '2' });
    expect(statusesOf(await times(3, (n) => attempt(direct, newEmail(), `192.0.2.${n}`)))).toEqual([
      401, 401, 429,
    ]);
  });
});
