import {useMutation} from '@tanstack/react-query';
import {useDeleteAccountForm} from '@ustapad/core/forms/account/useAccountForms';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import {useClient} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Dialog, DialogBody} from '@components/dialogs/Dialog';
import {FormDialog} from '@components/dialogs/FormDialog';
import {GoogleButton} from '@components/form/GoogleButton';
import {PasswordField} from '@components/form/PasswordField';
import {Notice} from '@components/ui/Notice';

export function DeleteWithPasswordDialog({
  onClose,
}: {
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation();
  const saving = useDeleteAccountForm();
  return (
    <FormDialog
      width="narrow"
      title={t('account.delete.title')}
      saving={saving}
      submitLabel={t('account.delete.confirm')}
      submitVariant="danger"
      onClose={onClose}>
      <p className="text-muted">{t('account.delete.message')}</p>
      <PasswordField
        data-first
        form={saving.form}
        name="password"
        label={t('auth.password')}
      />
    </FormDialog>
  );
}

export function DeleteWithGoogleDialog({
  onClose,
}: {
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation();
  const client = useClient();
  const errorText = useErrorText();
  const deletion = useMutation({
    mutationFn: (idToken: string) => client.deleteAccount({idToken}),
  });
  return (
    <Dialog width="narrow" title={t('account.delete.title')} onClose={onClose}>
      <DialogBody>
        <p className="text-muted">{t('account.delete.message')}</p>
        <Notice kind="warning">{t('account.delete.withGoogle')}</Notice>
        <GoogleButton onToken={deletion.mutate} />
        <Notice kind="error">
          {deletion.isError && errorText(deletion.error)}
        </Notice>
      </DialogBody>
    </Dialog>
  );
}
