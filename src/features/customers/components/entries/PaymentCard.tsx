import {hasReceipt} from '@ustapad/core/domain/ledger/receipts';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {Payment} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {paymentPurpose, paymentTitle} from '@ustapad/core/i18n/entryText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Amount, Card, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {Details} from './Details';
import {DocumentButton} from './DocumentButton';

interface PaymentCardProps {
  payment: Payment;
  onReceipt: (paymentId: Id) => void;
}

export function PaymentCard({payment, onReceipt}: PaymentCardProps): ReactNode {
  const {id: paymentId, customerId, receiptNo} = payment;
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const purpose = useBook(book => paymentPurpose(payment, book, t));

  return (
    <Card flush className="flex-row">
      <Pressable
        role="button"
        onPress={() =>
          navigation.navigate('PaymentEdit', {customerId, paymentId})
        }
        className="flex-1 px-card py-gap active:bg-brand-tint">
        <View className="mb-0.5 flex-row flex-wrap justify-between gap-x-gap">
          <Text weight="medium">{paymentTitle(payment, t)}</Text>
          <Amount
            value={payment.amount}
            tone={payment.kind === 'payment' ? 'paid' : 'muted'}
          />
        </View>
        <Details
          parts={[
            format.day(payment.date),
            receiptNo !== null && t('payments.receiptNo', {number: receiptNo}),
          ]}
        />
        <Details parts={[purpose, payment.note]} />
      </Pressable>
      {hasReceipt(payment) && (
        <DocumentButton
          icon="receipt-text-outline"
          label={t('payments.receipt')}
          about={format.money(payment.amount)}
          onPress={() => onReceipt(paymentId)}
        />
      )}
    </Card>
  );
}
