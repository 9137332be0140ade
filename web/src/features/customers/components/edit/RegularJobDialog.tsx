import {
  REGULAR_JOB_STATUSES,
  REPEAT_UNITS,
} from '@ustapad/core/domain/records/records';
import {
  useRegularJobForm,
  type RegularJobTarget,
} from '@ustapad/core/forms/visits/useRegularJobForm';
import {useLedger} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDelete} from '@/hooks/useAction';
import {showToast} from '@/store/toast.store';
import {FormDialog} from '@components/dialogs/FormDialog';
import {AmountField} from '@components/form/AmountField';
import {ChoiceField} from '@components/form/ChoiceField';
import {DayField} from '@components/form/DayField';
import {FieldPair} from '@components/form/Field';
import {TextArea, TextField} from '@components/form/TextField';

export function RegularJobDialog({
  onClose,
  ...target
}: RegularJobTarget & {onClose(): void}): ReactNode {
  const {customerId, regularJobId} = target;
  const {t} = useTranslation();
  const remove = useDelete();
  const ledger = useLedger(customerId);
  const saving = useRegularJobForm(target);
  const {form} = saving;

  return (
    <FormDialog
      title={t(`visits.regular.${regularJobId ? 'editTitle' : 'newTitle'}`)}
      subtitle={ledger?.customer.name}
      saving={saving}
      onClose={onClose}
      onSaved={() => showToast({message: t('visits.regular.saved')})}
      onDelete={
        regularJobId
          ? () => remove('regularJobs', regularJobId, t('visits.regular.ended'))
          : undefined
      }>
      <TextField
        data-first
        form={form}
        name="description"
        label={t('jobs.field.description')}
      />
      <AmountField
        form={form}
        name="price"
        label={t('visits.regular.price')}
        hint={t('visits.regular.about')}
      />
      <FieldPair>
        <TextField
          form={form}
          name="every"
          inputMode="numeric"
          label={t('visits.regular.every')}
        />
        <ChoiceField
          form={form}
          name="unit"
          label={t('visits.regular.unit')}
          choices={REPEAT_UNITS.map(value => ({
            value,
            label: t(`visits.unit.${value}`),
          }))}
        />
      </FieldPair>
      <FieldPair>
        <DayField
          form={form}
          name="nextDay"
          label={t('visits.regular.nextDay')}
        />
        <TextField
          form={form}
          name="time"
          type="time"
          label={t('visits.regular.time')}
        />
      </FieldPair>
      <TextArea
        form={form}
        name="note"
        label={t('visits.regular.note')}
        placeholder={t('visits.regular.noteExample')}
      />
      {regularJobId && (
        <ChoiceField
          form={form}
          name="status"
          label={t('visits.regular.status')}
          choices={REGULAR_JOB_STATUSES.map(value => ({
            value,
            label: t(`visits.regular.statuses.${value}`),
          }))}
        />
      )}
    </FormDialog>
  );
}
