import type {FastifyRequest} from 'fastify';
import ipaddr from 'ipaddr.js';

import type {AccessTokens} from './AccessTokens';
import type {Claimant, RateLimiter, RateLimitName} from './RateLimiter';
import type {Caller} from './session.repository';
import type {SessionService} from './session.service';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `identifyCaller`. */
    caller: Caller;
  }
}

type Guard = (request: FastifyRequest) => Promise<void>;

export function identifyCaller(accessTokens: AccessTokens): Guard {
  return async request => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    request.caller = await accessTokens.read(token ?? '');
  };
}

export function requireSignedIn(sessions: SessionService): Guard {
  return request => sessions.requireSignedIn(request.caller);
}

export function limitByAddress(
  limiter: RateLimiter,
  name: RateLimitName,
): Guard {
  return async request => {
    await limiter.count(name, networkOf(request.ip));
  };
}

export function claimantOf(request: FastifyRequest, email: string): Claimant {
  return {email, network: networkOf(request.ip)};
}

/** An IPv6 subscriber has a whole /64 of addresses, so those count as one. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
