import type { MessagePort, Worker } from 'node:worker_threads';
import { createBirpc } from 'birpc';
import type { HistoryImport } from '../../domain/account';
import { describeError } from '../../server/log';
import type { Claim } from '../fleet/claims';
import type { HistorySummary, SummaryRequest } from '../guard/contract';
import type { Batch, BatchOutcome } from '../runtime/guardStore';
import type { EngineSettings } from '../settings';
import type { HistoryCalls } from './remoteHistory';

/**
 * Building SQL and deriving trades costs as much as all guarding does, and its garbage would pause the guards.
 * So it has a thread and a heap of its own. These are the calls between the two threads.
 */

export type StorageSettings = Pick<EngineSettings, 'id' | 'databaseUrl' | 'logLevel'>;

/** Run on the storage thread. `workId` names the history work of one running account. */
export interface StorageCalls {
  storeBatch(claim: Claim, batch: Batch): Promise<BatchOutcome>;
  summarise(accountId: string, request: SummaryRequest): Promise<HistorySummary>;
  startWork(workId: string, claim: Claim, openPositionIds: string[]): void;
  setOpenPositions(workId: string, openPositionIds: string[]): void;
  nudgeWork(workId: string, openedPositionId?: string): void;
  stopWork(workId: string): void;
  close(): Promise<void>;
}

/** Run on the guards' thread, which holds the links to the brokers. */
export interface EngineCalls extends HistoryCalls {
  onProgress(workId: string, progress: HistoryImport): void;
  onTradesChanged(workId: string): void;
  onClaimLost(workId: string): void;
}

/** An error loses its class on the way, and the other side's log could no longer strip a query's parameters. */
export const failAcrossThreads = (error: unknown): Promise<never> => Promise.reject(describeError(error));

/** Calls arrive in the order in which they were made. Each has deadlines of its own, so none is set here. */
export const joinThreads = <Theirs extends object, Ours extends object>(
  port: MessagePort | Worker,
  ours: Ours,
) =>
  createBirpc<Theirs, Ours>(ours, {
    post: (message) => port.postMessage(message),
    on: (receive) => void port.on('message', receive),
    timeout: -1,
  });
