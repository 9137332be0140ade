import type {CustomerForm} from '@ustapad/core/forms/customers/useCustomerForm';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DayField, TimeField} from '@components/form';

export function AppointmentFields({
  control,
}: Pick<CustomerForm['form'], 'control'>): ReactNode {
  const {t} = useTranslation();
  const day = useWatch({control, name: 'appointmentDay'});
  return (
    <>
      <DayField
        optional
        control={control}
        name="appointmentDay"
        label={t('customers.field.appointment')}
      />
      {day !== '' && (
        <TimeField
          control={control}
          name="appointmentTime"
          label={t('customers.field.appointmentTime')}
        />
      )}
    </>
  );
}
