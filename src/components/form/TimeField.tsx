import {instantAt} from '@ustapad/core/domain/values/days';
import {DEFAULT_APPOINTMENT_TIME} from '@ustapad/core/forms/calendar/useAppointmentForm';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useLanguage} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useToggle} from '@/hooks/useToggle';
import {useServices} from '@/providers/ServicesProvider';
import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './fieldProps';
import {PickerBox} from './PickerBox';

/** No country changes its clocks on this day, so every time of day exists on it. */
const PLAIN_DAY = '2024-01-10';

/** Holds a 24-hour `HH:mm`. An optional one can be cleared, to an empty string. */
export function TimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
}: FieldProps<Values> & {optional?: boolean}): ReactNode {
  const {t} = useTranslation();
  const {TimePicker} = useServices();
  const format = useFormat();
  const language = useLanguage();
  const picker = useToggle();
  const {field, fieldState} = useController({control, name});

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        icon="clock-outline"
        value={
          field.value ? format.time(instantAt(PLAIN_DAY, field.value)) : null
        }
        placeholder={t('common.chooseTime')}
        hasError={fieldState.invalid}
        onClear={optional ? () => field.onChange('') : undefined}
        onPress={() => {
          Keyboard.dismiss();
          picker.open();
        }}
      />
      {picker.isOpen && (
        <TimePicker
          value={field.value || DEFAULT_APPOINTMENT_TIME}
          locale={language}
          is24Hour={!format.hasTwelveHours}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onPick={time => {
            picker.close();
            field.onChange(time);
          }}
          onCancel={picker.close}
        />
      )}
    </FieldFrame>
  );
}
