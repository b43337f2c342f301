import { fork, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import type { Environment } from '../../server/settings';
import { keepLast } from '../broker/core/sorted';
import { bundle } from './bundle';

/** A child's first message. `env` holds the ports that it picked, which it takes again after a restart. */
export interface Ready {
  url: string;
  env?: Environment;
}

export interface ServiceHooks {
  onOutput?(service: Service, line: string): void;
  /** It ended without being asked to. */
  onCrash?(service: Service): void;
}

const LINES_KEPT = 20_000;
const STOP_DEADLINE_MS = 8_000;

/** One server in a process of its own, which ends when this one does. */
export class Service {
  url = '';
  private child: ChildProcess | null = null;
  private file = '';
  private wanted = false;
  private readonly lines: string[] = [];

  constructor(
    readonly name: string,
    private readonly entry: string,
    readonly env: Environment,
    private readonly hooks: ServiceHooks,
  ) {}

  get pid(): number | undefined {
    return this.child?.pid;
  }

  output(): string {
    return this.lines.join('\n');
  }

  async start(): Promise<this> {
    this.wanted = true;
    if (!existsSync(this.file)) this.file = await bundle(this.entry);
    if (!this.wanted) throw new Error(`The ${this.name} was stopped`);
    const env = { ...process.env, ...this.env };
    const child = (this.child = fork(this.file, {
      env,
      execArgv: [],
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    }));
    for (const input of [child.stdout!, child.stderr!]) {
      createInterface({ input }).on('line', (line) => this.record(line));
    }
    const ready = await new Promise<Ready>((resolve, reject) => {
      child.once('message', resolve).on('error', reject);
      child.once('close', () =>
        reject(new Error([`The ${this.name} did not start.`, ...this.lines.slice(-20)].join('\n'))),
      );
    });
    child.once('exit', () => this.wanted && this.hooks.onCrash?.(this));
    Object.assign(this.env, ready.env);
    this.url = ready.url;
    return this;
  }

  /** As a crash would. */
  kill(): Promise<void> {
    return this.end((child) => child.kill('SIGKILL'));
  }

  async stop(): Promise<void> {
    const deadline = setTimeout(() => void this.kill(), STOP_DEADLINE_MS);
    await this.end((child) => child.connected && child.send('shutdown'));
    clearTimeout(deadline);
  }

  private async end(how: (child: ChildProcess) => unknown): Promise<void> {
    const { child } = this;
    this.wanted = false;
    if (!child || child.exitCode !== null || child.signalCode !== null) return;
    how(child);
    await new Promise((resolve) => child.once('exit', resolve));
  }

  private record(line: string): void {
    this.lines.push(line);
    keepLast(this.lines, LINES_KEPT);
    this.hooks.onOutput?.(this, line);
  }
}
