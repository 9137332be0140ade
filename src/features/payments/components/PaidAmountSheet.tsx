import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {usePaidAmountForm} from '@ustapad/core/forms/ledger/usePaidAmountForm';
import type {DebtorRow} from '@ustapad/core/forms/ledger/useWhoPaidForm';
import {useTypedAmount} from '@ustapad/core/forms/useTypedAmount';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeBalanceAfter} from '@ustapad/core/i18n/entryText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AmountField, SaveButton} from '@components/form';
import {BottomSheet} from '@components/ui';

interface PaidAmountSheetProps {
  ledger: Ledger;
  row: DebtorRow;
  onClose: () => void;
}

export function PaidAmountSheet({
  ledger,
  row,
  onClose,
}: PaidAmountSheetProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const saving = usePaidAmountForm(row);
  const balanceAfter = ledger.balance - useTypedAmount(saving, 'amount');

  async function tick(): Promise<void> {
    if (await saving.submit()) onClose();
  }

  return (
    <BottomSheet
      visible
      title={ledger.customer.name}
      onClose={onClose}
      footer={
        <SaveButton
          saving={saving}
          label={t('payments.whoPaid.tick')}
          onPress={tick}
        />
      }>
      <AmountField
        autoFocus
        control={saving.form.control}
        name="amount"
        label={t('payments.field.amount')}
        hint={describeBalanceAfter(balanceAfter, t, format)}
        onSubmitEditing={tick}
      />
    </BottomSheet>
  );
}
