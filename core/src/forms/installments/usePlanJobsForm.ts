import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {setPlanJobs} from '../../data/actions/installments/plans';
import {jobChoices, type JobChoice} from '../../domain/installments/jobChoices';
import {progressOfPlans} from '../../domain/installments/planProgress';
import type {Book} from '../../domain/ledger/book';
import type {Id} from '../../domain/records/fields';
import {useAccount} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';
import {jobIdsSchema, useJobTicks, type JobTicks} from './useJobTicks';

export interface PlanJobsTarget {
  customerId: Id;
  planId: Id;
}

export interface PlanJobsForm extends SavingForm<{jobIds: Id[]}> {
  jobs: JobTicks;
  hint: string;
}

/** A job that is wholly on another plan is not offered: only a new plan reschedules it. */
function startingPoint(
  {ledgers, today}: Book,
  {customerId, planId}: PlanJobsTarget,
): {jobIds: Id[]; choices: JobChoice[]} {
  const ledger = ledgers.get(customerId);
  if (!ledger) return {jobIds: [], choices: []};
  const progress = progressOfPlans(ledger, today).find(
    ({plan}) => plan.id === planId,
  );
  const jobIds = progress?.jobs.map(job => job.id) ?? [];
  const choices = jobChoices(ledger, today, jobIds).filter(
    ({job, amount, onPlans}) => amount > onPlans || jobIds.includes(job.id),
  );
  return {jobIds, choices};
}

/** Changes which jobs a plan is for. */
export function usePlanJobsForm(target: PlanJobsTarget): PlanJobsForm {
  const {t} = useTranslation();
  const {db} = useAccount();
  const [{jobIds, choices}] = useState(() =>
    startingPoint(db.state.getState(), target),
  );
  const savingForm = useSavingForm({
    defaultValues: {jobIds},
    schema: input => v.object({jobIds: jobIdsSchema(input, choices)}),
    save: async ticked => {
      if (choices.length > 0)
        await setPlanJobs(db, target.planId, ticked.jobIds);
    },
  });
  const {field, fieldState} = useController({
    control: savingForm.form.control,
    name: 'jobIds',
  });
  return {
    ...savingForm,
    hint: t(
      choices.length > 0
        ? 'installments.termsStay'
        : 'installments.noJobToChoose',
    ),
    jobs: useJobTicks(choices, {...field, error: fieldState.error?.message}),
  };
}
