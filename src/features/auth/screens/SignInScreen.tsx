import {waitingAccountOf} from '@ustapad/core/data/session/SessionStore';
import {useSignInForm} from '@ustapad/core/forms/account/useAuthForms';
import {useSignedOutNotice} from '@ustapad/core/hooks/account/useSignedOutNotice';
import {useSession} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmailField, PasswordField, SaveButton} from '@components/form';
import {Banner, Button, Screen} from '@components/ui';
import type {AuthScreenProps} from '@navigation/routes';
import {GoogleButton} from '../components/GoogleButton';
import {LanguageSwitch} from '../components/LanguageSwitch';
import {LegalLinks} from '../components/LegalLinks';
import {WaitingBookBanner} from '../components/WaitingBookBanner';
import {Welcome} from '../components/Welcome';

export function SignInScreen({
  navigation,
}: AuthScreenProps<'SignIn'>): ReactNode {
  const {t} = useTranslation();
  const session = useSession();
  const endedFor = session.status === 'signedOut' ? session.endedFor : null;
  const waiting = waitingAccountOf(session);
  const notice = useSignedOutNotice();
  const signIn = useSignInForm(endedFor?.email);
  const {control, getValues, setFocus} = signIn.form;

  function open(screen: 'Register' | 'ResetPassword'): void {
    navigation.navigate(screen, {email: getValues('email')});
  }

  return (
    <Screen actions={<LanguageSwitch />}>
      <Welcome />
      {notice && !waiting && <Banner message={notice} />}
      {notice && waiting && (
        <WaitingBookBanner account={waiting} message={notice} />
      )}
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={signIn.submit}
      />
      <Button
        variant="text"
        label={t('auth.forgotPassword')}
        onPress={() => open('ResetPassword')}
        className="-my-2 -mr-3 self-end"
      />
      <SaveButton
        saving={signIn}
        label={t('auth.signIn')}
        onPress={signIn.submit}
      />
      <Button
        variant="secondary"
        icon="account-plus-outline"
        label={t('auth.register.open')}
        onPress={() => open('Register')}
      />
      <GoogleButton />
      <LegalLinks />
    </Screen>
  );
}
