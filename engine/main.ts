import path from 'node:path';
import { createLog } from '../server/log';
import { raisePriority } from '../server/priority';
import { runServer } from '../server/process';
import { readEngineSettings } from './settings';
import { startEngine } from './start';
import { startStorageThread } from './storage/client';
import { createTerminalHost, readTerminalSettings } from './terminals';

runServer((env) => {
  const settings = readEngineSettings(env);
  const terminals = createTerminalHost(readTerminalSettings(env), createLog('terminals', settings.logLevel));
  const storageThread = startStorageThread(path.join(__dirname, 'storage.js'), settings);
  raisePriority();
  return startEngine(settings, terminals, storageThread);
});
