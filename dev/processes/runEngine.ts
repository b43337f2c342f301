import { isMainThread } from 'node:worker_threads';
import type { TerminalHost } from '../../engine/mt5/protocol';
import { readEngineSettings } from '../../engine/settings';
import { runGuardsThread, startThreads } from '../../engine/threads';
import { runChild } from './runChild';

/** The real engine, on stand-in terminals. Bundled, `__filename` is the entry file that called this. */
export function runEngine(terminalsOf: () => TerminalHost): void {
  if (isMainThread) runChild((env) => startThreads(__filename, readEngineSettings(env)));
  else runGuardsThread(terminalsOf);
}
