import {useChangePasswordForm} from '@ustapad/core/forms/account/useAccountForms';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from '@/providers/SnackbarProvider';
import {FormScreen, PasswordField} from '@components/form';
import {Banner} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function PasswordForm(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const snackbar = useSnackbar();
  const saving = useChangePasswordForm();
  const {control, setFocus} = saving.form;

  function finish(): void {
    snackbar.show(t('account.password.changed'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('account.password.change')}
      saving={saving}
      onSaved={finish}>
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('account.password.current')}
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
      />
      <Banner message={t('data.account.passwordSignsOut')} />
    </FormScreen>
  );
}
