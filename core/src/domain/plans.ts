import type {Instant} from './fields';
import {firstEnteredFirst} from './order';
import type {Installment, InstallmentPlan} from './records';

/**
 * The plan that counts, completed or not. When two offline phones each made
 * one, it is the newer.
 */
export function currentPlan(records: {
  plans: readonly InstallmentPlan[];
}): InstallmentPlan | null {
  const standing = records.plans.filter(plan => plan.status !== 'cancelled');
  return standing.sort(firstEnteredFirst).pop() ?? null;
}

export function installmentsOf(
  records: {installments: readonly Installment[]},
  plan: InstallmentPlan,
): Installment[] {
  return records.installments
    .filter(installment => installment.planId === plan.id)
    .sort((a, b) => a.seq - b.seq || firstEnteredFirst(a, b));
}

export function enteredBefore(
  record: {createdAt: Instant},
  plan: InstallmentPlan,
): boolean {
  return record.createdAt <= plan.createdAt;
}
