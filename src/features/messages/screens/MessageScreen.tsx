import {reach} from '@ustapad/core/domain/bulkSend';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CustomerGone} from '@components/customers';
import {EmptyState, Screen} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {Composer} from '../components/compose/Composer';

export function MessageScreen({
  navigation,
  route,
}: AppScreenProps<'Message'>): ReactNode {
  const {t} = useTranslation();
  const {customerId} = route.params;
  const book = useBook(whole => whole);
  const reached = reach(customerId, book);

  if ('number' in reached) return <Composer recipient={reached} />;
  if (reached.reason === 'deleted') return <CustomerGone />;
  return (
    <Screen
      title={t('messages.whatsApp')}
      subtitle={book.ledgers.get(customerId)?.customer.name}>
      <EmptyState
        icon="phone-off-outline"
        title={t(
          reached.reason === 'noPhone'
            ? 'messages.noPhone'
            : 'messages.invalidPhone',
        )}
        action={{
          label: t('messages.editPhone'),
          onPress: () => navigation.navigate('CustomerEdit', {customerId}),
        }}
      />
    </Screen>
  );
}
