import {useResetRequestForm} from '@ustapad/core/forms/account/useResetForms';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmailField, SaveButton} from '@components/form';
import {Button, Screen, Text} from '@components/ui';
import type {AuthScreenProps} from '@navigation/routes';

export function ResetPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ResetPassword'>): ReactNode {
  const {t} = useTranslation();
  const request = useResetRequestForm(route.params.email);
  const {control, getValues, trigger} = request.form;

  function askForCode({isJustSent}: {isJustSent: boolean}): void {
    const email = getValues('email').trim();
    navigation.navigate('NewPassword', {email, isJustSent});
  }

  async function sendCode(): Promise<void> {
    if (await request.submit()) askForCode({isJustSent: true});
  }

  async function skipSending(): Promise<void> {
    if (await trigger('email')) askForCode({isJustSent: false});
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
      <Button
        variant="text"
        label={t('auth.reset.haveCode')}
        onPress={skipSending}
      />
    </Screen>
  );
}
