import {createYielder} from '../../../data/scheduling';
import {progressOfPlans} from '../../../domain/installments/planProgress';
import type {Book} from '../../../domain/ledger/book';
import {perCollection} from '../../../domain/records/collections';
import type {Id} from '../../../domain/records/fields';
import type {Collection} from '../../../domain/records/records';
import {nextReceiptNoAfter} from './format';

const UNPAID = {paidAmount: 0, status: 'pending'};

/** The values that a backup shows on a record, though the app works them out and never stores them. */
export async function workedOutFields({
  records,
  ledgers,
  today,
}: Book): Promise<Record<Collection, Map<Id, object>>> {
  const fields = perCollection(() => new Map<Id, object>());
  for (const {id, nextReceiptNo} of records.settings.values()) {
    fields.settings.set(id, {
      nextReceiptNo: nextReceiptNoAfter(
        records.payments.values(),
        nextReceiptNo,
      ),
    });
  }
  for (const id of records.installments.keys())
    fields.installments.set(id, UNPAID);

  const yieldIfSlow = createYielder();
  for (const ledger of [...ledgers.values()]) {
    for (const progress of progressOfPlans(ledger, today)) {
      fields.installmentPlans.set(progress.plan.id, {status: progress.status});
      for (const {id, paidAmount, status} of progress.rows)
        fields.installments.set(id, {paidAmount, status});
      await yieldIfSlow();
    }
  }
  return fields;
}
