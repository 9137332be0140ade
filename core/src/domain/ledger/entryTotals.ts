import type {Money} from '../records/fields';
import type {Job, Payment} from '../records/records';

/** Jobs and payments added up, kind by kind. */
export interface EntryTotals {
  billed: Money;
  openingDebt: Money;
  refunded: Money;
  received: Money;
  openingCredit: Money;
  writtenOff: Money;
}

const JOB_TOTALS = {
  work: 'billed',
  opening: 'openingDebt',
  refund: 'refunded',
} as const;
const PAYMENT_TOTALS = {
  payment: 'received',
  opening: 'openingCredit',
  write_off: 'writtenOff',
} as const;

export function entryTotals({
  jobs = [],
  payments = [],
}: {
  jobs?: readonly Job[];
  payments?: readonly Payment[];
}): EntryTotals {
  const totals = {
    billed: 0,
    openingDebt: 0,
    refunded: 0,
    received: 0,
    openingCredit: 0,
    writtenOff: 0,
  };
  for (const {kind, amount} of jobs) totals[JOB_TOTALS[kind]] += amount;
  for (const {kind, amount} of payments) totals[PAYMENT_TOTALS[kind]] += amount;
  return totals;
}

export function sumOfJobs({billed, openingDebt, refunded}: EntryTotals): Money {
  return billed + openingDebt + refunded;
}

export function sumOfPayments({
  received,
  openingCredit,
  writtenOff,
}: EntryTotals): Money {
  return received + openingCredit + writtenOff;
}
