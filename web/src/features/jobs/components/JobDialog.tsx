import {useResultText} from '@ustapad/core/hooks/useResultText';
import {hasBill} from '@ustapad/core/domain/ledger/bills';
import {useJobForm} from '@ustapad/core/forms/ledger/useJobForm';
import {useJobDeletedText} from '@ustapad/core/hooks/installments/useJobDeletedText';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useState, type ReactNode} from 'react';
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
import {CheckRow} from '@components/form/CheckRow';
import {ChoiceField} from '@components/form/ChoiceField';
import {TextArea, TextField} from '@components/form/TextField';
import {Notice} from '@components/ui/Notice';
import {usePhotoPicking} from '../hooks/usePhotoPicking';
import {JobChips} from './JobChips';
import {JobDates} from './JobDates';
import {LinesField} from './LinesField';
import {PaidNowFields} from './PaidNowFields';
import {PhotosField} from './PhotosField';
import {SparePhotosNotice} from './SparePhotosNotice';

export function JobDialog({
  justSaved,
  addAnother,
  ...target
}: Dialogs['job']): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const remove = useDelete();
  const saving = useJobForm(target);
  const {form, kind, jobId, offer, paidNow, suggestions, undo} = saving;
  const isInBook = useBook(book => book.records.jobs.has(jobId));
  const [isNew] = useState(!isInBook);
  const balanceHint = useBalanceHint(target.customerId, saving.balanceAfter);
  const picking = usePhotoPicking(saving);
  const deletedText = useJobDeletedText({
    id: jobId,
    customerId: target.customerId,
    kind,
  });
  const message = t(
    paidNow?.payment ? 'jobs.paidNow.saved' : `jobs.saved.${kind}`,
  );
  const saved = (): JustSaved => ({
    ...resultText(message, 'jobs', jobId),
    undo,
  });
  const bill = {
    label: t('bill.share'),
    run: () => openDialog({type: 'bill', customerId: target.customerId, jobId}),
  };
  const action = isNew && hasBill(saving) ? bill : undefined;
  // From a field, Enter saves.
  const focusDescription = (): void => form.setFocus('description');

  function startAnother(): void {
    const {date, method} = form.getValues();
    addAnother?.(saved(), {
      date,
      method: paidNow?.payment ? method : target.kept?.method,
    });
  }

  return (
    <CustomerFormDialog
      customerId={target.customerId}
      title={t(`jobs.${isNew ? 'newTitle' : 'editTitle'}.${kind}`)}
      saving={{...saving, submit: () => picking.finished().then(saving.submit)}}
      onClose={closeDialog}
      onSaved={() => showToast({...saved(), action})}
      onSavedForAnother={addAnother && startAnother}
      onDelete={isNew ? undefined : () => remove('jobs', jobId, deletedText())}>
      <JustSavedNotice saved={justSaved} />
      <Notice kind="info">{kind === 'refund' && t('jobs.refundHint')}</Notice>
      <JobChips
        label={t('jobs.recent')}
        jobs={suggestions.recent}
        onChosen={focusDescription}
      />
      <AmountField
        form={form}
        name="amount"
        label={t('jobs.field.amount')}
        hint={balanceHint}
      />
      <TextField
        form={form}
        name="description"
        label={t('jobs.field.description')}
      />
      <JobChips
        label={t('jobs.matching')}
        jobs={suggestions.matching}
        onChosen={focusDescription}
      />
      {kind === 'work' && <LinesField job={saving} />}
      {offer && (
        <CheckRow isChecked={offer.isTicked} onChange={offer.toggle}>
          <span className="min-w-0 break-words">
            <span className="block font-medium">{offer.label}</span>
            <span className="text-caption text-muted">{offer.hint}</span>
          </span>
        </CheckRow>
      )}
      <PaidNowFields form={form} paidNow={paidNow} />
      <JobDates form={form} hasDueDate={saving.hasDueDate} />
      {saving.repeat && (
        <ChoiceField
          form={form}
          name="repeat"
          label={t('visits.repeat.title')}
          choices={saving.repeat.options}
        />
      )}
      <Notice kind="info">{saving.repeat?.hint}</Notice>
      <TextArea
        form={form}
        name="notes"
        label={t('jobs.field.notes')}
        placeholder={t('customers.field.notesHint')}
      />
      <PhotosField form={form} picking={picking} />
      <SparePhotosNotice offer={saving.sparePhotos} />
    </CustomerFormDialog>
  );
}
