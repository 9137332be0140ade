import type {ApiErrorCode, EndReason} from '../contract/errors';
import type {RefusalCode} from '../contract/sync';

/** Each code has a sentence under `errors` in the translations. */
export type ErrorCode =
  | ApiErrorCode
  | RefusalCode
  | 'offline'
  | 'storage_failed'
  | 'book_not_ready'
  | 'unexpected';

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, cause?: unknown) {
    super(code, {cause});
    this.code = code;
  }
}

/** The server refused the session because of something that the owner did. */
export class SessionRevoked extends AppError {
  constructor(readonly reason: EndReason) {
    super('session_ended');
  }
}

/** The server refused for now, and said for how long. */
export class RateLimited extends AppError {
  constructor(readonly waitSeconds: number) {
    super('too_many_requests');
  }
}

export function codeOf(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
