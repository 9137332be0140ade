import {useEffect, useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {Payment} from '../../domain/records/records';
import {useBook, useLedger} from '../../hooks/useBook';
import type {SavingForm} from '../useSavingForm';
import {useTypedAmount} from '../useTypedAmount';
import {
  earlierInstallment,
  paymentLinks,
  type PaymentLink,
} from './paymentLinks';
import {defaultLink, linkForAmount} from './paymentSuggestions';
import type {PaymentFormTarget, PaymentValues} from './paymentValues';

export interface PaymentLinkField {
  links: PaymentLink[];
  /** An installment before the chosen one that is still short. */
  earlier: PaymentLink | null;
  chooseLink(linkId: string): void;
}

/** What a payment is for. A new payment's follows its amount and date, until the user sets it. */
export function usePaymentLink(
  savingForm: SavingForm<PaymentValues>,
  {customerId, kind = 'payment', jobId, installmentId}: PaymentFormTarget,
  saved: Payment | undefined,
): PaymentLinkField {
  const {form} = savingForm;
  const {t} = useTranslation();
  const ledger = useLedger(customerId);
  const today = useBook(book => book.today);
  const amount = useTypedAmount(savingForm, 'amount');
  const [date, linkId] = useWatch({
    control: form.control,
    name: ['date', 'linkId'],
  });
  const [firstLinkId] = useState(linkId);
  const [isChosen, setIsChosen] = useState(Boolean(jobId ?? installmentId));

  const links = useMemo(
    () => (ledger ? paymentLinks(ledger, today, firstLinkId, t) : []),
    [firstLinkId, ledger, t, today],
  );
  const followed = isChosen || saved ? undefined : ledger;
  const fallback = useMemo(
    () => (followed ? defaultLink(followed, kind, today) : ''),
    [followed, kind, today],
  );
  const suggested =
    followed && (linkForAmount(followed, {amount, date}) ?? fallback);
  useEffect(() => {
    if (suggested !== undefined) form.setValue('linkId', suggested);
  }, [form, suggested]);

  function chooseLink(chosenId: string): void {
    setIsChosen(true);
    form.setValue('linkId', chosenId, {shouldDirty: true});
  }

  return {links, earlier: earlierInstallment(links, linkId), chooseLink};
}
