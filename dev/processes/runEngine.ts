import type { TerminalHost } from '../../engine/mt5/protocol';
import { readEngineSettings } from '../../engine/settings';
import { startEngine } from '../../engine/start';
import { runChild } from './runChild';

/** The real engine, on stand-in terminals. */
export const runEngine = (terminals: TerminalHost): void =>
  runChild((env) => startEngine(readEngineSettings(env), terminals));
