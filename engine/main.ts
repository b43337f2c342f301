import { isMainThread } from 'node:worker_threads';
import { createLog } from '../server/log';
import { runServer } from '../server/process';
import { readEngineSettings } from './settings';
import { createTerminalHost, readTerminalSettings } from './terminals';
import { runGuardsThread, startThreads } from './threads';

if (isMainThread) {
  runServer((env) => {
    // Checked here, where a bad setting gets its plain message.
    readEngineSettings(env);
    readTerminalSettings(env);
    return startThreads(__filename, env);
  });
} else {
  void runGuardsThread((env, { logLevel }) =>
    createTerminalHost(readTerminalSettings(env), createLog('terminals', logLevel)),
  );
}
