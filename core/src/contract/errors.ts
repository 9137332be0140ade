/** Every error the API answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_email: 400,
  weak_password: 400,
  invalid_reset_code: 400,
  invalid_email_code: 400,
  /** The access token is missing, expired or signed out: refresh once. */
  unauthorized: 401,
  /** The refresh token was refused: sign in again. */
  session_ended: 401,
  wrong_credentials: 401,
  invalid_google_token: 401,
  not_found: 404,
  email_taken: 409,
  /** A password account has this address: send its password with the token. */
  google_needs_password: 409,
  too_large: 413,
  photo_too_large: 413,
  photo_quota: 413,
  not_an_image: 415,
  too_many_requests: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof ERROR_STATUS;

/** What the owner did to end a session. Each tells the device to erase the book. */
export const END_REASONS = ['account_deleted', 'device_removed'] as const;
export type EndReason = (typeof END_REASONS)[number];

/** Clients show their own translation of `code`. `message` is for whoever reads the raw reply. */
export interface ErrorReply {
  code: ApiErrorCode;
  message: string;
  /** Only with `session_ended`. */
  reason?: EndReason;
}
