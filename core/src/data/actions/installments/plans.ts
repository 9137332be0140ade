import {planProgress} from '../../../domain/installments/installments';
import {
  buildSchedule,
  type PlanTerms,
} from '../../../domain/installments/schedule';
import type {Id} from '../../../domain/records/fields';
import {isLive, type InstallmentPlan} from '../../../domain/records/records';
import {AppError} from '../../AppError';
import type {Edit} from '../../db/Edit';
import type {LocalDatabase} from '../../db/LocalDatabase';

/** The new plan takes the place of any that the customer has. */
export function createPlan(
  db: LocalDatabase,
  id: Id,
  customerId: Id,
  terms: PlanTerms,
): Promise<void> {
  return db.save(edit => {
    if (edit.find('installmentPlans', id)) return;
    if (terms.total < terms.count) throw new AppError('invalid_record');

    cancelUnfinishedPlans(edit, customerId);
    edit.create(
      'installmentPlans',
      {...terms, customerId, jobIds: [], status: 'active'},
      id,
    );
    buildSchedule(terms).forEach(row =>
      edit.create('installments', {...row, planId: id}),
    );
    edit.log('plan_created', {customerId, refId: id, amountAfter: terms.total});
  });
}

/** Resolves to the plans it cancelled, for `reinstatePlans` to undo. */
export function cancelPlan(db: LocalDatabase, customerId: Id): Promise<Id[]> {
  return db.save(edit => cancelUnfinishedPlans(edit, customerId));
}

export function reinstatePlans(
  db: LocalDatabase,
  planIds: readonly Id[],
): Promise<void> {
  return db.save(edit => {
    for (const id of planIds) {
      const plan = edit.put('installmentPlans', {
        ...edit.get('installmentPlans', id),
        status: 'active',
      });
      edit.log('plan_created', {
        customerId: plan.customerId,
        refId: id,
        amountAfter: plan.total,
      });
    }
  });
}

/** Applies payments to a plan from this installment on. Null undoes it. */
export function linkPayments(
  db: LocalDatabase,
  paymentIds: readonly Id[],
  installmentId: Id | null,
): Promise<void> {
  return db.save(edit => {
    for (const id of paymentIds) {
      edit.put('payments', {
        ...edit.get('payments', id),
        jobId: null,
        installmentId,
      });
    }
  });
}

/** There can be two, if two offline phones each made one. A completed plan stays completed. */
function cancelUnfinishedPlans(edit: Edit, customerId: Id): Id[] {
  const plans = edit
    .recordsOf(customerId)
    .installmentPlans.filter(
      plan =>
        isLive(plan) && plan.status === 'active' && !isCompleted(edit, plan),
    );
  for (const plan of plans) {
    edit.put('installmentPlans', {...plan, status: 'cancelled'});
    edit.log('plan_cancelled', {
      customerId,
      refId: plan.id,
      amountBefore: plan.total,
    });
  }
  return plans.map(plan => plan.id);
}

function isCompleted({book}: Edit, plan: InstallmentPlan): boolean {
  const ledger = book.ledgers.get(plan.customerId);
  return (
    ledger !== undefined &&
    planProgress(ledger, plan, book.today).status === 'completed'
  );
}
