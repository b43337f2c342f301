import { setTimeout as delay } from 'node:timers/promises';

/** A pause between retries, which is no reason for a stopped engine's process to stay. */
export const pause = (ms: number): Promise<void> => delay(ms, undefined, { ref: false });

/** The result of `work`, or undefined if it takes too long. The work itself goes on. */
export async function within<Value>(ms: number, work: Promise<Value>): Promise<Value | undefined> {
  let timer: NodeJS.Timeout | undefined;
  try {
    return await Promise.race([
      work,
      new Promise<undefined>((resolve) => (timer = setTimeout(() => resolve(undefined), ms))),
    ]);
  } finally {
    clearTimeout(timer);
  }
}

export async function waitWhile(condition: () => boolean, atMostMs: number): Promise<void> {
  const deadline = Date.now() + atMostMs;
  while (condition() && Date.now() < deadline) await delay(20);
}
