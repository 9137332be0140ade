import {statementCover} from '@ustapad/core/documents/messages/statementCover';
import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {Period} from '@ustapad/core/domain/values/periods';
import {useStatement} from '@ustapad/core/hooks/ledger/useDocuments';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useBusinessNameHint} from '@/hooks/useBusinessNameHint';
import {useServices} from '@/providers/ServicesProvider';

interface StatementSharing {
  /** A null period is the whole history. False if the PDF could not be made. */
  share: (period: Period | null) => Promise<boolean>;
  email: (period: Period | null) => Promise<boolean>;
  isSharing: boolean;
}

export function useShareStatement(ledger: Ledger): StatementSharing {
  const {t} = useTranslation();
  const {pdf} = useServices();
  const makeStatement = useStatement();
  const settings = useBook(book => book.settings);
  const hintAtBusinessName = useBusinessNameHint();
  const {run, isRunning} = useAction();

  async function print(
    period: Period | null,
    way: 'share' | 'email',
  ): Promise<void> {
    // A long history takes a while to lay out, so the spinner is drawn first.
    await new Promise(requestAnimationFrame);
    const {fileName, html} = makeStatement(ledger.customer.id, period);
    const cover = statementCover(ledger, period, settings);
    await pdf[way]({name: fileName, html, cover});
    hintAtBusinessName();
  }

  const outcome = {failed: t('documents.failed')};
  return {
    share: period => run(() => print(period, 'share'), outcome),
    email: period => run(() => print(period, 'email'), outcome),
    isSharing: isRunning,
  };
}
