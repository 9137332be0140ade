import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function NoRecipients({
  onClearFilters,
}: {
  onClearFilters: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasCustomers = useBook(book => book.customers.length > 0);

  return hasCustomers ? (
    <EmptyState
      icon="account-search-outline"
      title={t('customers.noMatch.title')}
      message={t('customers.noMatch.message')}
      secondaryAction={{
        label: t('common.clearFilters'),
        onPress: onClearFilters,
      }}
    />
  ) : (
    <EmptyState
      icon="account-multiple-outline"
      title={t('customers.empty.title')}
      action={{
        label: t('customers.add'),
        onPress: () => navigation.navigate('CustomerEdit'),
      }}
    />
  );
}
