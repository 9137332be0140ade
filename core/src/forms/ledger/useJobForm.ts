import {useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  deleteNewJob,
  type SavedWithJob,
} from '../../data/actions/deletion/deletion';
import {
  undoCorrections,
  type Correction,
} from '../../data/actions/ledger/corrections';
import {saveJob} from '../../data/actions/ledger/entries';
import {saveRefund} from '../../data/actions/ledger/refunds';
import type {Id, Money} from '../../domain/records/fields';
import {isLive, type Job} from '../../domain/records/records';
import type {ListedVisit} from '../../domain/visits/dayList';
import {useBook, useLedger} from '../../hooks/useBook';
import {useFormat} from '../../hooks/useFormat';
import {useAccount} from '../../hooks/useSession';
import {useRecordId, useSavingForm, type SavingForm} from '../useSavingForm';
import {useStoredValues} from '../useStoredValues';
import {useTypedAmount} from '../useTypedAmount';
import {
  useAttachmentOffer,
  useLowerBillOffer,
  type JobOffer,
} from './jobOffers';
import {jobSchema, newValues, valuesOf, type JobValues} from './jobValues';
import type {KeptValues} from './keptValues';
import {useDueDateFollowingDate} from './useDueDateFollowingDate';
import {useJobSuggestions, type JobSuggestions} from './useJobSuggestions';
import {usePaidNow, type PaidNow} from './usePaidNow';
import {useRepeat, type Repeat} from './useRepeat';
import {useSparePhotos, type SparePhotosOffer} from './useSparePhotos';
import {useVisitBilling} from './useVisitBilling';

export interface JobFormTarget {
  customerId: Id;
  jobId?: Id;
  /** These two are for a new job. */
  kind?: Job['kind'];
  kept?: KeptValues;
  /** The one-off visit that saving marks as done. */
  forVisit?: ListedVisit;
}

export interface JobForm extends SavingForm<JobValues> {
  jobId: Id;
  kind: Job['kind'];
  /** The customer's balance if the form were saved now. */
  balanceAfter: Money;
  /** A refund has none to choose: it is due on its own date. */
  hasDueDate: boolean;
  offer: JobOffer | undefined;
  sparePhotos: SparePhotosOffer | undefined;
  suggestions: JobSuggestions;
  /** Only new work can be paid, or repeated, in its own form. */
  paidNow: PaidNow | undefined;
  repeat: Repeat | undefined;
  /**
   * Deletes what Save added, or puts back what it corrected. There is none for
   * a removed photo, whose file goes, nor for a visit, which the day's list undoes.
   */
  undo: (() => Promise<void>) | undefined;
}

export function useJobForm({customerId, ...target}: JobFormTarget): JobForm {
  const {t} = useTranslation();
  const {db} = useAccount();
  const format = useFormat();
  const visit = useVisitBilling(target.forVisit);
  const jobId = useRecordId(target.jobId ?? visit.jobId);
  const saved = useBook(state => state.records.jobs.get(jobId));
  const kind = saved?.kind ?? target.kind ?? 'work';
  const ledger = useLedger(customerId);
  const today = useBook(state => state.today);
  const isRefund = kind === 'refund';
  const [isNew] = useState(!saved);
  const isNewWork = isNew && kind === 'work';
  const [defaultValues] = useState(() =>
    saved
      ? valuesOf(saved, t, format)
      : {
          ...newValues(customerId, kind, db.state.getState(), target.kept),
          ...visit.values,
        },
  );

  const savedWithJob = useRef<SavedWithJob>({});
  const corrections = useRef<Correction[]>([]);

  const savingForm: SavingForm<JobValues> = useSavingForm({
    defaultValues,
    schema: input =>
      jobSchema(input, {
        kind,
        saved,
        ledger,
        today,
        format,
        isPaidInPart: paidNow?.choice === 'part',
      }),
    save: ({amount, description, date, dueDate, notes, ...values}) =>
      sparePhotos
        .saveFitting(values.photoKeys, async photoKeys => {
          const typed = {amount, description, date, dueDate, notes, photoKeys};
          const fields = {...typed, lines: values.lines, customerId, kind};
          savedWithJob.current = {
            paymentId: payment?.id,
            regularJobId: repeat.repetition?.id,
          };
          corrections.current = isRefund
            ? await saveRefund(db, jobId, fields, lowering.loweredBy)
            : await saveJob(db, jobId, fields, {
                attachment: attaching.attachment,
                payment,
                repetition: repeat.repetition,
              });
        })
        .then(() => visit.close(jobId)),
  });
  useStoredValues(savingForm, saved && valuesOf(saved, t, format));
  useDueDateFollowingDate(savingForm);
  const sparePhotos = useSparePhotos(savingForm, customerId);
  const attaching = useAttachmentOffer(
    savingForm,
    saved || isRefund ? undefined : ledger,
  );
  const lowering = useLowerBillOffer(
    savingForm,
    isRefund ? ledger : undefined,
    saved,
  );
  const paying = usePaidNow(
    savingForm,
    ledger,
    attaching.attachment,
    visit.paymentId,
  );
  const paidNow = isNewWork ? paying : undefined;
  const payment = saved ? undefined : paidNow?.payment;
  const repeat = useRepeat(savingForm);
  const suggestions = useJobSuggestions(
    savingForm,
    isNewWork ? ledger : undefined,
  );

  const undo = (): Promise<void> =>
    isNew
      ? deleteNewJob(db, jobId, savedWithJob.current)
      : undoCorrections(db, corrections.current);
  const keptPhotos = useWatch({
    control: savingForm.form.control,
    name: 'photoKeys',
  });
  const removesPhoto = saved?.photoKeys.some(key => !keptPhotos.includes(key));

  const billed = useTypedAmount(savingForm, 'amount');
  const counted = saved && isLive(saved) ? saved.amount : 0;
  const paid = payment?.amount ?? 0;
  const balanceBefore =
    (ledger?.balance ?? 0) - counted + lowering.loweredBefore;
  return {
    ...savingForm,
    jobId,
    kind,
    balanceAfter: balanceBefore + billed - paid - lowering.loweredBy,
    hasDueDate: !isRefund,
    offer: attaching.offer ?? lowering.offer,
    sparePhotos: sparePhotos.offer,
    suggestions,
    paidNow,
    repeat: isNewWork ? repeat : undefined,
    undo: removesPhoto || target.forVisit ? undefined : undo,
  };
}
