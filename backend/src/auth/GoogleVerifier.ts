import {emailField} from '@ustapad/core/contract/auth';
import {textField} from '@ustapad/core/domain/records/fields';
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import * as v from 'valibot';

import {ApiError} from '../ApiError';
import type {Clock} from '../clock';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export interface GoogleSettings {
  /** The web client's id comes first. None turns Google sign-in off. */
  clientIds: string[];
  keys: JWTVerifyGetKey;
}

/** Fetched again every ten minutes, and sooner when a token names a new key. */
export function publishedKeys(url = GOOGLE_KEYS_URL): JWTVerifyGetKey {
  return createRemoteJWKSet(new URL(url));
}

const identitySchema = v.object({
  sub: textField(1, 255),
  email: emailField,
  email_verified: v.literal(true),
});

export type GoogleIdentity = v.InferOutput<typeof identitySchema>;

export function invalidGoogleToken(): ApiError {
  return new ApiError('invalid_google_token', 'The ID token was refused.');
}

export class GoogleVerifier {
  constructor(
    private readonly settings: GoogleSettings,
    private readonly now: Clock,
  ) {}

  get webClientId(): string | null {
    return this.settings.clientIds[0] ?? null;
  }

  async verify(idToken: string): Promise<GoogleIdentity> {
    if (this.webClientId === null) throw invalidGoogleToken();
    try {
      const {payload} = await jwtVerify(idToken, this.findKey, {
        algorithms: ['RS256'],
        issuer: ISSUERS,
        audience: this.settings.clientIds,
        requiredClaims: ['exp'],
        currentDate: new Date(this.now()),
      });
      return v.parse(identitySchema, payload);
    } catch (error) {
      throw error instanceof ApiError ? error : invalidGoogleToken();
    }
  }

  private readonly findKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await this.settings.keys(header, token);
    } catch (error) {
      const isTokensFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokensFault
        ? invalidGoogleToken()
        : new ApiError('unavailable', "Google's keys cannot be reached.");
    }
  };
}
