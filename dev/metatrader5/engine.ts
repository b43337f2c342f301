import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTerminalHost } from '../../engine/terminals';
import { createLog } from '../../server/log';
import { runEngine } from '../processes/runEngine';
import { standInPrograms, standInSettings } from './standIns';

/** The engine with its real terminal host and real Python bridge, on the simulated broker. */

function temporaryFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'holdline-terminals-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

// The guards' thread runs this file again, and inherits the folder.
const settings = standInSettings((process.env.MT5_TERMINALS_DIR ??= temporaryFolder()));
runEngine(() =>
  createTerminalHost(
    settings,
    createLog('terminals', 'warn'),
    standInPrograms(Number(process.env.SIM_LINK_PORT)),
  ),
);
