import {useSetUpForm} from '@ustapad/core/forms/settings/useSetUpForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useSnackbar} from '@/providers/SnackbarProvider';
import {ChipSelect, FieldPair, FormScreen, TextField} from '@components/form';
import {PaymentDetailFields} from '@components/howToPay/PaymentDetailFields';
import {CountryField} from '@components/settings/CountryField';
import {Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function SetUpScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const snackbar = useSnackbar();
  const saving = useSetUpForm();
  const {control} = saving.form;

  function finish(): void {
    snackbar.show(t('setUp.done'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('setUp.title')} saving={saving} onSaved={finish}>
      <TextField
        control={control}
        name="businessName"
        label={t('settings.business.name')}
        autoCapitalize="words"
      />
      <FieldPair isFirstWider>
        <CountryField control={control} />
        <TextField
          control={control}
          name="currency"
          label={t('data.business.currency')}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
        />
      </FieldPair>
      <ChipSelect
        control={control}
        name="paymentTermDays"
        label={t('setUp.term')}
        options={saving.terms}
      />
      <View className="gap-0.5 border-t border-border pt-card">
        <Text role="heading" variant="section">
          {t('howToPay.settings.title')}
        </Text>
        <Text variant="secondary">{t('setUp.howToPayHint')}</Text>
      </View>
      <PaymentDetailFields control={control} country={saving.country} />
    </FormScreen>
  );
}
