import type {FastifyReply, FastifyRequest} from 'fastify';
import {pino, type DestinationStream, type Logger} from 'pino';

/** Leaves out the message and details, where pg and SMTP quote users' data. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return {type: typeof error};
  const {stack = '', message} = error;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: stack.replace(message, '').match(/(?<=^ {4})at .+/gm),
  };
}

export function createLogger(
  level: string,
  output?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: describeError}}, output);
}

/** Names the route and not the address, which can hold a search. */
export async function logReply(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
}
