import {useResetConfirmForm} from '@ustapad/core/forms/account/useResetForms';
import {useClient, useLanguage} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {PasswordField, SaveButton, TextField} from '@components/form';
import {Banner, Button, Screen} from '@components/ui';
import type {AuthScreenProps} from '@navigation/routes';

export function NewPasswordScreen({
  route,
}: AuthScreenProps<'NewPassword'>): ReactNode {
  const {email, isJustSent} = route.params;
  const {t} = useTranslation();
  const {authApi} = useClient();
  const language = useLanguage();
  const snackbar = useSnackbar();
  const resend = useAction();
  const reset = useResetConfirmForm(email);
  const {control} = reset.form;

  async function setPassword(): Promise<void> {
    if (await reset.submit()) snackbar.show(t('auth.reset.done'));
  }

  function sendAgain(): void {
    void resend.run(() => authApi.requestReset(email, language), {
      done: t('auth.reset.sentAgain'),
    });
  }

  if (reset.isChanged) {
    return (
      <Screen
        title={t('auth.reset.title')}
        footer={
          <SaveButton
            saving={reset}
            label={t('auth.signIn')}
            onPress={setPassword}
          />
        }>
        <Banner kind="success" message={t('auth.reset.done')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('auth.reset.title')}
      footer={
        <SaveButton
          saving={reset}
          label={t('auth.reset.submit')}
          onPress={setPassword}
        />
      }>
      <Banner
        icon="email-outline"
        message={t(
          isJustSent ? 'auth.reset.codeSent' : 'auth.reset.enterCode',
          {email},
        )}
      />
      <TextField
        control={control}
        name="code"
        label={t('auth.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('auth.newPassword')}
        returnKeyType="go"
        onSubmitEditing={setPassword}
      />
      <Button
        variant="text"
        label={t('auth.reset.sendAgain')}
        busy={resend.isRunning}
        onPress={sendAgain}
      />
    </Screen>
  );
}
