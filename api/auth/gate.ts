import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Database } from '../../db/client';
import { ApiError } from '../http/errors';
import { looksLikeToken, resumeSession, type UserRow } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Opens a route to callers with no token. */
    public?: boolean;
  }
  interface FastifyRequest {
    user: UserRow;
    sessionId: string;
  }
}

function tokenOf({ headers, ws }: FastifyRequest): string | undefined {
  const bearer = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (bearer || !ws) return bearer;
  // A browser cannot set a header on a WebSocket, so it offers the token as a subprotocol.
  const offered = headers['sec-websocket-protocol']?.split(',') ?? [];
  return offered.map((name) => name.trim()).find(looksLikeToken);
}

/** Closes every route of `app` that does not say it is public, before its body is read. */
export function requireToken(app: FastifyInstance, db: Database): void {
  app.decorateRequest('user');
  app.decorateRequest('sessionId', '');
  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.public) return;
    const token = tokenOf(request);
    const session = token && (await resumeSession(db, token));
    if (!session) throw new ApiError('unauthorized');
    request.user = session.user;
    request.sessionId = session.id;
  });
}
