import { setTimeout as delay } from 'node:timers/promises';

/** A pause between retries, which is no reason for a stopped engine's process to stay. */
export const pause = (ms: number): Promise<void> => delay(ms, undefined, { ref: false });

export async function waitWhile(condition: () => boolean, atMostMs: number): Promise<void> {
  const deadline = Date.now() + atMostMs;
  while (condition() && Date.now() < deadline) await delay(20);
}
