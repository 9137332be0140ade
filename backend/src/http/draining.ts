import type {FastifyInstance} from 'fastify';

declare module 'fastify' {
  interface FastifyInstance {
    isClosing(): boolean;
  }
}

/** Once closing has begun, each reply is its connection's last. */
export function drainOnClose(app: FastifyInstance): void {
  let isClosing = false;
  app.decorate('isClosing', () => isClosing);
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done(null, payload);
  });
}
