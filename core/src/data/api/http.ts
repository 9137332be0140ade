import * as v from 'valibot';

import {COOKIE_SESSION_HEADER} from '../../contract/auth';
import {ERROR_STATUS, type ApiErrorCode} from '../../contract/errors';
import {AppError} from '../AppError';
import type {Platform} from '../platform';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  /** JSON text, or a multipart form. */
  body?: string | FormData;
  accessToken?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

const errorReplySchema = v.object({
  code: v.picklist(Object.keys(ERROR_STATUS) as ApiErrorCode[]),
});

/** The one way to the server. It rejects only with an `AppError`. */
export async function send<Reply = void>(
  platform: Platform,
  request: ApiRequest,
): Promise<Reply> {
  const {status, reply} = await exchange(platform, request);
  if (status < 300) return reply as Reply;
  throw new AppError(
    v.is(errorReplySchema, reply) ? reply.code : 'unavailable',
  );
}

export function bearer(accessToken: string): Record<string, string> {
  return {authorization: `Bearer ${accessToken}`};
}

async function exchange(
  platform: Platform,
  request: ApiRequest,
): Promise<{status: number; reply: unknown}> {
  // Android's fetch has no timeout of its own.
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  request.signal?.addEventListener('abort', abort);
  if (request.signal?.aborted) abort();
  try {
    const response = await platform.fetch(platform.apiUrl + request.path, {
      method: request.method,
      headers: headersFor(platform, request),
      body: request.body,
      signal: controller.signal,
    });
    const {status} = response;
    return {status, reply: status === 204 ? undefined : await response.json()};
  } catch (cause) {
    // A reply that is not JSON came from a proxy or a Wi-Fi login page.
    throw new AppError('offline', cause);
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abort);
  }
}

function headersFor(
  platform: Platform,
  {body, accessToken}: ApiRequest,
): Record<string, string> {
  const headers = accessToken ? bearer(accessToken) : {};
  if (typeof body === 'string') headers['content-type'] = 'application/json';
  if (platform.sessionCookie) headers[COOKIE_SESSION_HEADER] = '1';
  return headers;
}
