import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type Logger } from 'pino';

/** Keeps only what is safe: errors carry queries' parameters, rows and requests, any of which may be secret. */
export function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { ...describeError(error.cause), query: error.query.slice(0, 200) };
  if (typeof error !== 'object' || error === null) return { message: String(error) };
  const { name, message, stack, code, cause } = error as NodeJS.ErrnoException;
  if (cause instanceof DrizzleQueryError && message === cause.message) return describeError(cause);
  return { type: name, message, code, stack, cause: cause === undefined ? undefined : describeError(cause) };
}

const MOST_UNWRITTEN_BYTES = 8_000_000;

/** JSON lines on standard output. A reader that stalls loses lines rather than holding up a close. */
export const createLog = (name: string, level: string): Logger =>
  pino(
    {
      name,
      level,
      serializers: { err: describeError },
      redact: ['password', '*.password', 'token', '*.token'],
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    pino.destination({ sync: false, maxLength: MOST_UNWRITTEN_BYTES }),
  );

/** One account's or request's stray promise is no reason to leave all the others unguarded. */
export function logStrayRejections(): void {
  const log = createLog('process', 'error');
  process.on('unhandledRejection', (error) => log.error({ err: error }, 'Unhandled rejection'));
}
