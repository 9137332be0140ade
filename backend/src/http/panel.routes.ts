import {join, sep} from 'node:path';

import staticFiles from '@fastify/static';
import type {FastifyInstance} from 'fastify';

import {refuseUnknownRoute} from './errorReplies';

const FOREVER = 'public, max-age=31536000, immutable';

export async function panelRoutes(
  app: FastifyInstance,
  {folder}: {folder: string},
): Promise<void> {
  // The name of each file in here holds a hash of its content.
  const hashedFolder = join(folder, 'assets') + sep;

  await app.register(staticFiles, {
    root: folder,
    wildcard: false,
    cacheControl: false,
    setHeaders(reply, path) {
      const isHashed = path.startsWith(hashedFolder);
      reply.header('cache-control', isHashed ? FOREVER : 'no-cache');
    },
  });

  // The panel's own router knows its pages, so a browser gets the panel at any
  // other address. API calls and missing files do not ask for HTML.
  app.get('/*', (request, reply) =>
    request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : refuseUnknownRoute(),
  );
}
