import { execFile, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { promisify } from 'node:util';

export type Command = [program: string, ...args: string[]];

/** What programs need to run. The rest of the engine's environment holds its secrets. */
const INHERITED = new Set(
  `PATH PATHEXT SYSTEMROOT SYSTEMDRIVE WINDIR COMSPEC TEMP TMP TMPDIR HOME USERNAME USERPROFILE
   APPDATA LOCALAPPDATA PROGRAMDATA PROGRAMFILES LANG PYTHONHOME PYTHONPATH`.split(/\s+/),
);

const childEnvironment = (extra: Record<string, string>) => ({
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => INHERITED.has(name.toUpperCase()))),
  ...extra,
});

export interface Child {
  process: ChildProcessWithoutNullStreams;
  /** Says why it ended, or why it never started. */
  ended: Promise<string>;
}

export function launch([program, ...args]: Command, cwd: string): Child {
  // Otherwise numpy reserves memory for every core, in each of an account's processes.
  const env = childEnvironment({ OPENBLAS_NUM_THREADS: '1', PYTHONUTF8: '1' });
  const child = spawn(program, args, { cwd, env, windowsHide: true });
  const ended = new Promise<string>((resolve) => {
    child.on('exit', (code, signal) => resolve(`exit ${code ?? signal}`));
    child.on('error', (error) => resolve(error.message));
  });
  return { process: child, ended };
}

/** Node ends a process outright under this name on every system, Windows included. */
export const terminate = (child: Child): void => void child.process.kill('SIGKILL');

/** After an update a terminal starts itself again, as a process that is not our child. */
export async function stopStrayTerminal(program: string): Promise<void> {
  if (process.platform !== 'win32') return;
  const script =
    "Get-Process | Where-Object { $_.Name -eq 'terminal64' -and $_.Path -eq $env:TERMINAL } | Stop-Process -Force";
  await promisify(execFile)('powershell.exe', ['-NoProfile', '-NonInteractive', '-Command', script], {
    env: childEnvironment({ TERMINAL: program }),
    timeout: 15_000,
    windowsHide: true,
  });
}
