import type { Logger } from 'pino';
import type { HistoryImport } from '../../domain/account';
import type { BrokerHistory, BrokerPosition, BrokerSymbol, FeedEvent } from '../broker';
import type { HistorySummary, SummaryRequest } from '../guard/contract';
import { startHistoryWork, summariseHistory, type HistoryWork } from '../history';
import type { EngineContext } from './context';
import type { Recorder } from './recorder';

interface Books {
  accountId: string;
  broker: BrokerHistory;
  recorder: Recorder;
  log: Logger;
  onImported(): void;
  onTradesChanged(): void;
}

/** Keeps what the stored history needs to know of the feed, and runs the history's background work. */
export class Bookkeeper {
  readonly symbols = new Map<string, BrokerSymbol>();
  historyImport: HistoryImport | null = null;
  private positions: BrokerPosition[] = [];
  private feedIsUp = false;
  private work: HistoryWork | undefined;

  constructor(
    private readonly context: EngineContext,
    private readonly books: Books,
  ) {}

  readonly openPositionIds = (): string[] => this.positions.map(({ id }) => id);

  follow(event: Exclude<FeedEvent, { type: 'ticks' }>): void {
    if (event.type === 'symbols') {
      for (const { symbol } of event.symbols) this.symbols.set(symbol.name, symbol);
      return;
    }
    if (event.type === 'snapshot') {
      this.positions = event.snapshot.positions;
      if (!this.work) this.work = this.startWork();
      else if (!this.feedIsUp) this.work.nudge();
    }
    this.feedIsUp = event.type === 'snapshot';
  }

  tradesChanged(): void {
    this.work?.nudge();
  }

  readonly summarise = async (request: SummaryRequest): Promise<HistorySummary> => {
    await this.books.recorder.stored();
    return summariseHistory(this.context.historyDb, this.books.accountId, request);
  };

  async stop(): Promise<void> {
    await this.work?.stop();
  }

  private startWork(): HistoryWork {
    const { recorder, onImported, ...account } = this.books;
    return startHistoryWork({
      ...account,
      db: this.context.historyDb,
      write: (work) => recorder.write(work),
      openPositionIds: this.openPositionIds,
      onProgress: (progress) => {
        this.historyImport = progress;
        recorder.add({});
        if (progress.state === 'done') onImported();
      },
    });
  }
}
