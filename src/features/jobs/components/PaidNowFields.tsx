import {PAID_NOW_CHOICES} from '@ustapad/core/forms/ledger/jobValues';
import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AmountField, ChipSelect, MethodField} from '@components/form';

export function PaidNowFields({
  form: {control},
  paidNow,
}: Pick<JobForm, 'form' | 'paidNow'>): ReactNode {
  const {t} = useTranslation();
  if (!paidNow) return null;

  return (
    <>
      <ChipSelect
        control={control}
        name="paidNow"
        label={t('jobs.paidNow.title')}
        options={PAID_NOW_CHOICES.map(value => ({
          value,
          label: t(`jobs.paidNow.choice.${value}`),
        }))}
        hint={paidNow.hint}
      />
      {paidNow.choice === 'part' && (
        <AmountField
          autoFocus
          large={false}
          control={control}
          name="paidAmount"
          label={t('jobs.paidNow.amount')}
        />
      )}
      {paidNow.choice !== 'no' && (
        <MethodField control={control} name="method" />
      )}
    </>
  );
}
