import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ApiContext } from '../context';
import { ApiError } from '../http/errors';
import { looksLikeToken, resumeSession, type UserRow } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Opens a route to callers with no token. */
    public?: boolean;
    /** Checks its token on the connections that are kept for urgent work. */
    urgent?: boolean;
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
export function requireToken(app: FastifyInstance, { db, urgentDb }: ApiContext): void {
  app.decorateRequest('user');
  app.decorateRequest('sessionId', '');
  app.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions;
    if (config.public) return;
    const token = tokenOf(request);
    const session = token && (await resumeSession(config.urgent ? urgentDb : db, token));
    if (!session) throw new ApiError('unauthorized');
    request.user = session.user;
    request.sessionId = session.id;
  });
}
