import {
  useResetConfirmForm,
  useResetRequestForm,
} from '@ustapad/core/forms/account/useAuthForms';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {KnownUsername, PasswordField} from '@components/form/PasswordField';
import {TextField} from '@components/form/TextField';
import {AuthForm, AuthLink, EMAIL_FIELD} from '../components/AuthForm';

export function ResetPasswordPage({email}: {email: string}): ReactNode {
  const {t} = useTranslation();
  const request = useResetRequestForm(email);
  const [isSent, setIsSent] = useState(false);
  return (
    <>
      {isSent ? (
        <NewPasswordForm email={request.form.getValues('email')} />
      ) : (
        <AuthForm
          title={t('auth.reset.title')}
          intro={t('auth.reset.intro')}
          saving={request}
          submitLabel={t('auth.reset.sendCode')}
          onSaved={() => setIsSent(true)}>
          <TextField
            form={request.form}
            label={t('auth.email')}
            {...EMAIL_FIELD}
          />
        </AuthForm>
      )}
      <div className="flex flex-col items-center">
        {isSent && (
          <button
            type="button"
            onClick={() => setIsSent(false)}
            className="link py-2">
            {t('auth.reset.sendAgain')}
          </button>
        )}
        <AuthLink to="/sign-in">{t('web.backToSignIn')}</AuthLink>
      </div>
    </>
  );
}

function NewPasswordForm({email}: {email: string}): ReactNode {
  const {t} = useTranslation();
  const saving = useResetConfirmForm(email);
  return (
    <AuthForm
      title={t('auth.reset.title')}
      intro={t('auth.reset.codeSent', {email})}
      saving={saving}
      submitLabel={t('auth.reset.submit')}>
      <KnownUsername email={email} />
      <TextField
        autoFocus
        form={saving.form}
        name="code"
        label={t('auth.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        isNew
        form={saving.form}
        name="password"
        label={t('auth.newPassword')}
      />
    </AuthForm>
  );
}
