import {reach} from '@ustapad/core/domain/messages/reach';
import {useChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {Dialog} from '@components/dialogs/Dialog';
import {MessageComposer} from './MessageComposer';
import {Unreachable} from './Unreachable';

export function MessageDialog({customerId}: Dialogs['message']): ReactNode {
  const {t} = useTranslation();
  const book = useBook(whole => whole);
  const ledger = book.ledgers.get(customerId);
  const choice = useChannelChoice(ledger?.customer);
  if (!ledger) return null;
  if (choice) return <MessageComposer ledger={ledger} choice={choice} />;

  const reached = reach(customerId, book);
  return (
    <Dialog
      title={t('messages.title')}
      subtitle={ledger.customer.name}
      onClose={closeDialog}>
      {'reason' in reached && (
        <Unreachable customerId={customerId} reason={reached.reason} />
      )}
    </Dialog>
  );
}
