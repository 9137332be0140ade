import {
  useConfirmEmailForm,
  useSendEmailCode,
} from '@ustapad/core/forms/account/useEmailForms';
import {useAccountEmail} from '@ustapad/core/hooks/account/useAccountQueries';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {SaveButton, TextField} from '@components/form';
import {Banner, Button, Screen} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';

export function ConfirmEmailScreen({
  navigation,
  route,
}: AppScreenProps<'ConfirmEmail'>): ReactNode {
  const {t} = useTranslation();
  const snackbar = useSnackbar();
  const resend = useAction();
  const sendCode = useSendEmailCode();
  const accountEmail = useAccountEmail();
  const newEmail = route.params?.newEmail;
  const email = newEmail ?? accountEmail;
  const saving = useConfirmEmailForm(email);

  async function confirm(): Promise<void> {
    if (!(await saving.submit())) return;
    snackbar.show(
      t(newEmail ? 'account.email.changed' : 'account.email.confirmed'),
    );
    if (navigation.isFocused()) navigation.popToTop();
  }

  function sendAgain(): void {
    // A code for a new address needs the password, which the form behind still holds.
    if (newEmail) navigation.goBack();
    else
      void resend.run(() => sendCode.mutateAsync(), {
        done: t('auth.reset.sentAgain'),
      });
  }

  function correct(): void {
    if (newEmail) navigation.goBack();
    else navigation.replace('ChangeEmail');
  }

  return (
    <Screen
      title={t('account.email.confirmTitle')}
      footer={
        <SaveButton
          saving={saving}
          label={t('account.email.confirm')}
          onPress={confirm}
        />
      }>
      <Banner
        icon="email-outline"
        message={t('account.email.enterCode', {email})}
      />
      <TextField
        control={saving.form.control}
        name="code"
        label={t('auth.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={confirm}
      />
      <Button
        variant="text"
        label={t('auth.reset.sendAgain')}
        busy={resend.isRunning}
        onPress={sendAgain}
      />
      <Button
        variant="text"
        label={t('account.email.wrongAddress')}
        onPress={correct}
      />
    </Screen>
  );
}
