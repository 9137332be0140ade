import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FirstDownloadGate} from '@components/sync';
import {Screen} from '@components/ui';
import {Feed} from '../components/Feed';

export function ActivityScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen scroll={false} title={t('common.tabs.activity')}>
      <FirstDownloadGate>
        <Feed />
      </FirstDownloadGate>
    </Screen>
  );
}
