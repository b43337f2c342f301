import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { connectSchema } from '../../domain/account';
import { createLog } from '../../server/log';
import { createTerminalHost, installedPrograms, readTerminalSettings } from '../terminals';
import { examine } from './examine';

const WATCH_MS = 15_000;
const USAGE = `Usage: npm run doctor -- --server <name> --login <number> [--symbol EURUSD] [--trade]

Checks what Holdline assumes of MetaTrader 5 against a demo account, and asks for its password.
With --trade it also opens and closes the smallest lot twice. Never give it a prop firm's account:
those are demo accounts too.`;

/** Never an argument, which other users of the host could read. With no output stream, nothing is echoed. */
async function readPassword(): Promise<string> {
  process.stdout.write('Password: ');
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  process.stdout.write('\n');
  if (!value) throw new Error('No password was given');
  return value;
}

async function main(): Promise<boolean> {
  const { values } = parseArgs({
    options: {
      server: { type: 'string' },
      login: { type: 'string' },
      symbol: { type: 'string', default: 'EURUSD' },
      trade: { type: 'boolean', default: false },
      help: { type: 'boolean' },
    },
  });
  const account = connectSchema.pick({ server: true, login: true }).safeParse(values).data;
  if (values.help || !account) {
    console.log(USAGE);
    return values.help === true;
  }

  if (existsSync('.env')) process.loadEnvFile();
  const engineSettings = readTerminalSettings(process.env);
  // A running engine sweeps away the folders of accounts that it does not know.
  const settings = { ...engineSettings, terminalsDir: path.join(engineSettings.terminalsDir, 'doctor') };
  const programs = installedPrograms(settings);
  if (values.trade) programs.bridge.push('--may-open');
  const log = createLog('doctor', 'warn');

  return examine({
    terminals: createTerminalHost(settings, log, programs),
    login: { ...account, password: await readPassword() },
    symbol: values.symbol,
    trade: values.trade,
    watchMs: WATCH_MS,
    log,
    print: console.log,
  });
}

main().then(
  (healthy) => (process.exitCode = healthy ? 0 : 1),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
