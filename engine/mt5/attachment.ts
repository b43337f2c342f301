import type { Logger } from 'pino';
import { Bridge } from './bridge';
import { attach, verify } from './login';
import type { BrokerLogin, Terminal } from './protocol';

export const RETRY_MS = 5_000;

interface AttachmentOptions {
  login: BrokerLogin;
  log: Logger;
  urgent: boolean;
  onLost?(): void;
}

/** Keeps one bridge process attached to a terminal that the watcher has logged in, and replaces it when it ends. */
export class Attachment {
  /** Null while no process is attached and verified. */
  bridge: Bridge | null = null;
  private readonly options: AttachmentOptions;
  private terminal: Terminal | null = null;
  private process: Bridge | null = null;
  private retry: NodeJS.Timeout | undefined;
  private replacedAt = -Infinity;
  private readonly waiting = new Set<(bridge: Bridge | null) => void>();
  private closed = false;

  constructor(options: AttachmentOptions) {
    this.options = options;
  }

  /** A process that already works on this terminal stays, with whatever it has in flight. */
  attachTo(terminal: Terminal): void {
    if (this.terminal !== terminal) this.detach();
    this.terminal = terminal;
    void this.start();
  }

  detach(): void {
    this.terminal = null;
    clearTimeout(this.retry);
    this.process?.end('Detached');
  }

  close(): void {
    this.closed = true;
    this.detach();
    for (const settle of this.waiting) settle(null);
  }

  async whenAttached(deadlineMs: number): Promise<Bridge> {
    const bridge = this.bridge ?? (this.closed ? null : await this.nextBridge(deadlineMs));
    if (!bridge) throw new Error('No bridge is attached to the terminal');
    return bridge;
  }

  /** Finds a process that hangs, or has lost its terminal, before it is needed. */
  check(): void {
    const { bridge, terminal } = this;
    if (!bridge || !terminal) return;
    verify(bridge, terminal, this.options.login).catch((error) => bridge.end(String(error)));
  }

  private nextBridge(deadlineMs: number): Promise<Bridge | null> {
    return new Promise((resolve) => {
      const settle = (bridge: Bridge | null) => {
        clearTimeout(deadline);
        this.waiting.delete(settle);
        resolve(bridge);
      };
      const deadline = setTimeout(settle, deadlineMs, null);
      this.waiting.add(settle);
    });
  }

  private async start(): Promise<void> {
    const { terminal } = this;
    clearTimeout(this.retry);
    // `initialize` would start a stopped terminal by itself, without our settings.
    if (this.process || this.closed || !terminal?.isRunning()) return;
    let process: Bridge | undefined;
    try {
      process = this.process = new Bridge(terminal.startBridge({ urgent: this.options.urgent }), {
        onEnd: (reason) => this.replace(reason),
      });
      await attach(process, terminal, this.options.login);
      if (this.process !== process) return;
      this.bridge = process;
      for (const settle of this.waiting) settle(process);
    } catch (error) {
      if (process) process.end(String(error));
      else this.replace(String(error));
    }
  }

  private replace(reason: string): void {
    this.bridge = this.process = null;
    if (!this.terminal) return;
    this.options.log.warn({ reason }, 'Replacing a bridge');
    const now = performance.now();
    const wait = Math.min(RETRY_MS, Math.max(0, this.replacedAt + RETRY_MS - now));
    this.replacedAt = now + wait;
    this.retry = setTimeout(() => void this.start(), wait);
    this.options.onLost?.();
  }
}
