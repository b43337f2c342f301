import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { ApiContext } from './context';
import { BODY_LIMIT_BYTES } from './http/bodies';
import { ApiError } from './http/errors';
import { answerFailure } from './http/failures';
import { openApiOptions } from './http/openapi';
import { securityHeaders, webApp } from './http/webApp';
import { apiRoutes } from './routes';
import { socketOptions } from './socket/routes';

const RECEIVE_DEADLINE_MS = 30_000;
const COMPRESS_FROM_BYTES = 4_096;
const PREFLIGHT_SECONDS = 7_200;

export async function buildApp(context: ApiContext): Promise<FastifyInstance> {
  const { settings, metrics } = context;
  const app = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: RECEIVE_DEADLINE_MS,
    // A path that cannot be decoded, or an id too long for the router, names nothing.
    frameworkErrors: (_error, request, reply) => answerFailure(new ApiError('not_found'), request, reply),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerFailure);

  // The route's pattern is logged, never the URL, into which a client could put anything.
  app.addHook('onResponse', async (request, reply) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? '',
      status: reply.statusCode,
    };
    metrics.requestSeconds.observe(labels, reply.elapsedTime / 1_000);
    request.log.info({ ...labels, userId: request.user?.id, ms: Math.round(reply.elapsedTime) }, 'Request');
  });

  await app.register(websocket, socketOptions);
  await app.register(helmet, securityHeaders);
  await app.register(cors, {
    origin: settings.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'content-disposition'],
    maxAge: PREFLIGHT_SECONDS,
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: COMPRESS_FROM_BYTES,
    globalDecompression: false,
  });
  await app.register(swagger, openApiOptions);
  await app.register(apiRoutes, context);
  await app.register(webApp, { root: settings.webDir });
  return app;
}
