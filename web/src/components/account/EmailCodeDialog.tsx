import {useConfirmEmailForm} from '@ustapad/core/forms/account/useEmailForms';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '@/store/toast.store';
import {FormDialog} from '@components/dialogs/FormDialog';
import {TextField} from '@components/form/TextField';
import {Button} from '@components/ui/Button';

interface EmailCodeDialogProps {
  email: string;
  doneMessage: string;
  onSendAgain(): void;
  onCorrect(): void;
  onClose(): void;
  children?: ReactNode;
}

export function EmailCodeDialog({
  email,
  doneMessage,
  onSendAgain,
  onCorrect,
  onClose,
  children,
}: EmailCodeDialogProps): ReactNode {
  const {t} = useTranslation();
  const saving = useConfirmEmailForm(email);
  return (
    <FormDialog
      width="narrow"
      title={t('account.email.confirmTitle')}
      saving={saving}
      submitLabel={t('account.email.confirm')}
      onClose={onClose}
      onSaved={() => showToast({message: doneMessage})}>
      <p className="break-words text-muted">
        {t('account.email.enterCode', {email})}
      </p>
      <TextField
        data-first
        form={saving.form}
        name="code"
        label={t('auth.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <div className="flex flex-wrap gap-2">
        <Button isSmall onClick={onSendAgain}>
          {t('auth.reset.sendAgain')}
        </Button>
        <Button isSmall onClick={onCorrect}>
          {t('account.email.wrongAddress')}
        </Button>
      </div>
      {children}
    </FormDialog>
  );
}
