import {toggleTotal} from '@ustapad/core/domain/customers/customerList';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SummaryCard, Tile} from '@components/ui/SummaryCard';
import {useCustomerQuery} from '../../hooks/useCustomerQuery';

export function TotalsCard(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {owed, overdue, overdueCustomers} = useBook(book => book.totals);
  const [query, change] = useCustomerQuery();
  return (
    <SummaryCard>
      <Tile
        label={t('customers.totalOwed')}
        value={format.money(owed)}
        tone={owed > 0 ? 'owed' : 'muted'}
        filter={{
          isOn: query.owes,
          toggle: () => change(toggleTotal(query, 'owes')),
        }}
      />
      <Tile
        label={t('customers.overdue')}
        value={format.money(overdue)}
        note={
          overdue > 0
            ? t('customers.count', {count: overdueCustomers})
            : undefined
        }
        tone={overdue > 0 ? 'overdue' : 'muted'}
        filter={{
          isOn: query.overdue,
          toggle: () => change(toggleTotal(query, 'overdue')),
        }}
      />
    </SummaryCard>
  );
}
