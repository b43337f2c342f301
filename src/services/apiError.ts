import { errorEnvelopeSchema } from '../../domain/envelopes';
import type { ReadFailure } from '../stores';

/** `offline` means that the app held the request back. */
type NoAnswer = 'offline' | 'network' | 'request_timeout';

export class ApiError extends Error {
  constructor(
    /** 0 when no answer came. */
    readonly status: number,
    readonly code: string,
    /** A problem code for each field path. */
    readonly fieldCodes: Record<string, string> = {},
  ) {
    super(`The API request failed: ${code}`);
    this.name = 'ApiError';
  }

  static unanswered(code: NoAnswer): ApiError {
    return new ApiError(0, code);
  }

  /** A body that is not our envelope comes from something in front of the API, such as a proxy. */
  static fromResponse(status: number, body: unknown): ApiError {
    const error = errorEnvelopeSchema.safeParse(body).data?.error;
    return new ApiError(status, error?.code ?? 'server', error?.fieldCodes);
  }
}

/** The API could not answer, as opposed to having said no. */
export const isOutage = (error: unknown): boolean =>
  error instanceof ApiError && (error.status === 0 || error.status >= 500);

export function readFailureOf(error: unknown): ReadFailure {
  if (!(error instanceof ApiError) || error.status !== 0) return 'server';
  return error.code === 'request_timeout' ? 'timeout' : 'unreachable';
}
