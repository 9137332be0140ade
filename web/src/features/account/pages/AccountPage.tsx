import {
  useAccountDetails,
  useAccountEmail,
} from '@ustapad/core/hooks/account/useAccountQueries';
import {KeyRound, LogOut, Mail, Trash2} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ChangeEmailDialog} from '@components/account/ChangeEmailDialog';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';
import {SectionCard} from '@components/ui/SectionCard';
import {
  DeleteWithGoogleDialog,
  DeleteWithPasswordDialog,
} from '../components/DeleteAccountDialogs';
import {DevicesCard} from '../components/DevicesCard';
import {PasswordDialog} from '../components/PasswordDialog';
import {SignOutDialog} from '../components/SignOutDialog';

const DIALOGS = {
  email: ChangeEmailDialog,
  password: PasswordDialog,
  signOut: SignOutDialog,
  deleteWithPassword: DeleteWithPasswordDialog,
  deleteWithGoogle: DeleteWithGoogleDialog,
};

export function AccountPage(): ReactNode {
  const {t} = useTranslation();
  const email = useAccountEmail();
  const hasPassword = useAccountDetails().data?.hasPassword ?? true;
  const [open, setOpen] = useState<keyof typeof DIALOGS | null>(null);
  const OpenDialog = open && DIALOGS[open];

  const sessionActions = (
    <div className="flex flex-wrap gap-2">
      {hasPassword && (
        <Button icon={Mail} onClick={() => setOpen('email')}>
          {t('account.email.change')}
        </Button>
      )}
      {hasPassword && (
        <Button icon={KeyRound} onClick={() => setOpen('password')}>
          {t('account.password.change')}
        </Button>
      )}
      <Button icon={LogOut} onClick={() => setOpen('signOut')}>
        {t('account.signOut.action')}
      </Button>
    </div>
  );
  const deleteAction = (
    <Button
      icon={Trash2}
      onClick={() =>
        setOpen(hasPassword ? 'deleteWithPassword' : 'deleteWithGoogle')
      }
      className="text-overdue">
      {t('account.delete.action')}
    </Button>
  );
  return (
    <>
      <SectionCard
        title={t('account.title')}
        about={t('account.signedInAs', {email})}
        action={sessionActions}>
        <Notice kind="info">
          {!hasPassword && t('account.password.googleOnly')}
        </Notice>
      </SectionCard>
      <DevicesCard />
      <SectionCard
        title={t('account.delete.action')}
        about={t('account.delete.message')}
        action={deleteAction}
      />
      {OpenDialog && <OpenDialog onClose={() => setOpen(null)} />}
    </>
  );
}
