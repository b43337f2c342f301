import { existsSync } from 'node:fs';
import path from 'node:path';
import type { FastifyHelmetOptions } from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { ApiError } from './errors';

const PAGE = 'index.html';

/** The export puts a hash of the content into the names of bundles and assets. */
const FINGERPRINT = /[.-][0-9a-f]{32}[.@]/;

export const securityHeaders: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    directives: {
      connectSrc: ["'self'", 'data:', 'blob:', 'https://notify.bugsnag.com', 'https://sessions.bugsnag.com'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      // The app loads nothing from another origin, and this would break it on a plain-HTTP private network.
      upgradeInsecureRequests: null,
    },
  },
};

export const webApp: FastifyPluginAsync<{ root: string }> = async (app, { root }) => {
  // A server for phones alone needs no web build.
  const isBuilt = existsSync(path.join(root, PAGE));
  if (!isBuilt) app.log.info({ root }, 'There is no web build to serve');

  await app.register(fastifyStatic, {
    root,
    suppressWarning: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(reply, file) {
      const lasting = FINGERPRINT.test(path.basename(file));
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  // A screen's URL gets the app. A missing file stays missing, or a browser would run HTML as a script.
  app.setNotFoundHandler((request, reply) => {
    const [pathname = ''] = request.url.split('?');
    const isScreen = ['GET', 'HEAD'].includes(request.method) && path.extname(pathname) === '';
    if (!isScreen || !isBuilt) throw new ApiError('not_found');
    return reply.sendFile(PAGE);
  });
};
