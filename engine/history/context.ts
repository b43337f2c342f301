import type { Logger } from 'pino';
import type { Database, Transaction } from '../../db/client';
import type { HistoryImport } from '../../domain/account';
import type { BrokerHistory } from '../broker';
import type { SymbolFacts } from './scale';

export interface DatedHistory extends BrokerHistory {
  /** By the broker's clock as it stood at the last read. */
  toUtc(brokerTime: number): number;
}

export interface HistoryWorkOptions {
  db: Database;
  accountId: string;
  broker: DatedHistory;
  /** A transaction that only the account's owner can commit, in turn with the guard's records. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  openPositionIds(): string[];
  onProgress(progress: HistoryImport): void;
  onTradesChanged(): void;
  log: Logger;
}

export interface HistoryContext extends HistoryWorkOptions {
  symbols: SymbolShelf;
  signal: AbortSignal;
}

/** The broker's records of traded symbols, read one at a time: its whole list can run to megabytes. */
export class SymbolShelf {
  private readonly records = new Map<string, SymbolFacts | undefined>();

  constructor(private readonly broker: BrokerHistory) {}

  async fetch(names: string[]): Promise<void> {
    for (const name of names) {
      if (this.records.has(name)) continue;
      const found = await this.broker.findSymbol(name);
      this.records.set(name, found?.name === name ? found : undefined);
    }
  }

  /** Undefined for a symbol that the broker no longer lists. */
  readonly get = (name: string): SymbolFacts | undefined => this.records.get(name);
}
