import {noticePage} from '@ustapad/core/documents/statementPage/noticePage';
import {PAGE_CSS} from '@ustapad/core/documents/statementPage/pageStyles';
import type {FastifyInstance} from 'fastify';

import {limitByAddress} from '../auth/guards';
import {HTML, scriptlessPolicy} from '../http/scriptlessPage';
import type {Services} from '../services';

const PRIVATE_PAGE_HEADERS = {
  'content-security-policy': scriptlessPolicy(PAGE_CSS),
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow, noarchive',
};

/** The customer's side of a statement link. */
export async function pageRoutes(
  app: FastifyInstance,
  {links, limiter}: Services,
): Promise<void> {
  app.addHook('onRequest', limitByAddress(limiter, 'linkViewsPerAddress'));

  app.addHook('onSend', async (request, reply, payload) => {
    reply.headers(PRIVATE_PAGE_HEADERS);
    const isBrowser = request.headers.accept?.includes('text/html');
    if (reply.statusCode < 400 || !isBrowser) return payload;
    reply.type(HTML);
    return noticePage(reply.statusCode === 404 ? 'gone' : 'busy');
  });

  app.get<{Params: {token: string}}>('/s/:token', async ({params}, reply) => {
    const page = await links.page(params.token);
    return reply.type(HTML).send(page);
  });
}
