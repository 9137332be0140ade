import cookie from '@fastify/cookie';
import {
  googleRequestSchema,
  loginRequestSchema,
  registerRequestSchema,
  type AuthOptionsReply,
} from '@ustapad/core/contract/auth';
import type {FastifyInstance} from 'fastify';

import {backgroundWork} from '../http/backgroundWork';
import {parseInput} from '../http/parseInput';
import {preferredLanguage} from '../http/preferredLanguage';
import type {Services} from '../services';
import {claimantOf, limitByAddress, networkOf} from './guards';
import {
  clearSessionCookie,
  handOver,
  presentedRefreshToken,
} from './sessionCookie';

export async function authRoutes(
  app: FastifyInstance,
  {signIn, sessions, emails, google, limiter}: Services,
): Promise<void> {
  await app.register(cookie);
  const inBackground = backgroundWork(app);
  const signIns = {onRequest: limitByAddress(limiter, 'signInsPerAddress')};
  const refreshes = {onRequest: limitByAddress(limiter, 'refreshesPerAddress')};

  app.get('/auth/options', (): AuthOptionsReply => ({
    googleClientId: google.webClientId,
  }));

  app.post('/auth/register', signIns, async (request, reply) => {
    const body = parseInput(registerRequestSchema, request.body);
    const claimant = claimantOf(request, body.email);
    const account = await signIn.register(claimant, body.password);
    const language = body.language ?? preferredLanguage(request);
    const mail = await emails.issueCode(
      account.ownerId,
      account.email,
      language,
    );
    // Registering works while the mail server is down.
    inBackground('Sending an email code', () => emails.send(mail));
    return handOver(reply, await sessions.start(account, body.deviceName));
  });

  app.post('/auth/login', signIns, async (request, reply) => {
    const body = parseInput(loginRequestSchema, request.body);
    const claimant = claimantOf(request, body.email);
    const account = await signIn.withPassword(claimant, body.password);
    return handOver(reply, await sessions.start(account, body.deviceName));
  });

  app.post('/auth/google', signIns, async (request, reply) => {
    const body = parseInput(googleRequestSchema, request.body);
    const account = await signIn.withGoogle(
      body.idToken,
      networkOf(request.ip),
      body.password,
    );
    return handOver(reply, await sessions.start(account, body.deviceName));
  });

  // A refusal leaves the cookie alone: another tab may just have renewed it.
  app.post('/auth/refresh', refreshes, async (request, reply) =>
    handOver(reply, await sessions.refresh(presentedRefreshToken(request))),
  );

  app.post('/auth/logout', refreshes, async (request, reply) => {
    await sessions.logOut(presentedRefreshToken(request));
    clearSessionCookie(reply);
    return reply.code(204).send();
  });
}
