import * as v from 'valibot';

import type {NewPlan} from '../../data/actions/installments/plans';
import type {JobChoice} from '../../domain/installments/jobChoices';
import type {Day, Id} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import {FREQUENCIES, type Frequency} from '../../domain/records/records';
import {addMonths} from '../../domain/values/days';
import {sumOf} from '../../domain/values/money';
import type {Formatter} from '../../i18n/format';
import type {Inputs} from '../Inputs';
import {amountText} from '../ledger/paymentValues';
import {jobIdsSchema} from './useJobTicks';

export type PlanValues = {
  total: string;
  jobIds: Id[];
  count: string;
  frequency: Frequency;
  firstDue: string;
  isRounded: boolean;
};

export interface PlanFormTarget {
  customerId: Id;
  /** The one job to tick at first. Without it, every unpaid job that is on no plan is ticked. */
  jobId?: Id;
}

export function newPlanValues(
  {jobId}: PlanFormTarget,
  choices: readonly JobChoice[],
  today: Day,
  format: Formatter,
): PlanValues {
  const ticked = choices
    .filter(({job, onPlans}) => (jobId ? job.id === jobId : onPlans === 0))
    .slice(-LIMITS.jobsPerPlan);
  return {
    total: amountText(sumOf(ticked), format),
    jobIds: ticked.map(({job}) => job.id),
    count: '3',
    frequency: 'monthly',
    firstDue: addMonths(today, 1),
    isRounded: false,
  };
}

export function planSchema(
  input: Inputs,
  choices: readonly JobChoice[],
): v.GenericSchema<PlanValues, NewPlan> {
  return v.pipe(
    v.object({
      total: input.amount(),
      jobIds: jobIdsSchema(input, choices),
      count: input.wholeNumber(LIMITS.minInstallments, LIMITS.maxInstallments),
      frequency: v.picklist(FREQUENCIES),
      firstDue: input.day(),
      isRounded: v.boolean(),
    }),
    v.forward(
      v.check(
        ({total, count}) => total >= count,
        input.t('validation.totalTooSmall'),
      ),
      ['total'],
    ),
  );
}
