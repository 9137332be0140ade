import {useChangeEmailForm} from '@ustapad/core/forms/account/useEmailForms';
import {useAccountEmail} from '@ustapad/core/hooks/account/useAccountQueries';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  EmailField,
  EmailSlipBanner,
  FormScreen,
  PasswordField,
} from '@components/form';
import {Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function EmailForm(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const email = useAccountEmail();
  const saving = useChangeEmailForm();
  const {control, getValues, setFocus} = saving.form;

  function askForCode(): void {
    navigation.navigate('ConfirmEmail', {newEmail: getValues('email').trim()});
  }

  return (
    <FormScreen
      title={t('account.email.change')}
      saving={saving}
      saveLabel={t('auth.reset.sendCode')}
      onSaved={askForCode}>
      <Text tone="muted">{t('account.email.changeIntro', {email})}</Text>
      <EmailField
        control={control}
        name="email"
        label={t('account.email.new')}
        autoFocus
        onSubmitEditing={() => setFocus('password')}
      />
      {saving.slip && <EmailSlipBanner slip={saving.slip} />}
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
      />
    </FormScreen>
  );
}
