import type {PeriodChange} from '@ustapad/core/domain/reports/periodChange';
import type {PeriodReport} from '@ustapad/core/domain/reports/reports';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeFigureChange} from '@ustapad/core/i18n/describeFigureChange';
import {describePeriod} from '@ustapad/core/i18n/describePeriod';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SummaryCard, Text} from '@components/ui';

interface PeriodCardProps {
  report: PeriodReport;
  change: PeriodChange | null;
}

export function PeriodCard({report, change}: PeriodCardProps): ReactNode {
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
      ]}>
      {change && (
        <View accessible className="gap-0.5">
          <Text variant="caption" tone="mutedOnDark">
            {t('reports.change.since', {
              period: describePeriod(change.before, format),
            })}
          </Text>
          {(['collected', 'billed'] as const).map(figure => (
            <Text
              key={figure}
              variant="secondary"
              tone="white">{`${t(`reports.${figure}`)}: ${describeFigureChange(change[figure], t, format)}`}</Text>
          ))}
        </View>
      )}
    </SummaryCard>
  );
}
