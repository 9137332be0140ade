import {useRegisterForm} from '@ustapad/core/forms/account/useRegisterForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmailSlipNotice} from '@components/account/EmailSlipNotice';
import {PasswordField} from '@components/form/PasswordField';
import {TextField} from '@components/form/TextField';
import {AuthForm, AuthLink, EMAIL_FIELD} from '../components/AuthForm';
import {GoogleSignIn} from '../components/GoogleSignIn';

export function RegisterPage({email}: {email: string}): ReactNode {
  const {t} = useTranslation();
  const saving = useRegisterForm(email);
  return (
    <>
      <AuthForm
        title={t('auth.register.title')}
        intro={t('auth.register.intro')}
        saving={saving}
        submitLabel={t('auth.register.submit')}>
        <TextField
          form={saving.form}
          label={t('auth.email')}
          {...EMAIL_FIELD}
        />
        {saving.slip && <EmailSlipNotice slip={saving.slip} />}
        <PasswordField
          isNew
          form={saving.form}
          name="password"
          label={t('auth.password')}
        />
      </AuthForm>
      <GoogleSignIn />
      <p className="text-center">
        <AuthLink to="/sign-in">{t('web.backToSignIn')}</AuthLink>
      </p>
    </>
  );
}
