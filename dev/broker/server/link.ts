import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import type { Broker } from '../core/broker';
import { Bridge } from '../terminal/bridge';

/** A restarted engine opens four connections for each of its accounts at once. */
const BACKLOG = 4_096;
/** A reader that is this far behind is frozen, and is dropped before it can use up our memory. */
const MOST_UNREAD_BYTES = 256 * 2 ** 20;

const waiting: (() => void)[] = [];

function doNext(): void {
  waiting[0]?.();
  waiting.shift();
  if (waiting.length > 0) setImmediate(doNext);
}

/** One fill or line for each pass of the event loop, so that other accounts' requests are read, and timed, as they come. */
function inTurn(work: () => void): void {
  if (waiting.push(work) === 1) setImmediate(doNext);
}

/** Serves the bridge's protocol on loopback TCP: one connection is one bridge process. Answers its port. */
export async function serveLink(broker: Broker, port: number): Promise<number> {
  const server = createServer({ noDelay: true }, (socket) => {
    const send = (message: object) => {
      if (socket.writableLength > MOST_UNREAD_BYTES) socket.destroy();
      else socket.write(`${JSON.stringify(message)}\n`);
    };
    const bridge = new Bridge(broker, send, inTurn);
    const receive = (line: string) => {
      try {
        bridge.receive(JSON.parse(line));
      } catch (error) {
        console.error('Dropping a bridge connection:', error instanceof SyntaxError ? 'not JSON' : error);
        socket.destroy();
      }
    };
    createInterface({ input: socket })
      .on('line', receive)
      .on('error', () => socket.destroy());
    socket.on('error', () => socket.destroy()).on('close', () => bridge.close());
  });
  await once(server.listen(port, '127.0.0.1', BACKLOG), 'listening');
  return (server.address() as AddressInfo).port;
}
