import type {Account} from '@ustapad/core/contract/auth';
import type {LongTextFile} from '@ustapad/core/documents/files';
import {useWaitingBackup} from '@ustapad/core/features/backup/hooks/useBackup';
import {useClient} from '@ustapad/core/hooks/useSession';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useToggle} from '@/hooks/useToggle';
import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {Banner, Button, Card, ConfirmDialog, Text} from '@components/ui';
import {CarryBookSheet} from './CarryBookSheet';

interface WaitingBookBannerProps {
  account: Account;
  message: string;
}

/** The ways to reach a book whose account the server may no longer have. */
export function WaitingBookBanner({
  account,
  message,
}: WaitingBookBannerProps): ReactNode {
  const {t} = useTranslation();
  const client = useClient();
  const {files} = useServices();
  const snackbar = useSnackbar();
  const {run} = useAction();
  const backup = useWaitingBackup(account.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const carry = useToggle();
  const erase = useToggle();

  async function save(file: LongTextFile): Promise<void> {
    if ((await files.save(file)) === 'saved')
      snackbar.show(t('backup.make.saved'));
  }

  if (!isExpanded)
    return (
      <Banner
        message={message}
        action={{
          label: t('auth.waitingBook.open'),
          onPress: () => setIsExpanded(true),
        }}
      />
    );
  return (
    <Card className="gap-2">
      <Text weight="semibold">{t('auth.waitingBook.title')}</Text>
      <Text variant="secondary">{t('auth.waitingBook.intro')}</Text>
      {backup.failure ? <Banner kind="error" message={backup.failure} /> : null}
      <Button
        variant="secondary"
        icon="account-arrow-right-outline"
        label={t('auth.waitingBook.carry')}
        onPress={carry.open}
      />
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={t('backup.make.save')}
        busy={backup.progress !== null}
        onPress={() => backup.make(save)}
      />
      <Button
        variant="dangerText"
        label={t('auth.waitingBook.erase')}
        disabled={backup.progress !== null}
        onPress={erase.open}
      />
      {carry.isOpen && (
        <CarryBookSheet email={account.email} onClose={carry.close} />
      )}
      <ConfirmDialog
        visible={erase.isOpen}
        title={t('auth.waitingBook.eraseTitle')}
        message={t('auth.waitingBook.eraseMessage')}
        confirmLabel={t('auth.waitingBook.eraseConfirm')}
        onConfirm={() => run(client.eraseWaitingBook)}
        onClose={erase.close}
      />
    </Card>
  );
}
