import {
  useClient,
  useLanguage,
  useSession,
} from '@ustapad/core/hooks/useSession';
import {HardDrive} from 'lucide-react';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {BarePage} from '@/layout/BarePage';
import {Button} from '@components/ui/Button';
import {EmptyState, Loading} from '@components/ui/EmptyState';
import {AuthRoutes} from '@features/auth/components/AuthRoutes';
import {PanelRoutes} from './PanelRoutes';

export function SessionRoutes(): ReactNode {
  const session = useSession();
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  switch (session.status) {
    case 'starting':
      return (
        <BarePage>
          <Loading />
        </BarePage>
      );
    case 'unreadable':
      return <UnreadablePage />;
    case 'signedOut':
      return <AuthRoutes endedFor={session.endedFor} />;
    case 'signedIn':
      return <PanelRoutes key={session.account.id} />;
  }
}

function UnreadablePage(): ReactNode {
  const {t} = useTranslation();
  const client = useClient();
  return (
    <BarePage>
      <EmptyState
        icon={HardDrive}
        title={t('auth.unreadable.title')}
        message={t('auth.unreadable.message')}>
        <Button variant="primary" onClick={() => void client.start()}>
          {t('common.retry')}
        </Button>
      </EmptyState>
    </BarePage>
  );
}
