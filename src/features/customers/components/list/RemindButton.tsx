import type {CustomerQuery} from '@ustapad/core/domain/customers/customerList';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionPill} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

/** From seeing who is late to telling them, with the same filter. */
export function RemindButton({query}: {query: CustomerQuery}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const listsTheLate =
    query.overdue || (query.aging !== null && query.aging !== 'notDue');
  if (!listsTheLate) return null;
  return (
    <ActionPill
      icon="whatsapp"
      label={t('customers.remindThese')}
      onPress={() => navigation.navigate('BulkMessage', {query})}
    />
  );
}
