import {useResultText} from '@ustapad/core/hooks/useResultText';
import type {Day, Id} from '@ustapad/core/domain/records/fields';
import {useAppointmentForm} from '@ustapad/core/forms/calendar/useAppointmentForm';
import {useQuickDays} from '@ustapad/core/forms/visits/useQuickDays';
import {useLedger} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAction} from '@/hooks/useAction';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {DayField, SaveButton, TextField, TimeField} from '@components/form';
import {Avatar, Banner, BottomSheet, Button, Text} from '@components/ui';

interface AppointmentSheetProps {
  day?: Day;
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
  const resultText = useResultText();
  const snackbar = useSnackbar();
  const {run} = useAction();
  const quickDays = useQuickDays();
  const customer = useLedger(customerId)?.customer;
  const saving = useAppointmentForm(day, customerId);
  const {warning, cancelling} = saving;
  const {control} = saving.form;

  async function save(): Promise<void> {
    if (!(await saving.submit())) return;
    onClose();
    onSaved?.(saving.form.getValues('day'));
    snackbar.show(
      resultText(t('calendar.appointmentSaved'), 'customers', customerId),
    );
  }

  if (!customer) return null;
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
      <DayField
        control={control}
        name="day"
        label={t('calendar.field.day')}
        quickChoices={quickDays}
      />
      {warning && <Banner kind="warning" message={warning} />}
      <TimeField
        control={control}
        name="time"
        label={t('calendar.field.time')}
      />
      <TextField
        control={control}
        name="purpose"
        label={t('visits.purpose')}
        placeholder={t('visits.purposeExample')}
      />
      {cancelling && (
        <Button
          variant="dangerText"
          label={t('visits.cancel')}
          onPress={() => {
            void run(cancelling.cancel, {
              done: resultText(t('visits.cancelled'), 'customers', customerId),
              undo: cancelling.undo,
            });
            onClose();
          }}
        />
      )}
    </BottomSheet>
  );
}
