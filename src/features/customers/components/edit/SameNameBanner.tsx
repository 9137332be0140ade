import type {CustomerForm} from '@ustapad/core/forms/customers/useCustomerForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function SameNameBanner({
  saving: {form, sameName},
}: {
  saving: CustomerForm;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (!sameName) return null;

  const open = (): void => {
    // The form then asks before closing only if more than the name was typed.
    form.resetField('name');
    navigation.replace('CustomerDetail', {customerId: sameName.id});
  };

  return (
    <Banner
      message={t('customers.sameName', {name: sameName.name})}
      action={{label: t('customers.openSame'), onPress: open}}
    />
  );
}
