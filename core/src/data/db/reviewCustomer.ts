import type {DeletionConflict} from '../../domain/ledger/book';
import {buildLedger, type Ledger} from '../../domain/ledger/ledger';
import type {Standing} from '../../domain/ledger/standing';
import type {Day, Id, Instant} from '../../domain/records/fields';
import {isLive, type Activity} from '../../domain/records/records';
import {deletionConflict} from './deletedTogether';
import type {RecordIndex} from './RecordIndex';

export interface CustomerReview {
  customerId: Id;
  /** Absent when the customer is deleted, or has not arrived yet. */
  standing?: Standing;
  /** Also absent until their entries have been read. */
  ledger?: Ledger;
  conflict: DeletionConflict | null;
}

/** Works out all that the book shows of one customer, from their records alone. */
export function reviewCustomer(
  index: RecordIndex,
  customerId: Id,
  today: Day,
): CustomerReview {
  const customer = index.byId.customers.get(customerId);
  if (!customer) return {customerId, conflict: null};

  const records = index.recordsOf(customerId);
  const conflict = deletionConflict(customer, records);
  if (!isLive(customer)) return {customerId, conflict};

  const ledger = buildLedger(
    {
      customer,
      jobs: records.jobs.filter(isLive),
      payments: records.payments.filter(isLive),
      plans: records.installmentPlans.filter(isLive),
      installments: records.installments.filter(isLive),
      regularJobs: records.regularJobs.filter(isLive),
      closedVisits: records.closedVisits.filter(isLive),
      lastRemindedAt: lastReminder(records.activities),
    },
    today,
  );
  return {customerId, standing: ledger, ledger, conflict};
}

function lastReminder(lines: Activity[]): Instant | null {
  const times = lines
    .filter(line => line.type === 'reminder_opened' && isLive(line))
    .map(line => line.at);
  return times.sort().at(-1) ?? null;
}
