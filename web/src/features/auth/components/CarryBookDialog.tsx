import {useRegisterForm} from '@ustapad/core/forms/account/useRegisterForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmailSlipNotice} from '@components/account/EmailSlipNotice';
import {FormDialog} from '@components/dialogs/FormDialog';
import {PasswordField} from '@components/form/PasswordField';
import {TextField} from '@components/form/TextField';
import {EMAIL_FIELD} from './AuthForm';

export function CarryBookDialog({
  email,
  onClose,
}: {
  email: string;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation();
  const saving = useRegisterForm(email, {carryBook: true});
  return (
    <FormDialog
      width="narrow"
      title={t('auth.waitingBook.carry')}
      saving={saving}
      submitLabel={t('auth.register.submit')}
      onClose={onClose}>
      <p className="text-muted">{t('auth.waitingBook.carryIntro')}</p>
      <TextField
        data-first
        form={saving.form}
        label={t('auth.email')}
        {...EMAIL_FIELD}
      />
      {saving.slip && <EmailSlipNotice slip={saving.slip} />}
      <PasswordField
        isNew
        form={saving.form}
        name="password"
        label={t('auth.newPassword')}
      />
    </FormDialog>
  );
}
