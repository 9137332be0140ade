import {useDiagnostics} from '@ustapad/core/hooks/diagnostics/useDiagnostics';
import {CircleAlert} from 'lucide-react';
import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorLogButton} from '@components/diagnostics/ErrorLogButton';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

export function ErrorBoundary({children}: {children: ReactNode}): ReactNode {
  const {recordCrash} = useDiagnostics();
  return <CrashCatcher onError={recordCrash}>{children}</CrashCatcher>;
}

class CrashCatcher extends Component<{
  onError(error: unknown): void;
  children: ReactNode;
}> {
  override state = {hasFailed: false};

  static getDerivedStateFromError(): {hasFailed: boolean} {
    return {hasFailed: true};
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasFailed ? <Crashed /> : this.props.children;
  }
}

function Crashed(): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('common.crash.title')}
      message={t('common.crash.message')}>
      <Button variant="primary" onClick={() => window.location.reload()}>
        {t('common.retry')}
      </Button>
      <ErrorLogButton />
    </EmptyState>
  );
}
