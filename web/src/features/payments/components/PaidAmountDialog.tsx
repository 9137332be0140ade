import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {usePaidAmountForm} from '@ustapad/core/forms/ledger/usePaidAmountForm';
import type {DebtorRow} from '@ustapad/core/forms/ledger/useWhoPaidForm';
import {useTypedAmount} from '@ustapad/core/forms/useTypedAmount';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeBalanceAfter} from '@ustapad/core/i18n/entryText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FormDialog} from '@components/dialogs/FormDialog';
import {AmountField} from '@components/form/AmountField';

interface PaidAmountDialogProps {
  ledger: Ledger;
  row: DebtorRow;
  onClose(): void;
}

export function PaidAmountDialog({
  ledger,
  row,
  onClose,
}: PaidAmountDialogProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const saving = usePaidAmountForm(row);
  const balanceAfter = ledger.balance - useTypedAmount(saving, 'amount');

  return (
    <FormDialog
      title={ledger.customer.name}
      saving={saving}
      submitLabel={t('payments.whoPaid.tick')}
      onClose={onClose}>
      <AmountField
        form={saving.form}
        name="amount"
        label={t('payments.field.amount')}
        hint={describeBalanceAfter(balanceAfter, t, format)}
      />
    </FormDialog>
  );
}
