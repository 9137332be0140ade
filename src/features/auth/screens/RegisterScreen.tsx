import {useRegisterForm} from '@ustapad/core/forms/account/useRegisterForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SaveButton} from '@components/form';
import {Screen, Text} from '@components/ui';
import type {AuthScreenProps} from '@navigation/routes';
import {GoogleButton} from '../components/GoogleButton';
import {LegalLinks} from '../components/LegalLinks';
import {RegisterFields} from '../components/RegisterFields';

export function RegisterScreen({
  route,
}: AuthScreenProps<'Register'>): ReactNode {
  const {t} = useTranslation();
  const register = useRegisterForm(route.params.email);

  return (
    <Screen title={t('auth.register.title')}>
      <Text tone="muted" className="pb-2">
        {t('auth.register.intro')}
      </Text>
      <RegisterFields register={register} passwordLabel={t('auth.password')} />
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
