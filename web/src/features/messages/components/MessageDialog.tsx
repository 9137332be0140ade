import {reach} from '@ustapad/core/domain/messages/reach';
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
  const name = book.ledgers.get(customerId)?.customer.name;
  if (!name) return null;

  const reached = reach(customerId, book);
  const isReachable = 'number' in reached;
  return (
    <Dialog
      title={t('messages.whatsApp')}
      subtitle={isReachable ? `${name} · +${reached.number}` : name}
      onClose={closeDialog}>
      {isReachable ? (
        <MessageComposer {...reached} />
      ) : (
        <Unreachable customerId={customerId} reason={reached.reason} />
      )}
    </Dialog>
  );
}
