import { existsSync } from 'node:fs';
import { DatabaseUnreachable } from '../db/migrate';
import { createLog, logStrayRejections } from './log';
import { SettingsError, type Environment } from './settings';

/** On Windows, Ctrl-C, Ctrl-Break and a closing console arrive as the first three. */
const STOP_SIGNALS = ['SIGINT', 'SIGBREAK', 'SIGHUP', 'SIGTERM'];
const STOP_DEADLINE_MS = 25_000;

/** Runs a server as this process's one job: settings from the environment and `.env`, and a clean stop. */
export function runServer(start: (env: Environment) => Promise<{ stop(): Promise<void> }>): void {
  const log = createLog('process', 'error');
  const die = (error: unknown): never => {
    if (error instanceof SettingsError || error instanceof DatabaseUnreachable) console.error(error.message);
    else log.fatal({ err: error }, 'Stopping on an error');
    process.exit(1);
  };
  process.on('uncaughtException', die);
  logStrayRejections();

  if (existsSync('.env')) process.loadEnvFile();
  const started = Promise.resolve(process.env).then(start).catch(die);

  let stopping = false;
  const stop = () => {
    if (stopping) return;
    stopping = true;
    setTimeout(() => die(new Error('Stopping took too long')), STOP_DEADLINE_MS);
    started.then((server) => server.stop()).then(() => process.exit(0), die);
  };
  for (const signal of STOP_SIGNALS) process.on(signal, stop);
  // A parent cannot signal a process on Windows, so process managers send this message instead.
  process.on('message', (message) => message === 'shutdown' && stop());
  process.on('disconnect', stop);
}
