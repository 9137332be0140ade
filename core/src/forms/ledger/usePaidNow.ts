import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {PaymentWithJob} from '../../data/actions/ledger/entries';
import {paidAhead, type Attachment} from '../../domain/ledger/attachments';
import type {Ledger} from '../../domain/ledger/ledger';
import {isDay, type Id} from '../../domain/records/fields';
import {sumOf} from '../../domain/values/money';
import {useBook} from '../../hooks/useBook';
import {useFormat} from '../../hooks/useFormat';
import {useRecordId, type SavingForm} from '../useSavingForm';
import {useTypedAmount} from '../useTypedAmount';
import type {JobValues} from './jobValues';

export interface PaidNow {
  choice: JobValues['paidNow'];
  /** What Save will record with the job. */
  payment?: PaymentWithJob;
  hint?: string;
}

/** The payment that is taken on the spot. It has the job's date, unless that is still to come. */
export function usePaidNow(
  savingForm: SavingForm<JobValues>,
  ledger: Ledger | undefined,
  attachment: Attachment | undefined,
  paymentId: Id | undefined,
): PaidNow {
  const {t} = useTranslation();
  const format = useFormat();
  const id = useRecordId(paymentId);
  const today = useBook(book => book.today);
  const price = useTypedAmount(savingForm, 'amount');
  const part = useTypedAmount(savingForm, 'paidAmount');
  const [choice, method, jobDate] = useWatch({
    control: savingForm.form.control,
    name: ['paidNow', 'method', 'date'],
  });
  if (choice === 'no') return {choice};

  const ahead = ledger ? Math.min(paidAhead(ledger, attachment), price) : 0;
  const writtenOff = sumOf(attachment?.writeOffs ?? []);
  const amount = choice === 'part' ? part : price - ahead - writtenOff;
  const date = isDay(jobDate) && jobDate < today ? jobDate : today;
  const hint = [
    ahead > 0 && t('jobs.paidNow.paidAhead', {amount: format.money(ahead)}),
    amount > 0 &&
      t('jobs.paidNow.payment', {
        amount: format.money(amount),
        day: format.day(date),
      }),
  ];
  return {
    choice,
    payment: amount > 0 ? {id, amount, date, method} : undefined,
    hint: hint.filter(Boolean).join(' '),
  };
}
