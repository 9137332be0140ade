import {settleWithPlan} from '../installments/planDebts';
import {currentPlan, installmentsOf} from '../installments/plans';
import type {Day} from '../records/fields';
import type {
  Installment,
  InstallmentPlan,
  Job,
  Payment,
} from '../records/records';
import {sumOf} from '../values/money';
import {oldestFirst} from '../values/order';
import {
  type Debt,
  type Due,
  jobDebt,
  settleInOrder,
  settleLinkedJobs,
} from './debts';

interface DueRecords {
  jobs: readonly Job[];
  payments: readonly Payment[];
  plans: readonly InstallmentPlan[];
  installments: readonly Installment[];
}

/** Every job and current installment, paid or not. */
export function settledDebts(records: DueRecords): Debt[] {
  const {payments} = records;
  const jobs = records.jobs.map(jobDebt).sort(oldestFirst);
  const plan = currentPlan(records);
  if (plan) {
    const schedule = installmentsOf(records, plan);
    return settleWithPlan(jobs, {plan, schedule, payments});
  }
  settleInOrder(jobs, sumOf(settleLinkedJobs(jobs, payments)));
  return jobs;
}

function earliestDueFirst(a: Debt, b: Debt): number {
  if (a.dueDate === b.dueDate) return oldestFirst(a, b);
  if (a.dueDate === null) return 1;
  return b.dueDate === null || a.dueDate < b.dueDate ? -1 : 1;
}

/** What a customer still owes, and by when. It adds up to their debt. */
export function openDues(records: DueRecords): Due[] {
  return settledDebts(records)
    .filter(debt => debt.amount > 0)
    .sort(earliestDueFirst)
    .map(({source, id, dueDate, amount}) => ({source, id, dueDate, amount}));
}

export function isLate({dueDate}: Pick<Due, 'dueDate'>, today: Day): boolean {
  return dueDate !== null && dueDate < today;
}
