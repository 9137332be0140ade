import type {ApiErrorCode, EndReason} from '@ustapad/core/contract/errors';

/** A refusal that the client is told about. The message never holds input. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export class SessionEnded extends ApiError {
  constructor(readonly reason: EndReason | undefined) {
    super('session_ended', 'Sign in again.');
  }
}

export function unauthorized(): ApiError {
  return new ApiError(
    'unauthorized',
    'The access token is missing, expired or signed out.',
  );
}

export function emailTaken(): ApiError {
  return new ApiError('email_taken', 'This email has an account.');
}

export function wrongCredentials(): ApiError {
  return new ApiError('wrong_credentials', 'The email or password is wrong.');
}
