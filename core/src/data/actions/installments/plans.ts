import {
  buildSchedule,
  type PlanTerms,
} from '../../../domain/installments/schedule';
import type {Id} from '../../../domain/records/fields';
import {AppError} from '../../AppError';
import type {LocalDatabase} from '../../db/LocalDatabase';

export interface NewPlan extends PlanTerms {
  jobIds?: Id[];
  isRounded?: boolean;
}

export function createPlan(
  db: LocalDatabase,
  id: Id,
  customerId: Id,
  {jobIds = [], isRounded = false, ...terms}: NewPlan,
): Promise<void> {
  return db.save(edit => {
    if (edit.find('installmentPlans', id)) return;
    if (terms.total < terms.count) throw new AppError('invalid_record');

    edit.create(
      'installmentPlans',
      {...terms, customerId, jobIds, status: 'active'},
      id,
    );
    buildSchedule(terms, {isRounded}).forEach(row =>
      edit.create('installments', {...row, planId: id}),
    );
    edit.log('plan_created', {customerId, refId: id, amountAfter: terms.total});
  });
}

/** The plan's total and dates stay as they are. */
export function setPlanJobs(
  db: LocalDatabase,
  id: Id,
  jobIds: Id[],
): Promise<void> {
  return db.save(edit => {
    edit.put('installmentPlans', {...edit.get('installmentPlans', id), jobIds});
  });
}

export function cancelPlan(db: LocalDatabase, id: Id): Promise<void> {
  return db.save(edit => {
    const plan = edit.get('installmentPlans', id);
    if (plan.status === 'cancelled') return;
    edit.put('installmentPlans', {...plan, status: 'cancelled'});
    edit.log('plan_cancelled', {
      customerId: plan.customerId,
      refId: id,
      amountBefore: plan.total,
    });
  });
}

export function reinstatePlan(db: LocalDatabase, id: Id): Promise<void> {
  return db.save(edit => {
    const plan = edit.get('installmentPlans', id);
    if (plan.status === 'active') return;
    edit.put('installmentPlans', {...plan, status: 'active'});
    edit.log('plan_created', {
      customerId: plan.customerId,
      refId: id,
      amountAfter: plan.total,
    });
  });
}
