import {whatsAppNumber} from '@ustapad/core/domain/phones/phone';
import {useBook, useLedger} from '@ustapad/core/hooks/useBook';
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
  const ledger = useLedger(customerId);
  const country = useBook(book => book.settings.country);
  if (!ledger) return null;

  const {name, phone} = ledger.customer;
  const number = whatsAppNumber(phone, country);
  return (
    <Dialog
      title={t('messages.whatsApp')}
      subtitle={number ? `${name} · +${number}` : name}
      onClose={closeDialog}>
      {number ? (
        <MessageComposer ledger={ledger} number={number} />
      ) : (
        <EmptyState
          icon={PhoneOff}
          title={t(phone ? 'messages.invalidPhone' : 'messages.noPhone')}>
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
