import {linkRequestSchema} from '@ustapad/core/contract/statementLinks';
import {idField} from '@ustapad/core/domain/records/fields';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import * as v from 'valibot';

import {requireSignedIn} from '../auth/guards';
import {parseInput} from '../http/parseInput';
import type {Services} from '../services';
import type {LinkKey} from './link.repository';

const ROUTE = '/statement-links/:customerId';
const paramsSchema = v.object({customerId: idField});

function keyOf({caller, params}: FastifyRequest): LinkKey {
  return {ownerId: caller.ownerId, ...parseInput(paramsSchema, params)};
}

/** The owner's side of statement links. */
export async function linkRoutes(
  app: FastifyInstance,
  {links, sessions}: Services,
): Promise<void> {
  app.addHook('onRequest', requireSignedIn(sessions));

  app.get(ROUTE, async request => links.status(keyOf(request)));

  app.post(ROUTE, async request =>
    links.share(keyOf(request), parseInput(linkRequestSchema, request.body)),
  );

  app.delete(ROUTE, async (request, reply) => {
    await links.stop(keyOf(request));
    return reply.code(204).send();
  });
}
