import {useRegisterForm} from '@ustapad/core/forms/account/useRegisterForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  EmailField,
  EmailSlipBanner,
  PasswordField,
  SaveButton,
} from '@components/form';
import {Screen, Text} from '@components/ui';
import type {AuthScreenProps} from '@navigation/routes';
import {GoogleButton} from '../components/GoogleButton';
import {LegalLinks} from '../components/LegalLinks';

export function RegisterScreen({
  route,
}: AuthScreenProps<'Register'>): ReactNode {
  const {t} = useTranslation();
  const register = useRegisterForm(route.params.email);
  const {control, setFocus} = register.form;

  return (
    <Screen title={t('auth.register.title')}>
      <Text tone="muted" className="pb-2">
        {t('auth.register.intro')}
      </Text>
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      {register.slip && <EmailSlipBanner slip={register.slip} />}
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={register.submit}
      />
      <View className="gap-gap pt-2">
        <SaveButton
          saving={register}
          label={t('auth.register.submit')}
          onPress={register.submit}
        />
        <GoogleButton />
      </View>
      <LegalLinks />
    </Screen>
  );
}
