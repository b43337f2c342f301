import { fork } from 'node:child_process';
import path from 'node:path';
import { eventually } from './clients/eventually';
import { develop, USUAL_APP_PORT } from './stack/develop';
import { freePort } from './stack/ports';

const BUNDLER_START_MS = 90_000;

function startBundler(port: number, apiUrl: string): Promise<unknown> {
  fork(require.resolve('expo/bin/cli'), ['start', '--web', '--port', String(port)], {
    cwd: path.resolve('dev', 'app'),
    execArgv: ['--require', path.resolve('dev', 'processes', 'endWithParent.js')],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Without it, Expo downloads its developer tools even when offline.
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
  });
  return eventually(() => fetch(`http://localhost:${port}/status`), BUNDLER_START_MS);
}

void freePort(USUAL_APP_PORT)
  .catch(() => freePort(0))
  .then((port) => develop({ port, start: (apiUrl) => startBundler(port, apiUrl) }));
