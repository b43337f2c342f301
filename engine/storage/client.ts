import { randomUUID } from 'node:crypto';
import { Worker } from 'node:worker_threads';
import type { Claim } from '../fleet/claims';
import type { HistoryWorkOptions } from '../history/context';
import {
  joinThreads,
  type EngineCalls,
  type StorageCalls,
  type StorageSettings,
  type ThreadPort,
} from './calls';

type WorkOwner = Pick<HistoryWorkOptions, 'broker' | 'onProgress' | 'onTradesChanged'> & {
  onClaimLost(): void;
};

/** `file` is main.ts, compiled. An error that ends the thread ends the engine, as any uncaught one does. */
export const startStorageThread = (file: string, { id, databaseUrl, logLevel }: StorageSettings): Worker =>
  new Worker(file, { workerData: { id, databaseUrl, logLevel } });

/** The storage thread, as the guards' thread sees it. */
export function connectToStorage(port: ThreadPort) {
  const owners = new Map<string, WorkOwner>();
  const thread = joinThreads<StorageCalls, EngineCalls>(port, {
    async askBroker(workId, read, args) {
      const broker = owners.get(workId)?.broker;
      if (!broker) throw new Error('The account has stopped');
      return Reflect.apply(broker[read], broker, args);
    },
    onProgress: (workId, progress) => owners.get(workId)?.onProgress(progress),
    onTradesChanged: (workId) => owners.get(workId)?.onTradesChanged(),
    onClaimLost: (workId) => owners.get(workId)?.onClaimLost(),
  });

  function startHistoryWork(claim: Claim, openPositionIds: string[], owner: WorkOwner) {
    const workId = randomUUID();
    owners.set(workId, owner);
    void thread.startWork(workId, claim, openPositionIds);
    return {
      setOpenPositions: (ids: string[]) => void thread.setOpenPositions.asEvent(workId, ids),
      nudge: (openedPositionId?: string) => void thread.nudgeWork.asEvent(workId, openedPositionId),
      stop(): void {
        owners.delete(workId);
        void thread.stopWork(workId);
      },
    };
  }

  return {
    storeBatch: thread.storeBatch,
    summarise: thread.summarise,
    close: thread.close,
    startHistoryWork,
  };
}

export type RemoteHistoryWork = ReturnType<ReturnType<typeof connectToStorage>['startHistoryWork']>;
