import type {TimePickerProps} from '@services/timePicker';
import {useState, type ReactElement} from 'react';
import {Button, TextInput, View} from 'react-native';

const TIME_FIELD_LABEL = 'HH:mm';

const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Takes the time as text. Like the real picker, it gives only real times. */
export function StandInTimePicker({
  value,
  confirmLabel,
  cancelLabel,
  onPick,
  onCancel,
}: TimePickerProps): ReactElement {
  const [time, setTime] = useState(value);

  return (
    <View style={{flexDirection: 'row', gap: 8, padding: 8}}>
      <TextInput
        aria-label={TIME_FIELD_LABEL}
        value={time}
        onChangeText={setTime}
        style={{width: 72, borderWidth: 1, padding: 8}}
      />
      <Button title={cancelLabel} onPress={onCancel} />
      <Button
        title={confirmLabel}
        disabled={!TIME.test(time)}
        onPress={() => onPick(time)}
      />
    </View>
  );
}
