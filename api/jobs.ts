import { once } from 'node:events';
import { Logger, run, type Task } from 'graphile-worker';
import type { JobName, JobPayloads } from '../db/jobs';
import type { ApiContext } from './context';
import type { Chore } from './repeat';

/** A job that throws is tried again, at growing intervals, for about three days. */
export type Jobs = { [Name in JobName]?: (payload: JobPayloads[Name]) => Promise<void> };

const WORKER_OPTIONS = {
  concurrentJobs: 5,
  // One poll for all the workers, which would otherwise keep a connection each.
  localQueue: { size: 5 },
  // A stop waits only for results that are batched. Others could be lost, and their alerts sent again.
  completeJobBatchDelay: 0,
  failJobBatchDelay: 0,
};

/** A chore, because the runner gives up if a database outage stops it from finishing a job. */
export function runningJobs(name: string, jobs: Jobs, { urgentDb, log, metrics }: ApiContext): Chore {
  const tasks = Object.entries(jobs).map(([job, work]): [string, Task] => [
    job,
    (payload) =>
      work(payload as never).catch((error: unknown) => {
        metrics.failedJobs.inc({ job });
        log.warn({ err: error, job }, 'A job failed');
        // The queue stores this message, and the error's own may quote a query's parameters.
        throw new Error("See the API's log");
      }),
  ]);

  async function runUntil(signal: AbortSignal) {
    const runner = await run({
      pgPool: urgentDb.$client,
      taskList: Object.fromEntries(tasks),
      preset: { worker: WORKER_OPTIONS },
      parsedCronItems: [],
      noHandleSignals: true,
      logger: new Logger(() => (_level, message) => log.debug(message)),
    });
    const stop = () => void runner.stop().catch(() => undefined);
    if (signal.aborted) stop();
    signal.addEventListener('abort', stop);
    // A runner that gives up with other jobs under way may never settle its promise.
    const gaveUp = once(runner.events, 'pool:fatalError').then(stop);
    await Promise.race([runner.promise, gaveUp]).finally(() => signal.removeEventListener('abort', stop));
  }
  return { name: `run ${name} jobs`, restMs: 1_000, run: runUntil };
}
