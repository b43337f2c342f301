import { existsSync } from 'node:fs';
import { copyFile, cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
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
  copied: path.join(folder, 'copied'),
});

/** Windows keeps a file locked for a moment after its process has gone. */
export const removePath = (target: string): Promise<void> =>
  rm(target, { recursive: true, force: true, maxRetries: 10, retryDelay: 200 });

async function copyTemplate(templateDir: string, folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await cp(templateDir, folder, { recursive: true });
  // Tells a whole copy from what a crash left. Windows refuses a rename while a virus scanner reads the files.
  await writeFile(filesOf(folder).copied, '');
}

/** Makes an account's folder ready for its terminal to start and log in. Downloaded history is kept. */
export async function prepareFolder(templateDir: string, folder: string, login: BrokerLogin): Promise<void> {
  const files = filesOf(folder);
  if (!existsSync(files.copied)) await copyTemplate(templateDir, folder);
  // The operator may have added a broker since the folder was made.
  await copyFile(filesOf(templateDir).servers, files.servers);
  // The template's saved logins are the operator's, and an old journal would explain a new failure wrongly.
  await Promise.all([removePath(files.savedLogins), removePath(files.logs)]);

  const common = existsSync(files.common) ? decodeTerminalText(await readFile(files.common)) : '';
  await writeFile(files.common, encodeTerminalText(withAlgoTrading(common)));
  await writeFile(files.startUp, encodeTerminalText(startUpIni(login)), { mode: 0o600 });
}
