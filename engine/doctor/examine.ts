import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { LoginFailure } from '../broker';
import { Bridge } from '../mt5/bridge';
import { openBrokerLink, type OpenedBrokerLink } from '../mt5/link';
import { attach } from '../mt5/login';
import type { BrokerLogin, Terminal, TerminalHost } from '../mt5/protocol';
import { Observations } from './patient';
import { checkReads } from './readChecks';
import { Report } from './report';
import { checkTrades } from './tradeChecks';

interface Examination {
  terminals: TerminalHost;
  login: BrokerLogin;
  symbol: string;
  watchMs: number;
  trade: boolean;
  log: Logger;
  print(line: string): void;
}

interface Visit {
  link: OpenedBrokerLink;
  seen: Observations;
  terminals: Terminal[];
}

/** Runs `work` on a new terminal, which is removed afterwards. */
async function onOwnTerminal<Value>(
  { terminals: host, log }: Examination,
  login: BrokerLogin,
  work: (visit: Visit) => Promise<Value>,
): Promise<Value> {
  const accountId = randomUUID();
  const seen = new Observations();
  const terminals: Terminal[] = [];
  const start: TerminalHost['start'] = async (...args) => {
    const terminal = await host.start(...args);
    terminals.push(terminal);
    return terminal;
  };
  const link = openBrokerLink({
    accountId,
    login,
    terminals: { ...host, start },
    senders: 2,
    pollMs: 2,
    serverClock: { stored: null, save: (clock) => (seen.learntClock = clock) },
    log,
    onFeed: (event) => seen.take(event),
  });
  try {
    return await work({ link, seen, terminals });
  } finally {
    await link.close();
    await host.remove(accountId);
  }
}

async function checkAccount(examination: Examination, report: Report, visit: Visit): Promise<boolean> {
  const { link, seen, terminals } = visit;
  const loggedIn = await report.check('A new terminal logs in within a minute', async () => {
    const failure = await link.firstLogin;
    return { held: failure === null, detail: failure ?? 'its folder, login and server are ours' };
  });
  const terminal = terminals.at(-1);
  if (!loggedIn || !terminal) return false;

  await report.check('The start-up file allows algo trading', async () => {
    const block = seen.snapshot?.tradeBlock;
    return { held: block === null, detail: block ?? 'terminal, account and broker all allow it' };
  });
  const probe = new Bridge(terminal.startBridge(), { onEnd() {} });
  const attached = await report.check('Further processes attach without credentials', async () => {
    await attach(probe, terminal, examination.login);
    return { held: true, detail: "a fifth joined the engine's four" };
  });
  let symbol = '';
  const found = await report.check('Symbols are found under their suffix', async () => {
    symbol = (await link.history.findSymbol(examination.symbol))?.name ?? '';
    return { held: symbol !== '', detail: symbol || `no ${examination.symbol}; name another with --symbol` };
  });
  if (attached && found) {
    await checkReads({ link, probe, seen, symbol }, report, examination.watchMs);
    if (examination.trade) await checkTrades({ link, probe, seen, symbol }, report);
  }
  await report.check('The feed stays up throughout', async () => ({
    held: seen.losses === 0,
    detail: `lost ${seen.losses} times`,
  }));
  return true;
}

/** Checks what Holdline assumes of MT5 against one account. Answers whether nothing failed. */
export async function examine(examination: Examination): Promise<boolean> {
  const report = new Report(examination.print);
  const isRefusedAs = (expected: LoginFailure, change: Partial<BrokerLogin>) =>
    onOwnTerminal(
      { ...examination, log: examination.log.child({}, { level: 'silent' }) },
      { ...examination.login, password: randomUUID(), ...change },
      async ({ link }) => {
        const failure = await link.firstLogin;
        return { held: failure === expected, detail: `it reads as ${failure ?? 'a login'}` };
      },
    );

  if (
    await onOwnTerminal(examination, examination.login, (visit) => checkAccount(examination, report, visit))
  ) {
    await report.check('A wrong password is told from an outage', () =>
      isRefusedAs('invalid_credentials', {}),
    );
    await report.check('The journal tells an unknown server from a wrong password', () =>
      isRefusedAs('unknown_server', { server: 'Holdline-NoSuchServer' }),
    );
  }
  return report.failures === 0;
}
