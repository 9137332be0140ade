import type {Instant} from '../records/fields';
import type {Installment, InstallmentPlan, Job} from '../records/records';
import {firstEnteredFirst} from '../values/order';

export function installmentsOf(
  records: {installments: readonly Installment[]},
  plan: InstallmentPlan,
): Installment[] {
  return records.installments
    .filter(installment => installment.planId === plan.id)
    .sort((a, b) => a.seq - b.seq || firstEnteredFirst(a, b));
}

/** A plan that names no job is for those entered before it or dated by its first due day. */
export function jobsOf(
  records: {jobs: readonly Job[]},
  plan: InstallmentPlan,
): Job[] {
  const named = new Set(plan.jobIds);
  return records.jobs.filter(job =>
    named.size > 0
      ? named.has(job.id)
      : enteredBefore(job, plan) || job.date <= plan.firstDue,
  );
}

export function enteredBefore(
  record: {createdAt: Instant},
  plan: InstallmentPlan,
): boolean {
  return record.createdAt <= plan.createdAt;
}

/** Such a plan is no part of the balance. One whose named jobs were deleted is closed instead. */
export function isForNoJob(
  records: {jobs: readonly Job[]},
  plan: InstallmentPlan,
): boolean {
  return plan.jobIds.length === 0 && jobsOf(records, plan).length === 0;
}
