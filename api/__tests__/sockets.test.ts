import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket, WebSocketServer } from 'ws';
import { eventually } from '../../dev/clients/eventually';
import { traderAt } from '../../e2e/support/clients';
import { startDatabaseProxy } from '../../test/databaseProxy';
import { addAccount } from '../../test/fleetRows';
import { Peer } from '../socket/peer';
import { newEmail, startApiAlone } from './apiAlone';

const SIGNED_OUT = 4401;

let api;
beforeAll(async () => {
  api = await startApiAlone({ MAX_SOCKETS_PER_USER: '2' });
});
afterAll(() => api?.stop());

const socketUrl = () => `${api.url.replace('http', 'ws')}/api/ws`;
const isError = ({ type }) => type === 'error';

test.concurrent('a browser offers the token as a subprotocol, alone or beside a name', async () => {
  for (const offer of [(token) => [token], (token) => ['bearer', token], (token) => [token, 'bearer']]) {
    const { token } = await api.signUp();
    const socket = new WebSocket(socketUrl(), offer(token));
    await once(socket, 'open');
    expect(socket.protocol).toBe(offer(token).length === 1 ? token : 'bearer');
    socket.terminate();
  }
});

test.concurrent('a token in the URL opens nothing', async () => {
  const { token } = await api.signUp();
  const [error] = await once(new WebSocket(`${socketUrl()}?token=${token}`), 'error');
  expect(error.message).toContain('401');
});

test.concurrent('heartbeats come until the token expires', async () => {
  const trader = await api.signUp();
  const socket = await trader.socket();
  await socket.next(({ type }) => type === 'heartbeat');
  await api.query('update sessions set expires_at = now() where user_id = $1', [trader.user.id]);
  expect(await socket.closed).toBe(SIGNED_OUT);
});

test.concurrent('an account that changes hands with no word from anyone is read afresh', async () => {
  const trader = await api.signUp();
  const { id } = await addAccount(api.db, { userId: trader.user.id, status: 'disconnected' });
  const socket = await trader.socket(id);
  await api.query(`update accounts set epoch = epoch + 1, label = 'Moved' where id = $1`, [id]);
  expect(await socket.next(({ account }) => account?.label === 'Moved')).toMatchObject({ type: 'snapshot' });
});

test.concurrent('another copy of the API carries on through a database outage', async () => {
  const alone = await startApiAlone();
  const proxy = await startDatabaseProxy(alone.databaseUrl);
  try {
    const otherCopy = await alone.addApi({ DATABASE_URL: proxy.url });
    const trader = await alone.signUp();
    const tablet = traderAt(otherCopy, (await alone.guest.post('/auth/sign-in', trader)).token);
    const [revoked, kept] = await Promise.all([traderAt(otherCopy, trader.token).socket(), tablet.socket()]);

    proxy.cut();
    const statuses = ['/health', '/ready', '/me'].map(
      async (path) => (await tablet.request('GET', path)).status,
    );
    expect(await Promise.all(statuses)).toEqual([200, 503, 503]);
    expect((await tablet.request('POST', '/auth/code', { email: newEmail() })).status).toBe(503);
    await trader.post('/auth/sign-out');

    proxy.restore();
    expect(await revoked.closed).toBe(SIGNED_OUT);
    await kept.next(({ type }) => type === 'accounts_changed');
    await eventually(async () => {
      const line = {
        id: randomUUID(),
        tool: 'hline',
        points: [{ time: new Date().toISOString(), price: 1.1 }],
      };
      await traderAt(alone.url, tablet.token).put('/drawings', { symbol: 'EURUSD', drawings: [line] });
      return kept.messages.some(({ type }) => type === 'drawings_changed');
    });

    await alone.stopFirstApi();
    await tablet.post('/auth/code', { email: trader.email });
    await eventually(async () => expect(await alone.mailTo(trader.email)).toHaveLength(1));
  } finally {
    proxy.restore();
    await alone.stop();
    await proxy.close();
  }
});

describe('limits', () => {
  test.concurrent('a socket past the limit is told why, and the others stay', async () => {
    const trader = await api.signUp();
    const [first] = [await trader.socket(), await trader.socket()];
    const extra = await trader.socket();
    expect(await extra.closed).toBe(1008);
    expect(extra.messages).toMatchObject([{ error: { code: 'too_many_sockets' } }]);

    first.send({ hello: true });
    expect((await first.next(isError)).error.code).toBe('unknown_message');
  });

  test.concurrent('an oversized message and a flood each close their socket', async () => {
    const trader = await api.signUp();
    const [oversized, flooding] = [await trader.socket(), await trader.socket()];
    oversized.send('x'.repeat(2_000));
    for (let sent = 0; sent < 500; sent++) flooding.send({ unsubscribe: randomUUID() });
    expect(await Promise.all([oversized.closed, flooding.closed])).toEqual([1009, 1008]);
  });

  test.concurrent('a socket watches at most twelve symbols', async () => {
    const trader = await api.signUp();
    const { id: accountId } = await addAccount(api.db, { userId: trader.user.id, status: 'disconnected' });
    const socket = await trader.socket();
    for (let n = 0; n < 13; n++) socket.send({ watchQuotes: { accountId, symbol: `SYMBOL${n}` } });
    socket.send({ subscribe: accountId.toUpperCase() });
    await socket.next(({ account }) => account?.protection === 'blind');
    expect(socket.messages.filter(isError)).toMatchObject([{ error: { code: 'too_many_subscriptions' } }]);
  });
});

describe('a client that never reads', () => {
  async function deafPeer() {
    const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
    await once(server, 'listening');
    const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
    const [[socket]] = await Promise.all([once(server, 'connection'), once(client, 'open')]);
    client.pause();
    socket.on('close', () => client.terminate());
    server.close();
    return new Peer(socket, {});
  }

  test.concurrent('is dropped before its messages pile up', async () => {
    const peer = await deafPeer();
    const megabyte = { type: 'drawings_changed', symbol: 'x'.repeat(1_000_000) };
    for (let sent = 0; sent < 40; sent++) peer.send(megabyte);
    expect(peer.isOpen).toBe(false);
  });

  test.concurrent('is dropped after four unanswered pings', async () => {
    const peer = await deafPeer();
    const openAfterEachBeat = [1, 2, 3, 4, 5].map(() => (peer.beat(), peer.isOpen));
    expect(openAfterEachBeat).toEqual([true, true, true, true, false]);
  });
});
