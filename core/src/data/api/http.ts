import * as v from 'valibot';

import {COOKIE_SESSION_HEADER} from '../../contract/auth';
import {
  END_REASONS,
  ERROR_STATUS,
  type ApiErrorCode,
} from '../../contract/errors';
import {
  AppError,
  RateLimited,
  SessionRevoked,
  type ErrorCode,
} from '../AppError';
import type {Platform} from '../platform';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  /** JSON text, or a multipart form. */
  body?: string | FormData;
  accessToken?: string;
  timeoutMs?: number;
  onTimeout?(): void;
  /** Compresses a JSON body. */
  gzip?: boolean;
  signal?: AbortSignal;
}

/** What a status means when the reply is not our server's. 511 is a Wi-Fi login page. */
const PROXY_FAILURES: Record<number, ErrorCode> = {
  413: 'too_large',
  511: 'offline',
};

const errorReplySchema = v.object({
  code: v.picklist(Object.keys(ERROR_STATUS) as ApiErrorCode[]),
});

const revokedReplySchema = v.object({
  code: v.literal('session_ended'),
  reason: v.picklist(END_REASONS),
});

/** The one way to the server. It rejects only with an `AppError`. */
export async function send<Reply = void>(
  platform: Platform,
  request: ApiRequest,
): Promise<Reply> {
  const {status, headers, reply} = await exchange(platform, request);
  if (status < 300) return reply as Reply;
  if (v.is(revokedReplySchema, reply)) throw new SessionRevoked(reply.reason);
  const waitSeconds = Number(headers.get('retry-after'));
  if (status === 429 && waitSeconds > 0) throw new RateLimited(waitSeconds);
  if (v.is(errorReplySchema, reply)) throw new AppError(reply.code);
  throw new AppError(PROXY_FAILURES[status] ?? 'unavailable');
}

export function bearer(accessToken: string): Record<string, string> {
  return {authorization: `Bearer ${accessToken}`};
}

async function exchange(
  platform: Platform,
  request: ApiRequest,
): Promise<{status: number; headers: Headers; reply: unknown}> {
  const body =
    request.gzip && typeof request.body === 'string'
      ? await platform.gzipBody(request.body)
      : request.body;
  // Android's fetch has no timeout of its own.
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(() => {
    request.onTimeout?.();
    abort();
  }, request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  request.signal?.addEventListener('abort', abort);
  if (request.signal?.aborted) abort();
  try {
    const response = await platform.fetch(platform.apiUrl + request.path, {
      method: request.method,
      headers: headersFor(platform, request),
      body,
      signal: controller.signal,
    });
    const {status, headers} = response;
    if (status >= 400)
      return {
        status,
        headers,
        reply: await response.json().catch(() => undefined),
      };
    return {
      status,
      headers,
      reply: status === 204 ? undefined : await response.json(),
    };
  } catch (cause) {
    // This includes a success that is not JSON, such as a Wi-Fi login page.
    throw new AppError('offline', cause);
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abort);
  }
}

function headersFor(
  platform: Platform,
  {body, accessToken, gzip}: ApiRequest,
): Record<string, string> {
  const headers = accessToken ? bearer(accessToken) : {};
  if (typeof body === 'string') headers['content-type'] = 'application/json';
  if (platform.sessionCookie) headers[COOKIE_SESSION_HEADER] = '1';
  if (gzip) headers['Content-Encoding'] = 'gzip';
  return headers;
}
