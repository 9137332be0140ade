import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useBill, type Bill} from '@ustapad/core/hooks/ledger/useBill';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {Dialog} from '@components/dialogs/Dialog';
import {Loaded} from '@components/ui/Loaded';
import {BillPhotos} from './BillPhotos';
import {DocumentPreview} from './DocumentPreview';

export function BillDialog(target: Dialogs['bill']): ReactNode {
  const {t} = useTranslation();
  const bill = useBill(target);
  if (!bill) return null;
  return (
    <Dialog width="wide" title={t('bill.title')} onClose={closeDialog}>
      <BillPhotos bill={bill} />
      <BillPreview bill={bill} />
    </Dialog>
  );
}

function BillPreview({bill}: {bill: Bill}): ReactNode {
  const made = useQuery({
    queryKey: ['bill', bill.job, bill.figures, bill.chosenPhotos],
    queryFn: bill.make,
    placeholderData: keepPreviousData,
  });
  return (
    <Loaded query={made}>
      {printable => <DocumentPreview printable={printable} />}
    </Loaded>
  );
}
