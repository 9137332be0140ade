import {
  confirmDeletion,
  deleteRecord,
  restoreRecord,
} from '@ustapad/core/data/actions/deletion/deletion';
import type {Id} from '@ustapad/core/domain/records/fields';
import {isLive} from '@ustapad/core/domain/records/records';

import type {User} from './User';

const DELETABLE = ['customers', 'jobs', 'payments', 'groups', 'tags'] as const;

export async function deletesRecord(user: User): Promise<void> {
  const collection = user.random.pick(DELETABLE);
  const record = user.choose(collection);
  if (!record) return;
  await deleteRecord(user.db, collection, record.id);
  user.wasToldSaved(collection, record.id, {isDeleted: true});
}

export async function bringsRecordsBack(user: User): Promise<void> {
  for (const collection of DELETABLE) {
    const record = user.choose(collection, candidate => !isLive(candidate));
    if (!record) continue;
    await restoreRecord(user.db, collection, record.id);
    user.wasToldSaved(collection, record.id, {isDeleted: false});
  }
}

export async function deletesCustomerAndUndoes(user: User): Promise<void> {
  const customer = user.choose('customers');
  if (!customer) return;
  // Between writes, since a download is counted before memory shows it.
  const {before, downloads} = await user.db.storage.exclusively(async () => ({
    before: liveEntriesOf(user, customer.id),
    downloads: user.phone.business.journal.downloads,
  }));

  await deleteRecord(user.db, 'customers', customer.id);
  await restoreRecord(user.db, 'customers', customer.id);

  const after = liveEntriesOf(user, customer.id);
  const wasUndisturbed = user.phone.business.journal.downloads === downloads;
  if (wasUndisturbed && !before.every(id => after.includes(id)))
    user.complain(`did not get every entry of ${customer.id} back with Undo`);
}

export async function settlesConflict(user: User): Promise<void> {
  const [conflict] = user.db.state.getState().conflicts;
  if (!conflict) return;
  if (user.world.timeline.chance(50))
    await confirmDeletion(user.db, conflict.customer.id);
  else await restoreRecord(user.db, 'customers', conflict.customer.id);
}

function liveEntriesOf(user: User, customerId: Id): Id[] {
  const {jobs, payments} = user.db.state.getState().records;
  return [...jobs.values(), ...payments.values()]
    .filter(entry => entry.customerId === customerId && isLive(entry))
    .map(entry => entry.id);
}
