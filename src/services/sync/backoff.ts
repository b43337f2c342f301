const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 10_000;

/** Retries after ever longer waits, with jitter so that clients do not all return at the same moment. */
export function createBackoff(retry: () => void) {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = () => clearTimeout(timer);
  return {
    cancel,
    schedule() {
      cancel();
      const delay = Math.min(FIRST_DELAY_MS * 2 ** failures++, LONGEST_DELAY_MS);
      timer = setTimeout(retry, delay * (0.5 + Math.random() / 2));
    },
    reset() {
      cancel();
      failures = 0;
    },
  };
}
