import type {Id} from '@ustapad/core/domain/records/fields';
import {useReceipt} from '@ustapad/core/hooks/ledger/useDocuments';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {useAction} from './useAction';
import {useBusinessNameHint} from './useBusinessNameHint';

/** Reports in the snackbar, so it also works after its screen has closed. */
export function useShareReceipt(): (paymentId: Id) => void {
  const {t} = useTranslation();
  const {pdf} = useServices();
  const snackbar = useSnackbar();
  const makeReceipt = useReceipt();
  const hintAtBusinessName = useBusinessNameHint();
  const {run} = useAction();

  async function share(paymentId: Id): Promise<void> {
    snackbar.show(t('documents.preparing'));
    const {fileName, html, isNumbered} = await makeReceipt(paymentId);
    await pdf.share({name: fileName, html});
    snackbar.show(t(isNumbered ? 'receipt.made' : 'receipt.unnumbered'));
    if (isNumbered) hintAtBusinessName();
  }

  return paymentId =>
    void run(() => share(paymentId), {failed: t('documents.failed')});
}
