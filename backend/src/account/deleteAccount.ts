import type {Id} from '@ustapad/core/domain/records/fields';

import {rememberEnd} from '../auth/rememberEnd';
import type {Store} from '../store';

/** Deletes the account so that each of its devices erases the book too. */
export async function deleteAccount(
  store: Store,
  ownerId: Id,
  now: Date,
): Promise<void> {
  // First, because the deletion takes the sessions' token hashes with it.
  const sessions = await store.sessions.list(ownerId);
  await rememberEnd(store.sessions, sessions, 'account_deleted', now);
  await store.accounts.remove(ownerId);
  store.wakeups.announce(ownerId);
}
