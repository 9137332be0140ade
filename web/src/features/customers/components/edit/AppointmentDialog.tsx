import {useResultText} from '@ustapad/core/hooks/useResultText';
import {useAppointmentForm} from '@ustapad/core/forms/calendar/useAppointmentForm';
import {useQuickDays} from '@ustapad/core/forms/visits/useQuickDays';
import {CalendarX} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {CustomerFormDialog} from '@components/dialogs/CustomerFormDialog';
import {ChoiceField} from '@components/form/ChoiceField';
import {DayField} from '@components/form/DayField';
import {FieldPair} from '@components/form/Field';
import {TextField} from '@components/form/TextField';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';

export function AppointmentDialog({
  customerId,
}: Dialogs['appointment']): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const run = useAction();
  const quickDays = useQuickDays();
  const saving = useAppointmentForm(undefined, customerId);
  const {form, warning, cancelling} = saving;

  async function cancelVisit(): Promise<void> {
    await cancelling?.cancel();
    closeDialog();
    showToast({
      ...resultText(t('visits.cancelled'), 'customers', customerId),
      undo: cancelling?.undo,
    });
  }

  return (
    <CustomerFormDialog
      customerId={customerId}
      title={t('calendar.setAppointment')}
      saving={saving}
      onClose={closeDialog}
      onSaved={() =>
        showToast(
          resultText(t('calendar.appointmentSaved'), 'customers', customerId),
        )
      }>
      <TextField
        data-first
        form={form}
        name="purpose"
        label={t('visits.purpose')}
        placeholder={t('visits.purposeExample')}
      />
      <ChoiceField
        form={form}
        name="day"
        label={t('visits.when')}
        choices={quickDays}
      />
      <FieldPair>
        <DayField form={form} name="day" label={t('calendar.field.day')} />
        <TextField
          form={form}
          name="time"
          type="time"
          label={t('calendar.field.time')}
        />
      </FieldPair>
      <Notice kind="warning">{warning}</Notice>
      {cancelling && (
        <Button icon={CalendarX} onClick={() => run(cancelVisit)}>
          {t('visits.cancel')}
        </Button>
      )}
    </CustomerFormDialog>
  );
}
