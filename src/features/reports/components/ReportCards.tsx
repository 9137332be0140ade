import type {PeriodChoice} from '@ustapad/core/domain/values/periodChoice';
import {exportCustomers} from '@ustapad/core/features/spreadsheet/exportCustomers';
import {exportEntries} from '@ustapad/core/features/spreadsheet/exportEntries';
import {useReports} from '@ustapad/core/hooks/reports/useReports';
import {usePeriod} from '@ustapad/core/hooks/usePeriod';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useBookWhileFocused} from '@/hooks/useBookWhileFocused';
import {PeriodPicker} from '@components/filters';
import {AgingCard} from './AgingCard';
import {ExportButton} from './ExportButton';
import {LargestDebtsCard} from './LargestDebtsCard';
import {MethodsCard} from './MethodsCard';
import {MonthsCard} from './MonthsCard';
import {PeriodCard} from './PeriodCard';

export function ReportCards(): ReactNode {
  const {t} = useTranslation();
  const book = useBookWhileFocused();
  const [choice, setChoice] = useState<PeriodChoice>('thisMonth');
  const period = usePeriod(choice);
  const {report, change, months, aging, largestDebts} = useReports(
    book,
    period,
  );
  return (
    <>
      <PeriodPicker value={choice} onChange={setChoice} />
      <PeriodCard report={report} change={change} />
      <MonthsCard months={months} />
      <MethodsCard report={report} choice={choice} />
      <ExportButton
        label={t('reports.entries.export')}
        makeFile={() => exportEntries(book, period)}
      />
      <AgingCard aging={aging} />
      <LargestDebtsCard ledgers={largestDebts} />
      <ExportButton
        label={t('spreadsheet.export.action')}
        makeFile={() => exportCustomers(book)}
      />
    </>
  );
}
