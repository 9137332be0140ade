import {useRef, useState} from 'react';

import {deleteRecord} from '../../data/actions/deletion/deletion';
import {
  undoCorrections,
  type Correction,
} from '../../data/actions/ledger/corrections';
import {savePayment} from '../../data/actions/ledger/entries';
import type {Id, Money} from '../../domain/records/fields';
import {isLive, type Payment} from '../../domain/records/records';
import {useBook, useLedger} from '../../hooks/useBook';
import {useFormat} from '../../hooks/useFormat';
import {useAccount} from '../../hooks/useSession';
import {useRecordId, useSavingForm, type SavingForm} from '../useSavingForm';
import {useStoredValues} from '../useStoredValues';
import {useTypedAmount} from '../useTypedAmount';
import {linkFields} from './paymentLinks';
import {suggestedAmount} from './paymentSuggestions';
import {
  amountText,
  newValues,
  paymentSchema,
  valuesOf,
  type PaymentFormTarget,
  type PaymentValues,
} from './paymentValues';
import {usePaymentLink, type PaymentLinkField} from './usePaymentLink';

export interface PaymentForm
  extends SavingForm<PaymentValues>, PaymentLinkField {
  paymentId: Id;
  kind: Payment['kind'];
  /** The customer's balance without this payment, and with what is typed. */
  balanceBefore: Money;
  balanceAfter: Money;
  payInFull(): void;
  /** Sets the link, and suggests its amount unless the user has entered one. */
  chooseLink(linkId: string): void;
  /** Links to `earlier` and keeps the amount, whose rest rolls on from there. */
  payEarlierFirst(): void;
  /** Deletes what Save added, or puts back what it corrected. */
  undo(): Promise<void>;
}

export function usePaymentForm(target: PaymentFormTarget): PaymentForm {
  const {customerId} = target;
  const {db} = useAccount();
  const format = useFormat();
  const ledger = useLedger(customerId);
  const today = useBook(state => state.today);
  const paymentId = useRecordId(target.paymentId);
  const saved = useBook(state => state.records.payments.get(paymentId));
  const kind = saved?.kind ?? target.kind ?? 'payment';
  const balanceBefore =
    (ledger?.balance ?? 0) + (saved && isLive(saved) ? saved.amount : 0);
  const [defaultValues] = useState(() =>
    saved
      ? valuesOf(saved, format)
      : newValues({...target, kind}, db.state.getState(), format),
  );

  const corrections = useRef<Correction[]>([]);

  const savingForm = useSavingForm({
    defaultValues,
    schema: input =>
      paymentSchema(input, {kind, saved, balanceBefore, today, format}),
    save: async ({linkId, ...fields}) => {
      corrections.current = await savePayment(db, paymentId, {
        ...fields,
        ...linkFields(db.state.getState(), linkId),
        customerId,
        kind,
      });
    },
  });
  useStoredValues(savingForm, saved && valuesOf(saved, format));
  const {form} = savingForm;

  const link = usePaymentLink(savingForm, target, saved);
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
    link.chooseLink(linkId);
    if (form.getValues('amount') !== suggestion) return;
    const amount = amountText(suggestedAmount(ledger, linkId), format);
    setAmount(amount);
    setSuggestion(amount);
  }

  function payEarlierFirst(): void {
    if (link.earlier) link.chooseLink(link.earlier.id);
  }

  const payInFull = (): void => setAmount(amountText(balanceBefore, format));
  return {
    ...savingForm,
    ...link,
    paymentId,
    kind,
    balanceBefore,
    balanceAfter,
    payInFull,
    chooseLink,
    payEarlierFirst,
    undo: () =>
      target.paymentId
        ? undoCorrections(db, corrections.current)
        : deleteRecord(db, 'payments', paymentId),
  };
}
