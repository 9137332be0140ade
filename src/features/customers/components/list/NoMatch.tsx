import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@components/ui';

export function NoMatch({onClear}: {onClear: () => void}): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="account-search-outline"
      title={t('customers.noMatch.title')}
      message={t('customers.noMatch.message')}
      secondaryAction={{label: t('common.clearFilters'), onPress: onClear}}
    />
  );
}
