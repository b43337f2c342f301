import { existsSync } from 'node:fs';
import { copyFile, cp, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BrokerLogin } from '../mt5/protocol';
import { decodeTerminalText, encodeTerminalText, startUpIni, withAlgoTrading } from './ini';

export const filesOf = (folder: string) => ({
  program: path.join(folder, 'terminal64.exe'),
  startUp: path.join(folder, 'start.ini'),
  common: path.join(folder, 'config', 'common.ini'),
  servers: path.join(folder, 'config', 'servers.dat'),
  savedLogins: path.join(folder, 'config', 'accounts.dat'),
  logs: path.join(folder, 'logs'),
});

/** Windows keeps a file locked for a moment after its process has gone. */
export const removePath = (target: string): Promise<void> =>
  rm(target, { recursive: true, force: true, maxRetries: 10, retryDelay: 200 });

async function copyTemplate(templateDir: string, folder: string): Promise<void> {
  // Renamed when whole, so that a crash leaves no half of a terminal to be taken for one.
  const partial = `${folder}.partial`;
  await removePath(partial);
  await mkdir(partial, { recursive: true, mode: 0o700 });
  await cp(templateDir, partial, { recursive: true });
  await rename(partial, folder);
}

/** Makes an account's folder ready for its terminal to start and log in. Downloaded history is kept. */
export async function prepareFolder(templateDir: string, folder: string, login: BrokerLogin): Promise<void> {
  if (!existsSync(folder)) await copyTemplate(templateDir, folder);
  const files = filesOf(folder);
  // The operator may have added a broker since the folder was made.
  await copyFile(filesOf(templateDir).servers, files.servers);
  // The template's saved logins are the operator's, and an old journal would explain a new failure wrongly.
  await Promise.all([removePath(files.savedLogins), removePath(files.logs)]);

  const common = existsSync(files.common) ? decodeTerminalText(await readFile(files.common)) : '';
  await writeFile(files.common, encodeTerminalText(withAlgoTrading(common)));
  await writeFile(files.startUp, encodeTerminalText(startUpIni(login)), { mode: 0o600 });
}
