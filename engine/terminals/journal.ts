import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { decodeTerminalText } from './ini';

const LOGIN_LINE = /authorized on |authorization on (.+?) failed(.*)/g;
/** A broker's outage must not read as a changed password, after which we stop trying. */
const OUTAGE = /connection|network|timeout|not available|busy|common error/i;

/** The server that refused the terminal's latest login, or null if none did. */
export async function serverOfFailedLogin(logsDir: string): Promise<string | null> {
  const names = await readdir(logsDir).catch(() => []);
  const newest = names
    .filter((name) => /^\d{8}\.log$/.test(name))
    .sort()
    .at(-1);
  if (!newest) return null;
  const journal = decodeTerminalText(await readFile(path.join(logsDir, newest)));
  const [, server, reason = ''] = [...journal.matchAll(LOGIN_LINE)].at(-1) ?? [];
  return server && !OUTAGE.test(reason) ? server : null;
}
