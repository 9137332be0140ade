import {DEFAULT_QUERY} from '@ustapad/core/domain/customers/customerList';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useCustomerList} from '@ustapad/core/hooks/customers/useCustomerList';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FoundOptions} from '@components/filters';
import {BottomSheet} from '@components/ui';

interface CustomerSheetProps {
  exceptId?: Id;
  onChoose: (customerId: Id) => void;
  onClose: () => void;
}

/** It searches as the customer list does. Open for as long as it is mounted. */
export function CustomerSheet(props: CustomerSheetProps): ReactNode {
  const {t} = useTranslation();
  return (
    <BottomSheet
      visible
      flush
      title={t('customers.choose')}
      onClose={props.onClose}>
      <Customers {...props} />
    </BottomSheet>
  );
}

function Customers({
  exceptId,
  onChoose,
  onClose,
}: CustomerSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const total = useBook(book => book.customers.length);
  const customers = useCustomerList({...DEFAULT_QUERY, search});
  const found = useMemo(
    () =>
      customers
        .filter(({id}) => id !== exceptId)
        .map(({id, name, phone}) => ({
          value: id,
          label: name,
          description: phone ?? undefined,
        })),
    [customers, exceptId],
  );

  return (
    <FoundOptions
      search={search}
      onSearch={setSearch}
      found={found}
      total={total}
      value=""
      onChange={onChoose}
      onClose={onClose}
    />
  );
}
