import type {DayTotals} from '@ustapad/core/domain/visits/dayList';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeDeviceTotals} from '@ustapad/core/i18n/takingsText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SummaryCard, Text} from '@components/ui';

export function DayHead({totals}: {totals: DayTotals}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {done, visits, billed, collected, byDevice} = totals;
  return (
    <SummaryCard
      tiles={[
        {label: t('dayList.head.billed'), value: format.money(billed)},
        {
          label: t('dayList.head.collected'),
          value: format.money(collected),
          tone: 'paid',
        },
      ]}>
      <Text tone="white" weight="semibold" className="px-3 pt-1">
        {`${t('dayList.head.done')}: ${t('dayList.head.progress', {done, visits})}`}
      </Text>
      {byDevice.length > 0 && (
        <Text variant="secondary" tone="mutedOnDark" className="px-3">
          {describeDeviceTotals(byDevice, t, format).join(' · ')}
        </Text>
      )}
    </SummaryCard>
  );
}
