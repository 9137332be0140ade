import type {GoogleSettings} from '@ustapad/backend/auth/GoogleVerifier';
import {HOUR, SECOND} from '@ustapad/backend/clock';
import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  SignJWT,
  type GenerateKeyPairResult,
  type JWTPayload,
} from 'jose';

export const GOOGLE_CLIENT_ID = 'ustapad-dev.apps.googleusercontent.com';

/** Any other claim replaces that of a valid token. `sub` follows the email. */
export type GoogleClaims = JWTPayload & {email: string};

let generated: Promise<GenerateKeyPairResult> | undefined;

function keyPair(): Promise<GenerateKeyPairResult> {
  return (generated ??= generateKeyPair('RS256'));
}

/** A key set of this process's own, in place of the one Google publishes. */
export const localGoogle: GoogleSettings = {
  clientIds: [GOOGLE_CLIENT_ID],
  async keys(header, token) {
    const key = await exportJWK((await keyPair()).publicKey);
    return createLocalJWKSet({keys: [key]})(header, token);
  },
};

export async function signGoogleToken(
  claims: GoogleClaims,
  now: number = Date.now(),
): Promise<string> {
  return new SignJWT({
    iss: 'https://accounts.google.com',
    aud: GOOGLE_CLIENT_ID,
    sub: `google-${claims.email}`,
    email_verified: true,
    exp: Math.floor((now + HOUR) / SECOND),
    ...claims,
  })
    .setProtectedHeader({alg: 'RS256'})
    .sign((await keyPair()).privateKey);
}

/** For a browser, which would otherwise fetch Google's own script. */
export const noGoogle: GoogleSettings = {...localGoogle, clientIds: []};
