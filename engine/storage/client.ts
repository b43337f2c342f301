import type { MessagePort } from 'node:worker_threads';
import { randomUUID } from 'node:crypto';
import type { Claim } from '../fleet/claims';
import type { HistoryWorkOptions } from '../history/context';
import { joinThreads, type EngineCalls, type StorageCalls } from './calls';
import { serveHistory, type HistoryLink } from './remoteHistory';

type WorkOwner = Pick<HistoryWorkOptions, 'onProgress' | 'onTradesChanged'> & {
  link: HistoryLink;
  onClaimLost(): void;
};

/** The storage thread, as the guards' thread sees it. */
export function connectToStorage(port: MessagePort) {
  const owners = new Map<string, WorkOwner>();
  function linkOf(workId: string): HistoryLink {
    const owner = owners.get(workId);
    if (!owner) throw new Error('The account has stopped');
    return owner.link;
  }
  const thread = joinThreads<StorageCalls, EngineCalls>(port, {
    ...serveHistory(linkOf),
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
