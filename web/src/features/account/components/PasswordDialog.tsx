import {useChangePasswordForm} from '@ustapad/core/forms/account/useAccountForms';
import {useAccountEmail} from '@ustapad/core/hooks/account/useAccountQueries';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '@/store/toast.store';
import {FormDialog} from '@components/dialogs/FormDialog';
import {KnownUsername, PasswordField} from '@components/form/PasswordField';
import {Notice} from '@components/ui/Notice';

export function PasswordDialog({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const email = useAccountEmail();
  const saving = useChangePasswordForm();
  return (
    <FormDialog
      width="narrow"
      title={t('account.password.change')}
      saving={saving}
      onClose={onClose}
      onSaved={() => showToast({message: t('account.password.changed')})}>
      <PasswordField
        data-first
        form={saving.form}
        name="currentPassword"
        label={t('account.password.current')}
      />
      <PasswordField
        isNew
        form={saving.form}
        name="newPassword"
        label={t('auth.newPassword')}
      />
      <Notice kind="info">{t('data.account.passwordSignsOut')}</Notice>
      <KnownUsername email={email} />
    </FormDialog>
  );
}
