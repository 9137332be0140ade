import {
  cancelPlan,
  createPlan,
  linkPayments,
  reinstatePlans,
} from '@ustapad/core/data/actions/installments/plans';
import {FREQUENCIES, isLive} from '@ustapad/core/domain/records/records';

import type {User} from './User';

export async function makesPlan(user: User): Promise<void> {
  const customer = user.choose('customers');
  if (!customer) return;
  const id = user.random.id();
  const terms = {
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
  const ids = await cancelPlan(user.db, plan.customerId);
  ids.forEach(id =>
    user.wasToldSaved('installmentPlans', id, {status: 'cancelled'}),
  );
  if (user.world.timeline.chance(50)) await reinstatePlans(user.db, ids);
}

export async function appliesPaymentToPlan(user: User): Promise<void> {
  const plan = user.choose('installmentPlans');
  const installment = user.choose(
    'installments',
    ({planId}) => planId === plan?.id,
  );
  const payment = user.choose(
    'payments',
    entry => isLive(entry) && entry.customerId === plan?.customerId,
  );
  if (!installment || !payment) return;
  await linkPayments(user.db, [payment.id], installment.id);
  user.wasToldSaved('payments', payment.id, {installmentId: installment.id});
}
