import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Action} from './action';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
  secondaryAction?: Action;
}

export function ErrorState({
  title,
  message,
  onRetry,
  secondaryAction,
}: ErrorStateProps): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="overdue"
      title={title ?? t('common.failed')}
      message={message}
      action={{label: t('common.retry'), onPress: onRetry}}
      secondaryAction={secondaryAction}
    />
  );
}
