import type {PeriodReport} from '@ustapad/core/domain/reports/reports';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SummaryCard} from '@components/ui';

export function PeriodCard({report}: {report: PeriodReport}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <SummaryCard
      headline={{
        label: t('reports.collected'),
        value: format.money(report.collected),
        tone: report.collected > 0 ? 'paid' : 'plain',
      }}
      tiles={[
        {label: t('reports.billed'), value: format.money(report.billed)},
        {label: t('reports.rate'), value: format.percent(report.rate)},
      ]}
    />
  );
}
