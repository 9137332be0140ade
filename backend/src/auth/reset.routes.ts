import {
  resetConfirmRequestSchema,
  resetRequestSchema,
} from '@ustapad/core/contract/auth';
import type {FastifyInstance} from 'fastify';

import {backgroundWork} from '../http/backgroundWork';
import {parseInput} from '../http/parseInput';
import {preferredLanguage} from '../http/preferredLanguage';
import type {Services} from '../services';
import {claimantOf, limitByAddress} from './guards';

export async function resetRoutes(
  app: FastifyInstance,
  {reset, limiter}: Services,
): Promise<void> {
  const inBackground = backgroundWork(app);
  app.addHook('onRequest', limitByAddress(limiter, 'signInsPerAddress'));

  app.post('/auth/reset', async (request, reply) => {
    const {email, language} = parseInput(resetRequestSchema, request.body);
    await reset.admit(claimantOf(request, email));
    // Waiting for the mail would show which addresses have an account.
    inBackground('Sending a reset code', () =>
      reset.mailCode(email, language ?? preferredLanguage(request)),
    );
    return reply.code(204).send();
  });

  app.post('/auth/reset/confirm', async (request, reply) => {
    const body = parseInput(resetConfirmRequestSchema, request.body);
    const claimant = claimantOf(request, body.email);
    await reset.confirm(claimant, body.code, body.password);
    return reply.code(204).send();
  });
}
