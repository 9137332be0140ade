import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FirstDownloadGate} from '@components/sync';
import {Screen} from '@components/ui';
import {ReportCards} from '../components/ReportCards';

export function ReportsScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.tabs.reports')}>
      <FirstDownloadGate>
        <ReportCards />
      </FirstDownloadGate>
    </Screen>
  );
}
