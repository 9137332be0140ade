import {comingAppointment} from '@ustapad/core/domain/calendar/comingAppointment';
import {addDays} from '@ustapad/core/domain/values/days';
import {useAppointmentForm} from '@ustapad/core/forms/calendar/useAppointmentForm';
import {useBook, useLedger} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {FormDialog} from '@components/dialogs/FormDialog';
import {DayField} from '@components/form/DayField';
import {FieldPair} from '@components/form/Field';
import {TextField} from '@components/form/TextField';
import {Notice} from '@components/ui/Notice';

export function AppointmentDialog({
  customerId,
}: Dialogs['appointment']): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useBook(book => book.today);
  const customer = useLedger(customerId)?.customer;
  const saving = useAppointmentForm(addDays(today, 1), customerId);
  const current = customer && comingAppointment(customer, today);

  return (
    <FormDialog
      width="narrow"
      title={t('calendar.setAppointment')}
      subtitle={customer?.name}
      saving={saving}
      onClose={closeDialog}
      onSaved={() => showToast({message: t('calendar.appointmentSaved')})}>
      <FieldPair>
        <DayField
          data-first
          form={saving.form}
          name="day"
          label={t('calendar.field.day')}
        />
        <TextField
          form={saving.form}
          name="time"
          type="time"
          label={t('calendar.field.time')}
        />
      </FieldPair>
      <Notice kind="warning">
        {current &&
          t('calendar.replacesAppointment', {when: format.dateTime(current)})}
      </Notice>
    </FormDialog>
  );
}
