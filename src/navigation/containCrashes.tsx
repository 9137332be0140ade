import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorBoundary, ErrorState, Screen} from '@components/ui';

/** Shown in place of a screen that crashed. Back and the tab bar still work. */
function CrashedScreen({onRetry}: {onRetry: () => void}): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

/** A navigator's `screenLayout`: a crash stays inside the screen that had it. */
export function containCrashes({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary fallback={retry => <CrashedScreen onRetry={retry} />}>
      {children}
    </ErrorBoundary>
  );
}
