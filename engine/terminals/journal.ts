import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FailedLogin } from '../mt5/protocol';
import { decodeTerminalText } from './ini';

const LOGIN_LINE = /authorized on |authorization on (.+?) failed(.*)/g;
/** A broker's outage must not read as a changed password, after which we stop trying. */
const OUTAGE = /connection|network|timeout|not available|busy|common error/i;

export async function readFailedLogin(logsDir: string): Promise<FailedLogin | null> {
  const names = await readdir(logsDir).catch(() => []);
  const newest = names
    .filter((name) => /^\d{8}\.log$/.test(name))
    .sort()
    .at(-1);
  if (!newest) return null;
  const journal = decodeTerminalText(await readFile(path.join(logsDir, newest)));
  const [, server, reason = ''] = [...journal.matchAll(LOGIN_LINE)].at(-1) ?? [];
  return server ? { server, inOutage: OUTAGE.test(reason) } : null;
}
