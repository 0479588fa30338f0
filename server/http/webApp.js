import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import { notFound } from '../access/visibility.js';

export const BUILT_WEB_APP = fileURLToPath(new URL('../../app/dist', import.meta.url));

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** The browser app under /app/. It routes its own pages, so every path that isn't a file gets its index. */
export default async function webApp(app, { webDir }) {
  await app.register(helmet, {
    // Upgrading requests would break a plant that is tried over plain HTTP on localhost.
    contentSecurityPolicy: {
      directives: { upgradeInsecureRequests: null, imgSrc: ["'self'", 'data:', 'blob:'] },
    },
  });
  await app.register(serveFiles, {
    root: webDir,
    redirect: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !extname(request.url.split('?')[0]) && !request.sentIndex;
    if (!isPage) throw notFound('page');
    request.sentIndex = true;
    return reply.sendFile('index.html');
  });
}
