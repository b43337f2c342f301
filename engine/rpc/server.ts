import { createHash, timingSafeEqual } from 'node:crypto';
import { createServer } from 'node:http';
import { applyWSSHandler } from '@trpc/server/adapters/ws';
import type { Logger } from 'pino';
import { WebSocketServer } from 'ws';
import { listen, type Listener } from '../../server/listen';
import type { EngineSettings } from '../settings';
import { engineRouter } from './router';
import type { EngineService } from './service';

const LARGEST_MESSAGE_BYTES = 1_000_000;

const digestOf = (text: string) => createHash('sha256').update(text).digest();

/** The engine's private port: the router for APIs that know the secret, and /health and /ready for anyone. */
export async function serveEngine(
  { host, port, secret }: EngineSettings,
  service: EngineService,
  isReady: () => boolean,
  log: Logger,
): Promise<Listener> {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: LARGEST_MESSAGE_BYTES });
  applyWSSHandler({
    wss: sockets,
    router: engineRouter,
    createContext: () => service,
    // Updates for an API that has frozen would otherwise pile up here.
    keepAlive: { enabled: true, pingMs: 5_000, pongWaitMs: 10_000 },
    onError: ({ error, path }) => log.error({ err: error, path }, 'A call from an API failed'),
  });

  const server = createServer(({ url }, response) => {
    const status = url === '/health' ? 200 : url !== '/ready' ? 404 : isReady() ? 200 : 503;
    response.writeHead(status).end();
  });
  const expected = digestOf(`Bearer ${secret}`);
  server.on('upgrade', (request, socket, head) => {
    if (timingSafeEqual(digestOf(request.headers.authorization ?? ''), expected)) {
      sockets.handleUpgrade(request, socket, head, (client) => sockets.emit('connection', client, request));
    } else {
      socket.on('error', () => undefined);
      socket.end('HTTP/1.1 401 Unauthorized\r\nConnection: close\r\n\r\n', () => socket.destroy());
    }
  });

  const listener = await listen(server, host, port);
  return {
    url: listener.url.replace(/^http/, 'ws'),
    close() {
      for (const client of sockets.clients) client.terminate();
      return listener.close();
    },
  };
}
