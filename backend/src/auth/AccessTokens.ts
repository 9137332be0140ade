import {subtle, type webcrypto} from 'node:crypto';

import {jwtVerify, SignJWT} from 'jose';

import {unauthorized} from '../ApiError';
import {MINUTE, type Clock} from '../clock';
import type {Secret} from './Secret';
import type {Caller} from './session.repository';

export const ACCESS_TOKEN_LIFE = 15 * MINUTE;

interface Claims {
  sub: string;
  sid: string;
}

/** A token says who is calling. Only the store knows if they are signed in. */
export class AccessTokens {
  private readonly key: Promise<webcrypto.CryptoKey>;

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
    try {
      const {payload} = await jwtVerify<Claims>(token, await this.key, {
        algorithms: ['HS256'],
        requiredClaims: ['exp'],
        currentDate: new Date(this.now()),
      });
      return {ownerId: payload.sub, sessionId: payload.sid};
    } catch {
      throw unauthorized();
    }
  }
}
