import {
  changeEmailRequestSchema,
  confirmEmailRequestSchema,
  emailCodeRequestSchema,
} from '@ustapad/core/contract/auth';
import type {FastifyInstance} from 'fastify';

import {requireSignedIn} from '../auth/guards';
import {parseInput} from '../http/parseInput';
import {preferredLanguage} from '../http/preferredLanguage';
import type {Services} from '../services';

export async function emailRoutes(
  app: FastifyInstance,
  {account, emails, sessions}: Services,
): Promise<void> {
  app.addHook('onRequest', requireSignedIn(sessions));

  app.post('/account/email/code', async (request, reply) => {
    const {language = preferredLanguage(request)} = parseInput(
      emailCodeRequestSchema,
      request.body,
    );
    const {ownerId, email} = await account.accountOf(request.caller);
    await emails.mailCode(ownerId, email, language);
    return reply.code(204).send();
  });

  app.post('/account/email', async (request, reply) => {
    const {
      email,
      password,
      language = preferredLanguage(request),
    } = parseInput(changeEmailRequestSchema, request.body);
    const {ownerId} = await account.prove(request.caller, {password});
    await emails.mailCode(ownerId, email, language);
    return reply.code(204).send();
  });

  app.post('/account/email/confirm', async ({caller, body}, reply) => {
    const {email, code} = parseInput(confirmEmailRequestSchema, body);
    await emails.confirm(await account.accountOf(caller), email, code);
    return reply.code(204).send();
  });
}
