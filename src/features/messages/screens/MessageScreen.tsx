import {reach} from '@ustapad/core/domain/messages/reach';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CustomerGone} from '@components/customers';
import {Screen} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {Composer} from '../components/compose/Composer';
import {Unreachable} from '../components/compose/Unreachable';

export function MessageScreen({route}: AppScreenProps<'Message'>): ReactNode {
  const {t} = useTranslation();
  const {customerId} = route.params;
  const book = useBook(whole => whole);
  const customer = book.ledgers.get(customerId)?.customer;
  if (!customer) return <CustomerGone />;

  const reached = reach(customerId, book);
  if ('number' in reached) return <Composer recipient={reached} />;
  return (
    <Screen title={t('messages.whatsApp')} subtitle={customer.name}>
      <Unreachable customer={customer} reason={reached.reason} />
    </Screen>
  );
}
