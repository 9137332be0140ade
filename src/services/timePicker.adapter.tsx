import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {BottomSheet} from '@components/ui/BottomSheet';
import {Button} from '@components/ui/Button';
import type {TimePickerProps} from './timePicker';

// The picker works on dates. In UTC, every time of day exists on every date.
const timeZoneName = 'UTC';
const toDate = (time: string): Date => new Date(`2024-01-01T${time}:00Z`);
const toTime = (date: Date): string => date.toISOString().slice(11, 16);

export function TimePicker(props: TimePickerProps): ReactNode {
  return Platform.OS === 'android' ? (
    <ClockDialog {...props} />
  ) : (
    <WheelSheet {...props} />
  );
}

/** Not the library's component, which resets the clock on every redraw. */
function ClockDialog(props: TimePickerProps): null {
  const onPick = useEffectEvent(props.onPick);
  const onCancel = useEffectEvent(props.onCancel);
  const {value, is24Hour, confirmLabel, cancelLabel} = props;

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toDate(value),
      timeZoneName,
      is24Hour,
      positiveButton: {label: confirmLabel},
      negativeButton: {label: cancelLabel},
      onValueChange: (_, date) => onPick(toTime(date)),
      onDismiss: () => onCancel(),
      onError: () => onCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [value, is24Hour, confirmLabel, cancelLabel]);

  return null;
}

function WheelSheet({
  value,
  locale,
  confirmLabel,
  onPick,
  onCancel,
}: TimePickerProps): ReactNode {
  const {t} = useTranslation();
  const [date, setDate] = useState(() => toDate(value));

  return (
    <BottomSheet
      visible
      title={t('common.chooseTime')}
      onClose={onCancel}
      footer={
        <Button label={confirmLabel} onPress={() => onPick(toTime(date))} />
      }>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={date}
        timeZoneName={timeZoneName}
        locale={locale}
        onValueChange={(_, picked) => setDate(picked)}
        style={{alignSelf: 'center'}}
      />
    </BottomSheet>
  );
}
