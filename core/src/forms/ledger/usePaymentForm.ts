import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {savePayment} from '../../data/actions/ledger/entries';
import type {Id, Money} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import {
  isLive,
  PAYMENT_METHODS,
  type Payment,
} from '../../domain/records/records';
import {useBook, useLedger} from '../../hooks/useBook';
import {useFormat} from '../../hooks/useFormat';
import {useAccount} from '../../hooks/useSession';
import {useRecordId, useSavingForm, type SavingForm} from '../useSavingForm';
import {useStoredValues} from '../useStoredValues';
import {useTypedAmount} from '../useTypedAmount';
import {linkFields, paymentLinks, type PaymentLink} from './paymentLinks';
import {
  amountText,
  newValues,
  suggestedAmount,
  valuesOf,
  type PaymentFormTarget,
  type PaymentValues,
} from './paymentValues';

export interface PaymentForm extends SavingForm<PaymentValues> {
  paymentId: Id;
  kind: Payment['kind'];
  links: PaymentLink[];
  /** The customer's balance without this payment, and with what is typed. */
  balanceBefore: Money;
  balanceAfter: Money;
  payInFull(): void;
  /** Sets the link, and suggests its amount unless the user has entered one. */
  chooseLink(linkId: string): void;
}

export function usePaymentForm(target: PaymentFormTarget): PaymentForm {
  const {customerId} = target;
  const {t} = useTranslation();
  const {db} = useAccount();
  const format = useFormat();
  const ledger = useLedger(customerId);
  const today = useBook(state => state.today);
  const paymentId = useRecordId(target.paymentId);
  const saved = useBook(state => state.records.payments.get(paymentId));
  const kind = saved?.kind ?? target.kind ?? 'payment';
  const [defaultValues] = useState(() =>
    saved
      ? valuesOf(saved, format)
      : newValues({...target, kind}, db.state.getState(), format),
  );

  const savingForm = useSavingForm({
    defaultValues,
    schema: input =>
      v.object({
        amount: input.amount(),
        method: v.picklist(PAYMENT_METHODS),
        date: input.day(),
        linkId: v.string(),
        note: input.optional(input.text(LIMITS.notes)),
      }),
    save: ({linkId, ...fields}) =>
      savePayment(db, paymentId, {
        ...fields,
        ...linkFields(db.state.getState(), linkId),
        customerId,
        kind,
      }),
  });
  useStoredValues(savingForm, saved && valuesOf(saved, format));
  const {form} = savingForm;

  const links = useMemo(
    () => (ledger ? paymentLinks(ledger, today, defaultValues.linkId, t) : []),
    [defaultValues.linkId, ledger, t, today],
  );
  const balanceBefore =
    (ledger?.balance ?? 0) + (saved && isLive(saved) ? saved.amount : 0);
  const balanceAfter = balanceBefore - useTypedAmount(savingForm, 'amount');
  const [suggestion, setSuggestion] = useState(
    saved ? null : defaultValues.amount,
  );

  function setAmount(amount: string): void {
    form.setValue('amount', amount, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }

  function chooseLink(linkId: string): void {
    form.setValue('linkId', linkId, {shouldDirty: true});
    if (form.getValues('amount') !== suggestion) return;
    const amount = amountText(suggestedAmount(ledger, linkId), format);
    setAmount(amount);
    setSuggestion(amount);
  }

  const payInFull = (): void => setAmount(amountText(balanceBefore, format));
  return {
    ...savingForm,
    paymentId,
    kind,
    links,
    balanceBefore,
    balanceAfter,
    payInFull,
    chooseLink,
  };
}
