import type {Id} from '@ustapad/core/domain/records/fields';

export interface NewAccount {
  ownerId: Id;
  email: string;
  isEmailConfirmed: boolean;
  passwordHash: string | null;
  googleSubject: string | null;
  createdAt: Date;
}

export interface StoredAccount extends NewAccount {
  resetCodeHash: string | null;
  resetCodeExpiresAt: Date | null;
  emailCodeHash: string | null;
  emailCodeExpiresAt: Date | null;
}

export type AccountKey = 'ownerId' | 'email' | 'googleSubject';

export interface AccountRepository {
  /** Adds it with an empty book. False if the email or subject is taken. */
  add(account: NewAccount): Promise<boolean>;
  findBy(key: AccountKey, value: string): Promise<StoredAccount | undefined>;
  linkGoogle(ownerId: Id, googleSubject: string): Promise<void>;
  saveResetCode(ownerId: Id, hash: string, expiresAt: Date): Promise<void>;
  /** Clears the code. Of several callers at once, only one gets true. */
  takeResetCode(ownerId: Id, hash: string): Promise<boolean>;
  /** In the same step, clears the reset code and ends all other sessions. */
  setPassword(ownerId: Id, hash: string, keptSession: Id | null): Promise<void>;
  saveEmailCode(ownerId: Id, hash: string, expiresAt: Date): Promise<void>;
  /** In the same step, clears both codes. False if another account has the email. */
  setConfirmedEmail(ownerId: Id, email: string): Promise<boolean>;
  /** Removes the account with its sessions, book and photos. */
  remove(ownerId: Id): Promise<void>;
}
