import type {Unsent} from '@ustapad/core/data/sync/unsent';
import {useUnsent} from '@ustapad/core/hooks/sync/useSyncState';
import {useClient} from '@ustapad/core/hooks/useSession';
import type {Translate} from '@ustapad/core/i18n/i18n';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {ConfirmDialog} from '@components/ui';

/** Open for as long as it is mounted. Its warning goes if sync catches up meanwhile. */
export function SignOutDialog({onClose}: {onClose: () => void}): ReactNode {
  const {t} = useTranslation();
  const client = useClient();
  const {run} = useAction();
  const unsent = useUnsent();
  const losesWork = unsent.total > 0;

  return (
    <ConfirmDialog
      visible
      title={t('account.signOut.title')}
      message={
        losesWork ? describeLoss(unsent, t) : t('account.signOut.message')
      }
      confirmLabel={t(
        losesWork ? 'account.signOut.anyway' : 'account.signOut.action',
      )}
      onConfirm={() => run(client.signOut)}
      onClose={onClose}
    />
  );
}

function describeLoss(unsent: Unsent, t: Translate): string {
  const edits = unsent.waiting.length + unsent.refused.length;
  const photos = unsent.total - edits;
  return [
    edits > 0 && t('account.signOut.unsent', {count: edits}),
    photos > 0 && t('data.account.unsentPhotos', {count: photos}),
  ]
    .filter(Boolean)
    .join('\n\n');
}
