import {useResultText} from '@ustapad/core/hooks/useResultText';
import {hasBill} from '@ustapad/core/domain/ledger/bills';
import {useJobForm} from '@ustapad/core/forms/ledger/useJobForm';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeBalanceAfter} from '@ustapad/core/i18n/entryText';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useSnackbar} from '@/providers/SnackbarProvider';
import {DeletedCustomerBanner} from '@components/customers';
import {AmountField, ChipSelect, FormScreen, TextField} from '@components/form';
import {Banner} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {DeleteJobButton} from '../components/DeleteJobButton';
import {JobChips} from '../components/JobChips';
import {JobDates} from '../components/JobDates';
import {JobOfferCard} from '../components/JobOfferCard';
import {LinesField} from '../components/LinesField';
import {PaidNowFields} from '../components/PaidNowFields';
import {PhotosField} from '../components/PhotosField';
import {useJobDraft} from '../hooks/useJobDraft';
import {usePhotoAdding} from '../hooks/usePhotoAdding';

export function JobEditScreen({
  navigation,
  route: {params},
}: AppScreenProps<'JobEdit'>): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const format = useFormat();
  const snackbar = useSnackbar();
  const customer = useBook(book =>
    book.records.customers.get(params.customerId),
  );
  const job = useJobForm(params);
  const {form, kind} = job;
  const adding = usePhotoAdding(useJobDraft(job, params));
  const isInBook = useBook(book => book.records.jobs.has(job.jobId));
  const [isNew] = useState(!isInBook);

  function leave(): void {
    const target = {customerId: params.customerId, jobId: job.jobId};
    const bill = {
      label: t('bill.share'),
      onPress: () => navigation.navigate('Bill', target),
    };
    const saved = t(
      job.paidNow?.payment ? 'jobs.paidNow.saved' : `jobs.saved.${kind}`,
    );
    snackbar.show(
      resultText(saved, 'jobs', job.jobId),
      isNew && hasBill(job) ? bill : undefined,
    );
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(`jobs.${isNew ? 'newTitle' : 'editTitle'}.${kind}`)}
      subtitle={customer?.name}
      actions={
        !isNew && <DeleteJobButton customerId={params.customerId} job={job} />
      }
      // Save waits, so that a photo still being shrunk is not left out.
      saving={{...job, isSaving: job.isSaving || adding.isBusy}}
      onSaved={leave}>
      <DeletedCustomerBanner customerId={params.customerId} />
      {params.unsaved && (
        <Banner icon="history" message={t('jobs.draftBack')} />
      )}
      {kind === 'refund' && <Banner message={t('jobs.refundHint')} />}
      <View className="gap-1">
        <JobChips jobs={job.suggestions.recent} />
        <AmountField
          control={form.control}
          name="amount"
          label={t('jobs.field.amount')}
          hint={describeBalanceAfter(job.balanceAfter, t, format)}
          autoFocus={isNew && !params.unsaved}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('description')}
        />
      </View>
      <View className="gap-1">
        <TextField
          control={form.control}
          name="description"
          label={t('jobs.field.description')}
          placeholder={t('jobs.field.descriptionExample')}
          returnKeyType="done"
        />
        <JobChips jobs={job.suggestions.matching} />
      </View>
      {kind === 'work' && <LinesField job={job} />}
      <JobOfferCard offer={job.offer} />
      <PaidNowFields form={form} paidNow={job.paidNow} />
      <JobDates form={form} hasDueDate={job.hasDueDate} />
      {job.repeat && (
        <ChipSelect
          control={form.control}
          name="repeat"
          label={t('visits.repeat.title')}
          options={job.repeat.options}
          hint={job.repeat.hint}
        />
      )}
      <PhotosField job={job} adding={adding} />
      <TextField
        multiline
        control={form.control}
        name="notes"
        label={t('jobs.field.notes')}
      />
    </FormScreen>
  );
}
