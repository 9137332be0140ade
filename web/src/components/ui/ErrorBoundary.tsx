import {CircleAlert} from 'lucide-react';
import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {EmptyState} from './EmptyState';

export class ErrorBoundary extends Component<{children: ReactNode}> {
  override state = {hasFailed: false};

  static getDerivedStateFromError(): {hasFailed: boolean} {
    return {hasFailed: true};
  }

  override render(): ReactNode {
    return this.state.hasFailed ? <Crashed /> : this.props.children;
  }
}

/** Reloading also mends the usual cause: a new release has replaced this page's scripts. */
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
    </EmptyState>
  );
}
