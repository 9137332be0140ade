import helmet from '@fastify/helmet';
import {MAX_PUSH_CHANGES} from '@ustapad/core/contract/sync';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';

import {sweeper} from './auth/sweeper';
import {MINUTE} from './clock';
import {allowCompression} from './http/compression';
import {drainOnClose} from './http/draining';
import {refuseUnknownRoute, replyWithError} from './http/errorReplies';
import {limitJsonValues} from './http/jsonValues';
import {logReply} from './http/logging';
import {panelRoutes} from './http/panel.routes';
import {securityHeaders} from './http/securityHeaders';
import {apiRoutes} from './routes';
import {createServices, type ServiceOptions} from './services';

/** The largest usual change is a job: about 15 fields, 10 photos and 50 lines of three values. */
const MAX_VALUES_PER_CHANGE = 300;

export interface AppOptions extends ServiceOptions {
  logger?: FastifyBaseLogger;
  /** Addresses or ranges whose `X-Forwarded-*` headers are believed. */
  trustedProxies?: string[];
  /** The absolute path of the built web panel. */
  panelFolder?: string;
}

export function buildApp(options: AppOptions): FastifyInstance {
  const {store, panelFolder} = options;
  const services = createServices(options);
  const hasGoogle = services.google.webClientId !== null;
  const app = Fastify({
    loggerInstance: options.logger,
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: options.trustedProxies,
    bodyLimit: 16 * 1024,
    requestTimeout: 5 * MINUTE,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });

  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(refuseUnknownRoute);
  app.addHook('onResponse', logReply);
  drainOnClose(app);
  app.register(helmet, securityHeaders(hasGoogle));
  allowCompression(app);
  limitJsonValues(app, MAX_PUSH_CHANGES * MAX_VALUES_PER_CHANGE);

  app.register(apiRoutes, {services, store});
  if (panelFolder) app.register(panelRoutes, {folder: panelFolder});
  app.register(sweeper, services);
  return app;
}
