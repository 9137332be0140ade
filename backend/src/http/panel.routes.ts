import {join, sep} from 'node:path';

import staticFiles from '@fastify/static';
import type {FastifyInstance} from 'fastify';

/** The panel's own router draws these paths, and everything under them. */
const PAGES = [
  '/customers',
  '/jobs',
  '/payments',
  '/reports',
  '/activity',
  '/upcoming',
  '/settings',
  '/sign-in',
  '/register',
  '/reset-password',
];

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

  for (const path of PAGES.flatMap(page => [page, `${page}/*`])) {
    app.get(path, (_request, reply) => reply.sendFile('index.html'));
  }
}
