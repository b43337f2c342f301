import type { Realtime } from './types';

export function createRealtime(origin: string): Realtime {
  const url = `${origin.replace(/^http/, 'ws')}/api/ws`;
  return {
    open(token, { onOpen, onMessage, onClose }) {
      // A browser cannot set a header here, and a token in the URL would end up in logs.
      const socket = new WebSocket(url, token);
      socket.onopen = onOpen;
      socket.onmessage = ({ data }) => onMessage(JSON.parse(data));
      socket.onclose = ({ code }) => onClose(code);
      return {
        send(message) {
          if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
        },
        close() {
          socket.onopen = socket.onmessage = socket.onclose = null;
          socket.close();
        },
      };
    },
  };
}
