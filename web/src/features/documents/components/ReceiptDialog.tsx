import {useQuery} from '@tanstack/react-query';
import {useReceipt} from '@ustapad/core/hooks/ledger/useDocuments';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {Dialog} from '@components/dialogs/Dialog';
import {Loaded} from '@components/ui/Loaded';
import {Notice} from '@components/ui/Notice';
import {DocumentPreview} from './DocumentPreview';

export function ReceiptDialog({paymentId}: Dialogs['receipt']): ReactNode {
  const {t} = useTranslation();
  const makeReceipt = useReceipt();
  const receipt = useQuery({
    queryKey: ['receipt', paymentId],
    queryFn: () => makeReceipt(paymentId),
  });
  return (
    <Dialog width="wide" title={t('receipt.title')} onClose={closeDialog}>
      <div className="px-page pb-3 empty:hidden sm:px-6">
        <Notice kind="warning">
          {receipt.data?.isNumbered === false && t('receipt.unnumbered')}
        </Notice>
      </div>
      <Loaded query={receipt}>
        {printable => <DocumentPreview printable={printable} />}
      </Loaded>
    </Dialog>
  );
}
