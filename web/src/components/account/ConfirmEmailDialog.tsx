import {useSendEmailCode} from '@ustapad/core/forms/account/useEmailForms';
import {useAccountEmail} from '@ustapad/core/hooks/account/useAccountQueries';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@components/ui/Notice';
import {ChangeEmailDialog} from './ChangeEmailDialog';
import {EmailCodeDialog} from './EmailCodeDialog';

export function ConfirmEmailDialog({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const email = useAccountEmail();
  const resend = useSendEmailCode();
  const [isCorrecting, setIsCorrecting] = useState(false);

  function sendAgain(): void {
    if (!resend.isPending) resend.mutate();
  }

  if (isCorrecting) return <ChangeEmailDialog onClose={onClose} />;
  return (
    <EmailCodeDialog
      email={email}
      doneMessage={t('account.email.confirmed')}
      onSendAgain={sendAgain}
      onCorrect={() => setIsCorrecting(true)}
      onClose={onClose}>
      <Notice kind="success">
        {resend.isSuccess && t('auth.reset.sentAgain')}
      </Notice>
      <Notice kind="error">{resend.error && errorText(resend.error)}</Notice>
    </EmailCodeDialog>
  );
}
