import {
  periodOf,
  type PeriodChoice,
} from '@ustapad/core/domain/values/periodChoice';
import {useReports} from '@ustapad/core/hooks/reports/useReports';
import {useState, type ReactNode} from 'react';

import {useBookWhileFocused} from '@/hooks/useBookWhileFocused';
import {PeriodPicker} from '@components/filters';
import {AgingCard} from './AgingCard';
import {ExportButton} from './ExportButton';
import {LargestDebtsCard} from './LargestDebtsCard';
import {MethodsCard} from './MethodsCard';
import {MonthsCard} from './MonthsCard';
import {PeriodCard} from './PeriodCard';

export function ReportCards(): ReactNode {
  const book = useBookWhileFocused();
  const [choice, setChoice] = useState<PeriodChoice>('thisMonth');
  const {report, months, aging, largestDebts} = useReports(
    book,
    periodOf(choice, book.today),
  );
  return (
    <>
      <PeriodPicker value={choice} onChange={setChoice} />
      <PeriodCard report={report} />
      <MonthsCard months={months} />
      <MethodsCard report={report} choice={choice} />
      <AgingCard aging={aging} />
      <LargestDebtsCard ledgers={largestDebts} />
      <ExportButton book={book} />
    </>
  );
}
