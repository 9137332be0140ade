import type {ReactNode} from 'react';
import {Navigate, Route, Routes} from 'react-router';

import {AccountPage} from '@features/account/pages/AccountPage';
import {BackupPage} from '@features/backup/pages/BackupPage';
import {LabelsPage} from '@features/labels/pages/LabelsPage';
import {TemplatesPage} from '@features/messages/pages/TemplatesPage';
import {SettingsLayout} from '@features/settings/components/SettingsLayout';
import {GeneralPage} from '@features/settings/pages/GeneralPage';
import {RecentlyDeletedPage} from '@features/settings/pages/RecentlyDeletedPage';
import {lazyPart} from './lazyPart';

const ImportPage = lazyPart(
  async () => (await import('@features/import/pages/ImportPage')).ImportPage,
);
const HelpPage = lazyPart(
  async () => (await import('@features/settings/pages/HelpPage')).HelpPage,
);

/** Each gets a route under `/settings` and a tab. */
const PAGES = [
  {path: 'general', label: 'settings.general', Page: GeneralPage},
  {path: 'labels', label: 'labels.title', Page: LabelsPage},
  {path: 'templates', label: 'messages.templates.title', Page: TemplatesPage},
  {path: 'import', label: 'web.import', Page: ImportPage},
  {path: 'backup', label: 'backup.make.title', Page: BackupPage},
  {
    path: 'deleted',
    label: 'settings.recentlyDeleted',
    Page: RecentlyDeletedPage,
  },
  {path: 'account', label: 'account.title', Page: AccountPage},
  {path: 'help', label: 'help.title', Page: HelpPage},
] as const;

export function SettingsRoutes(): ReactNode {
  return (
    <Routes>
      <Route element={<SettingsLayout tabs={PAGES} />}>
        {PAGES.map(({path, Page}) => (
          <Route key={path} path={path} element={<Page />} />
        ))}
      </Route>
      <Route path="*" element={<Navigate replace to="/settings/general" />} />
    </Routes>
  );
}
