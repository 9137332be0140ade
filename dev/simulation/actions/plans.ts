import {
  cancelPlan,
  createPlan,
  reinstatePlan,
  setPlanJobs,
} from '@ustapad/core/data/actions/installments/plans';
import type {Id} from '@ustapad/core/domain/records/fields';
import {FREQUENCIES, isLive} from '@ustapad/core/domain/records/records';

import type {User} from './User';

function someJobIds(user: User, customerId: Id): Id[] {
  const job = user.choose(
    'jobs',
    entry => isLive(entry) && entry.customerId === customerId,
  );
  return job ? [job.id] : [];
}

export async function makesPlan(user: User): Promise<void> {
  const customer = user.choose('customers');
  if (!customer) return;
  const id = user.random.id();
  const terms = {
    jobIds: someJobIds(user, customer.id),
    total: user.newAmount() * 3,
    count: user.random.between(2, 4),
    frequency: user.random.pick(FREQUENCIES),
    firstDue: user.someDay(),
  };
  await createPlan(user.db, id, customer.id, terms);
  user.wasToldSaved('installmentPlans', id, terms);
  user.wasToldSaved('installments', null, {planId: id, seq: terms.count});
}

export async function cancelsPlan(user: User): Promise<void> {
  const plan = user.choose('installmentPlans');
  if (!plan) return;
  if (plan.status === 'active') {
    await cancelPlan(user.db, plan.id);
    user.wasToldSaved('installmentPlans', plan.id, {status: 'cancelled'});
  }
  if (user.world.timeline.chance(50)) await reinstatePlan(user.db, plan.id);
}

export async function changesPlanJobs(user: User): Promise<void> {
  const plan = user.choose('installmentPlans');
  if (!plan) return;
  const jobIds = someJobIds(user, plan.customerId);
  await setPlanJobs(user.db, plan.id, jobIds);
  user.wasToldSaved('installmentPlans', plan.id, {jobIds});
}
