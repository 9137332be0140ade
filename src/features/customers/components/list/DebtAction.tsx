import type {CustomerQuery} from '@ustapad/core/domain/customers/customerList';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionPill} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

/** From seeing who owes to ticking off their payments, or reminding the late with the same filter. */
export function DebtAction({query}: {query: CustomerQuery}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const listsTheLate =
    query.overdue || (query.aging !== null && query.aging !== 'notDue');
  if (listsTheLate)
    return (
      <ActionPill
        icon="whatsapp"
        label={t('customers.remindThese')}
        onPress={() =>
          navigation.navigate('BulkMessage', {query, isReminding: true})
        }
      />
    );
  return (
    (query.owes || query.hasBalance) && (
      <ActionPill
        icon="playlist-check"
        label={t('payments.whoPaid.title')}
        onPress={() => navigation.navigate('WhoPaid')}
      />
    )
  );
}
