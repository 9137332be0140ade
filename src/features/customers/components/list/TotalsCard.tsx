import {
  toggleTotal,
  type CustomerQuery,
} from '@ustapad/core/domain/customers/customerList';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SummaryCard} from '@components/ui';

interface TotalsCardProps {
  query: CustomerQuery;
  onChange: (query: CustomerQuery) => void;
}

export function TotalsCard({query, onChange}: TotalsCardProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {owed, overdue} = useBook(book => book.totals);

  return (
    <SummaryCard
      tiles={[
        {
          label: t('customers.totalOwed'),
          value: format.money(owed),
          tone: owed > 0 ? 'owed' : 'plain',
          selected: query.owes,
          onPress: () => onChange(toggleTotal(query, 'owes')),
        },
        {
          label: t('customers.overdue'),
          value: format.money(overdue),
          tone: overdue > 0 ? 'overdue' : 'plain',
          selected: query.overdue,
          onPress: () => onChange(toggleTotal(query, 'overdue')),
        },
      ]}
    />
  );
}
