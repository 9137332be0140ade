import {fieldChange} from '../../../domain/activity/fieldChanges';
import {joinDetails} from '../../../domain/customers/joinDetails';
import {jobsOf} from '../../../domain/installments/plans';
import type {Ledger} from '../../../domain/ledger/ledger';
import {repeatedOpening} from '../../../domain/ledger/openings';
import {collectionsWith} from '../../../domain/records/collections';
import type {Id} from '../../../domain/records/fields';
import {LIMITS} from '../../../domain/records/limits';
import type {InstallmentPlan} from '../../../domain/records/records';
import {lastClosed} from '../../../domain/visits/openVisits';
import {AppError} from '../../AppError';
import type {Edit} from '../../db/Edit';
import type {LocalDatabase} from '../../db/LocalDatabase';
import {logEntry} from '../ledger/logEntry';
import {idForVisit} from '../visits/visitIds';
import {logCustomer} from './customers';
import {Patches} from './Patches';

/** Gives all that the twin has to the customer who is kept, and deletes the twin. Returns its own undo. */
export async function mergeCustomers(
  db: LocalDatabase,
  keptId: Id,
  twinId: Id,
  {dropsOpening = false} = {},
): Promise<() => Promise<void>> {
  const undoing = new Patches();
  let dropped: ReturnType<typeof repeatedOpening> = null;

  await db.save(async edit => {
    const kept = edit.book.ledgers.get(keptId);
    const twin = edit.book.ledgers.get(twinId);
    if (!kept || !twin || kept === twin) throw new AppError('not_found');
    const patches = new Patches();
    patches.set(
      'customers',
      keptId,
      joinDetails(kept.customer, twin.customer, edit.book.settings.country),
    );
    patches.set('customers', twinId, {deletedAt: edit.now});
    logCustomer(edit, 'deleted', twin.customer, [
      fieldChange('mergedInto', null, kept.customer.name),
    ]);
    moveRecords(edit, patches, twinId, keptId);
    renumberOneOffVisits(edit, patches, undoing, twin, kept);

    dropped = dropsOpening ? repeatedOpening(kept, twin) : null;
    const replacements = new Map<Id, Id>();
    if (dropped) {
      const {collection, record} = dropped.repeat;
      patches.set(collection, record.id, {deletedAt: edit.now});
      logEntry(edit, 'deleted', dropped.repeat);
      replacements.set(record.id, dropped.original.record.id);
    }
    for (const ledger of [kept, twin]) relink(patches, ledger, replacements);
    await patches.apply(edit, undoing);
  });

  return () =>
    db.save(async edit => {
      await undoing.apply(edit);
      logCustomer(edit, 'restored', edit.get('customers', twinId));
      if (dropped) logEntry(edit, 'restored', dropped.repeat);
    });
}

/** Deleted ones too, so that they can still be brought back. Installments follow their plan. */
function moveRecords(edit: Edit, patches: Patches, fromId: Id, toId: Id): void {
  const records = edit.recordsOf(fromId);
  for (const collection of collectionsWith('deletedWithCustomer')) {
    if (collection === 'installments') continue;
    for (const {id} of records[collection])
      patches.set(collection, id, {customerId: toId});
  }
}

/** A one-off visit's id is made from its customer and number, so it is replaced by a copy. */
function renumberOneOffVisits(
  edit: Edit,
  patches: Patches,
  undoing: Patches,
  twin: Ledger,
  kept: Ledger,
): void {
  const taken = lastClosed(kept.closedVisits, null)?.visitNo ?? 0;
  for (const visit of twin.closedVisits) {
    if (visit.regularJobId !== null) continue;
    const copy = {
      ...visit,
      stamps: undefined,
      customerId: kept.customer.id,
      visitNo: taken + visit.visitNo,
    };
    const {id} = edit.createDerived(
      'closedVisits',
      copy,
      idForVisit(copy, 'closedVisits'),
    );
    patches.set('closedVisits', visit.id, {deletedAt: edit.now});
    undoing.set('closedVisits', id, {deletedAt: edit.now});
  }
}

/** Keeps each plan and payment to its own jobs, or to those that replace them. */
function relink(
  patches: Patches,
  ledger: Ledger,
  replacements: ReadonlyMap<Id, Id>,
): void {
  for (const {id, jobId} of ledger.payments) {
    const replacement = jobId && replacements.get(jobId);
    if (replacement) patches.set('payments', id, {jobId: replacement});
  }
  for (const plan of ledger.plans) {
    const jobIds = jobIdsOf(ledger, plan).map(id => replacements.get(id) ?? id);
    // A plan that names no job would take on the other customer's.
    patches.set(
      'installmentPlans',
      plan.id,
      jobIds.length > 0 ? {jobIds} : {status: 'cancelled'},
    );
  }
}

function jobIdsOf(ledger: Ledger, plan: InstallmentPlan): Id[] {
  if (plan.jobIds.length > 0) return plan.jobIds;
  return jobsOf(ledger, plan)
    .map(({id}) => id)
    .slice(-LIMITS.jobsPerPlan);
}
