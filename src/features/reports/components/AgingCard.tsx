import type {AgingRow} from '@ustapad/core/domain/reports/reports';
import {agingTone} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '@navigation/useAppNavigation';
import {ReportCard} from './ReportCard';
import {ShareRow} from './ShareRow';

export function AgingCard({aging}: {aging: AgingRow[]}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const total = aging.reduce((sum, {amount}) => sum + amount, 0);

  return (
    <ReportCard
      title={t('reports.aging')}
      emptyText={aging.length === 0 && t('reports.nothingOwed')}>
      {aging.map(({bucket, amount, customers}) => (
        <ShareRow
          key={bucket}
          label={t(`terms.aging.${bucket}`)}
          note={t('customers.count', {count: customers})}
          amount={amount}
          total={total}
          tone={agingTone(bucket)}
          onPress={() =>
            navigation.popTo('Tabs', {
              screen: 'Customers',
              params: {aging: bucket},
            })
          }
        />
      ))}
    </ReportCard>
  );
}
