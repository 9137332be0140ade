import {ERROR_STATUS, type ErrorReply} from '@ustapad/core/contract/errors';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

import {ApiError, SessionEnded} from '../ApiError';
import {isOutage} from '../database/outage';

type Failure = Error & Partial<Pick<FastifyError, 'statusCode'>>;

function asApiError(error: Failure): ApiError {
  if (error instanceof ApiError) return error;
  const {statusCode = 500} = error;
  if (statusCode === 413) {
    return new ApiError('too_large', 'The request is too large.');
  }
  if (statusCode < 500) {
    return new ApiError('invalid_request', 'The request cannot be read.');
  }
  return isOutage(error)
    ? new ApiError('unavailable', 'The database cannot be reached.')
    : new ApiError('server_error', 'The server failed.');
}

/**
 * A client that is still sending may miss the reply if the connection closes.
 * nginx would report 502, although it asks for the close itself. Only a gzipped
 * body that Fastify gave up on is cut off: discarding it would mean inflating it.
 */
function keepConnectionOpen(reply: FastifyReply): void {
  const isAbandonedGzip =
    reply.request.headers['content-encoding'] && reply.hasHeader('connection');
  if (!isAbandonedGzip) reply.header('connection', 'keep-alive');
}

export function replyWithError(
  error: Failure,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {code, message, retryAfterSeconds} = asApiError(error);
  const reason = error instanceof SessionEnded ? error.reason : undefined;
  const status = ERROR_STATUS[code];
  if (status >= 500) request.log.error({err: error}, message);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  keepConnectionOpen(reply);
  reply
    .code(status)
    .header('cache-control', 'no-store')
    .send({code, message, reason} satisfies ErrorReply);
}

export function refuseUnknownRoute(): never {
  throw new ApiError('not_found', 'There is no such route.');
}
