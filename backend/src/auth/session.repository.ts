import type {EndReason} from '@ustapad/core/contract/errors';
import type {Id} from '@ustapad/core/domain/records/fields';

/** One signed-in device of one account. */
export interface Caller {
  ownerId: Id;
  sessionId: Id;
}

export interface Rotation {
  tokenHash: string;
  previousTokenHash: string;
  lastSeenAt: Date;
}

export interface StoredSession extends Caller {
  deviceName: string;
  tokenHash: string;
  previousTokenHash: string | null;
  signedInAt: Date;
  lastSeenAt: Date;
}

/** Names no account, so it can outlive a deleted one. */
export interface EndedSession {
  tokenHash: string;
  reason: EndReason;
  endedAt: Date;
}

export interface SessionRepository {
  /** Does nothing if the account is gone. */
  add(session: StoredSession): Promise<void>;
  find(caller: Caller): Promise<StoredSession | undefined>;
  list(ownerId: Id): Promise<StoredSession[]>;
  /** Does nothing unless `previousTokenHash` is still the current hash. */
  rotate(caller: Caller, rotation: Rotation): Promise<void>;
  rename(caller: Caller, deviceName: string): Promise<void>;
  /** False if there was no such session. */
  remove(caller: Caller): Promise<boolean>;
  removeUnseenSince(time: Date): Promise<void>;
  /** Replaces what was remembered of the same tokens. */
  rememberEnded(ended: EndedSession[]): Promise<void>;
  findEnded(tokenHash: string): Promise<EndedSession | undefined>;
  forgetEndedBefore(time: Date): Promise<void>;
}
