import {jobShares} from '../ledger/jobShares';
import {Reading} from '../ledger/Reading';
import type {DueRecords} from '../ledger/readingOrder';
import type {Day, Money} from '../records/fields';
import type {InstallmentPlan, Job} from '../records/records';
import {compareText, firstEnteredFirst, oldestFirst} from '../values/order';
import {
  closedAs,
  installmentRows,
  type ClosedAs,
  type InstallmentRow,
} from './installments';
import {jobsOf} from './plans';

export type PlanStatus = 'active' | 'completed' | 'cancelled';

export interface PlanProgress {
  plan: InstallmentPlan;
  /** What it is for, oldest first. */
  jobs: Job[];
  rows: InstallmentRow[];
  /** From what was paid alone, as backups give it. */
  status: PlanStatus;
  shownAs: PlanStatus | ClosedAs;
  paid: Money;
  writtenOff: Money;
  rescheduled: Money;
  unneeded: Money;
  owed: Money;
}

function progressOf(
  plan: InstallmentPlan,
  jobs: Job[],
  rows: InstallmentRow[],
): PlanProgress {
  const sum = (amountOf: (row: InstallmentRow) => Money): Money =>
    rows.reduce((total, row) => total + amountOf(row), 0);
  const amounts = {
    paid: sum(row => row.paidAmount),
    writtenOff: sum(row => row.writtenOff),
    rescheduled: sum(row => row.rescheduled),
    unneeded: sum(row => row.unneeded),
    owed: sum(row => row.owed),
  };
  // A plan can reach a device before some of its installments do.
  const isOver =
    plan.status === 'active' && rows.length >= plan.count && amounts.owed === 0;
  const isPaid = isOver && rows.every(row => row.status === 'paid');
  const status = isPaid ? 'completed' : plan.status;
  const shownAs = isOver && !isPaid ? closedAs(amounts) : status;
  return {plan, jobs, rows, status, shownAs, ...amounts};
}

/** A customer's active plans, oldest first, and then the others, newest first. */
export function progressOfPlans(
  records: DueRecords,
  today: Day,
): PlanProgress[] {
  if (records.plans.length === 0) return [];
  const reading = new Reading(records);
  const {onPlans} = jobShares(reading);

  const plans = [...records.plans].sort(firstEnteredFirst).map(plan => {
    // A plan that names no job would otherwise list those paid long before it.
    const takenOver = new Set(onPlans.get(plan.id)?.map(({jobId}) => jobId));
    const jobs = jobsOf(records, plan)
      .filter(job => plan.jobIds.length > 0 || takenOver.has(job.id))
      .sort(oldestFirst);
    return progressOf(
      plan,
      jobs,
      installmentRows(records, plan, reading, today),
    );
  });
  return [
    ...plans.filter(({shownAs}) => shownAs === 'active'),
    ...plans.filter(({shownAs}) => shownAs !== 'active').reverse(),
  ];
}

/** The installment that falls due first, of any plan. Null once no plan needs more. */
export function firstUnpaidInstallment(
  records: DueRecords,
  today: Day,
): InstallmentRow | null {
  const unpaid = progressOfPlans(records, today)
    .flatMap(({rows}) => rows)
    .filter(row => row.owed > 0);
  return unpaid.sort((a, b) => compareText(a.dueDate, b.dueDate))[0] ?? null;
}
