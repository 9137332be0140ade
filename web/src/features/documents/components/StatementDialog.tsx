import type {PeriodChoice} from '@ustapad/core/domain/values/periodChoice';
import {useStatement} from '@ustapad/core/hooks/ledger/useDocuments';
import {useLedger} from '@ustapad/core/hooks/useBook';
import {usePeriod} from '@ustapad/core/hooks/usePeriod';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {Dialog} from '@components/dialogs/Dialog';
import {PeriodFilter} from '@components/filters/PeriodFilter';
import {DocumentPreview} from './DocumentPreview';
import {StatementEmailLink} from './StatementEmailLink';

export function StatementDialog({customerId}: Dialogs['statement']): ReactNode {
  const {t} = useTranslation();
  const ledger = useLedger(customerId);
  const makeStatement = useStatement();
  const [choice, setChoice] = useState<PeriodChoice>('all');
  const period = usePeriod(choice);
  const statement = useMemo(
    () => ledger && makeStatement(ledger.customer.id, period),
    [ledger, makeStatement, period],
  );

  if (!ledger || !statement) return null;
  return (
    <Dialog width="wide" title={t('statement.title')} onClose={closeDialog}>
      <div className="px-page pb-3 sm:px-6">
        <PeriodFilter choice={choice} onChoose={setChoice} />
      </div>
      <DocumentPreview
        printable={statement}
        actions={<StatementEmailLink ledger={ledger} period={period} />}
      />
    </Dialog>
  );
}
