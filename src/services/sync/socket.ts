import {
  SOCKET_CLOSE_SIGNED_OUT,
  SOCKET_HEARTBEAT_MS,
  type ClientMessage,
  type ServerMessage,
} from '../../../domain/socket';
import type { Realtime, RealtimeLine } from '../types';
import { createBackoff } from './backoff';

const LONGEST_SILENCE_MS = 2.5 * SOCKET_HEARTBEAT_MS;

interface SocketHandlers {
  onOpen(): void;
  onMessage(message: ServerMessage): void;
  onDown(): void;
  onSignedOut(): void;
}

/** A connection that comes back by itself, and that takes missing heartbeats for a dead line. */
export function openSocket(realtime: Realtime, token: string, handlers: SocketHandlers) {
  let line: RealtimeLine | null = null;
  let heardAt = 0;
  let silence: ReturnType<typeof setTimeout> | undefined;
  const backoff = createBackoff(connect);

  function hangUp() {
    clearTimeout(silence);
    backoff.cancel();
    line?.close();
    line = null;
  }

  function drop() {
    hangUp();
    backoff.schedule();
    handlers.onDown();
  }

  function noteSignOfLife() {
    heardAt = Date.now();
    clearTimeout(silence);
    silence = setTimeout(drop, LONGEST_SILENCE_MS);
  }

  function connect() {
    hangUp();
    noteSignOfLife();
    line = realtime.open(token, {
      onOpen: handlers.onOpen,
      onMessage(message) {
        noteSignOfLife();
        if (message.type === 'heartbeat') backoff.reset();
        handlers.onMessage(message);
      },
      onClose(code) {
        if (code !== SOCKET_CLOSE_SIGNED_OUT) return drop();
        hangUp();
        handlers.onSignedOut();
      },
    });
  }

  connect();

  return {
    send: (message: ClientMessage) => line?.send(message),
    drop,
    close: hangUp,
    /** Skips the wait. Timers stand still while an app is suspended, so the line's age is checked too. */
    wake() {
      if (line && Date.now() - heardAt > LONGEST_SILENCE_MS) drop();
      if (!line) connect();
    },
  };
}

export type Socket = ReturnType<typeof openSocket>;
