import { isMainThread } from 'node:worker_threads';
import { createLog } from '../server/log';
import { runServer } from '../server/process';
import type { Environment } from '../server/settings';
import { readEngineSettings } from './settings';
import { createTerminalHost, readTerminalSettings } from './terminals';
import { runGuardsThread, startThreads } from './threads';

const settingsOf = (env: Environment) => ({
  ...readEngineSettings(env),
  terminals: readTerminalSettings(env),
});

if (isMainThread) {
  runServer((env) => startThreads(__filename, settingsOf(env)));
} else {
  runGuardsThread(({ terminals, logLevel }: ReturnType<typeof settingsOf>) =>
    createTerminalHost(terminals, createLog('terminals', logLevel)),
  );
}
