import {useSignInForm} from '@ustapad/core/forms/account/useAuthForms';
import {UserPlus} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {PasswordField} from '@components/form/PasswordField';
import {TextField} from '@components/form/TextField';
import {buttonClass} from '@components/ui/Button';
import {AuthForm, AuthLink, EMAIL_FIELD} from '../components/AuthForm';
import {GoogleSignIn} from '../components/GoogleSignIn';

export function SignInPage({email}: {email: string}): ReactNode {
  const {t} = useTranslation();
  const saving = useSignInForm(email);
  return (
    <>
      <AuthForm
        title={t('auth.signIn')}
        intro={t('web.signInIntro')}
        saving={saving}
        submitLabel={t('auth.signIn')}>
        <TextField
          form={saving.form}
          label={t('auth.email')}
          {...EMAIL_FIELD}
        />
        <PasswordField
          form={saving.form}
          name="password"
          label={t('auth.password')}
        />
      </AuthForm>
      <AuthLink to="/register" className={`${buttonClass()} h-12 w-full`}>
        <UserPlus size={16} />
        {t('auth.register.open')}
      </AuthLink>
      <GoogleSignIn />
      <div className="text-center">
        <AuthLink to="/reset-password">{t('auth.forgotPassword')}</AuthLink>
      </div>
    </>
  );
}
