import {useAppointmentForm} from '@ustapad/core/forms/calendar/useAppointmentForm';
import {openScreen} from '@ustapad/dev/phone/harness/openScreen';

import {DayField} from './DayField';

function DayForm() {
  const {form} = useAppointmentForm('2027-03-10');
  return (
    <DayField
      optional
      control={form.control}
      name="day"
      label="Date"
      minDay="2027-03-05"
    />
  );
}

it('takes the day that is tapped in the calendar', async () => {
  const form = await openScreen(DayForm);

  await form.press('Date');
  await form.press('Wednesday, March 31, 2027');

  await form.see('Mar 31, 2027');
});

it('does not offer a day before the earliest', async () => {
  const form = await openScreen(DayForm);

  await form.press('Date');

  expect(await form.findByLabelText('Thursday, March 4, 2027')).toBeDisabled();
});

it('can be cleared when it is optional', async () => {
  const form = await openScreen(DayForm);

  await form.press('Clear: Date');

  await form.see('Choose a date');
});
