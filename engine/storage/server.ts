import type { MessagePort } from 'node:worker_threads';
import pLimit from 'p-limit';
import { createLog } from '../../server/log';
import { openEngineDatabase } from '../database';
import { ClaimLost, type Claim } from '../fleet/claims';
import { startHistoryWork, summariseHistory, type HistoryWork } from '../history';
import { storeBatch, writeUnder } from '../runtime/guardStore';
import {
  failAcrossThreads,
  joinThreads,
  type EngineCalls,
  type StorageCalls,
  type StorageSettings,
} from './calls';
import { remoteHistory } from './remoteHistory';

export function serveStorage(port: MessagePort, settings: StorageSettings): void {
  const log = createLog('engine', settings.logLevel).child({ engineId: settings.id });
  const db = openEngineDatabase(settings.databaseUrl, log, { max: 5 });
  // Imports get only this share of the pool, so that they cannot keep a breach from being stored.
  const historyLane = pLimit(2);
  // For the history's own reads, which can be long and hold no lock.
  const historyDb = openEngineDatabase(settings.databaseUrl, log, {
    min: 0,
    max: 2,
    statement_timeout: 25_000,
    query_timeout: 30_000,
  });
  const works = new Map<string, HistoryWork & { openPositionIds: string[] }>();

  function startWork(workId: string, claim: Claim, openPositionIds: string[]): void {
    const { accountId } = claim;
    const known = { openPositionIds };
    const work = startHistoryWork({
      accountId,
      db: historyDb,
      log: log.child({ accountId }),
      broker: remoteHistory(engine, workId),
      write: (change) =>
        historyLane(() => writeUnder(db, claim, change)).catch((error) => {
          if (error instanceof ClaimLost) void engine.onClaimLost(workId);
          throw error;
        }),
      openPositionIds: () => known.openPositionIds,
      onProgress: (progress) => void engine.onProgress(workId, progress),
      onTradesChanged: () => void engine.onTradesChanged(workId),
    });
    works.set(workId, Object.assign(known, work));
  }

  const engine = joinThreads<EngineCalls, StorageCalls>(port, {
    storeBatch: (claim, batch) => storeBatch(db, claim, batch),
    summarise: (accountId, request) =>
      summariseHistory(historyDb, accountId, request).catch(failAcrossThreads),
    startWork,
    setOpenPositions(workId, openPositionIds) {
      const work = works.get(workId);
      if (work) work.openPositionIds = openPositionIds;
    },
    nudgeWork: (workId, openedPositionId) => works.get(workId)?.nudge(openedPositionId),
    stopWork(workId) {
      void works.get(workId)?.stop();
      works.delete(workId);
    },
    async close() {
      await Promise.all([db.$client.end(), historyDb.$client.end()]);
    },
  });
}
