import {subtle, type webcrypto} from 'node:crypto';

import {jwtVerify, SignJWT} from 'jose';
import {LRUCache} from 'lru-cache';

import {unauthorized} from '../ApiError';
import {MINUTE, SECOND, type Clock} from '../clock';
import type {Secret} from './Secret';
import type {Caller} from './session.repository';

export const ACCESS_TOKEN_LIFE = 15 * MINUTE;

interface Claims {
  sub: string;
  sid: string;
  /** In seconds. */
  exp: number;
}

/** A token says who is calling. Only the store knows if they are signed in. */
export class AccessTokens {
  private readonly key: Promise<webcrypto.CryptoKey>;
  /** Checking the signature on every call takes a fifth of a busy server's CPU. */
  private readonly verified = new LRUCache<string, Claims>({max: 10_000});

  constructor(
    secret: Secret,
    private readonly now: Clock,
  ) {
    this.key = subtle.importKey(
      'raw',
      Buffer.from(secret.digest('access key')),
      {name: 'HMAC', hash: 'SHA-256'},
      false,
      ['sign', 'verify'],
    );
  }

  async issue({ownerId, sessionId}: Caller): Promise<string> {
    return new SignJWT({sub: ownerId, sid: sessionId})
      .setProtectedHeader({alg: 'HS256'})
      .setIssuedAt(new Date(this.now()))
      .setExpirationTime(new Date(this.now() + ACCESS_TOKEN_LIFE))
      .sign(await this.key);
  }

  async read(token: string): Promise<Caller> {
    const {sub, sid, exp} =
      this.verified.get(token) ?? (await this.verify(token));
    if (exp * SECOND <= this.now()) throw unauthorized();
    return {ownerId: sub, sessionId: sid};
  }

  private async verify(token: string): Promise<Claims> {
    try {
      const {payload} = await jwtVerify<Claims>(token, await this.key, {
        algorithms: ['HS256'],
        requiredClaims: ['exp'],
        currentDate: new Date(this.now()),
      });
      this.verified.set(token, payload);
      return payload;
    } catch {
      throw unauthorized();
    }
  }
}
