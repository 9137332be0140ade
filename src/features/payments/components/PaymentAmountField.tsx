import type {Id} from '@ustapad/core/domain/records/fields';
import type {PaymentForm} from '@ustapad/core/forms/ledger/usePaymentForm';
import {useLedger} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeBalanceAfter} from '@ustapad/core/i18n/entryText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FilterChip} from '@components/filters';
import {AmountField} from '@components/form';
import {Text} from '@components/ui';

interface PaymentAmountFieldProps {
  saving: PaymentForm;
  customerId: Id;
  autoFocus: boolean;
}

/** The amount, and under it what will remain. */
export function PaymentAmountField({
  saving,
  customerId,
  autoFocus,
}: PaymentAmountFieldProps): ReactNode {
  const {form, kind, balanceBefore, balanceAfter, payInFull} = saving;
  const {t} = useTranslation();
  const format = useFormat();
  const isBalanceKnown = useLedger(customerId) !== undefined;

  return (
    <View className="-mb-2 gap-0.5">
      <AmountField
        control={form.control}
        name="amount"
        label={t('payments.field.amount')}
        autoFocus={autoFocus}
      />
      {isBalanceKnown && (
        <View className="min-h-touch flex-row items-center gap-gap">
          <Text
            variant="secondary"
            weight="medium"
            tone={balanceAfter === 0 ? 'paid' : 'owed'}
            className="flex-1">
            {describeBalanceAfter(balanceAfter, t, format)}
          </Text>
          {balanceBefore > 0 && balanceAfter !== 0 && (
            <FilterChip
              label={t(
                kind === 'write_off'
                  ? 'payments.writeOffAll'
                  : 'payments.payInFull',
              )}
              onPress={payInFull}
            />
          )}
        </View>
      )}
    </View>
  );
}
