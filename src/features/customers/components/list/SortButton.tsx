import {
  CUSTOMER_SORTS,
  type CustomerSort,
} from '@ustapad/core/domain/customers/customerList';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {IconButton, OptionSheet} from '@components/ui';

interface SortButtonProps {
  value: CustomerSort;
  onChange: (sort: CustomerSort) => void;
}

export function SortButton({value, onChange}: SortButtonProps): ReactNode {
  const {t} = useTranslation();
  const sheet = useToggle();
  return (
    <>
      <IconButton
        icon="sort"
        label={t('customers.sortBy')}
        onPress={sheet.open}
      />
      <OptionSheet
        visible={sheet.isOpen}
        title={t('customers.sortBy')}
        options={CUSTOMER_SORTS.map(sort => ({
          value: sort,
          label: t(`terms.sort.${sort}`),
          description: t(`customers.sortOrder.${sort}`),
        }))}
        value={value}
        onChange={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
