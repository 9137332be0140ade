import type {UnreachableReason} from '@ustapad/core/domain/messages/reach';
import type {Customer} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useLanguage} from '@ustapad/core/hooks/useSession';
import {countryName} from '@ustapad/core/i18n/countries';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

/** Why a customer cannot be messaged. A good number also fails when the account's country is wrong. */
export function Unreachable({
  customer,
  reason,
}: {
  customer: Customer;
  reason: UnreachableReason;
}): ReactNode {
  const {id: customerId, phone} = customer;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const country = useBook(book => book.settings.country);

  function editPhone(): void {
    navigation.navigate('CustomerEdit', {customerId, focus: 'phone'});
  }

  if (reason === 'noPhone')
    return (
      <EmptyState
        icon="phone-off-outline"
        title={t('messages.skipReasons.noPhone')}
        message={t('messages.unreachable.needsPhone')}
        action={{label: t('messages.unreachable.addPhone'), onPress: editPhone}}
      />
    );
  if (reason !== 'otherCountry')
    return (
      <EmptyState
        icon="phone-off-outline"
        title={t('messages.skipReasons.invalidPhone')}
        message={t('messages.unreachable.incomplete', {phone})}
        action={{label: t('messages.editPhone'), onPress: editPhone}}
      />
    );
  return (
    <EmptyState
      icon="phone-off-outline"
      title={t('messages.skipReasons.otherCountry')}
      message={t('messages.unreachable.readAs', {
        phone,
        country: countryName(country, language),
      })}
      action={{label: t('messages.editPhone'), onPress: editPhone}}
      secondaryAction={{
        label: t('messages.unreachable.changeCountry'),
        onPress: () => navigation.navigate('BusinessDetails'),
      }}
    />
  );
}
