import {FREQUENCIES} from '@ustapad/core/domain/records/records';
import {usePlanForm} from '@ustapad/core/forms/installments/usePlanForm';
import {useResultText} from '@ustapad/core/hooks/useResultText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';

import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {CustomerFormDialog} from '@components/dialogs/CustomerFormDialog';
import {AmountField} from '@components/form/AmountField';
import {ChoiceField} from '@components/form/ChoiceField';
import {DayField} from '@components/form/DayField';
import {FieldPair} from '@components/form/Field';
import {TextField} from '@components/form/TextField';
import {Notice} from '@components/ui/Notice';
import {JobsField} from './JobsField';
import {SchedulePreview} from './SchedulePreview';

export function PlanDialog({customerId, jobId}: Dialogs['plan']): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const navigate = useNavigate();
  const saving = usePlanForm({customerId, jobId});
  const {form} = saving;

  function showPlan(): void {
    showToast(resultText(t('installments.saved'), 'customers', customerId));
    void navigate(`/customers/${customerId}?tab=installments`, {replace: true});
  }

  return (
    <CustomerFormDialog
      customerId={customerId}
      title={t('installments.split')}
      saving={saving}
      onClose={closeDialog}
      onSaved={showPlan}>
      <AmountField
        form={form}
        name="total"
        label={t('installments.field.total')}
      />
      <JobsField jobs={saving.jobs} />
      <Notice kind="warning">{saving.warnings.join(' ')}</Notice>
      <FieldPair>
        <TextField
          form={form}
          name="count"
          inputMode="numeric"
          label={t('installments.field.count')}
        />
        <DayField
          form={form}
          name="firstDue"
          label={t('installments.field.firstDue')}
        />
      </FieldPair>
      <ChoiceField
        form={form}
        name="frequency"
        label={t('installments.field.frequency')}
        choices={FREQUENCIES.map(value => ({
          value,
          label: t(`terms.frequency.${value}`),
        }))}
      />
      <SchedulePreview form={form} preview={saving.preview} />
    </CustomerFormDialog>
  );
}
