import {
  useResetConfirmForm,
  useResetRequestForm,
} from '@ustapad/core/forms/account/useResetForms';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {KnownUsername, PasswordField} from '@components/form/PasswordField';
import {TextField} from '@components/form/TextField';
import {Notice} from '@components/ui/Notice';
import {AuthForm, AuthLink, EMAIL_FIELD} from '../components/AuthForm';

/** The code was sent just now, or the user already had one. */
type CodeStep = 'codeSent' | 'enterCode';

export function ResetPasswordPage({email}: {email: string}): ReactNode {
  const {t} = useTranslation();
  const request = useResetRequestForm(email);
  const [step, setStep] = useState<'email' | CodeStep>('email');

  async function skipSending(): Promise<void> {
    if (await request.form.trigger('email')) setStep('enterCode');
  }

  return (
    <>
      {step !== 'email' ? (
        <NewPasswordForm email={request.form.getValues('email')} step={step} />
      ) : (
        <AuthForm
          title={t('auth.reset.title')}
          intro={t('auth.reset.intro')}
          saving={request}
          submitLabel={t('auth.reset.sendCode')}
          onSaved={() => setStep('codeSent')}>
          <TextField
            form={request.form}
            label={t('auth.email')}
            {...EMAIL_FIELD}
          />
        </AuthForm>
      )}
      <div className="flex flex-col items-center">
        {step === 'email' ? (
          <button
            type="button"
            onClick={() => void skipSending()}
            className="link py-2">
            {t('auth.reset.haveCode')}
          </button>
        ) : (
          <button
            type="button"
            onClick={() => setStep('email')}
            className="link py-2">
            {t('auth.reset.sendAgain')}
          </button>
        )}
        <AuthLink to="/sign-in">{t('web.backToSignIn')}</AuthLink>
      </div>
    </>
  );
}

function NewPasswordForm({
  email,
  step,
}: {
  email: string;
  step: CodeStep;
}): ReactNode {
  const {t} = useTranslation();
  const saving = useResetConfirmForm(email);
  if (saving.isChanged) {
    return (
      <AuthForm
        title={t('auth.reset.title')}
        intro={email}
        saving={saving}
        submitLabel={t('auth.signIn')}>
        <Notice kind="success">{t('auth.reset.done')}</Notice>
      </AuthForm>
    );
  }
  return (
    <AuthForm
      title={t('auth.reset.title')}
      intro={t(`auth.reset.${step}`, {email})}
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
