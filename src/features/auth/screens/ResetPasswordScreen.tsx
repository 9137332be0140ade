import {useResetRequestForm} from '@ustapad/core/forms/account/useAuthForms';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SaveButton} from '@components/form';
import {Screen, Text} from '@components/ui';
import type {AuthScreenProps} from '@navigation/routes';
import {EmailField} from '../components/EmailField';

export function ResetPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ResetPassword'>): ReactNode {
  const {t} = useTranslation();
  const request = useResetRequestForm(route.params.email);
  const {control, getValues} = request.form;

  async function sendCode(): Promise<void> {
    const email = getValues('email').trim();
    if (await request.submit()) navigation.navigate('NewPassword', {email});
  }

  return (
    <Screen
      title={t('auth.reset.title')}
      footer={
        <SaveButton
          saving={request}
          label={t('auth.reset.sendCode')}
          onPress={sendCode}
        />
      }>
      <Text tone="muted" className="pb-2">
        {t('auth.reset.intro')}
      </Text>
      <EmailField
        control={control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={sendCode}
      />
    </Screen>
  );
}
