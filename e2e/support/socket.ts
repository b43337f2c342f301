import { once } from 'node:events';
import { WebSocket } from 'ws';
import { readUntil } from '../../dev/clients/eventually';

/** A client of `/api/ws`. Given an account, it subscribes and waits for the snapshot. */
export async function openSocket(apiUrl: string, token: string, accountId?: string) {
  const socket = new WebSocket(`${apiUrl.replace('http', 'ws')}/api/ws`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const messages: any[] = [];
  const taken = new Set<unknown>();
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  await once(socket, 'open');
  socket.on('error', () => socket.terminate());

  const send = (message: unknown) => socket.send(JSON.stringify(message));
  async function find(test: (message: any) => unknown, timeoutMs?: number) {
    await readUntil(
      async () => messages,
      () => messages.some(test),
      timeoutMs,
    );
    return messages.find(test);
  }
  if (accountId) {
    send({ subscribe: accountId });
    await find(({ type }) => type === 'snapshot' || type === 'error');
  }

  return {
    messages,
    send,
    /** The first message that passes `test` and that no earlier call has answered, whenever it came. */
    async next(test: (message: any) => unknown, timeoutMs?: number) {
      const message = await find((candidate) => !taken.has(candidate) && test(candidate), timeoutMs);
      taken.add(message);
      return message;
    },
    /** Resolves with the close code. */
    closed,
    close: () => socket.terminate(),
  };
}
