import {DEFAULT_QUERY} from '@ustapad/core/domain/customers/customerList';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useCustomerList} from '@ustapad/core/hooks/customers/useCustomerList';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SearchableOptionSheet} from '@components/filters';

interface CustomerSheetProps {
  exceptId?: Id;
  onChoose: (customerId: Id) => void;
  onClose: () => void;
}

export function CustomerSheet({
  exceptId,
  onChoose,
  onClose,
}: CustomerSheetProps): ReactNode {
  const {t} = useTranslation();
  const customers = useCustomerList(DEFAULT_QUERY);
  const options = useMemo(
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
    <SearchableOptionSheet
      title={t('customers.choose')}
      options={options}
      value=""
      onChange={onChoose}
      onClose={onClose}
    />
  );
}
