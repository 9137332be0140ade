import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useOpenServerPage} from '@/hooks/useOpenServerPage';
import {useServices} from '@/providers/ServicesProvider';
import {Icon, ListRow, ListSection} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function DataSection(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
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
    </ListSection>
  );
}

/** Opens the API's address, since the same server serves the web panel. */
function WebPanelRow(): ReactNode {
  const {t} = useTranslation();
  const {platform} = useServices();
  const open = useOpenServerPage();
  const address = platform.apiUrl.replace(/^https?:\/\//, '');

  return (
    <ListRow
      icon="monitor"
      title={t('data.webPanel')}
      subtitle={address}
      trailing={<Icon name="open-in-new" size={18} />}
      onPress={() => open()}
    />
  );
}
