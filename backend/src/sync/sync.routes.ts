import {
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pushRequestSchema,
  receiptRequestSchema,
} from '@ustapad/core/contract/sync';
import type {FastifyInstance} from 'fastify';

import {SECOND} from '../clock';
import {parseInput} from '../http/parseInput';
import {limitLargeReplies} from '../http/replyBudget';
import type {Services} from '../services';
import {screenChanges} from './screenChanges';
import {Wait} from './Wait';

/** These need no `requireSignedIn`: the book repository checks the session. */
export async function syncRoutes(
  app: FastifyInstance,
  {pulls, pushes, receipts, queue}: Services,
): Promise<void> {
  limitLargeReplies(app);
  const waits = new Set<Wait>();
  app.addHook('preClose', async () => waits.forEach(wait => wait.end()));

  app.get('/sync', async ({caller, query}, reply) => {
    const {wait: seconds, ...wanted} = parseInput(pullQuerySchema, query);
    const wait = new Wait(app.isClosing() ? 0 : seconds * SECOND);
    waits.add(wait);
    reply.raw.once('close', () => wait.end());
    try {
      const json = await pulls.pull(caller, wanted, wait);
      reply.type('application/json; charset=utf-8');
      return json;
    } finally {
      wait.end();
      waits.delete(wait);
    }
  });

  app.post('/sync', {bodyLimit: MAX_PUSH_BYTES}, request => {
    const {caller} = request;
    const {changes, sender} = parseInput(pushRequestSchema, request.body);
    const screened = screenChanges(changes);
    // Only what is valid stays in memory while the push waits for its turn.
    request.body = undefined;
    return queue.run(caller.ownerId, () =>
      pushes.push(caller, screened, sender),
    );
  });

  app.post('/receipts', ({caller, body}) => {
    const {paymentId} = parseInput(receiptRequestSchema, body);
    return queue.run(caller.ownerId, () =>
      receipts.numberFor(caller, paymentId),
    );
  });
}
