import {useState} from 'react';

import {saveJob} from '../../data/actions/ledger/entries';
import {saveRefund} from '../../data/actions/ledger/refunds';
import type {Id, Money} from '../../domain/records/fields';
import {isLive, type Job} from '../../domain/records/records';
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
import {useDueDateFollowingDate} from './useDueDateFollowingDate';

export interface JobFormTarget {
  customerId: Id;
  jobId?: Id;
  /** For a new job. */
  kind?: Job['kind'];
}

export interface JobForm extends SavingForm<JobValues> {
  jobId: Id;
  kind: Job['kind'];
  /** The customer's balance if the form were saved now. */
  balanceAfter: Money;
  /** A refund has none to choose: it is due on its own date. */
  hasDueDate: boolean;
  offer: JobOffer | undefined;
}

export function useJobForm({customerId, ...target}: JobFormTarget): JobForm {
  const {db} = useAccount();
  const format = useFormat();
  const jobId = useRecordId(target.jobId);
  const saved = useBook(state => state.records.jobs.get(jobId));
  const kind = saved?.kind ?? target.kind ?? 'work';
  const ledger = useLedger(customerId);
  const today = useBook(state => state.today);
  const isRefund = kind === 'refund';
  const [defaultValues] = useState(() =>
    saved
      ? valuesOf(saved, format)
      : newValues(customerId, kind, db.state.getState()),
  );

  const savingForm: SavingForm<JobValues> = useSavingForm({
    defaultValues,
    schema: input => jobSchema(input, {kind, saved, ledger, today, format}),
    save: typed => {
      const fields = {...typed, customerId, kind};
      return isRefund
        ? saveRefund(db, jobId, fields, lowering.loweredBy)
        : saveJob(db, jobId, fields, attaching.attachment);
    },
  });
  useStoredValues(savingForm, saved && valuesOf(saved, format));
  useDueDateFollowingDate(savingForm);
  const attaching = useAttachmentOffer(
    savingForm,
    saved || isRefund ? undefined : ledger,
  );
  const lowering = useLowerBillOffer(
    savingForm,
    isRefund ? ledger : undefined,
    saved,
  );

  const amount = useTypedAmount(savingForm, 'amount');
  const counted = saved && isLive(saved) ? saved.amount : 0;
  const balanceBefore =
    (ledger?.balance ?? 0) - counted + lowering.loweredBefore;
  return {
    ...savingForm,
    jobId,
    kind,
    balanceAfter: balanceBefore + amount - lowering.loweredBy,
    hasDueDate: !isRefund,
    offer: attaching.offer ?? lowering.offer,
  };
}
