import { setTimeout as sleep } from 'node:timers/promises';

const LONGEST_PAUSE_MS = 200;

/** Asks again until `check` neither throws nor answers false or null. */
export async function eventually<Value>(
  check: () => Value | Promise<Value>,
  timeoutMs = 30_000,
): Promise<Exclude<Value, false | null>> {
  const deadline = Date.now() + timeoutMs;
  const timedOut = new Error(`Still not so after ${timeoutMs} ms: ${check}`);
  for (let pause = 10; ; pause = Math.min(pause * 1.5, LONGEST_PAUSE_MS)) {
    try {
      const value = await check();
      if (value !== false && value !== null) return value as Exclude<Value, false | null>;
      throw timedOut;
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await sleep(pause);
  }
}

/** Reads until the value passes `test`, and answers it. A failure shows the last value read. */
export const readUntil = <Value>(
  read: () => Promise<Value>,
  test: (value: Value) => unknown,
  timeoutMs?: number,
) =>
  eventually(async () => {
    const value = await read();
    if (!test(value))
      throw new Error(`Never passed ${test}\nLast read: ${JSON.stringify(value).slice(0, 4_000)}`);
    return value;
  }, timeoutMs);
