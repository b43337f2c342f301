import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { LoginFailure } from '../broker';
import { errorCodeOf, Mt5Error, type Bridge } from './bridge';
import type { BrokerLogin, FailedLogin, Terminal } from './protocol';
import { accountRecord, terminalRecord, type AccountRecord } from './records';

/** For a call that the terminal answers from its own memory. */
export const LOCAL_READ_MS = 10_000;
const ATTACH_MS = 10_000;
/** Lets the process start, and the package report its own timeout before ours ends it. */
const START_UP_MS = 5_000;
/** A terminal may write its journal late. */
const JOURNAL_MS = 2_000;
const JOURNAL_POLL_MS = 100;

const sameServer = (a: string, b: string) => a.trim().toLowerCase() === b.trim().toLowerCase();

export const isOurAccount = (account: AccountRecord, { login, server }: BrokerLogin): boolean =>
  account.login === login && sameServer(account.server, server);

/** The package may attach to any terminal on the host, and an order there would hit a stranger's account. */
export async function verify(bridge: Bridge, terminal: Terminal, login: BrokerLogin): Promise<void> {
  const [terminalInfo, accountInfo] = await Promise.all([
    bridge.call({ name: 'terminal_info' }, LOCAL_READ_MS),
    bridge.call({ name: 'account_info' }, LOCAL_READ_MS),
  ]);
  const folder = terminalRecord.parse(terminalInfo).data_path;
  if (path.relative(folder, path.dirname(terminal.path)) !== '') {
    throw new Error(`Attached to the wrong terminal, in ${folder}`);
  }
  if (!isOurAccount(accountRecord.parse(accountInfo), login)) {
    throw new Error('The terminal is logged in to another account');
  }
}

const initialize = (bridge: Bridge, terminal: Terminal, timeout: number, credentials?: BrokerLogin) =>
  bridge.call(
    { name: 'initialize', args: [terminal.path], kwargs: { ...credentials, timeout, portable: true } },
    timeout + START_UP_MS,
  );

export async function logIn(bridge: Bridge, terminal: Terminal, credentials: BrokerLogin, timeoutMs: number) {
  const { login, password, server } = credentials;
  await initialize(bridge, terminal, timeoutMs, { login, password, server });
  await verify(bridge, terminal, credentials);
}

/** Joins the watcher's login without credentials, as a second login may interrupt the first. */
export async function attach(bridge: Bridge, terminal: Terminal, login: BrokerLogin): Promise<void> {
  await initialize(bridge, terminal, ATTACH_MS);
  await verify(bridge, terminal, login);
}

async function awaitFailedLogin(terminal: Terminal, withinMs: number): Promise<FailedLogin | null> {
  for (let waited = 0; ; waited += JOURNAL_POLL_MS) {
    const failed = await terminal.failedLogin().catch(() => null);
    if (failed || waited >= withinMs) return failed;
    await sleep(JOURNAL_POLL_MS);
  }
}

/**
 * A terminal takes a server that it does not know for MetaQuotes' own, and then reports a wrong password.
 * Only its journal tells the two apart. Null is a fault on our side, which another try may cure.
 */
export async function loginFailureOf(
  error: unknown,
  terminal: Terminal,
  { server }: BrokerLogin,
): Promise<LoginFailure | null> {
  const code = errorCodeOf(error);
  const failed = await awaitFailedLogin(terminal, code === Mt5Error.AuthFailed ? JOURNAL_MS : 0);
  if (failed?.inOutage) return 'timeout';
  if (failed) return sameServer(failed.server, server) ? 'invalid_credentials' : 'unknown_server';
  if (code === Mt5Error.AuthFailed) return 'invalid_credentials';
  return code === Mt5Error.Timeout ? 'timeout' : null;
}
