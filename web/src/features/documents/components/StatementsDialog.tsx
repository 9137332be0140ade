import {buildStatements} from '@ustapad/core/documents/statement/statement';
import type {PeriodChoice} from '@ustapad/core/domain/values/periodChoice';
import {useLogo} from '@ustapad/core/hooks/ledger/usePhoto';
import {useBook} from '@ustapad/core/hooks/useBook';
import {usePeriod} from '@ustapad/core/hooks/usePeriod';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {Dialog} from '@components/dialogs/Dialog';
import {PeriodFilter} from '@components/filters/PeriodFilter';
import {SelectField} from '@components/form/SelectField';
import {DocumentPreview} from './DocumentPreview';

/** Each statement carries the logo, so thousands in one document would exhaust the tab's memory. */
const BATCH_SIZE = 200;

export function StatementsDialog({
  customerIds,
}: Dialogs['statements']): ReactNode {
  const {t} = useTranslation();
  const book = useBook(state => state);
  const logo = useLogo();
  const [choice, setChoice] = useState<PeriodChoice>('all');
  const [start, setStart] = useState(0);
  const period = usePeriod(choice);
  const statements = useMemo(() => {
    const ledgers = customerIds
      .slice(start, start + BATCH_SIZE)
      .flatMap(id => book.ledgers.get(id) ?? []);
    return buildStatements(ledgers, period, {...book, logo});
  }, [book, customerIds, logo, period, start]);
  const count = customerIds.length;
  const starts = [...customerIds.keys()].filter(at => at % BATCH_SIZE === 0);

  return (
    <Dialog
      width="wide"
      title={t('statement.several')}
      subtitle={t('customers.count', {count})}
      onClose={closeDialog}>
      <div className="space-y-3 px-page pb-3 sm:px-6">
        <PeriodFilter choice={choice} onChoose={setChoice} />
        {count > BATCH_SIZE && (
          <SelectField
            label={t('web.selection.batch')}
            hint={t('web.selection.inBatches', {size: BATCH_SIZE})}
            value={start}
            onChange={value => setStart(Number(value))}>
            {starts.map(at => (
              <option key={at} value={at}>
                {`${at + 1}–${Math.min(at + BATCH_SIZE, count)}`}
              </option>
            ))}
          </SelectField>
        )}
      </div>
      <DocumentPreview printable={statements} />
    </Dialog>
  );
}
