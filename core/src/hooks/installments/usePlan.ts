import {useMemo} from 'react';

import {
  cancelPlan,
  linkPayments,
  reinstatePlans,
} from '../../data/actions/installments/plans';
import {
  currentPlan,
  planProgress,
  type PlanProgress,
} from '../../domain/installments/installments';
import type {Ledger} from '../../domain/ledger/ledger';
import type {Money} from '../../domain/records/fields';
import type {InstallmentPlan} from '../../domain/records/records';
import {sumOf} from '../../domain/values/money';
import {useBook} from '../useBook';
import {useAccount} from '../useSession';

type Undo = () => Promise<void>;

export interface PlanView extends PlanProgress {
  plan: InstallmentPlan;
  /** Paid since the plan began, for no installment or job. */
  unlinked: Money;
  applyUnlinked(): Promise<Undo>;
  cancel(): Promise<Undo>;
}

/** What the Installments tab shows and does. Null when the customer has no plan. */
export function usePlan(ledger: Ledger): PlanView | null {
  const {db} = useAccount();
  const today = useBook(state => state.today);
  return useMemo(() => {
    const plan = currentPlan(ledger);
    if (!plan) return null;
    const progress = planProgress(ledger, plan, today);

    async function applyUnlinked(): Promise<Undo> {
      const paymentIds = progress.unlinkedPayments.map(({id}) => id);
      const firstUnpaid = progress.rows.find(row => row.status !== 'paid');
      await linkPayments(db, paymentIds, firstUnpaid?.id ?? null);
      return () => linkPayments(db, paymentIds, null);
    }

    async function cancel(): Promise<Undo> {
      const planIds = await cancelPlan(db, ledger.customer.id);
      return () => reinstatePlans(db, planIds);
    }

    return {
      ...progress,
      plan,
      unlinked: sumOf(progress.unlinkedPayments),
      applyUnlinked,
      cancel,
    };
  }, [db, ledger, today]);
}
