import { stop as stopBundler } from 'esbuild';
import type { TerminalHost } from '../../engine/mt5/protocol';
import { readEngineSettings } from '../../engine/settings';
import { startEngine } from '../../engine/start';
import { startStorageThread } from '../../engine/storage/client';
import { raisePriority } from '../../server/priority';
import { bundle } from '../stack/bundle';
import { runChild } from './runChild';

/** The real engine, on stand-in terminals. */
export const runEngine = (terminals: TerminalHost): void =>
  runChild(async (env) => {
    const settings = readEngineSettings(env);
    const storageThread = startStorageThread(await bundle('engine/storage/main.ts'), settings);
    await stopBundler();
    raisePriority();
    return startEngine(settings, terminals, storageThread);
  });
