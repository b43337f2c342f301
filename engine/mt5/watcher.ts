import type { Deal } from '../broker';
import { RETRY_MS } from './attachment';
import { Bridge } from './bridge';
import { Feed, type FeedContext } from './feed';
import { LOCAL_READ_MS } from './login';
import type { BridgePipe } from './protocol';
import { symbolRecord, type SymbolRecord } from './records';

const SILENCE_MS = 10_000;
const symbolList = symbolRecord.array();

export interface WatcherContext extends FeedContext {
  pollMs: number;
  historyIsSlow: boolean;
  onLost(reason: string): void;
}

/** The life of one watching process. It ends when it falls silent, or cannot read the account for a while. */
export class Watcher {
  readonly bridge: Bridge;
  readonly ended: Promise<void>;
  hasSeenAccount = false;
  private readonly context: WatcherContext;
  private readonly feed: Feed;
  private symbols: string[] | null = null;
  private phase: 'logging_in' | 'watching' | 'ended' = 'logging_in';
  private silence: NodeJS.Timeout | undefined;
  private unreadable: NodeJS.Timeout | undefined;

  constructor(pipe: BridgePipe, context: WatcherContext) {
    this.context = context;
    this.feed = new Feed(context, {
      findPairs: (pairs) => this.findPairs(pairs),
      watch: (symbols) => {
        this.symbols = symbols;
        this.configure();
      },
      onReadable: () => {
        this.hasSeenAccount = true;
        clearTimeout(this.unreadable);
        this.unreadable = undefined;
      },
      onUnreadable: (reason) => {
        // A terminal reconnects by itself; only a new login shows that the password has changed.
        this.unreadable ??= setTimeout(() => this.bridge.end(reason), RETRY_MS);
        context.onLost(reason);
      },
    });

    let markEnded: () => void;
    this.ended = new Promise((resolve) => (markEnded = resolve));
    this.bridge = new Bridge(pipe, {
      onPush: (method, params, receivedAt) => {
        if (this.phase !== 'watching') return;
        this.silence?.refresh();
        this.feed.receive(method, params, receivedAt);
      },
      onEnd: (reason) => {
        this.phase = 'ended';
        clearTimeout(this.silence);
        clearTimeout(this.unreadable);
        this.feed.forgetState();
        markEnded();
        context.onLost(reason);
      },
    });
  }

  async start(): Promise<void> {
    if (this.phase === 'ended') return;
    this.phase = 'watching';
    this.silence = setTimeout(() => this.bridge.end('The watcher fell silent'), SILENCE_MS);
    await this.feed.start();
  }

  stopWatching(reason: string): void {
    if (this.phase === 'watching') this.bridge.end(reason);
  }

  updateWatchList(): void {
    if (this.phase === 'watching') this.feed.updateWatchList();
  }

  /** Tells the process what to watch and how, as the context now stands. */
  configure(): void {
    const { pollMs, historyIsSlow } = this.context;
    if (!this.symbols) return;
    this.bridge
      .watch({ symbols: this.symbols, pollMs, historyIsSlow }, SILENCE_MS)
      .catch((error) => this.bridge.end(String(error)));
  }

  restate(deals: Deal[]): void {
    this.feed.restate(deals);
  }

  /** Asked here, where no slow history can hold it up. Without an answer, worths still follow the snapshots. */
  private async findPairs(pairs: string[]): Promise<SymbolRecord[]> {
    const group = pairs.map((pair) => `*${pair}*`).join(',');
    const found = await this.bridge
      .call({ name: 'symbols_get', kwargs: { group } }, LOCAL_READ_MS)
      .catch(() => []);
    return symbolList.safeParse(found).data ?? [];
  }
}
