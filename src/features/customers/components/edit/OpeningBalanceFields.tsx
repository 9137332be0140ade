import type {CustomerForm} from '@ustapad/core/forms/customers/useCustomerForm';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AmountField, ChipSelect} from '@components/form';

const SIDES = ['owes', 'credit'] as const;

export function OpeningBalanceFields({
  control,
}: Pick<CustomerForm['form'], 'control'>): ReactNode {
  const {t} = useTranslation();
  const amount = useWatch({control, name: 'openingAmount'});
  return (
    <>
      <AmountField
        large={false}
        control={control}
        name="openingAmount"
        label={t('customers.field.opening')}
        hint={t('customers.field.openingHint')}
      />
      {amount !== '' && (
        <ChipSelect
          control={control}
          name="openingSide"
          label={t('customers.field.openingSide')}
          options={SIDES.map(side => ({
            value: side,
            label: t(`customers.openingSide.${side}`),
          }))}
        />
      )}
    </>
  );
}
