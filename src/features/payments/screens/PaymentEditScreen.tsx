import {useResultText} from '@ustapad/core/hooks/useResultText';
import {hasReceipt} from '@ustapad/core/domain/ledger/receipts';
import {usePaymentForm} from '@ustapad/core/forms/ledger/usePaymentForm';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useShareReceipt} from '@/hooks/useShareReceipt';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {DeletedCustomerBanner} from '@components/customers';
import {
  DayField,
  DeleteButton,
  FormScreen,
  MethodField,
  TextField,
} from '@components/form';
import {Banner} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {EarlierInstallmentBanner} from '../components/EarlierInstallmentBanner';
import {LinkField} from '../components/LinkField';
import {PaymentAmountField} from '../components/PaymentAmountField';

export function PaymentEditScreen({
  navigation,
  route,
}: AppScreenProps<'PaymentEdit'>): ReactNode {
  const {customerId} = route.params;
  const isNew = !route.params.paymentId;
  const {t} = useTranslation();
  const resultText = useResultText();
  const snackbar = useSnackbar();
  const shareReceipt = useShareReceipt();
  const customerName = useBook(
    book => book.records.customers.get(customerId)?.name,
  );
  const saving = usePaymentForm(route.params);
  const {kind, paymentId} = saving;
  const {control} = saving.form;

  function leave(): void {
    const receipt = {
      label: t('payments.createReceipt'),
      onPress: () => shareReceipt(paymentId),
    };
    navigation.goBack();
    snackbar.show(
      resultText(t(`payments.saved.${kind}`), 'payments', paymentId),
      hasReceipt({kind}) ? receipt : undefined,
    );
  }

  return (
    <FormScreen
      title={t(
        isNew ? `payments.newTitle.${kind}` : `payments.editTitle.${kind}`,
      )}
      subtitle={customerName}
      actions={
        !isNew && (
          <DeleteButton
            form={saving.form}
            collection="payments"
            id={paymentId}
            done={resultText(
              t(`payments.deleted.${kind}`),
              'payments',
              paymentId,
            )}
          />
        )
      }
      saving={saving}
      onSaved={leave}>
      <DeletedCustomerBanner customerId={customerId} />
      {kind === 'write_off' && <Banner message={t('payments.writeOffHint')} />}
      <PaymentAmountField
        saving={saving}
        customerId={customerId}
        autoFocus={isNew}
      />
      <EarlierInstallmentBanner saving={saving} />
      {kind === 'payment' && <MethodField control={control} name="method" />}
      <LinkField saving={saving} />
      <DayField
        control={control}
        name="date"
        label={t('payments.field.date')}
      />
      <TextField
        multiline
        control={control}
        name="note"
        label={t('payments.field.note')}
      />
    </FormScreen>
  );
}
