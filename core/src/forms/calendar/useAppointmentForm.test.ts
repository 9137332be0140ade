import {renderHook} from '@ustapad/dev/client/renderHook';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {useAppointmentForm} from './useAppointmentForm';

const TODAY = '2027-03-10';

async function timeSuggestedFor(day, clock) {
  const now = () => Date.parse(`${TODAY}T${clock}`);
  const phone = await (await startTeam()).addPhone({now});
  const appointment = await renderHook(phone, () => useAppointmentForm(day));
  return appointment.current.form.getValues('time');
}

it('suggests the morning for another day', async () => {
  expect(await timeSuggestedFor('2027-03-11', '14:20')).toBe('09:00');
});

it('suggests the morning for today while it is still to come', async () => {
  expect(await timeSuggestedFor(TODAY, '07:30')).toBe('09:00');
});

it('suggests the next full hour for later today', async () => {
  expect(await timeSuggestedFor(TODAY, '14:20')).toBe('15:00');
});
