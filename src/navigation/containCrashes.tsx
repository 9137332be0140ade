import {useDiagnostics} from '@ustapad/core/hooks/diagnostics/useDiagnostics';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useShareErrorLog} from '@/hooks/useShareErrorLog';
import {ErrorBoundary, ErrorState, Screen} from '@components/ui';

/** Shown in place of a screen that crashed. Back and the tab bar still work. */
function CrashedScreen({onRetry}: {onRetry: () => void}): ReactNode {
  const {t} = useTranslation();
  const shareLog = useShareErrorLog();
  return (
    <Screen>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={onRetry}
        secondaryAction={shareLog}
      />
    </Screen>
  );
}

function CrashBoundary({children}: {children: ReactNode}): ReactNode {
  const {recordCrash} = useDiagnostics();
  return (
    <ErrorBoundary
      onError={recordCrash}
      fallback={retry => <CrashedScreen onRetry={retry} />}>
      {children}
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`: a crash stays inside the screen that had it. */
export function containCrashes({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}
