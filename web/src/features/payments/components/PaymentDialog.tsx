import {useResultText} from '@ustapad/core/hooks/useResultText';
import {hasReceipt} from '@ustapad/core/domain/ledger/receipts';
import {usePaymentForm} from '@ustapad/core/forms/ledger/usePaymentForm';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useBalanceHint} from '@/hooks/useBalanceHint';
import {useDelete} from '@/hooks/useDelete';
import {
  closeDialog,
  openDialog,
  type Dialogs,
  type JustSaved,
} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {CustomerFormDialog} from '@components/dialogs/CustomerFormDialog';
import {JustSavedNotice} from '@components/dialogs/JustSavedNotice';
import {AmountField} from '@components/form/AmountField';
import {DayField} from '@components/form/DayField';
import {FieldPair} from '@components/form/Field';
import {MethodField} from '@components/form/MethodField';
import {TextArea} from '@components/form/TextField';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';
import {LinkField} from './LinkField';

export function PaymentDialog({
  justSaved,
  addAnother,
  ...target
}: Dialogs['payment']): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const format = useFormat();
  const remove = useDelete();
  const saving = usePaymentForm(target);
  const {form, kind, paymentId, earlier, balanceBefore, balanceAfter} = saving;
  const balanceHint = useBalanceHint(target.customerId, balanceAfter);
  const isMoney = kind === 'payment';
  const saved = (): JustSaved => ({
    ...resultText(t(`payments.saved.${kind}`), 'payments', paymentId),
    undo: saving.undo,
  });
  const receipt = {
    label: t('payments.createReceipt'),
    run: () => openDialog({type: 'receipt', paymentId}),
  };

  function startAnother(): void {
    const {date, method} = form.getValues();
    addAnother?.(saved(), {date, method});
  }

  return (
    <CustomerFormDialog
      customerId={target.customerId}
      title={t(
        `payments.${target.paymentId ? 'editTitle' : 'newTitle'}.${kind}`,
      )}
      saving={saving}
      onClose={closeDialog}
      onSaved={() =>
        showToast({
          ...saved(),
          action: hasReceipt({kind}) ? receipt : undefined,
        })
      }
      onSavedForAnother={addAnother && startAnother}
      onDelete={
        target.paymentId
          ? () => remove('payments', paymentId, t(`payments.deleted.${kind}`))
          : undefined
      }>
      <JustSavedNotice saved={justSaved} />
      <Notice kind="info">
        {kind === 'write_off' && t('payments.writeOffHint')}
      </Notice>
      <AmountField
        form={form}
        name="amount"
        label={t('payments.field.amount')}
        hint={balanceHint}>
        {isMoney && balanceBefore > 0 && (
          <Button isSmall onClick={saving.payInFull} className="shrink-0">
            {t('payments.payInFull')}
          </Button>
        )}
      </AmountField>
      {isMoney && <MethodField form={form} name="method" />}
      <LinkField saving={saving} />
      <Notice
        kind="warning"
        actions={
          <Button isSmall onClick={saving.payEarlierFirst}>
            {t('payments.payEarlierFirst')}
          </Button>
        }>
        {earlier &&
          t('payments.earlierIsShort', {
            name: earlier.label,
            amount: format.money(earlier.owed),
          })}
      </Notice>
      <FieldPair>
        <DayField form={form} name="date" label={t('payments.field.date')} />
        <TextArea form={form} name="note" label={t('payments.field.note')} />
      </FieldPair>
    </CustomerFormDialog>
  );
}
