import type {Instant} from '../records/fields';
import type {Installment, InstallmentPlan} from '../records/records';
import {firstEnteredFirst} from '../values/order';

/**
 * The plan that counts, completed or not. When two offline phones each made
 * one, it is the newer.
 */
export function currentPlan(records: {
  plans: readonly InstallmentPlan[];
}): InstallmentPlan | null {
  const active = records.plans.filter(plan => plan.status !== 'cancelled');
  return active.sort(firstEnteredFirst).pop() ?? null;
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
