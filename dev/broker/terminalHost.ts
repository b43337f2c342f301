import { connect, type Socket } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import type { Terminal, TerminalHost } from '../../engine/mt5/protocol';

function simulatedTerminal(port: number, accountId: string): Terminal {
  // No file is there. The process id keeps two engines from sharing a terminal.
  const terminalPath = path.resolve(path.sep, 'simulated', `${process.pid}-${accountId}`, 'terminal64.exe');
  const sockets = new Set<Socket>();
  const open = () => {
    const socket = connect({ host: '127.0.0.1', port, noDelay: true });
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  };
  const kill = (socket: Socket) => void socket.destroy(new Error('The bridge was stopped'));

  return {
    path: terminalPath,
    isRunning: () => true,
    startBridge() {
      const socket = open();
      return { input: socket, output: socket, kill: () => kill(socket) };
    },
    async failedLogin() {
      const request = { jsonrpc: '2.0', id: 1, method: 'journal', params: { path: terminalPath } };
      const socket = open().end(`${JSON.stringify(request)}\n`);
      const server: string | null = JSON.parse(await text(socket)).result;
      return server ? { server, inOutage: false } : null;
    },
    loggedIn: async () => undefined,
    stop: async () => sockets.forEach(kill),
  };
}

/** Terminals whose bridges are connections to the simulated broker's link port. */
export function simulatedTerminals(port: number): TerminalHost {
  const accountIds = new Set<string>();
  return {
    async start(accountId) {
      accountIds.add(accountId);
      return simulatedTerminal(port, accountId);
    },
    accountIds: async () => [...accountIds],
    remove: async (accountId) => void accountIds.delete(accountId),
  };
}
