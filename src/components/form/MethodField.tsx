import {PAYMENT_METHODS} from '@ustapad/core/domain/records/records';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ChipSelect} from './ChipSelect';
import type {FieldProps} from './fieldProps';

/** How a payment was made. */
export function MethodField<Values extends FieldValues>(
  field: Omit<FieldProps<Values>, 'label'>,
): ReactNode {
  const {t} = useTranslation();
  return (
    <ChipSelect
      {...field}
      label={t('payments.field.method')}
      options={PAYMENT_METHODS.map(value => ({
        value,
        label: t(`terms.method.${value}`),
      }))}
    />
  );
}
