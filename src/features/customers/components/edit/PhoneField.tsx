import type {Customer} from '@ustapad/core/domain/records/records';
import type {CustomerForm} from '@ustapad/core/forms/customers/useCustomerForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TextField} from '@components/form';
import {Banner} from '@components/ui';

interface PhoneFieldProps {
  control: CustomerForm['form']['control'];
  sameNumber: Customer | null;
  autoFocus: boolean;
}

export function PhoneField({
  control,
  sameNumber,
  autoFocus,
}: PhoneFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="gap-2">
      <TextField
        control={control}
        name="phone"
        label={t('customers.field.phone')}
        inputMode="tel"
        autoFocus={autoFocus}
      />
      {sameNumber && (
        <Banner message={t('customers.sameNumber', {name: sameNumber.name})} />
      )}
    </View>
  );
}
