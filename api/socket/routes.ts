import type { WebsocketPluginOptions } from '@fastify/websocket';
import { looksLikeToken } from '../auth/sessions';
import type { Routes } from '../context';

const MESSAGE_LIMIT_BYTES = 1_024;

export const socketOptions: WebsocketPluginOptions = {
  options: {
    maxPayload: MESSAGE_LIMIT_BYTES,
    // A browser insists that one of its offers is chosen. A name such as `bearer` saves echoing the token.
    handleProtocols: ([...offered]) => offered.find((name) => !looksLikeToken(name)) ?? offered[0] ?? false,
  },
  // A client's fault, such as an oversized message. `ws` is already closing the socket with the reason.
  errorHandler: (error, _socket, request) => request.log.info({ err: error }, 'A socket broke'),
};

export const socketRoutes: Routes = async (app, { sockets }) => {
  app.get('/ws', { websocket: true }, (socket, { user, sessionId }) =>
    sockets.accept(socket, { userId: user.id, sessionId }),
  );
};
