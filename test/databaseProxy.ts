import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy in front of PostgreSQL, so that a test can take the database away from its own processes alone. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let state = 'open';
  let unanswered = null;

  const server = createServer({ noDelay: true }, (client) => {
    if (state === 'cut') return client.destroy();
    const upstream = connect({ host: target.hostname, port: Number(target.port || 5432), noDelay: true });
    let losesAnswer = false;
    for (const [socket, other] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.on('error', () => undefined);
      socket.on('close', () => {
        sockets.delete(socket);
        if (state !== 'silent') other.destroy();
      });
    }
    client.on('data', (bytes) => {
      if (state === 'silent') return;
      if (unanswered?.test(bytes.toString())) [losesAnswer, unanswered] = [true, null];
      upstream.write(bytes);
    });
    upstream.on('data', (bytes) => {
      if (losesAnswer) client.destroy();
      else if (state !== 'silent') client.write(bytes);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const become = (next) => {
    state = next;
    for (const socket of sockets) socket.destroy();
  };
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).toString(),
    /** Drops every connection and refuses new ones, as a stopped server does. */
    cut: () => become('cut'),
    /** Swallows everything and closes nothing, as a broken network does. */
    silence: () => void (state = 'silent'),
    restore: () => become('open'),
    /** The next statement that matches is carried out, and its connection drops in place of the answer. */
    loseAnswerTo: (statement) => void (unanswered = statement),
    async close() {
      become('cut');
      await once(server.close(), 'close');
    },
  };
}
