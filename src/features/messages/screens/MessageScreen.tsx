import {reach} from '@ustapad/core/domain/messages/reach';
import {useChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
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
  const ledger = book.ledgers.get(customerId);
  const choice = useChannelChoice(ledger?.customer);
  if (!ledger) return <CustomerGone />;
  if (choice) return <Composer ledger={ledger} choice={choice} />;

  const {customer} = ledger;
  const reached = reach(customerId, book);
  return (
    <Screen title={t('messages.title')} subtitle={customer.name}>
      {'reason' in reached && (
        <Unreachable customer={customer} reason={reached.reason} />
      )}
    </Screen>
  );
}
