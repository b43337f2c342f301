import { runServer } from '../../server/process';
import type { Environment } from '../../server/settings';
import type { Ready } from '../stack/service';

/** Runs a server as a child of the dev stack, and tells the stack when it is ready. */
export function runChild(start: (env: Environment) => Promise<Ready & { stop(): Promise<void> }>): void {
  // Taken before `.env` is loaded, which holds a real deployment's settings.
  const env = { ...process.env };
  runServer(async () => {
    const server = await start(env);
    const ready: Ready = { url: server.url, env: server.env };
    if (process.connected) process.send?.(ready);
    else process.exit();
    return server;
  });
}
