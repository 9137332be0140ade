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

export function SettingsRoutes(): ReactNode {
  return (
    <Routes>
      <Route element={<SettingsLayout />}>
        <Route path="general" element={<GeneralPage />} />
        <Route path="labels" element={<LabelsPage />} />
        <Route path="templates" element={<TemplatesPage />} />
        <Route path="import" element={<ImportPage />} />
        <Route path="backup" element={<BackupPage />} />
        <Route path="deleted" element={<RecentlyDeletedPage />} />
        <Route path="account" element={<AccountPage />} />
      </Route>
      <Route path="*" element={<Navigate replace to="/settings/general" />} />
    </Routes>
  );
}
