import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorEnvelopeSchema } from '../../domain/envelopes';

const failure = errorEnvelopeSchema.describe('A refusal or a fault');

export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Holdline', version: '1' },
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  },
  transform: (operation) =>
    jsonSchemaTransform({
      ...operation,
      schema: {
        ...operation.schema,
        security: operation.route.config?.public ? [] : [{ token: [] }],
        response: { ...(operation.schema?.response as object), default: failure },
      },
    }),
};
