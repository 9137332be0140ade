import {DEFAULT_QUERY} from '@ustapad/core/domain/customers/customerList';
import {useCustomerList} from '@ustapad/core/hooks/customers/useCustomerList';
import {useBook} from '@ustapad/core/hooks/useBook';
import {SearchX} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {DataTable} from '@components/table/DataTable';
import {RowCount} from '@components/table/TableCard';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {useCustomerColumns} from '../../hooks/useCustomerColumns';
import {useCustomerQuery} from '../../hooks/useCustomerQuery';

export function CustomerTable(): ReactNode {
  const {t} = useTranslation();
  const [query, change] = useCustomerQuery();
  const {ledgers} = useBook(book => book);
  const rows = useCustomerList(query).flatMap(({id}) => ledgers.get(id) ?? []);
  const columns = useCustomerColumns();

  if (rows.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('customers.noMatch.title')}
        message={t('customers.noMatch.message')}>
        <Button onClick={() => change(DEFAULT_QUERY)}>
          {t('common.clearFilters')}
        </Button>
      </EmptyState>
    );
  }
  return (
    <>
      <DataTable
        label={t('common.tabs.customers')}
        columns={columns}
        rows={rows}
        keyOf={({customer}) => customer.id}
      />
      <RowCount>{t('customers.count', {count: rows.length})}</RowCount>
    </>
  );
}
