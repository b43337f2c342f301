import type { FastifyInstance } from 'fastify';
import { ApiError } from './errors';

export const BODY_LIMIT_BYTES = 256 * 1024;

/**
 * Every body is JSON, whatever type a client gives it, and no body is the same as `{}`.
 * No cookie signs a request, so a form on another site gains nothing by this.
 */
export function readBodiesAsJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, text: string, done) => {
    if (text.trim() === '') return done(null, undefined);
    void parseJson(request, text, (error, body) => done(error && new ApiError('invalid_json'), body));
  });
  app.addHook('preValidation', async (request) => {
    request.body ??= {};
  });
}
