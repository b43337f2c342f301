import type { Logger } from 'pino';
import type { LoginFailure } from '../broker';
import { RETRY_MS, type Attachment } from './attachment';
import { logIn, loginFailureOf } from './login';
import type { Terminal, TerminalHost } from './protocol';
import { Watcher, type WatcherContext } from './watcher';

const NEW_TERMINAL_LOGIN_MS = 50_000;
const LATER_LOGIN_MS = 15_000;
/** A terminal's first login can take three minutes, and a restart would begin it again. */
const NEW_TERMINAL_TRIES = 4;
/** Two minutes of logins that succeed and show nothing. */
const BLIND_TRIES = 24;
const FIRST_SENDER_MS = 20_000;
/** Each try at an unknown server is a failed login at somebody else's. */
const UNKNOWN_SERVER_RETRY_MS = 300_000;

interface SupervisorOptions {
  accountId: string;
  terminals: TerminalHost;
  context: WatcherContext;
  senders: Attachment[];
  history: Attachment;
  log: Logger;
  onLoginFailure(failure: LoginFailure): void;
}

/** The one owner of an account's terminal: it starts it, logs it in, and does both again whenever the watcher ends. */
export class Supervisor {
  watcher: Watcher | null = null;
  private readonly options: SupervisorOptions;
  private readonly running: Promise<void>;
  private terminal: Terminal | null = null;
  private hasLoggedIn = false;
  private failedTries = 0;
  private blindTries = 0;
  private stopped = false;
  private endPause = () => {};

  constructor(options: SupervisorOptions) {
    this.options = options;
    this.running = this.run();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.watcher?.bridge.end('Closed');
    this.endPause();
    await this.running;
  }

  private get attachments(): Attachment[] {
    return [...this.options.senders, this.options.history];
  }

  private async run(): Promise<void> {
    while (!this.stopped) {
      const startedAt = performance.now();
      const failure = await this.watchOnce().catch((error) => this.recover(error));
      if (failure) this.options.onLoginFailure(failure);
      // Brokers lock an account after repeated wrong passwords.
      if (failure === 'invalid_credentials') break;
      const interval = failure === 'unknown_server' ? UNKNOWN_SERVER_RETRY_MS : RETRY_MS;
      await this.pause(startedAt + interval - performance.now());
    }
    await this.stopTerminal();
  }

  private async watchOnce(): Promise<LoginFailure | null> {
    const { context, senders, log } = this.options;
    const terminal = await this.runningTerminal();
    if (this.stopped) return null;
    const watcher = (this.watcher = new Watcher(terminal.startBridge({ urgent: true }), context));
    await logIn(
      watcher.bridge,
      terminal,
      context.login,
      this.hasLoggedIn ? LATER_LOGIN_MS : NEW_TERMINAL_LOGIN_MS,
    );
    this.hasLoggedIn = true;
    for (const attachment of this.attachments) attachment.attachTo(terminal);
    await terminal
      .loggedIn()
      .catch((error) => log.error({ err: error }, 'Could not delete the start-up file'));

    // An account that nothing can close must not look protected, so the feed waits for a sender.
    await Promise.race([
      Promise.any(senders.map((sender) => sender.whenAttached(FIRST_SENDER_MS))),
      watcher.ended,
    ]);
    await watcher.start();
    await watcher.ended;
    this.blindTries = watcher.hasSeenAccount ? 0 : this.blindTries + 1;
    if (this.stopped || watcher.hasSeenAccount) return null;

    // The package may report a login that the terminal has long lost.
    const failure = await loginFailureOf(null, terminal, context.login);
    if (this.blindTries >= BLIND_TRIES) await this.stopTerminal();
    return failure;
  }

  private async recover(error: unknown): Promise<LoginFailure | null> {
    const { terminal, options } = this;
    this.watcher?.bridge.end('The login failed');
    if (this.stopped) return null;
    const failure = terminal && (await loginFailureOf(error, terminal, options.context.login));
    options.log.warn({ failure, reason: String(error) }, 'Could not log in to the broker');
    this.failedTries += 1;
    const mayStillBeStarting = !this.hasLoggedIn && this.failedTries < NEW_TERMINAL_TRIES;
    if (failure === 'unknown_server' || !mayStillBeStarting) await this.stopTerminal();
    return failure;
  }

  private async runningTerminal(): Promise<Terminal> {
    if (this.terminal?.isRunning()) return this.terminal;
    await this.stopTerminal();
    const { terminals, accountId, context } = this.options;
    return (this.terminal = await terminals.start(accountId, context.login));
  }

  private async stopTerminal(): Promise<void> {
    const { terminal } = this;
    this.terminal = null;
    this.hasLoggedIn = false;
    this.failedTries = this.blindTries = 0;
    for (const attachment of this.attachments) attachment.detach();
    await terminal
      ?.stop()
      .catch((error) => this.options.log.error({ err: error }, 'Could not stop a terminal'));
  }

  private async pause(ms: number): Promise<void> {
    if (this.stopped || ms <= 0) return;
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, ms);
      this.endPause = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }
}
