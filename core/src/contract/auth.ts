import * as v from 'valibot';

import {textField, type Id, type Instant} from '../domain/records/fields';
import {LIMITS} from '../domain/records/limits';
import {LANGUAGES} from '../domain/records/records';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAILED_CODE_DIGITS = 8;

/**
 * A browser sends this header, with any value, to have the refresh token kept
 * in an HttpOnly cookie instead of in request and reply bodies.
 */
export const COOKIE_SESSION_HEADER = 'x-cookie-session';

// Where a check has a message, it is the error code to answer with.
export const emailField = v.pipe(
  v.string(),
  v.trim(),
  // A Turkish keyboard capitalises "i" as "İ".
  v.transform(email => email.replaceAll('İ', 'i').toLowerCase()),
  v.maxLength(254, 'invalid_email'),
  v.rfcEmail('invalid_email'),
);

/** Stricter than `emailField`, which must let in accounts such as `ali@gmail`. */
export const newEmailField = v.pipe(
  emailField,
  v.regex(/\.[a-z][a-z\d-]+$/, 'invalid_email'),
  v.check(email => !/^\.|\.[.@]/.test(email), 'invalid_email'),
);

export const newPasswordField = v.pipe(
  v.string(),
  v.minLength(MIN_PASSWORD_LENGTH, 'weak_password'),
  v.maxLength(MAX_PASSWORD_LENGTH, 'weak_password'),
);

const password = v.pipe(v.string(), v.maxLength(MAX_PASSWORD_LENGTH));
const idToken = textField(1, 8192);
const deviceName = v.optional(textField(0, LIMITS.deviceName), '');
const language = v.optional(v.picklist(LANGUAGES));
const code = v.pipe(textField(1, 100), v.trim());

export const registerRequestSchema = v.object({
  email: newEmailField,
  password: newPasswordField,
  deviceName,
  language,
});
export const loginRequestSchema = v.object({
  email: emailField,
  password,
  deviceName,
});
export const googleRequestSchema = v.object({
  idToken,
  password: v.optional(password),
  deviceName,
});
export const refreshRequestSchema = v.object({
  refreshToken: v.optional(textField(1, 500)),
});
export const resetRequestSchema = v.object({
  email: emailField,
  language,
});
export const resetConfirmRequestSchema = v.object({
  email: emailField,
  code,
  password: newPasswordField,
});
export const changePasswordRequestSchema = v.object({
  currentPassword: password,
  newPassword: newPasswordField,
});
export const emailCodeRequestSchema = v.object({language});
export const changeEmailRequestSchema = v.object({
  email: newEmailField,
  password,
  language,
});
export const confirmEmailRequestSchema = v.object({email: emailField, code});
export const renameDeviceRequestSchema = v.object({
  name: textField(1, LIMITS.deviceName),
});
export const ownerProofSchema = v.union([
  v.object({password}),
  v.object({idToken}),
]);

export type OwnerProof = v.InferOutput<typeof ownerProofSchema>;

export interface Account {
  id: Id;
  email: string;
}

export interface Tokens {
  accessToken: string;
  /** Absent when the token travels in a cookie. */
  refreshToken?: string;
}

export interface SessionReply extends Tokens {
  account: Account;
}

/** `GET /auth/options` */
export interface AuthOptionsReply {
  googleClientId: string | null;
}

/** `GET /account` */
export interface AccountReply extends Account {
  isEmailConfirmed: boolean;
  hasPassword: boolean;
  hasGoogle: boolean;
}

export interface Device {
  id: Id;
  name: string;
  signedInAt: Instant;
  lastSeenAt: Instant;
  isCurrent: boolean;
}

/** `GET /account/devices` */
export interface DevicesReply {
  devices: Device[];
}
