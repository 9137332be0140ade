import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {TermOfferBanner} from '@components/customers';
import {SyncIndicator} from '@components/sync';
import {Screen} from '@components/ui';
import {AccountSection} from '../components/AccountSection';
import {BusinessCard} from '../components/BusinessCard';
import {DataSection} from '../components/DataSection';
import {GeneralSection} from '../components/GeneralSection';
import {HelpSection} from '../components/HelpSection';

export function SettingsScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.tabs.settings')} actions={<SyncIndicator />}>
      <BusinessCard />
      <TermOfferBanner place="settings" />
      <GeneralSection />
      <DataSection />
      <HelpSection />
      <AccountSection />
    </Screen>
  );
}
