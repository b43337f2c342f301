import type { WebSocket } from 'ws';
import type { ServerMessage } from '../../domain/socket';
import type { ApiError } from '../http/errors';

export const CLOSE_GOING_AWAY = 1001;
export const CLOSE_OVER_LIMIT = 1008;
export const CLOSE_TRY_LATER = 1013;

const MOST_UNSENT_BYTES = 4_000_000;
const MOST_UNANSWERED_PINGS = 4;
const CLOSE_DEADLINE_MS = 1_000;

export interface Identity {
  userId: string;
  sessionId: string;
}

/** The sending side of one client's socket. A client that does not read is dropped, and slows nobody. */
export class Peer {
  private unansweredPings = 0;

  constructor(
    private readonly socket: WebSocket,
    readonly identity: Identity,
  ) {
    socket.on('pong', () => (this.unansweredPings = 0));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(message: ServerMessage): void {
    if (!this.isOpen) return;
    if (this.socket.bufferedAmount > MOST_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(message));
  }

  refuse(error: ApiError, accountId?: string): void {
    this.send({ type: 'error', accountId, error: error.toBody() });
  }

  /** The message is for the client, since a browser's script sees no pings. The ping is for us. */
  beat(): void {
    if (!this.isOpen) return;
    if (++this.unansweredPings > MOST_UNANSWERED_PINGS) return this.socket.terminate();
    this.socket.ping();
    this.send({ type: 'heartbeat', at: new Date().toISOString() });
  }

  close(code: number): void {
    if (!this.isOpen) return;
    this.socket.close(code);
    setTimeout(() => this.socket.terminate(), CLOSE_DEADLINE_MS).unref();
  }
}
