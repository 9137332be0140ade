import {useLanguage, useSession} from '@ustapad/core/hooks/useSession';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {BarePage} from '@/layout/BarePage';
import {useIsBlocked} from '@/services/database';
import {HeldKeys} from '@components/dialogs/HeldKeys';
import {Loading} from '@components/ui/EmptyState';
import {AuthRoutes} from '@features/auth/components/AuthRoutes';
import {UnreadablePage} from '@features/auth/pages/UnreadablePage';
import {PanelRoutes} from './PanelRoutes';
import {useBackClosesDialog} from './useBackClosesDialog';

export function SessionRoutes(): ReactNode {
  const {t} = useTranslation();
  const isBlocked = useIsBlocked();
  const session = useSession();
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  useBackClosesDialog();

  switch (session.status) {
    case 'starting':
      return (
        <BarePage>
          <Loading message={isBlocked ? t('web.closeOldTabs') : undefined} />
          <HeldKeys />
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
