import {
  REGULAR_JOB_STATUSES,
  REPEAT_UNITS,
} from '@ustapad/core/domain/records/records';
import {useRegularJobForm} from '@ustapad/core/forms/visits/useRegularJobForm';
import {useResultText} from '@ustapad/core/hooks/useResultText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDelete} from '@/hooks/useDelete';
import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {CustomerFormDialog} from '@components/dialogs/CustomerFormDialog';
import {AmountField} from '@components/form/AmountField';
import {ChoiceField} from '@components/form/ChoiceField';
import {DayField} from '@components/form/DayField';
import {FieldPair} from '@components/form/Field';
import {TextArea, TextField} from '@components/form/TextField';

export function RegularJobDialog(target: Dialogs['regularJob']): ReactNode {
  const {customerId, regularJobId} = target;
  const {t} = useTranslation();
  const resultText = useResultText();
  const remove = useDelete();
  const saving = useRegularJobForm(target);
  const {form} = saving;

  return (
    <CustomerFormDialog
      customerId={customerId}
      title={t(`visits.regular.${regularJobId ? 'editTitle' : 'newTitle'}`)}
      saving={saving}
      onClose={closeDialog}
      onSaved={() =>
        showToast(
          resultText(t('visits.regular.saved'), 'customers', customerId),
        )
      }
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
    </CustomerFormDialog>
  );
}
