import type {ParseKeys} from 'i18next';
import {Suspense, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Outlet, useLocation} from 'react-router';

import {LegalLinks} from '@components/account/LegalLinks';
import {Loading} from '@components/ui/EmptyState';
import {Page} from '@components/ui/Page';
import {TabLink} from '@components/ui/TabLink';

interface SettingsLayoutProps {
  tabs: readonly {path: string; label: ParseKeys}[];
}

export function SettingsLayout({tabs}: SettingsLayoutProps): ReactNode {
  const {t} = useTranslation();
  const {pathname} = useLocation();
  return (
    <Page title={t('common.tabs.settings')}>
      <nav
        aria-label={t('common.tabs.settings')}
        className="relative -mt-2 flex overflow-x-auto border-b border-edge">
        {tabs.map(({path, label}) => (
          <TabLink
            key={path}
            to={`/settings/${path}`}
            isCurrent={pathname === `/settings/${path}`}>
            {t(label)}
          </TabLink>
        ))}
      </nav>
      <div className="flex max-w-4xl flex-col gap-4">
        <Suspense fallback={<Loading />}>
          <Outlet />
        </Suspense>
        <LegalLinks />
      </div>
    </Page>
  );
}
