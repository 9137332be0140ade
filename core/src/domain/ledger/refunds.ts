import type {Id, Money} from '../records/fields';
import type {Job, Payment} from '../records/records';
import {sumOf} from '../values/money';
import {entryTotals} from './entryTotals';
import type {Ledger} from './ledger';
import {isWriteOff, Reading} from './Reading';

type Entries = Pick<Ledger, 'jobs' | 'payments'>;

/** What the customer has paid and not had back. A write-off was never money. */
export function refundable(entries: Entries): Money {
  const {received, openingCredit, refunded} = entryTotals(entries);
  return received + openingCredit - refunded;
}

/** The part of a credit that was never money: a write-off whose debt has since been lowered or deleted. */
export function surplusWriteOff(ledger: Ledger): Money {
  if (ledger.balance >= 0) return 0;
  const {writtenOff} = entryTotals(ledger);
  if (writtenOff === 0) return 0;
  return writtenOff - sumOf(new Reading(ledger).settlements.filter(isWriteOff));
}

/** The part of a credit that the customer can expect back. */
export function overpaid(ledger: Ledger): Money {
  const credit = -ledger.balance - surplusWriteOff(ledger);
  return credit > 0 ? Math.min(credit, refundable(ledger)) : 0;
}

/** The customer's credit just before this refund was entered, or now for a new one. */
export function creditBefore({jobs, payments}: Entries, refund?: Job): Money {
  const isEarlier = ({createdAt}: Job | Payment): boolean =>
    !refund || createdAt < refund.createdAt;
  return Math.max(
    sumOf(payments.filter(isEarlier)) - sumOf(jobs.filter(isEarlier)),
    0,
  );
}

/** Those that name this job. A refund lowers the bill through one. */
export function writeOffsFor(payments: readonly Payment[], id: Id): Payment[] {
  return payments.filter(
    ({kind, jobId}) => kind === 'write_off' && jobId === id,
  );
}
