import { JSONRPCClient, JSONRPCErrorException, type JSONRPCResponse } from 'json-rpc-2.0';
import { lineSplitter } from './lines';
import { ROWS_LINE_START, type BridgePipe, type CallParams, type WatchParams } from './protocol';

const MAX_LINE_BYTES = 8 * 1024 * 1024;

/** Codes of the package's `last_error()`. */
export const Mt5Error = { InvalidParams: -2, NotFound: -4, AuthFailed: -6, Timeout: -10005 } as const;

export const errorCodeOf = (error: unknown): number | null =>
  error instanceof JSONRPCErrorException ? error.code : null;

/** The process has lost its terminal, and only a new `initialize` would bring it back. */
const isTerminalLinkError = (code: number | null) =>
  code !== null && code <= -10000 && code >= Mt5Error.Timeout;

interface BridgeListener {
  /** Runs within the read. If it throws, the process is no longer trusted and ends. */
  onPush?(method: string, params: unknown, receivedAt: number): void;
  onEnd(reason: string): void;
}

/** Talks to one bridge process. A stuck call cannot be cancelled, so a missed deadline ends the process. */
export class Bridge {
  private readonly pipe: BridgePipe;
  private readonly listener: BridgeListener;
  private readonly rpc: JSONRPCClient;
  private rowLines: string[] | null = null;
  private ended = false;

  constructor(pipe: BridgePipe, listener: BridgeListener) {
    this.pipe = pipe;
    this.listener = listener;
    this.rpc = new JSONRPCClient((request) => void pipe.input.write(`${JSON.stringify(request)}\n`));

    let receivedAt = 0;
    const split = lineSplitter(MAX_LINE_BYTES, (line) => this.receive(line, receivedAt));
    pipe.output.on('data', (chunk: Buffer) => {
      receivedAt = performance.now();
      try {
        if (!this.ended) split(chunk);
      } catch (error) {
        this.end(`Refused its output: ${String(error).slice(0, 500)}`);
      }
    });
    for (const event of ['end', 'close']) pipe.output.on(event, () => this.end('The process is gone'));
    for (const stream of [pipe.input, pipe.output]) stream.on('error', (error) => this.end(error.message));
  }

  call(params: CallParams, deadlineMs: number): Promise<unknown> {
    return this.request('call', params, deadlineMs);
  }

  /** The lines that hold a list's rows, unparsed. Only one may run at a time. */
  async list(params: CallParams, deadlineMs: number): Promise<string[]> {
    const lines: string[] = (this.rowLines = []);
    try {
      const sent = await this.request('list', params, deadlineMs);
      if (sent !== lines.length) throw new Error(`Part of the answer to ${params.name} is missing`);
      return lines;
    } finally {
      this.rowLines = null;
    }
  }

  async watch(params: WatchParams, deadlineMs: number): Promise<void> {
    await this.request('watch', params, deadlineMs);
  }

  end(reason: string): void {
    if (this.ended) return;
    this.ended = true;
    this.pipe.kill();
    this.rpc.rejectAllPendingRequests(reason);
    this.listener.onEnd(reason);
  }

  private async request(
    method: string,
    params: CallParams | WatchParams,
    deadlineMs: number,
  ): Promise<unknown> {
    if (this.ended) throw new Error('The bridge has ended');
    const answer = this.rpc.request(method, params);
    const name = 'name' in params ? params.name : method;
    const deadline = setTimeout(() => this.end(`No answer to ${name} in ${deadlineMs} ms`), deadlineMs);
    try {
      return await answer;
    } catch (error) {
      if (isTerminalLinkError(errorCodeOf(error))) this.end(`${name} could not reach the terminal`);
      throw error;
    } finally {
      clearTimeout(deadline);
    }
  }

  private receive(line: string, receivedAt: number): void {
    if (this.ended) return;
    if (line.startsWith(ROWS_LINE_START)) return void this.rowLines?.push(line);
    const message = JSON.parse(line) as { jsonrpc?: unknown; method?: unknown; params?: unknown } | null;
    if (message?.jsonrpc !== '2.0') throw new Error('Not a JSON-RPC message');
    if (typeof message.method === 'string')
      this.listener.onPush?.(message.method, message.params, receivedAt);
    else this.rpc.receive(message as JSONRPCResponse);
  }
}
