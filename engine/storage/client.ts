import type { MessagePort } from 'node:worker_threads';
import { randomUUID } from 'node:crypto';
import type { Claim } from '../fleet/claims';
import type { HistoryWorkOptions } from '../history/context';
import { joinThreads, type EngineCalls, type StorageCalls } from './calls';

type WorkOwner = Pick<HistoryWorkOptions, 'broker' | 'onProgress' | 'onTradesChanged'> & {
  onClaimLost(): void;
};

/** The storage thread, as the guards' thread sees it. */
export function connectToStorage(port: MessagePort) {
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
