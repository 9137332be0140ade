import {useChangeEmailForm} from '@ustapad/core/forms/account/useEmailForms';
import {useAccountEmail} from '@ustapad/core/hooks/account/useAccountQueries';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FormDialog} from '@components/dialogs/FormDialog';
import {PasswordField} from '@components/form/PasswordField';
import {TextField} from '@components/form/TextField';
import {EmailCodeDialog} from './EmailCodeDialog';
import {EmailSlipNotice} from './EmailSlipNotice';

export function ChangeEmailDialog({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const email = useAccountEmail();
  const saving = useChangeEmailForm();
  const [isSent, setIsSent] = useState(false);

  // Never reports a save, which would close the dialog before the code is entered.
  async function sendCode(): Promise<boolean> {
    if (await saving.submit()) setIsSent(true);
    return false;
  }

  if (isSent) {
    return (
      <EmailCodeDialog
        email={saving.form.getValues('email').trim()}
        doneMessage={t('account.email.changed')}
        onSendAgain={() => setIsSent(false)}
        onCorrect={() => setIsSent(false)}
        onClose={onClose}
      />
    );
  }
  return (
    <FormDialog
      width="narrow"
      title={t('account.email.change')}
      saving={{...saving, submit: sendCode}}
      submitLabel={t('auth.reset.sendCode')}
      onClose={onClose}>
      <p className="break-words text-muted">
        {t('account.email.changeIntro', {email})}
      </p>
      <TextField
        data-first
        form={saving.form}
        name="email"
        type="email"
        label={t('account.email.new')}
      />
      {saving.slip && <EmailSlipNotice slip={saving.slip} />}
      <PasswordField
        form={saving.form}
        name="password"
        label={t('auth.password')}
      />
    </FormDialog>
  );
}
