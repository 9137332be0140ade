import {createHash, randomBytes} from 'node:crypto';

import {idField} from '@ustapad/core/domain/records/fields';
import * as v from 'valibot';

import type {Secret} from './Secret';
import type {Caller} from './session.repository';

function tokenOf({ownerId, sessionId}: Caller, proof: string): string {
  return `${ownerId}.${sessionId}.${proof}`;
}

export function firstRefreshToken(caller: Caller): string {
  return tokenOf(caller, randomBytes(32).toString('base64url'));
}

/** Always the same for one token, so a repeated refresh gets the same reply. */
export function nextRefreshToken(
  caller: Caller,
  token: string,
  secret: Secret,
): string {
  return tokenOf(caller, secret.digest('next refresh token', token));
}

export function hashRefreshToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** The session that a token claims to belong to. */
export function claimedCaller(token: string): Caller | undefined {
  const [ownerId, sessionId] = token.split('.');
  return v.is(idField, ownerId) && v.is(idField, sessionId)
    ? {ownerId, sessionId}
    : undefined;
}
