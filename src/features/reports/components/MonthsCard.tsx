import type {MonthReport} from '@ustapad/core/domain/reports/reports';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {MonthChart} from './MonthChart';
import {MonthFigures} from './MonthFigures';
import {ReportCard} from './ReportCard';

export function MonthsCard({months}: {months: MonthReport[]}): ReactNode {
  const {t} = useTranslation();
  const [selected, setSelected] = useState(months.length - 1);
  const isEmpty = months.every(
    ({billed, collected}) => billed === 0 && collected === 0,
  );
  return (
    <ReportCard
      title={t('reports.chart')}
      emptyText={isEmpty && t('reports.chartEmpty')}>
      <MonthChart months={months} selected={selected} onSelect={setSelected} />
      <MonthFigures
        months={months}
        selected={selected}
        onSelect={setSelected}
      />
    </ReportCard>
  );
}
