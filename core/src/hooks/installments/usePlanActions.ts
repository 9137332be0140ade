import {cancelPlan, reinstatePlan} from '../../data/actions/installments/plans';
import type {PlanProgress} from '../../domain/installments/planProgress';
import {useAccount} from '../useSession';

export interface PlanActions {
  canChangeJobs: boolean;
  canCancel: boolean;
  canBringBack: boolean;
  cancel(): Promise<void>;
  bringBack(): Promise<void>;
}

export function usePlanActions({plan, shownAs}: PlanProgress): PlanActions {
  const {db} = useAccount();
  // A plan that closed because its job was deleted can be given another.
  const canChange = shownAs === 'active' || shownAs === 'covered';
  return {
    canChangeJobs: canChange,
    canCancel: canChange,
    canBringBack: shownAs === 'cancelled',
    cancel: () => cancelPlan(db, plan.id),
    bringBack: () => reinstatePlan(db, plan.id),
  };
}
