import { isDeepStrictEqual } from 'node:util';
import type { HistoryImport } from '../../domain/account';
import type { BrokerSymbol, FeedEvent } from '../broker';
import type { Claim } from '../fleet/claims';
import type { HistorySummary, SummaryRequest } from '../guard/contract';
import type { RemoteHistoryWork } from '../storage/client';
import type { HistoryLink } from '../storage/remoteHistory';
import type { EngineContext } from './context';
import type { Recorder } from './recorder';

interface Books {
  claim: Claim;
  link: HistoryLink;
  recorder: Recorder;
  onImported(): void;
  onTradesChanged(): void;
  onClaimLost(): void;
}

/** Keeps what the stored history needs to know of the feed, and runs the history's background work. */
export class Bookkeeper {
  readonly symbols = new Map<string, BrokerSymbol>();
  historyImport: HistoryImport | null = null;
  openPositionIds: string[] = [];
  private feedIsUp = false;
  private work: RemoteHistoryWork | undefined;

  constructor(
    private readonly context: EngineContext,
    private readonly books: Books,
  ) {}

  follow(event: Exclude<FeedEvent, { type: 'ticks' }>): void {
    if (event.type === 'symbols') {
      for (const { symbol } of event.symbols) this.symbols.set(symbol.name, symbol);
      return;
    }
    if (event.type === 'snapshot') this.followPositions(event.snapshot.positions.map(({ id }) => id));
    this.feedIsUp = event.type === 'snapshot';
  }

  nudge(openedPositionId?: string): void {
    this.work?.nudge(openedPositionId);
  }

  readonly summarise = async (request: SummaryRequest): Promise<HistorySummary> => {
    await this.books.recorder.stored();
    return this.context.storage.summarise(this.books.claim.accountId, request);
  };

  stop(): void {
    this.work?.stop();
  }

  private followPositions(ids: string[]): void {
    if (!isDeepStrictEqual(ids, this.openPositionIds)) {
      this.openPositionIds = ids;
      this.work?.setOpenPositions(ids);
    }
    if (!this.work) this.work = this.startWork();
    else if (!this.feedIsUp) this.work.nudge();
  }

  private startWork(): RemoteHistoryWork {
    const { claim, recorder, onImported, ...owner } = this.books;
    return this.context.storage.startHistoryWork(claim, this.openPositionIds, {
      ...owner,
      onProgress: (progress) => {
        this.historyImport = progress;
        recorder.add({});
        if (progress.state === 'done') onImported();
      },
    });
  }
}
