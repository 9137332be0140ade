import {useClient} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useGoogleToken} from '@/hooks/useGoogleToken';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {Button} from '@components/ui';

export function GoogleDeleteButton({
  variant,
}: {
  variant: 'danger' | 'dangerText';
}): ReactNode {
  const {t} = useTranslation();
  const client = useClient();
  const snackbar = useSnackbar();
  const requestToken = useGoogleToken();
  const {run, isRunning} = useAction();

  async function deleteAccount(): Promise<void> {
    const idToken = await requestToken();
    if (idToken === null) return;
    await client.deleteAccount({idToken});
    snackbar.show(t('data.account.deleted'));
  }

  return (
    <Button
      variant={variant}
      label={t('data.account.deleteWithGoogle')}
      busy={isRunning}
      onPress={() => run(deleteAccount)}
    />
  );
}
