import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { problemCodeOf, type FieldProblems } from '../../domain/problems';
import { ApiError } from './errors';

/** Whatever goes wrong in a request, the answer has the one error shape. */

/** A network fault, or PostgreSQL's classes for a lost connection, no resources, and a shutdown or timeout. */
const OUTAGE_CODE = /^(E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_)|08|25P03|53|57|55000)/;
/** node-postgres gives its own faults no code. */
const OUTAGE_MESSAGE = /Connection terminated|trying to connect|Query read timeout|not queryable/;
const FOREIGN_KEY_VIOLATION = '23503';

function invalidInput({ validation = [], validationContext }: FastifyError): ApiError {
  const malformedId = validation.some(
    ({ instancePath, keyword }) => instancePath === '/accountId' && keyword === 'invalid_format',
  );
  if (malformedId || validationContext === 'params') return new ApiError('not_found');

  const fields: FieldProblems = {};
  for (const { instancePath, message } of validation) {
    fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= problemCodeOf(message);
  }
  return new ApiError('invalid_input', { fields });
}

export function toApiError(thrown: unknown): ApiError {
  if (thrown instanceof ApiError) return thrown;
  const error = (thrown instanceof DrizzleQueryError ? thrown.cause : thrown) as FastifyError;
  if (error.validation) return invalidInput(error);
  if (error.statusCode === 413) return new ApiError('too_large');
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('bad_request', { status: error.statusCode });
  // The user or account was deleted while this request was under way.
  if (error.code === FOREIGN_KEY_VIOLATION) return new ApiError('not_found');
  const outage = OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
  return new ApiError(outage ? 'storage_unavailable' : 'internal');
}

export function answerFailure(thrown: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const error = toApiError(thrown);
  if (error !== thrown && error.status >= 500) request.log.error({ err: thrown }, 'A request failed');
  if (error.status === 401) reply.header('www-authenticate', 'Bearer');
  if (error.status === 429 && error.details.until) {
    reply.header('retry-after', Math.ceil((Date.parse(error.details.until) - Date.now()) / 1_000));
  }
  reply.code(error.status).type('application/json').send({ error: error.toBody() });
}
