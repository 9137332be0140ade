import type {PlanForm} from '@ustapad/core/forms/installments/usePlanForm';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {CheckRow} from '@components/form/CheckRow';
import {Amount} from '@components/table/cells';

export function SchedulePreview({
  form,
  preview,
}: Pick<PlanForm, 'form' | 'preview'>): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {field: rounding} = useController({
    control: form.control,
    name: 'isRounded',
  });
  return (
    <div className="rounded-card bg-page px-card py-1">
      <div className="flex flex-wrap items-center justify-between gap-x-3">
        <h3 className="py-2 font-semibold">{t('installments.preview')}</h3>
        <CheckRow isChecked={rounding.value} onChange={rounding.onChange}>
          {t('installments.field.isRounded')}
        </CheckRow>
      </div>
      {preview.length === 0 && (
        <p className="pb-2 text-muted">{t('installments.noPreview')}</p>
      )}
      <ol>
        {preview.map(({seq, dueDate, amount}) => (
          <li key={seq} className="flex gap-3 border-t py-2">
            <span className="w-5 tabular-nums text-muted">{seq}</span>
            <span className="flex-1">{format.day(dueDate)}</span>
            <Amount value={amount} />
          </li>
        ))}
      </ol>
    </div>
  );
}
