import {PAYMENT_METHODS} from '@ustapad/core/domain/records/records';
import type {PeriodReport} from '@ustapad/core/domain/reports/reports';
import type {PeriodChoice} from '@ustapad/core/domain/values/periodChoice';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describePeriod} from '@ustapad/core/i18n/describePeriod';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount, ListRow} from '@components/ui';
import {ReportCard} from './ReportCard';
import {ShareRow} from './ShareRow';

interface MethodsCardProps {
  report: PeriodReport;
  choice: PeriodChoice;
}

export function MethodsCard({report, choice}: MethodsCardProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {byMethod, collected, refunded} = report;
  const received = collected + refunded;
  const methods = PAYMENT_METHODS.filter(method => byMethod[method] > 0).sort(
    (a, b) => byMethod[b] - byMethod[a],
  );

  return (
    <ReportCard
      title={t('reports.byMethod')}
      subtitle={
        typeof choice === 'string'
          ? t(`terms.period.${choice}`)
          : describePeriod(choice, format)
      }
      emptyText={
        received === 0 && refunded === 0 && t('reports.nothingCollected')
      }>
      {methods.map(method => (
        <ShareRow
          key={method}
          label={t(`terms.method.${method}`)}
          note={format.percent(byMethod[method] / received)}
          amount={byMethod[method]}
          total={received}
          tone="paid"
        />
      ))}
      {refunded > 0 && (
        <ListRow
          title={t('reports.refunded')}
          trailing={<Amount value={-refunded} />}
        />
      )}
    </ReportCard>
  );
}
