import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Programs } from '../../engine/terminals';
import { filesOf } from '../../engine/terminals/folder';
import type { TerminalSettings } from '../../engine/terminals/settings';

/** What the real terminal host needs to run the real bridge, with stand-ins for MetaQuotes' two parts. */

const pythonCommand = process.env.MT5_PYTHON || (process.platform === 'win32' ? 'python' : 'python3');

/** The interpreter itself: a version manager's wrapper would cost more than the bridge at each start. */
export const PYTHON = execFileSync(pythonCommand, ['-c', 'import sys; print(sys.executable)'])
  .toString()
  .trim();

/** Makes a template in `folder`, where the accounts' terminals go too. */
export function standInSettings(folder: string): TerminalSettings {
  const templateDir = path.join(folder, 'template');
  const { program, servers } = filesOf(templateDir);
  mkdirSync(path.dirname(servers), { recursive: true });
  for (const file of [program, servers]) writeFileSync(file, '');
  return { templateDir, terminalsDir: folder, python: PYTHON };
}

export const standInPrograms = (linkPort: number): Programs => ({
  terminal: (program) => [PYTHON, path.resolve('dev', 'metatrader5', 'terminal.py'), program],
  bridge: [PYTHON, '-m', 'dev.metatrader5', String(linkPort)],
});
