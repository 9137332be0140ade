import {hasReceipt} from '@ustapad/core/domain/ledger/receipts';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {Payment} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {paymentPurpose, paymentTitle} from '@ustapad/core/i18n/entryText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Amount} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {Details} from './Details';
import {DocumentButton} from './DocumentButton';
import {EntrySummary} from './EntrySummary';

interface PaymentItemProps {
  payment: Payment;
  onReceipt: (paymentId: Id) => void;
}

export function PaymentItem({payment, onReceipt}: PaymentItemProps): ReactNode {
  const {id: paymentId, customerId, receiptNo} = payment;
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const purpose = useBook(book => paymentPurpose(payment, book, t));

  return (
    <View className="flex-row">
      <EntrySummary
        title={paymentTitle(payment, t)}
        figures={
          <Amount
            value={payment.amount}
            tone={payment.kind === 'payment' ? 'paid' : 'muted'}
          />
        }
        onPress={() =>
          navigation.navigate('PaymentEdit', {customerId, paymentId})
        }>
        <Details
          parts={[
            format.day(payment.date),
            receiptNo !== null && t('payments.receiptNo', {number: receiptNo}),
          ]}
        />
        <Details parts={[purpose, payment.note]} />
      </EntrySummary>
      {hasReceipt(payment) && (
        <DocumentButton
          icon="receipt-text-outline"
          label={t('payments.receipt')}
          about={format.money(payment.amount)}
          onPress={() => onReceipt(paymentId)}
        />
      )}
    </View>
  );
}
