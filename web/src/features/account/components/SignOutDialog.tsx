import {useQuery} from '@tanstack/react-query';
import {useUnsent} from '@ustapad/core/hooks/sync/useSyncState';
import {useClient} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';

import {useAction} from '@/hooks/useAction';
import {ConfirmDialog} from '@components/dialogs/ConfirmDialog';
import {DialogOnceRead} from '@components/dialogs/DialogOnceRead';
import {Notice} from '@components/ui/Notice';
import {hasUnsavedForm} from '@services/unsavedForms';

const CHECK_OTHER_TABS_MS = 500;

/** What is unsent is known only once the whole book has been read. */
export function SignOutDialog({onClose}: {onClose(): void}): ReactNode {
  return (
    <DialogOnceRead onClose={onClose}>
      <SignOutQuestion onClose={onClose} />
    </DialogOnceRead>
  );
}

function SignOutQuestion({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const client = useClient();
  const navigate = useNavigate();
  const run = useAction();
  const {total: unsent} = useUnsent();
  const {data: isFormOpen} = useQuery({
    queryKey: ['unsavedForm'],
    queryFn: hasUnsavedForm,
    networkMode: 'always',
    refetchInterval: CHECK_OTHER_TABS_MS,
    gcTime: 0,
  });
  const wouldLoseWork = unsent > 0 || isFormOpen;

  async function signOut(): Promise<void> {
    // Otherwise the next person to sign in would be sent to this page.
    await navigate('/customers', {replace: true});
    await client.signOut();
  }

  return (
    <ConfirmDialog
      title={t('account.signOut.title')}
      confirmLabel={t(
        wouldLoseWork ? 'account.signOut.anyway' : 'account.signOut.action',
      )}
      variant={wouldLoseWork ? 'danger' : 'primary'}
      onConfirm={() => run(signOut)}
      onClose={onClose}>
      <p className="text-muted">{t('account.signOut.message')}</p>
      <Notice kind="error">
        {unsent > 0 && t('account.signOut.unsent', {count: unsent})}
      </Notice>
      <Notice kind="error">{isFormOpen && t('web.unsavedInOtherTab')}</Notice>
    </ConfirmDialog>
  );
}
