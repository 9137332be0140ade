import {PAYMENT_METHODS} from '@ustapad/core/domain/records/records';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ChoiceField} from './ChoiceField';
import type {BoundField} from './TextField';

/** How a payment was made. */
export function MethodField<Values extends FieldValues>(
  field: Omit<BoundField<Values>, 'label'>,
): ReactNode {
  const {t} = useTranslation();
  return (
    <ChoiceField
      {...field}
      label={t('payments.field.method')}
      choices={PAYMENT_METHODS.map(value => ({
        value,
        label: t(`terms.method.${value}`),
      }))}
    />
  );
}
