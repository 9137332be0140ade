import {Suspense, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Outlet, useLocation} from 'react-router';

import {Loading} from '@components/ui/EmptyState';
import {Page} from '@components/ui/Page';
import {TabLink} from '@components/ui/TabLink';

const TABS = {
  '/settings/general': 'settings.general',
  '/settings/labels': 'labels.title',
  '/settings/templates': 'messages.templates.title',
  '/settings/import': 'web.import',
  '/settings/backup': 'backup.make.title',
  '/settings/deleted': 'settings.recentlyDeleted',
  '/settings/account': 'account.title',
} as const;

export function SettingsLayout(): ReactNode {
  const {t} = useTranslation();
  const {pathname} = useLocation();
  return (
    <Page title={t('common.tabs.settings')}>
      <nav
        aria-label={t('common.tabs.settings')}
        className="relative -mt-2 flex overflow-x-auto border-b border-slate-300">
        {Object.entries(TABS).map(([to, label]) => (
          <TabLink key={to} to={to} isCurrent={pathname === to}>
            {t(label)}
          </TabLink>
        ))}
      </nav>
      <div className="flex max-w-4xl flex-col gap-4">
        <Suspense fallback={<Loading />}>
          <Outlet />
        </Suspense>
      </div>
    </Page>
  );
}
