import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import type {JobChoice} from '../../domain/installments/jobChoices';
import type {Id, Money} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import {useFormat} from '../../hooks/useFormat';
import {jobTitle} from '../../i18n/jobTitle';
import type {Inputs} from '../Inputs';

const SHOWN_AT_FIRST = 5;

export interface JobTick {
  id: Id;
  title: string;
  details: string;
  amount: Money;
  isTicked: boolean;
}

/** The list of jobs to tick, as a form draws it. */
export interface JobTicks {
  rows: JobTick[];
  hiddenCount: number;
  error: string | undefined;
  toggle(id: Id): void;
  showAll(): void;
}

interface JobIdsField {
  value: Id[];
  error: string | undefined;
  onChange(jobIds: Id[]): void;
}

export function useJobTicks(
  choices: readonly JobChoice[],
  {value, error, onChange}: JobIdsField,
): JobTicks {
  const {t} = useTranslation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const onlyTickedId = value.length === 1 ? value[0] : null;
  const shown = choices.filter(
    ({job}, index) =>
      showsAll || index < SHOWN_AT_FIRST || job.id === onlyTickedId,
  );

  return {
    rows: shown.map(({job, amount, onPlans}) => {
      const day = format.day(job.date);
      return {
        id: job.id,
        title: jobTitle(job, t),
        details: onPlans > 0 ? `${day} · ${t('terms.jobStatus.inPlan')}` : day,
        amount,
        isTicked: value.includes(job.id),
      };
    }),
    hiddenCount: choices.length - shown.length,
    error,
    toggle: id =>
      onChange(
        value.includes(id)
          ? value.filter(other => other !== id)
          : [...value, id],
      ),
    showAll: () => setShowsAll(true),
  };
}

/** A plan that names no job takes over every debt, so one must be ticked when there are any. */
export function jobIdsSchema(
  {t}: Inputs,
  choices: readonly JobChoice[],
): v.GenericSchema<Id[]> {
  return v.pipe(
    v.array(v.string()),
    v.minLength(Math.min(choices.length, 1), t('installments.tickAJob')),
    v.maxLength(
      LIMITS.jobsPerPlan,
      t('installments.tooManyJobs', {max: LIMITS.jobsPerPlan}),
    ),
  );
}
