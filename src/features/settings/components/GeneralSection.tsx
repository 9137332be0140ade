import {updateSettings} from '@ustapad/core/data/actions/settings/settings';
import {LANGUAGES, type Settings} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useAccount} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useNotificationAccess} from '@/hooks/useNotificationAccess';
import {useServices} from '@/providers/ServicesProvider';
import {IconBadge, ListRow, ListSection, OptionRow} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {reminderLeadOptions} from '../reminderLeads';
import {LogoRow} from './LogoRow';

export function GeneralSection(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const settings = useBook(book => book.settings);
  const {links} = useServices();
  const notifications = useNotificationAccess();
  const {run} = useAction();

  function save(change: Partial<Settings>): void {
    void run(() => updateSettings(account.db, change));
  }

  return (
    <ListSection title={t('settings.general')}>
      <ListRow
        icon="bank-outline"
        title={t('howToPay.settings.title')}
        onPress={() => navigation.navigate('PaymentDetails')}
      />
      <OptionRow
        icon="web"
        title={t('common.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
        value={settings.language}
        onChange={language => save({language})}
      />
      <OptionRow
        icon="bell-outline"
        title={t('data.reminder')}
        options={reminderLeadOptions(settings.reminderLeadMinutes, t)}
        value={settings.reminderLeadMinutes}
        onChange={reminderLeadMinutes => save({reminderLeadMinutes})}
      />
      {notifications?.permission === 'denied' && (
        <ListRow
          leading={<IconBadge icon="bell-off-outline" tone="owed" />}
          title={t('data.notificationsOff')}
          subtitle={t('data.notificationsOffHint')}
          onPress={() => run(links.openSettings)}
        />
      )}
      <LogoRow />
      <ListRow
        icon="tag-multiple-outline"
        title={t('labels.title')}
        onPress={() => navigation.navigate('Labels')}
      />
      <ListRow
        icon="message-text-outline"
        title={t('settings.templates')}
        onPress={() => navigation.navigate('Templates')}
      />
    </ListSection>
  );
}
