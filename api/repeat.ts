import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Waits for `ms`, or until `signal` aborts. */
export const pause = (ms: number, signal: AbortSignal): Promise<void> =>
  sleep(ms, undefined, { signal }).catch(() => undefined);

export interface Chore {
  name: string;
  restMs: number;
  run(signal: AbortSignal): Promise<void>;
}

/** Runs a chore again and again until `signal` aborts. A failure, such as a database outage, is only logged. */
export async function repeat(chore: Chore, log: Logger, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await chore.run(signal).catch((error) => log.warn({ err: error, chore: chore.name }, 'A chore failed'));
    await pause(chore.restMs, signal);
  }
}
