import {PAID_NOW_CHOICES} from '@ustapad/core/forms/ledger/jobValues';
import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AmountField} from '@components/form/AmountField';
import {ChoiceField} from '@components/form/ChoiceField';
import {MethodField} from '@components/form/MethodField';

export function PaidNowFields({
  form,
  paidNow,
}: Pick<JobForm, 'form' | 'paidNow'>): ReactNode {
  const {t} = useTranslation();
  if (!paidNow) return null;

  return (
    <>
      <div>
        <ChoiceField
          form={form}
          name="paidNow"
          label={t('jobs.paidNow.title')}
          choices={PAID_NOW_CHOICES.map(value => ({
            value,
            label: t(`jobs.paidNow.choice.${value}`),
          }))}
        />
        <p className="mt-1.5 text-caption text-muted empty:hidden">
          {paidNow.hint}
        </p>
      </div>
      {paidNow.choice === 'part' && (
        <AmountField
          form={form}
          name="paidAmount"
          label={t('jobs.paidNow.amount')}
        />
      )}
      {paidNow.choice !== 'no' && <MethodField form={form} name="method" />}
    </>
  );
}
