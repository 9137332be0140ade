import {exportCustomers} from '@ustapad/core/features/spreadsheet/exportCustomers';
import {exportEntries} from '@ustapad/core/features/spreadsheet/exportEntries';
import {useReports} from '@ustapad/core/hooks/reports/useReports';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeFigureChange} from '@ustapad/core/i18n/describeFigureChange';
import {describePeriod} from '@ustapad/core/i18n/describePeriod';
import {Download} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {usePeriodParams} from '@/hooks/usePeriodParams';
import {PeriodFilter} from '@components/filters/PeriodFilter';
import {Button} from '@components/ui/Button';
import {Page} from '@components/ui/Page';
import {SummaryCard, Tile} from '@components/ui/SummaryCard';
import {downloadFile} from '@services/files';
import {
  AgingCard,
  LargestDebtsCard,
  MethodsCard,
} from '../components/BreakdownCards';
import {MonthlyChartCard} from '../components/MonthlyChartCard';

export function ReportsPage(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBook(state => state);
  const {choice, period, choose} = usePeriodParams('thisMonth');
  const {report, change, months, aging, largestDebts} = useReports(
    book,
    period,
  );

  return (
    <Page
      title={t('common.tabs.reports')}
      actions={
        <>
          <Button
            icon={Download}
            onClick={() => exportEntries(book, period).then(downloadFile)}>
            {t('reports.entries.export')}
          </Button>
          <Button
            icon={Download}
            onClick={() => downloadFile(exportCustomers(book))}>
            {t('spreadsheet.export.action')}
          </Button>
        </>
      }>
      <PeriodFilter choice={choice} onChoose={choose} />
      <SummaryCard>
        <Tile
          label={t('reports.billed')}
          value={format.money(report.billed)}
          note={
            change ? describeFigureChange(change.billed, t, format) : undefined
          }
          tone="owed"
        />
        <Tile
          label={t('reports.collected')}
          value={format.money(report.collected)}
          note={
            change
              ? describeFigureChange(change.collected, t, format)
              : undefined
          }
          tone="paid"
        />
        <Tile label={t('reports.rate')} value={format.percent(report.rate)} />
      </SummaryCard>
      {change && (
        <p className="-mt-2 text-caption text-muted">
          {t('reports.change.since', {
            period: describePeriod(change.before, format),
          })}
        </p>
      )}
      <MonthlyChartCard months={months} />
      <div className="grid grid-cols-1 gap-4 md:grid-cols-2 xl:grid-cols-3 md:max-xl:last:*:col-span-2">
        <AgingCard aging={aging} />
        <LargestDebtsCard ledgers={largestDebts} />
        <MethodsCard report={report} />
      </div>
    </Page>
  );
}
