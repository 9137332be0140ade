import type {ReactNode} from 'react';
import {Navigate, Route, Routes} from 'react-router';

import {AccountPage} from '../features/account/AccountPage';
import {BackupPage} from '../features/backup/BackupPage';
import {LabelsPage} from '../features/labels/LabelsPage';
import {TemplatesPage} from '../features/messages/TemplatesPage';
import {GeneralPage} from '../features/settings/GeneralPage';
import {RecentlyDeletedPage} from '../features/settings/RecentlyDeletedPage';
import {SettingsLayout} from '../features/settings/SettingsLayout';
import {lazyPart} from './lazyPart';

const ImportPage = lazyPart(
  async () => (await import('../features/import/ImportPage')).ImportPage,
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
