import {useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  attachmentFor,
  isLikelyFor,
  leftByDeletedJobs,
  type Attachment,
} from '../../domain/ledger/attachments';
import type {Ledger} from '../../domain/ledger/ledger';
import {creditBefore, writeOffsFor} from '../../domain/ledger/refunds';
import type {Money} from '../../domain/records/fields';
import type {Job} from '../../domain/records/records';
import {sumOf} from '../../domain/values/money';
import {useFormat} from '../../hooks/useFormat';
import {useAccount} from '../../hooks/useSession';
import type {SavingForm} from '../useSavingForm';
import {useTypedAmount} from '../useTypedAmount';
import type {JobValues} from './jobValues';

/** A tick box for something more that Save can do. */
export interface JobOffer {
  label: string;
  hint: string;
  isTicked: boolean;
  toggle(): void;
}

/** Offers to attach earlier entries to a new job. With no ledger it offers nothing. */
export function useAttachmentOffer(
  savingForm: SavingForm<JobValues>,
  ledger: Ledger | undefined,
): {offer?: JobOffer; attachment?: Attachment} {
  const {t} = useTranslation();
  const {db} = useAccount();
  const format = useFormat();
  const [choice, setChoice] = useState<boolean>();
  const amount = useTypedAmount(savingForm, 'amount');
  const [date, description] = useWatch({
    control: savingForm.form.control,
    name: ['date', 'description'],
  });
  const leftOver = useMemo(
    () => (ledger ? leftByDeletedJobs(ledger, db.state.getState()) : []),
    [db, ledger],
  );
  const job = {amount, date, description};
  const found = ledger && attachmentFor(job, ledger, leftOver);
  if (!found) return {};

  const isTicked = choice ?? isLikelyFor(found, job);
  const wording = found.deletedJob
    ? {
        label: t('jobs.offer.replace', {name: found.deletedJob.description}),
        hint: t('jobs.offer.replaceHint'),
      }
    : {
        label: t('jobs.offer.payment', {amount: format.money(amount)}),
        hint: t('jobs.offer.paymentHint', {day: format.day(date)}),
      };
  return {
    offer: {...wording, isTicked, toggle: () => setChoice(!isTicked)},
    attachment: isTicked ? found : undefined,
  };
}

/** Offers to lower the bill by what a refund has above the credit. With no ledger it offers nothing. */
export function useLowerBillOffer(
  savingForm: SavingForm<JobValues>,
  ledger: Ledger | undefined,
  saved: Job | undefined,
): {offer?: JobOffer; loweredBefore: Money; loweredBy: Money} {
  const {t} = useTranslation();
  const format = useFormat();
  const [choice, setChoice] = useState<boolean>();
  const amount = useTypedAmount(savingForm, 'amount');
  if (!ledger) return {loweredBefore: 0, loweredBy: 0};

  const credit = creditBefore(ledger, saved);
  const loweredBefore = saved
    ? sumOf(writeOffsFor(ledger.payments, saved.id))
    : 0;
  const isAsSaved = loweredBefore > 0 && amount === saved?.amount;
  const excess = isAsSaved ? loweredBefore : amount - credit;
  if (excess <= 0) return {loweredBefore, loweredBy: 0};

  const wasDeclined = loweredBefore === 0 && (saved?.amount ?? 0) > credit;
  const isTicked = choice ?? !wasDeclined;
  return {
    offer: {
      label: t('jobs.offer.lowerBill', {amount: format.money(excess)}),
      hint: t('jobs.offer.lowerBillHint'),
      isTicked,
      toggle: () => setChoice(!isTicked),
    },
    loweredBefore,
    loweredBy: isTicked ? excess : 0,
  };
}
