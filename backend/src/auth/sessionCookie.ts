import type {CookieSerializeOptions} from '@fastify/cookie';
import {
  COOKIE_SESSION_HEADER,
  refreshRequestSchema,
  type SessionReply,
} from '@ustapad/core/contract/auth';
import type {FastifyReply, FastifyRequest} from 'fastify';

import {SECOND} from '../clock';
import {parseInput} from '../http/parseInput';
import {SESSION_IDLE_LIFE, type OpenSession} from './session.service';

const COOKIE = 'ustapad_session';

// The header guards against CSRF: another site cannot send it without CORS,
// which the server never allows.
function usesCookie(request: FastifyRequest): boolean {
  return COOKIE_SESSION_HEADER in request.headers;
}

function cookieOptions(request: FastifyRequest): CookieSerializeOptions {
  // `Origin` shows that the page is on HTTPS, even behind a proxy that does not say so.
  const isHttpsPage = request.headers.origin?.startsWith('https:') ?? false;
  return {
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: isHttpsPage || request.protocol === 'https',
  };
}

export function presentedRefreshToken(request: FastifyRequest): string {
  const token = usesCookie(request)
    ? request.cookies[COOKIE]
    : parseInput(refreshRequestSchema, request.body).refreshToken;
  return token ?? '';
}

/** The reply's body. For a browser, the refresh token moves to the cookie. */
export function handOver(
  reply: FastifyReply,
  session: OpenSession,
): SessionReply {
  if (!usesCookie(reply.request)) return session;
  const {refreshToken, ...body} = session;
  reply.setCookie(COOKIE, refreshToken, {
    ...cookieOptions(reply.request),
    maxAge: SESSION_IDLE_LIFE / SECOND,
  });
  return body;
}

export function clearSessionCookie(reply: FastifyReply): void {
  if (usesCookie(reply.request)) {
    reply.clearCookie(COOKIE, cookieOptions(reply.request));
  }
}
