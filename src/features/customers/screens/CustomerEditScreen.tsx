import {useResultText} from '@ustapad/core/hooks/useResultText';
import {useCustomerForm} from '@ustapad/core/forms/customers/useCustomerForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from '@/providers/SnackbarProvider';
import {DeletedCustomerBanner} from '@components/customers';
import {FormScreen, TextField} from '@components/form';
import type {AppScreenProps} from '@navigation/routes';
import {AppointmentFields} from '../components/edit/AppointmentFields';
import {DeleteCustomerButton} from '../components/edit/DeleteCustomerButton';
import {LabelFields} from '../components/edit/LabelFields';
import {MergeButton} from '../components/edit/MergeButton';
import {OpeningBalanceFields} from '../components/edit/OpeningBalanceFields';
import {PhoneField} from '../components/edit/PhoneField';
import {SameNameBanner} from '../components/edit/SameNameBanner';

export function CustomerEditScreen({
  navigation,
  route,
}: AppScreenProps<'CustomerEdit'>): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const snackbar = useSnackbar();
  const isNew = !route.params?.customerId;
  const saving = useCustomerForm(route.params?.customerId);
  const {customerId, sameNumber} = saving;
  const {control} = saving.form;

  function leave(): void {
    const open = {
      label: t('customers.open'),
      onPress: () => navigation.navigate('CustomerDetail', {customerId}),
    };
    navigation.goBack();
    snackbar.show(
      resultText(t('customers.saved'), 'customers', customerId),
      isNew ? open : undefined,
    );
  }

  return (
    <FormScreen
      title={t(isNew ? 'customers.add' : 'customers.edit')}
      actions={!isNew && <DeleteCustomerButton saving={saving} />}
      saving={saving}
      onSaved={leave}>
      <DeletedCustomerBanner customerId={customerId} />
      <TextField
        control={control}
        name="name"
        label={t('customers.field.name')}
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => saving.form.setFocus('phone')}
      />
      <SameNameBanner saving={saving} />
      <PhoneField
        control={control}
        sameNumber={sameNumber}
        autoFocus={route.params?.focus === 'phone'}
      />
      {saving.takesOpening && <OpeningBalanceFields control={control} />}
      <TextField
        multiline
        control={control}
        name="address"
        label={t('customers.field.address')}
      />
      <TextField
        control={control}
        name="email"
        label={t('customers.field.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <LabelFields control={control} />
      <AppointmentFields control={control} />
      <TextField
        multiline
        control={control}
        name="notes"
        label={t('customers.field.notes')}
        hint={t('customers.field.notesHint')}
      />
      {!isNew && <MergeButton customerId={customerId} />}
    </FormScreen>
  );
}
