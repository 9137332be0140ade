import type {StoredAccount} from '@ustapad/backend/account/account.repository';
import type {StoredSession} from '@ustapad/backend/auth/session.repository';
import type {Photo} from '@ustapad/backend/media/photo.repository';
import type {StoredLink} from '@ustapad/backend/statementLinks/link.repository';
import type {
  AtCursor,
  Counters,
  SentChange,
} from '@ustapad/backend/sync/book.repository';
import type {Id} from '@ustapad/core/domain/records/fields';

/** Everything that the in-memory store holds of one account. */
export interface Owner {
  account: StoredAccount;
  sessions: Map<Id, StoredSession>;
  counters: Counters;
  epoch: string;
  /** By collection and id, in cursor order. */
  records: Map<string, AtCursor<SentChange>>;
  photos: Map<string, Photo>;
  photoBytes: number;
  /** By customer. */
  links: Map<Id, StoredLink>;
}

export type Owners = Map<Id, Owner>;

const lastTurns = new WeakMap<Owner, Promise<unknown>>();

/** Stands in for the lock on the book's row. */
export function withLock<Result>(
  owner: Owner,
  work: () => Promise<Result>,
): Promise<Result> {
  const turn = Promise.resolve(lastTurns.get(owner)).then(work, work);
  lastTurns.set(owner, turn);
  return turn;
}
