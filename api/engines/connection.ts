import { createTRPCClient, createWSClient, wsLink, type TRPCClient } from '@trpc/client';
import { WebSocket } from 'ws';
import type { EngineRouter } from '../../engine/rpc/router';

export type EngineClient = TRPCClient<EngineRouter>;

export interface EngineConnection {
  engine: EngineClient;
  close(): void;
}

const PING_EVERY_MS = 1_000;
const MOST_UNANSWERED_PINGS = 4;

/**
 * One socket to an engine. It never reconnects, and fails all that waits on it when it ends:
 * a flatten held for an absent engine must not run minutes later, on other positions.
 */
export function connectToEngine(
  url: string,
  secret: string,
  onEnd: (error?: Error) => void,
): EngineConnection {
  let ended = false;
  function end(error?: Error) {
    if (ended) return;
    ended = true;
    void client.close();
    onEnd(error);
  }

  class EngineSocket extends WebSocket {
    constructor(address: string) {
      super(address, { headers: { authorization: `Bearer ${secret}` }, perMessageDeflate: false });

      // Pings are counted, not timed, so that a stall of our own is not blamed on the engine.
      let unanswered = 0;
      const pinging = setInterval(() => {
        if (++unanswered > MOST_UNANSWERED_PINGS) this.terminate();
        else if (this.readyState === WebSocket.OPEN) this.ping();
      }, PING_EVERY_MS);
      this.on('pong', () => (unanswered = 0));
      this.on('error', end);
      this.on('close', () => {
        clearInterval(pinging);
        end();
      });
    }
  }

  const client = createWSClient({ url, WebSocket: EngineSocket as unknown as typeof globalThis.WebSocket });
  return { engine: createTRPCClient<EngineRouter>({ links: [wsLink({ client })] }), close: () => end() };
}
