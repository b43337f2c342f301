import path from 'node:path';
import { createLog } from '../server/log';
import { runServer } from '../server/process';
import { readEngineSettings } from './settings';
import { startEngine } from './start';
import { startStorageThread } from './storage/client';
import { createTerminalHost, readTerminalSettings } from './terminals';

runServer((env) => {
  const settings = readEngineSettings(env);
  const terminals = createTerminalHost(readTerminalSettings(env), createLog('terminals', settings.logLevel));
  return startEngine(settings, terminals, startStorageThread(path.join(__dirname, 'storage.js'), settings));
});
