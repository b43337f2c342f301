import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Logger } from 'pino';
import { raisePriority, resetPriority } from '../../server/priority';
import type { BridgePipe, Terminal, TerminalHost } from '../mt5/protocol';
import { filesOf, prepareFolder, removePath } from './folder';
import { readFailedLogin } from './journal';
import { launch, stopStrayTerminal, terminate, type Child, type Command } from './processes';
import type { TerminalSettings } from './settings';

export { readTerminalSettings } from './settings';

/** Only folders named like this are ours to delete. */
const ACCOUNT_ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export interface Programs {
  terminal(program: string): Command;
  bridge: Command;
}

export const installedPrograms = ({ python }: TerminalSettings): Programs => ({
  terminal: (program) => [program],
  bridge: [python, '-m', 'bridge'],
});

/** There is seldom one, so a PowerShell that is slow or forbidden must stop no start and no removal. */
async function stopStray(folder: string, log: Logger): Promise<void> {
  if (!existsSync(folder)) return;
  await stopStrayTerminal(filesOf(folder).program).catch((error) =>
    log.error({ err: error }, 'Could not look for a stray terminal'),
  );
}

function runTerminal(folder: string, programs: Programs, log: Logger): Terminal {
  const files = filesOf(folder);
  const terminal = launch(
    [...programs.terminal(files.program), '/portable', `/config:${files.startUp}`],
    folder,
  );
  terminal.process.stdout.resume();
  terminal.process.stderr.resume();
  const bridges = new Set<Child>();
  let running = true;

  void terminal.ended.then((reason) => {
    if (running) log.warn({ reason }, 'A terminal ended');
    running = false;
    // The link notices this at once, where it would take a failed call to notice the terminal.
    bridges.forEach(terminate);
  });

  function startBridge({ urgent } = { urgent: false }): BridgePipe {
    if (!running) throw new Error('The terminal has ended');
    const bridge = launch(programs.bridge, process.cwd());
    if (bridge.process.pid) (urgent ? raisePriority : resetPriority)(bridge.process.pid);
    bridges.add(bridge);
    void bridge.ended.then(() => bridges.delete(bridge));
    bridge.process.on('error', (error) =>
      log.error({ err: error }, 'Could not run the bridge: check MT5_PYTHON'),
    );
    bridge.process.stderr.on('data', (text) =>
      log.error({ text: String(text) }, 'The bridge reported a fault'),
    );
    return { input: bridge.process.stdin, output: bridge.process.stdout, kill: () => terminate(bridge) };
  }

  return {
    path: files.program,
    isRunning: () => running,
    startBridge,
    failedLogin: () => readFailedLogin(files.logs),
    loggedIn: () => removePath(files.startUp),
    async stop() {
      running = false;
      const children = [...bridges, terminal];
      children.forEach(terminate);
      await Promise.all(children.map(({ ended }) => ended));
      await removePath(files.startUp);
      await stopStray(folder, log);
    },
  };
}

/** Gives each account a portable terminal of its own, copied from the operator's template. */
export function createTerminalHost(
  settings: TerminalSettings,
  log: Logger,
  programs = installedPrograms(settings),
): TerminalHost {
  const { templateDir, terminalsDir } = settings;

  function folderOf(accountId: string): string {
    if (!ACCOUNT_ID.test(accountId)) throw new Error('Not an account id');
    return path.join(terminalsDir, accountId);
  }

  return {
    async start(accountId, login) {
      const folder = folderOf(accountId);
      // One that outlived a crash of the engine keeps the folder locked.
      await stopStray(folder, log);
      await prepareFolder(templateDir, folder, login);
      return runTerminal(folder, programs, log.child({ accountId }));
    },
    async accountIds() {
      const names = existsSync(terminalsDir) ? await readdir(terminalsDir) : [];
      return names.filter((name) => ACCOUNT_ID.test(name));
    },
    async remove(accountId) {
      const folder = folderOf(accountId);
      await stopStray(folder, log);
      await removePath(folder);
    },
  };
}
