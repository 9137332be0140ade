import {cancelPlan, reinstatePlan} from '../../data/actions/installments/plans';
import type {PlanProgress} from '../../domain/installments/planProgress';
import {useAccount} from '../useSession';

export interface PlanActions {
  /** Whether it can be cancelled, or given other jobs. */
  canChange: boolean;
  canBringBack: boolean;
  cancel(): Promise<void>;
  bringBack(): Promise<void>;
}

export function usePlanActions({plan, shownAs}: PlanProgress): PlanActions {
  const {db} = useAccount();
  return {
    // A plan that closed because its job was deleted can be given another.
    canChange: shownAs === 'active' || shownAs === 'covered',
    canBringBack: shownAs === 'cancelled',
    cancel: () => cancelPlan(db, plan.id),
    bringBack: () => reinstatePlan(db, plan.id),
  };
}
