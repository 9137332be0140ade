import {useUnsent} from '@ustapad/core/hooks/sync/useSyncState';
import {useClient} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';

import {useAction} from '@/hooks/useAction';
import {ConfirmDialog} from '@components/dialogs/ConfirmDialog';
import {Notice} from '@components/ui/Notice';

export function SignOutDialog({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const client = useClient();
  const navigate = useNavigate();
  const run = useAction();
  const {total: unsent} = useUnsent();

  async function signOut(): Promise<void> {
    // Otherwise the next person to sign in would be sent to this page.
    await navigate('/customers', {replace: true});
    await client.signOut();
  }

  return (
    <ConfirmDialog
      title={t('account.signOut.title')}
      confirmLabel={t(
        unsent > 0 ? 'account.signOut.anyway' : 'account.signOut.action',
      )}
      variant={unsent > 0 ? 'danger' : 'primary'}
      onConfirm={() => run(signOut)}
      onClose={onClose}>
      <p className="text-muted">{t('account.signOut.message')}</p>
      <Notice kind="error">
        {unsent > 0 && t('account.signOut.unsent', {count: unsent})}
      </Notice>
    </ConfirmDialog>
  );
}
