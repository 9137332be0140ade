import {useAppointmentForm} from '@ustapad/core/forms/calendar/useAppointmentForm';
import {openScreen} from '@ustapad/dev/phone/harness/openScreen';

import {TimeField} from './TimeField';

function TimeForm() {
  const {form} = useAppointmentForm('2027-03-10');
  return <TimeField control={form.control} name="time" label="Time" />;
}

it("shows the picked time in the language's own way", async () => {
  const form = await openScreen(TimeForm);

  await form.press('Time');
  await form.fill('HH:mm', '14:30');
  await form.press('Done');

  await form.see('2:30 PM');
});
