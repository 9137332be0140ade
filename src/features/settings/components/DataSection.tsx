import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useShareErrorLog} from '@/hooks/useShareErrorLog';
import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {Icon, ListRow, ListSection} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function DataSection(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const shareLog = useShareErrorLog();
  return (
    <ListSection title={t('data.title')}>
      <ListRow
        icon="file-table-outline"
        title={t('settings.import')}
        onPress={() => navigation.navigate('SpreadsheetImport')}
      />
      <ListRow
        icon="content-save-outline"
        title={t('data.backup')}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="backup-restore"
        title={t('backup.restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        icon="delete-clock-outline"
        title={t('settings.recentlyDeleted')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
      <WebPanelRow />
      <ListRow
        icon="alert-circle-outline"
        title={shareLog.label}
        subtitle={t('diagnostics.about')}
        onPress={shareLog.onPress}
      />
    </ListSection>
  );
}

/** Opens the API's address, since the same server serves the web panel. */
function WebPanelRow(): ReactNode {
  const {t} = useTranslation();
  const {links, platform} = useServices();
  const snackbar = useSnackbar();
  const address = platform.apiUrl.replace(/^https?:\/\//, '');

  async function open(): Promise<void> {
    if ((await links.open(platform.apiUrl)) === 'notInstalled')
      snackbar.show(t('data.noBrowser', {address}));
  }

  return (
    <ListRow
      icon="monitor"
      title={t('data.webPanel')}
      subtitle={address}
      trailing={<Icon name="open-in-new" size={18} />}
      onPress={open}
    />
  );
}
