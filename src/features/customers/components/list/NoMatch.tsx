import {useIsRead} from '@ustapad/core/hooks/useIsRead';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState, LoadingState} from '@components/ui';

export function NoMatch({onClear}: {onClear: () => void}): ReactNode {
  const {t} = useTranslation();
  // Just after a start, the search may yet find someone by their jobs.
  if (!useIsRead()) return <LoadingState />;
  return (
    <EmptyState
      icon="account-search-outline"
      title={t('customers.noMatch.title')}
      message={t('customers.noMatch.message')}
      secondaryAction={{label: t('common.clearFilters'), onPress: onClear}}
    />
  );
}
