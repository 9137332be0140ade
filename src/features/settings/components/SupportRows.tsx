import {mailtoLink} from '@ustapad/core/domain/messages/messageLinks';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useShareErrorLog} from '@/hooks/useShareErrorLog';
import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {ListRow} from '@components/ui';

export function WriteToOperatorRow({email}: {email: string}): ReactNode {
  const {t} = useTranslation();
  const {links} = useServices();
  const snackbar = useSnackbar();

  async function write(): Promise<void> {
    if ((await links.open(mailtoLink(email))) === 'notInstalled')
      snackbar.show(t('help.noMailApp', {email}));
  }

  return (
    <ListRow
      icon="email-edit-outline"
      title={t('help.write')}
      subtitle={email}
      onPress={write}
    />
  );
}

export function ErrorLogRow(): ReactNode {
  const {t} = useTranslation();
  const shareLog = useShareErrorLog();
  return (
    <ListRow
      icon="alert-circle-outline"
      title={shareLog.label}
      subtitle={t('diagnostics.about')}
      onPress={shareLog.onPress}
    />
  );
}
