import {isDay} from '@ustapad/core/domain/records/fields';
import {addDays} from '@ustapad/core/domain/values/days';
import {QUICK_TERMS} from '@ustapad/core/forms/ledger/jobValues';
import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import {describeTerm} from '@ustapad/core/i18n/entryText';
import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Choices} from '@components/form/ChoiceField';
import {DayField} from '@components/form/DayField';
import {FieldPair} from '@components/form/Field';

export function JobDates({
  form,
  hasDueDate,
}: Pick<JobForm, 'form' | 'hasDueDate'>): ReactNode {
  const {t} = useTranslation();
  const date = useWatch({control: form.control, name: 'date'});
  const {field: dueDate} = useController({
    control: form.control,
    name: 'dueDate',
  });
  const terms = isDay(date)
    ? QUICK_TERMS.map(days => ({
        value: addDays(date, days),
        label: describeTerm(days, t),
      }))
    : [];
  const dateField = (
    <DayField form={form} name="date" label={t('jobs.field.date')} />
  );

  if (!hasDueDate) return dateField;
  return (
    <div className="space-y-3">
      <FieldPair>
        {dateField}
        <DayField form={form} name="dueDate" label={t('jobs.field.dueDate')} />
      </FieldPair>
      <div
        role="radiogroup"
        aria-label={t('web.quickTerms')}
        className="flex flex-wrap gap-2">
        <Choices
          choices={[{value: '', label: t('jobs.term.none')}, ...terms]}
          value={dueDate.value}
          onChange={dueDate.onChange}
        />
      </div>
    </div>
  );
}
