import {reach} from '@ustapad/core/domain/messages/reach';
import {useBook} from '@ustapad/core/hooks/useBook';
import {PhoneOff} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {closeDialog, openDialog, type Dialogs} from '@/store/dialog.store';
import {Dialog} from '@components/dialogs/Dialog';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {MessageComposer} from './MessageComposer';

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
        <EmptyState
          icon={PhoneOff}
          title={t(
            reached.reason === 'noPhone'
              ? 'messages.noPhone'
              : 'messages.invalidPhone',
          )}>
          <Button
            data-first
            variant="primary"
            onClick={() => openDialog({type: 'customer', customerId})}>
            {t('messages.editPhone')}
          </Button>
        </EmptyState>
      )}
    </Dialog>
  );
}
