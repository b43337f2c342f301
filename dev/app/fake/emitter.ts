import { SOCKET_HEARTBEAT_MS, type ClientMessage, type ServerMessage } from '../../../domain/socket';
import type { Realtime, RealtimeHandlers } from '../../../src/services/types';

const ABNORMAL_CLOSURE = 1006;

/** A socket without a network. It sends what it is told to, and `answer`'s reply to each message. */
export function createEmitter(answer: (message: ClientMessage) => ServerMessage | undefined) {
  const lines = new Map<RealtimeHandlers, ReturnType<typeof setInterval>>();
  const received: ClientMessage[] = [];
  let condition: 'up' | 'down' | 'silent' = 'up';

  function deliver(line: RealtimeHandlers, message: ServerMessage | undefined) {
    if (message && condition === 'up' && lines.has(line)) line.onMessage(structuredClone(message));
  }

  function forget(line: RealtimeHandlers): boolean {
    clearInterval(lines.get(line));
    return lines.delete(line);
  }

  function closeAll(code: number) {
    for (const line of [...lines.keys()]) if (forget(line)) line.onClose(code);
  }

  const realtime: Realtime = {
    open(_token, line) {
      const beat = () => deliver(line, { type: 'heartbeat', at: new Date().toISOString() });
      lines.set(line, setInterval(beat, SOCKET_HEARTBEAT_MS));
      void Promise.resolve().then(() => {
        if (condition === 'down') closeAll(ABNORMAL_CLOSURE);
        if (condition === 'up' && lines.has(line)) line.onOpen();
      });
      return {
        send(message) {
          received.push(message);
          void Promise.resolve().then(() => deliver(line, answer(message)));
        },
        close: () => forget(line),
      };
    },
  };

  return {
    realtime,
    /** Everything that the app has sent. */
    received,
    closeAll,
    emit: (message: ServerMessage) => [...lines.keys()].forEach((line) => deliver(line, message)),
    /** `down` closes the lines and refuses new ones; `silent` keeps them open and sends nothing. */
    setCondition(next: typeof condition) {
      condition = next;
      if (next === 'down') closeAll(ABNORMAL_CLOSURE);
    },
  };
}
