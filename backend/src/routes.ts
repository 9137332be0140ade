import type {FastifyInstance} from 'fastify';

import {accountRoutes} from './account/account.routes';
import {emailRoutes} from './account/email.routes';
import {authRoutes} from './auth/auth.routes';
import {identifyCaller} from './auth/guards';
import {resetRoutes} from './auth/reset.routes';
import {queueLargeBodies} from './http/bodyBudget';
import {healthRoutes} from './http/health.routes';
import {mediaRoutes} from './media/media.routes';
import {operatorRoutes} from './operator/operator.routes';
import type {Services} from './services';
import {linkRoutes} from './statementLinks/link.routes';
import {pageRoutes} from './statementLinks/page.routes';
import type {Store} from './store';
import {syncRoutes} from './sync/sync.routes';

async function ownerRoutes(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  app.decorateRequest('caller');
  app.addHook('onRequest', identifyCaller(services.accessTokens));
  queueLargeBodies(app);
  app.register(accountRoutes, services);
  app.register(emailRoutes, services);
  app.register(syncRoutes, services);
  app.register(mediaRoutes, services);
  app.register(linkRoutes, services);
}

export async function apiRoutes(
  app: FastifyInstance,
  {services, store}: {services: Services; store: Store},
): Promise<void> {
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  app.register(healthRoutes, {store});
  app.register(authRoutes, services);
  app.register(resetRoutes, services);
  app.register(pageRoutes, services);
  app.register(operatorRoutes, services);
  app.register(ownerRoutes, services);
}
