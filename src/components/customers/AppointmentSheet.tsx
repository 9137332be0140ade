import {comingAppointment} from '@ustapad/core/domain/calendar/comingAppointment';
import type {Day, Id} from '@ustapad/core/domain/records/fields';
import {useAppointmentForm} from '@ustapad/core/forms/calendar/useAppointmentForm';
import {useBook, useLedger} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useSnackbar} from '@/providers/SnackbarProvider';
import {DayField, FieldPair, SaveButton, TimeField} from '@components/form';
import {Avatar, Banner, BottomSheet, Text} from '@components/ui';

interface AppointmentSheetProps {
  day: Day;
  customerId: Id;
  onSaved?: (day: Day) => void;
  onClose: () => void;
}

export function AppointmentSheet({
  day,
  customerId,
  onSaved,
  onClose,
}: AppointmentSheetProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const snackbar = useSnackbar();
  const today = useBook(book => book.today);
  // The customer as the sheet found them, or saving would warn of replacing the new appointment.
  const [customer] = useState(useLedger(customerId)?.customer);
  const saving = useAppointmentForm(day, customerId);
  const {control} = saving.form;

  async function save(): Promise<void> {
    if (!(await saving.submit())) return;
    onClose();
    onSaved?.(saving.form.getValues('day'));
    snackbar.show(t('calendar.appointmentSaved'));
  }

  if (!customer) return null;
  const current = comingAppointment(customer, today);
  return (
    <BottomSheet
      visible
      title={t('calendar.setAppointment')}
      onClose={onClose}
      footer={<SaveButton saving={saving} onPress={save} />}>
      <View className="flex-row items-center gap-gap">
        <Avatar name={customer.name} />
        <Text weight="semibold" numberOfLines={2} className="flex-1">
          {customer.name}
        </Text>
      </View>
      <FieldPair>
        <DayField
          control={control}
          name="day"
          label={t('calendar.field.day')}
        />
        <TimeField
          control={control}
          name="time"
          label={t('calendar.field.time')}
        />
      </FieldPair>
      {current !== null && (
        <Banner
          kind="warning"
          message={t('calendar.replacesAppointment', {
            when: format.dateTime(current),
          })}
        />
      )}
    </BottomSheet>
  );
}
