import {addDays} from '@ustapad/core/domain/values/days';
import {QUICK_TERMS} from '@ustapad/core/forms/ledger/jobValues';
import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import {describeTerm} from '@ustapad/core/i18n/entryText';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DayField} from '@components/form';

export function JobDates({
  form: {control},
  hasDueDate,
}: Pick<JobForm, 'form' | 'hasDueDate'>): ReactNode {
  const {t} = useTranslation();
  const date = useWatch({control, name: 'date'});

  return (
    <>
      <DayField control={control} name="date" label={t('jobs.field.date')} />
      {hasDueDate && (
        <DayField
          optional
          control={control}
          name="dueDate"
          label={t('jobs.field.dueDate')}
          quickChoices={QUICK_TERMS.map(days => ({
            value: addDays(date, days),
            label: describeTerm(days, t),
          }))}
        />
      )}
    </>
  );
}
