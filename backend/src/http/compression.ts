import compress from '@fastify/compress';
import type {FastifyInstance, preParsingHookHandler} from 'fastify';

/** Fastify refuses a body past its limit, but leaves it inflating. */
const stopInflatingAfterReply: preParsingHookHandler = (
  request,
  reply,
  body,
  done,
) => {
  if (body !== request.raw) reply.raw.once('close', () => body.destroy());
  done(null, body);
};

/** For requests and replies, on every route that is added after this. */
export function allowCompression(app: FastifyInstance): void {
  app.addHook('onRoute', route => {
    route.preParsing = [route.preParsing ?? [], stopInflatingAfterReply].flat();
  });
  app.register(compress, {
    // A client gets Brotli only if it asks for it. Android's fetch does not.
    encodings: ['br', 'gzip'],
    requestEncodings: ['gzip', 'identity'],
    threshold: 1400,
    zlibOptions: {chunkSize: 64 * 1024},
  });
}
