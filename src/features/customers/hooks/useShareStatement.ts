import type {Id} from '@ustapad/core/domain/records/fields';
import type {Period} from '@ustapad/core/domain/values/periods';
import {useStatement} from '@ustapad/core/hooks/ledger/useDocuments';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useBusinessNameHint} from '@/hooks/useBusinessNameHint';
import {useServices} from '@/providers/ServicesProvider';

interface StatementSharing {
  /** A null period is the whole history. False if the PDF could not be made. */
  share: (period: Period | null) => Promise<boolean>;
  isSharing: boolean;
}

export function useShareStatement(customerId: Id): StatementSharing {
  const {t} = useTranslation();
  const {pdf} = useServices();
  const makeStatement = useStatement();
  const hintAtBusinessName = useBusinessNameHint();
  const {run, isRunning} = useAction();

  async function print(period: Period | null): Promise<void> {
    // A long history takes a while to lay out, so the spinner is drawn first.
    await new Promise(requestAnimationFrame);
    const {fileName, html} = makeStatement(customerId, period);
    await pdf.share({name: fileName, html});
    hintAtBusinessName();
  }

  return {
    share: period => run(() => print(period), {failed: t('documents.failed')}),
    isSharing: isRunning,
  };
}
